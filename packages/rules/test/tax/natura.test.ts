import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { taxableNatura } from '../../src/tax';

test.each([
  { limit: 'housingPerMonth', value: 5_000_000, givenEarlier: 0, taxable: 3_000_000 },
  { limit: 'mealVouchersPerMonth', value: 2_000_000, givenEarlier: 0, taxable: 0 },
  { limit: 'giftsPerYear', value: 2_000_000, givenEarlier: 2_000_000, taxable: 1_000_000 },
  { limit: 'sportPerYear', value: 500_000, givenEarlier: 2_000_000, taxable: 500_000 },
])('only the excess over $limit is taxed (PMK 66/2023 Lampiran A)', ({ taxable, ...natura }) => {
  expect(taxableNatura({ period: '2026-03', ...natura }, shippedLaw)).toBe(taxable);
});
