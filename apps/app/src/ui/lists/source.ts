import { router } from 'expo-router';
import type { Loadable } from '../screen/Loaded';
import { useUrlParam } from '../screen/useUrlParam';

export interface ListView {
  search?: string;
  sort?: string;
  order?: 'asc' | 'desc';
}

export type ListViewState = readonly [ListView, (changes: ListView) => void];

export function useUrlListView(): ListViewState {
  const [[search], [sort], [order]] = [
    useUrlParam('search'),
    useUrlParam('sort'),
    useUrlParam<'asc' | 'desc'>('order'),
  ];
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
