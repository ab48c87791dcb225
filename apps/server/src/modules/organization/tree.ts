import { sql, type RawBuilder } from 'kysely';
import { findOne, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';

const liveUnits = ({ db }: Scope) => db.selectFrom('orgUnits').selectAll().where('deletedOn', 'is', null);

export const listUnits = (scope: Scope) => liveUnits(scope).orderBy('name').execute();

export const findUnit = (scope: Scope, id: string) => findOne(liveUnits(scope).where('id', '=', id));

/** Changes to the tree take turns, or two that are each sound could together make a loop or an orphan. */
export const lockTree = ({ db, companyId }: Scope) => takeTurn(db, 'orgTree', companyId);

/** A condition on a column of unit ids. Choosing a unit always takes in those below it. */
export function inOrBelowUnit(column: string, unitId: string, tree = sql`org_units`): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(
    with recursive units as (
      select ${unitId}::uuid as id
      union select child.id from ${tree} child join units on child.parent_id = units.id
    ) select id from units))`;
}
