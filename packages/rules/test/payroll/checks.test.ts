import { expect, test } from 'vitest';
import { describeError, describeWarning } from '../../src/payroll';
import { allBpjs, always, payslip, someDays } from './slips';

const errorsOf = (facts) => payslip(facts).errors.map((error) => describeError(error).en);
const warningsOf = (facts) => payslip(facts).warnings.map((warning) => describeWarning(warning).en);

test('a negative net is an error', () => {
  const owing = (amount) => errorsOf({ salary: 5_000_000, entered: [{ componentId: 'cooperative', amount }] });
  expect(owing(5_000_000)).toEqual([]);
  expect(owing(5_000_001)).toEqual([
    'Net pay is negative (-Rp1). Lower a deduction, or collect the shortfall separately.',
  ]);
});

test('a lapsed table is named, and stops only those who need it', () => {
  const inMarch = (bpjs) => errorsOf({ period: '2027-03', employee: { bpjs } });
  expect(inMarch(allBpjs)).toEqual(['The table "JP wage cap" has no figure for 1 Mar 2027. Enter one first.']);
  expect(inMarch({ ...allBpjs, jp: { from: '2020-01', to: '2027-02' } })).toEqual([]);
});

test('an unknown minimum wage or holiday is asked for, never guessed', () => {
  expect(payslip({ employee: { minimumWage: null } }).errors).toEqual([{ code: 'missingMinimumWage' }]);
  expect(payslip({ run: { kind: 'thr' } }).errors).toEqual([{ code: 'missingThrHoliday' }]);
});

test('variable allowances do not count toward the minimum wage (UU 27/2026 Pasal 140)', () => {
  const employee = { minimumWage: 6_136_941, recurring: [always('position', 500_000), always('meal', 50_000)] };
  expect(warningsOf({ salary: 5_500_000, employee, attendance: { attended: someDays(21) } })).toEqual([
    'The wage of Rp6.000.000 is under the minimum wage of Rp6.136.941.',
  ]);
});

test('base salary must be 75% of the wage (UU 27/2026 Pasal 150)', () => {
  const withAllowance = (amount) =>
    warningsOf({ salary: 6_000_000, employee: { recurring: [always('position', amount)] } });
  expect(withAllowance(2_000_000)).toEqual([]);
  expect(withAllowance(2_000_001)).toEqual(['Base salary of Rp6.000.000 is under 75% of the wage of Rp8.000.001.']);
});

test('a fine over half of pay is flagged', () => {
  expect(warningsOf({ salary: 5_000_000, entered: [{ componentId: 'fine', amount: 3_000_000 }] })).toEqual([
    'Deductions of Rp3.000.000 are over the legal ceiling of Rp2.500.000.',
  ]);
});

test('overtime over the limit is flagged', () => {
  expect(warningsOf({ attendance: { overtime: [{ date: '2026-11-02', kind: 'workday', minutes: 270 }] } })).toEqual([
    'Overtime of 4 h 30 min on 2 Nov 2026 is over the limit of 4 h a day.',
  ]);
});
