import { MINUTES_PER_DAY, type LocalDate, type Minutes } from '../time';
import { textOf, type Cell } from './cell';

/** Excel keeps this many digits of a number, and turns the rest into zeros. */
export const EXCEL_DIGITS = 15;

/** Excel holds a date, a time or a duration as a serial: the days since this one. */
export const EXCEL_EPOCH: LocalDate = '1899-12-30';

/** `3.17E+15`, as Excel saves a long number to CSV. */
export function isScientific(cell: Cell): boolean {
  return /^-?\d([.,]\d+)?e\+\d+$/i.test(textOf(cell));
}

/** Rounds to the second before dropping seconds, because a serial for 08:00 can come out as 07:59:59.999. */
export function minutesSinceEpoch(serial: number | Date): Minutes {
  const seconds =
    serial instanceof Date ? (serial.getTime() - Date.parse(EXCEL_EPOCH)) / 1000 : serial * MINUTES_PER_DAY * 60;
  return Math.floor(Math.round(seconds) / 60);
}
