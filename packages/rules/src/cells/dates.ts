import { remembering } from '../lists';
import { addDays, dateOf, dayOf, MINUTES_PER_DAY, monthOf, yearOf, type LocalDate, type LocalTime } from '../time';
import { accept, refuse, textOf, type Cell, type Reader, type Reading } from './cell';
import { isWeekday, monthNamed } from './date-words';
import { EXCEL_EPOCH, minutesSinceEpoch } from './excel';
import { readTime } from './times';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface DateContext {
  order: DateOrder;
  today: LocalDate;
}

// Contracts end a few years ahead, while births lie decades back.
const YEARS_AHEAD = 10;

const numericDate = /^(\d\d?)[-/. ]+(\d\d?)[-/. ]+(?:\d\d){1,2}$/;
const dateThenTime = /^(.+?\d)(?:T|,? )(\d\d?[:.]\d\d[\d:.]*(?: ?[ap]m)?)$/i;

/** Weigh every date cell of a file. Month first wins only when some date needs it and none needs day first. */
export function dateOrderFinder() {
  const proven = new Set<DateOrder | null>();
  return {
    weigh: (cell: Cell): void => void proven.add(orderProvenBy(cell)),
    order: (): DateOrder => (proven.has('monthFirst') && !proven.has('dayFirst') ? 'monthFirst' : 'dayFirst'),
  };
}

/** `02/11/26`, `2026-11-02`, `2 Nopember 2026` or an Excel serial. A time after the date is ignored. */
export function readDate(cell: Cell, context: DateContext): Reading<LocalDate> {
  const serial = serialIn(cell);
  const date = serial === null ? writtenDate(splitTime(cell).date, context) : serialDate(serial);
  return date ? accept(date) : refuseDate(cell, context);
}

/** Reads a date and time in one cell, as attendance machines write them: `2026-11-02 07:38:12`. */
export function dateTimeReader(context: DateContext): Reader<{ date: LocalDate; time: LocalTime }> {
  // A log of half a million lines has a few dozen days.
  const [dateIn, timeIn] = [remembering((text: string) => writtenDate(text, context)), remembering(readTime)];
  return (cell) => {
    const given = serialIn(cell) ?? splitTime(cell);
    const isSerial = typeof given === 'number' || given instanceof Date;
    const date = isSerial ? serialDate(given) : dateIn(given.date);
    if (!date) return refuseDate(cell, context);
    const time = isSerial ? readTime(typeof given === 'number' ? given % 1 : given) : timeIn(given.time);
    return time.ok ? accept({ date, time: time.value }) : refuse(cell, 'notDateTime');
  };
}

function refuseDate(cell: Cell, { order }: DateContext) {
  const proven = orderProvenBy(cell);
  return refuse(cell, proven && proven !== order ? 'otherDateOrder' : 'notDate');
}

function splitTime(cell: Cell): { date: string; time: string } {
  const text = textOf(cell);
  const [, date = text, time = ''] = dateThenTime.exec(text) ?? [];
  return { date, time };
}

function orderProvenBy(cell: Cell): DateOrder | null {
  if (typeof cell !== 'string' || /^\d{4}/.test(cell)) return null;
  const [, first, second] = numericDate.exec(splitTime(cell).date) ?? [];
  const [firstIsDay, secondIsDay] = [Number(first) > 12, Number(second) > 12];
  if (firstIsDay === secondIsDay) return null;
  return firstIsDay ? 'dayFirst' : 'monthFirst';
}

function serialIn(cell: Cell): number | Date | null {
  if (cell instanceof Date) return cell;
  const text = textOf(cell).replace(',', '.');
  return /^\d{5}(\.\d+)?$/.test(text) ? Number(text) : null;
}

/** From 1927 to 2099, so that a bare year or time is not taken for a day near 1900. */
function serialDate(serial: number | Date): LocalDate | null {
  const days = Math.floor(minutesSinceEpoch(serial) / MINUTES_PER_DAY);
  return days >= 10_000 && days <= 73_050 ? addDays(EXCEL_EPOCH, days) : null;
}

export function writtenDate(text: string, { order, today }: DateContext): LocalDate | null {
  const words = text.split(/[-/., ]+/).filter((word) => !isWeekday(word));
  if (words.length !== 3) return null;
  const { year, month, day } = arrange(words, order);
  const monthNumber = monthNamed(month) ?? (/^\d\d?$/.test(month) ? Number(month) : null);
  if (monthNumber === null || !/^(19|20)?\d\d$/.test(year) || !/^\d\d?$/.test(day)) return null;

  const date = dateOf(fullYear(Number(year), today), monthNumber, Number(day));
  const rolledOver = monthOf(date) !== monthNumber || dayOf(date) !== Number(day);
  return rolledOver ? null : date;
}

function arrange([first = '', second = '', third = '']: string[], order: DateOrder) {
  if (/^\d{4}$/.test(first)) return { year: first, month: second, day: third };
  const monthIsFirst = monthNamed(first) !== null || (order === 'monthFirst' && monthNamed(second) === null);
  return monthIsFirst ? { month: first, day: second, year: third } : { day: first, month: second, year: third };
}

function fullYear(year: number, today: LocalDate): number {
  const latest = yearOf(today) + YEARS_AHEAD;
  return year < 100 ? latest - ((latest - year) % 100) : year;
}
