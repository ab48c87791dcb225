import type { Wording } from '@cloud-hr/rules/text';
import Check from 'lucide-react-native/icons/check';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { useColors, useSay } from '../theme/Preferences';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import type { InputProps, Option } from './input';

interface CheckboxProps extends Pick<InputProps<boolean>, 'label' | 'value' | 'disabled' | 'focusRef'> {
  detail?: Wording;
  /** Only the box, as at the start of a row. */
  bare?: boolean;
  onChange(value: boolean): void;
}

const box = { width: space(5), height: space(5), borderRadius: space(1), borderWidth: 1.5 };

function Box({ isOn }: { isOn: boolean }) {
  const { accent, card, fieldLine } = useColors();
  const colors = { borderColor: isOn ? accent : fieldLine, backgroundColor: isOn ? accent : card };
  return (
    <Stack align="center" justify="center" style={[box, colors]}>
      {isOn && <Icon icon={Check} color="inverse" size={16} />}
    </Stack>
  );
}

export function Checkbox({ label, detail, bare, value, onChange, disabled, focusRef }: CheckboxProps) {
  const say = useSay();
  return (
    <Touchable
      ref={focusRef}
      role="checkbox"
      aria-checked={!!value}
      aria-label={bare ? say(label) : undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[{ borderRadius: radius.control }, !bare && { marginHorizontal: -space(2), paddingHorizontal: space(2) }]}
    >
      <Row gap={3} justify="center" style={{ minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE }}>
        <Box isOn={Boolean(value)} />
        {!bare && (
          <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, paddingVertical: space(1.5) }}>
            <Text>{label}</Text>
            {detail !== undefined && (
              <Text variant="small" color="muted">
                {detail}
              </Text>
            )}
          </Stack>
        )}
      </Row>
    </Touchable>
  );
}

export function CheckboxGroup<Value extends string | number>({
  options,
  ...input
}: InputProps<Value[]> & { options: readonly Option<Value>[] }) {
  const chosen = input.value ?? [];
  return (
    <Stack role="group" aria-label={useSay()(input.label)} gap={0}>
      {options.map(({ value, ...option }, place) => (
        <Checkbox
          key={value}
          {...option}
          focusRef={place === 0 ? input.focusRef : undefined}
          disabled={input.disabled}
          value={chosen.includes(value)}
          onChange={(isOn) => input.onChange(isOn ? [...chosen, value] : chosen.filter((other) => other !== value))}
        />
      ))}
    </Stack>
  );
}
