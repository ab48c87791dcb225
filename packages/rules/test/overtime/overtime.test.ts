import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { explainOvertime, overtimeBreaches, overtimePay } from '../../src/overtime';

const day = (hours, kind = 'workday', date = '2027-01-11') => ({ date, kind, minutes: hours * 60 });

// Rp3.460.000 is Rp20.000 an hour.
function pay(days, { wage = 3_460_000, ...facts } = {}) {
  return overtimePay({ days, daysPerWeek: 5, wageOn: () => wage, variableAllowances: 0, ...facts }, shippedLaw);
}

test.each([
  { kind: 'workday', daysPerWeek: 5, hours: 1.5, working: '1.5 + 0.5 × 2', amount: 50_000 },
  { kind: 'restDay', daysPerWeek: 5, hours: 10, working: '8 × 2 + 3 + 4', amount: 460_000 },
  { kind: 'restDay', daysPerWeek: 5, hours: 13, working: '8 × 2 + 3 + 4 × 4', amount: 700_000 },
  { kind: 'holiday', daysPerWeek: 6, hours: 9, working: '7 × 2 + 3 + 4', amount: 420_000 },
  { kind: 'holidayOnShortestDay', daysPerWeek: 6, hours: 7, working: '5 × 2 + 3 + 4', amount: 340_000 },
])('$hours hours on a $kind pay $working (UU 27/2026 Pasal 116, 125)', ({ kind, daysPerWeek, hours, amount }) => {
  expect(pay([day(hours, kind)], { daysPerWeek }).amount).toBe(amount);
});

test.each(['2026-10-27', '2026-10-28'])('an hour is the wage / 173 under either act, as on %s', (date) => {
  expect(pay([day(1, 'workday', date)], { wage: 5_173_000 }).amount).toBe(44_853);
});

test('bands restart each day, and the total is rounded once', () => {
  // 2 × 44,852.60 is 89,705.20; rounding each day would give 89,706.
  expect(pay([day(1), day(1, 'workday', '2027-01-12')], { wage: 5_173_000 }).amount).toBe(89_705);
});

test('large variable allowances lift the base to 75% of all pay (PP 35/2021 Pasal 32(4))', () => {
  // 75% of 6,920,000 is 30,000 an hour.
  expect(pay([day(2)], { wage: 4_500_000, variableAllowances: 2_420_000 }).amount).toBe(105_000);
  expect(pay([day(2)], { variableAllowances: 1_000_000 }).amount).toBe(70_000);
});

test('the working reads as a payroll officer would write it', () => {
  const steps = explainOvertime(pay([day(1)], { wage: 5_173_000 }).working);
  expect(steps.map((step) => step.id)).toEqual([
    '1 jam × 1,5 × Rp5.173.000 / 173',
    'Senin, 11 Jan 2027 · Hari kerja · 1 jam',
  ]);
});

test('the limits are 4 hours a day and 18 a week, on working days alone', () => {
  const breaches = (days) => overtimeBreaches(days, 5, shippedLaw).map(({ code, date }) => [code, date]);
  const mondayToThursday = ['11', '12', '13', '14'].map((date) => day(4, 'workday', `2027-01-${date}`));
  expect(breaches([...mondayToThursday, day(2, 'workday', '2027-01-15'), day(8, 'restDay', '2027-01-16')])).toEqual([]);
  expect(breaches([...mondayToThursday, day(4, 'workday', '2027-01-18')])).toEqual([]);
  expect(breaches([...mondayToThursday, day(5, 'workday', '2027-01-15')])).toEqual([
    ['overtimeOverDailyLimit', '2027-01-15'],
    ['overtimeOverWeeklyLimit', '2027-01-11'],
  ]);
});
