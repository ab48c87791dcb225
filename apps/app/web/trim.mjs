// Metro keeps the whole of every module that is imported. So before a web export, Rolldown cuts what the routes import
// down to the code that is used. package.json names the result under the `trimmed` condition. See docs/web-bundle.md.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'rolldown';
import { inputsOnly, pureDeclarations, routesAsData } from './contract-plugins.mjs';

const SCHEMAS = '@cloud-hr/contract/schemas';

/** Plain JavaScript that only our own code imports. Any other package is left to Metro and Expo's Babel preset. */
const TRIMMED = /^(@cloud-hr\/|@hookform\/|@orpc\/|@tanstack\/|geolib|idb-keyval|lucide-|react-hook-form|zod)/;

const app = join(import.meta.dirname, '..');
const dir = join(app, 'dist/trimmed');

/** Every `#name` in the entry point and the routes, which Metro reads as they are. */
function entries() {
  const routes = readdirSync(join(app, 'src/app'), { recursive: true }).map((path) => join('src/app', path));
  const names = ['index.tsx', ...routes]
    .filter((path) => path.endsWith('.tsx'))
    .flatMap((path) => readFileSync(join(app, path), 'utf8').match(/(?<='#)[^']+/g) ?? []);
  return Object.fromEntries(names.sort().map((name) => [name, `#${name}`]));
}

const options = {
  cwd: app,
  external: (id) => /^(@|[\w-]+(\/|$))/.test(id) && !TRIMMED.test(id),
  resolve: {
    extensions: ['.web.tsx', '.web.ts', '.tsx', '.ts', '.mjs', '.js'],
    // The same icons as Lucide makes them for a browser, which has SVG of its own.
    alias: { 'lucide-react-native': 'lucide-react' },
  },
  transform: { define: { 'process.env.NODE_ENV': '"production"' } },
  treeshake: { moduleSideEffects: false },
  // "use client" means nothing to an app with no server components.
  checks: { moduleLevelDirective: false },
};

await build({
  ...options,
  input: entries(),
  external: (id) => id === SCHEMAS || options.external(id),
  plugins: [routesAsData, pureDeclarations],
  output: {
    dir,
    cleanDir: true,
    sourcemap: 'hidden',
    chunkFileNames: '[name].js',
    paths: { [SCHEMAS]: './schemas.js' },
    // Metro puts whatever two chunks share in the first download, and as one module it is smaller.
    codeSplitting: { groups: [{ name: 'shared', minShareCount: 2 }] },
  },
});

// Built apart, since a schema and a label from one file would otherwise stay in one chunk.
await build({
  ...options,
  input: { schemas: SCHEMAS },
  plugins: [inputsOnly, pureDeclarations],
  output: { dir, sourcemap: 'hidden' },
});
