import { readDecimal, readMonth, textOf, type Month } from '@cloud-hr/rules/cells';
import { dateOf, monthName, periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { asNumber, type Format } from '../table';

export const asMonth: Format<Month> = {
  kind: 'date',
  reader: (dates) => (cell) => readMonth(cell, dates),
  show: ({ month }) => monthName(month),
};

/** Excel may show it with a thousands separator. */
export const asYear: Format<number> = {
  ...asNumber,
  reader: () => (cell) => readDecimal(textOf(cell).replace(/^2[., ]0/, '20')),
};

/** A month that names no year is in the year of `usual`. */
export const periodFrom = ({ month, year }: Month, usual: string): Period =>
  periodOf(dateOf(year ?? yearOf(usual), month, 1));
