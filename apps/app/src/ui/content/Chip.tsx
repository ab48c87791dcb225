import type { Wording } from '@cloud-hr/rules/text';
import { View } from 'react-native';
import { useColors } from '../theme/Preferences';
import { radius, space, type Tone } from '../theme/tokens';
import { Text } from './Text';

/** A status, in words as well as colour. */
export function Chip({ label, tone = 'neutral' }: { label: Wording; tone?: Tone }) {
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
