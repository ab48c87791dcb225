import type { OrgUnit } from '@cloud-hr/contract/organization';
import { groupBy, unique } from '@cloud-hr/rules/lists';
import { addDays, type DateRange } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';

/** The tree as it stood over a range: one span for each stretch of days in which no unit changed. */
export async function findTreeHistory({ db }: Scope, range: DateRange): Promise<(DateRange & { units: OrgUnit[] })[]> {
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
