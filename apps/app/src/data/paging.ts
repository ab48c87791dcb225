import {
  MAX_EXPORT_ROWS,
  MAX_PAGE_SIZE,
  refusals,
  type Endpoint,
  type InputOf,
  type OutputOf,
  type Page,
} from '@cloud-hr/contract/core';
import { hashKey, keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isColumnPlace, useUrlListView, type ListSource } from '#ui';
import { toLoadable } from './reading';
import { useCall } from './useCall';

/** A column that the server cannot order by takes reading every row, so a longer list must be narrowed first. */
const MAX_SORTED_ON_DEVICE = 20_000;

export async function readEveryPage<Item>(
  readPage: (paging: { offset: number; limit: number }) => Promise<Page<Item>>,
  offset = 0,
): Promise<Item[]> {
  const { items, nextOffset } = await readPage({ offset, limit: MAX_PAGE_SIZE });
  return nextOffset === null ? items : items.concat(await readEveryPage(readPage, nextOffset));
}

type ItemOf<Op extends Endpoint> = OutputOf<Op> extends Page<infer Item> ? Item : never;

/** Feeds a `DataList` from a paged operation, adding the search and order that are in the address. */
export function usePagedList<Op extends Endpoint>(
  op: Op,
  filters: InputOf<Op> & object,
): ListSource<ItemOf<Op>> & { firstPage?: OutputOf<Op> } {
  const call = useCall();
  const view = useUrlListView();
  const { search, sort, order } = view[0];
  const input = { ...filters, ...(search && { search }), ...(sort && !isColumnPlace(sort) && { sort, order }) };
  const readPage = (paging: object, signal?: AbortSignal) =>
    call(op, { ...input, ...paging }, signal) as Promise<OutputOf<Op> & Page<ItemOf<Op>>>;

  const query = useInfiniteQuery({
    queryKey: [op.name, 'pages', input],
    queryFn: ({ pageParam, signal }) => readPage({ offset: pageParam }, signal),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    meta: { saved: !search },
    placeholderData: keepPreviousData,
  });

  const firstPage = query.data?.pages[0];
  const sortsOnDevice = firstPage !== undefined && !firstPage.totalIsCapped && firstPage.total <= MAX_SORTED_ON_DEVICE;
  const needsEveryRow = sortsOnDevice && isColumnPlace(sort) && firstPage.nextOffset !== null;
  const whole = useQuery({
    queryKey: [op.name, 'whole', input],
    queryFn: ({ signal }) => readEveryPage((paging) => readPage(paging, signal)),
    enabled: needsEveryRow && !query.isPlaceholderData,
    meta: { saved: false },
    gcTime: 0,
  });
  const loadedSoFar = query.data?.pages.flatMap(({ items }) => items);

  async function loadAll(): Promise<ItemOf<Op>[]> {
    const counted = firstPage?.totalIsCapped ? await readPage({ offset: MAX_EXPORT_ROWS, limit: 1 }) : firstPage;
    if ((counted?.total ?? 0) > MAX_EXPORT_ROWS) throw refusals.tooManyRows();
    return readEveryPage(readPage);
  }

  return {
    ...(needsEveryRow ? toLoadable(whole.data, whole) : toLoadable(loadedSoFar, query)),
    firstPage,
    paged: {
      view,
      queryKey: hashKey([input, sort, order]),
      sortsOnDevice,
      total: firstPage?.total ?? 0,
      totalIsCapped: firstPage?.totalIsCapped,
      loadMore:
        query.hasNextPage && !needsEveryRow ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined,
      loadAll,
    },
  };
}
