import { organization } from '@cloud-hr/contract/organization';
import { indexBy } from '@cloud-hr/rules/lists';
import { lineageFinder } from '@cloud-hr/rules/organization';
import { DAWN, FOREVER, type LocalDate } from '@cloud-hr/rules/time';
import { demand, findOne, findPage, implement, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { findUnitsOn } from './history';
import { countHolders, holdersOn } from './holders';

/** Any colleague may know who holds what today. Other days reveal past demotions and planned departures. */
function dayAsked(scope: Scope, date = scope.today): LocalDate {
  if (date !== scope.today) demand(scope, 'pay.read');
  return date;
}

const colleaguesOn = (scope: Scope, date: LocalDate) =>
  holdersOn(scope, date).select(['employees.id', 'employees.fullName', 'positions.title as positionTitle']);

export const chartHandlers = implement(organization, {
  async getChart(scope, input) {
    const date = dayAsked(scope, input.date);
    const units = await findUnitsOn(scope, date);
    const headcounts = await countHolders(scope, date, 'orgUnitId');
    const headIds = units.flatMap(({ headEmployeeId }) => headEmployeeId ?? []);
    const heads = indexBy(
      await colleaguesOn(scope, date).where(isAnyOf('employees.id', headIds)).execute(),
      ({ id }): string | null => id,
    );

    const lineageOf = lineageFinder(units);
    const totals = new Map<string, number>();
    for (const { id, createdOn, deletedOn } of units) {
      const headcount = headcounts.get(id) ?? 0;
      // People are entered with their real join dates, so a unit can be older than its record.
      const existed = headcount > 0 || ((createdOn ?? DAWN) <= date && date < (deletedOn ?? FOREVER));
      if (existed) for (const above of lineageOf(id)) totals.set(above, (totals.get(above) ?? 0) + headcount);
    }
    return units
      .filter(({ id }) => totals.has(id))
      .map((unit) => ({
        ...unit,
        head: heads.get(unit.headEmployeeId) ?? null,
        headcount: headcounts.get(unit.id) ?? 0,
        totalHeadcount: totals.get(unit.id) ?? 0,
      }));
  },

  async listUnitMembers(scope, { id, date, ...paging }) {
    await findOne(scope.db.selectFrom('orgUnits').select('id').where('id', '=', id));
    const members = colleaguesOn(scope, dayAsked(scope, date))
      .select((row) =>
        row
          .selectFrom('employees as manager')
          .select('manager.fullName')
          .whereRef('manager.id', '=', 'terms.managerId')
          .as('managerName'),
      )
      .where('orgUnitId', '=', id);
    return findPage(members.orderBy('grade', 'desc').orderBy('employees.searchText').orderBy('employees.id'), paging);
  },
});
