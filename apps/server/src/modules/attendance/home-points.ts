import { attendance, workPlanLabels, workPlanRefusals } from '@cloud-hr/contract/attendance';
import type { GeoPoint } from '@cloud-hr/rules/attendance';
import { sql } from 'kysely';
import { auditEmployee } from '#modules/employees';
import { implement, ownEmployeeId, type Scope } from '#pipeline';
import { json } from '#platform/database';

/** False if `onlyIf` kept the earlier point. The audit log is not told where someone lives. */
async function saveHome(scope: Scope, employeeId: string, point: GeoPoint, onlyIf = sql<boolean>`true`) {
  await auditEmployee(scope, employeeId, null, [{ field: workPlanLabels.home, from: null, to: workPlanLabels.isSet }]);
  const home = json<GeoPoint | null>(point);
  const saved = await scope.db
    .insertInto('workPlans')
    .values({ employeeId, home })
    .onConflict((conflict) => conflict.columns(['employeeId', 'companyId']).doUpdateSet({ home }).where(onlyIf))
    .returning('employeeId')
    .execute();
  return saved.length > 0;
}

export const homePointHandlers = implement(attendance, {
  async setHomePoint(scope, { employeeId, ...point }) {
    await saveHome(scope, employeeId, point);
  },

  async setOwnHomePoint(scope, point) {
    const isSaved = await saveHome(scope, ownEmployeeId(scope), point, sql`work_plans.home is null`);
    if (!isSaved) throw workPlanRefusals.homeAlreadySet();
  },

  async removeHomePoint(scope, { employeeId }) {
    await auditEmployee(scope, employeeId, null, [
      { field: workPlanLabels.home, from: workPlanLabels.isSet, to: null },
    ]);
    await scope.db
      .updateTable('workPlans')
      .set({ home: sql`null` })
      .where('employeeId', '=', employeeId)
      .execute();
  },
});
