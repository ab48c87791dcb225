import { employeeLabels, employees, signInRefusals } from '@cloud-hr/contract/employees';
import { sql } from 'kysely';
import { isEmail } from '#modules/auth';
import { checkHrAdminRemains, dropMember, invite, relinkMember } from '#modules/companies';
import { audit, changesBetween, implement, type Scope } from '#pipeline';
import { inComingEmployment, type Leaving } from './coming-transfer';
import { profilesEdited } from './events';
import { lockEmployee } from './people';
import type { EmployeeRecord } from './tables';

export type Invitee = Pick<EmployeeRecord, 'id' | 'fullName'>;

export const canReach = ({ services }: Scope, address: string) => isEmail(address) || services.sms !== null;

export const invitationTo = (address: string, { id, fullName }: Invitee) => ({
  address,
  name: fullName,
  employeeId: id,
  roles: [],
});

export const signIns = ({ db }: Scope) =>
  db.selectFrom('memberships').innerJoin('users', 'users.id', 'userId').select(['employeeId', 'address']);

export async function signInAddressOf(scope: Scope, employeeId: string): Promise<string | null> {
  return (await signIns(scope).where('employeeId', '=', employeeId).executeTakeFirst())?.address ?? null;
}

export function auditAddress(
  scope: Scope,
  { id, fullName }: Invitee,
  before: string | null,
  address: string | null,
): void {
  const changes = changesBetween({ address: before }, { address }, { address: employeeLabels.signInAddress });
  audit(scope, { subject: fullName, employeeId: id, changes });
}

function unlink(scope: Scope, employeeId: string, { keepsRoles }: { keepsRoles: boolean }): Promise<void> {
  return keepsRoles ? relinkMember(scope, employeeId, null) : dropMember(scope, employeeId);
}

async function isHrAdminIn({ db, actor, companyId, today }: Scope): Promise<boolean> {
  const membership = db
    .selectFrom('memberships')
    .select('userId')
    .where(({ and }) => and({ companyId, userId: actor.id }))
    .where(sql<boolean>`'hrAdmin' = any(roles_on(memberships, ${today}))`);
  return Boolean(await membership.executeTakeFirst());
}

/**
 * A mistyped address must not keep the employment that is coming, but only the new company's own admins let anyone in
 * there or take a role away. An address that it chose stays.
 */
export function forwardAddress(scope: Scope, employee: Invitee & Leaving, before: string | null, address: string) {
  return inComingEmployment(scope, employee, async (there, id) => {
    if ((await signInAddressOf(there, id)) !== before) return;
    const mayInvite = await isHrAdminIn(there);
    if (!mayInvite && !before) return;
    await unlink(there, id, { keepsRoles: !mayInvite || employee.id === scope.actor.employeeId });
    if (mayInvite) await invite(there, [invitationTo(address, { ...employee, id })]);
    await checkHrAdminRemains(there);
    auditAddress(there, { ...employee, id }, before, mayInvite ? address : null);
  });
}

/** An address that was mistyped for the sign-in was mistyped among the contact details too. */
async function correctContact(scope: Scope, employee: EmployeeRecord, wrong: string | null, right: string) {
  const column = isEmail(right) ? 'email' : 'phone';
  if (employee[column] !== null && employee[column] !== wrong) return;
  await scope.db
    .updateTable('employees')
    .set({ [column]: right, revision: employee.revision + 1, updatedAt: scope.now })
    .where('id', '=', employee.id)
    .execute();
  await profilesEdited.emit(scope, [{ before: employee, after: { ...employee, [column]: right } }]);
}

export const signInHandlers = implement(employees, {
  async setSignInAddress(scope, { id, address }) {
    if (!canReach(scope, address)) throw signInRefusals.noSms();
    const employee = await lockEmployee(scope, id);
    const before = await signInAddressOf(scope, id);
    if (before !== address) {
      // Roles left on the old address would outlast the employment. Only an admin who typed their own keeps them.
      await unlink(scope, id, { keepsRoles: id === scope.actor.employeeId });
      await correctContact(scope, employee, before, address);
      await forwardAddress(scope, employee, before, address);
    }
    await invite(scope, [invitationTo(address, employee)]);
    await checkHrAdminRemains(scope);
    auditAddress(scope, employee, before, address);
  },
});
