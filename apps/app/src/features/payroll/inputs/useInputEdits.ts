import { MAX_PAGE_SIZE } from '@cloud-hr/contract/core';
import { MAX_INPUTS_AT_ONCE, type InputRow } from '@cloud-hr/contract/payroll';
import { groupBy } from '@cloud-hr/rules/lists';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { api, failureOf, toLoadable, useCall } from '#data';
import { keyOf, type Edit, type Edits } from './cells';

const sheetKey = (runId: string) => [api.payroll.listInputs.name, 'whole', runId];

/** Every row at once, so that a paste or a search reaches all of them. */
export function useInputRows(id: string) {
  const call = useCall();
  async function loadFrom(offset: number): Promise<InputRow[]> {
    const { items, nextOffset } = await call(api.payroll.listInputs, { id, offset, limit: MAX_PAGE_SIZE });
    return nextOffset === null ? items : items.concat(await loadFrom(nextOffset));
  }
  const query = useQuery({ queryKey: sheetKey(id), queryFn: () => loadFrom(0) });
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

/** Saves cells as they are left, one request at a time. A cell stays in `unsaved` until the server has it. */
export function useInputEdits(id: string) {
  const [call, client] = [useCall(), useQueryClient()];
  const [unsaved, setUnsaved] = useState<Edits>(new Map());
  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn(edits: readonly Edit[]) {
      const inputs = edits.map(({ employeeId, componentId, amount = null }) => ({ employeeId, componentId, amount }));
      await call(api.payroll.setInputs, { id, inputs });
      await client.cancelQueries({ queryKey: sheetKey(id) });
      client.setQueryData<InputRow[]>(sheetKey(id), (rows) => rows && withSaved(rows, edits));
      // The sheet is read again only when an emptied cell has a calculated amount to show.
      const wasEmptied = inputs.some(({ amount }) => amount === null);
      await client.invalidateQueries({
        predicate: ({ queryKey }) => wasEmptied || queryKey[0] !== api.payroll.listInputs.name,
      });
      const saved = new Set(edits);
      setUnsaved((all) => new Map([...all].filter(([, edit]) => !saved.has(edit))));
    },
  });

  useEffect(() => {
    const ready = [...unsaved.values()].filter(({ amount }) => amount !== undefined);
    if (ready.length > 0 && !isPending && !error) mutate(ready.slice(0, MAX_INPUTS_AT_ONCE));
  }, [unsaved, isPending, error, mutate]);

  const edit = useCallback(
    (edits: readonly Edit[]) =>
      setUnsaved((all) => new Map([...all, ...edits.map((one) => [keyOf(one), one] as const)])),
    [],
  );

  function discard() {
    setUnsaved(new Map());
    reset();
    void client.invalidateQueries();
  }

  return { unsaved, edit, discard, retry: reset, failure: error ? failureOf(error) : undefined };
}

export type InputEdits = ReturnType<typeof useInputEdits>;
