import { sheetTypes } from '../sheets';
import type { Workers } from '../workers';
import type { writeCells } from './cells';

// A portal's own template, filled in place. Reading a file, or making one of our own, is in `sheets`.

/** Rows and columns count from zero, as in a `Grid`. */
export interface NumberCell {
  row: number;
  column: number;
  value: number;
}

/** Sets cells in rows that exist, and leaves the rest of the workbook and its name as they are. Null if it cannot. */
export async function fillWorkbook(workers: Workers, file: File, sheet: string, numbers: NumberCell[]) {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const filled = await workers.pool<typeof writeCells>('workbook').run({ bytes, sheet, numbers });
  return filled && new File([new Uint8Array(filled)], file.name, { type: sheetTypes.xlsx });
}
