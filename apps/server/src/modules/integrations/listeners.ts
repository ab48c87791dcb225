import { idsOf, inBatches } from '@cloud-hr/rules/lists';
import { addDays, type DateRange } from '@cloud-hr/rules/time';
import { clocksRecorded } from '#modules/attendance';
import { employeeDeleting, employeesChanged } from '#modules/employees';
import { runLocked } from '#modules/payroll';
import { requestClosed } from '#modules/requests';
import { defineDailyJob, type Scope } from '#pipeline';
import { announce, queueDeliveries } from './announce';

/** An import of ten thousand people is twenty deliveries, each small enough for any receiver. */
const PER_DELIVERY = 500;

const messagesAbout = (ids: readonly string[]) => inBatches(ids, PER_DELIVERY).map((employeeIds) => ({ employeeIds }));

export const listeners = [
  employeesChanged.listen((scope, { employeeIds }) => announce(scope, 'employee.changed', messagesAbout(employeeIds))),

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

function movedDuring({ db }: Scope, { from, to }: DateRange) {
  const cameOrWent = db
    .selectFrom('employees')
    .select('id')
    .where(({ or, between }) =>
      or([between('joinDate', from, to), between('endDate', addDays(from, -1), addDays(to, -1))]),
    );
  return db
    .selectFrom('employeeTerms')
    .select('employeeId as id')
    .where(({ between }) => between('validFrom', from, to))
    .union(cameOrWent)
    .execute();
}

/** A movement recorded ahead takes effect with no write to tell of it. */
export const announceMovementsInEffect = defineDailyJob('integrations.announceTodaysMovements', async (scope) => {
  const { db, today } = scope;
  const behind = db
    .selectFrom('webhooks')
    .select(['id', 'active', 'events', 'toldThrough'])
    .where('toldThrough', '<', today);
  for (const webhook of await behind.orderBy('id').forNoKeyUpdate().execute()) {
    if (!webhook.active || !webhook.events.includes('employee.changed')) continue;
    const moved = await movedDuring(scope, { from: addDays(webhook.toldThrough, 1), to: today });
    await queueDeliveries(scope, [webhook], 'employee.changed', messagesAbout(idsOf(moved)));
  }
  await db.updateTable('webhooks').set({ toldThrough: today }).execute();
});
