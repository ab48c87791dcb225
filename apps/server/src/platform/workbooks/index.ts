import { sheetTypes } from '../sheets';
import type { Workers } from '../workers';

// A portal's own template, read and filled in place. A file that we make or import is in `sheets`.

/** The text of a row's cells, by column letter. */
export interface WorkbookRow {
  number: number;
  cells: Record<string, string>;
}

export interface NumberCell {
  row: number;
  column: string;
  value: number;
}

/** With `numbers` it fills the sheet, and without them it reads it. */
export interface WorkbookTask {
  bytes: Uint8Array;
  sheet: string;
  numbers?: NumberCell[];
}

const run = <Result>(workers: Workers, task: WorkbookTask) =>
  workers.pool<(task: WorkbookTask) => Result>('workbook').run(task);

const bytesOf = async (file: File) => new Uint8Array(await file.arrayBuffer());

/** Null if the file is no workbook, or has no such sheet. */
export async function readWorkbook(workers: Workers, file: File, sheet: string): Promise<WorkbookRow[] | null> {
  return run<WorkbookRow[] | null>(workers, { sheet, bytes: await bytesOf(file) });
}

/** Sets cells in rows that exist, and leaves the rest of the workbook and its name as they are. */
export async function fillWorkbook(workers: Workers, file: File, sheet: string, numbers: NumberCell[]): Promise<File> {
  const filled = await run<Uint8Array>(workers, { sheet, numbers, bytes: await bytesOf(file) });
  return new File([new Uint8Array(filled)], file.name, { type: sheetTypes.xlsx });
}
