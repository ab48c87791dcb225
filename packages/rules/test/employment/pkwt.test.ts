import { expect, test } from 'vitest';
import { completedMonths, pkwtBreaches, pkwtCompensation } from '../../src/employment';
import { shippedLaw } from '../../src/law';

const years = (first, last = first) => ({ from: `${first}-01-01`, to: `${last}-12-31` });
const limitsBroken = (term, ...earlier) => pkwtBreaches(term, earlier, shippedLaw).map((breach) => breach.limit);

test('the last day counts as service', () => {
  expect(completedMonths({ from: '2026-03-01', to: '2027-02-28' })).toBe(12);
  expect(completedMonths({ from: '2026-03-01', to: '2027-02-27' })).toBe(11);
});

test('compensation is months / 12 × wage, with no cap (PP 35/2021 Pasal 16)', () => {
  const compensation = (from, to) => pkwtCompensation(6_000_000, { from, to }, shippedLaw).amount;
  expect(compensation('2025-08-01', '2027-01-31')).toBe(9_000_000);
  expect(compensation('2027-01-04', '2027-01-31')).toBe(0);
});

test('two years and two extensions of a year are allowed, and no more (UU 27/2026 Pasal 82(2))', () => {
  expect(limitsBroken(years(2030), years(2027, 2028), years(2029))).toEqual([]);
  expect(limitsBroken(years(2027, 2029))).toEqual(['firstTermMonths']);
  expect(limitsBroken({ from: '2028-01-01', to: '2029-01-01' }, years(2027))).toEqual(['extensionMonths']);
  expect(limitsBroken(years(2030), years(2027), years(2028), years(2029))).toEqual(['extensions']);
});

test('a term begun under the old law may run five years, but counts against a new extension', () => {
  expect(limitsBroken(years(2022, 2026))).toEqual([]);
  expect(limitsBroken(years(2027), years(2022, 2026))).toEqual(['totalMonths']);
});
