import { idsOf, inBatches } from '@cloud-hr/rules/lists';
import { addDays } from '@cloud-hr/rules/time';
import { clocksRecorded } from '#modules/attendance';
import { employeeDeleting, employeesChanged } from '#modules/employees';
import { runLocked } from '#modules/payroll';
import { requestClosed } from '#modules/requests';
import { defineDailyJob, type Scope } from '#pipeline';
import { announce } from './announce';

/** An import of ten thousand people is twenty deliveries, each small enough for any receiver. */
const PER_DELIVERY = 500;

function announceEmployees(scope: Scope, ids: readonly string[]): Promise<void> {
  const messages = inBatches(ids, PER_DELIVERY).map((employeeIds) => ({ employeeIds }));
  return announce(scope, 'employee.changed', messages);
}

export const listeners = [
  employeesChanged.listen((scope, { employeeIds }) => announceEmployees(scope, employeeIds)),

  employeeDeleting.listen((scope, { employeeId }) => announce(scope, 'employee.deleted', [{ employeeId }])),

  requestClosed.listen((scope, { id, employeeId, subject, outcome }) =>
    announce(scope, 'request.decided', [{ requestId: id, employeeId, subject, outcome }]),
  ),

  clocksRecorded.listen((scope, { records: all }) => {
    const told = all.map(({ id, employeeId, kind, at }) => ({ id, employeeId, kind, at }));
    const messages = inBatches(told, PER_DELIVERY).map((records) => ({ records }));
    return announce(scope, 'clock.recorded', messages);
  }),

  runLocked.listen((scope, { runId, period }) => announce(scope, 'payroll.locked', [{ runId, period }])),
];

/** A movement recorded ahead takes effect with no write to tell of it. */
export const announceTodaysMovements = defineDailyJob('integrations.announceTodaysMovements', async (scope) => {
  const { db, today } = scope;
  const moved = await db
    .selectFrom('employeeTerms')
    .select('employeeId as id')
    .where('validFrom', '=', today)
    .union(db.selectFrom('employees').select('id').where('endDate', '=', addDays(today, -1)))
    .execute();
  await announceEmployees(scope, idsOf(moved));
});
