import { auth, authRefusals } from '@cloud-hr/contract/auth';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { TOTP } from 'otpauth';
import { findOne, implement, limitFailures, type AccountScope } from '#pipeline';
import { seal } from '#platform/secrets';
import { checkCurrentPassword, ownUser } from './account';
import { limitsOn } from './limits';
import { sendMessageLater } from './messages';
import { authenticatorOf, issueRecoveryCodes, spendSecondCode } from './second-step';
import { endOtherSessions } from './sessions';

const text = {
  turnedOn: {
    id: 'Verifikasi dua langkah Cloud HR Anda diaktifkan',
    en: 'Your Cloud HR two-step sign-in was turned on',
  },
  turnedOff: {
    id: 'Verifikasi dua langkah Cloud HR Anda dimatikan',
    en: 'Your Cloud HR two-step sign-in was turned off',
  },
  ifNotYou: {
    id: 'Jika bukan Anda yang melakukannya, segera hubungi HR Anda.',
    en: 'If this was not you, tell your HR at once.',
  },
} satisfies Texts;

async function tellOwner(scope: AccountScope, news: Phrase): Promise<void> {
  const { address, language } = await ownUser(scope);
  await sendMessageLater.enqueue(scope, [
    { to: address, subject: news[language], text: `${news[language]}. ${text.ifNotYou[language]}` },
  ]);
}

/** Makes a change that needs a good code, in one transaction with spending it. Wrong codes count as at sign-in. */
async function withSecondCode<Result>(
  account: AccountScope,
  { secondCode, isSettingUp = false }: { secondCode: string; isSettingUp?: boolean },
  change: (scope: AccountScope) => Promise<Result>,
): Promise<Result> {
  const { address } = await ownUser(account);
  return limitFailures(account, limitsOn('code', address, account.caller), () =>
    account.services.database.transaction(async (db) => {
      const scope = { ...account, db };
      const authenticator = authenticatorOf(scope, scope.userId).where(
        'confirmedAt',
        isSettingUp ? 'is' : 'is not',
        null,
      );
      await spendSecondCode(scope, await findOne(authenticator.forUpdate()), secondCode);
      return change(scope);
    }),
  );
}

export const twoStepHandlers = implement(auth, {
  async getTwoStep(scope) {
    const authenticator = await authenticatorOf(scope, scope.userId).executeTakeFirst();
    const left = await scope.db
      .selectFrom('recoveryCodes')
      .select('userId')
      .where('userId', '=', scope.userId)
      .execute();
    return { isOn: Boolean(authenticator?.confirmedAt), recoveryCodesLeft: left.length };
  },

  async beginTwoStep(scope) {
    const totp = new TOTP({ issuer: 'Cloud HR', label: (await ownUser(scope)).address });
    const sealedSecret = seal(scope.services.settings.APP_SECRET, totp.secret.base32);
    await scope.db
      .insertInto('authenticators')
      .values({ userId: scope.userId, sealedSecret })
      .onConflict((conflict) =>
        conflict.column('userId').doUpdateSet({ sealedSecret }).where('authenticators.confirmedAt', 'is', null),
      )
      .returning('userId')
      .executeTakeFirstOrThrow(() => authRefusals.twoStepAlreadyOn());
    return { secret: totp.secret.base32, uri: totp.toString() };
  },

  async confirmTwoStep(account, { currentPassword, secondCode }) {
    await checkCurrentPassword(account, currentPassword);
    return withSecondCode(account, { secondCode, isSettingUp: true }, async (scope) => {
      const { db, userId, now } = scope;
      await db.updateTable('authenticators').set({ confirmedAt: now }).where('userId', '=', userId).execute();
      // From here on, every session of this user has passed the second step.
      await endOtherSessions(scope);
      await tellOwner(scope, text.turnedOn);
      return issueRecoveryCodes(scope, userId);
    });
  },

  renewRecoveryCodes: (account, proof) =>
    withSecondCode(account, proof, (scope) => issueRecoveryCodes(scope, scope.userId)),

  endTwoStep: (account, proof) =>
    withSecondCode(account, proof, async (scope) => {
      await scope.db.deleteFrom('authenticators').where('userId', '=', scope.userId).execute();
      await tellOwner(scope, text.turnedOff);
    }),
});
