import Papa from 'papaparse';
import writeExcelFile, { type Cell } from 'write-excel-file/node';
import type { BareSheet, Sheet, SheetColumn, SheetValue } from '.';

export async function encodeSheet(sheet: Sheet | BareSheet): Promise<Uint8Array> {
  if (!('columns' in sheet)) return encodeBare(sheet);
  return sheet.format === 'csv' ? encodeCsv(sheet) : encodeXlsx(sheet);
}

function encodeCsv({ columns, rows }: Sheet): Uint8Array {
  const text = Papa.unparse([columns.map(({ title }) => title), ...rows], { escapeFormulae: true });
  // Without the byte order mark, Excel does not read the file as UTF-8.
  return Buffer.from(Papa.BYTE_ORDER_MARK + text);
}

function encodeXlsx({ columns, rows }: Sheet): Promise<Uint8Array> {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' }));
  const body = rows.map((row) => columns.map(({ kind }, n) => toCell(row[n] ?? null, kind)));
  const widths = columns.map(({ title }, n) => ({
    width: widthFor([title, ...rows.slice(0, 200).map((row) => row[n])]),
  }));
  return writeExcelFile([header, ...body], { sheet: 'Data', columns: widths, stickyRowsCount: 1 }).toBuffer();
}

const BARE_WIDTH = 20;

function encodeBare({ name, rows }: BareSheet): Promise<Uint8Array> {
  const length = rows.reduce((widest, row) => Math.max(widest, row.length), 0);
  const body = rows.map((row) => row.map((value) => (value === '' ? null : toCell(value, 'bare'))));
  return writeExcelFile(body, {
    sheet: name,
    columns: Array.from({ length }, () => ({ width: BARE_WIDTH })),
  }).toBuffer();
}

const numberFormats: Record<string, { format: string }> = { money: { format: '#,##0' }, bare: { format: '0' } };

function toCell(value: SheetValue, kind: SheetColumn['kind'] | 'bare'): Cell {
  if (value === null) return null;
  if (typeof value === 'number') return { type: Number, value, ...numberFormats[kind] };
  if (kind === 'date' && !Number.isNaN(Date.parse(value)))
    return { type: Date, value: new Date(value), format: 'dd/mm/yyyy' };
  // A format on every cell slows a large sheet, and Excel takes plain words for nothing but text.
  return kind === 'text' && /^\p{L}\D*$/u.test(value) ? value : { type: String, value, format: '@' };
}

function widthFor(values: (SheetValue | undefined)[]): number {
  return Math.min(60, 4 + Math.max(...values.map((value) => String(value ?? '').length)));
}
