import type { BpjsAgency } from '@cloud-hr/contract/closing';
import { FOREVER, periodOf, rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { employedDuring, employeesOn } from '#modules/employees';
import type { Scope } from '#pipeline';
import { json } from '#platform/database';
import { programmesOf } from './contributions';

/** Only someone whose employment or enrolment names the month can join or leave in it. */
export function mayJoinOrLeaveIn(period: Period): RawBuilder<boolean> {
  const { from, to } = rangeOfPeriod(period);
  return sql`employees.id = any(array(
    select id from employees where join_date between ${from} and ${to} or end_date between ${from} and ${to}
    union all select id from employees where bpjs_enrolment @? '$.*.* ? (@ != null)'
      and jsonb_path_exists(bpjs_enrolment, '$.*.* ? (@ == $period)', ${json({ period })})))`;
}

/** Those enrolled with an agency in a month, by name, and whether it is their first or last month there. */
export async function readMembers(scope: Scope, period: Period, among: RawBuilder<boolean> = sql`true`) {
  const month = rangeOfPeriod(period);
  const people = await employeesOn(scope, month.to)
    .select(['employees.id', 'number', 'fullName', 'nik', 'npwp', 'passportNumber', 'nationality', 'phone', 'email'])
    .select(['birthDate', 'birthPlace', 'sex', 'maritalStatus', 'address', 'workerType', 'joinDate', 'endDate'])
    .select(['leavingReason', 'bpjsEnrolment', 'bpjsKpj', 'bpjsKesehatanNumber'])
    .select(
      sql<string | null>`(select max(end_date) from contracts where employee_id = employees.id)`.as('contractEnd'),
    )
    .where(employedDuring(month))
    .where(among)
    .orderBy('searchText')
    .execute();

  return (agency: BpjsAgency) =>
    people.flatMap((person) => {
      const [joined, left] = [periodOf(person.joinDate), periodOf(person.endDate ?? FOREVER)];
      const spans = programmesOf[agency]
        .flatMap((programme) => person.bpjsEnrolment[programme] ?? [])
        .map(({ from, to }) => ({ from: from && from > joined ? from : joined, to: to && to < left ? to : left }));
      if (!spans.some(({ from, to }) => from <= period && period <= to)) return [];
      const [joins, leaves] = [spans.every(({ from }) => from >= period), spans.every(({ to }) => to <= period)];
      return [{ joins, leaves, ...person }];
    });
}

export type Member = ReturnType<Awaited<ReturnType<typeof readMembers>>>[number];
