import { companies, companyRefusals } from '@cloud-hr/contract/companies';
import { findRegion, regions, shippedMinimumWages } from '@cloud-hr/rules/regions';
import { covers, localDateAt, rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import {
  audit,
  enterAsMember,
  findOne,
  implement,
  openCompany,
  writeAudit,
  type AccountScope,
  type Scope,
} from '#pipeline';

const headOffice = { id: 'Kantor pusat', en: 'Head office' };

/** The sister's group, which starts with her if she stood alone. */
async function groupWith(account: AccountScope, sisterCompanyId: string): Promise<string | null> {
  const { db } = await enterAsMember(account, account.userId, sisterCompanyId, 'company.manage');
  const sister = db.updateTable('companies').set({ groupId: sql`coalesce(group_id, gen_random_uuid())` });
  return (await findOne(sister.where('id', '=', sisterCompanyId).returning('groupId'))).groupId;
}

async function addHeadOffice({ db, today, timeZone }: Scope, name: string, regionCode: string, amount: number) {
  const location = await findOne(
    db.insertInto('workLocations').values({ name, isHeadOffice: true, regionCode, timeZone }).returning('id'),
  );
  const { from, to } = rangeOfYear(yearOf(today));
  await db
    .insertInto('minimumWages')
    .values({ locationId: location.id, validFrom: from, validTo: to, amount })
    .execute();
}

export const foundingHandlers = implement(companies, {
  listRegions: ({ now }) =>
    regions.map((region) => {
      const today = localDateAt(now, region.timeZone);
      return {
        ...region,
        minimumWage: shippedMinimumWages(region.code).find((row) => covers(row, today))?.value ?? null,
      };
    }),

  create(account, { sisterCompanyId, regionCode, minimumWage, ...company }) {
    const region = findRegion(regionCode);
    if (!region) throw companyRefusals.unknownRegion();
    const { userId, now } = account;

    return account.services.database.transaction(async (db) => {
      const id = randomUUID();
      const groupId = sisterCompanyId && (await groupWith({ ...account, db }, sisterCompanyId));
      const { name, language } = await findOne(
        db.selectFrom('users').select(['name', 'language']).where('id', '=', userId),
      );
      await openCompany(db, id);
      await db
        .insertInto('companies')
        .values({ ...company, id, groupId, timeZone: region.timeZone, createdAt: now })
        .execute();
      await db
        .insertInto('memberships')
        .values({ userId, name, roles: ['hrAdmin', 'payrollAdmin'] })
        .execute();

      const scope = await enterAsMember({ ...account, db }, userId, id, 'company.manage');
      await addHeadOffice(scope, headOffice[language], regionCode, minimumWage);
      audit(scope, { subject: company.name });
      await writeAudit(scope, companies.create.name);
      return { id };
    });
  },
});
