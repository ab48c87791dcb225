import { scheduleCalendar, shippedHolidays, standardSchedules } from '../../src/calendar';
import { shippedLaw } from '../../src/law';
import { sumBy } from '../../src/lists';
import { calculatePayslip, explainWorking, payScheduleOf } from '../../src/payroll';
import { addTaxTotals, noTaxTotals } from '../../src/tax';
import { addPeriods, datesIn, periodsBetween, rangeOfPeriod } from '../../src/time';

const allowance = { kind: 'earning', taxLine: 'otherAllowances' };
const inKind = { kind: 'earning', source: 'fixed', wageClass: 'nonWage', taxLine: 'natura', nonCash: true };
const deduction = { kind: 'deduction', source: 'manual', wageClass: 'nonWage', taxLine: null };

const components = {
  position: { ...allowance, source: 'fixed', wageClass: 'fixedAllowance' },
  meal: { ...allowance, source: 'attendance', wageClass: 'variableAllowance' },
  housing: { ...inKind, naturaLimit: 'housingPerMonth' },
  gym: { ...inKind, naturaLimit: 'sportPerYear' },
  pensionFund: { ...deduction, taxLine: 'oldAgeContributions' },
  fine: { ...deduction, capped: true },
  cooperative: deduction,
};

export const since = (from, amount, to = null) => ({ from, to, amount });
export const always = (componentId, amount) => ({ componentId, ...since('2020-01-01', amount) });

const enrolled = { from: '2020-01', to: null };
export const allBpjs = { kesehatan: enrolled, jht: enrolled, jp: enrolled, jkk: enrolled, jkm: enrolled };

/**
 * Unless told otherwise: November 2026, which has 21 working days and no holiday, for a permanent TK/0 employee
 * on Rp8.400.000 (Rp400.000 a day) who works Monday to Friday and is in no BPJS programme.
 */
export function inputFor({
  period = '2026-11',
  salary = 8_400_000,
  run,
  employee,
  attendance,
  recipient,
  tax,
  ...rest
} = {}) {
  const month = rangeOfPeriod(period);
  const twoMonths = { from: rangeOfPeriod(addPeriods(period, -1)).from, to: month.to };
  return {
    run: {
      kind: 'regular',
      period,
      components,
      prorationMethod: 'workingDays',
      riskClass: 'veryLow',
      dtp: false,
      ...run,
    },
    employee: {
      workerType: 'permanent',
      joinDate: '2020-01-01',
      serviceDate: employee?.joinDate ?? '2020-01-01',
      lastDay: null,
      payBasis: 'monthly',
      salary: [since('2020-01-01', salary)],
      recurring: [],
      schedule: payScheduleOf(scheduleCalendar(standardSchedules[5], twoMonths, shippedHolidays)),
      minimumWage: 3_000_000,
      bpjs: {},
      ...employee,
    },
    attendance: attendance && { window: month, attended: [], absentDates: [], leave: [], overtime: [], ...attendance },
    tax: {
      recipient: { treatment: 'permanent', ptkpStatus: 'TK0', method: 'gross', hasTaxId: true, ...recipient },
      earlierRuns: noTaxTotals,
      earlierMonths: noTaxTotals,
      ...tax,
    },
    ...rest,
  };
}

export const payslip = (facts, law = shippedLaw) => calculatePayslip(inputFor(facts), law);

/** One regular payslip a month, each knowing the tax of those before it. */
export function payMonths(from, to, facts) {
  let earlierMonths = noTaxTotals;
  return periodsBetween(from, to).map((period) => {
    const slip = payslip({ ...facts, period, tax: { earlierMonths } });
    earlierMonths = addTaxTotals(earlierMonths, slip.taxTotals);
    return slip;
  });
}

export const linesOf = (slip, id) => slip.lines.filter((line) => line.componentId === id);
export const amountOf = (slip, id) => sumBy(linesOf(slip, id), (line) => line.amount);
export const workingOf = (slip, id) =>
  linesOf(slip, id).flatMap((line) => explainWorking(line.working).map((step) => step.en));

export const someDays = (count) => datesIn(rangeOfPeriod('2026-11')).slice(0, count);
