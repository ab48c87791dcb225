import { fileURLToPath } from 'node:url';

export const fromServerRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

/** Where things are when the server runs from its source. */
export const sourceLayout = {
  migrationsFolder: fromServerRoot('migrations'),
  workerEntry: (name: string) => ({ filename: fromServerRoot('dev/stand-ins/worker.mjs'), workerData: name }),
};
