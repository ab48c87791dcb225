import type { Texts, Wording } from '@cloud-hr/rules/text';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { Button } from '../actions/Button';
import { Row } from '../layout/Stack';
import { useColors, useSay } from '../theme/Preferences';
import { radius, typeScale } from '../theme/tokens';

const text = { copy: { id: 'Salin', en: 'Copy' }, copied: { id: 'Tersalin', en: 'Copied' } } satisfies Texts;

const fontFamily = Platform.select({ ios: 'Menlo', default: 'monospace' });

const loadClipboard = () => import('expo-clipboard');

/** A key or code to take elsewhere, character for character. */
export function Secret({ label, value }: { label: Wording; value: string }) {
  const { ink, wash } = useColors();
  const [isCopied, setCopied] = useState(false);
  // Fetched ahead, since a browser lets a page copy only right after the press.
  useEffect(() => void loadClipboard().catch(() => undefined), []);
  return (
    <Row
      wrap
      justify="flex-end"
      role="group"
      aria-label={useSay()(label)}
      padding={3}
      gap={3}
      style={{ backgroundColor: wash.neutral, borderRadius: radius.control }}
    >
      <NativeText
        selectable
        style={[
          typeScale.body,
          {
            flexGrow: 1,
            flexShrink: 1,
            flexBasis: 200,
            minWidth: 0,
            color: ink,
            fontFamily,
            fontSize: typeScale.small.fontSize,
          },
        ]}
      >
        {value}
      </NativeText>
      <Button
        icon={isCopied ? Check : Copy}
        label={isCopied ? text.copied : text.copy}
        onPress={async () => setCopied(await (await loadClipboard()).setStringAsync(value))}
      />
    </Row>
  );
}
