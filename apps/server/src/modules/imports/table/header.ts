import { isBlank, textOf, type Cell } from '@cloud-hr/rules/cells';
import type { Field } from './fields';
import { claimFinder, type Claim } from './names';

export interface Heading {
  cell: Cell;
  title: string;
  claims: Claim[];
}

export interface Header {
  /** The number of its last row. Zero where there is no header. */
  row: number;
  headings: Heading[];
  /** How many fields it names. */
  score: number;
}

const ROWS_SEARCHED = 40;
const LONGEST_TEXT = 200;

export const noHeader: Header = { row: 0, headings: [], score: 0 };

/** A cell as a person would quote it. */
export function quote(cell: Cell | undefined): string {
  if (!(cell instanceof Date)) return textOf(cell ?? null).slice(0, LONGEST_TEXT);
  const toTheSecond = new Date(Math.round(cell.getTime() / 1000) * 1000).toJSON() as string | null;
  return (toTheSecond ?? '')
    .slice(0, 16)
    .replace('T', ' ')
    .replace(/^1899-12-3\d | 00:00$/, '');
}

const isFilled = (cell?: Cell) => !isBlank(cell ?? null);

/** In a header of two rows, the first column is merged over both. */
function formsOneHeader(upper: Cell[], lower: Cell[]): boolean {
  const [above, below] = [upper.findIndex(isFilled), lower.findIndex(isFilled)];
  return above >= 0 && below >= 0 && above !== below;
}

/** Finds the row that names the most fields, or reads the row that is given. */
export function findHeader(rows: Cell[][], fields: readonly Field[], given?: number): Header {
  const claimsOf = claimFinder(fields);

  function headingOf(cell: Cell, group: string): Heading {
    const own = quote(cell);
    const named = claimsOf(own && group ? [`${group} ${own}`, `${own} ${group}`, own] : [own]);
    const headed = fields.filter((field) => field.heads?.(cell)).map((field) => ({ field, isSure: true, rank: 0 }));
    return { cell, title: own && group ? `${group} · ${own}` : own, claims: [...named, ...headed] };
  }

  function headerOf(row: number, upper: Cell[]): Header {
    const lower = rows[row - 1] ?? [];
    const headings = Array.from({ length: Math.max(upper.length, lower.length) }, (_, n) =>
      isFilled(lower[n])
        ? headingOf(lower[n] ?? null, quote(upper.slice(0, n + 1).findLast(isFilled)))
        : headingOf(upper[n] ?? null, ''),
    );
    return { row, headings, score: new Set(headings.flatMap(({ claims }) => claims[0]?.field ?? [])).size };
  }

  function headerAt(row: number): Header {
    const [upper = [], lower = []] = [rows[row - 2], rows[row - 1]];
    const isTitle = upper.filter(isFilled).length === 1 && isFilled(upper[0]);
    return headerOf(row, formsOneHeader(upper, lower) && !isTitle ? upper : []);
  }

  if (given !== undefined) return headerAt(given);
  const candidates = rows.slice(0, ROWS_SEARCHED).map((_, n) => headerAt(n + 1));
  const widthOf = ({ headings }: Header) => headings.filter(({ title }) => title).length;
  const widest = Math.max(...candidates.map(widthOf));
  // A title can hold a field's name too, as `Bulan: | November` does, but it is much narrower than the table.
  const named = candidates.filter((header) => header.score > 1 || widthOf(header) > widest / 2);
  return named.sort((a, b) => b.score - a.score)[0] ?? noHeader;
}
