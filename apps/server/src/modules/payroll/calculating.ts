import { payroll, payrollRefusals } from '@cloud-hr/contract/payroll';
import { idsOf } from '@cloud-hr/rules/lists';
import { addSums, subtractSums, sumComponents, type ComponentSum } from '@cloud-hr/rules/payroll';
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
import type { Run, RunTotals } from './tables';

/** Takes a line of JSON for each payslip. PostgreSQL parses those much faster than one array of them all. */
export async function storeRows({ db }: Scope, rows: string): Promise<void> {
  await sql`
    insert into payslips select slip.*
    from string_to_table(${rows}, chr(10)) line, jsonb_populate_record(null::payslips, line::jsonb) slip`.execute(db);
}

async function calculateAndStore(scope: Scope, terms: RunTerms, ids: readonly string[]): Promise<ComponentSum[]> {
  const { orders } = await gatherOrders(scope, terms, ids);
  const task = { companyId: scope.companyId, runId: terms.run.id, orders, law: terms.law };
  const { rows, sums } = await calculateBatch(scope.services, { ...task, purpose: 'store' });
  await storeRows(scope, rows);
  return sums;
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

async function finish(scope: Scope, terms: RunTerms, sums: readonly ComponentSum[]): Promise<void> {
  const { id, kind, employeeId } = terms.run;
  await changeRun(scope, id, {
    status: 'calculated',
    calculationId: null,
    facts: json(terms.facts),
    totals: json(await sumRun(scope, id)),
    componentSums: json(addSums(sums)),
    provisional: json(await findProvisional(scope, terms)),
    leaversOwed:
      kind === 'correction' || (kind === 'regular' && !employeeId) ? await findLeaversOwed(scope, terms) : [],
  });
}

async function begin(scope: Scope, run: Run): Promise<RunTerms> {
  const terms = await readRunTerms(scope, run);
  await noteChangedFigures(scope, terms);
  return terms;
}

const dropSlips = ({ db }: Scope, run: Run) => db.deleteFrom('payslips').where('runId', '=', run.id);

/** Brings a calculated run up to date for a few people. For many, it becomes a draft to calculate again. */
export async function refreshPeople(scope: Scope, run: Run, employeeIds: readonly string[]): Promise<void> {
  if (run.status !== 'calculated' || employeeIds.length > FEW_PEOPLE) {
    await returnToDraft(scope, run);
    return;
  }
  const terms = await begin(scope, run);
  const dropped = await dropSlips(scope, run).where(isAnyOf('employeeId', employeeIds)).returning('lines').execute();
  const stillIn = await findPopulation(scope, terms, employeeIds);
  const added = await calculateAndStore(asCalculated(scope, run), terms, idsOf(stillIn));
  await finish(scope, terms, subtractSums([...run.componentSums, ...added], sumComponents(dropped)));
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
    await dropSlips(scope, run).execute();
    const ids = await findPayees(scope, terms);
    return { terms, ids, run: await changeRun(scope, runId, { peopleDone: 0, peopleTotal: ids.length }) };
  });
  if (!plan) return;
  const { terms, ids, run } = plan;
  const stored: ComponentSum[] = [];
  const gather = (batch: string[]) =>
    inCompany(services, companyId, (scope) => gatherOrders(asCalculated(scope, run), terms, batch));
  await forEachBatch(ids, gather, async ({ orders }, batch) => {
    const { rows, sums } = await calculateBatch(services, {
      companyId,
      runId,
      orders,
      law: terms.law,
      purpose: 'store',
    });
    await whileCurrent(async (scope) => {
      await storeRows(scope, rows);
      await changeRun(scope, runId, { peopleDone: sql`people_done + ${batch.length}` });
    }, sharePayrollTurn);
    stored.push(...sums);
  });
  await whileCurrent((scope) => finish(scope, terms, stored));
}

export const calculationJob = defineTask('payroll.calculate', calculateInBatches, 'urgent');

async function calculateEveryone(scope: Scope, run: Run): Promise<void> {
  const ids = await findPayees(scope, await readRunTerms(scope, run));
  const calculationId = randomUUID();
  const start = { calculationId, calculatedAt: scope.now, peopleDone: 0, peopleTotal: ids.length };
  await changeRun(scope, run.id, { ...start, status: 'draft', totals: null, componentSums: json([]) });
  if (ids.length > FEW_PEOPLE)
    return calculationJob.enqueue(scope, [{ companyId: scope.companyId, runId: run.id, calculationId }]);
  const terms = await begin(scope, run);
  await dropSlips(scope, run).execute();
  await finish(scope, terms, await calculateAndStore(scope, terms, ids));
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
