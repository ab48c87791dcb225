import { refusals, type Permission } from '@cloud-hr/contract/core';
import { unique } from '@cloud-hr/rules/lists';
import { sql, type RawBuilder } from 'kysely';
import { can, type Scope } from '#pipeline';
import { isAnyOf, listOf, type Chosen } from '#platform/database';

/** Besides the employee: the permission that sees this of everyone, and whether a manager sees it of their people. */
const aspects = {
  /** Position, schedule, attendance, leave and requests. */
  job: { everyoneWith: 'pay.read', managers: true },
  /** Development and appraisal. */
  talent: { everyoneWith: 'talent.manage', managers: true },
  /** Salary, NIK, bank account, family and documents. */
  personal: { everyoneWith: 'pay.read', managers: false },
  /** Payslips, tax slips and loans. */
  payroll: { everyoneWith: 'payroll.read', managers: false },
} satisfies Record<string, { everyoneWith: Permission; managers: boolean }>;

export type Aspect = keyof typeof aspects;

function seesEveryone(scope: Scope, aspect: Aspect): boolean {
  // A key is nobody's colleague, so it stands to the whole company as a manager does to a team.
  return can(scope, aspects[aspect].everyoneWith) || (scope.actor.kind === 'key' && aspects[aspect].managers);
}

/** The ids of those whom the actor sees as their manager, if any. */
function reportsOf({ actor, today }: Scope, aspect: Aspect): RawBuilder<unknown> | null {
  const manages = aspects[aspect].managers && actor.roles.includes('manager');
  return manages ? sql`managed_by(${actor.employeeId}, ${today})` : null;
}

/** A condition on a column of employee ids: those whom the actor acts for, as an admin or as their manager. */
export function managedBy(scope: Scope, aspect: Aspect, column: string): RawBuilder<boolean> {
  if (seesEveryone(scope, aspect)) return sql`true`;
  const reports = reportsOf(scope, aspect);
  return reports ? sql`${sql.ref(column)} in (select ${reports})` : sql`false`;
}

/** A condition on a column of employee ids: the actor's own employments here, those before a rehire included. */
export function ownedBy({ actor }: Scope, column: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(
    select own.id from employees own where own.person_id = (select me.person_id from employees me where me.id = ${actor.employeeId})))`;
}

/** The one answer to "whose records may this actor see". Every list, detail, count, export and file goes through it. */
export function visibleTo(scope: Scope, aspect: Aspect, column: string): RawBuilder<boolean> {
  if (seesEveryone(scope, aspect)) return sql`true`;
  const own = aspect === 'payroll' ? ownedBy(scope, column) : sql`${sql.ref(column)} = ${scope.actor.employeeId}`;
  return sql`(${own} or ${managedBy(scope, aspect, column)})`;
}

/** Those who meet conditions on `employees`. Checks no access. */
export async function findEmployeeIds({ db }: Scope, conditions: RawBuilder<boolean>[]): Promise<string[]> {
  const matching = db.selectFrom('employees').where(({ and }) => and(conditions));
  return (await matching.select(listOf('id').as('ids')).executeTakeFirstOrThrow()).ids;
}

/**
 * `visibleTo` spelled out, for those who also meet any conditions on `employees`; null if that is everyone. A query on
 * a large table takes these ids, so that it is planned for a team of ten or of thousands, whichever it is.
 */
export async function findVisibleIds(
  scope: Scope,
  aspect: Aspect,
  conditions: RawBuilder<boolean>[] = [],
): Promise<Chosen> {
  if (conditions.length === 0 && seesEveryone(scope, aspect)) return null;
  const [reports, { employeeId }] = [reportsOf(scope, aspect), scope.actor];
  if (conditions.length > 0 || !reports || !employeeId)
    return findEmployeeIds(scope, [visibleTo(scope, aspect, 'id'), ...conditions]);
  // The same people, without a pass over everyone.
  const { rows } = await sql<{ ids: string[] }>`select ${listOf('id')} as ids from ${reports} id`.execute(scope.db);
  return [employeeId, ...(rows[0]?.ids ?? [])];
}

/** For leaving the confidential fields out of a record that the actor may otherwise read. */
export function seesPersonal(scope: Scope, employeeId: string): boolean {
  return seesEveryone(scope, 'personal') || scope.actor.employeeId === employeeId;
}

async function checkAll(scope: Scope, employeeIds: readonly string[], condition: RawBuilder<boolean>): Promise<void> {
  const found = await findEmployeeIds(scope, [isAnyOf('id', employeeIds), condition]);
  if (found.length !== unique(employeeIds).length) throw refusals.notFound();
}

export function checkVisible(scope: Scope, aspect: Aspect, employeeIds: readonly string[]): Promise<void> {
  return checkAll(scope, employeeIds, visibleTo(scope, aspect, 'id'));
}

export function checkManages(scope: Scope, aspect: Aspect, employeeIds: readonly string[]): Promise<void> {
  return checkAll(scope, employeeIds, managedBy(scope, aspect, 'id'));
}
