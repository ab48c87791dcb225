import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Makes each variant of a style once, for parts that a screen draws by the hundred. On the web it then becomes classes,
 * where an inline style is worked out anew for every element.
 */
export function sharedStyles<
  Variant extends (string | number | boolean | undefined)[],
  Style extends ViewStyle | TextStyle,
>(make: (...variant: Variant) => Style): (...variant: Variant) => Style {
  const made = new Map<string, Style>();
  return (...variant) => {
    const key = variant.join();
    const style = made.get(key) ?? StyleSheet.create({ style: make(...variant) }).style;
    made.set(key, style);
    return style;
  };
}
