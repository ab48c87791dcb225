import type { MovementSummary } from '@cloud-hr/contract/movements';
import { ChangedValue, commonText, Facts, type Fact } from '#ui';

export function MovementChanges({ movement: { changes, note } }: { movement: MovementSummary }) {
  const facts = changes.map(({ field, from, to }): Fact => [
    field,
    <ChangedValue key={field.en} from={from} to={to} />,
  ]);
  return <Facts facts={[...facts, note !== null && [commonText.note, note]]} />;
}
