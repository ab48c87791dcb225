import fs from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import type { Storage } from './storage';

// Lighter than the one in `fs/promises`, which shows when everyone clocks in.
const writeFile = promisify(fs.writeFile);

export function diskStorage(root: string): Storage {
  return {
    async write(key, bytes) {
      const path = join(root, key);
      const write = () => writeFile(path, bytes, { mode: 0o600, flush: true });
      await write().catch(async (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await write();
      });
    },
    read: (key) => readFile(join(root, key)),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}
