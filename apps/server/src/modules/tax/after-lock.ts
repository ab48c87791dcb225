import type { SlipSet } from '@cloud-hr/contract/tax';
import { monthOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { runLocked } from '#modules/payroll';
import { defineJob } from '#pipeline';
import { coretaxTally } from './coretax/handlers';
import { slipTally } from './due-list';
import { bringUpToDate } from './tallies';

export const tallyAhead = defineJob('tax.tallyAhead', (scope, of: { period: Period } | SlipSet) =>
  bringUpToDate(scope, 'period' in of ? coretaxTally(scope, of.period) : slipTally(scope, of)),
);

/** Closing the month follows a lock, and the year's slips follow December's, so neither screen need wait. */
export const tallyAfterLock = runLocked.listen((scope, { period }) =>
  tallyAhead.enqueue(scope, [{ period }, ...(monthOf(period) === 12 ? [{ year: yearOf(period) }] : [])]),
);
