import { addSums } from '@cloud-hr/rules/payroll';
import type { Period } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import type { lockedSumsOf } from './slip-rows';

/** The lock has every line in hand, having worked each out again and found it to be the stored one. */
export type LockedSums = ReturnType<typeof lockedSumsOf>;

/** A unit's people are spread over the batches, so its sums wait for `finish`. */
export function createSumsWriter({ db }: Scope, runId: string) {
  const byUnit: LockedSums['unitSums'] = new Map();
  return {
    add({ unitSums, contributions }: LockedSums): Promise<void> {
      for (const [id, sums] of unitSums) byUnit.set(id, addSums([...(byUnit.get(id) ?? []), ...sums]));
      const rows = contributions.map((own) => ({ runId, ...own }));
      return insertMany(db, 'bpjsContributions', rows);
    },
    finish(): Promise<void> {
      const rows = [...byUnit].map(([orgUnitId, componentSums]) => ({ runId, orgUnitId, componentSums }));
      return insertMany(db, 'payrollUnitSums', rows);
    },
  };
}

/** A condition on those two tables. */
export function ofMonth(period: Period): RawBuilder<boolean> {
  return sql`run_id = any(array(select id from payroll_runs where period = ${period}))`;
}
