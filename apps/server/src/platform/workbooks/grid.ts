import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { SheetValue } from '../sheets';

const COLUMN_WIDTH = 20;

function toCell(value: SheetValue): Cell {
  if (value === null || value === '') return null;
  return typeof value === 'number' ? { type: Number, value, format: '0' } : { type: String, value, format: '@' };
}

export function encodeGrid(sheet: string, rows: SheetValue[][]): Promise<Uint8Array> {
  const length = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const columns = Array.from({ length }, () => ({ width: COLUMN_WIDTH }));
  return writeExcelFile(
    rows.map((row) => row.map(toCell)),
    { sheet, columns },
  ).toBuffer();
}
