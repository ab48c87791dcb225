import { DOMParser, onErrorStopParsing, XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import { strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import type { NumberCell } from '.';
import { columnLetter } from '../sheets/grid';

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

function childrenOf(parent: Element, name: string): Element[] {
  const children: Element[] = [];
  for (let node = parent.firstChild; node; node = node.nextSibling)
    if (node.localName === name) children.push(node as Element);
  return children;
}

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

function setNumber(document: Document, row: Element, { column, value }: NumberCell): void {
  const create = (name: string) =>
    document.createElementNS(row.namespaceURI, row.prefix ? `${row.prefix}:${name}` : name);
  const [cell, letter] = [create('c'), columnLetter(column)];
  cell.setAttribute('r', `${letter}${row.getAttribute('r')}`);
  cell.appendChild(create('v')).textContent = String(value);
  const next = childrenOf(row, 'c').find((other) => columnOf(other).padStart(3) >= letter.padStart(3));
  if (!next || columnOf(next) !== letter) {
    row.insertBefore(cell, next ?? null);
    return;
  }
  const style = next.getAttribute('s');
  if (style) cell.setAttribute('s', style);
  row.replaceChild(cell, next);
}

function open(bytes: Uint8Array, sheet: string) {
  try {
    const parts = unpack(bytes);
    const path = pathOf(parts, sheet);
    return { parts, path, document: parse(parts[path]) };
  } catch {
    return null;
  }
}

export function writeCells({ bytes, sheet, numbers }: { bytes: Uint8Array; sheet: string; numbers: NumberCell[] }) {
  const opened = open(bytes, sheet);
  if (!opened) return null;
  const { parts, path, document } = opened;
  const rows = new Map(all(document, 'row').map((row) => [Number(row.getAttribute('r')) - 1, row]));
  for (const cell of numbers) {
    const row = rows.get(cell.row);
    if (!row) return null;
    setNumber(document, row, cell);
  }
  return zipSync({ ...parts, [path]: strToU8(new XMLSerializer().serializeToString(document)) });
}
