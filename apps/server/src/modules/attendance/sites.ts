import { attendance, siteLabels, type Site } from '@cloud-hr/contract/attendance';
import { auditorOf, findOne, implement, updateRecord } from '#pipeline';

type Details = Omit<Site, 'id' | 'revision'>;

const auditSite = auditorOf<Details>(({ name }) => name, siteLabels);

export const siteHandlers = implement(attendance, {
  listSites: ({ db }) => db.selectFrom('sites').selectAll().orderBy('name').execute(),

  createSite(scope, site) {
    auditSite(scope, null, site);
    return findOne(scope.db.insertInto('sites').values(site).returning('id'));
  },

  async updateSite(scope, site) {
    auditSite(scope, await updateRecord(scope, 'sites', site), site);
  },

  async deleteSite(scope, { id }) {
    const { db, today } = scope;
    // Only those who have left are released: anyone else would be let loose on every other site.
    const leavers = db.selectFrom('employees').select('id').where('endDate', '<', today);
    await db.deleteFrom('allowedSites').where('siteId', '=', id).where('employeeId', 'in', leavers).execute();
    auditSite(scope, await findOne(db.deleteFrom('sites').where('id', '=', id).returningAll()), null);
  },
});
