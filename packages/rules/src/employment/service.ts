import { addDays, addMonths, monthOf, yearOf, type DateRange } from '../time';

/** The last day counts as service, so 1 March to the end of February is twelve months. Part months are dropped. */
export function completedMonths({ from, to }: DateRange): number {
  const dayAfter = addDays(to, 1);
  const months = (yearOf(dayAfter) - yearOf(from)) * 12 + monthOf(dayAfter) - monthOf(from);
  return Math.max(0, addMonths(from, months) > dayAfter ? months - 1 : months);
}

export function completedYears(service: DateRange): number {
  return Math.floor(completedMonths(service) / 12);
}

/** A part month counts as one. */
export function startedMonths({ from, to }: DateRange): number {
  return completedMonths({ from, to: addDays(to, -1) }) + 1;
}
