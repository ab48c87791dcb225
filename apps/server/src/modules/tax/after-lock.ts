import { monthOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { runLocked } from '#modules/payroll';
import { defineJob } from '#pipeline';
import { coretaxTally } from './coretax/handlers';
import { slipTally } from './due-list';
import { bringUpToDate } from './tallies';

/** Closing the month follows a lock, and the year's slips follow December's, so neither screen need wait. */
export const tallyAhead = defineJob('tax.tallyAhead', async (scope, { period }: { period: Period }) => {
  await bringUpToDate(scope, coretaxTally(scope, period));
  if (monthOf(period) === 12) await bringUpToDate(scope, slipTally(scope, { year: yearOf(period) }));
});

export const tallyAfterLock = runLocked.listen((scope, { period }) => tallyAhead.enqueue(scope, [{ period }]));
