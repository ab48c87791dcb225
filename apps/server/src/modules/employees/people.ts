import type { Person } from '@cloud-hr/contract/employees';
import { employeeIdsOf, indexBy, unique } from '@cloud-hr/rules/lists';
import type { PtkpStatus } from '@cloud-hr/rules/taxpayer';
import type { DateRange, LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { findOne, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { EmployeeRecord } from './tables';

/** Every employee, past and future too, joined to their `terms`, position and unit as of a day. */
export function employeesOn({ db }: Scope, day: LocalDate) {
  return db
    .selectFrom('employees')
    .innerJoin('employeeTerms as terms', (join) =>
      join
        .onRef('terms.employeeId', '=', 'employees.id')
        .on('terms.validFrom', '<=', day)
        .on('terms.validTo', '>=', day),
    )
    .innerJoin('positions', 'positions.id', 'terms.positionId')
    .innerJoin('orgUnits', 'orgUnits.id', 'positions.orgUnitId');
}

/** Selects a `Person` from `employeesOn`. */
export const personColumns = [
  'employees.id',
  'employees.number',
  'employees.fullName',
  'positions.title as positionTitle',
  'orgUnits.name as orgUnitName',
] as const;

export function employedDuring({ from, to }: DateRange): RawBuilder<boolean> {
  return sql`(employees.join_date <= ${to} and coalesce(employees.end_date >= ${from}, true))`;
}

/** The status on 1 January of a tax year, or the earliest one known for a year before that. */
export function ptkpStatusIn(year: number): RawBuilder<PtkpStatus> {
  return sql`(select status from ptkp_statuses where employee_id = employees.id
    order by from_year > ${year}, abs(from_year - ${year}) limit 1)`;
}

export async function findPeople(
  scope: Scope,
  ids: readonly string[],
  day = scope.today,
): Promise<Map<string, Person>> {
  if (ids.length === 0) return new Map();
  const people = await employeesOn(scope, day)
    .select(personColumns)
    .where(isAnyOf('employees.id', unique(ids)))
    .execute();
  return indexBy(people, ({ id }) => id);
}

/** Adds to each row the `Person` that its `employeeId` names, in one query. */
export async function withPeople<Row extends { employeeId: string }>(
  scope: Scope,
  rows: readonly Row[],
  day = scope.today,
) {
  const people = await findPeople(scope, employeeIdsOf(rows), day);
  return rows.flatMap((row) => {
    const employee = people.get(row.employeeId);
    return employee ? [{ ...row, employee }] : [];
  });
}

/** The whole record, held until the transaction ends. Checks no access. */
export function lockEmployee({ db }: Scope, id: string): Promise<EmployeeRecord> {
  return findOne(db.selectFrom('employees').selectAll().where('id', '=', id).forNoKeyUpdate());
}

export function holdersOfNik(scope: Scope, nik: string) {
  return employeesOn(scope, scope.today)
    .select([...personColumns, 'personId', 'endDate'])
    .where('nik', '=', nik)
    .orderBy('joinDate', 'desc')
    .limit(10)
    .execute();
}
