import type { Wording } from '@cloud-hr/rules/text';
import { Text as NativeText } from 'react-native';
import { useColors, useSay } from '../theme/Preferences';
import { typeScale, type TextColor } from '../theme/tokens';

interface TextProps {
  children: Wording | number;
  variant?: keyof typeof typeScale;
  color?: TextColor;
  strong?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Cuts the text with an ellipsis after this many lines. */
  lines?: number;
  headingLevel?: 1 | 2 | 3;
  selectable?: boolean;
  id?: string;
}

export function Text({
  children,
  variant = 'body',
  color = 'ink',
  strong,
  align,
  lines,
  headingLevel,
  ...props
}: TextProps) {
  const say = useSay();
  return (
    <NativeText
      {...props}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      numberOfLines={lines}
      style={[
        typeScale[variant],
        { color: useColors()[color], textAlign: align, flexShrink: 1, fontVariant: ['tabular-nums'] },
        strong && { fontWeight: '600' },
      ]}
    >
      {typeof children === 'number' ? children : say(children)}
    </NativeText>
  );
}
