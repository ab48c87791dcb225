import { payroll, payrollRefusals } from '@cloud-hr/contract/payroll';
import type { EnteredAmount, Payslip } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { checkVisible } from '#modules/employees';
import { defineTask, implement, inCompany, type Scope, type Services } from '#pipeline';
import { isAnyOf, json } from '#platform/database';
import { asCalculated, calculateBatch, FEW_PEOPLE, forEachBatch } from './batches';
import { findProvisional, noteChangedFigures } from './figures';
import { gatherOrders } from './gathering/orders';
import { findPayees } from './gathering/payees';
import { findPopulation } from './gathering/population';
import { readRunTerms, type RunTerms } from './gathering/terms';
import { findLeaversOwed } from './leavers';
import {
  auditRun,
  changeRun,
  findShownRun,
  holdOpenRun,
  returnToDraft,
  sharePayrollTurn,
  takePayrollTurn,
} from './run-records';
import { payslipFor } from './slip-rows';
import type { Run, RunTotals } from './tables';

async function storeRows({ db }: Scope, rows: string): Promise<void> {
  await sql`insert into payslips select * from jsonb_populate_recordset(null::payslips, ${rows})`.execute(db);
}

async function calculateAndStore(scope: Scope, terms: RunTerms, ids: readonly string[]): Promise<void> {
  const { orders } = await gatherOrders(scope, terms, ids);
  const task = { companyId: scope.companyId, runId: terms.run.id, orders, law: terms.law, withRows: true };
  await storeRows(scope, (await calculateBatch(scope.services, task)).rows);
}

const summed = [
  'gross',
  'deductions',
  'bpjsEmployee',
  'bpjsEmployer',
  'taxableGross',
  'pph21',
  'net',
  'employerCost',
] as const;

function sumRun({ db }: Scope, runId: string): Promise<RunTotals> {
  return db
    .selectFrom('payslips')
    .select(summed.map((figure) => sql<number>`coalesce(sum(${sql.ref(figure)}), 0)`.as(figure)))
    .select([
      sql<number>`count(*)`.as('people'),
      sql<number>`count(*) filter (where errors <> '[]')`.as('peopleWithErrors'),
    ])
    .where('runId', '=', runId)
    .executeTakeFirstOrThrow();
}

async function finish(scope: Scope, terms: RunTerms): Promise<void> {
  const { id, kind, employeeId } = terms.run;
  await changeRun(scope, id, {
    status: 'calculated',
    calculationId: null,
    facts: json(terms.facts),
    totals: json(await sumRun(scope, id)),
    provisional: json(await findProvisional(scope, terms)),
    leaversOwed:
      kind === 'correction' || (kind === 'regular' && !employeeId) ? await findLeaversOwed(scope, terms) : [],
  });
}

async function begin(scope: Scope, run: Run, employeeIds?: readonly string[]): Promise<RunTerms> {
  const terms = await readRunTerms(scope, run);
  await noteChangedFigures(scope, terms);
  const stale = scope.db.deleteFrom('payslips').where('runId', '=', run.id);
  await (employeeIds ? stale.where(isAnyOf('employeeId', employeeIds)) : stale).execute();
  return terms;
}

/** Brings a calculated run up to date for a few people. For many, it becomes a draft to calculate again. */
export async function refreshPeople(scope: Scope, run: Run, employeeIds: readonly string[]): Promise<void> {
  if (run.status !== 'calculated' || employeeIds.length > FEW_PEOPLE) {
    await returnToDraft(scope, run);
    return;
  }
  const terms = await begin(scope, run, employeeIds);
  const stillIn = await findPopulation(scope, terms, employeeIds);
  await calculateAndStore(
    asCalculated(scope, run),
    terms,
    stillIn.map(({ id }) => id),
  );
  await finish(scope, terms);
}

interface Calculation {
  companyId: string;
  runId: string;
  calculationId: string;
}

/** Each batch commits on its own, with the progress. The run stays a draft, its payslips unseen, until the last. */
async function calculateInBatches(services: Services, { companyId, runId, calculationId }: Calculation): Promise<void> {
  const whileCurrent = <Result>(work: (scope: Scope, run: Run) => Promise<Result>, waitForTurn = takePayrollTurn) =>
    inCompany(services, companyId, async (scope) => {
      await waitForTurn(scope);
      const current = scope.db.selectFrom('payrollRuns').selectAll();
      const run = await current.where(({ and }) => and({ id: runId, calculationId })).executeTakeFirst();
      return run && work(scope, run);
    });

  const plan = await whileCurrent(async (scope, run) => {
    const terms = await begin(scope, run);
    const ids = await findPayees(scope, terms);
    return { terms, ids, run: await changeRun(scope, runId, { peopleDone: 0, peopleTotal: ids.length }) };
  });
  if (!plan) return;
  const { terms, ids, run } = plan;
  await forEachBatch(ids, async (batch) => {
    const { orders } = await inCompany(services, companyId, (scope) =>
      gatherOrders(asCalculated(scope, run), terms, batch),
    );
    const { rows } = await calculateBatch(services, { companyId, runId, orders, law: terms.law, withRows: true });
    await whileCurrent(async (scope) => {
      await storeRows(scope, rows);
      await changeRun(scope, runId, { peopleDone: sql`people_done + ${batch.length}` });
    }, sharePayrollTurn);
  });
  await whileCurrent((scope) => finish(scope, terms));
}

export const calculationJob = defineTask('payroll.calculate', calculateInBatches, 'urgent');

async function calculateEveryone(scope: Scope, run: Run): Promise<void> {
  const ids = await findPayees(scope, await readRunTerms(scope, run));
  const calculationId = randomUUID();
  const start = { calculationId, calculatedAt: scope.now, peopleDone: 0, peopleTotal: ids.length };
  await changeRun(scope, run.id, { ...start, status: 'draft', totals: null });
  if (ids.length > FEW_PEOPLE)
    return calculationJob.enqueue(scope, [{ companyId: scope.companyId, runId: run.id, calculationId }]);
  const terms = await begin(scope, run);
  await calculateAndStore(scope, terms, ids);
  await finish(scope, terms);
}

/** A month's regular pay for these people, as if nothing had been paid in it yet. Stores nothing and checks no access. */
export async function trialPayslips(
  scope: Scope,
  period: Period,
  employeeIds: readonly string[],
  mode: Run['mode'] = 'auto',
  entries = new Map<string, EnteredAmount[]>(),
) {
  const everyone = { kind: 'regular', employeeId: null, thrHoliday: null, thrForEveryone: false } as const;
  const terms = await readRunTerms(scope, { ...everyone, id: randomUUID(), period, mode, isTrial: true });
  const payslips = new Map<string, Payslip>();
  await forEachBatch(employeeIds, async (batch) => {
    const { orders } = await gatherOrders(scope, terms, batch);
    for (const order of orders) {
      const input = { ...order.input, entered: entries.get(order.employeeId) ?? [] };
      payslips.set(order.employeeId, payslipFor({ ...order, input }, terms.law).slip);
    }
  });
  return payslips;
}

export const calculationHandlers = implement(payroll, {
  async calculate(scope, { id, employeeId }) {
    const run = await holdOpenRun(scope, id);
    if (employeeId) {
      await checkVisible(scope, 'payroll', [employeeId]);
      if (run.status !== 'calculated' && run.employeeId !== employeeId) throw payrollRefusals.notCalculated();
    }
    if (employeeId && !run.employeeId) await refreshPeople(scope, run, [employeeId]);
    else await calculateEveryone(scope, run);
    auditRun(scope, run);
    return findShownRun(scope, id);
  },
});
