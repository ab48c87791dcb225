import { MAX_CYCLE_DAYS, type SchedulePattern } from '@cloud-hr/contract/calendar';
import { saying } from '@cloud-hr/contract/core';
import { A_MONDAY, distinctShifts, isFixedWeek, shiftKey, type WorkSchedule } from '@cloud-hr/rules/calendar';
import type { LocalDate } from '@cloud-hr/rules/time';
import type { z } from 'zod';
import { api, withFormSchema, type Schemas } from '#data';
import { text } from './text';

export function daysOf({ pattern, cycleDays }: SchedulePattern): number[] {
  return Array.from({ length: pattern === 'week' ? 7 : Math.min(cycleDays, MAX_CYCLE_DAYS) }, (_, day) => day);
}

export function cycleOf(draft: SchedulePattern): WorkSchedule['cycle'] {
  return daysOf(draft).map((day) => draft.shifts.find(({ days }) => days.includes(day)) ?? null);
}

const draftSchema = ({ inputOf, SchedulePattern }: Schemas) =>
  inputOf(api.calendar.updateSchedule)
    .omit({ cycle: true })
    .partial({ id: true, revision: true })
    .extend(SchedulePattern.shape)
    .superRefine((draft, context) => {
      const cycle = cycleOf(draft);
      for (const [place, shift] of draft.shifts.entries())
        if (!cycle.includes(shift))
          context.addIssue({ code: 'custom', ...saying(text.chooseDays, `shifts.${place}.days`) });
    })
    .transform((draft) => {
      const { pattern, cycleDays, shifts, ...schedule } = draft;
      const cycle = cycleOf(draft);
      if (pattern === 'rotation') return { ...schedule, cycle };
      return { ...schedule, cycle, anchor: A_MONDAY, daysPerWeek: cycle.filter(Boolean).length > 5 ? 6 : 5 };
    });
export type ScheduleDraft = z.input<ReturnType<typeof draftSchema>>;

export const createFromDraft = withFormSchema(api.calendar.createSchedule, draftSchema);
export const updateFromDraft = withFormSchema(api.calendar.updateSchedule, draftSchema);

export function toDraft({ cycle, ...schedule }: WorkSchedule, today: LocalDate) {
  const isWeek = isFixedWeek({ cycle, anchor: schedule.anchor });
  return {
    ...schedule,
    from: today,
    pattern: isWeek ? ('week' as const) : ('rotation' as const),
    anchor: isWeek ? today : schedule.anchor,
    cycleDays: cycle.length,
    shifts: distinctShifts(cycle).map((shift) => ({
      ...shift,
      days: cycle.flatMap((other, day) => (shiftKey(other) === shiftKey(shift) ? [day] : [])),
    })),
  };
}
