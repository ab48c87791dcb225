import { sheetTypes, type SheetValue } from '../sheets';
import type { Workers } from '../workers';

// Workbooks whose layout someone else dictates. A table of our own is a `Sheet`.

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

export type WorkbookTask = { sheet: string } & (
  | { kind: 'create'; rows: SheetValue[][] }
  | { kind: 'read'; bytes: Uint8Array }
  | { kind: 'fill'; bytes: Uint8Array; numbers: NumberCell[] }
);

const run = <Result>(workers: Workers, task: WorkbookTask) =>
  workers.pool<(task: WorkbookTask) => Result>('workbook').run(task);

const bytesOf = async (file: File) => new Uint8Array(await file.arrayBuffer());
const toFile = (bytes: Uint8Array, name: string) => new File([new Uint8Array(bytes)], name, { type: sheetTypes.xlsx });

/** Strings become text cells, so they keep their leading zeros and are never formulas. */
export async function createWorkbook(
  workers: Workers,
  title: string,
  sheet: string,
  rows: SheetValue[][],
): Promise<File> {
  return toFile(await run<Uint8Array>(workers, { kind: 'create', sheet, rows }), `${title}.xlsx`);
}

/** Null if the file is no workbook, or has no such sheet. */
export async function readWorkbook(workers: Workers, file: File, sheet: string): Promise<WorkbookRow[] | null> {
  return run<WorkbookRow[] | null>(workers, { kind: 'read', sheet, bytes: await bytesOf(file) });
}

/** Sets cells in rows that exist, and leaves the rest of the workbook and its name as they are. */
export async function fillWorkbook(workers: Workers, file: File, sheet: string, numbers: NumberCell[]): Promise<File> {
  return toFile(
    await run<Uint8Array>(workers, { kind: 'fill', sheet, numbers, bytes: await bytesOf(file) }),
    file.name,
  );
}
