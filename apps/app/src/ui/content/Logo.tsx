import { View } from 'react-native';
import { palettes } from '../theme/tokens';
import { Path, Rect, Svg } from './svg';

const { accent, card } = palettes.light;

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={12} fill={accent} />
        <Path d="M15 35a8 8 0 0 1-1.2-15.9 10.5 10.5 0 0 1 20.4 0A8 8 0 0 1 33 35z" fill={card} />
        <Path d="M24 19a4 4 0 1 1 0 8 4 4 0 0 1 0-8zM17 36a7 7 0 0 1 14 0z" fill={accent} />
      </Svg>
    </View>
  );
}
