import { companies, type CompanySummary } from '@cloud-hr/contract/companies';
import { permissionsOf } from '@cloud-hr/contract/core';
import { periodOf, rangeOfPeriod } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { listMemberships } from '#modules/auth';
import { audit, enterAsMember, findOne, implement, inOtherCompany, writeAudit, type Scope } from '#pipeline';
import { findCompany } from './company';
import { listLocations } from './locations';

/** The company's group, which starts with it if it stood alone. */
export async function groupOf({ db, companyId }: Scope): Promise<string | null> {
  const grouped = db.updateTable('companies').set({ groupId: sql`coalesce(group_id, gen_random_uuid())` });
  return (await findOne(grouped.where('id', '=', companyId).returning('groupId'))).groupId;
}

async function setGroup({ db, companyId }: Scope, groupId: string | null): Promise<void> {
  await db.updateTable('companies').set({ groupId }).where('id', '=', companyId).execute();
}

async function summarize(scope: Scope): Promise<CompanySummary> {
  const { db, today } = scope;
  const { from, to } = rangeOfPeriod(periodOf(today));
  const locations = await listLocations(scope);
  const counts = await findOne(
    db
      .selectFrom('employees')
      .select([
        sql<number>`count(*) filter (where ${today} between join_date and coalesce(end_date, 'infinity'))`.as(
          'headcount',
        ),
        sql<number>`count(*) filter (where join_date between ${from} and ${to})`.as('joiners'),
        sql<number>`count(*) filter (where end_date between ${from} and ${to})`.as('leavers'),
      ]),
  );
  return {
    ...(await findCompany(scope)),
    ...counts,
    locations: locations.length,
    regionName: locations[0]?.regionName ?? '',
  };
}

export const groupHandlers = implement(companies, {
  async list(account) {
    const managed = (await listMemberships(account)).filter(
      ({ roles, lacksTwoStep }) => !lacksTwoStep && permissionsOf(roles).includes('reports.read'),
    );
    return account.services.database.transaction(async (db) => {
      const summaries: CompanySummary[] = [];
      for (const { companyId } of managed)
        summaries.push(
          await summarize(await enterAsMember({ ...account, db }, account.userId, companyId, 'reports.read')),
        );
      return summaries;
    });
  },

  async joinGroup(scope, { sisterCompanyId }) {
    const { name } = await findCompany(scope);
    const groupId = await inOtherCompany(scope, sisterCompanyId, 'company.manage', async (sister) => {
      const subject = `${name} → ${(await findCompany(sister)).name}`;
      for (const side of [scope, sister]) audit(side, { subject });
      await writeAudit(sister, companies.joinGroup.name);
      return groupOf(sister);
    });
    await setGroup(scope, groupId);
  },

  async leaveGroup(scope) {
    await setGroup(scope, null);
    audit(scope, { subject: (await findCompany(scope)).name });
  },
});
