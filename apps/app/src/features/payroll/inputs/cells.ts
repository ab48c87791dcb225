import { MAX_AMOUNT } from '@cloud-hr/contract/core';
import type { InputColumn, InputRow } from '@cloud-hr/contract/payroll';
import { amountIn } from '@cloud-hr/rules/cells';
import { sumBy } from '@cloud-hr/rules/lists';
import { groupDigits, type Rupiah } from '@cloud-hr/rules/money';

export interface Edit {
  employeeId: string;
  componentId: string;
  text: string;
  /** Null empties the cell. Undefined where the text is no amount: it stays on screen and is not sent. */
  amount: Rupiah | null | undefined;
}

export type Edits = ReadonlyMap<string, Edit>;

export interface SheetProps {
  /** Those that the search leaves. */
  rows: readonly InputRow[];
  everyone: readonly InputRow[];
  columns: readonly InputColumn[];
  unsaved: Edits;
  readOnly: boolean;
  onEdit(edits: readonly Edit[]): void;
}

export const keyOf = (cell: Pick<Edit, 'employeeId' | 'componentId'>): string => cell.employeeId + cell.componentId;

export function editOf({ employeeId }: InputRow, { id: componentId }: InputColumn, text: string): Edit {
  if (text.trim() === '') return { employeeId, componentId, text, amount: null };
  const amount = amountIn(text);
  return {
    employeeId,
    componentId,
    text,
    amount: typeof amount === 'number' && Math.abs(amount) <= MAX_AMOUNT ? amount : undefined,
  };
}

const show = (amount: Rupiah | null | undefined) => (typeof amount === 'number' ? groupDigits(amount) : '');

export function cellOf({ employeeId, entered, calculated }: InputRow, { id }: InputColumn, unsaved: Edits) {
  const edit = unsaved.get(keyOf({ employeeId, componentId: id }));
  const isInvalid = edit !== undefined && edit.amount === undefined;
  return {
    value: isInvalid ? edit.text : show(edit ? edit.amount : entered[id]),
    placeholder: show(calculated[id]),
    isInvalid,
  };
}

/** A control total for whatever was typed or pasted, as last saved. */
export const totalOfColumn = (rows: readonly InputRow[], { id }: InputColumn): Rupiah =>
  sumBy(rows, ({ entered, calculated }) => entered[id] ?? calculated[id] ?? 0);
