import { isLastPeriod, lastPeriodBy } from '../tax';
import { hasAnnualSlip, treatmentIn, type TaxStatus, type TaxTreatment, type TreatmentHistory } from '../taxpayer';
import { addPeriods, periodsBetween, yearOf, type Period } from '../time';
import type { RunFacts } from './input';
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
  /** The run's own month `needsRetaxing`. */
  isRetaxed: boolean;
  /** The run's own month `isTakenBackAtExit`. */
  isTakenBack: boolean;
}

export type ExitFacts = TreatmentHistory & Pick<TaxStatus, 'exitPeriod'>;
export interface LockedMonth extends ExitFacts {
  period: Period;
  /** Its last payslip reported it on a BPMP or BPA1. Read only for a month after the exit. */
  isOnAnnualSlip?: boolean | null;
}

type RunMonth = Pick<RunFacts, 'kind' | 'period'>;
type Findings = Pick<Payslip, 'errors' | 'warnings'>;

/** Any other kind of recipient can lack a payslip because there was nothing to pay. */
export const paidEveryMonth: TaxTreatment[] = [
  'permanent',
  'pensioner',
  'nonPermanentMonthly',
  'nonPermanentDaily',
  'nonResident',
];

/** Months are paid in order, and a year is settled only when all of it is known. */
export function checkMonths(run: RunMonth, person: TaxStatus, months: PaidMonths): Findings {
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

/** Salary paid on past a backdated exit goes with the last period, unless either month has a slip of its own. */
export function isTakenBackAtExit(month: LockedMonth): boolean {
  const { period, exitPeriod, isOnAnnualSlip } = month;
  if (exitPeriod === null || period <= exitPeriod || yearOf(period) !== yearOf(exitPeriod)) return false;
  return Boolean(isOnAnnualSlip) && hasAnnualSlip(treatmentIn(exitPeriod, month));
}

/**
 * Whether a run is the one to pay what has changed in a locked month. A leaver's year is settled in the month they
 * left, so that month's correction takes in all of it, even salary that was paid on past a backdated exit.
 */
export function settlesMonth(run: RunMonth, month: LockedMonth, company: PaidMonths['company']): boolean {
  const { period: locked, exitPeriod } = month;
  if (run.kind !== 'correction') return run.kind === 'regular' && locked < run.period;
  if (exitPeriod === null || exitPeriod > run.period) return locked <= run.period;
  const belongsToExit = locked <= exitPeriod || isTakenBackAtExit(month);
  if (run.period === exitPeriod) return belongsToExit;
  return locked === run.period && !(belongsToExit && company.includes(exitPeriod));
}

function errorInMonths(run: RunMonth, person: TaxStatus, months: PaidMonths): PayslipError | null {
  const { kind, period } = run;
  const { latest } = months;
  if (kind !== 'correction' && latest !== null && latest > period) return { code: 'laterMonthLocked', period: latest };
  const { exitPeriod } = person;
  if (kind !== 'regular' && months.isTakenBack && exitPeriod && months.company.includes(exitPeriod))
    return { code: 'yearAlreadySettled', period: exitPeriod };
  if (!hasAnnualSlip(person.treatment)) return null;

  const next = kind === 'regular' && latest !== null ? addPeriods(latest, 1) : period;
  const isAheadOfSalary = (kind === 'thr' || kind === 'bonus') && latest !== period;
  const first = isLastPeriod(period, person) && !isAheadOfSalary ? startOfYear(period, person) : next;
  const periods = unpaidSince(first < next ? first : next, period, months);
  if (periods.length > 0) return { code: 'missingMonths', periods };
  return kind === 'regular' ? null : settledElsewhere(period, person, months);
}

/**
 * Once the last period is paid it answers for the whole year.
 * But only a month's own correction can change how that month is reported.
 */
function settledElsewhere(period: Period, person: TaxStatus, months: PaidMonths): PayslipError | null {
  const { latest, isRetaxed } = months;
  const last = lastPeriodBy(yearOf(period), person);
  const isSettled = latest !== null && latest >= last && period < last;
  return isSettled && !isRetaxed ? { code: 'yearAlreadySettled', period: last } : null;
}

function startOfYear(period: Period, { joinPeriod }: TaxStatus): Period {
  const january = `${yearOf(period)}-01`;
  return joinPeriod > january ? joinPeriod : january;
}

function unpaidSince(first: Period, period: Period, { paid }: PaidMonths): Period[] {
  return periodsBetween(first, addPeriods(period, -1)).filter((month) => !paid.includes(month));
}
