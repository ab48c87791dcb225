import { findOne, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';

const liveUnits = ({ db }: Scope) => db.selectFrom('orgUnits').selectAll().where('deletedOn', 'is', null);

export const listUnits = (scope: Scope) => liveUnits(scope).orderBy('name').execute();

export const findUnit = (scope: Scope, id: string) => findOne(liveUnits(scope).where('id', '=', id));

/** Changes to the tree take turns, or two that are each sound could together make a loop or an orphan. */
export const lockTree = ({ db, companyId }: Scope) => takeTurn(db, 'orgTree', companyId);
