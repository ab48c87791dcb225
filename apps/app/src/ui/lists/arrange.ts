import type { Wording } from '@cloud-hr/rules/text';
import { matchesSearch } from '../inputs/matchesSearch';
import { formatCell, type CellValue, type Column } from './columns';
import { directions, type ListView } from './source';

const collator = new Intl.Collator('id', { numeric: true });

/** Searches and sorts a whole list. `view.sort` is the column's place. */
export function arrange<Item>(
  items: readonly Item[],
  columns: Column<Item>[],
  view: ListView,
  say: (wording: Wording) => string,
): readonly Item[] {
  const { search, sort, order = 'asc' } = view;
  const textOf = (item: Item) =>
    columns
      .map(({ value, kind, detail }) => `${say(formatCell(value(item), kind))} ${say(detail?.(item) ?? '')}`)
      .join(' ');
  const found = search ? items.filter((item) => matchesSearch(textOf(item), search)) : items;

  const column = columns[Number(sort)];
  if (!column) return found;
  const compare = (a: CellValue, b: CellValue) =>
    typeof a === 'number' || typeof b === 'number'
      ? Number(a ?? 0) - Number(b ?? 0)
      : collator.compare(say(a ?? ''), say(b ?? ''));
  return [...found].sort((a, b) => compare(column.value(a), column.value(b)) * directions[order]);
}
