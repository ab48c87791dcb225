import { authRefusals, CODE_MINUTES } from '@cloud-hr/contract/auth';
import type { Language, Texts } from '@cloud-hr/rules/text';
import { addMinutes } from '@cloud-hr/rules/time';
import { defineTask, type BaseScope, type Services } from '#pipeline';
import { hashWithSecret, randomDigits } from '#platform/secrets';
import { isEmail, sendMessage } from './messages';

const text = {
  subject: { id: 'Kode Cloud HR Anda', en: 'Your Cloud HR code' },
  body: (code: string) => ({
    id: `Kode Cloud HR Anda: ${code}. Berlaku ${CODE_MINUTES} menit. Jangan berikan kepada siapa pun.`,
    en: `Your Cloud HR code: ${code}. It works for ${CODE_MINUTES} minutes. Do not share it with anyone.`,
  }),
} satisfies Texts;

const hashCode = ({ settings }: Services, address: string, code: string) =>
  hashWithSecret(settings.APP_SECRET, `${address} ${code}`);

/** The code is made here, so that it never rests in the job queue. A new one replaces the last. */
export const sendCode = defineTask(
  'auth.sendCode',
  async (services, request: { address: string; toRegister: boolean; language: Language }) => {
    const { address, toRegister, language } = request;
    const { db } = services.database;
    const user = await db.selectFrom('users').select('id').where('address', '=', address).executeTakeFirst();
    // Only an e-mail address can register, so a stranger cannot run up the SMS bill.
    if (!user && !(toRegister && isEmail(address))) return;

    const code = randomDigits(6);
    const stored = {
      codeHash: hashCode(services, address, code),
      expiresAt: addMinutes(services.clock.now(), CODE_MINUTES),
    };
    await db
      .insertInto('signInCodes')
      .values({ address, ...stored })
      .onConflict((conflict) => conflict.column('address').doUpdateSet(stored))
      .execute();
    await sendMessage(services, {
      to: address,
      subject: text.subject[language],
      text: text.body(code)[language],
      code,
    });
  },
  'urgent',
);

export async function spendCode({ services, db, now }: BaseScope, address: string, code: string): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('address', '=', address)
    .where('codeHash', '=', hashCode(services, address, code))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw authRefusals.wrongCode();
}
