import type { MovementSummary } from '@cloud-hr/contract/movements';
import { commonText, Facts, Stack, Text, type Fact } from '#ui';
import { text } from './text';

export function MovementChanges({ movement: { changes, note } }: { movement: MovementSummary }) {
  const facts = changes.map(({ field, from, to }): Fact => [
    field,
    <Stack key={field.en} gap={0}>
      <Text>{to ?? commonText.none}</Text>
      {from !== null && (
        <Text variant="small" color="muted">
          {text.was(from)}
        </Text>
      )}
    </Stack>,
  ]);
  return <Facts facts={[...facts, note !== null && [commonText.note, note]]} />;
}
