import { indexBy } from '../lists';
import { joinWordings, type Phrase, type Wording } from '../text';
import { abbreviated, formatTime, weekdayName, weekdayOf } from '../time';
import type { WorkSchedule } from './schedules';
import type { Shift } from './shifts';

type Pattern = Pick<WorkSchedule, 'cycle' | 'anchor'>;

export const dayOffLabel: Phrase = { id: 'Libur', en: 'Off' };

/** Equal for shifts that are alike in every way. */
export function shiftKey(shift: Shift | null): string {
  return shift ? [shift.start, shift.end, shift.breakMinutes, shift.lateToleranceMinutes, shift.name].join() : '';
}

export function distinctShifts(days: readonly (Shift | null)[]): Shift[] {
  return [
    ...indexBy(
      days.filter((shift) => shift !== null),
      shiftKey,
    ).values(),
  ];
}

/** Seven days listed from Monday, as opposed to a rotation. */
export function isFixedWeek({ cycle, anchor }: Pattern): boolean {
  return cycle.length === 7 && weekdayOf(anchor) === 1;
}

/** `23.00–07.00` */
export function formatShiftHours({ start, end }: Shift): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** `Malam 23.00–07.00` */
export function describeShift(shift: Shift | null): Wording {
  return shift ? `${shift.name} ${formatShiftHours(shift)}` : dayOffLabel;
}

export function describeAllowances({ breakMinutes, lateToleranceMinutes }: Shift): Phrase {
  return {
    id: `istirahat ${breakMinutes} menit, toleransi ${lateToleranceMinutes} menit`,
    en: `${breakMinutes} min break, ${lateToleranceMinutes} min tolerance`,
  };
}

/** Consecutive days with the same shift, named `Sen–Jum` in a fixed week and `Hari 1–5` in a rotation. */
export function runsOf(pattern: Pattern): { days: Phrase; shift: Shift | null }[] {
  const runs: { first: number; last: number; shift: Shift | null }[] = [];
  for (const [index, shift] of pattern.cycle.entries()) {
    const run = runs.at(-1);
    if (run && shiftKey(run.shift) === shiftKey(shift)) run.last = index + 1;
    else runs.push({ first: index + 1, last: index + 1, shift });
  }
  return runs.map(({ first, last, shift }) => {
    const ends = first === last ? [first] : [first, last];
    const days = isFixedWeek(pattern)
      ? joinWordings(ends.map(weekdayName).map(abbreviated), '–')
      : { id: `Hari ${ends.join('–')}`, en: `Day ${ends.join('–')}` };
    return { days, shift };
  });
}
