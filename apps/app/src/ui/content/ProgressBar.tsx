import type { Wording } from '@cloud-hr/rules/text';
import { View } from 'react-native';
import { useColors, useSay } from '../theme/Preferences';
import { radius, space, type Tone } from '../theme/tokens';

export function ProgressBar({
  label,
  value,
  max,
  tone = 'accent',
}: {
  label: Wording;
  value: number;
  max: number;
  tone?: Tone;
}) {
  const colors = useColors();
  const bar = { height: space(2), borderRadius: radius.round };
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      role="progressbar"
      aria-label={useSay()(label)}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[bar, { backgroundColor: colors.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}
