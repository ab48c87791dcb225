import type { Wording } from '@cloud-hr/rules/text';
import { ScrollView, View } from 'react-native';
import { Row } from '../layout/Stack';
import { useColors } from '../theme/Preferences';
import { space, type TextColor } from '../theme/tokens';
import { Text } from './Text';

export interface FigureRow {
  cells: Wording[];
  /** For a total. */
  strong?: boolean;
  color?: TextColor;
}

const LEAST_COLUMN_WIDTH = 112;

function Line({ cells, strong, color, isHeading, isFirst }: FigureRow & { isHeading?: boolean; isFirst?: boolean }) {
  const rule = { borderTopWidth: isFirst ? 0 : 1, borderColor: useColors().line, paddingVertical: space(1.5) };
  return (
    <Row role="row" gap={3} align="flex-start" style={rule}>
      {cells.map((cell, n) => (
        <View
          key={n}
          role={isHeading ? 'columnheader' : 'cell'}
          style={n === 0 ? { flex: 2 } : cells.length > 2 && { flex: 1 }}
        >
          <Text variant={isHeading ? 'small' : 'body'} strong={strong} color={color} align={n === 0 ? 'left' : 'right'}>
            {cell}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** A small table inside a card, with its figures to the right. Unlike a `DataList` it stays a table on a phone. */
export function FigureTable({ headings, rows }: { headings?: Wording[]; rows: (FigureRow | false)[] }) {
  const columns = headings?.length ?? 2;
  const table = (
    <View role="table" style={columns > 2 && { flex: 1, minWidth: (columns + 1) * LEAST_COLUMN_WIDTH }}>
      {headings && <Line cells={headings} color="muted" strong isHeading isFirst />}
      {rows
        .filter((row) => !!row)
        .map((row, n) => (
          <Line key={n} {...row} isFirst={n === 0 && !headings} />
        ))}
    </View>
  );
  if (columns <= 2) return table;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      contentContainerStyle={{ flexGrow: 1, width: (columns + 1) * LEAST_COLUMN_WIDTH }}
    >
      {table}
    </ScrollView>
  );
}
