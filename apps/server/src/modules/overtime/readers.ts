import { overtimeDayKind, type Calendar } from '@cloud-hr/rules/calendar';
import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import { overtimeSpan, type OvertimeDay, type OvertimeHours } from '@cloud-hr/rules/overtime';
import type { DateRange, Instant, Minutes } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Calendars } from '#modules/calendar';
import { requestsOf, type RequestFilter } from '#modules/requests';
import type { Scope } from '#pipeline';

export function overtimeOf(scope: Scope, filter: Omit<RequestFilter, 'subject'>) {
  return requestsOf(scope, { subject: 'overtime', ...filter })
    .innerJoin('overtimeRequests', 'overtimeRequests.requestId', 'requests.id')
    .select(['fromDate as date', 'startTime as start', 'endTime as end', 'minutes']);
}

/** Adds up each date's requests. The kind follows the calendar as it is now, so a holiday declared late still counts. */
export function overtimeDays<Worked extends OvertimeHours & { minutes: Minutes }>(
  worked: readonly Worked[],
  calendar: Calendar,
) {
  const byDate = groupBy(worked, ({ date }) => date);
  return calendar.flatMap((day) => {
    const requests = byDate.get(day.date);
    return requests
      ? [{ date: day.date, kind: overtimeDayKind(day), minutes: sumBy(requests, ({ minutes }) => minutes), requests }]
      : [];
  });
}

export interface ApprovedOvertime extends OvertimeDay {
  /** The approved hours, breaks included, for a company that pays no more than was clocked. */
  spans: { from: Instant; to: Instant }[];
}

/** By employee, one entry for each date on which they were employed. The calendars cover these people over the range. */
export async function approvedOvertime(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
  calendars: Calendars,
): Promise<Map<string, ApprovedOvertime[]>> {
  const wasEmployed = sql<boolean>`(
    select from_date between join_date and coalesce(end_date, 'infinity') from employees where id = employee_id)`;
  const approved = await overtimeOf(scope, { statuses: ['approved'], employeeIds, range })
    .where(wasEmployed)
    .execute();
  const entries = [...groupBy(approved, ({ employeeId }) => employeeId)].map(([employeeId, worked]) => {
    const days = overtimeDays(worked, calendars.daysOf(employeeId)).map(({ requests, ...day }) => ({
      ...day,
      spans: requests.map((hours) => overtimeSpan(hours, calendars.timeZoneOf(employeeId, day.date))),
    }));
    return [employeeId, days] as const;
  });
  return new Map(entries);
}
