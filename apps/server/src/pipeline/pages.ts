import type { Page, Paging } from '@cloud-hr/contract/core';

/** One page of a list that had to be worked out whole. */
export function pageFrom<Item>(all: readonly Item[], { limit, offset }: Paging): Page<Item> {
  const end = offset + limit;
  return { items: all.slice(offset, end), total: all.length, nextOffset: end < all.length ? end : null };
}
