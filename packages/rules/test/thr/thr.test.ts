import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { thrDueDate, thrPay } from '../../src/thr';

const idulFitri = '2027-03-10';
const usual = { holiday: idulFitri, serviceFrom: '2020-06-01', lastDay: null, fixedTerm: false, wages: [6_000_000] };

test.each([
  ["a year's service earns one month's wage (Permenaker 6/2016 Pasal 3)", {}, 6_000_000],
  ['seven months and some days earn 7/12', { serviceFrom: '2026-07-20' }, 3_500_000],
  ['less than a month earns nothing (Pasal 2)', { serviceFrom: '2027-02-15' }, 0],
  ['a permanent worker who left 30 days before keeps it (Pasal 7)', { lastDay: '2027-02-08' }, 6_000_000],
  ['one who left 31 days before does not', { lastDay: '2027-02-07' }, 0],
  ['a fixed term that ends the day before earns nothing', { lastDay: '2027-03-09', fixedTerm: true }, 0],
  [
    "a daily worker's three months earn 3/12 of their average",
    { serviceFrom: '2026-12-01', wages: [3_000_000, 4_000_000, 5_000_000] },
    1_000_000,
  ],
])('%s', (_title, facts, amount) => {
  expect(thrPay({ ...usual, ...facts }, shippedLaw)?.amount ?? 0).toBe(amount);
});

test('THR is due seven days before the holiday (Pasal 5(4))', () => {
  expect(thrDueDate(idulFitri, shippedLaw)).toBe('2027-03-03');
});
