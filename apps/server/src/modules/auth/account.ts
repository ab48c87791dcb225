import { auth, authRefusals } from '@cloud-hr/contract/auth';
import { findOne, implement, limitFailures, setSessionCookie, type AccountScope } from '#pipeline';
import { limitsOn } from './limits';
import { listMemberships } from './memberships';
import { hashPassword, isPassword } from './passwords';
import { endOtherSessions, renewSession } from './sessions';

export const ownUser = ({ db, userId }: AccountScope) =>
  findOne(db.selectFrom('users').selectAll().where('id', '=', userId));

/** A device left signed in must not be enough to lock its owner out. */
export async function checkCurrentPassword(scope: AccountScope, currentPassword: string | null): Promise<void> {
  const user = await ownUser(scope);
  await limitFailures(scope, limitsOn('password', user.address, scope.caller), async () => {
    const isOwner = user.passwordHash === null || (await isPassword(currentPassword ?? '', user.passwordHash));
    if (!isOwner) throw authRefusals.wrongCurrentPassword();
  });
}

export const accountHandlers = implement(auth, {
  async me(scope) {
    const user = await ownUser(scope);
    return {
      ...user,
      hasPassword: user.passwordHash !== null,
      sessionExpiresAt: await renewSession(scope),
      memberships: await listMemberships(scope),
    };
  },

  async updateMe({ db, userId }, changes) {
    await db.updateTable('users').set(changes).where('id', '=', userId).execute();
  },

  async changePassword(scope, { currentPassword, password }) {
    await checkCurrentPassword(scope, currentPassword);
    const passwordHash = await hashPassword(password);
    await scope.services.database.transaction(async (db) => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', scope.userId).execute();
      await endOtherSessions({ ...scope, db });
    });
  },

  async signOut(scope) {
    await scope.db.deleteFrom('sessions').where('id', '=', scope.sessionId).execute();
    setSessionCookie(scope, null);
  },
});
