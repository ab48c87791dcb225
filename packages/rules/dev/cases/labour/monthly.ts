import { z } from 'zod';
import { bpjsContribution, type BpjsMonth } from '../../../src/bpjs';
import {
  absencePayRate,
  deductionCeiling as ceilingOn,
  loanInstalment,
  prorate,
  wageWarnings,
} from '../../../src/employment';
import { MissingRule, shippedLaw as law } from '../../../src/law';
import { keysOf, sumBy } from '../../../src/lists';
import { exact, HUNDRED_PERCENT, roundHalfUp } from '../../../src/money';
import { overtimeBreaches, overtimeDayKinds, overtimePay } from '../../../src/overtime';
import { addMonths } from '../../../src/time';
import { bpjsProgrammes, riskClasses, type BpjsProgramme } from '../../../src/worker';
import { amount, date, pay, runner, UNDATED, wageOf, workDaysPerWeek } from './inputs';

const days = z.array(z.strictObject({ type: z.enum(overtimeDayKinds), minutes: z.int() }));

function daysOf(input: { date: string; days: z.infer<typeof days> }) {
  return input.days.map(({ type, minutes }) => ({ date: input.date, kind: type, minutes }));
}

export const overtime = runner({ ...pay, date, workDaysPerWeek, days }, (input) => {
  const { workDaysPerWeek: daysPerWeek, variableAllowances } = input;
  const paid = overtimePay({ days: daysOf(input), daysPerWeek, wageOn: () => wageOf(input), variableAllowances }, law);
  const { parts } = paid.working;
  const paidHours = sumBy(parts, ({ minutes, rate }) => minutes * rate) / (60 * HUNDRED_PERCENT);
  return { monthlyBase: parts[0]?.base, paidHours, amount: paid.amount };
});

export const overtimeLimits = runner({ date, workDaysPerWeek, days }, (input) => {
  const codes = overtimeBreaches(daysOf(input), input.workDaysPerWeek, law).map((breach) => breach.code);
  return {
    overDailyLimit: codes.includes('overtimeOverDailyLimit'),
    overWeeklyLimit: codes.includes('overtimeOverWeeklyLimit'),
  };
});

export const bpjs = runner(
  {
    ...pay,
    month: z.string().regex(/^\d{4}-\d\d$/),
    programmes: z.array(z.enum(bpjsProgrammes)),
    jkkRisk: z.enum(riskClasses).default('veryLow'),
    minimumWage: amount,
    extraHealthMembers: amount,
  },
  (input) => {
    try {
      return bpjsFigures(input.programmes, {
        ...input,
        period: input.month,
        wage: wageOf(input),
        riskClass: input.jkkRisk,
      });
    } catch (error) {
      if (error instanceof MissingRule && error.table === 'jpWageCap') return { error: 'noJpCapForMonth' };
      throw error;
    }
  },
);

function bpjsFigures(programmes: BpjsProgramme[], month: BpjsMonth) {
  const rows = programmes.map((programme) => {
    const { employer, employee } = bpjsContribution(programme, month, law);
    return { programme, employer: employer.amount, employee: employee.amount };
  });
  return {
    ...Object.fromEntries(rows.map(({ programme, ...shares }) => [programme, shares])),
    employerTotal: sumBy(rows, (row) => row.employer),
    employeeTotal: sumBy(rows, (row) => row.employee),
  };
}

const methodByUnit = { workingDay: 'workingDays', calendarDay: 'calendarDays', hour: 'hours' } as const;

export const proration = runner(
  { ...pay, unit: z.enum(keysOf(methodByUnit)), paidUnits: amount, unitsInPeriod: z.int() },
  (input) => {
    const parts = [{ from: UNDATED, to: UNDATED, monthly: wageOf(input), units: input.paidUnits }];
    return { amount: prorate({ method: methodByUnit[input.unit], parts, unitsInMonth: input.unitsInPeriod }).amount };
  },
);

export const deductionCeiling = runner(
  { pay: amount, taxAndBpjs: amount, otherCappedDeductions: amount, instalment: amount, loanRemaining: amount },
  (input) => {
    const ceiling = ceilingOn(input.pay - input.taxAndBpjs, UNDATED, law);
    const loan = { instalment: input.instalment, remaining: input.loanRemaining };
    const loanDeducted = loanInstalment(loan, ceiling, input.otherCappedDeductions).amount;
    return { ceiling: ceiling.amount, loanDeducted, loanRemaining: loan.remaining - loanDeducted };
  },
);

export const wageChecks = runner({ ...pay, minimumWage: amount }, (input) => {
  const codes = wageWarnings({ ...input, wage: wageOf(input) }, UNDATED, law).map((warning) => warning.code);
  return {
    meetsMinimumWage: !codes.includes('underMinimumWage'),
    baseIsAtLeast75Percent: !codes.includes('baseSalaryTooSmall'),
  };
});

export const absencePay = runner(
  { ...pay, absence: z.enum(['sickness', 'maternity']), monthsOfAbsence: z.array(z.int()) },
  (input) => ({
    amounts: input.monthsOfAbsence.map((month) => {
      const { rate } = absencePayRate(input.absence, UNDATED, addMonths(UNDATED, month - 1), law);
      return roundHalfUp(exact(wageOf(input)).atRate(rate));
    }),
  }),
);
