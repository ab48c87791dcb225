import { inBatches } from '@cloud-hr/rules/lists';
import { localDateAt } from '@cloud-hr/rules/time';
import pLimit from 'p-limit';
import type { Scope, Services } from '#pipeline';
import { makeSlipRows, type SlipBatch, type SlipTask } from './slip-rows';
import type { Run } from './tables';

/** No more than `isChosen` looks up in an index, or each batch would read whole tables. */
const BATCH_SIZE = 1000;

/** Reading is the slowest step, so three batches are always at it while three more are calculated and stored. */
const [READ_AT_ONCE, BATCHES_AT_ONCE] = [3, 6];

/** A batch's payslips are garbage soon after they are made, and the usual 48 MB would have them copied first. */
const resourceLimits = { maxYoungGenerationSizeMb: 96 };

/** Up to this many payslips take less time than starting a thread would. */
export const FEW_PEOPLE = 300;

export async function forEachBatch<Facts>(
  ids: readonly string[],
  read: (batch: string[]) => Promise<Facts>,
  work: (facts: Facts, batch: string[]) => Promise<void>,
): Promise<void> {
  const [waiting, inTurn] = [inBatches(ids, BATCH_SIZE), pLimit(READ_AT_ONCE)];
  async function workThrough(): Promise<void> {
    try {
      for (let batch = waiting.shift(); batch; batch = waiting.shift()) await work(await inTurn(read, batch), batch);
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
  const inThread = () => workers.pool<typeof makeSlipRows>('payslips', { resourceLimits }).run(task);
  const made = slips <= FEW_PEOPLE ? makeSlipRows(task) : await inThread();
  if (made.failures.length > 0) log.error({ err: made.failures[0], count: made.failures.length }, 'payslips failed');
  return made as SlipBatch<Purpose>;
}

/** Which days are over is settled when a run is calculated, so neither midnight nor a later clock-in outdates it. */
export function asCalculated(scope: Scope, { calculatedAt }: Pick<Run, 'calculatedAt'>): Scope {
  return calculatedAt ? { ...scope, now: calculatedAt, today: localDateAt(calculatedAt, scope.timeZone) } : scope;
}
