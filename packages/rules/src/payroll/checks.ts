import { instalmentDue, wageWarnings } from '../employment';
import { sumBy } from '../lists';
import { overtimeBreaches } from '../overtime';
import { severancePay } from '../severance';
import { ceilingUse } from './ceiling';
import { isEmployee, paysSalary, type SlipContext } from './context';
import type { TripAdvance } from './input';
import { advancesDue, isForTripAfterExit } from './lines/advances';
import { isEntered } from './lines/entered';
import { terminationOf } from './lines/leaving';
import { loansDue, loansFallDue } from './lines/loans';
import { deferredBy } from './lines/overpayments';
import { payableOvertime } from './lines/overtime';
import { ownDaysWorked } from './lines/tax';
import type { PayLine, SlipTotals } from './payslip';
import type { PayslipError, PayslipWarning } from './problems';
import { totalWhere } from './totals';
import { basePayOn, wageOn } from './wage';

/** `own` are the lines before back pay, tax and debts. */
export function errorsOf(slip: SlipContext, own: readonly PayLine[], totals: SlipTotals): PayslipError[] {
  const errors = paysSalary(slip) ? salaryErrors(slip, own) : [];
  if (slip.run.kind === 'thr' && isEmployee(slip) && !slip.thr && !isEntered(slip, 'thr')) {
    errors.push({ code: 'missingThrHoliday' });
  }
  const { net, gross, bpjsEmployee } = totals;
  if (net < 0)
    errors.push({ code: 'negativeNet', net, ...(gross === 0 && bpjsEmployee > 0 && { owesBpjsUnpaid: true }) });
  return errors;
}

function salaryErrors(slip: SlipContext, own: readonly PayLine[]): PayslipError[] {
  const errors: PayslipError[] = [];
  if (isEmployee(slip) && slip.employee.minimumWage === null) errors.push({ code: 'missingMinimumWage' });
  const earned = totalWhere(
    own,
    ({ section, taxLine }) => section === 'earning' && taxLine !== null && taxLine !== 'final',
  );
  if (slip.tax.recipient.treatment === 'nonPermanentDaily' && earned > 0 && ownDaysWorked(slip) === 0) {
    errors.push({ code: 'missingDaysWorked' });
  }
  const termination = terminationOf(slip);
  if (termination && !severancePay(termination, slip.law) && !isEntered(slip, 'pesangon')) {
    errors.push({ code: 'missingAgreedSeverance', reason: termination.reason });
  }
  return errors;
}

export function warningsOf(slip: SlipContext, lines: readonly PayLine[]): PayslipWarning[] {
  const debts = [...overpaymentWarnings(lines), ...advanceWarnings(slip, lines), ...loanWarnings(slip, lines)];
  if (!isEmployee(slip)) return debts;
  if (!paysSalary(slip)) return [...ceilingWarnings(slip, lines), ...debts];
  return [
    ...lowWageWarnings(slip),
    ...overtimeBreaches(payableOvertime(slip), slip.employee.schedule.daysPerWeek, slip.law),
    ...ceilingWarnings(slip, lines),
    ...debts,
  ];
}

function lowWageWarnings(slip: SlipContext): PayslipWarning[] {
  const date = slip.employed.to;
  const minimumWage = slip.employee.minimumWage ?? 0;
  return wageWarnings({ baseSalary: basePayOn(slip, date), wage: wageOn(slip, date), minimumWage }, date, slip.law);
}

// A deduction that the admin sets has no balance to carry the excess forward, so it is theirs to spread.
function ceilingWarnings(slip: SlipContext, lines: readonly PayLine[]): PayslipWarning[] {
  const { ceiling, used } = ceilingUse(slip, lines);
  return used > ceiling.amount ? [{ code: 'deductionsOverCeiling', deducted: used, ceiling: ceiling.amount }] : [];
}

function overpaymentWarnings(lines: readonly PayLine[]): PayslipWarning[] {
  const unpaid = sumBy(lines, deferredBy);
  return unpaid > 0 ? [{ code: 'overpaymentCut', unpaid }] : [];
}

function advanceWarnings(slip: SlipContext, lines: readonly PayLine[]): PayslipWarning[] {
  const { advances, employee, month } = slip;
  if (!advances) return [];
  const owedFor = (some: readonly TripAdvance[]) => sumBy(some, ({ remaining }) => remaining);
  const taken = totalWhere(lines, ({ working }) => working.kind === 'advance');
  const unproven = totalWhere(lines, ({ working }) => working.kind === 'advance' && working.accountedFor === null);
  const hasLeft = employee.lastDay !== null && employee.lastDay <= month.to;
  const warnings = [
    { code: 'advanceUnsettled', unpaid: unproven },
    { code: hasLeft ? 'leavesWithAdvance' : 'advanceCut', unpaid: owedFor(advancesDue(slip)) - taken },
    { code: 'tripAfterExit', unpaid: owedFor(advances.filter((advance) => isForTripAfterExit(slip, advance))) },
  ] as const;
  return warnings.filter(({ unpaid }) => unpaid > 0);
}

function loanWarnings(slip: SlipContext, lines: readonly PayLine[]): PayslipWarning[] {
  const due = sumBy(loansDue(slip), instalmentDue);
  const unpaid = due - totalWhere(lines, (line) => line.componentId === 'loan');
  return unpaid > 0 ? [{ code: loansFallDue(slip) ? 'leavesWithLoan' : 'instalmentCut', unpaid }] : [];
}
