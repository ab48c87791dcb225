import { addDays, earlier, later, type DateRange, type LocalDate } from '../time';

/** A regular review is passed by reaching every target. A high level elsewhere makes up for nothing. */
export function meetsEveryTarget(
  criteria: readonly { id: string; target: number }[],
  scores: Readonly<Record<string, number | undefined>>,
): boolean {
  return criteria.every(({ id, target }) => (scores[id] ?? 0) >= target);
}

/** The day after the trial, or today if that has passed. */
export function usualPromotionDate(lastDay: LocalDate, today: LocalDate): LocalDate {
  return later(addDays(lastDay, 1), today);
}

/** A pass cannot reach back and take the allowance from days that were already served. */
export function earliestPromotionDate(trial: DateRange, today: LocalDate): LocalDate {
  return later(addDays(trial.from, 1), earlier(today, addDays(trial.to, 1)));
}
