import { useState } from 'react';

/** Which record a dialog is editing, if any. It is looked up afresh, so the dialog sees another admin's edit. */
export function useEditor<Item extends { id: string }>(items: readonly Item[] | undefined) {
  const [editing, setEditing] = useState<{ id?: string }>();
  return {
    isOpen: editing !== undefined,
    /** Undefined for a new one. */
    item: items?.find(({ id }) => id === editing?.id),
    add: () => setEditing({}),
    edit: ({ id }: Item) => setEditing({ id }),
    close: () => setEditing(undefined),
  };
}
