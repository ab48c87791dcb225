import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as time from '../../src/time';

test('07.45 WIT on 1 December is still 30 November in UTC', () => {
  const instant = time.instantAt('2026-12-01', '07:45', 'WIT');
  expect(instant).toBe('2026-11-30T22:45:00.000Z');
  expect(time.formatInstant(instant, 'WIT')).toEqual({ id: '1 Des 2026, 07.45 WIT', en: '1 Dec 2026, 07.45 WIT' });
});

test('a month after the 31st stops at the end of a shorter month', () => {
  expect(time.addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(time.addMonths('2028-03-31', -1)).toBe('2028-02-29');
});

test('weeks run from Monday to Sunday', () => {
  expect(['2026-11-09', '2026-11-15'].map(time.weekdayOf)).toEqual([1, 7]);
});

test('periods run across a year end', () => {
  expect(time.periodsBetween('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
  expect(time.rangeOfPeriod('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), (days) => {
      expect(time.daysBetween('2026-11-02', time.addDays('2026-11-02', days))).toBe(days);
    }),
  );
});
