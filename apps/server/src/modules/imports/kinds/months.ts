import { readMonth, type Month } from '@cloud-hr/rules/cells';
import { dateOf, monthName, periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import type { Format } from '../table';

export const asMonth: Format<Month> = {
  kind: 'date',
  reader: (dates) => (cell) => readMonth(cell, dates),
  show: ({ month }) => monthName(month),
};

/** A month that names no year is in the year of `usual`. */
export const periodFrom = ({ month, year }: Month, usual: string): Period =>
  periodOf(dateOf(year ?? yearOf(usual), month, 1));
