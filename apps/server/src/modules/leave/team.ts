import type { Paging } from '@cloud-hr/contract/core';
import { leave } from '@cloud-hr/contract/leave';
import { indexBy } from '@cloud-hr/rules/lists';
import { datesIn, rangeOfPeriod, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import { employeesOn, findVisibleIds, personColumns, visibleTo, worksInOrBelow } from '#modules/employees';
import { inOrBelowUnit } from '#modules/organization';
import { STANDING } from '#modules/requests';
import { findPage, implement, type Scope } from '#pipeline';
import { inOnePass, isAnyOf, isChosen, type Chosen } from '#platform/database';
import { leaveTouches } from './booked';

const NAMES_IN_A_DAY = 3;

/** Leave and trips, with the people who take them. A weekend inside someone's leave is not a day away. */
export function awayDuring(scope: Scope, { from, to }: DateRange) {
  return employeesOn(scope, scope.today)
    .innerJoin('requests', 'requests.employeeId', 'employees.id')
    .leftJoin('leaveRequests', 'leaveRequests.requestId', 'requests.id')
    .select([
      ...personColumns,
      'requests.id as requestId',
      'subject',
      'requests.status',
      'fromDate as from',
      'toDate as to',
    ])
    .where('subject', 'in', ['leave', 'trip'])
    .where(isAnyOf('requests.status', STANDING))
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to).where(sql<boolean>`(days is null or exists (
      select from jsonb_array_elements(days) as taken where taken ->> 'date' between ${from} and ${to}))`);
}

export async function pageOfAway(query: ReturnType<typeof awayDuring>, paging: Paging) {
  const page = await findPage(query.orderBy('fromDate').orderBy('requests.sequence'), paging);
  return { ...page, items: page.items.map((row) => ({ ...row, employee: row })) };
}

function teamAway(scope: Scope, range: DateRange, orgUnitId?: string) {
  const away = awayDuring(scope, range).where(visibleTo(scope, 'job', 'employees.id'));
  return orgUnitId ? away.where(inOrBelowUnit('orgUnitId', orgUnitId)) : away;
}

/** How many people are away on each date, and the requests of the first few. Two may each hold half of one's day. */
function countAway({ db }: Scope, team: Chosen, range: DateRange) {
  const standing = (subject: string) => sql`subject = ${subject} and ${isAnyOf('status', STANDING)}
    and to_date >= ${range.from} and from_date <= ${range.to} and ${isChosen('employeeId', team)}`;
  const days = sql<{ date: LocalDate; count: number; firstIds: string[] }>`
    select date, count(distinct employee_id),
      (array_agg(away.id order by status = 'pending', from_date, search_text))[:${NAMES_IN_A_DAY}] as first_ids
    from (
      select id, employee_id, status, from_date, (jsonb_array_elements(days) ->> 'date')::date as date
      from requests join leave_requests on request_id = id where ${standing('leave')} and ${leaveTouches(range)}
      union all
      select id, employee_id, status, from_date, from_date + generate_series(0, to_date - from_date)
      from requests where ${standing('trip')}
    ) away
    join employees on employees.id = employee_id
    where date between ${range.from} and ${range.to}
    group by date`;
  return inOnePass(db, days);
}

export const teamHandlers = implement(leave, {
  listAway: (scope, { orgUnitId, from, to, ...paging }) => pageOfAway(teamAway(scope, { from, to }, orgUnitId), paging),

  async teamCalendar(scope, { period, orgUnitId }) {
    const month = rangeOfPeriod(period);
    const holidays = indexBy(
      (await findHolidays(scope, month)).filter(({ observed }) => observed),
      ({ date }) => date,
    );
    const team = await findVisibleIds(scope, 'job', [!!orgUnitId && worksInOrBelow(orgUnitId, scope.today)]);
    const days = await countAway(scope, team, month);
    const named = await awayDuring(scope, month)
      .where(
        isAnyOf(
          'requests.id',
          days.flatMap(({ firstIds }) => firstIds),
        ),
      )
      .execute();
    const [byDate, byRequest] = [indexBy(days, ({ date }) => date), indexBy(named, ({ requestId }) => requestId)];
    return datesIn(month).map((date) => {
      const { count = 0, firstIds = [] } = byDate.get(date) ?? {};
      const people = firstIds.flatMap((id) => byRequest.get(id) ?? []).map((row) => ({ ...row, name: row.fullName }));
      return { date, holiday: holidays.get(date)?.name ?? null, count, people };
    });
  },
});
