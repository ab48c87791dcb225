import { userRefusals } from '@cloud-hr/contract/companies';
import type { GrantedRole } from '@cloud-hr/contract/core';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import type { Texts } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { sendMessageLater } from '#modules/auth';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';
import { findCompany } from './company';

const text = {
  subject: (company: string) => ({ id: `Undangan dari ${company}`, en: `An invitation from ${company}` }),
  body: (company: string, link: string) => ({
    id: `${company} mengundang Anda ke Cloud HR. Anda dapat masuk tanpa kata sandi. ${link}`,
    en: `${company} invites you to Cloud HR. You can sign in with no password. ${link}`,
  }),
  signIn: { id: 'Masuk ke Cloud HR', en: 'Sign in to Cloud HR' },
} satisfies Texts;

export interface Invitation {
  address: string;
  name: string;
  employeeId: string | null;
  roles: GrantedRole[];
}

/** One sign-in is one person: a shared address would show one employee's payslips to another. */
async function checkAddressesFree({ db }: Scope, byAddress: Map<string, Invitation[]>): Promise<void> {
  const held = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'userId')
    .select(['address', 'employeeId'])
    .where(isAnyOf('address', [...byAddress.keys()]))
    .where('employeeId', 'is not', null)
    .execute();
  const taken =
    [...byAddress.values()].find((sharing) => sharing.length > 1)?.[0] ??
    held.find((holder) =>
      byAddress.get(holder.address)?.some(({ employeeId }) => employeeId && employeeId !== holder.employeeId),
    );
  if (taken) throw userRefusals.addressTaken({ address: taken.address });
}

/** Gives each address an account if it has none, adds to its membership here, and tells it how to sign in. */
export async function invite(scope: Scope, invitations: readonly Invitation[]): Promise<void> {
  const { db, now, services } = scope;
  const byAddress = groupBy(invitations, ({ address }) => address);
  await checkAddressesFree(scope, byAddress);

  const accounts = invitations.map(({ address, name }) => ({ address, name, createdAt: now }));
  await insertMany(db, 'users', accounts, sql`on conflict (address) do nothing`);
  const users = await db
    .selectFrom('users')
    .select(['id', 'address', 'language'])
    .where(isAnyOf('address', [...byAddress.keys()]))
    .execute();
  await insertMany(
    db,
    'memberships',
    users.flatMap((user) =>
      (byAddress.get(user.address) ?? []).map(({ name, employeeId, roles }) => ({
        userId: user.id,
        name,
        employeeId,
        roles,
      })),
    ),
    sql`on conflict (user_id, company_id) do update set
      employee_id = coalesce(memberships.employee_id, excluded.employee_id),
      roles = array(select distinct unnest(memberships.roles || excluded.roles))`,
  );

  const company = await findCompany(scope);
  const linkFor = (address: string) => `${services.settings.APP_URL}/sign-in-with-code#${encodeURIComponent(address)}`;
  const messages = users.map(({ address, language }) => ({
    to: address,
    sender: company.name,
    button: text.signIn[language],
    subject: text.subject(company.name)[language],
    text: text.body(company.name, linkFor(address))[language],
  }));
  await sendMessageLater.enqueue(scope, messages);
}

export async function dropMember({ db }: Scope, employeeId: string): Promise<void> {
  await db.deleteFrom('memberships').where('employeeId', '=', employeeId).execute();
}

/** Points an employee's sign-in at another employment, or at none. With none, it stays only for its granted roles. */
export async function relinkMember({ db }: Scope, employeeId: string, toEmployeeId: string | null): Promise<void> {
  if (!toEmployeeId)
    await db
      .deleteFrom('memberships')
      .where('employeeId', '=', employeeId)
      .where(sql<boolean>`roles = '{}'`)
      .execute();
  await db.updateTable('memberships').set({ employeeId: toEmployeeId }).where('employeeId', '=', employeeId).execute();
}

export async function renameMembers({ db }: Scope, people: readonly { id: string; fullName: string }[]): Promise<void> {
  const [ids, names] = [idsOf(people), people.map(({ fullName }) => fullName)];
  await sql`update memberships set name = given.name from unnest(${ids}::uuid[], ${names}::text[]) given (id, name)
    where employee_id = given.id`.execute(db);
}
