import { describeIssue } from '@cloud-hr/contract/core';
import {
  accept,
  keyOf,
  readDate,
  readDecimal,
  readIdentifier,
  readMoney,
  readYesNo,
  type Cell,
  type DateContext,
} from '@cloud-hr/rules/cells';
import { keysOf } from '@cloud-hr/rules/lists';
import { formatDecimal, formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { languages, say, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import type { z } from 'zod';
import type { SheetColumn } from '#platform/sheets';
import { text } from './text';

export type Reading<Value> = { ok: true; value: Value } | { ok: false; message: Phrase };

/** How one sort of value is read from a cell, and written back. */
export interface Format<Value> {
  kind: SheetColumn['kind'];
  /** `column` gives all of the column's cells, its heading first. */
  reader(dates: DateContext, column: () => Cell[]): (cell: Cell) => Reading<Value>;
  show(value: Value): Wording;
  /** With these, a cell that cannot be read becomes a question. */
  choices?: { value: string; label: Wording }[];
}

/** How a field's column is recognised. Case, punctuation and common abbreviations do not matter. */
export interface Naming {
  label: Wording;
  /** Headings beside the label, between bars. The earlier wins when two columns match. */
  names?: string;
  /** Headings that can mean this or something else, so the user is asked. */
  perhaps?: string;
  /** Whether a value belongs here. It decides between the meanings of a heading. */
  fits?(cell: Cell): boolean;
  /** For headings that are data, such as the days of a month. */
  heads?(heading: Cell): boolean;
  /** Takes any number of columns. */
  many?: boolean;
  /** For the template's example row. A field without one is left out of the template. */
  example?: Wording | number | null;
}

export interface Field<Value = unknown> extends Format<Value>, Naming {
  key: string;
}

export function defineFields<Specs extends Record<string, Omit<Field, 'key'>>>(specs: Specs) {
  const fields = Object.entries(specs).map(([key, spec]) => [key, { ...spec, key }]);
  return Object.fromEntries(fields) as { [Key in keyof Specs]: Specs[Key] & { key: Key } };
}

export const reject = (message: Phrase): Reading<never> => ({ ok: false, message });

export const asText: Format<string> = { kind: 'text', reader: () => readIdentifier, show: (value) => value };
export const asMoney: Format<Rupiah> = { kind: 'money', reader: () => readMoney, show: formatRupiah };
export const asNumber: Format<number> = { kind: 'number', reader: () => readDecimal, show: formatDecimal };
export const asYesNo: Format<boolean> = {
  kind: 'text',
  reader: () => readYesNo,
  show: (is) => (is ? text.yes : text.no),
};
export const asDate: Format<LocalDate> = {
  kind: 'date',
  reader: (dates) => (cell) => readDate(cell, dates),
  show: formatDate,
};

export const spellingsOf = (wording: Wording): string[] => languages.map((language) => say(wording, language));

/** Known by its key, its label or another spelling. A spelling that two choices share is asked about. */
export function asChoice<Value extends string>(
  labels: Record<Value, Wording>,
  others: Partial<Record<NoInfer<Value>, string>> = {},
): Format<Value> {
  const meanings = new Map<string, Value | null>();
  for (const value of keysOf(labels))
    for (const key of new Set([value, ...spellingsOf(labels[value]), ...(others[value]?.split('|') ?? [])].map(keyOf)))
      meanings.set(key, meanings.has(key) ? null : value);
  return {
    kind: 'text',
    reader: () => (cell) => {
      const value = meanings.get(keyOf(cell));
      return value ? accept(value) : reject(text.unknownChoice);
    },
    show: (value) => labels[value],
    choices: keysOf(labels).map((value) => ({ value, label: labels[value] })),
  };
}

/** Passes what was read through the schema of the form's own field. */
export function checkedBy<Value>(schema: z.ZodType, format: Format<Value>): Format<Value> {
  function check(reading: Reading<Value>): Reading<Value> {
    if (!reading.ok) return reading;
    const { data, error } = schema.safeParse(reading.value, { reportInput: true });
    return error?.issues[0] ? reject(describeIssue(error.issues[0])) : accept(data as Value);
  }
  return {
    ...format,
    reader(dates, column) {
      const read = format.reader(dates, column);
      return (cell) => check(read(cell));
    },
  };
}
