import type { Session, SessionCarrier } from '@cloud-hr/contract/auth';
import { addMinutes, MINUTES_PER_DAY, type Instant } from '@cloud-hr/rules/time';
import { defineDailyTask, setSessionCookie, type AccountScope, type BaseScope, type PublicScope } from '#pipeline';
import { hashToken, randomToken } from '#platform/secrets';
import { deviceOf } from './devices';

const expiryFrom = ({ services, now }: BaseScope): Instant =>
  addMinutes(now, services.settings.SESSION_DAYS * MINUTES_PER_DAY);

export async function openSession(scope: PublicScope, userId: string, carrier: SessionCarrier): Promise<Session> {
  const token = randomToken();
  const expiresAt = expiryFrom(scope);
  await scope.db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashToken(token),
      device: deviceOf(scope.caller),
      ip: scope.caller.ip,
      createdAt: scope.now,
      expiresAt,
    })
    .execute();
  if (carrier === 'token') return { token, expiresAt };
  setSessionCookie(scope, token);
  return { token: null, expiresAt };
}

/** Someone who opens the app every day is never signed out at the factory gate. */
export async function renewSession(scope: AccountScope): Promise<Instant> {
  const expiresAt = expiryFrom(scope);
  await scope.db
    .updateTable('sessions')
    .set({ expiresAt, lastSeenAt: scope.now, ip: scope.caller.ip })
    .where('id', '=', scope.sessionId)
    .execute();
  return expiresAt;
}

export async function endOtherSessions({ db, userId, sessionId }: AccountScope): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', '<>', sessionId).execute();
}

export const forgetExpired = defineDailyTask('auth.forgetExpired', async ({ database: { db }, clock }) => {
  await db.deleteFrom('sessions').where('expiresAt', '<', clock.now()).execute();
  await db.deleteFrom('signInCodes').where('expiresAt', '<', clock.now()).execute();
  await db.deleteFrom('attempts').where('resetsAt', '<', clock.now()).execute();
});
