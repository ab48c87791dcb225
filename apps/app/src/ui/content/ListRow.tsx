import type { Wording } from '@cloud-hr/rules/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Menu } from '../actions/Menu';
import { Touchable, type Actions, type Target } from '../actions/Touchable';
import { Row, Stack } from '../layout/Stack';
import { radius, space, TOUCH_SIZE, type Tone } from '../theme/tokens';
import { Avatar } from './Avatar';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface ListRowProps extends Target {
  title: Wording;
  /** Cuts the title after this many. */
  lines?: number;
  detail?: Wording | null;
  icon?: Glyph;
  /** Shows this name's initials in place of an icon. */
  avatar?: string;
  tone?: Tone;
  /** A chip or an amount at the end of the row. */
  aside?: ReactNode;
  actions?: Actions;
}

/** With less room than an amount takes, what is set aside goes underneath. */
const words = { flexGrow: 1, flexShrink: 1, flexBasis: 104 };

/** One line of a short list in a card. */
export function ListRow({ title, lines, detail, icon, avatar, tone, aside, actions, ...target }: ListRowProps) {
  const isPressable = Boolean(target.href ?? target.onPress);
  const content = (
    <Row gap={3} style={{ minHeight: TOUCH_SIZE, paddingVertical: space(1) }}>
      {(icon ?? avatar) !== undefined && <Avatar icon={icon} name={avatar} tone={tone} />}
      <Row grow wrap gap={3} style={{ rowGap: space(1) }}>
        <Stack gap={0} style={words}>
          <Text strong lines={lines}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {aside}
      </Row>
      {isPressable && !actions && <Icon icon={ChevronRight} size={18} />}
    </Row>
  );
  return (
    <Row>
      <Stack grow>
        {isPressable ? (
          <Touchable
            {...target}
            style={{ borderRadius: radius.control, marginHorizontal: -space(2), paddingHorizontal: space(2) }}
          >
            {content}
          </Touchable>
        ) : (
          content
        )}
      </Stack>
      {actions && (
        <Stack style={{ marginRight: -space(2) }}>
          <Menu subject={title} actions={actions} />
        </Stack>
      )}
    </Row>
  );
}
