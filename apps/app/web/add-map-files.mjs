// Metro cannot bundle MapLibre's worker, and would put its styles in the first page. Both are served as plain files.
import { copyFileSync } from 'node:fs';

for (const name of ['maplibre-gl-worker.mjs', 'maplibre-gl.css'])
  copyFileSync(new URL(import.meta.resolve(`maplibre-gl/dist/${name}`)), new URL(`../public/${name}`, import.meta.url));
