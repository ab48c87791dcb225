import { router } from 'expo-router';
import type { Loadable } from '../screen/Loaded';
import { useUrlChoice, useUrlParam } from '../screen/useUrlParam';

export const directions = { asc: 1, desc: -1 };

export interface ListView {
  search?: string;
  sort?: string;
  order?: keyof typeof directions;
}

export type ListViewState = readonly [ListView, (changes: ListView) => void];

export function useUrlListView(): ListViewState {
  const [[search], [sort]] = [useUrlParam('search'), useUrlParam('sort')];
  const [order] = useUrlChoice('order', directions);
  return [{ search, sort, order }, (changes) => router.setParams({ ...changes })];
}

/** A list that arrives whole is searched and sorted on the device; a paged one by the server. */
export interface ListSource<Item> extends Loadable<readonly Item[]> {
  paged?: {
    view: ListViewState;
    /** Changes with the filters, the search and the order. */
    queryKey: string;
    total: number;
    totalIsCapped?: boolean;
    loadMore?(): void;
    loadAll(): Promise<Item[]>;
  };
}
