import { expect, test } from 'vitest';
import { findCalendars } from '#modules/calendar';
import { inCompany } from '#pipeline';
import { race } from '../requests/support';
import { createCompany, expectRefusal, problemsOf, setUpServer } from '../support';
import { morning, night, nightRotation, sixDayWeek } from './schedules';

const server = setUpServer();

const fortnight = { from: '2026-11-02', to: '2026-11-15' };

async function withSchedules() {
  const company = await createCompany(server);
  const { calendar } = company.admin;
  const shop = (await calendar.createSchedule(sixDayWeek)).id;
  const nights = (await calendar.createSchedule(nightRotation)).id;

  /** Two weeks from a Monday, by each shift's initial: Normal, Pagi, Malam, and a dot for a day off. */
  async function patternOf(employeeId) {
    const { days } = (await calendar.listRoster(fortnight)).items.find(({ employee }) => employee.id === employeeId);
    return days.map(({ shift }) => shift?.name[0] ?? '.').join('');
  }

  return { ...company, calendar, shop, nights, patternOf };
}

test("a person's schedule beats the unit's, which beats the company's, each for its own dates", async () => {
  const { calendar, shop, nights, unitId, hire, patternOf } = await withSchedules();
  const id = await hire();
  expect(await patternOf(id)).toBe('NNNNN..NNNNN..');
  await calendar.assignSchedule({ scheduleId: shop, from: '2026-11-04' });
  expect(await patternOf(id)).toBe('NNPPPP.PPPPPP.');
  await calendar.assignSchedule({ scheduleId: nights, from: '2026-11-08', orgUnitId: unitId });
  expect(await patternOf(id)).toBe('NNPPPPMM.MM.MM');
  await calendar.assignSchedule({ scheduleId: shop, from: '2026-11-10', to: '2026-11-11', employeeIds: [id] });
  expect(await patternOf(id)).toBe('NNPPPPMMPPM.MM');
  await expectRefusal(calendar.assignSchedule({ scheduleId: nights, from: '2026-11-04' }), 'calendar.startTaken');
});

test('the calendar follows a change of unit, and a unit that is moved, from that day only', async () => {
  const { admin, calendar, shop, unitId, positionId, hire, patternOf } = await withSchedules();
  const outlet = await admin.organization.createUnit({ name: 'Gerai' });
  const cashier = await admin.organization.createPosition({ title: 'Kasir', grade: 2, orgUnitId: outlet.id });
  await calendar.assignSchedule({ scheduleId: shop, from: '2026-01-01', orgUnitId: outlet.id });
  const [mover, stayer] = [await hire({ positionId }), await hire({ positionId })];
  await admin.movements.record({
    employeeId: mover,
    type: 'mutation',
    toPositionId: cashier.id,
    effectiveDate: '2026-11-05',
  });
  server.clock.set('2026-11-11');
  await admin.organization.updateUnit({ id: unitId, revision: 0, name: 'Produksi', parentId: outlet.id });

  expect(await patternOf(mover)).toBe('NNNPPP.PPPPPP.');
  expect(await patternOf(stayer)).toBe('NNNNN..NNPPPP.');
  expect((await calendar.listRoster({ ...fortnight, orgUnitId: outlet.id })).total).toBe(2);
});

test('new hours leave earlier days as they were, and an earlier change replaces a later one', async () => {
  const { calendar, shop, hire, patternOf } = await withSchedules();
  const id = await hire();
  await calendar.assignSchedule({ scheduleId: shop, from: '2026-01-01' });
  const fiveOf = (shift) => ({ ...sixDayWeek, id: shop, daysPerWeek: 5, cycle: [...Array(5).fill(shift), null, null] });
  await calendar.updateSchedule({ ...fiveOf(night), revision: 0, from: '2026-11-10' });
  expect(await patternOf(id)).toBe('PPPPPP.PMMMM..');
  await calendar.updateSchedule({ ...fiveOf(night), revision: 1, name: 'Toko malam' });
  expect(await patternOf(id)).toBe('PPPPPP.PMMMM..');
  await calendar.updateSchedule({ ...fiveOf(morning), revision: 2, from: '2026-11-04' });
  expect(await patternOf(id)).toBe('PPPPP..PPPPP..');
});

