import { Chip } from '../content/Chip';
import { Text } from '../content/Text';
import { formatCell, type Column } from './columns';

export function Cell<Item>({
  column,
  item,
  strong,
  align,
}: {
  column: Column<Item>;
  item: Item;
  strong?: boolean;
  align?: 'right';
}) {
  if (column.render) return column.render(item);
  const value = column.value(item) ?? null;
  const shown = formatCell(value, column.kind);
  const detail = column.detail?.(item);
  return (
    <>
      {column.tone && value !== null ? (
        <Chip label={shown} tone={column.tone(item)} />
      ) : (
        <Text strong={strong} align={align} lines={3}>
          {shown}
        </Text>
      )}
      {detail ? (
        <Text variant="small" color="muted" align={align} lines={2}>
          {detail}
        </Text>
      ) : null}
    </>
  );
}
