import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../actions/Button';
import type { Action } from '../actions/Touchable';
import { Row, Stack } from '../layout/Stack';
import { useColors, useSay } from '../theme/Preferences';
import { radius } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const icons = { info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  tone?: keyof typeof icons;
  title?: Wording;
  children: Wording;
  action?: Action | false;
  otherAction?: Action | false;
}

export function Notice({ tone = 'info', title, children, action, otherAction }: NoticeProps) {
  const style = { backgroundColor: useColors().wash[tone], borderRadius: radius.control };
  // A short message keeps its button beside it, and a long one is not squeezed by it.
  const { length } = useSay()(joinWordings([title, children]));
  return (
    <Row wrap padding={3} justify="flex-end" role={tone === 'danger' ? 'alert' : undefined} style={style}>
      <Row
        align="flex-start"
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: otherAction ? 400 : Math.min(260, 7 * length) }}
      >
        <Icon icon={icons[tone]} color={tone} />
        <Stack grow gap={0}>
          {title !== undefined && <Text strong>{title}</Text>}
          <Text>{children}</Text>
        </Stack>
      </Row>
      {(action || otherAction) && (
        <Row wrap justify="flex-end" style={{ maxWidth: '100%' }}>
          {otherAction && <Button {...otherAction} />}
          {action && <Button {...action} />}
        </Row>
      )}
    </Row>
  );
}
