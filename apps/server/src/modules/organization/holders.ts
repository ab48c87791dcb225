import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { positionsOn } from './history';

/** The terms under which people are employed on at least one day of a range. */
export function termsDuring({ db }: Scope, { from, to }: DateRange) {
  return db
    .selectFrom('employeeTerms as terms')
    .innerJoin('employees', 'employees.id', 'terms.employeeId')
    .where(
      sql<boolean>`greatest(terms.valid_from, employees.join_date, ${from}) <= least(terms.valid_to, employees.end_date, ${to})`,
    );
}

export function holdersOn(scope: Scope, date: LocalDate) {
  return termsDuring(scope, { from: date, to: date }).innerJoin(
    positionsOn(scope, date).as('positions'),
    'positions.id',
    'terms.positionId',
  );
}

export async function countHolders(scope: Scope, date: LocalDate, by: 'positionId' | 'orgUnitId') {
  const counts = await holdersOn(scope, date)
    .select([sql.ref<string>(by).as('key'), sql<number>`count(*)`.as('headcount')])
    .groupBy(by)
    .execute();
  return new Map(counts.map(({ key, headcount }) => [key, headcount]));
}
