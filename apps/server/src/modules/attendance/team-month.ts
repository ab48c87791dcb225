import { attendance, toDay } from '@cloud-hr/contract/attendance';
import { recapOf, timeInto } from '@cloud-hr/rules/attendance';
import { idsOf } from '@cloud-hr/rules/lists';
import { MINUTE_MS, MINUTES_PER_DAY, rangeOfPeriod, type DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findTeam, withPeople } from '#modules/employees';
import { findPageInOnePass, implement, type Scope } from '#pipeline';
import { ifFew, isChosen, type Chosen } from '#platform/database';
import { attendanceDaysOf, attendanceOn } from './days';
import { pageOfTeam } from './people';
import { monthsOf, ofPeopleDuring, type EmployeeDay } from './times';

/**
 * A month's days that have one end only, by name and date. A clock-in of the last 24 hours may yet be closed.
 * Only a day that one source left unpaired, or that was corrected, is looked at.
 */
function incompleteDays({ now }: Scope, team: Chosen, month: DateRange) {
  const among = ifFew(team);
  const dayAgo = sql`(${timeInto(month.from, now)}::bigint - day * ${MINUTES_PER_DAY * MINUTE_MS}::bigint)`;
  return sql<EmployeeDay>`
    with corrected (employee_id, day, last_in, closes) as (
      select employee_id, day_of(date), time_into(date, first_in), last_out is not null
      from attendance_corrections where ${ofPeopleDuring(among, month)}
    ), months as not materialized (
      select employee_id, last_in, last_out, unpaired from clock_months where ${monthsOf(among, month)}
    ), doubted as (
      select employee_id, day
      from (select employee_id, last_in, unnest(unpaired) as day from months where cardinality(unpaired) > 0) unpaired
      where coalesce(last_in[day] < ${dayAgo}, true)
      union all
      select employee_id, day from corrected
    ), incomplete as (
      select employee_id, ${month.from}::date + day - 1 as date from (
        select employee_id, day, last_in[day], false as closes, last_out[day] from doubted join months using (employee_id)
        union all
        select *, null from corrected
      ) ends
      group by employee_id, day
      having max(last_in) is null
        or max(last_in) < ${dayAgo} and not bool_or(closes) and (max(last_in) <= max(last_out)) is not true
    )
    select employee_id as "employeeId", date from incomplete join employees on id = employee_id
    where date between join_date and coalesce(end_date, date) and ${isChosen('id', team)}
    order by search_text, id, date`;
}

export const teamMonthHandlers = implement(attendance, {
  async listRecap(scope, { period, ...input }) {
    const range = rangeOfPeriod(period);
    const page = await pageOfTeam(scope, range, input);
    const attendanceOf = await attendanceDaysOf(scope, idsOf(page.items), range);
    return { ...page, items: page.items.map((employee) => ({ ...recapOf(attendanceOf(employee.id).days), employee })) };
  },

  async listIncompleteDays(scope, { period, search, orgUnitId, ...paging }) {
    const range = rangeOfPeriod(period);
    const team = await findTeam(scope, { search, orgUnitId }, range.to);
    const page = await findPageInOnePass(scope, incompleteDays(scope, team, range), paging);
    const attendanceOf = await attendanceOn(scope, page.items, range);
    const items = (await withPeople(scope, page.items, range.to)).flatMap(({ employee, date }) => {
      const { zone, days } = attendanceOf(employee.id, date);
      return days.map((day) => ({ ...toDay(day), employee, zone }));
    });
    return { ...page, items };
  },
});
