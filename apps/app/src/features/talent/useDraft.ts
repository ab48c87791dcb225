import { hashKey, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { failureOf } from '#data';
import { useReloadWarning, type Failure } from '#ui';

const PAUSE_MS = 600;

export interface DraftState {
  status: 'untouched' | 'saving' | 'saved' | 'failed';
  failure?: Failure;
  saveNow(): void;
}

/**
 * Holds what the user has changed in a form, and saves it after each pause and on leaving. Until the server has it, it
 * is also kept among the saved reads, so it outlives a lost signal and a closed app.
 */
export function useDraft<Edits extends object>(id: string, save: (edits: Partial<Edits>) => Promise<unknown>) {
  const client = useQueryClient();
  const queryKey = ['draft', id];
  const [edits, setEdits] = useState(() => client.getQueryData<Partial<Edits>>(queryKey));
  // Saves in one scope take turns, so an older one never lands last.
  const {
    mutate,
    variables: sent,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: save,
    scope: { id },
    onSuccess(_, saved) {
      if (hashKey([saved]) === hashKey([client.getQueryData(queryKey)])) client.removeQueries({ queryKey });
    },
  });

  function edit(changes: Partial<Edits>) {
    const next = { ...edits, ...changes };
    setEdits(next);
    client.setQueryData(queryKey, next);
  }

  function saveNow() {
    if (edits && (edits !== sent || error)) mutate(edits);
  }

  const flush = useEffectEvent(saveNow);
  useEffect(() => () => flush(), []);
  useEffect(() => {
    const timer = setTimeout(() => flush(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [edits]);

  const isSaved = isSuccess && edits === sent;
  const state: DraftState = {
    status: error ? 'failed' : isSaved ? 'saved' : edits ? 'saving' : 'untouched',
    failure: error ? failureOf(error) : undefined,
    saveNow,
  };
  useReloadWarning(state.status === 'saving');
  return { state, edits, edit };
}
