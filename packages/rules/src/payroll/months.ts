import type { RunKind } from '../payslip';
import { isLastPeriod, type Recipient } from '../tax';
import { hasAnnualSlip, type TaxTreatment } from '../taxpayer';
import { addPeriods, periodsBetween, yearOf, type Period } from '../time';
import type { Payslip } from './payslip';
import type { PayslipError } from './problems';

/** One person's months, as a run finds them. */
export interface PaidMonths {
  /** With locked pay or opening figures. */
  paid: readonly Period[];
  /** Of their latest locked regular payslip. */
  latest: Period | null;
  /** Those in which the company has locked everyone's monthly pay, in order. */
  company: readonly Period[];
}

type Employment = Pick<Recipient, 'treatment' | 'joinPeriod' | 'exitPeriod'>;
type Findings = Pick<Payslip, 'errors' | 'warnings'>;

const paidEveryMonth: TaxTreatment[] = [
  'permanent',
  'pensioner',
  'nonPermanentMonthly',
  'nonPermanentDaily',
  'nonResident',
];

/** Months are paid in order, and a year is settled only when all of it is known. */
export function checkMonths(run: { kind: RunKind; period: Period }, person: Employment, months: PaidMonths): Findings {
  const error = errorInMonths(run, person, months);
  if (error) return { errors: [error], warnings: [] };
  const mayBeEnteredLate =
    run.kind === 'regular' && paidEveryMonth.includes(person.treatment) && months.latest === null;
  const since = startOfYear(addPeriods(run.period, -1), person);
  const periods = mayBeEnteredLate
    ? unpaidSince(since, run.period, months).filter((month) => months.company.includes(month))
    : [];
  return { errors: [], warnings: periods.length > 0 ? [{ code: 'unpaidMonths', periods }] : [] };
}

function errorInMonths(
  run: { kind: RunKind; period: Period },
  person: Employment,
  months: PaidMonths,
): PayslipError | null {
  const { kind, period } = run;
  const { latest } = months;
  if (kind === 'correction') return settledLater(period, person, latest);
  if (latest !== null && latest > period) return { code: 'laterMonthLocked', period: latest };
  if (kind !== 'regular' || !hasAnnualSlip(person.treatment)) return null;

  const next = latest === null ? period : addPeriods(latest, 1);
  const first = isLastPeriod(period, person) ? startOfYear(period, person) : next;
  const periods = unpaidSince(first < next ? first : next, period, months);
  return periods.length > 0 ? { code: 'missingMonths', periods } : null;
}

function settledLater(
  period: Period,
  { treatment, exitPeriod }: Employment,
  latest: Period | null,
): PayslipError | null {
  const december = `${yearOf(period)}-12`;
  const last = exitPeriod !== null && exitPeriod < december ? exitPeriod : december;
  const isSettled = hasAnnualSlip(treatment) && latest !== null && latest >= last;
  return isSettled && period < last ? { code: 'yearAlreadySettled', period: last } : null;
}

function startOfYear(period: Period, { joinPeriod }: Employment): Period {
  const january = `${yearOf(period)}-01`;
  return joinPeriod > january ? joinPeriod : january;
}

function unpaidSince(first: Period, period: Period, { paid }: PaidMonths): Period[] {
  return periodsBetween(first, addPeriods(period, -1)).filter((month) => !paid.includes(month));
}
