import type { Wording } from '@cloud-hr/rules/text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../actions/IconButton';
import { Text } from '../content/Text';
import { ToolbarContext } from '../inputs/input';
import { Divider, Row, Stack } from '../layout/Stack';
import { useIsWide } from '../layout/useIsWide';
import { FillContext } from '../screen/FillContext';
import { commonText } from '../text';
import { space } from '../theme/tokens';
import { Surface } from './Surface';

export interface DialogProps {
  title: Wording;
  onClose(): void;
  wide?: boolean;
  insistent?: boolean;
  /** Buttons, the main one last. They stay in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function DialogButtons({ children }: { children: ReactNode }) {
  const flexDirection = useIsWide() ? 'row' : 'column-reverse';
  return (
    <Stack gap={2} padding={4} justify="flex-end" style={{ flexDirection, paddingHorizontal: space(5) }}>
      {children}
    </Stack>
  );
}

export function DialogFrame({
  title,
  onClose,
  wide,
  insistent,
  footer,
  notice,
  children,
}: DialogProps & { notice?: ReactNode }) {
  return (
    <Surface label={title} width={wide ? 880 : 540} insistent={insistent} onClose={onClose}>
      <Row justify="space-between" padding={2} style={{ paddingLeft: space(5) }}>
        <Text variant="heading" headingLevel={1}>
          {title}
        </Text>
        <IconButton label={commonText.close} icon={X} onPress={onClose} />
      </Row>
      <Divider />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ padding: space(5), gap: space(4) }}
      >
        <FillContext value={false}>
          <ToolbarContext value={false}>{children}</ToolbarContext>
        </FillContext>
      </ScrollView>
      {notice}
      {footer ? (
        <>
          <Divider />
          <DialogButtons>{footer}</DialogButtons>
        </>
      ) : null}
    </Surface>
  );
}
