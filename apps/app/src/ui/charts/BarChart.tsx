import { sum } from '@cloud-hr/rules/lists';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { ScrollView, View } from 'react-native';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { useColors, useSay } from '../theme/Preferences';
import { space, type Tone } from '../theme/tokens';

export interface Series {
  label: Wording;
  tone: Tone;
}

export interface Bar {
  label: Wording;
  /** One for each series. */
  values: number[];
  /** Written over a column in place of its total. */
  caption?: Wording;
}

interface BarChartProps {
  series: Series[];
  bars: Bar[];
  format?(value: number): Wording;
  /** Columns suit months and scores, and rows suit long names. Series are stacked, except in `pairs`. */
  layout?: 'columns' | 'pairs' | 'rows';
  /** Of the tallest column. */
  height?: number;
}

const MIN_COLUMN_WIDTH = 34;

function Legend({ series }: { series: Series[] }) {
  const colors = useColors();
  return (
    <Row wrap style={{ columnGap: space(4) }}>
      {series.map(({ label, tone }, n) => (
        <Row key={n} gap={1}>
          <View style={{ width: space(3), height: space(3), borderRadius: space(1), backgroundColor: colors[tone] }} />
          <Text variant="small" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function BarChart({ series, bars, format = String, layout = 'columns', height = 140 }: BarChartProps) {
  const [colors, say] = [useColors(), useSay()];
  const stacksOf = ({ values }: Bar) => {
    const parts = series.map(({ tone }, n) => ({ tone, value: Math.max(0, values[n] ?? 0) }));
    return (layout === 'pairs' ? parts.map((part) => [part]) : [parts]).map((stack) => ({
      total: sum(stack.map(({ value }) => value)),
      fill: stack.map(
        ({ tone, value }, n) =>
          value > 0 && <View key={n} style={{ flexGrow: value * 1000, backgroundColor: colors[tone] }} />,
      ),
    }));
  };
  const longest = Math.max(Number.MIN_VALUE, ...bars.flatMap(stacksOf).map(({ total }) => total));
  const described = ({ label, values }: Bar) => {
    const figures = series.map((one, n) => joinWordings([one.label, format(values[n] ?? 0)], ' '));
    return { accessible: true, role: 'img', 'aria-label': say(joinWordings([label, ...figures], ', ')) } as const;
  };

  const rows = bars.map((bar, n) => (
    <Stack key={n} gap={1} {...described(bar)}>
      <Row justify="space-between">
        <Text variant="small" lines={1}>
          {bar.label}
        </Text>
        <Text variant="small" strong>
          {format(sum(bar.values))}
        </Text>
      </Row>
      {stacksOf(bar).map(({ total, fill }, place) => (
        <View
          key={place}
          style={{
            flexDirection: 'row',
            width: `${(total / longest) * 100}%`,
            height: space(3),
            borderRadius: space(1),
            overflow: 'hidden',
          }}
        >
          {fill}
        </View>
      ))}
    </Stack>
  ));

  const columns = bars.map((bar, n) => (
    <Stack key={n} grow gap={1} style={{ minWidth: MIN_COLUMN_WIDTH }} {...described(bar)}>
      <Row
        gap={0.5}
        align="flex-end"
        justify="center"
        style={{ height: height + space(5), borderBottomWidth: 1, borderColor: colors.line }}
      >
        {stacksOf(bar).map(({ total, fill }, place) => (
          <Stack key={place} gap={0} align="center">
            {total > 0 && <Text variant="tiny">{bar.caption ?? format(total)}</Text>}
            <View
              style={{
                flexDirection: 'column-reverse',
                // The tones are alike in lightness.
                gap: 1.5,
                width: space(layout === 'pairs' ? 4 : 7),
                height: (total / longest) * height,
                borderTopLeftRadius: space(1),
                borderTopRightRadius: space(1),
                overflow: 'hidden',
              }}
            >
              {fill}
            </View>
          </Stack>
        ))}
      </Row>
      <Text variant="tiny" color="muted" align="center">
        {bar.label}
      </Text>
    </Stack>
  ));

  return (
    <Stack gap={3}>
      {layout === 'rows' ? (
        rows
      ) : (
        <ScrollView horizontal tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
          {columns}
        </ScrollView>
      )}
      {series.length > 1 && <Legend series={series} />}
    </Stack>
  );
}
