import type { ViewStyle } from 'react-native';
import { useColors } from '../theme/Preferences';
import { radius } from '../theme/tokens';

export function useCardStyle(): ViewStyle {
  const { card, line } = useColors();
  return { backgroundColor: card, borderColor: line, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' };
}
