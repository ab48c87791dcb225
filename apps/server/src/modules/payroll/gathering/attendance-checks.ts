import { FULL_TIME_DAYS, type PayslipError, type PayslipWarning } from '@cloud-hr/rules/payroll';
import type { Attended } from './attendance';
import type { Payable } from './payables';
import type { RunTerms } from './terms';

/** Days that are entered count only for the tax, which is easily taken for paying them. */
export function dailyWageErrors(
  { run }: RunTerms,
  { basis, person, entered, choices }: Payable,
  attended?: Attended,
): PayslipError[] {
  const [days, daily] = [choices?.daysWorked, person.job.baseSalary];
  if (run.kind !== 'regular' || basis.payBasis !== 'daily' || !days) return [];
  const isPaid =
    attended?.tally.attendedDates.length || entered.some(({ componentId }) => componentId === 'baseSalary');
  return isPaid ? [] : [{ code: 'missingDailyWage', days, daily }];
}

export function attendanceWarnings(
  { basis, person: { job } }: Payable,
  { tally, attendance: { overtime }, overtimeCutShort }: Attended,
  pending: number,
): PayslipWarning[] {
  const [isDaily, days] = [basis.payBasis === 'daily', tally.attendedDates.length];
  const unrecorded = tally.neverClocked ? tally.absentDates.length + tally.halfAbsentDates.length : 0;
  const earnsOvertime = job.workerType !== 'nonEmployee' && !basis.overtimeExempt;
  const unordered = tally.daysOffWorked.filter((day) => !overtime.some(({ date }) => date === day));
  const counts = [
    { code: isDaily ? 'neverClockedDaily' : 'neverClocked', count: unrecorded },
    { code: 'pendingRequests', count: pending },
    { code: 'unreviewedClocks', count: tally.unreviewedClocks },
    { code: 'daysOffWorked', count: earnsOvertime ? unordered.length : 0 },
    { code: 'overtimeCutShort', count: earnsOvertime ? overtimeCutShort : 0 },
    { code: 'dailyFullTime', count: isDaily && job.workerType === 'contract' && days >= FULL_TIME_DAYS ? days : 0 },
    { code: 'daysToCome', count: isDaily ? tally.daysToCome : 0 },
  ] as const;
  return counts.filter(({ count }) => count > 0);
}
