import fc from 'fast-check';
import { expect, test } from 'vitest';
import { attendanceDays, checkCorrection, correctionOf, minutesClockedWithin, recapOf } from '../../src/attendance';
import { localTimeAt } from '../../src/time';
import { night, rotation } from '../calendar/shifts';
import { november, person, wib } from './november';

const blank = { date: '2026-11-09', firstIn: null, lastOut: null };
const onNights = person({ calendar: november(rotation('2026-11-01', [night])) });

test.each([
  ['22:55', '07:05', '09 22:55', '10 07:05'],
  ['00:20', '07:05', '10 00:20', '10 07:05'],
  [null, '07:05', null, '10 07:05'],
  ['22:55', '23:40', '09 22:55', '09 23:40'],
])('on a night shift of the 9th, %s to %s is %s to %s', (clockIn, clockOut, firstIn, lastOut) => {
  expect(correctionOf(blank, { clockIn, clockOut }, onNights)).toMatchObject({
    firstIn: firstIn && wib(firstIn),
    lastOut: wib(lastOut),
  });
});

test('a day shift can end after midnight, but not an hour before it began', () => {
  const problemWith = (clockOut) =>
    checkCorrection(blank, correctionOf(blank, { clockIn: '08:00', clockOut }, person()), person());
  expect([problemWith('01:00'), problemWith('07:00')]).toEqual([null, { code: 'outBeforeIn' }]);
});

test('any typed times come back as typed, and in order', () => {
  const time = fc.nat(1439).map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  fc.assert(
    fc.property(time, time, fc.constantFrom(person(), onNights), (clockIn, clockOut, who) => {
      const { firstIn, lastOut } = correctionOf(blank, { clockIn, clockOut }, who);
      expect([localTimeAt(firstIn, 'WIB'), localTimeAt(lastOut, 'WIB'), firstIn < lastOut]).toEqual([
        clockIn,
        clockOut,
        true,
      ]);
    }),
  );
});

test('overtime from 17.00 to 20.00 is clocked only until the clock-out', () => {
  const span = { from: wib('09 17:00'), to: wib('09 20:00') };
  const until = (time) =>
    minutesClockedWithin({ ...blank, firstIn: wib('09 07:55'), lastOut: time && wib(`09 ${time}`) }, span);
  expect(['18:30:40', '21:00', '16:00', null].map(until)).toEqual([90, 180, 0, 0]);
});

test('half a day of leave with no clock is half a day of each in the recap', () => {
  const days = attendanceDays(person({ leave: [{ date: '2026-11-09', part: 'firstHalf' }] }), [], []);
  expect(recapOf(days)).toMatchObject({ scheduled: 21, attended: 0, absent: 20.5, leave: 0.5 });
});
