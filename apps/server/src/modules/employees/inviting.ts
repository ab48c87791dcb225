import { employees, type InvitationObstacle } from '@cloud-hr/contract/employees';
import { groupBy } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { invite } from '#modules/companies';
import { implement, pageFrom, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { employedDuring } from './people';
import { auditAddress, canReach, forwardAddress, invitationTo, signIns, type Invitee } from './sign-in';
import type { EmployeeRecord } from './tables';
import { checkVisible } from './visibility';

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

export const invitingHandlers = implement(employees, {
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
});
