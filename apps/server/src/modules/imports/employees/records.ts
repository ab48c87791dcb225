import { sql } from 'kysely';
import { ptkpStatusIn, visibleTo } from '#modules/employees';
import type { Scope } from '#pipeline';

/** Every employee, past and future too, with their PTKP status in a year. */
export function readRecords(scope: Scope, year: number) {
  return scope.db
    .selectFrom('employees')
    .selectAll()
    .select([
      ptkpStatusIn(year).as('ptkpStatus'),
      sql<string | null>`(select max(end_date) from contracts where employee_id = employees.id)`.as('contractEnd'),
    ])
    .where(visibleTo(scope, 'personal', 'id'))
    .orderBy('number')
    .execute();
}

export type OnRecord = Awaited<ReturnType<typeof readRecords>>[number];
