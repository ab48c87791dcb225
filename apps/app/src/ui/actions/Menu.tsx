import type { Wording } from '@cloud-hr/rules/text';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { arrowKeys } from '../desktop';
import { Row, Stack } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { Surface, type Anchor } from '../overlays/Surface';
import { uiText } from '../text';
import { useSay } from '../theme/Preferences';
import { radius, TOUCH_SIZE } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Touchable, type Action, type Actions } from './Touchable';

interface MenuProps {
  actions: Actions;
  label?: Wording;
  /** What the actions are for. A phone's sheet says so, since it covers the row. */
  subject?: Wording;
  icon?: Glyph;
  busy?: boolean;
}

export function Menu({
  actions,
  subject,
  label: given = uiText.moreActions,
  icon = EllipsisVertical,
  busy,
}: MenuProps) {
  const [say, isWide] = [useSay(), useIsWide()];
  const label = subject === undefined ? given : uiText.actionsFor(say(subject));
  const button = useRef<View>(null);
  const afterClosing = useRef<Action['onPress']>(undefined);
  const [isOpen, setOpen] = useState<boolean>();
  const [anchor, setAnchor] = useState<Anchor | null>(null);
  const items = actions.filter((action) => !!action);
  if (items.length === 0) return null;

  function open() {
    afterClosing.current = undefined;
    button.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ right: x + width, top: y, bottom: y + height }),
    );
    setOpen(true);
  }

  function choose({ onPress }: Action) {
    setOpen(false);
    // iOS cannot present a dialog or a picker until the menu has gone.
    if (Platform.OS === 'ios') afterClosing.current = onPress;
    else onPress?.();
  }

  return (
    <View ref={button} collapsable={false}>
      <IconButton
        label={label}
        icon={icon}
        busy={busy}
        aria-haspopup="menu"
        aria-expanded={Boolean(isOpen)}
        onPress={open}
      />
      {isOpen !== undefined && (
        <Surface
          label={label}
          visible={isOpen}
          anchor={anchor}
          onClose={() => setOpen(false)}
          onDismiss={() => afterClosing.current?.()}
        >
          {!isWide && subject !== undefined && (
            <Stack padding={4} style={{ paddingBottom: 0 }}>
              <Text variant="small" strong color="muted" lines={1}>
                {subject}
              </Text>
            </Stack>
          )}
          <Stack {...arrowKeys} role="menu" gap={0} padding={2}>
            {items.map((item, n) => (
              <Touchable
                key={n}
                role="menuitem"
                href={item.href}
                disabled={item.disabled}
                onPress={() => choose(item)}
                style={{ borderRadius: radius.control }}
              >
                <Row gap={3} padding={2} style={{ minHeight: TOUCH_SIZE }}>
                  {item.icon && <Icon icon={item.icon} color={item.danger ? 'danger' : 'muted'} />}
                  <Text color={item.danger ? 'danger' : 'ink'}>{item.label}</Text>
                </Row>
              </Touchable>
            ))}
          </Stack>
        </Surface>
      )}
    </View>
  );
}
