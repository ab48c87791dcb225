import type { Wording } from '@cloud-hr/rules/text';
import { Text as NativeText } from 'react-native';
import { useColors, useSay } from '../theme/Preferences';
import { sharedStyles } from '../theme/sharedStyles';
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

const textStyle = sharedStyles(
  (variant: keyof typeof typeScale, color: string, textAlign: TextProps['align'], strong?: boolean) => ({
    ...typeScale[variant],
    ...(strong && { fontWeight: '600' }),
    color,
    textAlign,
    flexShrink: 1,
    fontVariant: ['tabular-nums'],
  }),
);

/** A line breaks before or after a date, and not inside it. */
const withWholeDates = (words: string) => words.replace(/(\d) ([A-Z][a-z]{2}) (\d{4})/g, '$1\u00a0$2\u00a0$3');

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
      style={textStyle(variant, useColors()[color], align, strong)}
    >
      {typeof children === 'number' ? children : withWholeDates(say(children))}
    </NativeText>
  );
}
