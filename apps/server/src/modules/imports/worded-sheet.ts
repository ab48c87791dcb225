import { say, type Language, type Wording } from '@cloud-hr/rules/text';
import type { Scope } from '#pipeline';
import { writeSheet, type Sheet } from '#platform/sheets';
import type { Field } from './table';

export interface WordedSheet extends Pick<Sheet, 'format'> {
  title: Wording;
  columns: readonly Pick<Field, 'label' | 'kind'>[];
  rows: (Wording | number | null)[][];
}

export function writeWorded({ services }: Scope, language: Language, { title, format, columns, rows }: WordedSheet) {
  return writeSheet(services.workers, {
    title: say(title, language),
    format,
    columns: columns.map(({ label, kind }) => ({ title: say(label, language), kind })),
    rows: rows.map((row) => row.map((value) => (value instanceof Object ? value[language] : value))),
  });
}
