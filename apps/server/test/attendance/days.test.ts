import { instantAt } from '@cloud-hr/rules/time';
import { describe, expect, test } from 'vitest';
import { loadPlans, tallyAttendanceOf } from '#modules/attendance';
import { inCompany } from '#pipeline';
import { addAnnualLeave } from '../requests/support';
import { expectRefusal, problemsOf, setUpServer } from '../support';
import { changeRules, createWorkplace, metresAway, newClock } from './workplace';

const server = setUpServer();
const wib = (date, time) => instantAt(date, time, 'WIB');

describe('corrections', () => {
  test('an absence names the leave that waits to cover it', async () => {
    const { admin, employee, dayOf } = await createWorkplace(server);
    const { id: leaveTypeId } = await addAnnualLeave(admin);
    server.clock.set('2026-11-12');
    const { id } = await employee.leave.request({ leaveTypeId, from: '2026-11-09', to: '2026-11-10' });
    expect([await dayOf('2026-11-10'), await dayOf('2026-11-11')]).toMatchObject([
      { status: 'absent', pendingLeaveId: id },
      { status: 'absent', pendingLeaveId: null },
    ]);
  });

  test('a forgotten clock-out is missing, not a 24-hour day, until its correction is approved', async () => {
    const { manager, employee, clockAt, dayOf } = await createWorkplace(server);
    await clockAt('2026-11-11', '08:01', 'in');
    expect((await clockAt('2026-11-12', '07:58', 'in')).date).toBe('2026-11-12');
    const asked = { date: '2026-11-11', clockOut: '17:00', reason: 'Lupa absen pulang' };
    const outcomes = await Promise.allSettled([1, 2].map(() => employee.attendance.requestCorrection(asked)));
    const requests = outcomes.flatMap(({ value }) => value ?? []);
    expect(requests).toHaveLength(1);
    expect(await dayOf('2026-11-11')).toMatchObject({
      status: 'missingClockOut',
      workedMinutes: null,
      pendingRequestId: requests[0].id,
    });

    await manager.requests.act({ ids: [requests[0].id], action: 'approve' });
    expect(await dayOf('2026-11-11')).toMatchObject({
      firstIn: wib('2026-11-11', '08:01'),
      lastOut: wib('2026-11-11', '17:00'),
      correctedBy: 'Budi Santoso',
      pendingRequestId: null,
    });
  });

  test("HR's correction replaces a time, keeps the original, and can be taken back", async () => {
    const { admin, employee, clockAt, dayOf } = await createWorkplace(server);
    await clockAt('2026-11-02', '08:40', 'in');
    await clockAt('2026-11-02', '17:00', 'out');
    const correct = (times) =>
      admin.attendance.correctDay({ employeeId: employee.id, date: '2026-11-02', reason: 'Antre', ...times });
    await expectRefusal(correct({ clockIn: '18:00' }), 'attendance.outBeforeIn');
    await expectRefusal(correct({ clockOut: '19:00' }), 'attendance.inTheFuture');
    await expectRefusal(correct({ clockIn: '08:00', date: '2023-12-29' }), 'attendance.notEmployed');
    expect(await problemsOf(correct({}))).toHaveProperty('clockIn');

    const correction = await correct({ clockIn: '08:00' });
    expect(await dayOf('2026-11-02')).toMatchObject({
      status: 'present',
      correctedBy: 'Ratna Kusuma',
      records: [{ at: wib('2026-11-02', '08:40') }, {}],
    });
    await admin.attendance.removeCorrection(correction);
    expect(await dayOf('2026-11-02')).toMatchObject({ status: 'late', lateMinutes: 40, correctedBy: null });
  });

  test('someone whose clock-in was entered for them clocks out next', async () => {
    const { admin, employee, clockAt } = await createWorkplace(server);
    await admin.attendance.correctDay({
      employeeId: employee.id,
      date: '2026-11-02',
      clockIn: '07:55',
      reason: 'Ponsel mati',
    });
    expect((await employee.attendance.getClockState()).records).toMatchObject([
      { kind: 'in', at: wib('2026-11-02', '07:55') },
    ]);
    await expectRefusal(clockAt('2026-11-02', '17:00', 'in'), 'attendance.alreadyClockedIn');
  });
});

