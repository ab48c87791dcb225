import { ceilingUse } from '../ceiling';
import { lineOf, type SlipContext } from '../context';
import type { TripAdvance } from '../input';
import type { PayLine } from '../payslip';

/** What does not fit under the ceiling stays owed. A refund comes first, as it frees room that was used before. */
export function advanceLines(slip: SlipContext, otherLines: readonly PayLine[]): PayLine[] {
  const due = advancesDue(slip).sort((a, b) => Math.sign(a.remaining) - Math.sign(b.remaining));
  if (due.length === 0) return [];
  const { ceiling, used } = ceilingUse(slip, otherLines);
  let deducted = used;
  return due.map(({ id, destination, advance, accountedFor, recovered, remaining }) => {
    const room = Math.max(0, ceiling.amount - deducted);
    const amount = Math.min(remaining, room);
    deducted += amount;
    const balance = { destination, advance, accountedFor, recovered, remaining };
    const working = { kind: 'advance', ...balance, room, source: ceiling.source } as const;
    return { ...lineOf(slip, 'advanceReturned', { amount, working }), refId: id };
  });
}

export function advancesDue(slip: SlipContext): TripAdvance[] {
  return (slip.advances ?? []).filter((advance) => !isForTripAfterExit(slip, advance));
}

/** An advance counts as handed over from the trip's first day, which never comes for someone who has left by then. */
export function isForTripAfterExit({ employee: { lastDay } }: SlipContext, advance: TripAdvance): boolean {
  return advance.accountedFor === null && lastDay !== null && advance.from > lastDay;
}
