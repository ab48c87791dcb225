import { inEachLanguage, joinWordings, type Language, type Phrase } from '../text';
import { dayOf, monthOf, weekdayOf, yearOf, type DateRange, type LocalDate } from './dates';
import { localDateAt, localTimeAt, type Instant, type LocalTime, type Minutes, type TimeZone } from './instants';
import { periodOf, type Period } from './periods';

const months: Record<Language, string[]> = {
  id: 'Januari Februari Maret April Mei Juni Juli Agustus September Oktober November Desember'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

const weekdays: Record<Language, string[]> = {
  id: 'Senin Selasa Rabu Kamis Jumat Sabtu Minggu'.split(' '),
  en: 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' '),
};

export const monthName = (month: number): Phrase => inEachLanguage((language) => months[language][month - 1] ?? '');
export const weekdayName = (day: number): Phrase => inEachLanguage((language) => weekdays[language][day - 1] ?? '');

/** `Jan`, `Sen` */
export const abbreviated = (name: Phrase): Phrase => inEachLanguage((language) => name[language].slice(0, 3));

const dayAndMonth = (date: LocalDate) =>
  joinWordings([String(dayOf(date)), abbreviated(monthName(monthOf(date)))], ' ');

/** `8 Jan 2027` */
export function formatDate(date: LocalDate): Phrase {
  return joinWordings([dayAndMonth(date), String(yearOf(date))], ' ');
}

/** `Jumat, 8 Jan 2027` */
export function formatDay(date: LocalDate): Phrase {
  return joinWordings([weekdayName(weekdayOf(date)), formatDate(date)], ', ');
}

/** `8–12 Jan 2027`, `30 Jan – 2 Feb 2027`, or both dates in full across years. */
export function formatDateRange({ from, to }: DateRange): Phrase {
  if (from === to) return formatDate(from);
  if (periodOf(from) === periodOf(to)) return joinWordings([String(dayOf(from)), formatDate(to)], '–');
  return joinWordings([yearOf(from) === yearOf(to) ? dayAndMonth(from) : formatDate(from), formatDate(to)], ' – ');
}

/** `Januari 2027` */
export function formatPeriod(period: Period): Phrase {
  return joinWordings([monthName(monthOf(period)), String(yearOf(period))], ' ');
}

/** `07.45` */
export function formatTime(time: LocalTime): string {
  return time.replace(':', '.');
}

/** `07.45 WIT` */
export function formatClockTime(instant: Instant, zone: TimeZone): string {
  return `${formatTime(localTimeAt(instant, zone))} ${zone}`;
}

/** `8 Jan 2027, 07.45 WIT` */
export function formatInstant(instant: Instant, zone: TimeZone): Phrase {
  return joinWordings([formatDate(localDateAt(instant, zone)), formatClockTime(instant, zone)], ', ');
}

/** `1 jam 30 menit` */
export function formatDuration(duration: Minutes): Phrase {
  const [hours, minutes] = [Math.floor(duration / 60), Math.floor(duration % 60)];
  const hoursPart = hours > 0 && { id: `${hours} jam`, en: `${hours} h` };
  const minutesPart = (minutes > 0 || hours === 0) && { id: `${minutes} menit`, en: `${minutes} min` };
  return joinWordings([hoursPart, minutesPart], ' ');
}
