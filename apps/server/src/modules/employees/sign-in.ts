import { employeeLabels, employees, signInRefusals, type InvitationObstacle } from '@cloud-hr/contract/employees';
import { groupBy } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { isEmail } from '#modules/auth';
import { checkHrAdminRemains, dropMember, invite, relinkMember } from '#modules/companies';
import { audit, changesBetween, implement, pageFrom, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { inComingEmployment, type Leaving } from './coming-transfer';
import { profilesEdited } from './events';
import { employedDuring, lockEmployee } from './people';
import type { EmployeeRecord } from './tables';
import { checkVisible } from './visibility';

type Invitee = Pick<EmployeeRecord, 'id' | 'fullName'>;

const canReach = ({ services }: Scope, address: string) => isEmail(address) || services.sms !== null;

const invitationTo = (address: string, { id, fullName }: Invitee) => ({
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

export async function inviteNewEmployee(
  scope: Scope,
  employee: Invitee & Pick<EmployeeRecord, 'email' | 'phone'>,
): Promise<void> {
  const address = employee.email ?? employee.phone;
  if (address && canReach(scope, address)) await invite(scope, [invitationTo(address, employee)]);
}

const currentEmployees = ({ db, today }: Scope) =>
  db
    .selectFrom('employees')
    .select(['employees.id', 'fullName', 'endDate', 'leavingReason'])
    .where(employedDuring({ from: today, to: FOREVER }));

/** Each with the address that an invitation would go to, and whatever stands in its way. */
async function findUninvited(scope: Scope) {
  const held = signIns(scope).where('employeeId', 'is not', null).clearSelect().select('address');
  const uninvited = await currentEmployees(scope)
    .select([
      sql<string | null>`coalesce(email, phone)`.as('address'),
      sql<boolean | null>`coalesce(email, phone) in ${held}`.as('isHeld'),
    ])
    .where(sql<boolean>`id not in (select employee_id from memberships where employee_id is not null)`)
    .orderBy('searchText')
    .orderBy('id')
    .execute();
  const wanting = groupBy(uninvited, ({ address }) => address);

  function obstacleTo({ address, isHeld }: (typeof uninvited)[number]): InvitationObstacle | null {
    if (!address) return 'noAddress';
    if (isHeld || wanting.get(address)?.length !== 1) return 'addressTaken';
    return canReach(scope, address) ? null : 'noSms';
  }
  return { uninvited, obstacleTo };
}

/** The address is null for anyone who has no sign-in. */
function findInvited(scope: Scope, employeeIds: readonly string[]) {
  const address = signIns(scope)
    .clearSelect()
    .select('address')
    .where(sql<boolean>`employee_id = employees.id`);
  return currentEmployees(scope).select(address.as('address')).where(isAnyOf('id', employeeIds)).execute();
}

function auditAddress(scope: Scope, { id, fullName }: Invitee, before: string | null, address: string): void {
  const changes = changesBetween({ address: before }, { address }, { address: employeeLabels.signInAddress });
  audit(scope, { subject: fullName, employeeId: id, changes });
}

/** A mistyped address must not keep the employment that is coming. An address that the new company chose stays. */
function forwardAddress(scope: Scope, employee: Invitee & Leaving, before: string | null, address: string) {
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
  const { uninvited, obstacleTo } = await findUninvited(scope);
  const newcomers = uninvited.filter((employee) => (named?.has(employee.id) ?? true) && !obstacleTo(employee));
  const invitations = [...newcomers, ...(await findInvited(scope, employeeIds ?? []))].flatMap((employee) =>
    employee.address ? [invitationTo(employee.address, employee)] : [],
  );
  await invite(scope, invitations);
  for (const { name, employeeId, address } of invitations)
    auditAddress(scope, { id: employeeId, fullName: name }, null, address);
  for (const { address, ...employee } of newcomers) if (address) await forwardAddress(scope, employee, null, address);
  return { invited: invitations.length, skipped: (named?.size ?? uninvited.length) - invitations.length };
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
    const { uninvited, obstacleTo } = await findUninvited(scope);
    const page = pageFrom(uninvited, paging);
    const items = page.items.map((employee) => ({ ...employee, obstacle: obstacleTo(employee) }));
    return { ...page, items, ready: uninvited.filter((employee) => !obstacleTo(employee)).length };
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
