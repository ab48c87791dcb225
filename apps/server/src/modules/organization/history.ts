import { groupBy, unique } from '@cloud-hr/rules/lists';
import { addDays, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import type { Selectable } from 'kysely';
import type { Scope } from '#pipeline';
import type { Tables } from '#platform/database';

/** The tree as it stood over a range: one span for each stretch of days in which no unit changed. */
export async function findTreeHistory({ db }: Scope, range: DateRange) {
  const current = await db.selectFrom('orgUnits').selectAll().orderBy('name').execute();
  const past = await db
    .selectFrom('pastOrgUnits')
    .selectAll()
    .where('until', '>=', range.from)
    .orderBy('until')
    .execute();
  const pastByUnit = groupBy(past, ({ id }) => id);
  const ends = [...unique(past.map(({ until }) => until)).filter((until) => until < range.to), range.to];

  return ends.map((to, index) => {
    const previousEnd = ends[index - 1];
    return {
      from: previousEnd ? addDays(previousEnd, 1) : range.from,
      to,
      units: current.map((unit) => ({ ...unit, ...pastByUnit.get(unit.id)?.find(({ until }) => until >= to) })),
    };
  });
}

/** Deleted units, and those not yet created, are included. */
export async function findUnitsOn(scope: Scope, date: LocalDate) {
  return (await findTreeHistory(scope, { from: date, to: date })).flatMap(({ units }) => units);
}

/** Call with a unit as it was before today's change. Only the first change of a day is kept. */
export async function keepPastUnit({ db, today }: Scope, unit: Selectable<Tables['orgUnits']>): Promise<void> {
  const { id, name, parentId, headEmployeeId, createdOn } = unit;
  if (createdOn === today) return;
  await db
    .insertInto('pastOrgUnits')
    .values({ id, name, parentId, headEmployeeId, until: addDays(today, -1) })
    .onConflict((row) => row.doNothing())
    .execute();
}
