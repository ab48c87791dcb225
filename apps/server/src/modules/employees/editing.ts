import { employees } from '@cloud-hr/contract/employees';
import type { Updateable } from 'kysely';
import { renameMembers } from '#modules/companies';
import { audit, changesBetween, implement, ownEmployeeId, updateRecord, type Scope } from '#pipeline';
import { json, type Tables } from '#platform/database';
import { auditedFields } from './audited';
import { tellOfBankChanges } from './bank-notices';
import { checkBank, checkDates } from './checks';
import { employeesChanged, profilesEdited, type ProfileEdit } from './events';
import { lockEmployee } from './people';
import type { EmployeeRecord } from './tables';

type Edit = Updateable<Tables['employees']> & Pick<ProfileEdit, 'treatmentFrom'> & { id: string; revision: number };

/** Saves and audits one part of the record. `afterwards` runs only if something changed, and may refuse. */
async function edit(
  scope: Scope,
  { treatmentFrom, ...values }: Edit,
  afterwards?: (employee: EmployeeRecord) => unknown,
): Promise<void> {
  const before = await updateRecord(scope, 'employees', { ...values, updatedAt: scope.now });
  const after = await lockEmployee(scope, values.id);
  const changes = changesBetween<Partial<EmployeeRecord>>(before, after, auditedFields);
  audit(scope, { subject: after.fullName, employeeId: after.id, changes });
  if (changes.length === 0 && !treatmentFrom) return;
  await afterwards?.(after);
  await profilesEdited.emit(scope, [{ before, after, treatmentFrom }]);
  await employeesChanged.emit(scope, { employeeIds: [after.id] });
}

export const editingHandlers = implement(employees, {
  updatePersonal: (scope, personal) => edit(scope, personal, (employee) => renameMembers(scope, [employee])),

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
    return edit(scope, account, (employee) => tellOfBankChanges(scope, [employee]));
  },

  updateTax: (scope, tax) => edit(scope, tax),

  updateBpjs: (scope, bpjs) => edit(scope, { ...bpjs, bpjsEnrolment: json(bpjs.bpjsEnrolment) }),
});
