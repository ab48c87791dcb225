import { refusals } from '@cloud-hr/contract/core';
import { delegationRefusals, requests, type Delegation } from '@cloud-hr/contract/requests';
import { joinWordings } from '@cloud-hr/rules/text';
import { formatDateRange } from '@cloud-hr/rules/time';
import { audit, can, demand, findOne, implement, type Scope } from '#pipeline';
import { notify } from '#modules/notifications';

function delegationsOf(scope: Scope) {
  const { db, actor, today } = scope;
  return db
    .selectFrom('delegations')
    .innerJoin('memberships as approver', 'approver.userId', 'fromUserId')
    .innerJoin('memberships as delegate', 'delegate.userId', 'toUserId')
    .select([
      'delegations.id',
      'fromUserId',
      'toUserId',
      'approver.name as approverName',
      'delegate.name as delegateName',
      'fromDate as from',
      'toDate as to',
    ])
    .where('toDate', '>=', today)
    .$if(!can(scope, 'requests.manage'), (query) =>
      query.where(({ or }) => or({ fromUserId: actor.id, toUserId: actor.id })),
    );
}

async function userIdOf({ db, today }: Scope, employeeId: string): Promise<string> {
  const { userId, fullName, endDate } = await findOne(
    db
      .selectFrom('employees')
      .leftJoin('memberships', 'memberships.employeeId', 'employees.id')
      .select(['userId', 'fullName', 'endDate'])
      .where('employees.id', '=', employeeId),
  );
  if (!userId || (endDate && endDate < today)) throw delegationRefusals.cannotSignIn({ name: fullName });
  return userId;
}

async function approverOf(scope: Scope, employeeId: string | null): Promise<string> {
  if (employeeId && employeeId !== scope.actor.employeeId) {
    demand(scope, 'requests.manage');
    return userIdOf(scope, employeeId);
  }
  if (scope.actor.kind !== 'user') throw refusals.forbidden();
  return scope.actor.id;
}

const findDelegation = (scope: Scope, id: string) => findOne(delegationsOf(scope).where('delegations.id', '=', id));

const mayEdit = (scope: Scope, { fromUserId }: { fromUserId: string }) =>
  fromUserId === scope.actor.id || can(scope, 'requests.manage');

const describe = (delegation: Omit<Delegation, 'mayEdit'>) =>
  joinWordings([`${delegation.approverName} → ${delegation.delegateName}`, formatDateRange(delegation)]);

const delegated = { id: 'Persetujuan didelegasikan', en: 'Approvals have been delegated' };

/** Tells whichever of the two did not make the change, and notes it for the audit log. */
async function announce(scope: Scope, id: string): Promise<void> {
  const delegation = await findDelegation(scope, id);
  const body = describe(delegation);
  const told = [delegation.fromUserId, delegation.toUserId].filter((userId) => userId !== scope.actor.id);
  await notify(
    scope,
    told.map((userId) => ({ to: { userId }, title: delegated, body, link: '/approvals?tab=delegations' })),
  );
  audit(scope, { subject: body });
}

export const delegationHandlers = implement(requests, {
  async listDelegations(scope) {
    const all = await delegationsOf(scope).orderBy('fromDate').orderBy('approver.name').execute();
    return all.map((delegation) => ({ ...delegation, mayEdit: mayEdit(scope, delegation) }));
  },

  async createDelegation(scope, { approverId, delegateId, from, to }) {
    const fromUserId = await approverOf(scope, approverId);
    const toUserId = await userIdOf(scope, delegateId);
    if (fromUserId === toUserId) throw delegationRefusals.toSelf();
    if (to < scope.today) throw delegationRefusals.past();
    const { id } = await findOne(
      scope.db.insertInto('delegations').values({ fromUserId, toUserId, fromDate: from, toDate: to }).returning('id'),
    );
    await announce(scope, id);
    return { id };
  },

  async redateDelegation(scope, { id, from, to }) {
    if (!mayEdit(scope, await findDelegation(scope, id))) throw refusals.forbidden();
    if (to < scope.today) throw delegationRefusals.past();
    await scope.db.updateTable('delegations').set({ fromDate: from, toDate: to }).where('id', '=', id).execute();
    await announce(scope, id);
  },

  async deleteDelegation(scope, { id }) {
    audit(scope, { subject: describe(await findDelegation(scope, id)) });
    await scope.db.deleteFrom('delegations').where('id', '=', id).execute();
  },
});
