import { employeeLabels, employees, signInRefusals, type InvitationObstacle } from '@cloud-hr/contract/employees';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { isEmail } from '#modules/auth';
import { checkHrAdminRemains, dropMember, invite, relinkMember } from '#modules/companies';
import { audit, changesBetween, implement, pageFrom, type Scope } from '#pipeline';
import { inComingEmployment, type Leaving } from './coming-transfer';
import { profilesEdited } from './events';
import { employedDuring, lockEmployee } from './people';
import type { EmployeeRecord } from './tables';
import { checkVisible } from './visibility';

type Contact = Pick<EmployeeRecord, 'id' | 'fullName' | 'email' | 'phone'>;

const canReach = ({ services }: Scope, address: string) => isEmail(address) || services.sms !== null;

const invitationTo = (address: string, { id, fullName }: Contact) => ({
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

export async function inviteNewEmployee(scope: Scope, employee: Contact): Promise<void> {
  const address = employee.email ?? employee.phone;
  if (address && canReach(scope, address)) await invite(scope, [invitationTo(address, employee)]);
}

/** Every current employee, with the address that an invitation would go to and whatever stands in its way. */
async function findInvitees(scope: Scope) {
  const held = await signIns(scope).where('employeeId', 'is not', null).execute();
  const [byEmployee, byAddress] = [
    indexBy(held, ({ employeeId }) => employeeId),
    indexBy(held, ({ address }) => address),
  ];
  const current = await scope.db
    .selectFrom('employees')
    .select(['id', 'fullName', 'email', 'phone', 'endDate', 'leavingReason'])
    .where(employedDuring({ from: scope.today, to: FOREVER }))
    .orderBy('searchText')
    .execute();
  const wanting = groupBy(
    current.filter(({ id }) => !byEmployee.has(id)),
    ({ email, phone }) => email ?? phone,
  );

  function obstacleTo(address: string | null): InvitationObstacle | null {
    if (!address) return 'noAddress';
    if (byAddress.has(address) || wanting.get(address)?.length !== 1) return 'addressTaken';
    return canReach(scope, address) ? null : 'noSms';
  }

  return current.map((employee) => {
    const signIn = byEmployee.get(employee.id);
    const address = signIn?.address ?? employee.email ?? employee.phone;
    return { ...employee, address, isInvited: Boolean(signIn), obstacle: signIn ? null : obstacleTo(address) };
  });
}

function auditAddress(scope: Scope, { id, fullName }: Contact, before: string | null, address: string): void {
  const changes = changesBetween({ address: before }, { address }, { address: employeeLabels.signInAddress });
  audit(scope, { subject: fullName, employeeId: id, changes });
}

/** A mistyped address must not keep the employment that is coming. An address that the new company chose stays. */
function forwardAddress(scope: Scope, employee: Contact & Leaving, before: string | null, address: string) {
  return inComingEmployment(scope, employee, async (there, id) => {
    if ((await signInAddressOf(there, id)) !== before) return;
    await relinkMember(there, id, null);
    await invite(there, [invitationTo(address, { ...employee, id })]);
    await checkHrAdminRemains(there);
    auditAddress(there, { ...employee, id }, before, address);
  });
}

/** Invites those named, or else all who are not yet invited. Whoever cannot be reached is skipped, not refused. */
async function inviteEmployees(scope: Scope, employeeIds?: readonly string[]) {
  const named = employeeIds && new Set(employeeIds);
  const chosen = (await findInvitees(scope)).filter(({ id, isInvited }) => named?.has(id) ?? !isInvited);
  const invitations = chosen.flatMap(({ address, obstacle, ...employee }) =>
    address && !obstacle ? [invitationTo(address, employee)] : [],
  );
  await invite(scope, invitations);
  for (const { name, employeeId, address } of invitations)
    audit(scope, {
      subject: name,
      employeeId,
      changes: [{ field: employeeLabels.signInAddress, from: null, to: address }],
    });
  for (const { address, obstacle, isInvited, ...employee } of chosen)
    if (address && !obstacle && !isInvited) await forwardAddress(scope, employee, null, address);
  return { invited: invitations.length, skipped: (named?.size ?? chosen.length) - invitations.length };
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
  async listUninvited(scope, paging) {
    const all = (await findInvitees(scope)).filter(({ isInvited }) => !isInvited);
    const page = pageFrom(all, paging);
    return { ...page, ready: all.filter(({ obstacle }) => !obstacle).length };
  },

  async invite(scope, { employeeIds }) {
    await checkVisible(scope, 'job', employeeIds ?? []);
    return inviteEmployees(scope, employeeIds);
  },

  async setSignInAddress(scope, { id, address }) {
    if (!canReach(scope, address)) throw signInRefusals.noSms();
    const employee = await lockEmployee(scope, id);
    const before = await signInAddressOf(scope, id);
    if (before !== address) {
      // Roles left on the old address would outlast the employment. Only an admin who typed their own keeps them.
      await (id === scope.actor.employeeId ? relinkMember(scope, id, null) : dropMember(scope, id));
      await correctContact(scope, employee, before, address);
      await forwardAddress(scope, employee, before, address);
    }
    await invite(scope, [invitationTo(address, employee)]);
    await checkHrAdminRemains(scope);
    auditAddress(scope, employee, before, address);
  },
});
