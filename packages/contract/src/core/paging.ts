import { z } from 'zod';

export const MAX_PAGE_SIZE = 1000;

export const MAX_EXPORT_ROWS = 100_000;

/** Spread into the input of every list that grows with the company. */
export const paging = {
  limit: z.int().min(1).max(MAX_PAGE_SIZE).default(50),
  offset: z.int().min(0).max(10_000_000).default(0),
};

/** Spread beside `paging`. The first key is the default. */
export function sorting<const Keys extends readonly [string, ...string[]]>(keys: Keys) {
  return {
    sort: z.enum(keys).prefault(keys[0] as never),
    order: z.enum(['asc', 'desc']).default('asc'),
  };
}

export interface Paging {
  limit: number;
  offset: number;
}

export interface Page<Item> {
  items: Item[];
  total: number;
  /** There are more than `total`. See `longPageOf`. */
  totalIsCapped?: boolean;
  /** The `offset` of the next page, or null on the last. */
  nextOffset: number | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), total: z.int(), nextOffset: z.int().nullable() });
}

export const COUNTED_AHEAD = 10_000;

/** For a log that grows for ever, which is counted only so far. */
export function longPageOf<Item extends z.ZodType>(item: Item) {
  return pageOf(item).extend({
    totalIsCapped: z
      .boolean()
      .optional()
      .meta({
        description: `True when counting stopped ${COUNTED_AHEAD} past \`offset\`, so that there are more than \`total\`.`,
      }),
  });
}
