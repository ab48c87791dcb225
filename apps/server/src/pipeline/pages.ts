import { COUNTED_AHEAD, type Page, type Paging } from '@cloud-hr/contract/core';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { inOnePass } from '#platform/database';
import { findPage } from './records';
import type { Scope } from './scope';

/** One page of a list that had to be worked out whole. */
export function pageFrom<Item>(all: readonly Item[], { limit, offset }: Paging): Page<Item> {
  const end = offset + limit;
  return { items: all.slice(offset, end), total: all.length, nextOffset: end < all.length ? end : null };
}

/** One page of an ordered query that is too costly to run again for its total. Its rows arrive as JSON. */
export async function findPageInOnePass<Row>(
  { db }: Scope,
  query: RawBuilder<Row>,
  { limit, offset }: Paging,
): Promise<Page<Row>> {
  const end = offset + limit;
  const sliced = sql<{ items: Row[]; total: number }>`
    select to_json(found[${offset + 1}:${end}]) as items, cardinality(found) as total
    from (select array(select listed from (${query}) listed) as found offset 0) whole`;
  const [{ items, total } = { items: [], total: 0 }] = await inOnePass(db, sliced);
  return { items, total, nextOffset: end < total ? end : null };
}

/** How many rows of a log to count: one more than its `total` may say. */
export const reachOf = ({ offset }: Paging): number => offset + COUNTED_AHEAD + 1;

/** `counted` stopped at `reachOf`, if not before. */
export function longPage<Item>(items: Item[], counted: number, paging: Paging): Page<Item> {
  const [end, most] = [paging.offset + paging.limit, reachOf(paging) - 1];
  return {
    items,
    total: Math.min(counted, most),
    totalIsCapped: counted > most || undefined,
    nextOffset: end < counted ? end : null,
  };
}

/** `findPage` for a `longPageOf`. */
export async function findLongPage<Schema, From extends keyof Schema, Row>(
  { db }: Scope,
  query: SelectQueryBuilder<Schema, From, Row>,
  paging: Paging,
): Promise<Page<Row>> {
  const reached = query.clearSelect().clearOrderBy().limit(reachOf(paging));
  const counted = db.selectFrom(sql`${reached}`.as('reached')).select(sql<number>`count(*)`.as('total'));
  const { items, total } = await findPage(query, paging, counted);
  return longPage(items, total, paging);
}
