import type { SlipSet } from '@cloud-hr/contract/tax';
import { employeeIdsOf } from '@cloud-hr/rules/lists';
import type { TaxObjectCode } from '@cloud-hr/rules/tax';
import { dateOf, periodOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isChosen } from '#platform/database';
import { keyOfSlip } from './issued';
import { readWithholdings, type Withholding } from './months';
import type { Obstacle } from './obstacles';
import type { Parties } from './parties';
import type { MonthlySlip, SlipContent } from './tables';
import { readTaxYears } from './years';

/** A slip as it would be issued today, or else why it cannot be. With neither, none is due. */
export interface Draft {
  person: Parties['person'];
  objectCode: TaxObjectCode;
  heading: Pick<SlipContent, 'form' | 'variant' | 'from' | 'to'>;
  slip?: SlipContent;
  obstacle?: Obstacle;
}

export const keyOfDraft = ({ person, objectCode }: Draft): string => keyOfSlip({ employeeId: person.id, objectCode });

type Ids = readonly string[] | undefined;

/** The first month of the year in which each person is in a run that is not locked. */
async function readOpenMonths({ db }: Scope, year: number, employeeIds: Ids): Promise<Map<string, Period>> {
  const { rows } = await sql<{ employeeId: string; period: Period }>`
    select employee_id, min(period) as period from payslips
    where run_id = any(array(select id from payroll_runs where status <> 'locked' and period like ${`${year}-%`}))
      and ${isChosen('employeeId', employeeIds)}
    group by employee_id`.execute(db);
  return new Map(rows.map(({ employeeId, period }) => [employeeId, period]));
}

async function annualDrafts(scope: Scope, year: number, employeeIds: Ids): Promise<Draft[]> {
  const openMonths = await readOpenMonths(scope, year, employeeIds);
  return (await readTaxYears(scope, year, employeeIds)).map(({ person, heading, slip, obstacle }) => {
    const { objectCode } = heading;
    const period = openMonths.get(person.id);
    return slip && period && period <= heading.to
      ? { person, objectCode, heading, obstacle: { kind: 'monthNotLocked', period } }
      : { person, objectCode, heading, slip, obstacle };
  });
}

function monthlySlip(paid: Withholding, form: MonthlySlip['form']): MonthlySlip {
  const { period, objectCode, withholder, taxpayer, nonResident, deemed, rate, gross, tax } = paid;
  const slip = {
    form,
    objectCode,
    withholder,
    taxpayer,
    deemed,
    rate,
    from: period,
    to: period,
    variant: null,
    ptkpStatus: paid.recipient.ptkpStatus,
    hasDtp: paid.dtp > 0,
    finalTax: paid.final,
    totals: { gross, tax },
  };
  return nonResident ? { ...slip, nonResident } : slip;
}

async function monthlyDrafts(scope: Scope, period: Period, employeeIds: Ids): Promise<Draft[]> {
  const concerned = await scope.db
    .selectFrom('lockedPayslips')
    .select('employeeId')
    .where('period', '=', period)
    .where(isChosen('employeeId', employeeIds))
    .where(sql<boolean>`(filing ->> 'form' in ('BP21', 'BP26') or severance_filing is not null)`)
    .execute();
  return (await readWithholdings(scope, period, employeeIdsOf(concerned))).flatMap((paid) => {
    const { person, form, objectCode, obstacle } = paid;
    if (form !== 'BP21' && form !== 'BP26') return [];
    const slip = monthlySlip(paid, form);
    return [{ person, objectCode, heading: slip, obstacle, slip: obstacle ? undefined : slip }];
  });
}

export async function readDrafts(scope: Scope, { year, month }: SlipSet, employeeIds: Ids): Promise<Draft[]> {
  const drafts = await (month
    ? monthlyDrafts(scope, periodOf(dateOf(year, month, 1)), employeeIds)
    : annualDrafts(scope, year, employeeIds));
  return drafts.filter(({ slip }) => !slip || slip.totals.gross > 0);
}
