import { refusals } from '@cloud-hr/contract/core';
import { payroll, payrollRefusals, runLabels } from '@cloud-hr/contract/payroll';
import { payDateOf } from '@cloud-hr/rules/compensation';
import { thrDueDate } from '@cloud-hr/rules/thr';
import { covers, earlier, formatDate, later, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readOpenings } from '#modules/compensation';
import { checkVisible } from '#modules/employees';
import { needsApproval } from '#modules/requests';
import { changesBetween, findOne, findPage, implement, type Scope } from '#pipeline';
import { refreshPeople } from './calculating';
import { paysSalaryOf } from './gathering/missed-months';
import { findPopulation } from './gathering/population';
import { readRunTerms, type RunSpec, type RunTerms } from './gathering/terms';
import { findNotices } from './notices';
import { auditRun, changeRun, holdOpenRun, namedRuns, showRun, takePayrollTurn } from './run-records';

const auditedFields = { payDate: { label: runLabels.payDate, show: formatDate }, note: runLabels.note };

function monthlyRun({ db }: Scope, { period, employeeId }: Pick<RunSpec, 'period' | 'employeeId'>) {
  return db
    .selectFrom('payrollRuns')
    .selectAll()
    .where(({ and }) => and({ kind: 'regular', period }))
    .where('employeeId', 'is not distinct from', employeeId)
    .executeTakeFirst();
}

async function checkMonth(scope: Scope, { run, lockedMonths, thrHolidays }: RunTerms): Promise<void> {
  const { kind, period, employeeId, thrHoliday } = run;
  const existing = kind === 'regular' && (await monthlyRun(scope, run));
  if (existing) throw payrollRefusals.runExists({ period, runId: existing.id });
  const latest = lockedMonths.at(-1);
  if (kind === 'correction') {
    const locked = scope.db
      .selectFrom('payrollRuns')
      .select('id')
      .where(({ and }) => and({ status: 'locked', period }));
    if (!(await locked.executeTakeFirst())) throw payrollRefusals.nothingToCorrect();
  } else if (!employeeId && latest && latest > period) throw payrollRefusals.monthPassed({ period: latest });
  if ((thrHoliday ?? run.thrForEveryone) && !thrHolidays.some(({ date }) => date === thrHoliday))
    throw payrollRefusals.unknownHoliday();
}

async function checkPerson(scope: Scope, terms: RunTerms, employeeId: string): Promise<void> {
  const { kind, period } = terms.run;
  if (kind === 'regular') {
    const paidHere = scope.db
      .selectFrom('lockedPayslips')
      .select('id')
      .where('employeeId', '=', employeeId)
      .where(paysSalaryOf(sql.val(period)));
    const opening = (await readOpenings(scope, period, [employeeId])).get(employeeId);
    if (opening?.periods.includes(period) || (await paidHere.executeTakeFirst()))
      throw payrollRefusals.alreadyPaid({ period });
  }
  if ((await findPopulation(scope, terms)).length === 0) throw payrollRefusals.notEmployed({ period });
}

/** Someone's own monthly run takes them out of everyone's, and its removal puts them back. What was entered follows. */
async function moveEntries(scope: Scope, employeeId: string, fromRunId: string, toRunId: string): Promise<void> {
  for (const table of ['payrollInputs', 'payrollChoices'] as const)
    await scope.db
      .updateTable(table)
      .set({ runId: toRunId })
      .where('runId', '=', fromRunId)
      .where('employeeId', '=', employeeId)
      .execute();
}

async function everyonesOpenRun(scope: Scope, { kind, period }: RunSpec) {
  const run = kind === 'regular' ? await monthlyRun(scope, { period, employeeId: null }) : undefined;
  return run && run.status !== 'locked' ? holdOpenRun(scope, run.id) : undefined;
}

function usualPayDate({ today }: Scope, { run, month, settings, law, thrHolidays }: RunTerms): LocalDate {
  if (run.kind === 'correction') return today;
  const holiday = run.thrHoliday ?? thrHolidays.find(({ date }) => date >= month.from)?.date;
  if (run.kind === 'thr' && holiday) return later(month.from, earlier(month.to, thrDueDate(holiday, law)));
  return run.kind === 'bonus' && covers(month, today) ? today : payDateOf(settings, run.period);
}

export const runHandlers = implement(payroll, {
  async listRuns(scope, { period, kind, scope: reach, status, changedSince, ...paging }) {
    let query = namedRuns(scope).orderBy('period', 'desc').orderBy('sequence', 'desc');
    if (period) query = query.where('period', '=', period);
    if (kind) query = query.where('kind', '=', kind);
    if (reach) query = query.where('employeeId', reach === 'all' ? 'is' : 'is not', null);
    if (status) query = query.where('status', '=', status);
    if (changedSince) query = query.where('updatedAt', '>=', changedSince);
    const page = await findPage(query, paging);
    return { ...page, items: page.items.map((run) => showRun(scope, run)) };
  },

  async getRun(scope, { id }) {
    const run = await findOne(namedRuns(scope).where('id', '=', id));
    const notices = run.calculationId ? [] : await findNotices(scope, run);
    return { ...showRun(scope, run), notices, lockNeedsApproval: await needsApproval(scope, 'payrollLock') };
  },

  async createRun(scope, { payDate, note, ...input }) {
    const spec = {
      ...input,
      ...(input.kind !== 'thr' && { thrHoliday: null, thrForEveryone: false }),
      id: randomUUID(),
    };
    const { id, employeeId } = spec;
    if (employeeId) await checkVisible(scope, 'payroll', [employeeId]);
    await takePayrollTurn(scope);
    const terms = await readRunTerms(scope, spec);
    await checkMonth(scope, terms);
    if (employeeId) await checkPerson(scope, terms, employeeId);
    const values = { ...spec, note, payDate: payDate ?? usualPayDate(scope, terms), updatedAt: scope.now };
    const run = await findOne(scope.db.insertInto('payrollRuns').values(values).returningAll());
    const shared = employeeId && (await everyonesOpenRun(scope, run));
    if (shared) {
      await moveEntries(scope, employeeId, shared.id, id);
      await refreshPeople(scope, shared, [employeeId]);
    }
    auditRun(scope, run, changesBetween(null, run, auditedFields));
    return { id };
  },

  async updateRun(scope, { id, revision, ...changes }) {
    const before = await holdOpenRun(scope, id);
    if (before.revision !== revision) throw refusals.editedElsewhere();
    const after = await changeRun(scope, id, changes);
    auditRun(scope, after, changesBetween(before, after, auditedFields));
  },

  async deleteRun(scope, { id }) {
    const run = await holdOpenRun(scope, id);
    const { employeeId } = run;
    const shared = employeeId && (await everyonesOpenRun(scope, run));
    if (shared) await moveEntries(scope, employeeId, id, shared.id);
    await scope.db.deleteFrom('payslipDrift').where('runId', '=', id).execute();
    await scope.db.deleteFrom('payrollRuns').where('id', '=', id).execute();
    if (shared) await refreshPeople(scope, shared, [employeeId]);
    auditRun(scope, run);
  },
});
