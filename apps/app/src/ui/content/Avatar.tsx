import { Stack } from '../layout/Stack';
import { useColors } from '../theme/Preferences';
import { radius, type Tone } from '../theme/tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface AvatarProps {
  name?: string;
  icon?: Glyph;
  tone?: Tone;
  size?: number;
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();

const hashOf = (name: string) => [...name].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9973, 0);

/** A round badge with an icon, or with a name's initials. A person has the same tint on every screen. */
export function Avatar({ name = '', icon, tone = icon && 'accent', size = 40 }: AvatarProps) {
  const { wash, tints } = useColors();
  const backgroundColor = tone ? wash[tone] : tints[hashOf(name) % tints.length];
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.round, backgroundColor }}
    >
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
