import { absencePayRate, scheduledDaysIn } from '../../employment';
import { groupBy, unique } from '../../lists';
import { exact, HUNDRED_PERCENT, roundHalfUp, type Exact, type Explained, type Rupiah } from '../../money';
import { covers, periodOf, rangeOfPeriod, type LocalDate } from '../../time';
import { linesOf, type SlipContext } from '../context';
import type { GatheredAttendance, ReducedPayLeave } from '../input';
import type { PayLine } from '../payslip';
import { basePayOn, salaryOn, wageOn } from '../wage';
import type { UnpaidDays, UnpaidDaysWorking } from '../workings';

interface DayAway {
  date: LocalDate;
  pay: ReducedPayLeave['pay'];
  since: LocalDate;
  half: boolean;
}

export function unpaidDayLines(slip: SlipContext): PayLine[] {
  const { attendance, employee } = slip;
  if (!attendance) return [];
  const onLeave = attendance.leave.flatMap((span) => daysOf(slip, span, attendance));
  const unpaid = onLeave.filter((day) => day.pay === 'unpaid');
  if (employee.payBasis === 'daily') {
    // Only days attended are paid, so all that can be deducted is the unpaid half of one.
    const halves = unpaid.filter(({ date, half }) => half && attendance.attended.includes(date));
    return linesOf(slip, 'unpaidLeave', deductionFor(slip, halves));
  }
  const partPaid = onLeave.filter((day) => day.pay !== 'unpaid');
  return [
    ...linesOf(slip, 'absence', deductionFor(slip, daysAbsent(attendance))),
    ...linesOf(slip, 'unpaidLeave', deductionFor(slip, unpaid)),
    ...linesOf(slip, 'partPaidLeave', deductionFor(slip, partPaid)),
  ];
}

function daysAbsent({ absentDates, halfAbsentDates = [] }: GatheredAttendance): DayAway[] {
  const dates = [...absentDates, ...halfAbsentDates];
  return dates.map((date) => ({ date, pay: 'unpaid', since: date, half: halfAbsentDates.includes(date) }));
}

// Unpaid leave is taken in working days. Sickness and maternity run by the calendar, through any holiday.
function daysOf({ employee }: SlipContext, span: ReducedPayLeave, { window }: GatheredAttendance): DayAway[] {
  const { pay, since = span.from, halfDays = [] } = span;
  const { scheduledDates, holidays } = employee.schedule;
  return scheduledDates
    .filter((date) => covers(span, date) && covers(window, date) && !(pay === 'unpaid' && holidays.includes(date)))
    .map((date) => ({ date, pay, since, half: halfDays.includes(date) }));
}

function deductionFor(slip: SlipContext, days: readonly DayAway[]): Explained<UnpaidDaysWorking> | null {
  const employment = { from: slip.employee.joinDate, to: slip.employee.lastDay };
  const priced = days
    .filter(({ date }) => covers(employment, date))
    .map((day) => priceOf(slip, day))
    .filter(({ part }) => part.unpaidRate > 0);
  if (priced.length === 0) return null;

  const parts = mergeAlike(priced.map(({ part }) => part));
  return {
    amount: roundHalfUp(parts.reduce((total, part) => total.plus(costOf(part)), exact(0))),
    working: { kind: 'unpaidDays', parts, source: unique(priced.map(({ source }) => source)).join('; ') },
  };
}

function priceOf(slip: SlipContext, { date, pay, since, half }: DayAway): { part: UnpaidDays; source: string } {
  const { rate, source } = absencePayRate(pay, since, date, slip.law);
  const [monthly, daysInMonth] = payForDays(slip, date, pay);
  return { part: { dates: [date], half, monthly, daysInMonth, unpaidRate: HUNDRED_PERCENT - rate }, source };
}

// A fixed allowance does not depend on attendance, but the law's part pay is a share of the whole wage.
function payForDays(slip: SlipContext, date: LocalDate, pay: DayAway['pay']): [pay: Rupiah, days: number] {
  if (slip.employee.payBasis === 'daily') return [salaryOn(slip, date), 1];
  const days = scheduledDaysIn(rangeOfPeriod(periodOf(date)), slip.employee.schedule.scheduledDates);
  return [pay === 'unpaid' ? basePayOn(slip, date) : wageOn(slip, date), days];
}

function mergeAlike(parts: readonly UnpaidDays[]): UnpaidDays[] {
  const groups = groupBy(parts, ({ half, monthly, daysInMonth, unpaidRate }) =>
    [half, monthly, daysInMonth, unpaidRate].join(),
  );
  return [...groups.values()].map((alike) => alike.reduce((a, b) => ({ ...a, dates: [...a.dates, ...b.dates] })));
}

function costOf({ dates, half, monthly, daysInMonth, unpaidRate }: UnpaidDays): Exact {
  const days = exact(dates.length).dividedBy(half ? 2 : 1);
  return days.times(monthly).dividedBy(daysInMonth).atRate(unpaidRate);
}
