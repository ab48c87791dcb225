import { auth, authRefusals, signInPolicyLabels } from '@cloud-hr/contract/auth';
import { sql } from 'kysely';
import { audit, changesBetween, implement, type Scope } from '#pipeline';
import { authenticatorOf } from './second-step';

const ADMIN_ROLES = ['hrAdmin', 'payrollAdmin'];

async function findPolicy({ db }: Scope) {
  const policy = await db.selectFrom('signInPolicies').select('adminsNeedTwoStep').executeTakeFirst();
  return policy ?? { adminsNeedTwoStep: false };
}

function listAdmins({ db, today }: Scope) {
  return db
    .selectFrom('memberships')
    .leftJoin('authenticators', 'authenticators.userId', 'memberships.userId')
    .select(['id', 'name', 'roles', sql<boolean>`confirmed_at is not null`.as('hasTwoStep')])
    .where(sql<boolean>`roles && ${ADMIN_ROLES} and roles_on(memberships, ${today}) && ${ADMIN_ROLES}`)
    .orderBy('name')
    .execute();
}

export const policyHandlers = implement(auth, {
  getSignInPolicy: async (scope) => ({ ...(await findPolicy(scope)), admins: await listAdmins(scope) }),

  async setSignInPolicy(scope, policy) {
    const own = await authenticatorOf(scope, scope.actor.id).executeTakeFirst();
    if (policy.adminsNeedTwoStep && !own?.confirmedAt) throw authRefusals.ownTwoStepFirst();
    audit(scope, { changes: changesBetween(await findPolicy(scope), policy, signInPolicyLabels) });
    await scope.db
      .insertInto('signInPolicies')
      .values(policy)
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(policy))
      .execute();
  },
});
