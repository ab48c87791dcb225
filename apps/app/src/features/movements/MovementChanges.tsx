import type { MovementSummary } from '@cloud-hr/contract/movements';
import { joinWordings } from '@cloud-hr/rules/text';
import { commonText, Facts, type Fact } from '#ui';
import { text } from './text';

export function MovementChanges({ movement: { changes, note } }: { movement: MovementSummary }) {
  const facts = changes.map(({ field, from, to }): Fact => [field, joinWordings([from, to ?? commonText.none], ' → ')]);
  return <Facts facts={[...facts, note !== null && [text.note, note]]} />;
}
