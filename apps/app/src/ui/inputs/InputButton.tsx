import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { Touchable } from '../actions/Touchable';
import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { commonText } from '../text';
import { space } from '../theme/tokens';
import { useInputFrame, type InputProps } from './input';

interface InputButtonProps extends Pick<InputProps<unknown>, 'label' | 'errorId' | 'disabled' | 'focusRef'> {
  shown: Wording | undefined;
  placeholder?: Wording;
  icon: Glyph;
  onPress(): void;
}

/** Looks like an input and opens a picker. */
export function InputButton({
  label,
  errorId,
  disabled,
  focusRef,
  shown,
  placeholder = commonText.choose,
  icon,
  onPress,
}: InputButtonProps) {
  const { style, ...frame } = useInputFrame({
    label: joinWordings([label, shown ?? placeholder], ': '),
    errorId,
    disabled,
  });
  return (
    <Touchable
      {...frame}
      ref={focusRef}
      aria-haspopup="dialog"
      disabled={disabled}
      onPress={onPress}
      style={[style, { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space(2) }]}
    >
      <Text color={shown ? 'ink' : 'muted'} lines={1}>
        {shown ?? placeholder}
      </Text>
      <Icon icon={icon} size={18} />
    </Touchable>
  );
}
