import { expect, test } from 'vitest';
import { amountOf, payslip } from './slips';

// Seven full years, ending after 11 of January's 21 scheduled days.
const leaver = (leaving, facts) =>
  payslip({
    period: '2027-01',
    employee: { lastDay: '2027-01-15' },
    leaving: { unusedLeaveDays: 0, ...leaving },
    ...facts,
  });

test('retirement pays severance, long service and leave, taxed apart (UU 27/2026 Pasal 247; PP 68/2009 Pasal 4)', () => {
  const slip = leaver({ reason: 'retirement', unusedLeaveDays: 5 });
  const amounts = ['baseSalary', 'pesangon', 'upmk', 'leavePayout'].map((id) => amountOf(slip, id));
  expect(amounts).toEqual([11 * 400_000, 2 * 8 * 8_400_000, 3 * 8_400_000, 5 * 400_000]);
  // 5% of the second 50,000,000 and 15% of the other 61,600,000.
  expect(slip.taxTotals).toMatchObject({ gross: 4_400_000, tax: 0, final: 161_600_000, finalTax: 11_740_000 });
  expect(slip.net).toBe(166_000_000 - 11_740_000);
});

test("the employer's part of a pension fund lowers the severance and its tax", () => {
  const slip = leaver({ reason: 'retirement', pensionFund: { benefit: 100_000_000, employerShare: 6000 } });
  expect(slip.taxTotals).toMatchObject({ final: 99_600_000, finalTax: 2_480_000 });
});

test('a reason that the law does not price needs an agreed amount', () => {
  const reason = 'efficiencyAfterLoss';
  const entered = [{ componentId: 'pesangon', amount: 60_000_000 }];
  expect(leaver({ reason }).errors).toEqual([{ code: 'missingAgreedSeverance', reason }]);
  expect(leaver({ reason }, { entered })).toMatchObject({ errors: [], pph21: 500_000 });
});

test('a renewed fixed term pays compensation as irregular pay, but not to a foreigner (PP 35/2021 Pasal 15)', () => {
  const endedTerm = { from: '2026-06-01', to: '2026-11-30', taxedAsSeverance: false };
  const bonusOf = (foreign) => payslip({ employee: { workerType: 'contract', foreign }, endedTerm }).taxTotals.bonus;
  expect([bonusOf(false), bonusOf(true)]).toEqual([4_200_000, 0]);
});

test('a fixed-term worker who resigns gets compensation for the time served, and no uang pisah', () => {
  const employee = { workerType: 'contract', lastDay: '2027-01-15' };
  const endedTerm = { from: '2026-10-01', to: '2027-01-15', taxedAsSeverance: true };
  expect(leaver({ reason: 'resignation' }, { employee, endedTerm }).taxTotals.final).toBe(2_100_000);
});
