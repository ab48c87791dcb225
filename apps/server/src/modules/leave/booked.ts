import type { Calendar } from '@cloud-hr/rules/calendar';
import { countLeaveDays, formatLeaveDays, leaveDaysIn, unbrokenSince, type LeaveDay } from '@cloud-hr/rules/leave';
import { groupBy, groupByEach, remembering } from '@cloud-hr/rules/lists';
import type { ReducedPayLeave } from '@cloud-hr/rules/payroll';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { addMonths, earlier, later, type DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findCalendars } from '#modules/calendar';
import { requestsOf, type RequestFilter } from '#modules/requests';
import type { Scope } from '#pipeline';
import { groupInOnePass, listOf, type Chosen } from '#platform/database';

export function leaveTitle(type: { name: Wording }, days: readonly LeaveDay[]): Phrase {
  return joinWordings([type.name, formatLeaveDays(countLeaveDays(days))]);
}

export function leaveOf(scope: Scope, filter: Omit<RequestFilter, 'subject'>) {
  return requestsOf(scope, { subject: 'leave', ...filter })
    .innerJoin('leaveRequests', 'leaveRequests.requestId', 'requests.id')
    .select(['leaveRequests.leaveTypeId', 'halfDays', 'days']);
}

function approvedWithPolicy(scope: Scope, employeeIds: Chosen, range: DateRange) {
  return leaveOf(scope, { statuses: ['approved'], employeeIds, range })
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .select(['pay', 'counting']);
}

/** Repeats on `leave_requests` what its request's dates already say, so that an index narrows both. */
export const leaveTouches = ({ from, to }: DateRange) => sql<boolean>`last_day >= ${from} and first_day <= ${to}`;

const NO_LEAVE: readonly LeaveDay[] = [];

/**
 * Gives someone's days of approved leave in the range, by their calendar as it is now: a shift that was rostered into
 * their leave afterwards is no absence.
 */
export async function approvedLeaveFinder(
  scope: Scope,
  employeeIds: Chosen,
  range: DateRange,
): Promise<(employeeId: string, calendar: Calendar) => readonly LeaveDay[]> {
  const alike = approvedWithPolicy(scope, employeeIds, range)
    .clearSelect()
    .clearOrderBy()
    .select(['fromDate', 'toDate', 'halfDays', 'counting', listOf('employeeId').as('employeeIds')])
    .groupBy(['fromDate', 'toDate', 'halfDays', 'counting']);
  const rows = await (employeeIds ? alike.execute() : groupInOnePass(scope.db, alike.where(leaveTouches(range))));
  const spans = rows.map(({ fromDate, toDate, halfDays, counting, employeeIds }) => {
    const span = { from: later(fromDate, range.from), to: earlier(toDate, range.to), halfDays };
    return { employeeIds, daysBy: remembering((calendar: Calendar) => leaveDaysIn(span, calendar, { counting })) };
  });
  const byEmployee = groupByEach(spans, (span) => span.employeeIds);
  return (employeeId, calendar) => {
    let days = NO_LEAVE;
    for (const { daysBy } of byEmployee.get(employeeId) ?? [])
      days = days === NO_LEAVE ? daysBy(calendar) : days.concat(daysBy(calendar));
    return days;
  };
}

/** Sick pay takes its last step after twelve months, so where an older absence began changes nothing. */
const LOOK_BACK_MONTHS = 13;

/** Approved leave that touches the range and may pay less than in full, with the start of each unbroken absence. */
export async function reducedPayLeave(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
): Promise<Map<string, ReducedPayLeave[]>> {
  const history = { from: addMonths(range.from, -LOOK_BACK_MONTHS), to: range.to };
  const all = await approvedWithPolicy(scope, employeeIds, history).where('pay', '<>', 'full').execute();
  const alike = groupBy(all, ({ employeeId, pay }) => employeeId + pay);
  const current = all
    .filter(({ to }) => to >= range.from)
    .map((leave) => {
      const others = leave.pay === 'unpaid' ? [] : (alike.get(leave.employeeId + leave.pay) ?? []);
      return { ...leave, before: others.filter(({ from }) => from < leave.from) };
    });
  const mayContinue = current.filter(({ before }) => before.length > 0).map(({ employeeId }) => employeeId);
  const calendars = mayContinue.length > 0 ? await findCalendars(scope, mayContinue, history) : null;

  const spans = new Map<string, ReducedPayLeave[]>();
  for (const { employeeId, pay, from, to, halfDays, before } of current) {
    if (pay === 'full') continue;
    const since = calendars && before.length > 0 ? unbrokenSince(from, before, calendars.daysOf(employeeId)) : from;
    spans.set(employeeId, [
      ...(spans.get(employeeId) ?? []),
      { pay, from, to, since, halfDays: halfDays.map(({ date }) => date) },
    ]);
  }
  return spans;
}
