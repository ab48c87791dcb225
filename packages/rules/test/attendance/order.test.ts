import { expect, test } from 'vitest';
import { checkClockOrder, findRepeated, workDateOf } from '../../src/attendance';
import { defaultSchedule, scheduleCalendar } from '../../src/calendar';
import { afternoon, morning, night, rotation, shift } from '../calendar/shifts';
import { dayOf, november, person, tapping, wib } from './november';

const fromMonday = (...cycle) => person({ calendar: november(rotation('2026-11-09', cycle)) });
const taps = (who, ...times) => tapping(who, times.map(wib));
const placed = (records) => records.map(({ kind, date }) => `${kind} ${date.slice(8)}`);

test('a night shift followed by an afternoon shift makes two present days', () => {
  const operator = fromMonday(night, afternoon, null);
  const records = taps(operator, '09 22:52', '10 07:06', '10 14:55', '10 23:03');
  const present = (from, to) => ({ status: 'present', firstIn: wib(from), lastOut: wib(to) });
  expect(dayOf(operator, '2026-11-09', records)).toMatchObject(present('09 22:52', '10 07:06'));
  expect(dayOf(operator, '2026-11-10', records)).toMatchObject(present('10 14:55', '10 23:03'));
  expect(records.filter((record, n) => checkClockOrder(record, records.slice(0, n)))).toEqual([]);
});

test('whoever forgot to clock in is offered a clock-out just after the shift, and a clock-in at any other time', () => {
  const firstTapAt = (time) => placed(taps(person(), `09 ${time}`))[0];
  expect(['13:00', '16:30', '17:05', '20:00'].map(firstTapAt)).toEqual(['in 09', 'in 09', 'out 09', 'in 09']);
  expect(placed(taps(person(), '09 07:55', '09 17:05', '09 17:30'))).toEqual(['in 09', 'out 09', 'in 09']);
});

test('07.45 in Jayapura is on time on 1 December, though it is still November in UTC', () => {
  const at = '2026-11-30T22:45:00.000Z';
  const calendar = scheduleCalendar(defaultSchedule, { from: '2026-11-30', to: '2026-12-02' }, []);
  const shopkeeper = person({ calendar, zone: 'WIT', now: at });
  expect(dayOf(shopkeeper, '2026-12-01', tapping(shopkeeper, [at]))).toMatchObject({ status: 'present', firstIn: at });
});

test('a double tap and a resend both repeat the first clock, and a clock-out does not', () => {
  const first = { id: 'a', kind: 'in', deviceTime: wib('03 07:58:00') };
  expect(findRepeated({ ...first }, [first])).toBe(first);
  expect(findRepeated({ id: 'b', kind: 'in', deviceTime: wib('03 07:58:01') }, [first])).toBe(first);
  expect(findRepeated({ id: 'c', kind: 'in', deviceTime: wib('03 08:20') }, [first])).toBeNull();
  expect(findRepeated({ id: 'd', kind: 'out', deviceTime: wib('03 07:58:04') }, [first])).toBeNull();
});

test('clocking in again right after a clock-out is no double tap', () => {
  const [first, out, again] = ['in', 'out', 'in'].map((kind, n) => ({
    id: `${n}`,
    kind,
    deviceTime: wib(`03 07:58:0${n}`),
  }));
  expect(findRepeated(again, [first, out])).toBeNull();
});

test('a forgotten clock-out is missing until it is corrected, and the next morning is a clock-in', () => {
  const clerk = person({ now: wib('12 07:58') });
  const records = taps(clerk, '11 08:01', '12 07:58');
  expect(placed(records)).toEqual(['in 11', 'in 12']);
  expect(checkClockOrder(records[1], [records[0]])).toBeNull();
  expect(dayOf(clerk, '2026-11-11', records)).toMatchObject({ status: 'missingClockOut', workedMinutes: null });

  const correction = { date: '2026-11-11', firstIn: null, lastOut: wib('11 17:00'), by: 'Dewi' };
  expect(dayOf(clerk, '2026-11-11', records, [correction])).toMatchObject({
    firstIn: wib('11 08:01'),
    lastOut: wib('11 17:00'),
    workedMinutes: 479,
    correctedBy: 'Dewi',
  });
});

test('a second clock-in on one work date is refused until there is a clock-out', () => {
  const [arrival, lunch, back] = taps(person(), '09 07:58', '09 12:00', '09 13:00');
  expect(checkClockOrder(back, [arrival])).toEqual({ code: 'alreadyClockedIn', since: wib('09 07:58') });
  expect(checkClockOrder(back, [lunch, arrival])).toBeNull();
});

test('a queued clock-in is kept when a later one reached the server first', () => {
  const [queued, online] = ['09 07:58', '09 08:30'].flatMap((time) => taps(person(), time));
  expect(checkClockOrder(queued, [online])).toBeNull();
});

test.each([
  ['overtime past midnight ends the day it began', person(), ['09 08:00', '10 01:30'], ['in 09', 'out 09']],
  ['a night worker who comes after midnight is late for that night', fromMonday(night), ['10 00:20'], ['in 09']],
  ['a midnight shift is reached the evening before', fromMonday(shift('00:00', '08:00')), ['09 23:50'], ['in 10']],
  ['work on a rest day has its own date', person(), ['14 09:00', '14 13:00'], ['in 14', 'out 14']],
  [
    'a morning shift starts though last evening is open',
    fromMonday(afternoon, morning),
    ['09 15:00', '10 06:55'],
    ['in 09', 'in 10'],
  ],
  [
    'a 24-hour watch ends next morning',
    fromMonday(shift('08:00', '08:00'), null),
    ['09 07:50', '10 08:10'],
    ['in 09', 'out 09'],
  ],
])('%s', (_situation, who, times, expected) => {
  expect(placed(taps(who, ...times))).toEqual(expected);
});

test("a night worker's clock-out with no clock-in still belongs to that night", () => {
  expect(workDateOf('out', wib('10 07:05'), { ...fromMonday(night), records: [] })).toBe('2026-11-09');
});
