import { auth, authRefusals } from '@cloud-hr/contract/auth';
import { findOne, implement, limitFailures, setSessionCookie, type AccountScope } from '#pipeline';
import { limitsOn } from './limits';
import { listMemberships } from './memberships';
import { hashPassword, isPassword } from './passwords';
import { renewSession } from './sessions';

const ownUser = ({ db, userId }: AccountScope) => findOne(db.selectFrom('users').selectAll().where('id', '=', userId));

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
    const user = await ownUser(scope);
    await limitFailures(scope, limitsOn('password', user.address, scope.caller), async () => {
      const isOwner = user.passwordHash === null || (await isPassword(currentPassword ?? '', user.passwordHash));
      if (!isOwner) throw authRefusals.wrongCurrentPassword();
    });
    const passwordHash = await hashPassword(password);
    await scope.services.database.transaction(async (db) => {
      await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
      await db.deleteFrom('sessions').where('userId', '=', user.id).where('id', '<>', scope.sessionId).execute();
    });
  },

  async signOut(scope) {
    await scope.db.deleteFrom('sessions').where('id', '=', scope.sessionId).execute();
    setSessionCookie(scope, null);
  },
});
