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

/** One batch of a save. Progress is counted in these. */
export type Step = () => Promise<unknown>;

export interface Plan {
  entries: Entry[];
  notices?: Phrase[];
  steps?: Step[];
  /** What a preview runs and rolls back, to meet the refusals that only saving would. */
  rehearsal?: Step[];
}

/** What a plan is for, and where it tells of long work that follows the reading of its rows. */
export interface Purpose {
  isSave: boolean;
  progress: Progress;
}

export interface Importer extends Shape {
  /** The template's columns, where they are not the fields that have an example. */
  templateFields?: readonly Field[];
  /**
   * Whatever is wrong goes into the table's findings. For a preview it writes nothing. For a save it may write as it
   * goes, since a save that is refused rolls back.
   */
  plan(table: Table, purpose: Purpose): Promise<Plan>;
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

const SAVED_AT_ONCE = 1000;

/** Writes the notes so far under the form's own operation, which also decides who may read them. */
export async function auditAs(scope: Scope, form: Operation): Promise<void> {
  if (scope.auditNotes.length > 0) await writeAudit(scope, form.name);
}

export function savingAs<Item>(
  scope: Scope,
  form: Operation,
  items: readonly Item[],
  saveBatch: (batch: Item[]) => Promise<unknown>,
  size = SAVED_AT_ONCE,
): Step[] {
  return inBatches(items, size).map((batch) => async () => {
    await saveBatch(batch);
    await auditAs(scope, form);
  });
}

export async function runSteps(steps: readonly Step[], progress: Progress): Promise<void> {
  for (const [n, step] of steps.entries()) {
    await progress(n, steps.length);
    await step();
  }
}
