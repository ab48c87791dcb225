import { MAX_INPUTS_AT_ONCE, type InputRow, type PayrollRun } from '@cloud-hr/contract/payroll';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { useIsMutating, useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { api, failureOf, readEveryPage, toLoadable, useCall } from '#data';
import { useReloadWarning } from '#ui';
import { keyOf, type Edit, type Edits } from './cells';
import { text } from './text';

const sheetKey = (runId: string) => [api.payroll.listInputs.name, 'whole', runId];
const unsavedKey = (runId: string) => ['draft', runId];

/** Every row at once, so that a paste or a search reaches all of them. */
export function useInputRows(id: string) {
  const call = useCall();
  const query = useQuery({
    queryKey: sheetKey(id),
    queryFn: () => readEveryPage((paging) => call(api.payroll.listInputs, { id, ...paging })),
  });
  return toLoadable(query.data, query);
}

function withSaved(rows: readonly InputRow[], saved: readonly Edit[]): InputRow[] {
  const byPerson = groupBy(saved, ({ employeeId }) => employeeId);
  return rows.map((row) => {
    const own = byPerson.get(row.employeeId);
    if (!own) return row;
    const entered = new Map(Object.entries(row.entered));
    for (const { componentId, amount } of own) {
      if (typeof amount === 'number') entered.set(componentId, amount);
      else entered.delete(componentId);
    }
    return { ...row, entered: Object.fromEntries(entered) };
  });
}

const unsavedIn = (client: QueryClient, runId: string) => client.getQueryData<Edit[]>(unsavedKey(runId));

const readyAmong = (edits: readonly Edit[] = []) => edits.filter(({ amount }) => amount !== undefined);

/** Sends what is unsaved, one request at a time, and carries on if the screen is left. */
function useSending(id: string) {
  const [call, client] = [useCall(), useQueryClient()];
  const mutationKey = unsavedKey(id);

  async function sendAll(): Promise<void> {
    const edits = readyAmong(unsavedIn(client, id)).slice(0, MAX_INPUTS_AT_ONCE);
    if (edits.length === 0) return;
    const inputs = edits.map(({ employeeId, componentId, amount = null }) => ({ employeeId, componentId, amount }));
    await call(api.payroll.setInputs, { id, inputs });
    await client.cancelQueries({ queryKey: sheetKey(id) });
    client.setQueryData<InputRow[]>(sheetKey(id), (rows) => rows && withSaved(rows, edits));
    // The sheet is read again only when an emptied cell has a calculated amount to show.
    const wasEmptied = inputs.some(({ amount }) => amount === null);
    await client.invalidateQueries({
      predicate: ({ queryKey }) => wasEmptied || queryKey[0] !== api.payroll.listInputs.name,
    });
    const saved = indexBy(edits, keyOf);
    client.setQueryData<Edit[]>(unsavedKey(id), (all) =>
      all?.filter((one) => saved.get(keyOf(one))?.text !== one.text),
    );
    return sendAll();
  }

  const { mutate, reset, isPending, error } = useMutation({ mutationKey, scope: { id }, mutationFn: sendAll });
  const isSending = useIsMutating({ mutationKey }) > 0 || isPending;
  return { send: mutate, reset, isSending, error };
}

/** Saves cells as they are left. Until the server has one, it is kept among the saved reads, and so outlives the screen. */
export function useInputEdits({ id, status }: PayrollRun) {
  const client = useQueryClient();
  const { send, reset, isSending, error } = useSending(id);
  // A locked run shows what was paid, unless a cell has only just been refused.
  const isTooLate = status === 'locked' && !isSending && !error;
  const kept = useSyncExternalStore(client.getQueryCache().subscribe, () =>
    isTooLate ? undefined : unsavedIn(client, id),
  );
  const unsaved: Edits = useMemo(() => indexBy(kept ?? [], keyOf), [kept]);
  useReloadWarning(unsaved.size > 0);

  const edit = useCallback(
    (edits: readonly Edit[]) => {
      client.setQueryData<Edit[]>(unsavedKey(id), (all = []) => [...indexBy([...all, ...edits], keyOf).values()]);
      send();
    },
    [client, id, send],
  );

  function discard() {
    client.setQueryData(unsavedKey(id), []);
    reset();
    void client.invalidateQueries();
  }

  // What an earlier visit could not save may be out of date, so it is not sent unasked.
  const leftOver = !isSending && readyAmong(kept).length > 0 ? { message: text.leftOver, isPassing: true } : undefined;
  return { unsaved, edit, discard, retry: () => send(), isSending, failure: error ? failureOf(error) : leftOver };
}

export type InputEdits = ReturnType<typeof useInputEdits>;
