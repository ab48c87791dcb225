// Puts a Brotli and a gzip copy beside each text file of the web build, for the server to send as they are.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const root = join(import.meta.dirname, 'dist/web');

async function compress(path) {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const names = await readdir(root, { recursive: true });
await Promise.all(
  names.filter((name) => /\.(m?js|css|html|json|svg)$/.test(name)).map((name) => compress(join(root, name))),
);
