import { groupBy } from '@cloud-hr/rules/lists';
import { FOREVER, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

const forever = sql<LocalDate>`${FOREVER}::date`.as('until');

/** Takes the versions of any records, oldest first. */
function versionFinder<Version extends { id: string; until: LocalDate }>(versions: Version[]) {
  const byId = groupBy(versions, ({ id }) => id);
  return (id: string, day: LocalDate) => byId.get(id)?.find(({ until }) => until >= day);
}

/** Gives what one of these positions and its unit were called on a day. Deleted ones keep their last names. */
export async function positionNamer({ db }: Scope, ids: readonly string[]) {
  const positions = await db
    .selectFrom('pastPositions')
    .select(['id', 'title', 'orgUnitId', 'until'])
    .where(isAnyOf('id', ids))
    .unionAll(db.selectFrom('positions').select(['id', 'title', 'orgUnitId', forever]).where(isAnyOf('id', ids)))
    .orderBy('until')
    .execute();
  const unitIds = positions.map(({ orgUnitId }) => orgUnitId);
  const units = await db
    .selectFrom('pastOrgUnits')
    .select(['id', 'name', 'until'])
    .where(isAnyOf('id', unitIds))
    .unionAll(db.selectFrom('orgUnits').select(['id', 'name', forever]).where(isAnyOf('id', unitIds)))
    .orderBy('until')
    .execute();

  const [positionOn, unitOn] = [versionFinder(positions), versionFinder(units)];
  return (id: string, day: LocalDate) => {
    const position = positionOn(id, day);
    return { position: position?.title, unit: position && unitOn(position.orgUnitId, day)?.name };
  };
}

export type PositionNamer = Awaited<ReturnType<typeof positionNamer>>;
