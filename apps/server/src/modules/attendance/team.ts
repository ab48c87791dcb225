import { attendance, toDay } from '@cloud-hr/contract/attendance';
import type { Person } from '@cloud-hr/contract/employees';
import { dayStatuses, recapOf } from '@cloud-hr/rules/attendance';
import { groupBy, idsOf, unique } from '@cloud-hr/rules/lists';
import { addMinutes, MINUTES_PER_DAY, rangeOfPeriod, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findPage, implement, pageFrom, type Scope } from '#pipeline';
import { attendanceDaysOf, type Attendance } from './days';
import { peopleDuring } from './people';
import { ofPeopleDuring, type EmployeeDay } from './times';

function personDay(employee: Person, { zone, days }: Attendance, on: LocalDate) {
  return days.filter(({ date }) => date === on).map((day) => ({ ...toDay(day), employee, zone }));
}

/** Days that have one end only. A clock-in of the last 24 hours may yet be closed. */
async function findIncompleteDays({ db, now }: Scope, employeeIds: readonly string[], range: DateRange) {
  const matching = ofPeopleDuring(employeeIds, range);
  const { rows } = await sql<EmployeeDay>`
    select employee_id, date from (
      select employee_id, date, kind, at from clock_records where ${matching} and review is distinct from 'rejected'
      union all
      select employee_id, date, 'in', first_in from attendance_corrections where ${matching} and first_in is not null
      union all
      select employee_id, date, 'out', 'infinity' from attendance_corrections where ${matching} and last_out is not null
    ) clocks
    group by employee_id, date
    having every(kind = 'out')
      or (max(at) filter (where kind = 'out') is distinct from max(at) and max(at) < ${addMinutes(now, -MINUTES_PER_DAY)})
    order by date`.execute(db);
  return groupBy(rows, ({ employeeId }) => employeeId);
}

export const teamHandlers = implement(attendance, {
  async listTeamDay(scope, { date, status, search, orgUnitId, ...paging }) {
    const range = { from: date, to: date };
    const people = await peopleDuring(scope, range, { search, orgUnitId }).execute();
    const attendanceOf = await attendanceDaysOf(scope, idsOf(people), range);
    const byStatus = groupBy(people, ({ id }) => attendanceOf(id).days[0]?.status);
    const counts = dayStatuses.map((status) => ({ status, people: byStatus.get(status)?.length ?? 0 }));
    const page = pageFrom(status ? (byStatus.get(status) ?? []) : people, paging);
    return {
      ...page,
      items: page.items.flatMap((person) => personDay(person, attendanceOf(person.id), date)),
      counts: counts.filter(({ people }) => people > 0),
    };
  },

  async listRecap(scope, { period, search, orgUnitId, ...paging }) {
    const range = rangeOfPeriod(period);
    const page = await findPage(peopleDuring(scope, range, { search, orgUnitId }), paging);
    const attendanceOf = await attendanceDaysOf(scope, idsOf(page.items), range);
    return { ...page, items: page.items.map((employee) => ({ ...recapOf(attendanceOf(employee.id).days), employee })) };
  },

  async listIncompleteDays(scope, { period, search, orgUnitId, ...paging }) {
    const range = rangeOfPeriod(period);
    const people = await peopleDuring(scope, range, { search, orgUnitId }).execute();
    const incomplete = await findIncompleteDays(scope, idsOf(people), range);
    const page = pageFrom(
      people.flatMap((person) => (incomplete.get(person.id) ?? []).map(({ date }) => ({ person, date }))),
      paging,
    );
    const attendanceOf = await attendanceDaysOf(scope, unique(page.items.map(({ person }) => person.id)), range);
    return {
      ...page,
      items: page.items.flatMap(({ person, date }) => personDay(person, attendanceOf(person.id), date)),
    };
  },
});
