import { addMinutes, formatClockTime, instantAt } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { expectRefusal, pdfFile, problemsOf, setUpServer } from '../support';
import { wall } from '../support/faces';
import { asJpeg, changeRules, createWorkplace, FACTORY, metresAway, newClock } from './workplace';

const server = setUpServer();
const wib = (date, time) => instantAt(date, time, 'WIB');
const shift = (start, end) => ({ name: 'Shift', start, end, breakMinutes: 60, lateToleranceMinutes: 0 });

describe('where', () => {
  test('40 m from the site is clean, and anything doubtful is recorded with its flag', async () => {
    const { clockAt } = await createWorkplace(server);
    expect(await clockAt('2026-11-02', '07:55', 'in')).toMatchObject({
      withinArea: true,
      distanceM: 40,
      siteName: FACTORY.name,
      flags: [],
      review: null,
    });
    expect(await clockAt('2026-11-03', '07:55', 'in', metresAway(500))).toMatchObject({
      withinArea: false,
      flags: ['outside'],
      review: 'pending',
    });
    expect((await clockAt('2026-11-04', '06:55', 'in', { accuracyM: 180 })).flags).toEqual(['lowAccuracy']);
    expect((await clockAt('2026-11-05', '07:55', 'in', { mocked: true })).flags).toEqual(['mockLocation']);
  });

  test('any site will do until some are assigned, and an assigned site cannot be deleted', async () => {
    const { admin, company, site, clockAt } = await createWorkplace(server);
    const depot = { ...metresAway(3000), name: 'Gudang' };
    const { id } = await admin.attendance.createSite(depot);
    expect(await clockAt('2026-11-02', '07:55', 'in', metresAway(99, depot))).toMatchObject({
      siteName: 'Gudang',
      flags: [],
    });

    expect(await admin.attendance.assignWorkPlan({ orgUnitId: company.unitId, siteIds: [site.id] })).toEqual({
      people: 2,
    });
    expect(await clockAt('2026-11-03', '07:55', 'in', metresAway(0, depot))).toMatchObject({
      siteName: FACTORY.name,
      flags: ['outside'],
    });
    await expectRefusal(admin.attendance.deleteSite(site), 'inUse');
    await admin.attendance.deleteSite({ id });
  });

  test('a home day is measured from home, unless that date is set to the office', async () => {
    const { admin, employee, clockAt } = await createWorkplace(server);
    const home = metresAway(9000);
    await admin.attendance.assignWorkPlan({ employeeIds: [employee.id], homeWeekdays: [1, 2, 3] });
    await admin.attendance.assignWorkMode({ everyone: true, from: '2026-11-03', to: '2026-11-04', mode: 'WFO' });
    await admin.attendance.assignWorkMode({ everyone: true, from: '2026-11-04', to: '2026-11-04', mode: null });
    await employee.attendance.setOwnHomePoint(home);
    await expectRefusal(employee.attendance.setOwnHomePoint(metresAway(20)), 'attendance.homeAlreadySet');

    expect(await clockAt('2026-11-02', '07:55', 'in', home)).toMatchObject({
      mode: 'WFH',
      withinArea: true,
      siteName: null,
    });
    expect(await clockAt('2026-11-03', '07:55', 'in', home)).toMatchObject({ mode: 'WFO', withinArea: false });
    expect(await clockAt('2026-11-04', '07:55', 'in', home)).toMatchObject({ mode: 'WFH', withinArea: true });
  });

  test('a radius is from 20 to 1000 m, and 100 unless stated', async () => {
    const { admin } = await createWorkplace(server);
    const site = { ...metresAway(900), name: 'Gerbang' };
    for (const radiusM of [19, 1001])
      expect(await problemsOf(admin.attendance.createSite({ ...site, radiusM }))).toHaveProperty('radiusM');
    await admin.attendance.createSite(site);
    expect((await admin.attendance.listSites())[0]).toMatchObject({ name: 'Gerbang', radiusM: 100 });
  });
});

