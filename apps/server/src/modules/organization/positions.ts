import { organization, positionLabels, type Position } from '@cloud-hr/contract/organization';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';

const positionsOf = ({ db }: Scope) =>
  db
    .selectFrom('positions')
    .innerJoin('orgUnits', 'orgUnits.id', 'orgUnitId')
    .selectAll('positions')
    .select('orgUnits.name as orgUnitName');

const findPosition = (scope: Scope, id: string) => findOne(positionsOf(scope).where('positions.id', '=', id));

function auditPosition(scope: Scope, before: Position | null, after: Position | null): void {
  audit(scope, { subject: (after ?? before)?.title, changes: changesBetween(before, after, positionLabels) });
}

export const positionHandlers = implement(organization, {
  listPositions: (scope) =>
    positionsOf(scope).orderBy('orgUnits.name').orderBy('grade', 'desc').orderBy('title').execute(),

  async createPosition(scope, position) {
    const { id } = await findOne(scope.db.insertInto('positions').values(position).returning('id'));
    auditPosition(scope, null, await findPosition(scope, id));
    return { id };
  },

  async updatePosition(scope, position) {
    const before = await findPosition(scope, position.id);
    await updateRecord(scope, 'positions', position);
    auditPosition(scope, before, await findPosition(scope, position.id));
  },

  async deletePosition(scope, { id }) {
    auditPosition(scope, await findPosition(scope, id), null);
    await scope.db.deleteFrom('positions').where('id', '=', id).execute();
  },
});
