import type { Wording } from '@cloud-hr/rules/text';
import { matchesSearch } from '../inputs/matchesSearch';
import { formatCell, type CellValue, type Column } from './columns';
import { directions, isColumnPlace, type ListView } from './source';

const collator = new Intl.Collator('id', { numeric: true });

/** Searches and sorts a whole list. An order of the server's is left as it came. */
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

  const column = isColumnPlace(sort) && columns.find((one) => one.sort === sort);
  if (!column) return found;
  const { sortValue = column.value } = column;
  const compare = (a: CellValue, b: CellValue) =>
    typeof a === 'number' || typeof b === 'number'
      ? Number(a ?? 0) - Number(b ?? 0)
      : collator.compare(say(a ?? ''), say(b ?? ''));
  return found
    .map((item) => ({ item, key: sortValue(item) }))
    .sort((a, b) => compare(a.key, b.key) * directions[order])
    .map(({ item }) => item);
}