test('a schedule needs a working day, real times, and a break shorter than its shift', async () => {
  const { calendar } = (await createCompany(server)).admin;
  const problemsWith = (cycle) => problemsOf(calendar.createSchedule({ ...sixDayWeek, cycle }));
  expect(await problemsWith([null])).toEqual({ cycle: 'Give at least one working day.' });
  expect(await problemsWith([{ ...night, end: '23:30' }])).toEqual({
    'cycle.0.breakMinutes': 'The break must be shorter than the shift.',
  });
  expect(await problemsWith([{ ...night, start: 'late' }])).toEqual({ 'cycle.0.start': 'Enter a real time.' });
});

test('an assigned schedule is archived instead of deleted, and keeps holding', async () => {
  const { calendar, shop, nights, hire, patternOf } = await withSchedules();
  await calendar.assignSchedule({ scheduleId: shop, from: '2026-01-01' });
  await expectRefusal(calendar.deleteSchedule({ id: shop }), 'inUse');
  await calendar.archiveSchedule({ id: shop, archived: true });
  await expectRefusal(calendar.assignSchedule({ scheduleId: shop, from: '2026-12-01' }), 'calendar.archived');
  expect(await patternOf(await hire())).toBe('PPPPPP.PPPPPP.');
  await calendar.deleteSchedule({ id: nights });
  await Promise.all([calendar.addStandardSchedules(), calendar.addStandardSchedules()]);
  expect((await calendar.listSchedules()).map(({ name }) => name)).toEqual(['5 hari kerja', '6 hari kerja', 'Toko']);
});

test('each assignment says whether it holds today', async () => {
  const { calendar, shop } = await withSchedules();
  for (const [from, to] of [['2025-01-01'], ['2026-01-01'], ['2026-03-01', '2026-03-31'], ['2026-12-01']])
    await calendar.assignSchedule({ scheduleId: shop, from, to });
  expect((await calendar.listAssignments()).items.map(({ status }) => status)).toEqual([
    'upcoming',
    'ended',
    'current',
    'replaced',
  ]);
});

test('the roster overrides single days, tells the employee once, and can be reset', async () => {
  const { calendar, hireUser, patternOf } = await withSchedules();
  const siti = await hireUser();
  const days = [
    { employeeId: siti.id, date: '2026-11-03', shift: null },
    { employeeId: siti.id, date: '2026-11-07', shift: night },
  ];
  await calendar.setRoster({ days });
  await calendar.setRoster({ days });
  expect(await patternOf(siti.id)).toBe('N.NNNM.NNNNN..');
  expect((await siti.calendar.listOwnDays(fortnight))[5]).toMatchObject({ shift: night, isException: true });
  expect((await siti.notifications.list()).items.map(({ body }) => body.en)).toEqual([
    'Tuesday, 3 Nov 2026: Off\nSaturday, 7 Nov 2026: Malam 23.00–07.00',
  ]);

  await calendar.resetRoster({ days: days.slice(0, 1) });
  expect(await patternOf(siti.id)).toBe('NNNNNM.NNNNN..');
});

test('people on one schedule share their days, and the zone follows a change of location', async () => {
  const { id, admin, hire } = await createCompany(server);
  const jayapura = await admin.companies.createLocation({ name: 'Jayapura', regionCode: '91', timeZone: 'WIT' });
  const ids = [await hire(), await hire(), await hire()];
  await admin.movements.record({
    employeeId: ids[2],
    type: 'mutation',
    toLocationId: jayapura.id,
    effectiveDate: '2026-11-09',
  });
  const calendars = await inCompany(server.services, id, (scope) => findCalendars(scope, ids, fortnight));
  expect(calendars.daysOf(ids[0])).toBe(calendars.daysOf(ids[1]));
  expect(calendars.daysOf(ids[2])).toEqual(calendars.daysOf(ids[0]));
  expect(['2026-11-08', '2026-11-09'].map((date) => calendars.timeZoneOf(ids[2], date))).toEqual(['WIB', 'WIT']);
});

test('of two admins who change the same roster day, the second is told, and can try again once they have seen it', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire();
  const monday = async () => ({ employeeId, ...(await admin.calendar.listRoster(fortnight)).items[0].days[0] });
  const seen = await monday();
  const set = (shift) => admin.calendar.setRoster({ days: [{ ...seen, shift }] });
  expect(await race(set(night), set(morning))).toEqual(['editedElsewhere', 'ok']);
  await expectRefusal(admin.calendar.resetRoster({ days: [seen] }), 'editedElsewhere');
  await admin.calendar.resetRoster({ days: [await monday()] });
  expect(await monday()).toEqual(seen);
});
