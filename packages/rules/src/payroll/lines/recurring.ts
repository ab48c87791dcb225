import { measureSpans, prorate } from '../../employment';
import { groupBy, sumBy } from '../../lists';
import type { Explained } from '../../money';
import { covers, FOREVER, overlapOf, type DateRange } from '../../time';
import { componentOf, linesOf, type SlipContext } from '../context';
import type { DatedAmount } from '../input';
import type { PayLine, Working } from '../payslip';

export function salaryLines(slip: SlipContext): PayLine[] {
  const { payBasis, salary } = slip.employee;
  return linesOf(slip, 'baseSalary', payBasis === 'daily' ? payByDay(slip, salary) : payByMonth(slip, salary));
}

export function recurringLines(slip: SlipContext): PayLine[] {
  const byComponent = groupBy(slip.employee.recurring, (terms) => terms.componentId);
  return [...byComponent].flatMap(([id, amounts]) => {
    const daily = componentOf(slip, id).source === 'attendance';
    return linesOf(slip, id, daily ? payByDay(slip, amounts) : payByMonth(slip, amounts));
  });
}

function payByMonth(slip: SlipContext, amounts: readonly DatedAmount[]): Explained<Working> | null {
  const { run, employee, month, employed, law } = slip;
  const spans = within(employed, amounts).map(({ from, to, amount }) => ({ from, to, monthly: amount }));
  if (spans.length === 0) return null;
  if (spans.every(({ from, to }) => from === month.from && to === month.to)) {
    return { amount: sumBy(spans, (span) => span.monthly), working: { kind: 'wholeMonth' } };
  }
  return prorate(measureSpans(spans, { ...employee.schedule, method: run.prorationMethod, month }, law));
}

function payByDay({ attendance }: SlipContext, amounts: readonly DatedAmount[]): Explained<Working> | null {
  if (!attendance) return null;
  const { attended, window } = attendance;
  const spans = within(window, amounts);
  const parts = spans.map((span) => ({
    days: attended.filter((date) => covers(span, date)).length,
    daily: span.amount,
  }));
  const dates = attended.filter((date) => spans.some((span) => covers(span, date)));
  return { amount: sumBy(parts, ({ days, daily }) => days * daily), working: { kind: 'perDay', parts, dates } };
}

function within(range: DateRange, amounts: readonly DatedAmount[]): (DatedAmount & DateRange)[] {
  return amounts.flatMap(({ from, to, amount }) => {
    const overlap = overlapOf(range, { from, to: to ?? FOREVER });
    return overlap ? [{ from: overlap.from, to: overlap.to, amount }] : [];
  });
}
