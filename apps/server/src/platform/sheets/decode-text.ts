import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import type { Decoded } from './grid';
import { RowPacker } from './packing';

// The comma comes last, since it also stands in names and amounts.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;

/** Papa Parse's own guess wants rows of one width, which titles and totals spoil. */
function separatorOf(text: string): string {
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline: '\n' });
    const widths = data.map((row) => row.length).filter((width) => width > 1);
    return { delimiter, rows: widths.length, width: widths.sort((a, b) => a - b)[widths.length >> 1] ?? 0 };
  });
  const most = Math.max(...trials.map(({ rows }) => rows));
  return trials.filter(({ rows }) => rows > most / 2).sort((a, b) => b.width - a.width)[0]?.delimiter ?? ',';
}

/** The decoder marks what it cannot read with the replacement character, and no text holds a NUL. */
const isGarbled = (text: string) => text.includes('\ufffd') || text.includes('\0');

export function decodeText(bytes: Uint8Array, maxRows: number): Decoded {
  // The Encoding Standard's "decode": UTF-8, or the UTF-16 that a byte order mark announces.
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  // Many programs write a web page or XML, and name it .xls.
  if (/^\s*<(!doctype|\?xml|html|head|meta|style|table)/i.test(text.slice(0, 200))) return { fault: 'oldFormat' };
  if (isGarbled(text)) return { fault: 'notUtf8' };

  const packer = new RowPacker(maxRows);
  let row = 0;
  Papa.parse<string[]>(text.trimEnd(), {
    delimiter: separatorOf(text),
    newline: '\n',
    step({ data, errors }, parser) {
      row++;
      if (errors.some(({ type }) => type === 'Quotes')) packer.fault = { fault: 'strayQuote', row };
      else packer.add(data);
      if (packer.fault) parser.abort();
    },
  });
  return packer.fault ?? { grids: [{ name: '', batches: packer.packed(), isText: true }] };
}
