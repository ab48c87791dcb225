import type { Permission } from '@cloud-hr/contract/core';
import { keysOf } from '@cloud-hr/rules/lists';
import type { Phrase, Wording } from '@cloud-hr/rules/text';
import type { Instant } from '@cloud-hr/rules/time';
import type { Generated } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import { insertMany, insertCommand, json, type Json, type OptionalJson, type Owned } from '#platform/database';
import type { Scope } from './scope';

export interface Change {
  field: Phrase;
  from: Wording | null;
  to: Wording | null;
  /** A reader without this is not shown the values. */
  needs?: Permission;
}

export interface AuditNote {
  /** What a person calls the record: its name or title. */
  subject?: Wording;
  employeeId?: string;
  changes?: Change[];
  /** A reader without this is not shown the row, even when another area's operation left it. */
  needs?: Permission;
}

declare module '#platform/database' {
  interface Tables {
    auditEntries: Owned & {
      id: Generated<number>;
      at: Instant;
      actorId: string;
      actorName: string;
      operation: string;
      subject: OptionalJson<Wording | null>;
      employeeId: string | null;
      changes: Json<Change[]>;
      needs: Permission | null;
    };
  }
}

/** Says what this operation's audit row is about. Without a note, the row has only who did what, and when. */
export function audit(scope: Scope, note: AuditNote): void {
  scope.auditNotes.push(note);
}

const NO_ENTRY: AuditNote = {};

/** For a resend of what is already done, which would otherwise leave a second, blank entry. */
export function auditNothing({ auditNotes }: Scope): void {
  auditNotes.push(NO_ENTRY);
}

const insertEntry = insertCommand('auditEntries');

export async function writeAudit({ db, now, actor, auditNotes }: Scope, operation: string): Promise<void> {
  const notes: AuditNote[] = auditNotes.length > 0 ? auditNotes.splice(0).filter((note) => note !== NO_ENTRY) : [{}];
  const entries = notes.map(({ subject = null, employeeId = null, changes = [], needs = null }) => ({
    at: now,
    actorId: actor.id,
    actorName: actor.name,
    operation,
    subject,
    employeeId,
    changes,
    needs,
  }));
  const [entry] = entries;
  if (!entry || entries.length > 1) return insertMany(db, 'auditEntries', entries);
  // Nearly every write leaves exactly one, so that case has a statement of its own.
  const subject = entry.subject === null ? undefined : json(entry.subject);
  await insertEntry(db, { ...entry, subject, changes: json(entry.changes) });
}

/** A label is enough for text, a count or a yes or no. Money, dates and enums also say how they are shown. */
export type AuditedFields<Values> = {
  [Key in keyof Values]?:
    Phrase | { label: Phrase; show?(value: NonNullable<Values[Key]>): Wording; needs?: Permission };
};

function showPlainly(value: unknown): Wording {
  if (typeof value === 'boolean') return value ? { id: 'Ya', en: 'Yes' } : { id: 'Tidak', en: 'No' };
  return String(value);
}

/** The listed fields that differ, in words. `before` is null for a new record, and `after` for a removed one. */
export function changesBetween<Values extends object>(
  before: Values | null,
  after: Values | null,
  fields: AuditedFields<NoInfer<Values>>,
): Change[] {
  return keysOf<keyof Values & string>(fields).flatMap((key) => {
    const field = fields[key];
    const [from, to] = [before?.[key] ?? null, after?.[key] ?? null];
    if (!field || isDeepStrictEqual(from, to)) return [];
    const { label, show = showPlainly, needs } = 'label' in field ? field : { label: field };
    return [{ field: label, from: from === null ? null : show(from), to: to === null ? null : show(to), needs }];
  });
}

/** Gives the function that notes the creation, edit or removal of one kind of record, under its name or title. */
export function auditorOf<Values extends object>(
  subjectOf: (record: Values) => Wording,
  fields: AuditedFields<Values>,
) {
  return (scope: Scope, before: Values | null, after: Values | null): void => {
    const record = after ?? before;
    audit(scope, { subject: record ? subjectOf(record) : undefined, changes: changesBetween(before, after, fields) });
  };
}
