// Makes the exported web app open and reload with no network.
import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const outdir = 'dist/web';

const index = join(outdir, 'index.html');
writeFileSync(
  index,
  readFileSync(index, 'utf8').replace('</body>', '<script src="/register-sw.js" defer></script></body>'),
);

// The map is large, and of no use without its tiles.
const files = readdirSync(outdir, { recursive: true })
  .filter((path) => /\.(html|js|css|svg)$/.test(path) && !/maplibre|LiveMap/.test(path))
  .sort()
  .map((path) => ({
    url: path.replaceAll(sep, '/'),
    revision: /-[\da-f]{32}\./.test(path)
      ? null
      : createHash('sha256')
          .update(readFileSync(join(outdir, path)))
          .digest('hex'),
  }));

await build({
  entryPoints: ['web/sw.js', 'web/register-sw.js'],
  outdir,
  bundle: true,
  minify: true,
  define: { 'globalThis.RELEASE_FILES': JSON.stringify(files) },
});
