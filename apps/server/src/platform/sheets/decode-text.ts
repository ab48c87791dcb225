import Papa from 'papaparse';
import type { Decoded } from './grid';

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

function textOf(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

export function decodeText(bytes: Uint8Array): Decoded {
  const text = textOf(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined || text.includes('\0')) return { fault: 'notUtf8' };
  // Many programs write a web page or XML, and name it .xls.
  if (/^\s*<(!doctype|\?xml|html|head|meta|style|table)/i.test(text.slice(0, 200))) return { fault: 'oldFormat' };

  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), { delimiter: separatorOf(text), newline: '\n' });
  const stray = errors.find(({ type }) => type === 'Quotes');
  return stray
    ? { fault: 'strayQuote', row: (stray.row ?? 0) + 1 }
    : { grids: [{ name: '', rows: data, isText: true }] };
}
