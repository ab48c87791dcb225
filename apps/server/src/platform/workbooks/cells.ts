import { DOMParser, onErrorStopParsing, XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import type { NumberCell, WorkbookRow } from '.';

// A portal checks that its template comes back with its own styles and sheets, which a rewritten workbook would lose.

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;

function unpack(bytes: Uint8Array): Unzipped {
  let unpacked = 0;
  return unzipSync(bytes, {
    filter({ originalSize }) {
      if ((unpacked += originalSize) > MAX_UNPACKED_BYTES) throw new RangeError('The workbook is too large');
      return true;
    },
  });
}

const parse = (part?: Uint8Array): Document =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    part ? new TextDecoder().decode(part) : '<none/>',
    'text/xml',
  );

const all = (within: Document | Element, name: string): Element[] => [...within.getElementsByTagNameNS('*', name)];

function pathOf(parts: Unzipped, name: string): string {
  const sheet = all(parse(parts['xl/workbook.xml']), 'sheet').find(
    (one) => one.getAttribute('name')?.toLowerCase() === name,
  );
  const links = all(parse(parts['xl/_rels/workbook.xml.rels']), 'Relationship');
  const target = links.find((link) => link.getAttribute('Id') === sheet?.getAttribute('r:id'))?.getAttribute('Target');
  if (!target) throw new RangeError('The workbook has no such sheet');
  return target.startsWith('/') ? target.slice(1) : `xl/${target}`;
}

const columnOf = (cell: Element): string => (cell.getAttribute('r') ?? '').replace(/\d/g, '');
const textOf = (element: Element): string =>
  all(element, 't')
    .map((run) => run.textContent)
    .join('');

function valueOf(cell: Element, sharedStrings: string[]): string {
  const stored = all(cell, 'v')[0]?.textContent ?? textOf(cell);
  return cell.getAttribute('t') === 's' ? (sharedStrings[Number(stored)] ?? '') : stored;
}

export function readCells(bytes: Uint8Array, sheet: string): WorkbookRow[] | null {
  try {
    const parts = unpack(bytes);
    const sharedStrings = all(parse(parts['xl/sharedStrings.xml']), 'si').map(textOf);
    return all(parse(parts[pathOf(parts, sheet)]), 'row').map((row) => ({
      number: Number(row.getAttribute('r')),
      cells: Object.fromEntries(all(row, 'c').map((cell) => [columnOf(cell), valueOf(cell, sharedStrings).trim()])),
    }));
  } catch {
    return null;
  }
}

function setNumber(document: Document, row: Element, { row: number, column, value }: NumberCell): void {
  const create = (name: string) =>
    document.createElementNS(row.namespaceURI, row.prefix ? `${row.prefix}:${name}` : name);
  const cell = create('c');
  cell.setAttribute('r', `${column}${number}`);
  cell.appendChild(create('v')).textContent = String(value);
  const next = all(row, 'c').find((other) => columnOf(other).padStart(3) >= column.padStart(3));
  row.insertBefore(cell, next ?? null);
  if (!next || columnOf(next) !== column) return;
  const style = next.getAttribute('s');
  if (style) cell.setAttribute('s', style);
  row.removeChild(next);
}

export function writeCells(bytes: Uint8Array, sheet: string, numbers: NumberCell[]): Uint8Array {
  const parts = unpack(bytes);
  const path = pathOf(parts, sheet);
  const document = parse(parts[path]);
  const rows = new Map(all(document, 'row').map((row) => [Number(row.getAttribute('r')), row]));
  for (const cell of numbers) {
    const row = rows.get(cell.row);
    if (row) setNumber(document, row, cell);
  }
  return zipSync({ ...parts, [path]: strToU8(new XMLSerializer().serializeToString(document)) });
}
