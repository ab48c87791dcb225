import type { Workers } from '../workers';
import type { encodeSheet } from './encode';

export { columnLetter, sheetLimits, type Grid, type SheetFault } from './grid';
export { readSheets } from './read';

export interface SheetColumn {
  title: string;
  /** Text keeps its leading zeros and is never read as a formula. A date is given as `YYYY-MM-DD`. */
  kind: 'text' | 'number' | 'money' | 'date';
}

export type SheetValue = string | number | null;

export interface Sheet {
  title: string;
  format: 'xlsx' | 'csv';
  columns: SheetColumn[];
  rows: SheetValue[][];
}

/** Rows exactly as a bank or a portal lays them out, under the sheet name that it looks for. No header is added. */
export interface BareSheet {
  title: string;
  format: 'xlsx';
  name: string;
  rows: SheetValue[][];
}

export const sheetTypes = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv;charset=utf-8',
};

export async function writeSheet(workers: Workers, sheet: Sheet | BareSheet): Promise<File> {
  const bytes = await workers.pool<typeof encodeSheet>('write-sheet').run(sheet);
  return new File([new Uint8Array(bytes)], `${sheet.title}.${sheet.format}`, { type: sheetTypes[sheet.format] });
}
