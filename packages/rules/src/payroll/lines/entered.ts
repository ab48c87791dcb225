import { unique } from '../../lists';
import { lineOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';
import type { ComponentId } from '../standard-components';

/** An entered amount takes the place of its component's calculated line. Those with no such line come last. */
export function withEntered(slip: SlipContext, calculated: readonly PayLine[]): readonly PayLine[] {
  if (!slip.entered?.length) return calculated;
  const entered = slip.entered.map(({ componentId, amount, note }) =>
    lineOf(slip, componentId, { amount, working: { kind: 'entered', note } }),
  );
  const replaced = calculated.map(
    (line) => entered.find(({ componentId }) => componentId === line.componentId) ?? line,
  );
  return unique([...replaced, ...entered]);
}

export function isEntered({ entered = [] }: SlipContext, id: ComponentId): boolean {
  return entered.some(({ componentId }) => componentId === id);
}
