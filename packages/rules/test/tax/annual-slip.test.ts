import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { annualSlipLines, slipCoverage } from '../../src/tax';
import { incomeLines, ptkpStatuses } from '../../src/taxpayer';
import { recipientWith } from './payroll';

const noIncome = Object.fromEntries(incomeLines.map((line) => [line, 0]));

function slip(income, facts = {}, rest = {}) {
  const taxYear = { year: 2026, oldAgeContributions: 0, zakat: 0, withheldEarlier: 0, ...rest };
  return annualSlipLines(
    { ...taxYear, recipient: recipientWith(facts), income: { ...noIncome, ...income } },
    shippedLaw,
  );
}

test('all 23 lines of PMK 168/2023 Lampiran B I.1', () => {
  const income = { salary: 120_000_000, otherAllowances: 250_000_000, insurance: 960_000, bonus: 80_000_000 };
  const paid = { oldAgeContributions: 1_200_000, zakat: 2_400_000, withheldEarlier: 50_120_000 };
  const lines = slip(income, { ptkpStatus: 'K0' }, { year: 2024, ...paid });
  expect(Object.keys(lines)).toHaveLength(23);
  expect(lines).toEqual({
    ...noIncome,
    ...income,
    ...paid,
    gross: 450_960_000,
    biayaJabatan: 6_000_000,
    deductions: 9_600_000,
    net: 441_360_000,
    previousNet: 0,
    netForTax: 441_360_000,
    ptkp: 58_500_000,
    pkp: 382_860_000,
    taxOnPkp: 64_715_000,
    taxDue: 64_715_000,
    previousTax: 0,
    taxDueHere: 64_715_000,
    lastPeriodTax: 14_595_000,
  });
});

test.each([
  { exitPeriod: '2026-08', biayaJabatan: 4_000_000, pkp: 137_500_000, taxDue: 14_625_000 },
  { exitPeriod: '2026-10', biayaJabatan: 5_000_000, pkp: 136_500_000, taxDue: 14_475_000 },
])('200,000,000 up to $exitPeriod agrees with what Coretax shows', ({ exitPeriod, ...shown }) => {
  expect(slip({ salary: 200_000_000 }, { ptkpStatus: 'K0', exitPeriod })).toMatchObject(shown);
});

test.each([
  { pkp: 60_000_000, taxOnPkp: 3_000_000 },
  { pkp: 250_000_000, taxOnPkp: 31_500_000 },
  { pkp: 300_000_000, taxOnPkp: 44_000_000 },
  { pkp: 5_000_000_000, taxOnPkp: 1_444_000_000 },
  { pkp: 6_000_000_000, taxOnPkp: 1_794_000_000 },
])('Pasal 17 limits are ceilings, not widths: $pkp bears $taxOnPkp', (expected) => {
  expect(slip({ salary: expected.pkp + 54_000_000 + 6_000_000 })).toMatchObject(expected);
});

test('PTKP is 54,000,000, and 4,500,000 more for a marriage and each dependant (UU PPh Pasal 7(1))', () => {
  const millions = ptkpStatuses.map((ptkpStatus) => slip({}, { ptkpStatus }).ptkp / 1_000_000);
  expect(millions).toEqual([54, 58.5, 63, 67.5, 58.5, 63, 67.5, 72]);
});

test('income below PTKP bears nothing (PMK 168/2023 Lampiran C I.2)', () => {
  const lines = slip({ salary: 32_500_000 }, { treatment: 'pensioner', ptkpStatus: 'K3' });
  expect(lines).toMatchObject({ net: 30_875_000, pkp: 0, taxDue: 0 });
});

test.each([
  [{ exitPeriod: '2027-02' }, { from: '2026-01', to: '2026-12', months: 12, status: 'FullYear' }],
  [
    { joinPeriod: '2026-03', exitPeriod: '2026-08' },
    { from: '2026-03', to: '2026-08', months: 6, status: 'PartialYear' },
  ],
  [
    { joinPeriod: '2026-09', annualised: true },
    { from: '2026-09', to: '2026-12', months: 4, status: 'Annualized' },
  ],
])('the slip for %j covers %j', (facts, coverage) => {
  expect(slipCoverage(2026, recipientWith(facts))).toEqual(coverage);
});
