import { monthOf, yearOf } from '../time';
import { accept, refuse, textOf, type Cell, type Reading } from './cell';
import { monthNamed } from './date-words';
import { readDate, type DateContext } from './dates';

export interface Month {
  month: number;
  /** Null where the cell does not say. */
  year: number | null;
}

/** `11`, `Nopember`, `Nov-26`, `11/2026`, `2026-11`, `202611`, or any date in the month. */
export function readMonth(cell: Cell, context: DateContext): Reading<Month> {
  const date = readDate(cell, context);
  if (date.ok) return accept({ month: monthOf(date.value), year: yearOf(date.value) });

  const words = textOf(cell)
    .replace(/^(20\d\d)(\d\d)$/, '$1-$2')
    .replace(/^(\d+)\.0$/, '$1')
    .split(/[-/.,' ]+/);
  const [name = '', year, ...rest] = /^\d{4}$/.test(words[0] ?? '') ? words.reverse() : words;
  const named = monthNamed(name);
  const month = named ?? (/^(0?[1-9]|1[0-2])$/.test(name) ? Number(name) : null);
  // `01-07` is likelier January to July than January 2007.
  const isYear = year === undefined || (named ? /^(20)?\d\d$/ : /^20\d\d$/).test(year);
  if (month === null || !isYear || rest.length > 0) return refuse(cell, 'notMonth');
  return accept({ month, year: year ? 2000 + (Number(year) % 100) : null });
}
