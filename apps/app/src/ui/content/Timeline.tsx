import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Menu } from '../actions/Menu';
import type { Actions } from '../actions/Touchable';
import { Row, Stack } from '../layout/Stack';
import { useColors } from '../theme/Preferences';
import { space, type Tone } from '../theme/tokens';
import { Avatar } from './Avatar';
import type { Glyph } from './Icon';
import { Text } from './Text';

export interface TimelineStep {
  icon: Glyph;
  tone?: Tone;
  title: Wording;
  detail?: Wording | null;
  content?: ReactNode;
  actions?: Actions;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const { line } = useColors();
  return (
    <View role="list">
      {steps.map(({ icon, tone = 'neutral', title, detail, content, actions }, n) => {
        const isLast = n === steps.length - 1;
        return (
          <Row key={n} role="listitem" gap={3} align="stretch">
            <Stack gap={0} align="center">
              <Avatar icon={icon} tone={tone} size={32} />
              {!isLast && <View style={{ flex: 1, width: 2, backgroundColor: line }} />}
            </Stack>
            <Stack grow gap={1} style={{ paddingTop: space(1), paddingBottom: isLast ? 0 : space(5) }}>
              <Row justify="space-between" style={{ zIndex: 1 }}>
                <Text strong>{title}</Text>
                {actions && (
                  <View style={{ marginVertical: -space(3), marginRight: -space(2) }}>
                    <Menu subject={title} actions={actions} />
                  </View>
                )}
              </Row>
              {detail ? (
                <Text variant="small" color="muted">
                  {detail}
                </Text>
              ) : null}
              {content}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}
