import { nameOfRun, payroll, payrollRefusals } from '@cloud-hr/contract/payroll';
import { employeeIdsOf } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { rangeOfPeriod } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { notify } from '#modules/notifications';
import { draftRequest, findRequest, needsApproval, requestClosed, submitRequest } from '#modules/requests';
import { can, findOne, implement, type Scope } from '#pipeline';
import { insertMany, json } from '#platform/database';
import { postToAccounts } from './accounts';
import { asCalculated, calculateBatch, forEachBatch } from './batches';
import { runLocked } from './events';
import { findProvisional, noteChangedFigures, rememberFigures } from './figures';
import { gatherOrders } from './gathering/orders';
import { findPayees } from './gathering/payees';
import { clearDrift, reopenAfter, type Drift } from './gathering/rechecks';
import { readRunTerms } from './gathering/terms';
import { createSumsWriter, type LockedSums } from './locked-sums';
import { findEarlierOpenRun, findNotices } from './notices';
import { countProblems } from './preview';
import { auditRun, changeRun, findShownRun, holdOpenRun, nameSome, takePayrollTurn } from './run-records';
import { payslipIdOf } from './slip-ids';
import type { Run } from './tables';

async function checkLockable(scope: Scope, run: Run): Promise<void> {
  if (run.status !== 'calculated' || !run.totals) throw payrollRefusals.notCalculated();
  const earlier = await findEarlierOpenRun(scope, run);
  if (earlier) throw payrollRefusals.earlierRunOpen({ period: earlier.period, runId: earlier.id });
  if (run.totals.people === 0) throw payrollRefusals.nobodyToPay();
  if (run.totals.peopleWithErrors === 0) return;
  const faulty = await scope.db
    .selectFrom('payslips')
    .select('employeeId')
    .where('runId', '=', run.id)
    .where(sql<boolean>`errors <> '[]'`)
    .execute();
  throw payrollRefusals.hasErrors(await nameSome(scope, employeeIdsOf(faulty)));
}

const leavesCorrectionsOpen = sql<boolean>`
  warnings @> '[{"code": "recheckIncomplete"}]' or warnings @> '[{"code": "overpaymentCut"}]'`;

/** Works the whole run out again and refuses if any payslip differs. So no change is missed, and no other counts. */
async function verify(scope: Scope, run: Run, withSums?: (ofBatch: LockedSums) => Promise<void>) {
  await checkLockable(scope, run);
  const terms = await readRunTerms(scope, run);
  await noteChangedFigures(scope, terms);
  await scope.db.deleteFrom('payslipDrift').where('runId', '=', run.id).execute();
  const slips = await scope.db
    .selectFrom('payslips')
    .select(['employeeId', 'digest', leavesCorrectionsOpen.as('isIncomplete')])
    .where('runId', '=', run.id)
    .execute();

  const unmatched = new Map(slips.map(({ employeeId, digest }) => [employeeId, digest]));
  const incomplete = new Set(employeeIdsOf(slips.filter((slip) => slip.isIncomplete)));
  const found = {
    settledDrift: [] as Drift,
    toLookAtAgain: [] as string[],
    withAccounts: [] as string[],
    movingBack: [] as string[],
  };
  const gather = (batch: string[]) => gatherOrders(asCalculated(scope, run), terms, batch);
  await forEachBatch(await findPayees(scope, terms), gather, async ({ orders, drift }) => {
    const task = { companyId: scope.companyId, runId: run.id, orders, law: terms.law };
    const made = await calculateBatch(scope.services, { ...task, purpose: 'lock' });
    await withSums?.(made.sums);
    for (const [employeeId, digest] of made.digests) {
      if (unmatched.get(employeeId) === digest) unmatched.delete(employeeId);
      else unmatched.set(employeeId, digest);
    }
    found.settledDrift = found.settledDrift.concat(drift.filter(({ employeeId }) => !incomplete.has(employeeId)));
    for (const { employeeId, hasDaysToCome, input, movedBack } of orders) {
      if (movedBack.length > 0) found.movingBack.push(employeeId);
      if (hasDaysToCome || incomplete.has(employeeId)) found.toLookAtAgain.push(employeeId);
      if (input.loans ?? input.settlements ?? input.advances ?? input.leaving) found.withAccounts.push(employeeId);
    }
  });
  if (unmatched.size > 0) throw payrollRefusals.previewOutdated(await nameSome(scope, [...unmatched.keys()]));
  return { ...found, terms, paid: employeeIdsOf(slips) };
}

