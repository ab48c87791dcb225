import type { Wording } from '@cloud-hr/rules/text';
import { Button } from '../actions/Button';
import type { Action } from '../actions/Touchable';
import { Avatar } from '../content/Avatar';
import type { Glyph } from '../content/Icon';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { space, type Tone } from '../theme/tokens';

export interface EmptyProps {
  icon: Glyph;
  tone?: Tone;
  title: Wording;
  /** What to do next. */
  hint?: Wording;
  /** "Create first …", for those who may. */
  action?: Action | false;
  /** Such as "Use the Indonesian standard set". */
  otherAction?: Action | false;
}

export function Empty({ icon, tone, title, hint, action, otherAction }: EmptyProps) {
  return (
    <Stack
      align="center"
      gap={3}
      padding={8}
      style={{ width: '100%', maxWidth: 600, alignSelf: 'center', paddingHorizontal: space(4) }}
    >
      <Avatar icon={icon} tone={tone} size={56} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="muted" align="center">
          {hint}
        </Text>
      )}
      {(action || otherAction) && (
        <Row wrap justify="center" style={{ maxWidth: '100%' }}>
          {action && <Button {...action} />}
          {otherAction && <Button {...otherAction} />}
        </Row>
      )}
    </Stack>
  );
}

/** For where the list would have stood on the screen's ground, not inside a card or a dialog. */
export function EmptyCard(empty: EmptyProps) {
  return (
    <Card padding={0}>
      <Empty {...empty} />
    </Card>
  );
}
