import type { Wording } from '@cloud-hr/rules/text';
import { Row, Stack, Text } from '#ui';

export function AmountRow({ label, amount, strong }: { label: Wording; amount: string; strong?: boolean }) {
  return (
    <Row gap={4} align="flex-start">
      <Stack grow>
        <Text strong={strong}>{label}</Text>
      </Stack>
      <Stack>
        <Text strong={strong}>{amount}</Text>
      </Stack>
    </Row>
  );
}
