import { router } from 'expo-router';
import type { Loadable } from '../screen/Loaded';
import { useUrlChoice, useUrlParam } from '../screen/useUrlParam';

export const directions = { asc: 1, desc: -1 };

export interface ListView {
  search?: string;
  /** The server's key for an order, or the place of a column that the device sorts by. */
  sort?: string;
  order?: keyof typeof directions;
}

export const isColumnPlace = (sort = '') => /^\d+$/.test(sort);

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
    /** It is short enough to be read whole, for an order that the server does not offer. */
    sortsOnDevice: boolean;
    total: number;
    totalIsCapped?: boolean;
    loadMore?(): void;
    loadAll(): Promise<Item[]>;
  };
}
