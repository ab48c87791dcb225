import { sumBy } from '@cloud-hr/rules/lists';
import { formatDecimal, formatRupiah, groupDigits } from '@cloud-hr/rules/money';
import type { Wording } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';
import type { ReactNode } from 'react';
import type { Actions } from '../actions/Touchable';
import { NO_VALUE } from '../content/Facts';
import type { Tone } from '../theme/tokens';

export type CellValue = Wording | number | null | undefined;

export interface Column<Item> {
  title: Wording;
  /** The plain value, which is also searched, sorted and exported. */
  value(item: Item): CellValue;
  /** Formats and aligns the value. Text unless stated. */
  kind?: 'text' | 'number' | 'money' | 'date';
  /** A quieter second line. */
  detail?(item: Item): Wording | null | undefined;
  /** A name whose initials stand before the value. */
  avatar?(item: Item): string;
  /** Shows the value as a chip. */
  tone?(item: Item): Tone;
  render?(item: Item): ReactNode;
  /** For a paged list, the server's key for this order. Without one, the device sorts. */
  sort?: string;
  /** What to sort by, where the value's words would give the wrong order. */
  sortValue?(item: Item): CellValue;
  /** `true` adds up a whole list; a paged one gives the server's figure. */
  total?: true | number;
  /** Relative to the other columns. 1 unless stated, and 2 for the first. */
  width?: number;
  /**
   * On a phone the first column heads a card and the rest are lines on it, unless set aside or hidden.
   * A table that is short of room leaves out hidden ones too.
   */
  onPhone?: 'aside' | 'hidden';
  /** Hidden on a phone, but the other columns of a table would mislead without it. */
  keepsInTable?: boolean;
  /** Only in the export. */
  hidden?: boolean;
}

export interface RowBehaviour<Item> {
  columns: Column<Item>[];
  onOpen?(item: Item): void;
  actions?(item: Item): Actions;
}

export const isNumeric = ({ kind }: Column<never>): boolean => kind === 'money' || kind === 'number';

export function formatCell(value: CellValue, kind: Column<never>['kind']): Wording {
  if (value === null || value === undefined) return NO_VALUE;
  if (typeof value !== 'number') return kind === 'date' && typeof value === 'string' ? formatDate(value) : value;
  if (kind === 'money') return formatRupiah(value);
  return kind === 'number' && Number.isInteger(value) ? groupDigits(value) : formatDecimal(value);
}

export function totalOf<Item>({ total, value }: Column<Item>, items: readonly Item[]): number | undefined {
  return total === true ? sumBy(items, (item) => Number(value(item) ?? 0)) : total;
}
