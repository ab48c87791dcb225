import type { Wording } from '@cloud-hr/rules/text';
import { View } from 'react-native';
import { Row } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { useColors } from '../theme/Preferences';
import { space, type TextColor } from '../theme/tokens';
import { Text } from './Text';

export interface FigureRow {
  cells: Wording[];
  /** For a total. */
  strong?: boolean;
  color?: TextColor;
}

function Line({ cells, strong, color, isHeading, isFirst }: FigureRow & { isHeading?: boolean; isFirst?: boolean }) {
  const rule = {
    borderTopWidth: isFirst ? 0 : 1,
    borderColor: useColors().line,
    paddingVertical: space(1.5),
    rowGap: 0,
  };
  const hasSeveralFigures = cells.length > 2;
  // On a phone, several figures get a line of their own under the label.
  const wraps = !useIsWide() && hasSeveralFigures;
  const [labelStyle, figureStyle] = [
    wraps ? ({ width: '100%' } as const) : { flex: 2.5 },
    hasSeveralFigures && { flex: 1 },
  ];
  return (
    <Row role="row" wrap={wraps} gap={2} align="flex-start" style={rule}>
      {cells.map((cell, n) => (
        <View key={n} role={isHeading ? 'columnheader' : 'cell'} style={n === 0 ? labelStyle : figureStyle}>
          <Text variant={isHeading ? 'small' : 'body'} strong={strong} color={color} align={n === 0 ? 'left' : 'right'}>
            {cell}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** A small table inside a card, with its figures to the right. */
export function FigureTable({ headings, rows }: { headings?: Wording[]; rows: (FigureRow | false)[] }) {
  return (
    <View role="table">
      {headings && <Line cells={headings} color="muted" strong isHeading isFirst />}
      {rows
        .filter((row) => !!row)
        .map((row, n) => (
          <Line key={n} {...row} isFirst={n === 0 && !headings} />
        ))}
    </View>
  );
}
