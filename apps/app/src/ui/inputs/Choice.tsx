import { Touchable } from '../actions/Touchable';
import { Text } from '../content/Text';
import { arrowKeys } from '../desktop';
import { Row } from '../layout/Stack';
import { useColors } from '../theme/Preferences';
import { TOUCH_SIZE } from '../theme/tokens';
import { useInputFrame, type InputProps, type Option } from './input';

/** Two to five short options, all in view and one tap away. */
export function Choice<Value extends string | number>({
  options,
  ...input
}: Omit<InputProps<Value>, 'onChange'> & { options: readonly Option<Value>[]; onChange(value: Value): void }) {
  const { accent, wash } = useColors();
  const { style, ...frame } = useInputFrame(input);
  return (
    <Row {...frame} {...arrowKeys} role="radiogroup" wrap>
      {options.map(({ value, label }, place) => {
        const isChosen = value === input.value;
        return (
          <Touchable
            key={value}
            ref={place === 0 ? input.focusRef : undefined}
            role="radio"
            aria-checked={isChosen}
            disabled={input.disabled}
            onPress={() => input.onChange(value)}
            style={[
              style,
              { flexGrow: 1, minWidth: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
              isChosen && { borderColor: accent, backgroundColor: wash.accent },
            ]}
          >
            <Text strong={isChosen} color={isChosen ? 'accent' : 'ink'} align="center">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