describe('when', () => {
  test('a night shift and the next afternoon shift are two whole days', async () => {
    const { admin, employee, clockAt, dayOf } = await createWorkplace(server);
    const rostered = (date, start, end) => ({ employeeId: employee.id, date, shift: shift(start, end) });
    await admin.calendar.setRoster({
      days: [rostered('2026-11-09', '23:00', '07:00'), rostered('2026-11-10', '15:00', '23:00')],
    });
    await clockAt('2026-11-09', '22:52', 'in');
    await clockAt('2026-11-10', '07:06', 'out');
    await clockAt('2026-11-10', '14:55', 'in');
    await clockAt('2026-11-10', '23:03', 'out');
    expect(await dayOf('2026-11-09')).toMatchObject({
      status: 'present',
      firstIn: wib('2026-11-09', '22:52'),
      lastOut: wib('2026-11-10', '07:06'),
    });
    expect(await dayOf('2026-11-10')).toMatchObject({
      status: 'present',
      firstIn: wib('2026-11-10', '14:55'),
      lastOut: wib('2026-11-10', '23:03'),
    });
  });

  test.each(['company', 'unit', 'employee'])(
    "on a %s's night schedule, arriving after midnight is late for the day before",
    async (scope) => {
      const { admin, company, employee, clockAt, dayOf } = await createWorkplace(server);
      const cycle = [...Array(5).fill(shift('23:00', '07:00')), null, null];
      const { id: scheduleId } = await admin.calendar.createSchedule({ name: 'Malam', daysPerWeek: 5, cycle });
      const assignee = { unit: { orgUnitId: company.unitId }, employee: { employeeIds: [employee.id] } }[scope];
      await admin.calendar.assignSchedule({ scheduleId, from: '2026-11-02', ...assignee });
      await clockAt('2026-11-10', '00:20', 'in');
      expect(await dayOf('2026-11-09')).toMatchObject({ status: 'late', lateMinutes: 80 });
    },
  );

  test('the night schedule of the unit above holds, also for the night before the unit moves away', async () => {
    const { admin, company, clockAt } = await createWorkplace(server);
    const cycle = [...Array(5).fill(shift('23:00', '07:00')), null, null];
    const { id: scheduleId } = await admin.calendar.createSchedule({ name: 'Malam', daysPerWeek: 5, cycle });
    const plant = await admin.organization.createUnit({ name: 'Pabrik' });
    const unit = { id: company.unitId, name: 'Produksi' };
    await admin.organization.updateUnit({ ...unit, parentId: plant.id, revision: 0 });
    await admin.calendar.assignSchedule({ scheduleId, from: '2026-11-02', orgUnitId: plant.id });
    expect((await clockAt('2026-11-10', '00:20', 'in')).date).toBe('2026-11-09');

    server.clock.set('2026-11-18', '00:10');
    await admin.organization.updateUnit({ ...unit, parentId: null, revision: 1 });
    expect((await clockAt('2026-11-18', '00:20', 'in')).date).toBe('2026-11-17');
    expect((await clockAt('2026-11-25', '00:20', 'in')).date).toBe('2026-11-25');
  });

  test('07.45 in Jayapura on 1 December is dated, counted and shown there, for an admin in Jakarta too', async () => {
    const { admin, company } = await createWorkplace(server);
    const shop = await admin.companies.createLocation({ name: 'Toko Jayapura', regionCode: '91', timeZone: 'WIT' });
    const clerk = await company.hireUser({ locationId: shop.id });
    await clerk.attendance.answerNotice({ given: true });
    server.clock.set('2026-12-01', '07:45', 'WIT');
    const record = await clerk.attendance.clock(await newClock(server));
    expect(record).toMatchObject({ date: '2026-12-01', at: '2026-11-30T22:45:00.000Z', zone: 'WIT' });
    const { zone, days } = await admin.attendance.listMonth({ period: '2026-12', employeeId: clerk.id });
    expect([days[0].status, formatClockTime(days[0].firstIn, zone)]).toEqual(['present', '07.45 WIT']);
  });

  test("an online clock takes the server's time, whatever the phone says", async () => {
    const { clockAt } = await createWorkplace(server);
    const record = await clockAt('2026-11-02', '08:20', 'in', { deviceTime: wib('2026-11-02', '07:50') });
    expect(record).toMatchObject({ at: wib('2026-11-02', '08:20'), flags: [] });
  });

  test('a double tap and a later resend leave one clock-in, with no error', async () => {
    const { employee, dayOf } = await createWorkplace(server);
    server.clock.set('2026-11-03', '07:58');
    const tap = await newClock(server);
    const second = { ...tap, id: randomUUID(), deviceTime: addMinutes(tap.deviceTime, 0.01) };
    const [first, repeat] = await Promise.all([employee.attendance.clock(tap), employee.attendance.clock(second)]);
    expect(repeat.id).toBe(first.id);
    for (const date of ['2026-11-03', '2026-11-20']) {
      server.clock.set(date, '08:20');
      expect(await employee.attendance.clock({ ...tap, offlineQueued: true })).toEqual(first);
    }
    expect((await dayOf('2026-11-03')).records).toMatchObject([
      { kind: 'in', at: wib('2026-11-03', '07:58'), flags: [] },
    ]);
  });

  test('of clock-ins racing from several phones one is kept, and another needs a clock-out first', async () => {
    const { employee, clockAt } = await createWorkplace(server);
    const taps = await Promise.all(
      [1, 2, 3, 4].map((n) => newClock(server, { deviceTime: addMinutes(server.clock.now(), n) })),
    );
    const outcomes = await Promise.allSettled(taps.map((tap) => employee.attendance.clock(tap)));
    expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    await expectRefusal(clockAt('2026-11-02', '10:00', 'in'), 'attendance.alreadyClockedIn');
    await clockAt('2026-11-02', '12:00', 'out');
    await clockAt('2026-11-02', '13:00', 'in');
  });
});

