import type { Wording } from '@cloud-hr/rules/text';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Touchable } from '../actions/Touchable';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row, Stack } from '../layout/Stack';
import { useSay } from '../theme/Preferences';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import type { InputProps, Option } from './input';

interface CheckboxProps extends Pick<InputProps<boolean>, 'label' | 'value' | 'disabled'> {
  detail?: Wording;
  /** Only the box, as at the start of a row. */
  bare?: boolean;
  onChange(value: boolean): void;
}

export function Checkbox({ label, detail, bare, value, onChange, disabled }: CheckboxProps) {
  const say = useSay();
  return (
    <Touchable
      role="checkbox"
      aria-checked={!!value}
      aria-label={bare ? say(label) : undefined}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={{ borderRadius: radius.control }}
    >
      <Row gap={3} justify="center" style={{ minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE }}>
        <Icon icon={value ? SquareCheck : Square} color={value ? 'accent' : 'muted'} size={24} />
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
      {options.map(({ value, ...option }) => (
        <Checkbox
          key={value}
          {...option}
          disabled={input.disabled}
          value={chosen.includes(value)}
          onChange={(isOn) => input.onChange(isOn ? [...chosen, value] : chosen.filter((other) => other !== value))}
        />
      ))}
    </Stack>
  );
}
