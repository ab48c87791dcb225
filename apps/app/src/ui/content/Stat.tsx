import type { Wording } from '@cloud-hr/rules/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '../layout/Card';
import { useIsWide } from '../layout/useIsWide';
import { typeScale, type TextColor } from '../theme/tokens';
import { Text } from './Text';

/** The average width of an amount's characters, in ems. */
const FIGURE_WIDTH = 0.56;

/** Narrower cards take the smaller type whatever they hold, so that a row of them matches. */
const ROOMY = 175;

/** A headline figure. Set several in `<Columns minWidth={150}>`. */
export function Stat({
  label,
  value,
  detail,
  color,
}: {
  label: Wording;
  value: Wording | number;
  detail?: Wording;
  color?: TextColor;
}) {
  const isWide = useIsWide();
  const [room, setRoom] = useState(Infinity);
  // An amount that broke across two lines would read as two.
  const fits = (size: keyof typeof typeScale) =>
    typeof value !== 'string' || value.length * FIGURE_WIDTH * typeScale[size].fontSize <= room;
  const variant = isWide && room >= ROOMY && fits('title') ? 'title' : fits('heading') ? 'heading' : 'body';
  return (
    <Card gap={1} padding={isWide ? 4 : 3} style={{ flexGrow: 1 }}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        <Text variant={variant} strong={variant === 'body'} color={color}>
          {value}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </Card>
  );
}
