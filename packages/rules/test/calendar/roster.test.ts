import fc from 'fast-check';
import { expect, test } from 'vitest';
import { A_MONDAY, calendarFinder, scheduleFinder, shiftOn, shippedHolidays } from '../../src/calendar';
import { addDays, datesIn } from '../../src/time';
import { afternoon, morning, night, rotation } from './shifts';

const [mornings, afternoons, nights] = [morning, afternoon, night].map((shift) => rotation(A_MONDAY, [shift]));
const mondayToWednesday = { from: '2026-11-09', to: '2026-11-11' };
const always = { from: '2020-01-01', to: null };

const packer = (employeeId) => ({ employeeId, placements: [{ ...always, orgUnitIds: ['packing', 'plant'] }] });
const ofCompany = (schedule, dates = {}) => ({ scope: 'company', schedule, ...always, ...dates });
const ofUnit = (orgUnitId, schedule) => ({ scope: 'unit', orgUnitId, schedule, ...always });
const ofSari = (schedule, dates = {}) => ({ scope: 'employee', employeeId: 'sari', schedule, ...always, ...dates });

function calendars(roster, range = mondayToWednesday) {
  const plain = { holidays: shippedHolidays, observesCutiBersama: true, assignments: [], exceptions: [] };
  return calendarFinder({ ...plain, ...roster }, range);
}

const startsUnder = (assignments, person = packer('sari')) =>
  calendars({ assignments })(person).map((day) => day.shift.start);

test("a person's schedule beats their unit's, which beats the unit above, the company's and the default", () => {
  const ladder = [ofCompany(mornings), ofUnit('plant', afternoons), ofUnit('packing', nights), ofSari(mornings)];
  const starts = [0, 1, 2, 3, 4].map((rungs) => startsUnder(ladder.slice(0, rungs))[0]);
  expect(starts).toEqual(['08:00', '07:00', '15:00', '23:00', '07:00']);
});

test('a new schedule takes over on its date', () => {
  const assignments = [ofCompany(mornings), ofCompany(nights, { from: '2026-11-10' })];
  expect(startsUnder(assignments)).toEqual(['07:00', '23:00', '23:00']);
});

test("the unit's schedule comes back when a personal one ends", () => {
  const assignments = [ofUnit('plant', mornings), ofSari(nights, { from: '2026-11-10', to: '2026-11-10' })];
  expect(startsUnder(assignments)).toEqual(['07:00', '23:00', '07:00']);
});

test("someone who moves mid-week takes the new unit's schedule that day", () => {
  const placements = [
    { from: '2020-01-01', to: '2026-11-10', orgUnitIds: ['plant'] },
    { from: '2026-11-11', to: null, orgUnitIds: ['office'] },
  ];
  expect(startsUnder([ofUnit('plant', nights)], { employeeId: 'sari', placements })).toEqual([
    '23:00',
    '23:00',
    '08:00',
  ]);
});

test("a roster exception changes one person's day and nobody else's", () => {
  const calendarOf = calendars({ exceptions: [{ employeeId: 'sari', date: '2026-11-10', shift: null }] });
  expect(calendarOf(packer('sari')).map((day) => day.scheduled)).toEqual([true, false, true]);
  expect(calendarOf(packer('budi')).map((day) => day.scheduled)).toEqual([true, true, true]);
});

test('someone rostered on a holiday is expected at work', () => {
  const exceptions = [{ employeeId: 'sari', date: '2027-01-01', shift: night }];
  const [day] = calendars({ exceptions }, { from: '2027-01-01', to: '2027-01-01' })(packer('sari'));
  expect(day).toMatchObject({ scheduled: true, shift: night, holiday: { kind: 'national' } });
});

test('cuti bersama is a working day where the company stays open', () => {
  const christmasEve = { from: '2026-12-24', to: '2026-12-24' };
  expect(calendars({}, christmasEve)(packer('sari'))[0].scheduled).toBe(false);
  expect(calendars({ observesCutiBersama: false }, christmasEve)(packer('sari'))[0].scheduled).toBe(true);
});

test('people on one schedule share one calendar, however it was assigned', () => {
  const calendarOf = calendars({ assignments: [ofUnit('plant', nights), ofSari(nights)] });
  expect(calendarOf(packer('sari'))).toBe(calendarOf(packer('budi')));
});

test('a day off on a holiday changes nothing, so proration still counts that day', () => {
  const christmas = { from: '2026-12-25', to: '2026-12-25' };
  const exceptions = [{ employeeId: 'sari', date: christmas.from, shift: null }];
  expect(calendars({ exceptions }, christmas)(packer('sari'))).toEqual(calendars({}, christmas)(packer('sari')));
});

test('a shared calendar agrees with looking up each day alone, whatever starts, ends or moves', () => {
  const week = { from: '2026-11-09', to: '2026-11-15' };
  const anyDate = fc.constantFrom(...datesIn({ from: '2026-11-01', to: '2026-11-20' }));
  const anyPlain = fc.constantFrom(mornings, afternoons, nights);
  const anyEdited = anyDate.map((until) => ({ ...mornings, superseded: [{ ...nights, until }] }));
  const anyAssignment = fc.record({
    scope: fc.constantFrom('company', 'unit', 'employee'),
    employeeId: fc.constant('sari'),
    orgUnitId: fc.constantFrom('packing', 'plant'),
    schedule: fc.oneof(anyPlain, anyEdited),
    from: anyDate,
    to: fc.option(anyDate),
  });
  fc.assert(
    fc.property(fc.array(anyAssignment, { maxLength: 4 }), anyDate, (assignments, moved) => {
      const placements = [
        { from: always.from, to: addDays(moved, -1), orgUnitIds: ['packing'] },
        { from: moved, to: null, orgUnitIds: ['plant'] },
      ];
      const sari = { employeeId: 'sari', placements };
      const dayByDay = datesIn(week).map((date) => shiftOn(scheduleFinder(assignments)(sari, date), date));
      expect(calendars({ assignments }, week)(sari).map(({ shift }) => shift)).toEqual(dayByDay);
    }),
    { numRuns: 500 },
  );
});
