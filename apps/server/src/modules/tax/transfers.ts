import type { EarlierEmployer } from '@cloud-hr/contract/compensation';
import { employeeIdsOf } from '@cloud-hr/rules/lists';
import { periodsBetween, yearOf, type LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { openingMonthsChanged, readEarlierEmployers, setEarlierEmployer } from '#modules/compensation';
import { employeeRehired, employeeTransferred } from '#modules/employees';
import { runLocked } from '#modules/payroll';
import { inSisterCompany, type Scope } from '#pipeline';
import { inOnePass, isAnyOf, isChosen } from '#platform/database';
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

interface Sequel {
  employeeId: string;
  lastDay: LocalDate;
  nextCompanyId: string;
  nextEmployeeId: string;
}

function findTransfers({ db }: Scope, employeeIds: readonly string[]): Promise<Sequel[]> {
  return db
    .selectFrom('movements')
    .select([
      'employeeId',
      'effectiveDate as lastDay',
      'otherCompanyId as nextCompanyId',
      'otherEmployeeId as nextEmployeeId',
    ])
    .where('leavingReason', '=', 'groupTransfer')
    .where(isAnyOf('employeeId', employeeIds))
    .where('otherEmployeeId', 'is not', null)
    .where(sql<boolean>`to_char(effective_date, 'MM-DD') <> '12-31'`)
    .$castTo<Sequel>()
    .execute();
}

/** Rehires in the year of the exit. Someone who was transferred has had that employment merged elsewhere. */
function rehiresOf({ db }: Scope) {
  return db
    .selectFrom('employees as next')
    .innerJoin('employees as former', 'former.id', 'next.previousEmployeeId')
    .select([
      'former.id as employeeId',
      'former.endDate as lastDay',
      'next.companyId as nextCompanyId',
      'next.id as nextEmployeeId',
    ])
    .where(sql<boolean>`date_trunc('year', former.end_date) = date_trunc('year', next.join_date)`)
    .where('former.leavingReason', '<>', 'groupTransfer')
    .$castTo<Sequel>();
}

async function handTo(scope: Scope, sequels: readonly Sequel[]): Promise<void> {
  for (const { employeeId, lastDay, nextCompanyId, nextEmployeeId } of sequels) {
    const year = yearOf(lastDay);
    const [taxYear] = await readTaxYears(scope, year, [employeeId]);
    if (!taxYear) continue;
    const issued = await latestSlips(scope, { year })
      .select(['number', 'cancelReason'])
      .where('employeeId', '=', employeeId)
      .executeTakeFirst();
    await inSisterCompany(scope, nextCompanyId, async (there) => {
      const held = (await readEarlierEmployers(there, year, [nextEmployeeId])).get(nextEmployeeId);
      if (held?.origin === 'entered') return;
      const figures = figuresOf(taxYear, numberToMerge(issued, held?.slipNumber ?? null));
      await setEarlierEmployer(there, nextEmployeeId, year, figures);
    });
  }
}

/** Gives each of these people's next employment, here or in the group, their net income and tax as they now stand. */
export async function handOver(scope: Scope, employeeIds: readonly string[]): Promise<void> {
  // The law leaves merging to choice, so a rehire whose figures were removed does not get them again.
  const merging = rehiresOf(scope).where('next.id', 'in', scope.db.selectFrom('earlierEmployers').select('employeeId'));
  const rehires = await inOnePass(scope.db, merging.where(isChosen('former.id', employeeIds)));
  await handTo(scope, [...(await findTransfers(scope, employeeIds)), ...rehires]);
}

export const transferListeners = [
  employeeRehired.listen(async (scope, { employeeId }) =>
    handTo(scope, await rehiresOf(scope).where('next.id', '=', employeeId).execute()),
  ),
  employeeTransferred.listen((scope, { fromEmployeeId }) => handOver(scope, [fromEmployeeId])),
  openingMonthsChanged.listen((scope, { months }) => handOver(scope, employeeIdsOf(months))),
  runLocked.listen(async (scope, { runId }) => {
    const paid = await scope.db.selectFrom('lockedPayslips').select('employeeId').where('runId', '=', runId).execute();
    await handOver(scope, employeeIdsOf(paid));
  }),
];
