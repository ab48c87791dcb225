import type { Wording } from '@cloud-hr/rules/text';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../actions/Button';
import { Logo } from '../content/Logo';
import { Text } from '../content/Text';
import { Card } from '../layout/Card';
import { Row, Stack } from '../layout/Stack';
import { languageNames } from '../text';
import { usePreferences, useSay } from '../theme/Preferences';
import { space } from '../theme/tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { usePageTitle } from './usePageTitle';

/** The frame of the screens that come before a company is open: signing in, and choosing or creating one. */
export function Doorway({
  title,
  subtitle,
  footer,
  children,
}: {
  title: Wording;
  subtitle?: Wording;
  footer?: ReactNode;
  children: ReactNode;
}) {
  const { language, choose } = usePreferences();
  const other = language === 'id' ? 'en' : 'id';
  usePageTitle(useSay()(title));
  return (
    <AboveKeyboard role="main" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, padding: space(4), paddingBottom: useSafeAreaInsets().bottom + space(4) }}
      >
        <Stack style={{ width: '100%', maxWidth: 440, margin: 'auto' }}>
          <Row gap={3}>
            <Logo size={40} />
            <Stack grow>
              <Text variant="title">Cloud HR</Text>
            </Stack>
            <Button
              variant="plain"
              icon={Languages}
              label={languageNames[other]}
              onPress={() => choose({ language: other })}
            />
          </Row>
          <Card padding={6} gap={4}>
            <Stack gap={1}>
              <Text variant="title" headingLevel={1}>
                {title}
              </Text>
              {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
            </Stack>
            {children}
          </Card>
          {footer}
        </Stack>
      </ScrollView>
    </AboveKeyboard>
  );
}
