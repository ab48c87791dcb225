import { groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { addDays, type DateRange, type LocalDate } from '@cloud-hr/rules/time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Scope } from '#pipeline';
import type { Tables } from '#platform/database';

/** A table as it was on a day. From today on that is the table itself, which keeps everyday queries plain. */
function tableOn<Row>(
  { today }: Scope,
  day: LocalDate,
  table: string,
  columns: (keyof Row & string)[],
): RawBuilder<Row> {
  if (day >= today) return sql`${sql.table(table)}`;
  const listed = sql.join(columns.map((column) => sql.ref(column)));
  return sql`(
    select distinct on (id) ${listed} from (
      select ${listed}, until from ${sql.table(`past_${table}`)} where until >= ${day}
      union all select ${listed}, 'infinity' from ${sql.table(table)}
    ) versions order by id, until)`;
}

type Past<Table extends keyof Tables> = Omit<Selectable<Tables[Table]>, 'companyId' | 'until'>;

export const unitsOn = (scope: Scope, day: LocalDate) =>
  tableOn<Past<'pastOrgUnits'>>(scope, day, 'org_units', ['id', 'parentId', 'name', 'headEmployeeId']);

export const positionsOn = (scope: Scope, day: LocalDate) =>
  tableOn<Past<'pastPositions'>>(scope, day, 'positions', ['id', 'orgUnitId', 'title', 'grade']);

/** The tree as it stood over a range: one span for each stretch of days in which no unit or position changed. */
export async function findTreeHistory({ db }: Scope, range: DateRange) {
  const current = await db.selectFrom('orgUnits').selectAll().orderBy('name').execute();
  const past = await db
    .selectFrom('pastOrgUnits')
    .selectAll()
    .where('until', '>=', range.from)
    .orderBy('until')
    .execute();
  const pastPositions = await db
    .selectFrom('pastPositions')
    .select(['id', 'until', 'orgUnitId'])
    .where('until', '>=', range.from)
    .orderBy('until', 'desc')
    .execute();
  const pastByUnit = groupBy(past, ({ id }) => id);
  const lastDays = unique([...past, ...pastPositions].map(({ until }) => until)).sort();
  const ends = [...lastDays.filter((until) => until < range.to), range.to];

  return ends.map((to, index) => {
    const previousEnd = ends[index - 1];
    return {
      from: previousEnd ? addDays(previousEnd, 1) : range.from,
      to,
      units: current.map((unit) => ({ ...unit, ...pastByUnit.get(unit.id)?.find(({ until }) => until >= to) })),
      /** By id, only the positions that have changed since. */
      pastPositions: indexBy(
        pastPositions.filter(({ until }) => until >= to),
        ({ id }) => id,
      ),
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

export async function keepPastPosition({ db, today }: Scope, position: Selectable<Tables['positions']>): Promise<void> {
  const { id, title, grade, orgUnitId, createdOn } = position;
  if (createdOn === today) return;
  await db
    .insertInto('pastPositions')
    .values({ id, title, grade, orgUnitId, until: addDays(today, -1) })
    .onConflict((row) => row.doNothing())
    .execute();
}
