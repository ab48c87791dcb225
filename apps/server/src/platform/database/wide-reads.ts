import { sql, type RawBuilder } from 'kysely';
import pg from 'pg';
import { command, type Slots } from './prepared';
import { isAnyOf } from './queries';
import type { Db, Query } from './tables';

/** Some ids, or null for all. */
export type Chosen = readonly string[] | null;

const WORTH_LISTING = 1000;

/** Widens thousands to everyone, which costs less than naming them. So it must never decide what an actor is shown. */
export const ifFew = (ids: Chosen): Chosen => (ids && ids.length <= WORTH_LISTING ? ids : null);

/** Keeps an `in` a hashed set. As a join it is quadratic until the tables are analysed, and slow for a large team. */
export const asSet = (condition: RawBuilder<unknown>) => sql<boolean>`(${condition}) is true`;

const UUID = { type: pg.types.builtins.UUID, bytes: 16 };

const asInt32 = (value: number) => value.toString(16).padStart(8, '0');

/** A `uuid[]` in PostgreSQL's binary form, which it reads several times as fast as text. The driver sends a buffer so. */
function packed(ids: readonly string[]): Buffer {
  // One dimension, no nulls, the type, the length and the first subscript. Each element follows its size.
  const header = [1, 0, UUID.type, ids.length, 1].map(asInt32).join('');
  return Buffer.from([header, ...ids].join(asInt32(UUID.bytes)).replaceAll('-', ''), 'hex');
}

export function isChosen(column: string, ids: Chosen = null): RawBuilder<boolean> {
  if (ids === null) return sql`true`;
  if (ids.length === 0) return sql`false`;
  // A few are looked up in an index. Thousands are made a set, which spares the planner from weighing each.
  return ifFew(ids) ? isAnyOf(column, ids) : asSet(sql`${sql.ref(column)} in (select unnest(${packed(ids)}::uuid[]))`);
}

/** A group's values, in the same order for each column. Ten thousand arrive several times faster so than as rows. */
export function listOf<Value = string>(column: string): RawBuilder<Value[]> {
  return sql`coalesce(json_agg(${sql.ref(column)}), '[]')`;
}

const switchPlans = command(
  (_db, { plans, value }: Slots<{ plans: string[]; value: 'off' | null }>) =>
    sql`select set_config(name, ${value}, true) from unnest(${plans}::text[]) name`,
);

async function runWithout<Row>(plans: string[], db: Db, query: Query<Row>): Promise<Row[]> {
  await switchPlans(db, { plans, value: 'off' });
  const { rows } = await db.executeQuery(query.compile(db));
  await switchPlans(db, { plans, value: null });
  return rows;
}

/**
 * Runs a query that joins whole tables, reading each of them once. Left to itself, PostgreSQL takes rows that it has
 * not yet analysed to be few, and may read one table again for every row of another. The query has no lateral join.
 */
export const inOnePass = <Row>(db: Db, query: Query<Row>) => runWithout(['enable_nestloop'], db, query);

/**
 * The same, for groups in no order, so tables are read as they lie on disk. PostgreSQL expects a `listOf` to take much
 * memory, and would otherwise sort to spare it.
 */
export const groupInOnePass = <Row>(db: Db, query: Query<Row>) =>
  runWithout(['enable_nestloop', 'enable_sort', 'enable_indexscan'], db, query);
