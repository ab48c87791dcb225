import type { Workers } from '../workers';
import type { decodeSheets } from './decode';
import type { Decoded } from './grid';

// One stray cell in a far corner makes a small workbook a grid of billions, so the thread has limits of its own.
const resourceLimits = { maxOldGenerationSizeMb: 1024 };
const TIME_LIMIT_MS = 90_000;

const isPastLimit = ({ code, name }: NodeJS.ErrnoException) =>
  code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'AbortError';

/** The sheets of an XLSX file, or the one table of separated text, read on a worker thread. */
export async function readSheets(workers: Workers, file: Blob, maxRows: number): Promise<Decoded> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  try {
    const pool = workers.pool<typeof decodeSheets>('read-sheet', { resourceLimits });
    return await pool.run({ bytes, maxRows }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  } catch (error) {
    if (error instanceof Error && isPastLimit(error)) return { fault: 'tooLarge' };
    throw error;
  }
}
