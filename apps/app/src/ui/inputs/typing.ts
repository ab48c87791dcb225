import { amountIn, textOf, writtenDate } from '@cloud-hr/rules/cells';
import { groupDigits, type Rupiah } from '@cloud-hr/rules/money';
import type { LocalDate, LocalTime } from '@cloud-hr/rules/time';

/** What stays in the box, and what it stands for. Text that cannot be read gives a value that no schema accepts. */
export interface Typed<Value> {
  text: string;
  value: Value | null;
}

/** An amount that was shown as `5.250.000` and then gained or lost one character. */
function isEditOfGrouped(text: string, previous: string): boolean {
  const isOneKey = Math.abs(text.length - previous.length) === 1 && /^-?[\d.]{1,19}$/.test(text) && !text.endsWith('.');
  return isOneKey && /^-?\d{1,3}(\.\d{3})+$/.test(previous);
}

/** Read as a sheet's cell would be. Dots are never added while a number is first typed, or `.00` would multiply it. */
export function typedMoney(text: string, previous: string): Typed<Rupiah> {
  if (/^-?$/.test(text.trim())) return { text, value: null };
  if (isEditOfGrouped(text, previous)) {
    const digits = text.replaceAll('.', '');
    return { text: groupDigits(digits), value: Number(digits) };
  }
  const amount = amountIn(text);
  return { text, value: typeof amount === 'number' ? amount : NaN };
}

export function typedDecimal(text: string): Typed<number> {
  return { text, value: text.trim() ? Number(text.replace(',', '.')) : null };
}

/** `8`, `830`, `08.30` and `8:30` are all read. */
export function typedTime(text: string): Typed<LocalTime> {
  const [, hour, minute = '00'] = /^(\d\d?)[.:,]?(\d\d)?$/.exec(text.trim()) ?? [];
  return { text, value: hour ? `${hour.padStart(2, '0')}:${minute}` : text || null };
}

/** Shaped like a date, so that screens can compare it, and earlier than any that is accepted. */
export const NO_SUCH_DATE = '0000-00-00';

/** `17/8/45`, `17081945`, `17 Agustus 1945` and `1945-08-17` are all read. The day comes before the month. */
export function typedDate(text: string, today: LocalDate): LocalDate | null {
  if (!text.trim()) return null;
  const parted = textOf(text).replace(/^(\d\d)(\d\d)(\d+)$/, '$1/$2/$3');
  return writtenDate(parted, { order: 'dayFirst', today }) ?? NO_SUCH_DATE;
}
