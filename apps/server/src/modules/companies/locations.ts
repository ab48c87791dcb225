import { companies, locationLabels, locationRefusals, type WorkLocation } from '@cloud-hr/contract/companies';
import type { Rupiah } from '@cloud-hr/rules/money';
import { rangeOfYear, yearOf } from '@cloud-hr/rules/time';
import { sql, type Insertable } from 'kysely';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import type { Tables } from '#platform/database';
import { findCompany } from './company';
import { checkNitku } from './profile';
import { regionOf } from './regions';

function withRegionName<Row extends { regionCode: string }>(row: Row) {
  return { ...row, regionName: regionOf(row.regionCode).name };
}

/** The head office comes first. */
export async function listLocations({ db }: Scope) {
  const rows = await db
    .selectFrom('workLocations')
    .selectAll()
    .orderBy('isHeadOffice', 'desc')
    .orderBy('name')
    .execute();
  return rows.map(withRegionName);
}

async function findLocation({ db }: Scope, id: string): Promise<WorkLocation> {
  return withRegionName(await findOne(db.selectFrom('workLocations').selectAll().where('id', '=', id)));
}

export async function addLocation(
  { db, today }: Scope,
  location: Insertable<Tables['workLocations']>,
  minimumWage: Rupiah | null,
) {
  const { id } = await findOne(db.insertInto('workLocations').values(location).returning('id'));
  const validFrom = rangeOfYear(yearOf(today)).from;
  if (minimumWage)
    await db.insertInto('minimumWages').values({ locationId: id, validFrom, amount: minimumWage }).execute();
  return { id };
}

export const locationHandlers = implement(companies, {
  listLocations,

  async createLocation(scope, { minimumWage, ...location }) {
    checkNitku((await findCompany(scope)).npwp, location.nitku);
    audit(scope, { subject: location.name, changes: changesBetween(null, withRegionName(location), locationLabels) });
    return addLocation(scope, location, minimumWage);
  },

  async updateLocation(scope, location) {
    const { nitku, timeZone } = location;
    const after = withRegionName(location);
    checkNitku((await findCompany(scope)).npwp, nitku);
    const before = withRegionName(await updateRecord(scope, 'workLocations', location));
    if (before.isHeadOffice)
      await scope.db
        .updateTable('companies')
        .set({ nitku, timeZone, revision: sql`revision + 1` })
        .where('id', '=', scope.companyId)
        .execute();
    audit(scope, { subject: location.name, changes: changesBetween(before, after, locationLabels) });
  },

  async deleteLocation(scope, { id }) {
    const location = await findLocation(scope, id);
    if (location.isHeadOffice) throw locationRefusals.headOfficeStays();
    await scope.db.deleteFrom('workLocations').where('id', '=', id).execute();
    audit(scope, { subject: location.name, changes: changesBetween(location, null, locationLabels) });
  },
});
