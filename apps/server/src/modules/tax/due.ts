import type { DueStatus, SlipSet } from '@cloud-hr/contract/tax';
import { employeeIdsOf, indexBy } from '@cloud-hr/rules/lists';
import type { TaxObjectCode } from '@cloud-hr/rules/tax';
import { dateOf, periodOf, rangeOfYear, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';
import type { Scope } from '#pipeline';
import { latestSlips } from './issued';
import { readWithholdings, type Withholding } from './months';
import type { Obstacle } from './obstacles';
import { among, readParties, type Parties } from './parties';
import type { IssuedSlip, MonthlySlip, SlipContent } from './tables';
import { readTaxYears } from './years';

/** A slip as it would be issued today, or else why it cannot be. With neither, none is due. */
interface Draft {
  person: Parties['person'];
  objectCode: TaxObjectCode;
  heading: Pick<SlipContent, 'form' | 'variant'>;
  slip?: SlipContent;
  obstacle?: Obstacle;
}

export interface Due extends Draft {
  latest?: IssuedSlip;
  status: DueStatus;
}

type Ids = readonly string[] | undefined;

/** The first month of the year in which each person is in a run that is not locked. */
async function readOpenMonths({ db }: Scope, year: number, employeeIds: Ids): Promise<Map<string, Period>> {
  const { rows } = await sql<{ employeeId: string; period: Period }>`
    select employee_id, min(period) as period from payslips
    where run_id = any(array(select id from payroll_runs where status <> 'locked' and period like ${`${year}-%`}))
      and ${among('employeeId', employeeIds)}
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
    .where(among('employeeId', employeeIds))
    .where(sql<boolean>`(filing ->> 'form' in ('BP21', 'BP26') or severance_filing is not null)`)
    .execute();
  return (await readWithholdings(scope, period, employeeIdsOf(concerned))).flatMap((paid) => {
    const { person, form, objectCode, obstacle } = paid;
    if (form !== 'BP21' && form !== 'BP26') return [];
    const slip = monthlySlip(paid, form);
    return [{ person, objectCode, heading: slip, obstacle, slip: obstacle ? undefined : slip }];
  });
}

/** A new address or signer does not make last year's slip wrong. */
function essenceOf({ taxpayer, withholder, nonResident, ...figures }: SlipContent) {
  return [figures, taxpayer.name, taxpayer.tin, nonResident?.tin ?? null, withholder.npwp];
}

function statusOf({ slip, obstacle }: Draft, latest?: IssuedSlip): DueStatus {
  if (obstacle) return 'waiting';
  if (!latest) return 'ready';
  const isSame = slip && isDeepStrictEqual(essenceOf(slip), essenceOf(latest.content));
  if (latest.cancelReason) return slip && !isSame ? 'ready' : 'cancelled';
  if (!slip) return 'notDue';
  return isSame ? 'issued' : 'outdated';
}

/** Slips whose pay has since been taken back, or taxed under another code. */
async function readNoLongerDue(scope: Scope, year: number, issued: readonly IssuedSlip[]): Promise<Draft[]> {
  if (issued.length === 0) return [];
  const parties = await readParties(scope, rangeOfYear(year).to, among('employees.id', employeeIdsOf(issued)));
  const byId = indexBy(parties, ({ person }) => person.id);
  return issued.flatMap(({ employeeId, objectCode, content }) => {
    const person = byId.get(employeeId)?.person;
    return person ? [{ person, objectCode, heading: content }] : [];
  });
}

const keyOf = ({ person, objectCode }: Draft) => person.id + objectCode;

/** Every slip of a set that is due or has been issued, for some people or for everyone. */
export async function readDueSlips(scope: Scope, set: SlipSet, employeeIds?: readonly string[]): Promise<Due[]> {
  const { year, month } = set;
  const all = await (month
    ? monthlyDrafts(scope, periodOf(dateOf(year, month, 1)), employeeIds)
    : annualDrafts(scope, year, employeeIds));
  const drafts = all.filter(({ slip }) => !slip || slip.totals.gross > 0);
  const issued = await latestSlips(scope, set).selectAll().where(among('employeeId', employeeIds)).execute();
  const latestOf = indexBy(issued, (slip) => slip.employeeId + slip.objectCode);
  const drafted = new Set(drafts.map(keyOf));
  const others = [...latestOf].filter(([key]) => !drafted.has(key)).map(([, slip]) => slip);
  return [...drafts, ...(await readNoLongerDue(scope, year, others))].map((draft) => {
    const latest = latestOf.get(keyOf(draft));
    return Object.assign(draft, { latest, status: statusOf(draft, latest) });
  });
}

/** Asked for by name, a slip is issued again after a cancellation, and corrected for any change, such as an address. */
export const canIssue = ({ slip, latest }: Due): boolean =>
  slip !== undefined && (Boolean(latest?.cancelReason) || !isDeepStrictEqual(slip, latest?.content));

/** A slip that follows a cancellation is a new one, and gets a new number in Coretax. */
export function nextVersion(latest?: IssuedSlip): Pick<IssuedSlip, 'version' | 'correction' | 'number'> {
  const version = latest ? latest.version + 1 : 0;
  return latest && !latest.cancelReason
    ? { version, correction: latest.correction + 1, number: latest.number }
    : { version, correction: 0, number: null };
}
