import { refusals } from '@cloud-hr/contract/core';
import { idsOf } from '@cloud-hr/rules/lists';
import { randomUUID } from 'node:crypto';
import { changesBetween, type Change } from '#pipeline';

/** Gives each new item of an edited list an id. One that has an id must be among those there were, and only once. */
export function withIds<Item extends { id?: string }>(items: readonly Item[], before: readonly { id: string }[]) {
  const unclaimed = new Set(idsOf(before));
  return items.map((item) => {
    if (item.id && !unclaimed.delete(item.id)) throw refusals.notFound();
    return { ...item, id: item.id ?? randomUUID() };
  });
}

export const tickChanges = (done: boolean): Change[] =>
  changesBetween(null, { done }, { done: { id: 'Selesai', en: 'Done' } });
