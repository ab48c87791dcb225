import { Stack } from '../layout/Stack';
import { useColors } from '../theme/Preferences';
import { radius, type Tone } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

/** A round badge with an icon, or with a name's initials. */
export function Avatar({
  name = '',
  icon,
  tone = 'accent',
  size = 40,
}: {
  name?: string;
  icon?: Glyph;
  tone?: Tone;
  size?: number;
}) {
  const shape = { width: size, height: size, borderRadius: radius.round, backgroundColor: useColors().wash[tone] };
  return (
    <Stack aria-hidden align="center" justify="center" style={shape}>
      {icon ? (
        <Icon icon={icon} color={tone} size={size / 2} />
      ) : (
        <Text variant={size > 48 ? 'heading' : 'small'} strong color={tone}>
          {initialsOf(name)}
        </Text>
      )}
    </Stack>
  );
}
