import { auth, authRefusals, type Session, type SessionCarrier } from '@cloud-hr/contract/auth';
import { countAttempt, implement, limitFailures, type PublicScope } from '#pipeline';
import type { Db } from '#platform/database';
import { sendCode, spendCode } from './codes';
import { limitsOn } from './limits';
import { hashPassword, isPassword } from './passwords';
import { openSession } from './sessions';

const findUser = (db: Db, address: string) =>
  db.selectFrom('users').select(['id', 'passwordHash']).where('address', '=', address).executeTakeFirst();

function checkRegistrationOpen({ services }: PublicScope): void {
  if (services.settings.REGISTRATION === 'closed') throw authRefusals.registrationClosed();
}

/** Whoever knew the old password is signed out. */
async function replacePassword(db: Db, userId: string, password: string): Promise<void> {
  await db
    .updateTable('users')
    .set({ passwordHash: await hashPassword(password) })
    .where('id', '=', userId)
    .execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

/** A code proves the address, whatever it was asked for. It is spent only if the whole sign-in succeeds. */
function signInByCode(
  scope: PublicScope,
  proof: { address: string; code: string; password?: string; sessionIn: SessionCarrier },
  userOf: (db: Db, address: string) => Promise<{ id: string } | undefined> = findUser,
): Promise<Session> {
  return limitFailures(scope, limitsOn('code', proof.address, scope.caller), () =>
    scope.services.database.transaction(async (db) => {
      await spendCode({ ...scope, db }, proof.address, proof.code);
      const user = await userOf(db, proof.address);
      if (!user) throw authRefusals.wrongCode();
      if (proof.password) await replacePassword(db, user.id, proof.password);
      return openSession({ ...scope, db }, user.id, proof.sessionIn);
    }),
  );
}

export const signInHandlers = implement(auth, {
  async requestCode(scope, request) {
    if (request.toRegister) checkRegistrationOpen(scope);
    for (const limit of limitsOn('sendCode', request.address, scope.caller)) await countAttempt(scope, limit);
    await sendCode.enqueue(scope, [request]);
  },

  register(scope, { name, language, ...proof }) {
    checkRegistrationOpen(scope);
    // Someone who was invited already has an account, and registering completes it.
    return signInByCode(scope, proof, (db, address) =>
      db
        .insertInto('users')
        .values({ address, name, language, createdAt: scope.now })
        .onConflict((conflict) => conflict.column('address').doUpdateSet({ name, language }))
        .returning('id')
        .executeTakeFirst(),
    );
  },

  signIn: (scope, { address, password, sessionIn }) =>
    limitFailures(scope, limitsOn('password', address, scope.caller), async () => {
      const user = await findUser(scope.db, address);
      if (!(await isPassword(password, user?.passwordHash)) || !user) throw authRefusals.wrongCredentials();
      return openSession(scope, user.id, sessionIn);
    }),

  signInWithCode: (scope, proof) => signInByCode(scope, proof),

  resetPassword: (scope, proof) => signInByCode(scope, proof),
});
