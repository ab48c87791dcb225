import { refusals } from '@cloud-hr/contract/core';
import { unique } from '@cloud-hr/rules/lists';
import type { Assignment } from '@cloud-hr/rules/workflow';
import { sql, type RawBuilder } from 'kysely';
import { visibleTo } from '#modules/employees';
import { can, findOne, type Scope } from '#pipeline';
import type { Chosen } from '#platform/database';
import { withDeciders } from './directory';
import type { RequestRow } from './tables';

export async function noteDecider({ db, actor }: Scope, { id, employeeId }: RequestRow): Promise<void> {
  await db
    .insertInto('requestDeciders')
    .values({ actorId: actor.id, requestId: id, employeeId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

const decidedBy = ({ actor }: Scope) =>
  sql`exists (select from request_deciders where request_id = requests.id and actor_id = ${actor.id})`;

/**
 * The requests that the actor may read, besides those waiting for them: their own, those they decided, and those of
 * people whose job they see. A proposed movement is kept from the person and their manager unless they must decide it.
 */
export function readableBy(
  scope: Scope,
  seesJob = visibleTo(scope, 'job', 'requests.employeeId'),
): RawBuilder<boolean> {
  return sql`(requests.requester_id = ${scope.actor.id} or requests.status <> 'draft' and case requests.subject
    when 'payrollLock' then ${can(scope, 'payroll.read')}
    when 'movement' then ${can(scope, 'pay.read')}
    else ${seesJob} end or ${decidedBy(scope)})`;
}

/** Everyone whom a request that is `readableBy` the actor can be about, for an index to narrow a list to. */
export async function findPeopleConcerned(scope: Scope, visible: Chosen): Promise<Chosen> {
  if (!visible) return null;
  const { db, actor } = scope;
  const others = await db
    .selectFrom('requests')
    .select('employeeId')
    .where('requesterId', '=', actor.id)
    .union(db.selectFrom('requestDeciders').select('employeeId').where('actorId', '=', actor.id))
    .execute();
  return unique([...visible, ...others.flatMap(({ employeeId }) => employeeId ?? [])]);
}

/** A request that the actor may read or must decide. Guard each subject's own details with it. */
export async function findRequest(scope: Scope, id: string): Promise<RequestRow> {
  const { isReadable, ...request } = await findOne(
    scope.db.selectFrom('requests').selectAll().select(readableBy(scope).as('isReadable')).where('id', '=', id),
  );
  if (!isReadable && !(await mayDecide(scope, request))) throw refusals.notFound();
  return request;
}

export const asDecider = ({ actor }: Scope, { deciders }: Assignment) =>
  deciders.find(({ userId }) => userId === actor.id);

export async function mayDecide(scope: Scope, request: RequestRow): Promise<boolean> {
  return (
    request.status === 'pending' &&
    (await withDeciders(scope, [request])).some((assigned) => asDecider(scope, assigned))
  );
}

/** Besides the requester, HR can clear away what is stuck. */
export function mayCancel(scope: Scope, { requesterId }: RequestRow): boolean {
  return requesterId === scope.actor.id || can(scope, 'requests.manage');
}

/** A movement, a correction and a lock are undone in their own areas. */
export function isReversible({ status, subject }: RequestRow): boolean {
  return status === 'approved' && ['leave', 'trip', 'claim', 'overtime'].includes(subject);
}
