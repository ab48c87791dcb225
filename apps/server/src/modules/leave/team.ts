import type { Paging } from '@cloud-hr/contract/core';
import { leave, type Away } from '@cloud-hr/contract/leave';
import { idsOf, indexBy } from '@cloud-hr/rules/lists';
import { datesIn, rangeOfPeriod, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findHolidays } from '#modules/calendar';
import { findTeam, withPeople } from '#modules/employees';
import { STANDING } from '#modules/requests';
import { findPageInOnePass, implement, type Scope } from '#pipeline';
import { inOnePass, isAnyOf, isChosen, type Chosen } from '#platform/database';
import { leaveTouches } from './booked';

const NAMES_IN_A_DAY = 3;

/** A row for each date of leave or of a trip. A weekend inside someone's leave is not a day away. */
function daysAway(team: Chosen, { from, to }: DateRange) {
  const standing = (subject: string) => sql`subject = ${subject} and ${isAnyOf('status', STANDING)}
    and to_date >= ${from} and from_date <= ${to}`;
  return sql`(
    select * from (
      select id, sequence, employee_id, status, from_date, (jsonb_array_elements(days) ->> 'date')::date as date
      from requests join leave_requests on request_id = id where ${standing('leave')} and ${leaveTouches({ from, to })}
      union all
      select id, sequence, employee_id, status, from_date, from_date + generate_series(0, to_date - from_date)
      from requests where ${standing('trip')}
    ) dated
    where date between ${from} and ${to} and ${isChosen('employeeId', team)})`;
}

async function findAway(scope: Scope, requestIds: readonly string[]): Promise<Map<string, Away>> {
  const requests = await scope.db
    .selectFrom('requests')
    .select(['id as requestId', 'employeeId', 'subject', 'status', 'fromDate as from', 'toDate as to'])
    .where(isAnyOf('id', requestIds))
    .$narrowType<{ employeeId: string }>()
    .execute();
  return indexBy(await withPeople(scope, requests), ({ requestId }) => requestId);
}

export async function pageOfAway(scope: Scope, team: Chosen, range: DateRange, paging: Paging) {
  const requests = sql<{ id: string }>`
    select distinct on (from_date, sequence) id from ${daysAway(team, range)} away order by from_date, sequence`;
  const page = await findPageInOnePass(scope, requests, paging);
  const away = await findAway(scope, idsOf(page.items));
  return { ...page, items: page.items.flatMap(({ id }) => away.get(id) ?? []) };
}

/** How many people are away on each date, and the requests of the first few. Two may each hold half of one's day. */
function countAway({ db }: Scope, team: Chosen, range: DateRange) {
  const days = sql<{ date: LocalDate; count: number; firstIds: string[] }>`
    select date, count(distinct employee_id),
      (array_agg(away.id order by status = 'pending', from_date, search_text))[:${2 * NAMES_IN_A_DAY}] as first_ids
    from ${daysAway(team, range)} away join employees on employees.id = employee_id
    group by date`;
  return inOnePass(db, days);
}

export const teamHandlers = implement(leave, {
  listAway: async (scope, { orgUnitId, from, to, ...paging }) =>
    pageOfAway(scope, await findTeam(scope, { orgUnitId }), { from, to }, paging),

  async teamCalendar(scope, { period, orgUnitId }) {
    const month = rangeOfPeriod(period);
    const holidays = indexBy(
      (await findHolidays(scope, month)).filter(({ observed }) => observed),
      ({ date }) => date,
    );
    const days = await countAway(scope, await findTeam(scope, { orgUnitId }), month);
    const away = await findAway(
      scope,
      days.flatMap(({ firstIds }) => firstIds),
    );
    const byDate = indexBy(days, ({ date }) => date);
    return datesIn(month).map((date) => {
      const { count = 0, firstIds = [] } = byDate.get(date) ?? {};
      const first = indexBy(
        firstIds.flatMap((id) => away.get(id) ?? []),
        ({ employee }) => employee.id,
      );
      const people = [...first.values()]
        .slice(0, NAMES_IN_A_DAY)
        .map((one) => ({ ...one, name: one.employee.fullName }));
      return { date, holiday: holidays.get(date)?.name ?? null, count, people };
    });
  },
});
