import { shippedHolidays, type Holiday } from '@cloud-hr/rules/calendar';
import { covers, yearOf, type DateRange } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';

export interface CompanyHoliday extends Holiday {
  origin: 'shipped' | 'edited' | 'removed' | 'own';
  /** False for a cuti bersama on which the company stays open. */
  observed: boolean;
  /** Empty for every location. */
  locationIds: string[];
  revision: number;
}

export type HolidayKey = Pick<Holiday, 'date' | 'kind'>;

export const isSameHoliday = (a: HolidayKey, b: HolidayKey) => a.date === b.date && a.kind === b.kind;

/** Whether the company closes on cuti bersama in a year. A choice holds until the next; before any, it stays open. */
export async function findCutiBersamaChoice({ db }: Scope): Promise<(year: number) => boolean> {
  const choices = await db.selectFrom('cutiBersamaChoices').selectAll().orderBy('fromYear', 'desc').execute();
  return (year) => choices.find(({ fromYear }) => fromYear <= year)?.observed ?? false;
}

/** The shipped holidays with the company's changes laid over them, the removed ones included, by date. */
export async function findHolidayEntries(scope: Scope, range: DateRange): Promise<CompanyHoliday[]> {
  const closesIn = await findCutiBersamaChoice(scope);
  const changes = await scope.db
    .selectFrom('holidayChanges')
    .select(['date', 'kind', 'name', 'thrFor', 'locationIds', 'revision'])
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .execute();
  const shipped = shippedHolidays.filter(({ date }) => covers(range, date));

  const untouched = shipped
    .filter((holiday) => !changes.some((change) => isSameHoliday(change, holiday)))
    .map((holiday) => ({ ...holiday, origin: 'shipped' as const, locationIds: [], revision: 0 }));
  const changed = changes.flatMap(({ name, ...change }): Omit<CompanyHoliday, 'observed'>[] => {
    const original = shipped.find((holiday) => isSameHoliday(change, holiday));
    if (name === null) return original ? [{ ...change, ...original, origin: 'removed' }] : [];
    return [{ ...change, name: { id: name, en: name }, source: null, origin: original ? 'edited' : 'own' }];
  });
  return [...untouched, ...changed]
    .map((holiday) => ({ ...holiday, observed: holiday.kind !== 'cutiBersama' || closesIn(yearOf(holiday.date)) }))
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** The company's holidays, by date. A year whose decree is not yet known has none of kind `national`. */
export async function findHolidays(scope: Scope, range: DateRange): Promise<CompanyHoliday[]> {
  return (await findHolidayEntries(scope, range)).filter(({ origin }) => origin !== 'removed');
}
