import { authRefusals, RECOVERY_CODE_DIGITS } from '@cloud-hr/contract/auth';
import { TOTP } from 'otpauth';
import type { BaseScope } from '#pipeline';
import { hashToken, randomDigits, unseal } from '#platform/secrets';

const RECOVERY_CODES = 10;
const GROUP_DIGITS = 5;

interface Authenticator {
  userId: string;
  sealedSecret: Buffer;
}

export const authenticatorOf = ({ db }: BaseScope, userId: string) =>
  db.selectFrom('authenticators').selectAll().where('userId', '=', userId);

// Not keyed with the server's secret, so that these still open an account if that secret is lost.
const hashRecoveryCode = (userId: string, digits: string) => hashToken(`${userId} ${digits}`);

/** Replaces any earlier ones. */
export async function issueRecoveryCodes({ db }: BaseScope, userId: string): Promise<{ recoveryCodes: string[] }> {
  const newGroups = () => Array.from({ length: RECOVERY_CODE_DIGITS / GROUP_DIGITS }, () => randomDigits(GROUP_DIGITS));
  const codes = Array.from({ length: RECOVERY_CODES }, newGroups);
  await db.deleteFrom('recoveryCodes').where('userId', '=', userId).execute();
  await db
    .insertInto('recoveryCodes')
    .values(codes.map((groups) => ({ userId, codeHash: hashRecoveryCode(userId, groups.join('')) })))
    .execute();
  return { recoveryCodes: codes.map((groups) => groups.join('-')) };
}

async function spendRecoveryCode({ db }: BaseScope, { userId }: Authenticator, code: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('recoveryCodes')
    .where('userId', '=', userId)
    .where('codeHash', '=', hashRecoveryCode(userId, code))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

/** The codes before and after the current one are taken too, for a phone whose clock is a little off. */
async function spendAppCode(scope: BaseScope, { userId, sealedSecret }: Authenticator, code: string): Promise<boolean> {
  const secret = unseal(scope.services.settings.APP_SECRET, sealedSecret);
  const timestamp = Date.parse(scope.now);
  const drift = secret === null ? null : new TOTP({ secret }).validate({ token: code, timestamp, window: 1 });
  if (drift === null) return false;
  const lastStep = TOTP.counter({ timestamp }) + drift;
  const { numUpdatedRows } = await scope.db
    .updateTable('authenticators')
    .set({ lastStep })
    .where('userId', '=', userId)
    .where('lastStep', '<', lastStep)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

export async function spendSecondCode(scope: BaseScope, authenticator: Authenticator, code: string): Promise<void> {
  const spend = code.length === RECOVERY_CODE_DIGITS ? spendRecoveryCode : spendAppCode;
  if (!(await spend(scope, authenticator, code))) throw authRefusals.wrongSecondCode();
}

/** Lets through someone who has no two-step sign-in, or who gives a good code. */
export async function passSecondStep(scope: BaseScope, userId: string, code: string | null): Promise<void> {
  const authenticator = await authenticatorOf(scope, userId).executeTakeFirst();
  if (!authenticator?.confirmedAt) return;
  if (code === null) throw authRefusals.secondStepNeeded();
  await spendSecondCode(scope, authenticator, code);
}