function publish(scope: Scope, run: Run, employeeIds: readonly string[]): Promise<void> {
  const title = { id: 'Slip gaji Anda sudah terbit', en: 'Your payslip is ready' };
  const body = nameOfRun(run);
  return notify(
    scope,
    employeeIds.map((employeeId) => ({
      to: { employeeId },
      title,
      body,
      link: `/payslips/${payslipIdOf(run.id, employeeId)}`,
    })),
  );
}

async function lockRun(scope: Scope, run: Run): Promise<void> {
  const { db, actor, now } = scope;
  const sums = createSumsWriter(scope, run.id);
  const { terms, paid, settledDrift, toLookAtAgain, withAccounts, movingBack } = await verify(scope, run, sums.add);
  await sums.finish();
  const { last } = await findOne(
    db.selectFrom('payrollRuns').select(sql<number>`coalesce(max(lock_order), 0)`.as('last')),
  );
  await changeRun(scope, run.id, {
    status: 'locked',
    lockOrder: last + 1,
    lockedAt: now,
    lockedBy: actor.name,
    requestId: null,
    facts: json(terms.facts),
    provisional: json(await findProvisional(scope, terms)),
  });
  await clearDrift(scope, settledDrift);
  // Neither an absence on a day still to come nor a debt left for later changes a row that could be noticed.
  await insertMany(
    db,
    'payslipDrift',
    toLookAtAgain.map((employeeId) => ({ runId: run.id, employeeId, drift: 1 })),
  );
  await reopenAfter(scope, run.period, movingBack);
  await rememberFigures(scope, terms);
  await postToAccounts(scope, run, withAccounts);
  await publish(scope, run, paid);
  await runLocked.emit(scope, { runId: run.id, period: run.period, kind: run.kind });
}

async function askForApproval(scope: Scope, run: Run): Promise<void> {
  await verify(scope, run);
  const requestId = await draftRequest(scope, {
    ...rangeOfPeriod(run.period),
    subject: 'payrollLock',
    employeeId: null,
    title: joinWordings([nameOfRun(run), run.note]),
    payload: { runId: run.id },
  });
  await changeRun(scope, run.id, { requestId });
  await submitRequest(scope, requestId);
}

export const lockOnApproval = requestClosed.listen(async (scope, { id, subject, outcome }) => {
  if (subject !== 'payrollLock') return;
  if (outcome === 'reversed') throw payrollRefusals.locked();
  await takePayrollTurn(scope);
  const run = await findOne(scope.db.selectFrom('payrollRuns').selectAll().where('requestId', '=', id));
  if (outcome === 'approved') await lockRun(scope, run);
  else await changeRun(scope, run.id, { requestId: null });
});

export const lockHandlers = implement(payroll, {
  async lock(scope, { id, revision }) {
    const run = await holdOpenRun(scope, id);
    if (run.status === 'calculated' && run.revision !== revision)
      throw payrollRefusals.previewOutdated({ count: 0, names: [] });
    await ((await needsApproval(scope, 'payrollLock')) ? askForApproval : lockRun)(scope, run);
    auditRun(scope, run);
    return findShownRun(scope, id);
  },

  async getLockRequest(scope, { id }) {
    const { payload } = await findRequest(scope, id);
    const run = await findOne(
      scope.db
        .selectFrom('payrollRuns')
        .selectAll()
        .where(sql<string>`id::text`, '=', String(payload.runId)),
    );
    // The totals of a run for one person are that person's payslip.
    const seesTotals = can(scope, run.totals?.people === 1 ? 'payroll.read' : 'pay.read');
    const isAwaited = run.requestId === id;
    return {
      ...run,
      totals: seesTotals ? run.totals : null,
      problems: isAwaited && seesTotals ? await countProblems(scope, run) : [],
      notices: isAwaited && can(scope, 'payroll.read') ? await findNotices(scope, run) : [],
    };
  },
});