describe('review', () => {
  test('a flagged clock counts until it is rejected, once, by someone else', async () => {
    const { admin, manager, employee, clockAt, dayOf } = await createWorkplace(server);
    const { id } = await clockAt('2026-11-02', '07:55', 'in', metresAway(5000));
    server.clock.set('2026-11-04');
    expect((await dayOf('2026-11-02')).status).toBe('missingClockOut');
    const rejection = { id, decision: 'rejected', note: 'Tidak ada di pabrik' };
    const outcomes = await Promise.allSettled(
      [manager, admin].map((reviewer) => reviewer.attendance.reviewClock(rejection)),
    );
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await dayOf('2026-11-02')).toMatchObject({ status: 'absent', records: [{ review: 'rejected' }] });
    expect(
      (await server.messagesTo(employee.address)).filter(({ text }) => text.includes('date=2026-11-02')),
    ).toHaveLength(1);

    await admin.attendance.reviewClock({ id, decision: 'accepted', was: 'rejected' });
    expect((await dayOf('2026-11-02')).status).toBe('missingClockOut');
  });

  test('an HR Admin does not review their own clock while there is another', async () => {
    const { admin, employee, clockAt } = await createWorkplace(server);
    await admin.companies.inviteUser({ address: employee.address, name: 'Siti Rahayu', roles: ['hrAdmin'] });
    const { id } = await clockAt('2026-11-02', '07:55', 'in', metresAway(5000));
    await expectRefusal(employee.attendance.reviewClock({ id, decision: 'accepted' }), 'notFound');
    await admin.attendance.reviewClock({ id, decision: 'accepted' });
  });
});

describe('machine scans', () => {
  const scansAt = (...times) => ({ scans: times.map((at) => ({ pin: '17', at })) });

  test('repeats and overlapping logs, sent at once or bit by bit, leave one in and one out a day', async () => {
    const { admin, dayOf } = await createWorkplace(server);
    server.clock.set('2026-11-04');
    const log = ['2026-11-02T07:41:10', '2026-11-02T07:42:02', '2026-11-02T12:31:00', '2026-11-02T10:06:00Z'];
    for (const at of log.slice(0, 3)) await admin.attendance.sendScans(scansAt(at));
    const outcomes = await Promise.all([1, 2, 3].map(() => admin.attendance.sendScans(scansAt(...log))));
    expect(outcomes.map(({ added }) => added).sort()).toEqual([0, 0, 1]);
    expect(await dayOf('2026-11-02')).toMatchObject({
      status: 'present',
      records: [
        { kind: 'in', at: '2026-11-02T00:41:10.000Z', source: 'machine' },
        { kind: 'out', at: wib('2026-11-02', '17:06') },
      ],
    });
  });

  test('unknown PINs and impossible times are listed, and the rest is kept', async () => {
    const { admin } = await createWorkplace(server);
    const { scans } = scansAt(
      '2026-11-02T07:41:00',
      '2026-11-02T17:00:00',
      '2000-01-01T00:00:00',
      '2023-12-29T08:00:00',
    );
    expect(await admin.attendance.sendScans({ scans: [{ pin: '99', at: '2026-11-02T07:40:00' }, ...scans] })).toEqual({
      added: 1,
      unknownPins: ['99'],
      skipped: [
        { index: 2, cause: 'inTheFuture' },
        { index: 3, cause: 'tooOld' },
        { index: 4, cause: 'notEmployed' },
      ],
    });
  });

  test('the recap, the day and the list of incomplete days agree, and those are completed in bulk', async () => {
    const { admin, manager, employee } = await createWorkplace(server);
    server.clock.set('2026-11-07');
    await admin.attendance.sendScans(
      scansAt('2026-11-02T08:20:00', '2026-11-02T16:30:00', '2026-11-03T07:50:00', '2026-11-04T17:10:00'),
    );
    const ofSiti = { period: '2026-11', search: 'siti' };
    expect((await manager.attendance.listRecap(ofSiti)).items).toMatchObject([
      {
        scheduled: 21,
        attended: 3,
        late: 1,
        lateMinutes: 20,
        leftEarly: 1,
        incomplete: 2,
        absent: 2,
        workedMinutes: 430,
      },
    ]);
    expect(await manager.attendance.listTeamDay({ date: '2026-11-02', status: 'late' })).toMatchObject({
      items: [{ employee: { id: employee.id } }],
      counts: [
        { status: 'late', people: 1 },
        { status: 'absent', people: 1 },
      ],
    });
    const { items } = await admin.attendance.listIncompleteDays(ofSiti);
    expect(items.map(({ status }) => status)).toEqual(['missingClockOut', 'missingClockIn']);

    const days = ['2026-11-02', '2026-11-03', '2026-11-03', '2026-11-04', '2026-11-05'].map((date) => ({
      employeeId: employee.id,
      date,
    }));
    expect(await admin.attendance.completeDays({ days, reason: 'Mesin mati' })).toEqual({ completed: 2 });
    expect((await admin.attendance.listIncompleteDays(ofSiti)).items).toEqual([]);
    expect((await admin.attendance.listRecap(ofSiti)).items).toMatchObject([{ incomplete: 0, absent: 2 }]);
  });
});

