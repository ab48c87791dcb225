import fc from 'fast-check';
import { expect, test } from 'vitest';
import { exact, formatRate, formatRupiah, roundDown, roundHalfUp } from '../../src/money';

const amounts = fc.integer({ min: -1e12, max: 1e12 });

test('0.24% of 5,000,000 is 12,000, where a float gives 11,999', () => {
  expect(roundDown(exact(5_000_000).atRate(24))).toBe(12_000);
});

test('a half rounds away from zero: 1.5% of 8,000,300 is 120,004.50', () => {
  expect(roundHalfUp(exact(8_000_300).atRate(150))).toBe(120_005);
  expect(roundHalfUp(exact(-8_000_300).atRate(150))).toBe(-120_005);
});

test('rounding down to a thousand', () => {
  expect(roundDown(exact(61_848_999), 1000)).toBe(61_848_000);
});

test('a float is refused', () => {
  expect(() => exact(1).times(0.5)).toThrow(RangeError);
});

test('dividing and multiplying back loses nothing', () => {
  fc.assert(
    fc.property(amounts, fc.integer({ min: 1, max: 10_000 }), (amount, divisor) => {
      expect(roundDown(exact(amount).dividedBy(divisor).times(divisor))).toBe(amount);
    }),
  );
});

test('amounts and rates are written the Indonesian way', () => {
  expect([5_173_000, 0, -1_740_000].map(formatRupiah)).toEqual(['Rp5.173.000', 'Rp0', '-Rp1.740.000']);
  expect(formatRate(250)).toEqual({ id: '2,5%', en: '2.5%' });
});
