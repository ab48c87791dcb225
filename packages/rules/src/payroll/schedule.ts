import { defaultSchedule, type Calendar } from '../calendar';
import type { PaySchedule } from './input';

/** `calendar` must cover each whole month that the period or the attendance window touches. */
export function payScheduleOf(calendar: Calendar): PaySchedule {
  const withShift = calendar.filter((day) => day.shift !== null);
  return {
    daysPerWeek: (calendar.at(-1) ?? defaultSchedule).daysPerWeek,
    scheduledDates: withShift.map((day) => day.date),
    holidays: withShift.filter((day) => !day.scheduled).map((day) => day.date),
  };
}
