import type { Phrase } from '../text';
import { addDays, FOREVER, type LocalDate } from '../time';

/** One row of a legal table. Both dates are included; a `to` of null means no end is known. */
export interface Dated<Value> {
  from: LocalDate;
  to: LocalDate | null;
  value: Value;
  source: string;
  /** The company's own row. A provisional one carries a lapsed figure on until the real one is known. */
  origin?: 'company' | 'provisional';
}

export interface LegalTable<Value> {
  title: Phrase;
  /** The day the shipped rows were last checked against their sources. */
  confirmedOn: LocalDate;
  /** In date order, never overlapping. */
  rows: readonly Dated<Value>[];
}

/** Lays `top` over `rows`, trimming or splitting those that it overlaps. */
export function overlay<Value>(rows: readonly Dated<Value>[], top: Dated<Value>): Dated<Value>[] {
  const end = top.to ?? FOREVER;
  const before = rows
    .filter((row) => row.from < top.from)
    .map((row) => ((row.to ?? FOREVER) < top.from ? row : { ...row, to: addDays(top.from, -1) }));
  const after = rows
    .filter((row) => (row.to ?? FOREVER) > end)
    .map((row) => (row.from > end ? row : { ...row, from: addDays(end, 1) }));
  return [...before, top, ...after];
}
