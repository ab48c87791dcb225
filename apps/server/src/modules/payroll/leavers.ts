import { employeeIdsOf, idsOf, unique } from '@cloud-hr/rules/lists';
import { paidEveryMonth } from '@cloud-hr/rules/payroll';
import { treatmentIn } from '@cloud-hr/rules/taxpayer';
import { findClaimants } from '#modules/trips';
import type { Scope } from '#pipeline';
import { findMissedMonths } from './gathering/missed-months';
import { clearDrift, readRechecks } from './gathering/rechecks';
import type { RunTerms } from './gathering/terms';
import { arrearsOf } from './slip-orders';

/** Those who left before the month and have pay or a claim to settle. No monthly run will reach them. */
export async function findLeaversOwed(scope: Scope, ofRun: RunTerms): Promise<string[]> {
  // Monthly pay looks at every earlier month, whichever correction it belongs to.
  const terms: RunTerms = { ...ofRun, run: { ...ofRun.run, kind: 'regular' } };
  const leavers = await scope.db.selectFrom('employees').select('id').where('endDate', '<', terms.month.from).execute();
  if (leavers.length === 0) return [];
  const ids = idsOf(leavers);
  const { rechecks, drift } = await readRechecks(scope, terms, ids);
  const changed = [...rechecks].flatMap(([id, own]) => {
    const { lines, warnings } = arrearsOf(own, terms.law);
    return lines.length + warnings.length > 0 ? [id] : [];
  });
  const harmless = drift.filter(({ employeeId }) => !changed.includes(employeeId));
  await clearDrift(scope, harmless);
  const missed = [...(await findMissedMonths(scope, terms, ids)).values()].flat();
  const unpaid = missed.filter((month) => paidEveryMonth.includes(treatmentIn(month.period, month)));
  return unique([...changed, ...employeeIdsOf(unpaid), ...(await findClaimants(scope, ids))]);
}
