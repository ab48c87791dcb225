import type { Operation } from '@cloud-hr/contract/core';
import type { ImportTerms, PreviewRow, RowOutcome } from '@cloud-hr/contract/imports';
import { inBatches } from '@cloud-hr/rules/lists';
import type { Phrase, Wording } from '@cloud-hr/rules/text';
import { writeAudit, type Scope } from '#pipeline';
import type { Field, Progress, Shape, Table } from './table';

export type Difference = PreviewRow['changes'][number];

/** What saving would do about one row. */
export interface Entry {
  row: number;
  subject: Wording;
  outcome: RowOutcome;
  /** Worded only for the rows that are shown. */
  changes(): Difference[];
}

export interface Plan {
  entries: Entry[];
  notices?: Phrase[];
  /** Some of its checks can only be made by saving, so a preview saves and rolls back. */
  needsRehearsal?: boolean;
  save?(progress: Progress): Promise<void>;
}

export interface Importer extends Shape {
  /** The template's columns, where they are not the fields that have an example. */
  templateFields?: readonly Field[];
  /** Writes nothing. Whatever is wrong goes into the table's findings. */
  plan(table: Table): Promise<Plan>;
}

/** A kind of import, given the company whose components, shifts or leave types are its columns. */
export type Kind = (scope: Scope, terms: ImportTerms) => Importer | Promise<Importer>;

export const nothingPlanned: Plan = { entries: [] };

export function differenceIn<Value>(field: Field<Value>, from: Value | null, to: Value | null): Difference {
  return { field: field.label, from: from === null ? null : field.show(from), to: to === null ? null : field.show(to) };
}

/** A row is new if nothing that it sets had a value before. */
export function outcomeOf(changes: readonly { before: unknown }[]): RowOutcome {
  if (changes.length === 0) return 'unchanged';
  return changes.every(({ before }) => before === null) ? 'added' : 'changed';
}

const SAVED_AT_ONCE = 2500;

/** Saves in batches. The audit rows go under the form's own operation, which also decides who may read them. */
export function savingAs<Item>(
  scope: Scope,
  form: Operation,
  items: readonly Item[],
  saveBatch: (batch: Item[]) => Promise<unknown>,
  size = SAVED_AT_ONCE,
) {
  return async (progress: Progress): Promise<void> => {
    for (const [n, batch] of inBatches(items, size).entries()) {
      await progress(n * size, items.length);
      await saveBatch(batch);
      if (scope.auditNotes.length > 0) await writeAudit(scope, form.name);
    }
  };
}
