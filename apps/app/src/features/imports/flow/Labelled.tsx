import type { Wording } from '@cloud-hr/rules/text';
import type { ReactElement } from 'react';
import { Stack, Text } from '#ui';

/** Shows the label of an input that takes effect at once, and so belongs to no form. */
export function Labelled({ children }: { children: ReactElement<{ label: Wording }> }) {
  return (
    <Stack gap={1} style={{ maxWidth: 400 }}>
      <Text variant="small" strong>
        {children.props.label}
      </Text>
      {children}
    </Stack>
  );
}
