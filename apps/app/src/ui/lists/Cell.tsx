import type { Wording } from '@cloud-hr/rules/text';
import { memo, type ReactNode } from 'react';
import { Chip } from '../content/Chip';
import { Text } from '../content/Text';
import type { Tone } from '../theme/tokens';
import { formatCell, type Column } from './columns';

export interface CellProps {
  shown?: string;
  detail?: string;
  tone?: Tone;
  /** From a column that draws itself. */
  children?: ReactNode;
  strong?: boolean;
  align?: 'right';
}

function Custom<Item>({ column, item }: { column: Column<Item>; item: Item }) {
  return column.render?.(item);
}

/** Screens make their columns anew with each render. As plain values, a cell that is unchanged is not drawn again. */
export function contentOf<Item>(column: Column<Item>, item: Item, say: (wording: Wording) => string): CellProps {
  if (column.render) return { children: <Custom column={column} item={item} /> };
  const value = column.value(item) ?? null;
  return {
    shown: say(formatCell(value, column.kind)),
    detail: say(column.detail?.(item) ?? ''),
    tone: value === null ? undefined : column.tone?.(item),
  };
}

export const Cell = memo(function Cell({ shown, detail, tone, children, strong, align }: CellProps) {
  if (shown === undefined) return children;
  return (
    <>
      {tone ? (
        <Chip label={shown} tone={tone} />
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
});
