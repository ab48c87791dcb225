import { nameOfRun, payrollRefusals, type PayrollRun } from '@cloud-hr/contract/payroll';
import { joinWordings } from '@cloud-hr/rules/text';
import { minutesBetween } from '@cloud-hr/rules/time';
import { sql, type UpdateObject } from 'kysely';
import { audit, findOne, type Change, type Scope } from '#pipeline';
import { isAnyOf, json, type Tables } from '#platform/database';
import type { Run } from './tables';

/** A calculation whose batches have stopped coming for this long was cut off. */
const STALLED_MINUTES = 2;
const NAMES_SHOWN = 3;

export const findRun = ({ db }: Scope, id: string): Promise<Run> =>
  findOne(db.selectFrom('payrollRuns').selectAll().where('id', '=', id));

const turnOf = ({ companyId }: Scope) => sql`hashtextextended(${`payroll:${companyId}`}, 0)`;

/** A company's runs rest on one another, so whatever changes one waits for the others. */
export async function takePayrollTurn(scope: Scope): Promise<void> {
  await sql`select pg_advisory_xact_lock(${turnOf(scope)})`.execute(scope.db);
}

/** The batches of a calculation share the turn, so that they are stored side by side. */
export async function sharePayrollTurn(scope: Scope): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${turnOf(scope)})`.execute(scope.db);
}

/** A run that may still change, held until the transaction ends. */
export async function holdOpenRun(scope: Scope, id: string): Promise<Run> {
  await takePayrollTurn(scope);
  const run = await findRun(scope, id);
  if (run.status === 'locked') throw payrollRefusals.locked();
  if (run.requestId) throw payrollRefusals.awaitingApproval();
  return run;
}

export function changeRun({ db, now }: Scope, id: string, changes: UpdateObject<Tables, 'payrollRuns'>): Promise<Run> {
  return findOne(
    db
      .updateTable('payrollRuns')
      .set({ ...changes, revision: sql`revision + 1`, updatedAt: now })
      .where('id', '=', id)
      .returningAll(),
  );
}

export const returnToDraft = (scope: Scope, { id }: Run) =>
  changeRun(scope, id, { status: 'draft', calculationId: null, totals: null, componentSums: json([]) });

export function auditRun(scope: Scope, run: Run, changes?: Change[]): void {
  audit(scope, { subject: joinWordings([nameOfRun(run), run.note]), employeeId: run.employeeId ?? undefined, changes });
}

export function namedRuns({ db }: Scope) {
  return db
    .selectFrom('payrollRuns')
    .selectAll()
    .select(
      sql<string | null>`(select full_name from employees where id = payroll_runs.employee_id)`.as('employeeName'),
    );
}

export function showRun({ now }: Scope, run: Run & { employeeName: string | null }): PayrollRun {
  const stalled = minutesBetween(run.updatedAt, now) >= STALLED_MINUTES;
  return {
    ...run,
    scope: run.employeeId ? 'one' : 'all',
    progress: run.calculationId ? { done: run.peopleDone, total: run.peopleTotal, stalled } : null,
  };
}

export async function findShownRun(scope: Scope, id: string): Promise<PayrollRun> {
  return showRun(scope, await findOne(namedRuns(scope).where('id', '=', id)));
}

/** For a message about some people. */
export async function nameSome({ db }: Scope, employeeIds: readonly string[]) {
  const first = await db
    .selectFrom('employees')
    .select('fullName')
    .where(isAnyOf('id', employeeIds))
    .orderBy('searchText')
    .limit(NAMES_SHOWN)
    .execute();
  return { count: employeeIds.length, names: first.map(({ fullName }) => fullName) };
}
