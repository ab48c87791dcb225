import type { Calendar } from '@cloud-hr/rules/calendar';
import { countLeaveDays, formatLeaveDays, leaveDaysIn, unbrokenSince, type LeaveDay } from '@cloud-hr/rules/leave';
import { groupBy } from '@cloud-hr/rules/lists';
import type { ReducedPayLeave } from '@cloud-hr/rules/payroll';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { addMonths, earlier, later, type DateRange } from '@cloud-hr/rules/time';
import { findCalendars } from '#modules/calendar';
import { requestsOf, type RequestFilter } from '#modules/requests';
import type { Scope } from '#pipeline';

export function leaveTitle(type: { name: Wording }, days: readonly LeaveDay[]): Phrase {
  return joinWordings([type.name, formatLeaveDays(countLeaveDays(days))]);
}

export function leaveOf(scope: Scope, filter: Omit<RequestFilter, 'subject'>) {
  return requestsOf(scope, { subject: 'leave', ...filter })
    .innerJoin('leaveRequests', 'leaveRequests.requestId', 'requests.id')
    .select(['leaveRequests.leaveTypeId', 'halfDays', 'days']);
}

function approvedWithPolicy(scope: Scope, employeeIds: readonly string[], range: DateRange) {
  return leaveOf(scope, { statuses: ['approved'], employeeIds, range })
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .select(['pay', 'counting']);
}

/**
 * Each employee's days of approved leave in the range, by their calendar as it is now: a shift that was rostered into
 * their leave afterwards is no absence.
 */
export async function approvedLeave(
  scope: Scope,
  employeeIds: readonly string[],
  range: DateRange,
  calendars: { daysOf(employeeId: string): Calendar },
): Promise<Map<string, LeaveDay[]>> {
  const days = new Map<string, LeaveDay[]>();
  for (const leave of await approvedWithPolicy(scope, employeeIds, range).execute()) {
    const { employeeId, halfDays } = leave;
    const span = { from: later(leave.from, range.from), to: earlier(leave.to, range.to), halfDays };
    days.set(employeeId, [...(days.get(employeeId) ?? []), ...leaveDaysIn(span, calendars.daysOf(employeeId), leave)]);
  }
  return days;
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
