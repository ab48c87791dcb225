import { sum } from '@cloud-hr/rules/lists';
import type { Column } from './columns';

/** The pixels that one unit of width needs, and the fewest that do once words are wrapped. */
const UNIT = { easy: 94, tight: 72 };

/** A narrower column would break its words. */
const WORD_WIDTH = 1.2;

/** A column this wide holds sentences, which a phone shows in some other way. */
const PROSE_WIDTH = 3;

export const widthOf = (column: Column<never>, place: number): number =>
  column.width ?? (place === 0 ? 2 : column.kind === 'money' ? 1.4 : column.kind === 'date' || column.tone ? 1.2 : 1);

/** In pixels. Words can wrap, but amounts and dates cannot. */
export function leastWidthOf(column: Column<never>, place: number): number {
  const width = widthOf(column, place);
  if (column.kind === 'money' || column.kind === 'date') return width * UNIT.easy;
  return Math.max(width * UNIT.tight, Math.min(width, WORD_WIDTH) * UNIT.easy);
}

/** Leaves out the columns that a phone does without, from the last, until the rest fit with ease. */
export function fitColumns<Item>(columns: Column<Item>[], room: number): Column<Item>[] {
  const spare = columns
    .filter(({ onPhone, keepsInTable, width = 1 }) => onPhone === 'hidden' && !keepsInTable && width < PROSE_WIDTH)
    .at(-1);
  if (!spare || sum(columns.map(widthOf)) * UNIT.easy <= room) return columns;
  return fitColumns(
    columns.filter((column) => column !== spare),
    room,
  );
}
