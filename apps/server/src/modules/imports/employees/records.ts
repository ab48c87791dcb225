import { sql } from 'kysely';
import { ptkpStatusIn, visibleTo } from '#modules/employees';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

const everyone = (scope: Scope) => scope.db.selectFrom('employees').where(visibleTo(scope, 'personal', 'id'));

/** What tells every employee apart, past and future too. The latest to join come first. */
export function readRegister(scope: Scope) {
  return everyone(scope)
    .select(['id', 'number', 'fullName', 'nik', 'passportNumber', 'machinePin', 'endDate'])
    .orderBy('joinDate', 'desc')
    .execute();
}

export type Registered = Awaited<ReturnType<typeof readRegister>>[number];

/** Whole records, with the PTKP status in a year. For everyone, unless the people are named. */
export function readRecords(scope: Scope, year: number, ids?: readonly string[]) {
  return (ids ? everyone(scope).where(isAnyOf('id', ids)) : everyone(scope).orderBy('number'))
    .selectAll()
    .select([
      ptkpStatusIn(year).as('ptkpStatus'),
      sql<string | null>`(select max(end_date) from contracts where employee_id = employees.id)`.as('contractEnd'),
    ])
    .execute();
}

export type OnRecord = Awaited<ReturnType<typeof readRecords>>[number];
