// Runs on a worker thread too, so it imports nothing of the server but types.
import type { Law } from '@cloud-hr/rules/law';
import {
  arrearsBetween,
  calculatePayslip,
  stoppedPayslip,
  type LockedSlip,
  type PayLine,
  type Payslip,
  type PayslipInput,
} from '@cloud-hr/rules/payroll';
import type { DateRange } from '@cloud-hr/rules/time';
import type { StoredSlip } from './tables';

/** A locked payslip, and its input as the facts now stand. */
export interface Recheck {
  locked: LockedSlip;
  input: PayslipInput;
  hasDaysToCome: boolean;
}

type Known =
  'employeeId' | 'orgUnitId' | 'locationId' | 'payee' | 'recipient' | 'basis' | 'previousNet' | 'errors' | 'warnings';

/** All that is needed to make one person's payslip. */
export interface SlipOrder extends Pick<StoredSlip, Known> {
  input: PayslipInput;
  rechecks: Recheck[];
  /** One for each month of `basis.missed`, as a locked payslip that paid nothing. */
  missed: Recheck[];
  movedBack: PayLine[];
  /** The correction changes how the month is reported, even where no amount changes. */
  isRetaxed: boolean;
  waivesArrears: boolean;
  hasDaysToCome: boolean;
  /** The year that any THR on the payslip is for. */
  thrYear: number;
  read: DateRange;
}

export function arrearsOf(rechecks: readonly Recheck[], law: Law) {
  const redone = rechecks.map(({ locked, input }) => ({ locked, slip: calculatePayslip(input, law) }));
  return {
    lines: redone.flatMap(({ locked, slip }) => arrearsBetween(locked, slip)),
    warnings: redone.flatMap(({ locked: { period }, slip }) =>
      slip.errors.flatMap((cause) =>
        cause.code === 'negativeNet' ? [] : [{ code: 'recheckIncomplete' as const, period, cause }],
      ),
    ),
  };
}

/** Whatever goes wrong with one person becomes an error on their payslip, and the others go on. */
export function payslipFor(order: SlipOrder, law: Law): { slip: Payslip; arrears: PayLine[]; failure?: unknown } {
  try {
    const [missed, corrections] = [arrearsOf(order.missed, law), arrearsOf(order.rechecks, law)];
    // A missed month counts as paid from here on, so it can be neither waived nor left incomplete.
    const paid = [...order.movedBack, ...missed.lines, ...(order.waivesArrears ? [] : corrections.lines)];
    const slip = calculatePayslip(paid.length === 0 ? order.input : { ...order.input, arrears: paid }, law);
    slip.errors.push(
      ...order.errors,
      ...missed.warnings.map((gap) => ({ ...gap, code: 'backPayIncomplete' as const })),
    );
    slip.warnings.push(...order.warnings, ...corrections.warnings);
    if (missed.lines.length > 0)
      slip.warnings.push({ code: 'paidLate', periods: order.missed.map(({ locked }) => locked.period) });
    if (slip.net > 0 && !order.payee.bankAccount) slip.warnings.push({ code: 'noBankAccount' });
    const settled = slip.lines.filter(({ working }) => working.kind === 'arrears');
    return { slip, arrears: order.waivesArrears ? [...settled, ...corrections.lines] : settled };
  } catch (failure) {
    return { slip: stoppedPayslip({ code: 'failed' }), arrears: [], failure };
  }
}
