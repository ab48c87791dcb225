import { sum } from '@cloud-hr/rules/lists';
import type { Column } from './columns';

/** The pixels that one unit of width needs. */
const MIN_UNIT_WIDTH = 94;

/** A column this wide holds sentences, which a phone shows in some other way. */
const PROSE_WIDTH = 3;

export const widthOf = (column: Column<never>, place: number): number =>
  column.width ?? (place === 0 ? 2 : column.kind === 'money' ? 1.4 : column.kind === 'date' ? 1.2 : 1);

export const minWidthOf = (columns: Column<never>[]): number => sum(columns.map(widthOf)) * MIN_UNIT_WIDTH;

/** Leaves out the columns that a phone does without, from the last, until the rest fit. */
export function fitColumns<Item>(columns: Column<Item>[], room: number): Column<Item>[] {
  const spare = columns.filter(({ onPhone, width = 1 }) => onPhone === 'hidden' && width < PROSE_WIDTH).at(-1);
  if (!spare || minWidthOf(columns) <= room) return columns;
  return fitColumns(
    columns.filter((column) => column !== spare),
    room,
  );
}
