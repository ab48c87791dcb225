import type { Workers } from '../workers';
import { forEachYielding } from '../yielding';
import type { decodeSheets } from './decode';
import type { Decoded, Grid, PackedGrid, SheetFault } from './grid';
import { unpackRows } from './packing';

// One stray cell in a far corner makes a small workbook a grid of billions, so the thread has limits of its own.
const resourceLimits = { maxOldGenerationSizeMb: 1024 };
const TIME_LIMIT_MS = 90_000;

/** A thread keeps the memory that a large file took until it ends. */
const idleTimeout = 5000;

const isPastLimit = ({ code, name }: NodeJS.ErrnoException) =>
  code === 'ERR_WORKER_OUT_OF_MEMORY' || name === 'AbortError';

async function decodeOnWorker(workers: Workers, file: Blob, maxRows: number): Promise<Decoded> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  try {
    const pool = workers.pool<typeof decodeSheets>('read-sheet', { resourceLimits, idleTimeout });
    return await pool.run({ bytes, maxRows }, { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
  } catch (error) {
    if (error instanceof Error && isPastLimit(error)) return { fault: 'tooLarge' };
    throw error;
  }
}

async function unpack({ batches, ...grid }: PackedGrid): Promise<Grid> {
  const rows: Grid['rows'] = [];
  await forEachYielding(batches, (batch) => unpackRows(batch).forEach((row) => rows.push(row)));
  return { ...grid, rows };
}

/** The sheets of an XLSX file, or the one table of separated text, read on a worker thread. */
export async function readSheets(workers: Workers, file: Blob, maxRows: number): Promise<Grid[] | SheetFault> {
  const decoded = await decodeOnWorker(workers, file, maxRows);
  return 'fault' in decoded ? decoded : Promise.all(decoded.grids.map(unpack));
}