test("history and payroll's tally agree on leave, a trip, a correction and an absence", async () => {
  const { admin, company, manager, employee, clockAt } = await createWorkplace(server);
  const { id: leaveTypeId } = await admin.leave.createType({
    name: 'Cuti tahunan',
    isAnnual: true,
    quota: { kind: 'yearly', days: 12 },
  });
  await admin.leave.request({ leaveTypeId, employeeId: employee.id, from: '2026-11-03', to: '2026-11-03' });
  const trip = await employee.trips.request({
    destination: 'Bogor',
    purpose: 'Audit',
    advance: 0,
    from: '2026-11-04',
    to: '2026-11-04',
  });
  await manager.requests.act({ ids: [trip.id], action: 'approve' });
  await clockAt('2026-11-02', '07:55', 'in', metresAway(900));
  server.clock.set('2026-11-09');
  await admin.attendance.correctDay({
    employeeId: employee.id,
    date: '2026-11-05',
    clockIn: '08:00',
    clockOut: '16:00',
    reason: 'Lupa',
  });

  const { days } = await employee.attendance.listMonth({ period: '2026-11' });
  expect(
    days
      .slice(1, 9)
      .map(({ status }) => status)
      .join(),
  ).toBe('missingClockOut,leave,trip,leftEarly,absent,restDay,restDay,notYet');
  const [ids, window] = [[employee.id, manager.id], { from: '2026-11-01', to: '2026-11-09' }];
  const tallies = await inCompany(server.services, company.id, async (scope) =>
    tallyAttendanceOf(scope, ids, window, await loadPlans(scope, ids, window)),
  );
  expect(tallies.get(employee.id)).toMatchObject({
    attendedDates: ['2026-11-02', '2026-11-04', '2026-11-05'],
    absentDates: ['2026-11-06'],
    daysToCome: 1,
    unreviewedClocks: 1,
    neverClocked: false,
  });
  expect(tallies.get(manager.id).neverClocked).toBe(true);
});

describe('personal data', () => {
  test('nobody clocks before consenting, and whoever declines can still ask for a correction', async () => {
    const { manager } = await createWorkplace(server);
    await expectRefusal(manager.attendance.clock(await newClock(server)), 'attendance.consentNeeded');
    await manager.attendance.answerNotice({ given: false });
    await expectRefusal(manager.attendance.clock(await newClock(server)), 'attendance.consentNeeded');
    expect(
      await manager.attendance.requestCorrection({ date: '2026-11-02', clockIn: '08:00', reason: 'Tanpa selfie' }),
    ).toMatchObject({ status: 'pending' });
  });

  test('after the period that was agreed to, the selfie and coordinates go and the time stays', async () => {
    const { admin, employee, clockAt, dayOf } = await createWorkplace(server);
    const { id } = await clockAt('2026-11-02', '07:55', 'in');
    await changeRules(admin, { retentionDays: 365 });
    expect((await employee.attendance.getClockState()).consent).toBe('outdated');
    server.clock.set('2027-01-31', '00:10');
    await server.runDailyJobs();
    expect((await employee.attendance.getSelfie({ id })).type).toBe('image/jpeg');

    server.clock.set('2027-02-01', '00:10');
    await server.runDailyJobs();
    await expectRefusal(employee.attendance.getSelfie({ id }), 'notFound');
    expect((await dayOf('2026-11-02')).records).toMatchObject([
      { at: wib('2026-11-02', '07:55'), lat: null, fence: null, selfieUrl: null },
    ]);
    expect((await admin.attendance.listRecords({ changedSince: server.clock.now() })).items).toMatchObject([{ id }]);
  });

  test('withdrawing erases at once, except what is under review until it is decided', async () => {
    const { manager, employee, clockAt } = await createWorkplace(server);
    const clean = await clockAt('2026-11-02', '07:55', 'in');
    const { id } = await clockAt('2026-11-02', '17:00', 'out', metresAway(900));
    await employee.attendance.answerNotice({ given: false });
    await expectRefusal(manager.attendance.getSelfie({ id: clean.id }), 'notFound');
    await manager.attendance.getSelfie({ id });
    await manager.attendance.reviewClock({ id, decision: 'accepted' });
    await expectRefusal(manager.attendance.getSelfie({ id }), 'notFound');
  });
});
