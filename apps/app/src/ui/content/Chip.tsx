import type { Wording } from '@cloud-hr/rules/text';
import { View } from 'react-native';
import { Row } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { useColors } from '../theme/Preferences';
import { radius, space, type Tone } from '../theme/tokens';
import { Text } from './Text';

export interface ChipProps {
  label: Wording;
  tone?: Tone;
}

/** A status, in words as well as colour. */
export function Chip({ label, tone = 'neutral' }: ChipProps) {
  const backgroundColor = useColors().wash[tone];
  return (
    <View style={{ flexDirection: 'row', flexShrink: 1 }}>
      <View
        style={{
          backgroundColor,
          borderRadius: radius.card,
          paddingHorizontal: space(2),
          paddingVertical: 2,
          flexShrink: 1,
        }}
      >
        <Text variant="small" strong color={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Several in one cell of a list. */
export function Chips({ chips }: { chips: ChipProps[] }) {
  return (
    <Row wrap gap={1} justify={useIsWide() ? 'flex-start' : 'flex-end'} style={{ maxWidth: '100%' }}>
      {chips.map((chip, n) => (
        <Chip key={n} {...chip} />
      ))}
    </Row>
  );
}
