import { companies, userLabels, userRefusals } from '@cloud-hr/contract/companies';
import { grantedRoles, roleLabels, type GrantedRole, type Role } from '@cloud-hr/contract/core';
import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { notify } from '#modules/notifications';
import { audit, changesBetween, findOne, findPage, implement, updateRecord } from '#pipeline';
import { containsWords } from '#platform/database';
import { invite } from './invitations';
import { checkHrAdminRemains } from './last-admin';

const text = {
  rolesChanged: { id: 'Peran Anda berubah', en: 'Your roles have changed' },
  rolesNow: (admin: string, roles: Phrase) => ({
    id: `${admin} mengubah peran Anda menjadi: ${roles.id}.`,
    en: `${admin} changed your roles to: ${roles.en}.`,
  }),
} satisfies Texts;

function describeRoles(held: readonly GrantedRole[]): Phrase | null {
  const labels = grantedRoles.filter((role) => held.includes(role)).map((role) => roleLabels[role]);
  return labels.length > 0 ? joinWordings(labels, ', ') : null;
}

const roleChanges = (before: readonly GrantedRole[], after: readonly GrantedRole[]) =>
  changesBetween({ roles: describeRoles(before) }, { roles: describeRoles(after) }, userLabels);

/** A cheap first sieve, since working out ten thousand people's roles takes seconds. */
function mayHold(role: GrantedRole) {
  const leads = sql`employee_id in (select manager_id from employee_terms union select head_employee_id from org_units)`;
  return sql<boolean>`(${role} = any(roles) or ${role === 'manager' ? leads : sql`false`})`;
}

export const userHandlers = implement(companies, {
  listUsers({ db, today, actor }, { search, role, ...paging }) {
    const members = db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'userId')
      .selectAll('memberships')
      .select([
        'address',
        sql<Role[]>`roles_on(memberships, ${today})`.as('currentRoles'),
        sql<boolean>`user_id = ${actor.id}`.as('isCaller'),
        sql<string>`lower(memberships.name || ' ' || address)`.as('searchText'),
      ]);
    let query = db.selectFrom(members.as('members')).selectAll().where(containsWords('searchText', search));
    if (role) query = query.where(mayHold(role)).where(sql<boolean>`${role} = any(current_roles)`);
    return findPage(
      query
        .orderBy(sql`roles = '{}'`)
        .orderBy('searchText')
        .orderBy('id'),
      paging,
    );
  },

  async inviteUser(scope, { address, name, roles }) {
    await invite(scope, [{ address, name, roles, employeeId: null }]);
    audit(scope, {
      subject: name,
      changes: changesBetween(null, { address, roles: describeRoles(roles) }, userLabels),
    });
  },

  async updateUser(scope, user) {
    const { name, userId, employeeId, roles } = await updateRecord(scope, 'memberships', user);
    if (!employeeId && user.roles.length === 0) throw userRefusals.needsRole();
    if (roles.includes('hrAdmin')) await checkHrAdminRemains(scope);

    const changes = roleChanges(roles, user.roles);
    audit(scope, { subject: name, changes });
    if (changes.length === 0 || userId === scope.actor.id) return;
    const body = text.rolesNow(scope.actor.name, describeRoles(user.roles) ?? roleLabels.employee);
    await notify(scope, [{ to: { userId }, title: text.rolesChanged, body, link: '/' }]);
  },

  async removeUser(scope, { id }) {
    const { name, roles } = await findOne(scope.db.deleteFrom('memberships').where('id', '=', id).returningAll());
    if (roles.includes('hrAdmin')) await checkHrAdminRemains(scope);
    audit(scope, { subject: name, changes: roleChanges(roles, []) });
  },
});
