import type { Wording } from '@cloud-hr/rules/text';
import { useMemo } from 'react';
import { View } from 'react-native';
import { encode } from 'uqr';
import { palettes, Path, Rect, Svg, useSay } from '#ui';

const SIDE = 184;

/** Always dark on light, which is what scanners expect. */
export function QrCode({ label, value }: { label: Wording; value: string }) {
  const { size, data } = useMemo(() => encode(value, { border: 3 }), [value]);
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View role="img" aria-label={useSay()(label)} style={{ alignSelf: 'center' }}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palettes.light.card} />
        <Path d={squares.join('')} fill={palettes.light.ink} />
      </Svg>
    </View>
  );
}
