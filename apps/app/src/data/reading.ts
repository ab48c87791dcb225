import type { Endpoint, InputOf, OutputOf } from '@cloud-hr/contract/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Loadable } from '#ui';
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
