import { inBatches } from '@cloud-hr/rules/lists';
import { localDateAt } from '@cloud-hr/rules/time';
import type { Scope, Services } from '#pipeline';
import { makeSlipRows, type SlipBatch, type SlipTask } from './slip-rows';
import type { Run } from './tables';

/** No more than `isChosen` looks up in an index, or each batch would read whole tables. */
const BATCH_SIZE = 1000;

/** While two batches are calculated, the next is read and the last is stored. */
const BATCHES_AT_ONCE = 4;

/** Up to this many payslips take less time than starting a thread would. */
export const FEW_PEOPLE = 300;

export async function forEachBatch(ids: readonly string[], work: (batch: string[]) => Promise<void>): Promise<void> {
  const waiting = inBatches(ids, BATCH_SIZE);
  async function workThrough(): Promise<void> {
    try {
      for (let batch = waiting.shift(); batch; batch = waiting.shift()) await work(batch);
    } finally {
      waiting.length = 0;
    }
  }
  // None may still be using the transaction when a failure ends it.
  const outcomes = await Promise.allSettled(Array.from({ length: BATCHES_AT_ONCE }, workThrough));
  for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
}

export async function calculateBatch<Purpose extends SlipTask['purpose']>(
  { workers, log }: Services,
  task: SlipTask & { purpose: Purpose },
) {
  const slips = task.orders.reduce((count, { rechecks }) => count + 1 + rechecks.length, 0);
  const made = slips <= FEW_PEOPLE ? makeSlipRows(task) : await workers.pool<typeof makeSlipRows>('payslips').run(task);
  if (made.failures.length > 0) log.error({ err: made.failures[0], count: made.failures.length }, 'payslips failed');
  return made as SlipBatch<Purpose>;
}

/** Which days are over is settled when a run is calculated, so neither midnight nor a later clock-in outdates it. */
export function asCalculated(scope: Scope, { calculatedAt }: Pick<Run, 'calculatedAt'>): Scope {
  return calculatedAt ? { ...scope, now: calculatedAt, today: localDateAt(calculatedAt, scope.timeZone) } : scope;
}
