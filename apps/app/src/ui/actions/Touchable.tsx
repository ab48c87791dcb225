import type { Wording } from '@cloud-hr/rules/text';
import { Link } from 'expo-router';
import { useState, type Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import type { Glyph } from '../content/Icon';
import { useColors } from '../theme/Preferences';

/** Where a press leads: to an address, which on the web is a real link, or to a function. */
export interface Target {
  href?: string;
  onPress?: () => unknown;
}

export interface Action extends Target {
  label: Wording;
  icon?: Glyph;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

/** `false` leaves an action out: `can('payroll.lock') && { … }`. */
export type Actions = readonly (Action | false | null | undefined)[];

interface TouchableProps extends Target, Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Returns to the screen if it is further back, so that tabs do not pile screens up. */
  backIfOpen?: boolean;
}

const PRESSED_BY_SPACE: unknown[] = ['checkbox', 'radio', 'tab', 'menuitem'];

/** Anything that can be pressed. It shows the hover and the press. */
export function Touchable({
  href,
  onPress,
  backIfOpen,
  style,
  disabled,
  role = href ? 'link' : 'button',
  ...props
}: TouchableProps) {
  const { wash } = useColors();
  const [isHovered, setHovered] = useState(false);
  const [isPressed, setPressed] = useState(false);
  const look = StyleSheet.flatten([
    (isHovered || isPressed) && { backgroundColor: wash.neutral },
    style,
    (disabled || isPressed) && { opacity: disabled ? 0.5 : 0.7 },
  ]);

  // On the web, Pressable answers the space bar only for buttons.
  function onKeyDown(event: { key: string; preventDefault(): void }) {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
  }

  const pressable = (
    <Pressable
      {...props}
      {...(PRESSED_BY_SPACE.includes(role) && { onKeyDown })}
      role={role}
      disabled={disabled}
      style={look}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
    />
  );
  return href && !disabled ? (
    <Link href={href} dismissTo={backIfOpen && Platform.OS !== 'web'} asChild>
      {pressable}
    </Link>
  ) : (
    pressable
  );
}
