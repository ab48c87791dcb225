import { employees } from '@cloud-hr/contract/employees';
import type { Texts } from '@cloud-hr/rules/text';
import type { Updateable } from 'kysely';
import { isEmail, sendMessageLater } from '#modules/auth';
import { findCompany, renameMember } from '#modules/companies';
import { notify } from '#modules/notifications';
import { audit, changesBetween, implement, ownEmployeeId, updateRecord, type Scope } from '#pipeline';
import { json, type Tables } from '#platform/database';
import { auditedFields } from './audited';
import { checkBank, checkDates } from './checks';
import { employeesChanged } from './events';
import { lockEmployee } from './people';
import { signInAddressOf } from './sign-in';
import type { EmployeeRecord } from './tables';

const text = {
  bankChanged: { id: 'Rekening gaji Anda diubah', en: 'Your salary account was changed' },
  bankChangedBy: (actor: string, company: string) => ({
    id: `${actor} mengubah rekening gaji Anda di ${company}. Jika Anda tidak memintanya, segera hubungi HR.`,
    en: `${actor} changed your salary account at ${company}. If you did not ask for this, tell HR at once.`,
  }),
} satisfies Texts;

type Edit = Updateable<Tables['employees']> & { id: string; revision: number };

/** Saves and audits one part of the record. `afterwards` runs only if something changed, and may refuse. */
async function edit(scope: Scope, values: Edit, afterwards?: (employee: EmployeeRecord) => unknown): Promise<void> {
  const before = await updateRecord(scope, 'employees', { ...values, updatedAt: scope.now });
  const after = await lockEmployee(scope, values.id);
  const changes = changesBetween<Partial<EmployeeRecord>>(before, after, auditedFields);
  audit(scope, { subject: after.fullName, employeeId: after.id, changes });
  if (changes.length === 0) return;
  await afterwards?.(after);
  await employeesChanged.emit(scope, { employeeIds: [after.id] });
}

/** This guards against diverted pay, so it also reaches those whom notifications do not mail. */
async function tellOfBankChange(scope: Scope, { id, email, phone }: EmployeeRecord): Promise<void> {
  const body = text.bankChangedBy(scope.actor.name, (await findCompany(scope)).name);
  await notify(scope, [{ to: { employeeId: id }, title: text.bankChanged, body, link: '/profile?tab=bank' }]);
  const signInAddress = await signInAddressOf(scope, id);
  if (signInAddress && isEmail(signInAddress)) return;
  const to = signInAddress ?? email ?? phone;
  if (to) await sendMessageLater.enqueue(scope, [{ to, subject: text.bankChanged.id, text: body.id }]);
}

export const editingHandlers = implement(employees, {
  updatePersonal: (scope, personal) => edit(scope, personal, ({ id, fullName }) => renameMember(scope, id, fullName)),

  updateContact: (scope, contact) => edit(scope, contact),

  updateOwnContact: (scope, contact) => edit(scope, { ...contact, id: ownEmployeeId(scope) }),

  updateFamily: (scope, family) => edit(scope, { ...family, dependants: json(family.dependants) }),

  async updateEmployment(scope, employment) {
    const { joinDate } = await lockEmployee(scope, employment.id);
    await edit(scope, { ...employment, serviceDate: employment.serviceDate ?? joinDate }, checkDates);
  },

  updatePay: (scope, pay) => edit(scope, pay),

  updateBank(scope, account) {
    checkBank(account.bankBic);
    return edit(scope, account, (employee) => tellOfBankChange(scope, employee));
  },

  updateTax: (scope, tax) =>
    edit(scope, { ...tax, treatyRate: tax.taxTreatment === 'nonResident' ? tax.treatyRate : null }),

  updateBpjs: (scope, bpjs) => edit(scope, { ...bpjs, bpjsEnrolment: json(bpjs.bpjsEnrolment) }),
});
