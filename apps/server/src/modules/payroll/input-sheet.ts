import type { Scope } from '#pipeline';
import { readEntries } from './gathering/entries';
import { findPopulation } from './gathering/population';
import { readRunTerms } from './gathering/terms';
import { inputColumnsOf } from './inputs';
import { holdOpenRun } from './run-records';

/** Whom an open run pays, what can be entered for them, and what has been. Checks no access. */
export async function describeInputs(scope: Scope, runId: string) {
  const terms = await readRunTerms(scope, await holdOpenRun(scope, runId));
  const ids = (await findPopulation(scope, terms)).map(({ id }) => id);
  return {
    members: new Set(ids),
    columns: await inputColumnsOf(scope, runId),
    entriesOf: await readEntries(scope, runId, ids),
  };
}
