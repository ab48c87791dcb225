import { build } from 'esbuild';
import { readFile, rm } from 'node:fs/promises';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/workers/*.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The workspace's own packages are TypeScript, so they go into the bundle.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@cloud-hr/')),
});
