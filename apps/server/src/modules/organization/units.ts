import { organization, unitLabels, unitRefusals, type OrgUnit } from '@cloud-hr/contract/organization';
import { canMoveUnder } from '@cloud-hr/rules/organization';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { keepPastUnit } from './history';
import { deletePositions } from './positions';
import { findUnit, listUnits, lockTree } from './tree';

/** Also refuses a parent or a head that is not this company's. */
async function inWords(scope: Scope, { name, parentId, headEmployeeId }: Omit<OrgUnit, 'id' | 'revision'>) {
  const parent = parentId ? await findUnit(scope, parentId) : null;
  const head = headEmployeeId
    ? await findOne(scope.db.selectFrom('employees').select(['fullName', 'endDate']).where('id', '=', headEmployeeId))
    : null;
  return {
    name,
    parentName: parent?.name,
    headName: head?.fullName,
    headHasLeft: (head?.endDate ?? scope.today) < scope.today,
  };
}

export const unitHandlers = implement(organization, {
  listUnits,

  async createUnit(scope, unit) {
    await lockTree(scope);
    const created = await inWords(scope, unit);
    if (created.headHasLeft) throw unitRefusals.headHasLeft();
    audit(scope, { subject: unit.name, changes: changesBetween(null, created, unitLabels) });
    return findOne(
      scope.db
        .insertInto('orgUnits')
        .values({ ...unit, createdOn: scope.today })
        .returning('id'),
    );
  },

  async updateUnit(scope, unit) {
    await lockTree(scope);
    const before = await findUnit(scope, unit.id);
    const after = await inWords(scope, unit);
    if (after.headHasLeft && unit.headEmployeeId !== before.headEmployeeId) throw unitRefusals.headHasLeft();
    if (!canMoveUnder(await listUnits(scope), unit.id, unit.parentId)) throw unitRefusals.underItself();
    await keepPastUnit(scope, await updateRecord(scope, 'orgUnits', unit));
    audit(scope, { subject: unit.name, changes: changesBetween(await inWords(scope, before), after, unitLabels) });
  },

  async deleteUnit(scope, { id }) {
    await lockTree(scope);
    const unit = await findUnit(scope, id);
    const units = (await listUnits(scope)).filter(({ parentId }) => parentId === id).length;
    if (units > 0) throw unitRefusals.unitHasUnits({ units });
    await deletePositions(scope, 'orgUnitId', id, unitRefusals.unitHasEmployees);
    await keepPastUnit(scope, unit);
    await scope.db
      .updateTable('orgUnits')
      .set({ deletedOn: scope.today, headEmployeeId: null })
      .where('id', '=', id)
      .execute();
    audit(scope, { subject: unit.name, changes: changesBetween(await inWords(scope, unit), null, unitLabels) });
  },
});
