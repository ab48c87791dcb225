import { chargesByYear, checkBalance, leaveDaysIn, reversalOf, takenEntry, type LeaveDay } from '@cloud-hr/rules/leave';
import { employeeIdsOf, unique } from '@cloud-hr/rules/lists';
import { addDays, earlier, FOREVER, later, type LocalDate } from '@cloud-hr/rules/time';
import { isDeepStrictEqual } from 'node:util';
import { findCalendars } from '#modules/calendar';
import { exitWithdrawn } from '#modules/employees';
import { retitleRequest, STANDING } from '#modules/requests';
import { defineDailyJob, type Scope } from '#pipeline';
import { json, type Chosen } from '#platform/database';
import { adding, leaveTypesOf, loadAccounts, saveAccounts } from './accounts';
import { leaveOf, leaveTitle } from './booked';
import type { LeaveTypeRow } from './tables';

/** Standing leave whose days differ from those it was booked with, by today's calendar and last day of employment. */
async function findMiscounted(scope: Scope, employeeIds: Chosen, since: LocalDate) {
  const standing = await leaveOf(scope, { statuses: STANDING, employeeIds, range: { from: since, to: FOREVER } })
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .select(['endDate', 'counting'])
    .execute();
  if (standing.length === 0) return [];
  const range = {
    from: standing.map(({ from }) => from).reduce(earlier),
    to: standing.map(({ to }) => to).reduce(later),
  };
  const calendars = await findCalendars(scope, unique(employeeIdsOf(standing)), range);
  return standing.flatMap((leave) => {
    const recounted = leaveDaysIn(leave, calendars.daysOf(leave.employeeId), leave).filter(
      ({ date }) => date <= (leave.endDate ?? FOREVER),
    );
    return isDeepStrictEqual(recounted, leave.days) ? [] : { ...leave, recounted };
  });
}

type Miscounted = Awaited<ReturnType<typeof findMiscounted>>[number];

/** Releases the old days and books the new, unless the balance cannot bear them: the employee did not ask for more. */
async function rebook(
  scope: Scope,
  { requestId, employeeId, status, days, recounted }: Miscounted,
  type: LeaveTypeRow,
) {
  const book = (booked: LeaveDay[]) =>
    scope.db
      .updateTable('leaveRequests')
      .set({ days: json(booked) })
      .where('requestId', '=', requestId)
      .execute();
  const takenFor = (booked: LeaveDay[]) => (status === 'approved' ? chargesByYear(booked).map(takenEntry) : []);
  await book([]);
  const [saved] = await loadAccounts(scope, [employeeId], [type]);
  const released =
    saved &&
    adding(
      saved,
      takenFor(days).map((entry) => ({ ...reversalOf(entry), requestId })),
    );
  if (released && checkBalance(released, chargesByYear(recounted))) return void (await book(days));
  await book(recounted);
  await retitleRequest(scope, requestId, leaveTitle(type, recounted));
  if (released)
    await saveAccounts(scope, [
      adding(
        released,
        takenFor(recounted).map((entry) => ({ ...entry, requestId })),
      ),
    ]);
}

const RECOUNT_DAYS = 62;

/** A holiday declared late, a changed roster or an exit changes what leave costs. */
export async function recountLeave(
  scope: Scope,
  employeeIds: Chosen,
  since = addDays(scope.today, -RECOUNT_DAYS),
): Promise<void> {
  const types = await leaveTypesOf(scope).forNoKeyUpdate().execute();
  for (const leave of await findMiscounted(scope, employeeIds, since)) {
    const type = types.find(({ id }) => id === leave.leaveTypeId);
    if (type) await rebook(scope, leave, type);
  }
}

export const recountNightly = defineDailyJob('leave.recount', (scope) => recountLeave(scope, null));

export const recountOnReturn = exitWithdrawn.listen((scope, { employeeId, lastDay }) =>
  recountLeave(scope, [employeeId], lastDay),
);
