import type { InputColumn, InputRow } from '@cloud-hr/contract/payroll';
import { useEffect, useEffectEvent, useState } from 'react';
import { useReloadWarning } from '#ui';
import { cellOf, editOf, type SheetProps } from './cells';

/** A row's cells, with what is being typed in one of them. That becomes an edit when the cell is left. */
export function useRowCells(row: InputRow, { unsaved, onEdit }: Pick<SheetProps, 'unsaved' | 'onEdit'>) {
  const [draft, setDraft] = useState<{ column: InputColumn; text: string }>();
  useReloadWarning(draft !== undefined);

  function commit() {
    if (draft && draft.text !== cellOf(row, draft.column, unsaved).value)
      onEdit([editOf(row, draft.column, draft.text)]);
    setDraft(undefined);
  }

  // A row can go without ever losing the focus: on Back, or when a phone's list scrolls.
  const commitOnLeaving = useEffectEvent(commit);
  useEffect(() => () => commitOnLeaving(), []);

  function cellIn(column: InputColumn) {
    const cell = cellOf(row, column, unsaved);
    return draft?.column.id === column.id ? { ...cell, value: draft.text } : cell;
  }

  return { cellIn, setDraft, commit };
}
