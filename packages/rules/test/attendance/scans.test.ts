import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clocksFromScans } from '../../src/attendance';
import { addMinutes, localTimeAt } from '../../src/time';
import { afternoon, morning, night, rotation } from '../calendar/shifts';
import { november, person, wib } from './november';

const clerk = person();
const operator = person({ calendar: november(rotation('2026-11-09', [night, afternoon, morning, null])) });
const described = ({ kind, date, at }) => `${date.slice(8)} ${kind} ${localTimeAt(at, 'WIB')}`;

test.each([
  ['a repeat within two minutes is no clock-out', ['09 07:41:00', '09 07:42:30'], ['09 in 07:41']],
  ['nor is a second try ten minutes later', ['09 07:41', '09 07:51'], ['09 in 07:41']],
  ['a single scan in the evening is a clock-out', ['09 17:06'], ['09 out 17:06']],
  ['scans at lunch are passed over', ['09 07:41', '09 12:02', '09 12:58', '09 17:06'], ['09 in 07:41', '09 out 17:06']],
  ['going home before noon is still a clock-out', ['09 07:41', '09 10:30'], ['09 in 07:41', '09 out 10:30']],
  ['a missed evening does not turn the next morning round', ['09 07:41', '10 07:45'], ['09 in 07:41', '10 in 07:45']],
  ['a scan in the small hours ends the day before', ['09 07:41', '10 01:10'], ['09 in 07:41', '09 out 01:10']],
  ['work on a rest day has both its clocks', ['14 13:00', '14 18:00'], ['14 in 13:00', '14 out 18:00']],
])('%s', (_situation, scans, expected) => {
  expect(clocksFromScans(scans.map(wib), clerk).map(described)).toEqual(expected);
});

test("a night worker's single morning scan ends the night before", () => {
  expect(clocksFromScans([wib('10 07:06')], operator).map(described)).toEqual(['09 out 07:06']);
});

test('rotating shifts are read right, however their scans stray, repeat or go missing', () => {
  const edges = [
    ['in', '2026-11-09', '09 23:00'],
    ['out', '2026-11-09', '10 07:00'],
    ['in', '2026-11-10', '10 15:00'],
    ['out', '2026-11-10', '10 23:00'],
    ['in', '2026-11-11', '11 07:00'],
    ['out', '2026-11-11', '11 15:00'],
  ];
  const habit = fc.record({ stray: fc.integer({ min: -180, max: 180 }), tries: fc.nat(3) });
  fc.assert(
    fc.property(fc.tuple(...edges.map(() => habit)), (habits) => {
      const clocks = edges.map(([kind, date, due], n) => ({ kind, date, at: addMinutes(wib(due), habits[n].stray) }));
      const scans = clocks.flatMap(({ at }, n) => Array.from({ length: habits[n].tries }, (_, k) => addMinutes(at, k)));
      expect(clocksFromScans(scans.reverse(), operator)).toEqual(clocks.filter((_, n) => habits[n].tries > 0));
    }),
  );
});
