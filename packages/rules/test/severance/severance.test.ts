import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { leavePayout, pensionOffset, severancePay } from '../../src/severance';

// On a wage of Rp1.000.000, each million is one month.
function monthsOwed(reason, from, to, companyUangPisah = 0) {
  const pay = severancePay({ reason, service: { from, to }, wage: 1_000_000, companyUangPisah }, shippedLaw);
  return pay && [pay.pesangon, pay.upmk, pay.uangPisah].map((part) => (part?.amount ?? 0) / 1_000_000);
}

test.each([
  ['retirement', '2001-07-01', '2026-10-27', 'PP 35/2021 Pasal 56', [1.75 * 9, 10, 0]],
  ['retirement', '2001-07-01', '2026-10-28', 'UU 27/2026 Pasal 247', [2 * 9, 10, 0]],
  ['violationAfterWarnings', '2024-02-01', '2027-01-30', 'UU 27/2026 Pasal 244', [3, 0, 0]],
  ['violationAfterWarnings', '2024-02-01', '2027-01-31', 'UU 27/2026 Pasal 244', [4, 2, 0]],
  ['closureWithoutLoss', '2020-01-06', '2027-01-31', 'UU 27/2026 Pasal 238', [8, 1.5 * 3, 0]],
  ['resignation', '2022-03-01', '2026-09-30', 'PP 35/2021 Pasal 50', [0, 0, 0]],
  ['resignation', '2022-03-01', '2027-01-31', 'UU 27/2026 Pasal 233', [0, 0, 1]],
  ['efficiencyAfterLoss', '2020-01-06', '2027-01-31', 'UU 27/2026 Pasal 231', null],
])('%s after serving from %s to %s (%s)', (reason, from, to, _source, months) => {
  expect(monthsOwed(reason, from, to)).toEqual(months);
});

test("the company's uang pisah counts only where it is better", () => {
  expect(monthsOwed('resignation', '2022-03-01', '2027-01-31', 500_000)).toEqual([0, 0, 1]);
  expect(monthsOwed('resignation', '2022-03-01', '2027-01-31', 3_000_000)).toEqual([0, 0, 3]);
});

test('a pension fund offsets only retirement under the new act (UU 27/2026 Pasal 248)', () => {
  const fund = { benefit: 10_000_000, employerShare: 6000 };
  const offset = (reason, lastDay, severanceDue = 15_000_000) =>
    pensionOffset(fund, { severanceDue, reason, lastDay }, shippedLaw)?.amount;
  expect(offset('bankruptcy', '2026-10-27')).toBe(6_000_000);
  expect(offset('bankruptcy', '2026-10-28')).toBeUndefined();
  expect(offset('retirement', '2026-10-28', 4_000_000)).toBe(4_000_000);
});

test('a day of unused leave is worth the wage over 21, or over 25 in a six-day week', () => {
  const payout = (daysPerWeek) =>
    leavePayout({ days: 2.5, wage: 8_400_000, daysPerWeek, lastDay: '2027-01-31' }, shippedLaw).amount;
  expect([payout(5), payout(6)]).toEqual([1_000_000, 840_000]);
});
