import type { LocalTime, Minutes } from '../time';
import { accept, ask, refuse, textOf, type Cell, type Reading } from './cell';
import { minutesSinceEpoch } from './excel';

const clockTime = /^([01]?\d|2[0-3])[:.]([0-5]\d)(?:[:.][0-5]\d(?:\.\d+)?)?(?: ?([ap])m)?$/;

/** `07:38`, `07.38`, `7:38 PM` or Excel's fraction of a day. Seconds are dropped. */
export function readTime(cell: Cell): Reading<LocalTime> {
  if (isTimeOrNumber(cell)) return ask('timeOrNumber');
  const minutes = minutesOnClock(cell);
  if (minutes === null || Number.isNaN(minutes) || minutes < 0) return refuse(cell, 'notTime');
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return accept(parts.map((part) => String(part).padStart(2, '0')).join(':'));
}

/** An English Excel stores a typed `07.30` as 7.3, and the text `0.25` is either 00:25 or a quarter of a day. */
function isTimeOrNumber(cell: Cell): boolean {
  if (cell instanceof Date) return false;
  return typeof cell === 'number' ? cell >= 1 && cell <= 24 : /^0[.,]\d\d?$/.test(textOf(cell));
}

function minutesOnClock(cell: Cell): Minutes | null {
  if (cell instanceof Date) return minutesSinceEpoch(cell);
  const text = textOf(cell).toLowerCase();
  if (cell === 0 || /^0[.,]\d+$/.test(text)) return minutesSinceEpoch(Number(text.replace(',', '.')));

  const [, hour, minute, halfOfDay] = clockTime.exec(text) ?? [];
  if (!hour || (halfOfDay && Number(hour) > 12)) return null;
  const hours = halfOfDay ? (Number(hour) % 12) + (halfOfDay === 'p' ? 12 : 0) : Number(hour);
  return hours * 60 + Number(minute);
}
