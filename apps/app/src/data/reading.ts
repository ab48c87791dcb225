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
import { useUrlListView, type ListSource, type Loadable } from '#ui';
import { failureOf } from './failures';
import { useCall } from './useCall';

interface QueryState {
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** A saved copy stands in while the server is away, but not once the server has refused it. */
export function toLoadable<Data>(data: Data | undefined, { error, isFetching, refetch }: QueryState): Loadable<Data> {
  const failure = error && !isFetching ? failureOf(error) : undefined;
  return { data: failure && !failure.isPassing ? undefined : data, failure, reload: () => refetch() };
}

interface ReadOptions<Output> {
  /** Keeps the last result on screen while one for a new input loads: for a search, or a live preview. */
  live?: boolean;
  /** Reads again every second for as long as this holds: for the progress of long work. */
  pollWhile?(output: Output): boolean;
}

/** Reads an operation. A null input waits. Every save refreshes whatever is being read. */
export function useRead<Op extends Endpoint>(
  op: Op,
  input: InputOf<Op> | null,
  { live, pollWhile }: ReadOptions<OutputOf<Op>> = {},
): Loadable<OutputOf<Op>> {
  const call = useCall();
  const query = useQuery<OutputOf<Op>>({
    queryKey: [op.name, input],
    queryFn: ({ signal }) => call(op, input as InputOf<Op>, signal),
    enabled: input !== null,
    meta: { saved: !live },
    placeholderData: live && input !== null ? keepPreviousData : undefined,
    refetchInterval: ({ state }) => (state.data !== undefined && pollWhile?.(state.data) ? 1000 : false),
  });
  return toLoadable(query.data, query);
}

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
  const input = { ...filters, ...(search && { search }), ...(sort && { sort, order }) };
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

  async function loadAll(): Promise<ItemOf<Op>[]> {
    const counted = firstPage?.totalIsCapped ? await readPage({ offset: MAX_EXPORT_ROWS, limit: 1 }) : firstPage;
    if ((counted?.total ?? 0) > MAX_EXPORT_ROWS) throw refusals.tooManyRows();
    return readEveryPage(readPage);
  }

  return {
    ...toLoadable(
      query.data?.pages.flatMap(({ items }) => items),
      query,
    ),
    firstPage,
    paged: {
      view,
      queryKey: hashKey([input]),
      total: firstPage?.total ?? 0,
      totalIsCapped: firstPage?.totalIsCapped,
      loadMore: query.hasNextPage ? () => void query.fetchNextPage({ cancelRefetch: false }) : undefined,
      loadAll,
    },
  };
}
