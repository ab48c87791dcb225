import type { Refusal } from '@cloud-hr/contract/core';
import { organization, positionLabels, positionRefusals, type Position } from '@cloud-hr/contract/organization';
import { idsOf } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { auditorOf, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { keepPastPosition } from './history';
import { countHolders, termsDuring } from './holders';
import { findUnit, lockTree } from './tree';

const positionsOf = ({ db }: Scope) =>
  db
    .selectFrom('positions')
    .innerJoin('orgUnits', 'orgUnits.id', 'orgUnitId')
    .selectAll('positions')
    .select('orgUnits.name as orgUnitName')
    .where('positions.deletedOn', 'is', null);

const findPosition = (scope: Scope, id: string) => findOne(positionsOf(scope).where('positions.id', '=', id));

const auditPosition = auditorOf<Omit<Position, 'headcount'>>(({ title }) => title, positionLabels);

/** Deletes one position, or all of a unit's, if nobody holds them now or later. Past holders keep theirs on record. */
export async function deletePositions(
  scope: Scope,
  by: 'id' | 'orgUnitId',
  id: string,
  held: (facts: { employees: number }) => Refusal,
) {
  const { db, today } = scope;
  const doomed = await db
    .selectFrom('positions')
    .select('id')
    .where(by, '=', id)
    .where('deletedOn', 'is', null)
    .forUpdate()
    .execute();
  const ids = idsOf(doomed);
  const { employees } = await findOne(
    termsDuring(scope, { from: today, to: FOREVER })
      .select(sql<number>`count(distinct employees.id)`.as('employees'))
      .where(isAnyOf('positionId', ids)),
  );
  if (employees > 0) throw held({ employees });

  await db.updateTable('positions').set({ deletedOn: today }).where(isAnyOf('id', ids)).execute();
}

export const positionHandlers = implement(organization, {
  async listPositions(scope) {
    const positions = await positionsOf(scope)
      .orderBy('orgUnits.name')
      .orderBy('grade', 'desc')
      .orderBy('title')
      .execute();
    const headcounts = await countHolders(scope, scope.today, 'positionId');
    return positions.map((position) => ({ ...position, headcount: headcounts.get(position.id) ?? 0 }));
  },

  async createPosition(scope, position) {
    await lockTree(scope);
    await findUnit(scope, position.orgUnitId);
    const { id } = await findOne(
      scope.db
        .insertInto('positions')
        .values({ ...position, createdOn: scope.today })
        .returning('id'),
    );
    auditPosition(scope, null, await findPosition(scope, id));
    return { id };
  },

  async updatePosition(scope, position) {
    await lockTree(scope);
    await findUnit(scope, position.orgUnitId);
    const before = await findPosition(scope, position.id);
    await keepPastPosition(scope, await updateRecord(scope, 'positions', position));
    auditPosition(scope, before, await findPosition(scope, position.id));
  },

  async deletePosition(scope, { id }) {
    auditPosition(scope, await findPosition(scope, id), null);
    await deletePositions(scope, 'id', id, positionRefusals.positionHeld);
  },
});
