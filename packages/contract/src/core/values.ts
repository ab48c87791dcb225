// The bounds of `field`, and checks of single values for where a screen cannot wait for the schemas.
import { addDays, type LocalDate, type Period } from '@cloud-hr/rules/time';

/** Ten thousand amounts of this size still add up to a safe integer. */
export const MAX_AMOUNT = 100_000_000_000;

export const YEARS = { first: 2000, last: 2099 };

export const PERIOD_FORMAT = /^\d{4}-(0[1-9]|1[0-2])$/;

export const hasPlausibleYear = (value: string): boolean => value >= '1900' && value < '2100';

type Given = string | null | undefined;

/** A day that the month lacks rolls over into another. */
export const asDate = (given: Given): LocalDate | undefined =>
  given && /^\d{4}-\d\d-\d\d$/.test(given) && hasPlausibleYear(given) && addDays(given, 0) === given
    ? given
    : undefined;

export const asPeriod = (given: Given): Period | undefined =>
  given && PERIOD_FORMAT.test(given) && hasPlausibleYear(given) ? given : undefined;

export function asYear(given: Given): number | undefined {
  const year = Number(given);
  return Number.isInteger(year) && year >= YEARS.first && year <= YEARS.last ? year : undefined;
}
