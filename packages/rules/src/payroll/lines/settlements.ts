import { lineOf, type SlipContext } from '../context';
import type { PayLine } from '../payslip';

export function settlementLines(slip: SlipContext): PayLine[] {
  return (slip.settlements ?? []).map(({ id, kind, amount, description }) => {
    const working = { kind: 'settlement', description } as const;
    // A per diem taken back stays a negative earning, so that its tax is undone too.
    const line =
      amount < 0 && kind !== 'perDiem'
        ? lineOf(slip, 'advanceReturned', { amount: -amount, working })
        : lineOf(slip, kind, { amount, working });
    return { ...line, refId: id };
  });
}
