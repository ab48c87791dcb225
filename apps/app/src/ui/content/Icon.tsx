import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from '../theme/Preferences';
import type { TextColor } from '../theme/tokens';

/** Import each from `lucide-react-native/icons/…`: the package's root adds 237 kB. */
export type Glyph = LucideIcon;

export function Icon({ icon: Drawing, color = 'muted', size = 20 }: { icon: Glyph; color?: TextColor; size?: number }) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size} />
    </View>
  );
}
