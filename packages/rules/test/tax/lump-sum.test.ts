import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { withholdOnLumpSum } from '../../src/tax';

function pay(amount, facts = {}) {
  const lumpSum = { kind: 'severance', period: '2026-04', amount, hasTaxId: true, earlier: null, ...facts };
  const { tax, filing } = withholdOnLumpSum(lumpSum, shippedLaw);
  return { tax: tax.amount, ...filing };
}

test.each([
  [50_000_000, 0],
  [100_000_000, 2_500_000],
  [175_000_000, 13_750_000],
  [600_000_000, 87_500_000],
])('severance of %d bears %d, with or without a tax number (PP 68/2009 Pasal 4)', (amount, tax) => {
  expect(pay(amount)).toMatchObject({ tax, final: true, objectCode: '21-401-01' });
  expect(pay(amount, { hasTaxId: false }).tax).toBe(tax);
});

test('instalments accumulate across New Year (Penjelasan Pasal 4)', () => {
  expect(pay(125_000_000, { earlier: { firstYear: 2025, total: 50_000_000, thisYear: 0 } }).tax).toBe(13_750_000);
});

test('50,000,000 after 60,000,000 agrees with what Coretax shows', () => {
  const earlier = { firstYear: 2026, total: 60_000_000, thisYear: 60_000_000 };
  expect(pay(50_000_000, { earlier })).toMatchObject({ tax: 3_500_000, rate: 1500 });
});

test('JHT paid at once bears 5% above 50,000,000 (Penjelasan Pasal 5)', () => {
  expect(pay(150_000_000, { kind: 'pensionLumpSum' })).toMatchObject({ tax: 5_000_000, objectCode: '21-401-02' });
});

test("from the third calendar year, each year's total bears Pasal 17 rates (Penjelasan Pasal 6)", () => {
  const earlier = { firstYear: 2024, total: 300_000_000, thisYear: 0 };
  expect(pay(50_000_000, { earlier })).toMatchObject({ tax: 2_500_000, final: false, objectCode: '21-100-25' });
  expect(pay(50_000_000, { earlier, hasTaxId: false }).tax).toBe(3_000_000);
  expect(pay(50_000_000, { earlier: { ...earlier, thisYear: 50_000_000 } }).tax).toBe(500_000 + 6_000_000);
});
