import { ActivityIndicator } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { useColors } from '../theme/Preferences';
import { radius, space, TOUCH_SIZE } from '../theme/tokens';
import { Touchable, type Action } from './Touchable';

interface ButtonProps extends Action {
  /** A screen has one primary button. */
  variant?: 'primary' | 'outline' | 'plain';
  large?: boolean;
}

export function Button({ label, icon, danger, busy, disabled, variant = 'outline', large, ...target }: ButtonProps) {
  const colors = useColors();
  const tone = danger ? 'danger' : 'accent';
  const { color, ...surface } = (
    {
      primary: { color: 'inverse', backgroundColor: colors[tone] },
      outline: {
        color: danger ? tone : 'ink',
        backgroundColor: colors.card,
        borderColor: colors.buttonLine,
        borderWidth: 1,
      },
      plain: { color: tone, paddingHorizontal: space(2) },
    } as const
  )[variant];
  return (
    <Touchable
      {...target}
      disabled={disabled || busy}
      aria-busy={busy}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space(2),
        maxWidth: '100%',
        minHeight: large ? space(14) : TOUCH_SIZE,
        paddingVertical: space(1.5),
        paddingHorizontal: space(4),
        borderRadius: radius.control,
        ...surface,
      }}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text strong variant={large ? 'heading' : 'body'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
