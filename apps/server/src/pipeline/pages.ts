import { COUNTED_AHEAD, type Page, type Paging } from '@cloud-hr/contract/core';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { inOnePass } from '#platform/database';
import type { Scope } from './scope';

/** For a page whose items and total are already known. */
export function toPage<Item>(items: Item[], total: number, { limit, offset }: Paging): Page<Item> {
  return { items, total, nextOffset: offset + limit < total ? offset + limit : null };
}

/** One page of a list that had to be worked out whole. */
export function pageFrom<Item>(all: readonly Item[], paging: Paging): Page<Item> {
  return toPage(all.slice(paging.offset, paging.offset + paging.limit), all.length, paging);
}

const countAll = sql<number>`count(*)`.as('total');

/** One page of a query, whose order must end in a unique column. `counted` may be the total, or a cheaper query for it. */
export async function findPage<Schema, From extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, From, Row>,
  { limit, offset }: Paging,
  counted: number | { executeTakeFirstOrThrow(): Promise<{ total: number }> } = query
    .clearSelect()
    .clearOrderBy()
    .select(countAll)
    .$castTo<{ total: number }>(),
): Promise<Page<Row>> {
  const items = (await query.limit(limit).offset(offset).execute()) as Row[];
  if (typeof counted === 'number') return toPage(items, counted, { limit, offset });
  const isLastPage = items.length < limit && (items.length > 0 || offset === 0);
  const total = isLastPage ? offset + items.length : (await counted.executeTakeFirstOrThrow()).total;
  return toPage(items, total, { limit, offset });
}

/** A table of one row: the `page` of an ordered query of one column, as an array, and its `total`. It runs once. */
export function pageAndTotalOf(query: RawBuilder<unknown>, { limit, offset }: Paging): RawBuilder<unknown> {
  return sql`(
    select found[${offset + 1}:${offset + limit}] as page, cardinality(found) as total
    from (select array(${query}) as found offset 0) whole) sliced`;
}

/** One page of an ordered query that is too costly to run again for its total. Its rows arrive as JSON. */
export async function findPageInOnePass<Row>(
  { db }: Scope,
  query: Expression<Row>,
  paging: Paging,
): Promise<Page<Row>> {
  const sliced = pageAndTotalOf(sql`select listed from (${query}) listed`, paging);
  const [found] = await inOnePass(
    db,
    sql<{ items: Row[]; total: number }>`select to_json(page) as items, total from ${sliced}`,
  );
  return toPage(found?.items ?? [], found?.total ?? 0, paging);
}

/** How many rows of a log to count: one more than its `total` may say. */
export const reachOf = ({ offset }: Paging): number => offset + COUNTED_AHEAD + 1;

/** `toPage` for a `longPageOf`, whose counting stopped at `reachOf` if not before. */
export function toLongPage<Item>(items: Item[], counted: number, paging: Paging): Page<Item> {
  const page = toPage(items, counted, paging);
  return counted < reachOf(paging) ? page : { ...page, total: reachOf(paging) - 1, totalIsCapped: true };
}

/** `findPage` for a `longPageOf`. */
export async function findLongPage<Schema, From extends keyof Schema, Row>(
  { db }: Scope,
  query: SelectQueryBuilder<Schema, From, Row>,
  paging: Paging,
): Promise<Page<Row>> {
  const reached = query.clearSelect().clearOrderBy().limit(reachOf(paging));
  const { items, total } = await findPage(query, paging, db.selectFrom(sql`${reached}`.as('reached')).select(countAll));
  return toLongPage(items, total, paging);
}
