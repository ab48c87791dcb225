import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

export const digestOf = (bytes: Uint8Array): string => createHash('sha256').update(bytes).digest('hex');

/** Every file under a folder, in the order of their paths. */
export async function readFolder(root: string) {
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map(({ parentPath, name }) => join(parentPath, name));
  const files = [];
  for (const path of paths.sort()) {
    const bytes = await readFile(path);
    files.push({ path: relative(root, path), size: bytes.length, digest: digestOf(bytes) });
  }
  return files;
}
