import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useColors } from '../theme/Preferences';
import { radius } from '../theme/tokens';

/** True inside a card or a dialog, where nothing needs a card of its own. */
export const OnCardContext = createContext(false);

export function useCardStyle(): ViewStyle {
  const { card, line } = useColors();
  return { backgroundColor: card, borderColor: line, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' };
}
