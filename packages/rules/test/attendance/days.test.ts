import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { attendanceDays, tallyAttendance } from '../../src/attendance';
import { A_MONDAY } from '../../src/calendar';
import { addMinutes } from '../../src/time';
import { night, rotation, shift } from '../calendar/shifts';
import { dayOf, november, person, tapping, wib } from './november';

const MONDAY = '2026-11-09';
const leaveOn = (date, ...parts) => ({ leave: parts.map((part) => ({ date, part })) });
const mondayOf = (who, ...times) =>
  dayOf(
    who,
    MONDAY,
    tapping(
      who,
      times.map((time) => wib(`09 ${time}`)),
    ),
  );

describe('a day with clocks, on a shift from 08.00 to 17.00', () => {
  test.each([
    ['08:00:59', '17:00:59', 'present', 0, 0, 480],
    ['08:20', '17:00', 'late', 20, 0, 460],
    ['08:00', '16:15', 'leftEarly', 0, 45, 435],
    ['09:00', '11:00', 'late', 60, 360, 120],
  ])('%s to %s is %s', (from, to, status, lateMinutes, leftEarlyMinutes, workedMinutes) => {
    expect(mondayOf(person(), from, to)).toMatchObject({ status, lateMinutes, leftEarlyMinutes, workedMinutes });
  });

  test('past the tolerance, lateness counts from the start', () => {
    const lenient = shift('08:00', '17:00', { lateToleranceMinutes: 10 });
    const who = person({ calendar: november(rotation(A_MONDAY, [lenient])) });
    expect(['08:10', '08:11'].map((time) => mondayOf(who, time, '17:00').lateMinutes)).toEqual([0, 11]);
  });

  test('half a day of leave moves the start to 13.00 or the end to 12.00', () => {
    expect(mondayOf(person(leaveOn(MONDAY, 'firstHalf')), '13:05', '17:00').lateMinutes).toBe(5);
    expect(mondayOf(person(leaveOn(MONDAY, 'secondHalf')), '08:00', '12:00').status).toBe('present');
  });

  test('someone still at work is not missing a clock-out', () => {
    expect(mondayOf(person({ now: wib('09 20:00') }), '07:55').status).toBe('present');
  });

  test('someone back from lunch has not left early', () => {
    expect(mondayOf(person({ now: wib('09 14:00') }), '07:55', '12:00', '13:00').status).toBe('present');
  });

  test('a clock-out alone is a missing clock-in, not an absence', () => {
    expect(dayOf(person(), MONDAY, [{ kind: 'out', at: wib('09 17:02'), date: MONDAY }]).status).toBe('missingClockIn');
  });

  test('nobody is late on a holiday', () => {
    const calendar = november(undefined, [{ date: MONDAY, kind: 'regional' }]);
    expect(mondayOf(person({ calendar }), '10:00', '14:00').status).toBe('present');
  });

  test('corrections can stand in for every clock, and the latest wins at each end', () => {
    const corrections = [
      { date: MONDAY, firstIn: wib('09 08:30'), lastOut: wib('09 17:00'), by: 'Dewi' },
      { date: MONDAY, firstIn: wib('09 08:00'), lastOut: null, by: 'Agus' },
    ];
    const day = dayOf(person(), MONDAY, [], corrections);
    expect(day).toMatchObject({ status: 'present', workedMinutes: 480, correctedBy: 'Agus' });
  });
});

describe('a Monday with no clock', () => {
  const nights = november(rotation(A_MONDAY, [night]));

  test.each([
    ['absent', 'once it is past', { now: wib('10 00:00') }],
    ['notYet', 'while it is today', { now: wib('09 23:59') }],
    ['notYet', 'while its night shift goes on', { calendar: nights, now: wib('10 06:59') }],
    ['absent', 'once its night shift is over', { calendar: nights, now: wib('10 07:00') }],
    ['leave', 'on approved leave', leaveOn(MONDAY, 'whole')],
    ['leave', 'when two requests hold a half each', leaveOn(MONDAY, 'firstHalf', 'secondHalf')],
    ['trip', 'on a business trip', { trips: [{ from: MONDAY, to: MONDAY }] }],
    ['holiday', 'on a holiday', { calendar: november(undefined, [{ date: MONDAY, kind: 'regional' }]) }],
    ['restDay', 'when the rotation rests', { calendar: november(rotation(MONDAY, [null, night])) }],
    ['notRequired', 'for someone who need not clock', { mustClockFrom: null }],
    ['notRequired', 'before the company starts attendance', { mustClockFrom: '2026-11-10' }],
    ['notEmployed', 'before joining', { employment: { from: '2026-11-10', to: null } }],
    ['notEmployed', 'after leaving', { employment: { from: '2020-06-01', to: '2026-11-06' } }],
  ])('is %s %s', (status, _situation, facts) => {
    expect(mondayOf(person(facts)).status).toBe(status);
  });
});

describe("payroll's tally of November's 21 working days", () => {
  const dates = november().map(({ date }) => date);
  const workdays = november().flatMap(({ date, scheduled }) => (scheduled ? [date] : []));

  test('a joiner on the 16th who comes every day has 11 days and no absence', () => {
    const joiner = person({ employment: { from: '2026-11-16', to: null } });
    expect(tallyAttendance(joiner, workdays.slice(10))).toMatchObject({
      attendedDates: { length: 11 },
      absentDates: [],
    });
  });

  test('a company that has not started attendance pays all 21', () => {
    const tally = tallyAttendance(person({ mustClockFrom: null }), []);
    expect(tally).toMatchObject({ attendedDates: { length: 21 }, absentDates: [], neverClocked: false });
  });

  test('someone with no record all month is singled out', () => {
    expect(tallyAttendance(person(), [])).toMatchObject({ absentDates: workdays, neverClocked: true });
  });

  test('a trip counts as attended, a missed half day as half, and days ahead as neither', () => {
    const trips = [{ from: '2026-11-05', to: '2026-11-08' }];
    const who = person({ ...leaveOn('2026-11-03', 'firstHalf'), trips, now: wib('26 07:00') });
    expect(tallyAttendance(who, workdays.slice(5, 18))).toEqual({
      absentDates: ['2026-11-02', '2026-11-04'],
      halfAbsentDates: ['2026-11-03'],
      daysOffWorked: [],
      attendedDates: expect.toSatisfy((dates) => dates.length === 15),
      daysToCome: 3,
      neverClocked: false,
    });
  });

  test('payroll and history always agree on who was absent', () => {
    const date = fc.constantFrom(...dates);
    const situation = fc.record({
      calendar: fc.constantFrom(november(), november(rotation(A_MONDAY, [night, night, null]))),
      now: fc.nat(32 * 1440).map((minutes) => addMinutes(wib('01 00:00'), minutes)),
      mustClockFrom: fc.option(date),
      leave: fc.array(fc.record({ date, part: fc.constantFrom('whole', 'firstHalf', 'secondHalf') })),
      trips: fc.array(fc.record({ from: date, to: date }), { maxLength: 1 }),
    });
    fc.assert(
      fc.property(situation.map(person), fc.subarray(dates), (who, clockedDates) => {
        const clocks = clockedDates.map((day) => ({ date: day, firstIn: `${day}T01:00:00.000Z`, lastOut: null }));
        const inHistory = attendanceDays(who, clocks, []).filter(({ status }) => status === 'absent');
        const { absentDates, halfAbsentDates } = tallyAttendance(who, clockedDates);
        expect([...absentDates, ...halfAbsentDates].sort()).toEqual(inHistory.map((day) => day.date));
      }),
    );
  });
});
