import Papa from 'papaparse';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { Sheet, SheetColumn, SheetValue } from '.';

export async function encodeSheet(sheet: Sheet): Promise<Uint8Array> {
  return sheet.format === 'csv' ? encodeCsv(sheet) : encodeXlsx(sheet);
}

function encodeCsv({ columns, rows }: Sheet): Uint8Array {
  const text = Papa.unparse([columns.map(({ title }) => title), ...rows], { escapeFormulae: true });
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Buffer.from(Papa.BYTE_ORDER_MARK + text);
}

function encodeXlsx({ columns, rows }: Sheet): Promise<Uint8Array> {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map((row) => columns.map((column, n) => toCell(row[n] ?? null, column)));
  const widths = columns.map(({ title }, n) => ({
    width: widthFor([title, ...rows.slice(0, 200).map((row) => row[n])]),
  }));
  return writeExcelFile([header, ...body], { sheet: 'Data', columns: widths, stickyRowsCount: 1 }).toBuffer();
}

function toCell(value: SheetValue, { kind }: SheetColumn): Cell {
  if (value === null) return null;
  if (typeof value === 'number') return { type: Number, value, ...(kind === 'money' && { format: '#,##0' }) };
  if (kind === 'date' && !Number.isNaN(Date.parse(value)))
    return { type: Date, value: new Date(value), format: 'dd/mm/yyyy' };
  return { type: String, value, format: '@' };
}

function widthFor(values: (SheetValue | undefined)[]): number {
  return Math.min(60, 4 + Math.max(...values.map((value) => String(value ?? '').length)));
}
