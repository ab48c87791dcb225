import { readMoney } from '@cloud-hr/rules/cells';
import { groupDigits, type Rupiah } from '@cloud-hr/rules/money';
import type { LocalTime } from '@cloud-hr/rules/time';

/** What stays in the box, and what it stands for. Text that cannot be read gives a value that no schema accepts. */
export interface Typed<Value> {
  text: string;
  value: Value | null;
}

/** Digits are regrouped key by key. Anything pasted, or with sen, is read as a sheet's cell would be. */
export function typedMoney(text: string, previous: string): Typed<Rupiah> {
  if (/^-?$/.test(text.trim())) return { text, value: null };
  const digits = text.replaceAll('.', '');
  const isKeyByKey =
    Math.abs(text.length - previous.length) === 1 && /^-?\d{1,15}$/.test(digits) && !/\d{7}\./.test(text);
  if (isKeyByKey) return { text: /^0\d/.test(digits) ? text : groupDigits(Number(digits)), value: Number(digits) };
  const reading = readMoney(text);
  return { text, value: reading.ok ? reading.value : NaN };
}

export function typedDecimal(text: string): Typed<number> {
  return { text, value: text.trim() ? Number(text.replace(',', '.')) : null };
}

/** `8`, `830`, `08.30` and `8:30` are all read. */
export function typedTime(text: string): Typed<LocalTime> {
  const [, hour, minute = '00'] = /^(\d\d?)[.:,]?(\d\d)?$/.exec(text.trim()) ?? [];
  return { text, value: hour ? `${hour.padStart(2, '0')}:${minute}` : text || null };
}
