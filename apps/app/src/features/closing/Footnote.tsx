import type { Wording } from '@cloud-hr/rules/text';
import { Text } from '#ui';

export function Footnote({ children }: { children: Wording }) {
  return (
    <Text variant="small" color="muted">
      {children}
    </Text>
  );
}
