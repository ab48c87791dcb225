import type { Wording } from '@cloud-hr/rules/text';
import type { ReactElement } from 'react';
import { Text } from '../content/Text';
import { Stack } from '../layout/Stack';

/** Shows the label of an input that belongs to no form. */
export function Labelled({ hint, children }: { hint?: Wording; children: ReactElement<{ label: Wording }> }) {
  return (
    <Stack gap={1} style={{ maxWidth: 500 }}>
      <Text variant="small" strong>
        {children.props.label}
      </Text>
      {children}
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
