import type { Wording } from '@cloud-hr/rules/text';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../actions/Button';
import type { Action } from '../actions/Touchable';
import { Text } from '../content/Text';
import { space } from '../theme/tokens';
import { Row, Stack } from './Stack';
import { OnCardContext, useCardStyle } from './useCardStyle';

interface SectionProps {
  title?: Wording;
  subtitle?: Wording;
  action?: Action | false;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A titled part of a screen or of a card. */
export function Section({ title, subtitle, action, gap = 3, style, children }: SectionProps) {
  return (
    <Stack gap={gap} style={style}>
      {title !== undefined && (
        <Row style={gap < 3 && { marginBottom: space(1) }}>
          <Stack grow gap={0}>
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" color="muted">
                {subtitle}
              </Text>
            )}
          </Stack>
          {action && (
            // The button reaches into the padding, so that titles line up whether they have one or not.
            <Stack style={{ marginVertical: -space(2.5), marginRight: -space(2) }}>
              <Button variant="plain" {...action} />
            </Stack>
          )}
        </Row>
      )}
      {children}
    </Stack>
  );
}

export function Card({ padding = 4, style, ...section }: SectionProps & { padding?: number }) {
  return (
    <Stack padding={padding} style={[useCardStyle(), style]}>
      <OnCardContext value>
        <Section {...section} style={{ flexGrow: 1 }} />
      </OnCardContext>
    </Stack>
  );
}
