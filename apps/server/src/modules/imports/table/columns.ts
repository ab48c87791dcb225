import type { SheetReading } from '@cloud-hr/contract/imports';
import { isBlank, readMoney, textOf, type Cell } from '@cloud-hr/rules/cells';
import { indexBy } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';
import { columnLetter } from '#platform/sheets';
import type { Field } from './fields';
import type { Heading } from './header';
import { nameKey } from './names';
import { text } from './text';

export interface Column extends Heading {
  index: number;
  letter: string;
  /** Its first cells that hold anything. */
  values: Cell[];
  field: Field | null;
  doubt: Phrase | null;
}

type Match = Pick<Column, 'field' | 'doubt'> & { rank: number };

const VALUES_JUDGED = 50;
const CHOSEN = -1;

function valuesOf(rows: readonly Cell[][], index: number): Cell[] {
  const values: Cell[] = [];
  for (const { [index]: cell } of rows) {
    if (cell && cell !== '0' && !isBlank(cell)) values.push(cell);
    if (values.length === VALUES_JUDGED) break;
  }
  return values;
}

const mostly = (values: Cell[], test: (cell: Cell) => boolean) => values.filter(test).length * 2 >= values.length;

function holdsAmounts(title: string, values: Cell[]): boolean {
  if (values.length === 0 || /^(nomor|tanggal|tahun|kode|pin|id$)|rekening|account|npwp|ktp|date$/.test(nameKey(title)))
    return false;
  return mostly(values, (cell) => {
    const amount = readMoney(cell);
    return amount.ok && Math.abs(amount.value) >= 1000;
  });
}

function guess({ claims: named, title }: Heading, values: Cell[], asksAboutAmounts: boolean): Match {
  // `Jabatan` heads a column of titles as often as one of position allowances.
  const isWords = values.length > 0 && values.every((cell) => /^\p{L}{4}/u.test(textOf(cell)));
  const claims = named.filter(({ field, rank }) => !(isWords && field.kind === 'money' && rank > 0));
  const fitting = claims.filter(({ field }) => mostly(values, (cell) => field.fits?.(cell) ?? true));
  const sure = (claims.length === 1 ? claims : fitting).filter(({ isSure }) => isSure).sort((a, b) => a.rank - b.rank);
  const [best] = [...sure, ...fitting];
  const match = { field: best?.field ?? null, rank: best?.isSure ? best.rank : Number.MAX_SAFE_INTEGER };
  const isItsLabel = sure[0]?.rank === 0 && sure[1]?.rank !== 0;
  if (sure.length === 1 || isItsLabel || values.length === 0) return { ...match, doubt: null };
  if (claims.length > 0) return { ...match, doubt: text.doubts.meaning };
  return { ...match, doubt: asksAboutAmounts && holdsAmounts(title, values) ? text.doubts.amounts : null };
}

/** Of two columns for one field, the user's choice or the better name keeps it. */
function partTwins(columns: (Column & Match)[]): void {
  const holders = new Map<Field, Column & Match>();
  for (const column of columns.toSorted(
    (a, b) => Math.sign(b.values.length) - Math.sign(a.values.length) || a.rank - b.rank,
  )) {
    const holder = column.field && holders.get(column.field);
    if (column.field && !column.field.many && !holder) holders.set(column.field, column);
    if (!holder) continue;
    const isSettled = column.values.length === 0 || (holder.rank === CHOSEN && column.rank !== CHOSEN);
    Object.assign(column, { field: null, doubt: isSettled ? null : text.doubts.twin(holder.letter) });
  }
}

interface Matching {
  fields: readonly Field[];
  chosen: SheetReading['columns'];
  /** In a sheet of pay, a column of amounts is never left out unasked. */
  asksAboutAmounts: boolean;
}

export function matchColumns(
  headings: Heading[],
  rows: Cell[][],
  { fields, chosen, asksAboutAmounts }: Matching,
): Column[] {
  const [byKey, choices] = [indexBy(fields, ({ key }) => key), indexBy(chosen, ({ letter }) => letter)];
  const length = rows.reduce((widest, row) => Math.max(widest, row.length), headings.length);
  const columns = Array.from({ length }, (_, index) => {
    const heading = headings[index] ?? { cell: null, title: '', claims: [] };
    const [letter, values] = [columnLetter(index), valuesOf(rows, index)];
    const key = choices.get(letter)?.field;
    const field = key === null ? null : byKey.get(key ?? '');
    const match = field === undefined ? guess(heading, values, asksAboutAmounts) : { field, doubt: null, rank: CHOSEN };
    return { ...heading, ...match, index, letter, values };
  });
  partTwins(columns);
  return columns.filter(({ title, values, field }) => title || field || values.length > 0);
}
