import { attendance, toDay } from '@cloud-hr/contract/attendance';
import { recapOf } from '@cloud-hr/rules/attendance';
import { employeeIdsOf, idsOf, unique } from '@cloud-hr/rules/lists';
import { addMinutes, MINUTES_PER_DAY, rangeOfPeriod, type DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { withPeople } from '#modules/employees';
import { findPage, findPageInOnePass, implement, type Scope } from '#pipeline';
import { isChosen, type Chosen } from '#platform/database';
import { attendanceDaysOf } from './days';
import { findTeam, orEveryone, peopleDuring } from './people';
import { monthsOf, ofPeopleDuring, type EmployeeDay } from './times';

/**
 * A month's days that have one end only, by name and date. A clock-in of the last 24 hours may yet be closed.
 * Only a day that one source left unpaired, or that was corrected, is looked at.
 */
function incompleteDays({ now }: Scope, team: Chosen, month: DateRange) {
  const among = orEveryone(team);
  const dayAgo = addMinutes(now, -MINUTES_PER_DAY);
  return sql<EmployeeDay>`
    with corrected (employee_id, day, last_in, last_out) as (
      select employee_id, date - ${month.from}::date + 1, first_in, case when last_out is not null then timestamptz 'infinity' end
      from attendance_corrections where ${ofPeopleDuring(among, month)}
    ), doubted as (
      select employee_id, day
      from (select employee_id, last_in, unnest(unpaired) as day from clock_months where ${monthsOf(among, month)}) unpaired
      where coalesce(last_in[day] < ${dayAgo}, true)
      union all
      select employee_id, day from corrected
    ), incomplete as (
      select employee_id, ${month.from}::date + day - 1 as date from (
        select employee_id, day, last_in[day], last_out[day] from doubted join clock_months using (employee_id)
        where ${monthsOf(among, month)}
        union all
        select * from corrected
      ) ends
      group by employee_id, day
      having coalesce(max(last_in) < ${dayAgo} and (max(last_in) <= max(last_out)) is not true, true)
    )
    select employee_id as "employeeId", date from incomplete join employees on id = employee_id
    where date between join_date and coalesce(end_date, date) and ${isChosen('id', team)}
    order by search_text, id, date`;
}

export const teamMonthHandlers = implement(attendance, {
  async listRecap(scope, { period, search, orgUnitId, ...paging }) {
    const range = rangeOfPeriod(period);
    const page = await findPage(peopleDuring(scope, range, { search, orgUnitId }), paging);
    const attendanceOf = await attendanceDaysOf(scope, idsOf(page.items), range);
    return { ...page, items: page.items.map((employee) => ({ ...recapOf(attendanceOf(employee.id).days), employee })) };
  },

  async listIncompleteDays(scope, { period, search, orgUnitId, ...paging }) {
    const range = rangeOfPeriod(period);
    const team = await findTeam(scope, { search, orgUnitId }, range.to);
    const page = await findPageInOnePass(scope, incompleteDays(scope, team, range), paging);
    const attendanceOf = await attendanceDaysOf(scope, unique(employeeIdsOf(page.items)), range);
    const items = (await withPeople(scope, page.items, range.to)).flatMap(({ employee, date }) => {
      const { zone, days } = attendanceOf(employee.id, date);
      return days.map((day) => ({ ...toDay(day), employee, zone }));
    });
    return { ...page, items };
  },
});
