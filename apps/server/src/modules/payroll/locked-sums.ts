import { addSums } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import type { lockedSumsOf } from './slip-rows';

/** The lock has every line in hand, having worked each out again and found it to be the stored one. */
export type LockedSums = ReturnType<typeof lockedSumsOf>;

export function addBatch({ unitSums, contributions }: LockedSums, batch: LockedSums): void {
  for (const [id, sums] of batch.unitSums) unitSums.set(id, addSums([...(unitSums.get(id) ?? []), ...sums]));
  contributions.push(...batch.contributions);
}

export async function storeSums({ db }: Scope, runId: string, { unitSums, contributions }: LockedSums): Promise<void> {
  const units = [...unitSums].map(([orgUnitId, componentSums]) => ({ runId, orgUnitId, componentSums }));
  await insertMany(db, 'payrollUnitSums', units);
  await insertMany(
    db,
    'bpjsContributions',
    contributions.map((own) => ({ runId, ...own })),
  );
}

/** A condition on those two tables. */
export function ofMonth(period: Period): RawBuilder<boolean> {
  return sql`run_id = any(array(select id from payroll_runs where period = ${period}))`;
}
