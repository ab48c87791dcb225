import { auth, authRefusals, type Session, type SessionCarrier } from '@cloud-hr/contract/auth';
import { countAttempt, implement, limitFailures, type PublicScope } from '#pipeline';
import type { Db } from '#platform/database';
import { sendCode, spendCode } from './codes';
import { limitsOn } from './limits';
import { hashPassword, isPassword } from './passwords';
import { passSecondStep } from './second-step';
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

interface Arrival {
  address: string;
  secondCode: string | null;
  sessionIn: SessionCarrier;
}

/** The one way to a session. What the first step changes is undone unless the second succeeds too. */
async function signIn(
  scope: PublicScope,
  firstFactor: 'password' | 'code',
  { address, secondCode, sessionIn }: Arrival,
  firstStep: (db: Db) => Promise<{ id: string }>,
): Promise<Session> {
  const bothSteps = async (db: Db) => {
    const user = await firstStep(db);
    await passSecondStep({ ...scope, db }, user.id, secondCode);
    return openSession({ ...scope, db }, user.id, sessionIn);
  };
  const session = await limitFailures(scope, limitsOn(firstFactor, address, scope.caller), () =>
    scope.services.database.transaction(bothSteps).catch((error: unknown) => {
      // Being asked for the second code is not a wrong guess.
      if (!authRefusals.secondStepNeeded.matches(error)) throw error;
    }),
  );
  if (!session) throw authRefusals.secondStepNeeded();
  return session;
}

/** A code proves the address, whatever it was asked for. */
function signInByCode(
  scope: PublicScope,
  proof: Arrival & { code: string; password?: string },
  userOf: (db: Db, address: string) => Promise<{ id: string } | undefined> = findUser,
): Promise<Session> {
  return signIn(scope, 'code', proof, async (db) => {
    await spendCode({ ...scope, db }, proof.address, proof.code);
    const user = await userOf(db, proof.address);
    if (!user) throw authRefusals.wrongCode();
    if (proof.password) await replacePassword(db, user.id, proof.password);
    return user;
  });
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

  signIn: (scope, proof) =>
    signIn(scope, 'password', proof, async (db) => {
      const user = await findUser(db, proof.address);
      if (!(await isPassword(proof.password, user?.passwordHash)) || !user) throw authRefusals.wrongCredentials();
      return user;
    }),

  signInWithCode: (scope, proof) => signInByCode(scope, proof),

  resetPassword: (scope, proof) => signInByCode(scope, proof),
});
