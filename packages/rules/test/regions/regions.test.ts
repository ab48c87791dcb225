import { expect, test } from 'vitest';
import { findRegion, regions, shippedMinimumWages } from '../../src/regions';

test("a city takes its province's name and time zone", () => {
  expect(findRegion('73.71')).toMatchObject({
    name: 'Kota Makassar',
    provinceName: 'Sulawesi Selatan',
    timeZone: 'WITA',
  });
  expect(findRegion('99')).toBeNull();
});

test('all 38 provinces are listed', () => {
  expect(regions.filter((region) => region.name === region.provinceName)).toHaveLength(38);
});

test("a city without a UMK for 2027 gets neither its province's UMP nor last year's figure", () => {
  expect(shippedMinimumWages('35').at(-1).to).toBe('2027-12-31');
  expect(shippedMinimumWages('35.78')).toMatchObject([
    { from: '2025-11-01', to: '2025-12-31' },
    { from: '2026-01-01', to: '2026-12-31' },
  ]);
});

test('every region has minimum wages, in order and never overlapping', () => {
  for (const { code } of regions) {
    const rows = shippedMinimumWages(code);
    expect(rows).not.toEqual([]);
    expect(rows.slice(1).filter((row, n) => rows[n].to >= row.from)).toEqual([]);
  }
});
