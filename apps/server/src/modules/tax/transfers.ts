import type { EarlierEmployer } from '@cloud-hr/contract/compensation';
import { employeeIdsOf } from '@cloud-hr/rules/lists';
import { periodsBetween, yearOf } from '@cloud-hr/rules/time';
import { openingMonthsChanged, readEarlierEmployers, setEarlierEmployer } from '#modules/compensation';
import { employeeTransferred } from '#modules/employees';
import { runLocked } from '#modules/payroll';
import { inSisterCompany, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { latestSlips } from './issued';
import type { IssuedSlip } from './tables';
import { readTaxYears, type TaxYear } from './years';

/** All of the year so far, so that an employer before this one is merged too. */
function figuresOf({ withholder, heading, slip, earlier }: TaxYear, slipNumber: string | null): EarlierEmployer {
  return {
    origin: slip ? 'group' : 'awaited',
    name: withholder.name,
    slipNumber,
    months: Math.min(12, periodsBetween(heading.from, heading.to).length + (earlier?.months ?? 0)),
    net: slip ? slip.totals.net + slip.totals.previousNet : 0,
    tax: slip?.totals.taxDue ?? 0,
  };
}

/** The new company may have typed the number itself, but Coretax cannot merge a slip that is cancelled. */
function numberToMerge(issued: Pick<IssuedSlip, 'number' | 'cancelReason'> | undefined, held: string | null) {
  if (!issued?.cancelReason) return issued?.number ?? held;
  return held === issued.number ? null : held;
}

/** Gives the group company that each of these people moved to their net income and tax here, as they now stand. */
export async function handOver(scope: Scope, employeeIds: readonly string[]): Promise<void> {
  const moves = await scope.db
    .selectFrom('movements')
    .select(['employeeId', 'effectiveDate', 'otherCompanyId', 'otherEmployeeId'])
    .where('leavingReason', '=', 'groupTransfer')
    .where(isAnyOf('employeeId', employeeIds))
    .execute();
  for (const { employeeId, effectiveDate, otherCompanyId, otherEmployeeId } of moves) {
    const year = yearOf(effectiveDate);
    const [taxYear] = await readTaxYears(scope, year, [employeeId]);
    if (taxYear?.heading.variant !== 'notFinal' || !otherCompanyId || !otherEmployeeId) continue;
    const issued = await latestSlips(scope, { year })
      .select(['number', 'cancelReason'])
      .where('employeeId', '=', employeeId)
      .executeTakeFirst();
    await inSisterCompany(scope, otherCompanyId, async (there) => {
      const held = (await readEarlierEmployers(there, year, [otherEmployeeId])).get(otherEmployeeId);
      if (held?.origin === 'entered') return;
      const figures = figuresOf(taxYear, numberToMerge(issued, held?.slipNumber ?? null));
      await setEarlierEmployer(there, otherEmployeeId, year, figures);
    });
  }
}

export const transferListeners = [
  employeeTransferred.listen((scope, { fromEmployeeId }) => handOver(scope, [fromEmployeeId])),
  openingMonthsChanged.listen((scope, { months }) => handOver(scope, employeeIdsOf(months))),
  runLocked.listen(async (scope, { runId }) => {
    const paid = await scope.db.selectFrom('lockedPayslips').select('employeeId').where('runId', '=', runId).execute();
    await handOver(scope, employeeIdsOf(paid));
  }),
];
