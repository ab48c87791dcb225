import { idsOf, indexBy } from '@cloud-hr/rules/lists';
import type { Texts } from '@cloud-hr/rules/text';
import { isEmail, sendMessageLater } from '#modules/auth';
import { findCompany } from '#modules/companies';
import { notify } from '#modules/notifications';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { signIns } from './sign-in';
import type { EmployeeRecord } from './tables';

const text = {
  bankChanged: { id: 'Rekening gaji Anda diubah', en: 'Your salary account was changed' },
  bankChangedBy: (actor: string, company: string) => ({
    id: `${actor} mengubah rekening gaji Anda di ${company}. Jika Anda tidak memintanya, segera hubungi HR.`,
    en: `${actor} changed your salary account at ${company}. If you did not ask for this, tell HR at once.`,
  }),
} satisfies Texts;

/** This guards against diverted pay, so it also reaches those whom notifications do not mail. */
export async function tellOfBankChanges(scope: Scope, people: readonly EmployeeRecord[]): Promise<void> {
  const ids = idsOf(people);
  const body = text.bankChangedBy(scope.actor.name, (await findCompany(scope)).name);
  await notify(
    scope,
    ids.map((employeeId) => ({ to: { employeeId }, title: text.bankChanged, body, link: '/profile?tab=bank' })),
  );
  const signInOf = indexBy(await signIns(scope).where(isAnyOf('employeeId', ids)).execute(), (row) => row.employeeId);
  const messages = people.flatMap(({ id, email, phone }) => {
    const signInAddress = signInOf.get(id)?.address;
    const to = signInAddress && isEmail(signInAddress) ? null : (signInAddress ?? email ?? phone);
    return to ? { to, subject: text.bankChanged.id, text: body.id } : [];
  });
  await sendMessageLater.enqueue(scope, messages);
}
