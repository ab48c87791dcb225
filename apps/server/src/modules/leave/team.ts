import type { Paging } from '@cloud-hr/contract/core';
import { leave } from '@cloud-hr/contract/leave';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { datesIn, rangeOfPeriod, type DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import { employeesOn, personColumns, visibleTo } from '#modules/employees';
import { inOrBelowUnit } from '#modules/organization';
import { STANDING } from '#modules/requests';
import { findPage, implement, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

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

export const teamHandlers = implement(leave, {
  listAway: (scope, { orgUnitId, from, to, ...paging }) => pageOfAway(teamAway(scope, { from, to }, orgUnitId), paging),

  async teamCalendar(scope, { period, orgUnitId }) {
    const month = rangeOfPeriod(period);
    const holidays = indexBy(
      (await findHolidays(scope, month)).filter(({ observed }) => observed),
      ({ date }) => date,
    );
    const away = await teamAway(scope, month, orgUnitId)
      .select('days')
      .orderBy('requests.status')
      .orderBy('fromDate')
      .orderBy('searchText')
      .execute();
    const dated = away.flatMap((row) =>
      (row.days?.map(({ date }) => date) ?? datesIn(row)).map((date) => ({ date, row })),
    );
    const byDate = groupBy(dated, ({ date }) => date);
    return datesIn(month).map((date) => {
      // Two requests may each hold half of one person's day.
      const people = [...indexBy(byDate.get(date) ?? [], ({ row }) => row.id).values()];
      return {
        date,
        holiday: holidays.get(date)?.name ?? null,
        count: people.length,
        people: people.slice(0, NAMES_IN_A_DAY).map(({ row }) => ({ ...row, name: row.fullName })),
      };
    });
  },
});
