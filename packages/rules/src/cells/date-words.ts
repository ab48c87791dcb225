import type { Phrase } from '../text';
import { abbreviated, monthName, weekdayName } from '../time';
import { keyOf } from './cell';

function spellingsOf(nameOf: (ordinal: number) => Phrase, count: number): [string, number][] {
  return Array.from({ length: count }, (_, n) => n + 1).flatMap((ordinal) =>
    [nameOf(ordinal), abbreviated(nameOf(ordinal))]
      .flatMap((name) => Object.values(name))
      .map((word): [string, number] => [keyOf(word), ordinal]),
  );
}

const olderAndInformal = {
  pebruari: 2,
  peb: 2,
  mrt: 3,
  agt: 8,
  ags: 8,
  agst: 8,
  agust: 8,
  sept: 9,
  nopember: 11,
  nop: 11,
};

const months = new Map([...spellingsOf(monthName, 12), ...Object.entries(olderAndInformal)]);
const weekdays = new Map([...spellingsOf(weekdayName, 7), ["jum'at", 5]]);

/** In Indonesian or English, whole or shortened. */
export function monthNamed(word: string): number | null {
  return months.get(keyOf(word)) ?? null;
}

export function isWeekday(word: string): boolean {
  return weekdays.has(keyOf(word));
}