describe('offline', () => {
  const queuedAt = (date, time) => ({ offlineQueued: true, deviceTime: wib(date, time) });

  test('a queued clock keeps its own time for just under 24 hours', async () => {
    const { clockAt } = await createWorkplace(server);
    await expectRefusal(clockAt('2026-11-03', '07:50', 'in', queuedAt('2026-11-02', '07:50')), 'attendance.tooOld');
    expect(await clockAt('2026-11-03', '07:49', 'in', queuedAt('2026-11-02', '07:50'))).toMatchObject({
      date: '2026-11-02',
      at: wib('2026-11-02', '07:50'),
      offlineQueued: true,
      flags: ['offline'],
    });
  });

  test('a time in the future is not accepted as clean', async () => {
    const { clockAt } = await createWorkplace(server);
    expect(await clockAt('2026-11-02', '15:00', 'out', queuedAt('2026-11-02', '17:05'))).toMatchObject({
      at: wib('2026-11-02', '15:00'),
      flags: ['offline', 'futureTime'],
    });
  });

  test('where it is switched off, a queued clock is refused, with a made-up ticket too', async () => {
    const { admin, employee, clockAt } = await createWorkplace(server);
    await changeRules(admin, { offlineClockEnabled: false });
    expect(await employee.attendance.getFlags()).toEqual({ face_check_required: false, offline_clock_enabled: false });
    await expectRefusal(
      clockAt('2026-11-02', '08:30', 'in', queuedAt('2026-11-02', '07:50')),
      'attendance.offlineDisabled',
    );
    await expectRefusal(
      clockAt('2026-11-02', '08:30', 'in', { resendTicket: `${wib('2026-11-02', '07:50')}~x` }),
      'attendance.offlineDisabled',
    );
    await clockAt('2026-11-02', '08:30', 'in');
  });
});

test('bad uploads and impossible coordinates are refused with their cause, and leave nothing', async () => {
  const { clockAt, dayOf } = await createWorkplace(server);
  const send = (particulars) => clockAt('2026-11-02', '07:55', 'in', particulars);
  const { selfie } = await newClock(server);
  await expectRefusal(send({ selfie: asJpeg(selfie.slice(0, -200)) }), 'attendance.unreadablePhoto', {
    cause: 'damaged',
  });
  await expectRefusal(send({ selfie: pdfFile() }), 'attendance.unreadablePhoto', { cause: 'unsupported' });
  await expectRefusal(
    send({ selfie: asJpeg(await wall(8000, 8000).jpeg().toBuffer()) }),
    'attendance.unreadablePhoto',
    { cause: 'tooLarge' },
  );
  expect(await problemsOf(send({ selfie: asJpeg(new Uint8Array(6_000_000)) }))).toEqual({
    selfie: 'A file can be at most 5 MB.',
  });
  expect(await problemsOf(send({ lat: 106.9, lng: -6.2 }))).toEqual({ lat: 'Must be at most 90.' });
  expect(await problemsOf(send({ lat: 0, lng: 0 }))).toEqual({ lat: 'The coordinates 0, 0 are not a real position.' });
  expect((await dayOf('2026-11-02')).records).toEqual([]);
});
