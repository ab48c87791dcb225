import { expect, test } from 'vitest';
import { noTaxTotals } from '../../src/tax';
import { eachMonth, payOnce, payRuns } from './payroll';

const method = 'grossUp';

test('the allowance equals the tax on pay plus allowance (PMK 168/2023 Lampiran B I.4)', () => {
  const { totals } = payOnce(51_827_997, { method }, { period: '2024-08' });
  expect(totals).toMatchObject({ gross: 65_605_059, tax: 13_777_062, grossUpAllowance: 13_777_062 });
});

test('of two answers, 12,447,917 at 4% and 12,578,947 at 5%, the smaller is taken', () => {
  expect(payOnce(11_950_000, { method }).totals.gross).toBe(12_447_917);
});

test('200,000,000 from January to October agrees with what Coretax shows', () => {
  const { total } = payRuns(eachMonth('2026-01', '2026-10', { gross: 20_000_000 }), {
    method,
    ptkpStatus: 'K0',
    exitPeriod: '2026-10',
  });
  expect(total).toMatchObject({ gross: 217_029_350, grossUpAllowance: 17_029_350, tax: 17_029_350 });
});

test('a negative allowance cancels the refund: 315,750 for the year, after three months of 1,166,667', () => {
  const { last } = payRuns(eachMonth('2026-09', '2026-12', { gross: 15_500_000 }), { method, joinPeriod: '2026-09' });
  expect(last.totals).toMatchObject({ grossUpAllowance: -3_184_251, tax: -3_184_251 });
});

test('someone moved to gross-up in December keeps the refund of tax they bore themselves', () => {
  const earlierMonths = { ...noTaxTotals, gross: 46_500_000, tax: 3_255_000 };
  const { totals } = payOnce(15_500_000, { method, joinPeriod: '2026-09' }, { period: '2026-12', earlierMonths });
  expect(totals).toMatchObject({ grossUpAllowance: 0, tax: 300_000 - 3_255_000 });
});

test.each([
  { treatment: 'nonEmployee', pay: 9_750_000, working: 'pay / (1 - 5% x 50%)' },
  { treatment: 'nonResident', pay: 8_000_000, working: 'pay / (1 - 20%)' },
])('a $treatment is grossed up to $working', ({ treatment, pay }) => {
  expect(payOnce(pay, { method, treatment }).totals.gross).toBe(10_000_000);
});

test('a rate of 100% is an error, not an endless search', () => {
  expect(() => payOnce(1_000_000, { method, treatment: 'nonResident', treatyRate: 10_000 })).toThrow(RangeError);
});
