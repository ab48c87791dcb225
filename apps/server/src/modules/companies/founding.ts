import { companies } from '@cloud-hr/contract/companies';
import { regions, shippedMinimumWages } from '@cloud-hr/rules/regions';
import { covers, localDateAt } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { audit, enterAsMember, findOne, implement, openCompany, writeAudit } from '#pipeline';
import { groupOf } from './groups';
import { addLocation } from './locations';
import { regionOf } from './regions';

const headOffice = { id: 'Kantor pusat', en: 'Head office' };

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
    const region = regionOf(regionCode);
    const { userId, now } = account;

    return account.services.database.transaction(async (db) => {
      const id = randomUUID();
      const groupId =
        sisterCompanyId &&
        (await groupOf(await enterAsMember({ ...account, db }, userId, sisterCompanyId, 'company.manage')));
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
      await addLocation(
        scope,
        { name: headOffice[language], isHeadOffice: true, regionCode, timeZone: region.timeZone },
        minimumWage,
      );
      audit(scope, { subject: company.name });
      await writeAudit(scope, companies.create.name);
      return { id };
    });
  },
});
