import fs from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { ListedFile, Storage } from './storage';

// Lighter than the one in `fs/promises`, which shows when everyone clocks in.
const writeFile = promisify(fs.writeFile);

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export function diskStorage(root: string): Storage {
  return {
    async write(key, bytes) {
      const path = join(root, key);
      const write = () => writeFile(path, bytes, { mode: 0o600, flush: true });
      await write().catch(async (error: NodeJS.ErrnoException) => {
        ignoreMissing(error);
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await write();
      });
    },
    read: (key) => readFile(join(root, key)),
    remove: (key) => rm(join(root, key), { force: true }),
    async list(folder) {
      const files: ListedFile[] = [];
      for (const name of (await readdir(join(root, folder)).catch(ignoreMissing)) ?? []) {
        const file = await stat(join(root, folder, name)).catch(ignoreMissing);
        if (file) files.push({ name, writtenAt: file.mtime.toISOString() });
      }
      return files;
    },
  };
}
