import { readDate, textOf, type Cell, type DateContext } from '@cloud-hr/rules/cells';
import { addPeriods, dateOf, dayOf, monthOf, yearOf, type LocalDate, type Period } from '@cloud-hr/rules/time';

/** `7`, or with its weekday, `Sen 7`. */
function dayNumberIn(heading: Cell): number | null {
  const [, day] = /^(?:[a-z']+[ ,]+)?(0?[1-9]|[12]\d|3[01])(?:[ ,(]+[a-z']+\)?)?$/i.exec(textOf(heading)) ?? [];
  return day ? Number(day) : null;
}

export const isDateHeading = (heading: Cell, today: LocalDate): boolean =>
  (['dayFirst', 'monthFirst'] as const).some((order) => readDate(heading, { order, today }).ok);

export const isDayHeading = (heading: Cell, today: LocalDate): boolean =>
  dayNumberIn(heading) !== null || isDateHeading(heading, today);

/** Bare day numbers end in `period`. Where they start again, as in `30 31 1 2`, the first are of the month before. */
export function datesOfHeadings(
  headings: readonly Cell[],
  period: Period | null,
  dates: DateContext,
): (LocalDate | null)[] {
  const days = headings.map(dayNumberIn);
  const turn = days.findIndex((day, n) => day === 1 && (days[n - 1] ?? 0) >= 28);
  return headings.map((heading, n) => {
    const [written, day] = [readDate(heading, dates), days[n]];
    if (written.ok) return written.value;
    if (!period || !day) return null;
    const month = n < turn ? addPeriods(period, -1) : period;
    const date = dateOf(yearOf(month), monthOf(month), day);
    return dayOf(date) === day ? date : null;
  });
}
