import { NewEmployee } from '@cloud-hr/contract/employees';
import { correctedClocks, summarizeClocks } from '@cloud-hr/rules/attendance';
import { groupBy } from '@cloud-hr/rules/lists';
import { addMinutes, datesIn, instantAt } from '@cloud-hr/rules/time';
import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadPlans, tallyAttendanceOf } from '#modules/attendance';
import { hireEmployees } from '#modules/employees';
import { inCompany } from '#pipeline';
import { insertMany } from '#platform/database';
import { createCompany, problemsOf, setUpServer } from '../support';
import { createWorkplace, metresAway } from './workplace';

const server = setUpServer();

const days = { from: '2026-12-28', to: '2027-01-04' };
const [dates, periods] = [datesIn(days), ['2026-12', '2027-01']];
const night = { name: 'Malam', start: '22:00', end: '06:00', breakMinutes: 60, lateToleranceMinutes: 5 };

function record(employeeId, date, minute, kind, source = 'machine') {
  const at = addMinutes(instantAt(date, '00:00', 'WIB'), minute);
  const now = server.clock.now();
  return {
    id: randomUUID(),
    employeeId,
    date,
    kind,
    source,
    at,
    deviceTime: at,
    receivedAt: now,
    updatedAt: now,
    zone: 'WIB',
  };
}

/** By name. Each differs from Ani in one thing that bears on attendance. */
async function hireMixedStaff({ admin, hire }) {
  const branch = await admin.companies.createLocation({ name: 'Jayapura', regionCode: '91', timeZone: 'WIT' });
  const staff = {
    ani: await hire({ fullName: 'Ani' }),
    onLeave: await hire({ fullName: 'Budi' }),
    atNight: await hire({ fullName: 'Citra' }),
    joiner: await hire({ fullName: 'Dewi', joinDate: '2026-12-30' }),
    leaver: await hire({ fullName: 'Eko' }),
    mover: await hire({ fullName: 'Fitri' }),
    exempt: await hire({ fullName: 'Gita', mustClock: false }),
  };
  const { id: leaveTypeId } = await admin.leave.createType({
    name: 'Izin',
    quota: { kind: 'none' },
    allowsHalfDays: true,
  });
  const takeLeave = (from, to, halfDays) =>
    admin.leave.request({ employeeId: staff.onLeave, leaveTypeId, from, to, halfDays });
  await takeLeave('2026-12-28', '2026-12-29', [{ date: '2026-12-29', part: 'firstHalf' }]);
  await takeLeave('2026-12-29', '2026-12-30', [
    { date: '2026-12-29', part: 'secondHalf' },
    { date: '2026-12-30', part: 'firstHalf' },
  ]);
  const trip = { destination: 'Bogor', purpose: 'Audit', advance: 0, from: '2026-12-31', to: '2027-01-02' };
  await admin.trips.request({ ...trip, employeeId: staff.onLeave });
  const schedule = await admin.calendar.createSchedule({ name: 'Malam', daysPerWeek: 5, cycle: [night, night, null] });
  await admin.calendar.assignSchedule({ scheduleId: schedule.id, from: '2026-12-29', employeeIds: [staff.atNight] });
  await admin.calendar.setRoster({ days: [{ employeeId: staff.joiner, date: '2027-01-03', shift: night }] });
  const { movements } = admin;
  await movements.record({
    employeeId: staff.leaver,
    type: 'termination',
    effectiveDate: '2026-12-30',
    leavingReason: 'resignation',
  });
  await movements.record({
    employeeId: staff.mover,
    type: 'transfer',
    effectiveDate: '2026-12-28',
    toLocationId: branch.id,
  });
  return staff;
}

/** Everyone's days from their own history, whose times are checked against the records themselves. */
async function readHistories({ attendance }, employeeIds) {
  const found = [];
  for (const employeeId of employeeIds) {
    for (const period of periods) {
      const month = await attendance.listMonth({ period, employeeId });
      found.push(...month.days.filter(({ date }) => dates.includes(date)).map((day) => ({ ...day, employeeId })));
    }
  }
  for (const day of found) {
    const [recorded] = summarizeClocks(day.records.filter(({ review }) => review !== 'rejected'));
    expect(day).toMatchObject(correctedClocks(day.date, recorded, day.corrections));
  }
  return found;
}

const came = ({ status }) =>
  ['present', 'late', 'leftEarly', 'missingClockIn', 'missingClockOut', 'trip', 'notRequired'].includes(status);

function hasOneEnd({ status, records, corrections }) {
  if (status === 'notEmployed') return false;
  const counted = records.filter(({ review }) => review !== 'rejected');
  const timesOf = (kind) => counted.filter((clock) => clock.kind === kind).map(({ at }) => at);
  const lastIn = [...timesOf('in'), ...corrections.flatMap(({ firstIn }) => firstIn ?? [])].sort().at(-1);
  const isClosed = corrections.some(({ lastOut }) => lastOut) || timesOf('out').some((at) => at >= (lastIn ?? ''));
  return lastIn ? !isClosed && lastIn < addMinutes(server.clock.now(), -24 * 60) : isClosed;
}

async function expectTeamDays({ attendance }, histories) {
  const summary = ({ employee, employeeId = employee.id, status, firstIn, lastOut, lateMinutes, correctedBy }) =>
    [employeeId, status, firstIn, lastOut, lateMinutes, correctedBy].join();
  for (const date of dates) {
    const employed = histories.filter((day) => day.date === date && day.status !== 'notEmployed');
    const byStatus = groupBy(employed, ({ status }) => status);
    const { items, counts } = await attendance.listTeamDay({ date });
    expect(items.map(summary)).toEqual(employed.map(summary));
    expect(new Set(counts)).toEqual(new Set([...byStatus].map(([status, { length }]) => ({ status, people: length }))));
    const [{ status }] = employed;
    expect((await attendance.listTeamDay({ date, status, offset: 1 })).items.map(summary)).toEqual(
      byStatus.get(status).slice(1).map(summary),
    );
  }
}

async function expectMonths({ attendance, reports }, histories, exemptId) {
  const inEach = async (read) => (await Promise.all(periods.map((period) => read({ period })))).flat();
  const incomplete = (await inEach(attendance.listIncompleteDays)).flatMap(({ items }) => items);
  expect(incomplete.map(({ employee, date }) => employee.id + date).sort()).toEqual(
    histories
      .filter(hasOneEnd)
      .map(({ employeeId, date }) => employeeId + date)
      .sort(),
  );
  const count = (date, matches) =>
    histories.filter((day) => day.date === date && day.employeeId !== exemptId && matches(day)).length;
  expect(await inEach(reports.attendance)).toEqual(
    dates.map((date) => ({
      date,
      attended: count(date, came),
      onLeave: count(date, (day) => day.leave && !came(day)),
      absent: count(date, (day) => !day.leave && day.status === 'absent'),
    })),
  );
}

async function expectTallies(companyId, histories) {
  const byEmployee = groupBy(histories, ({ employeeId }) => employeeId);
  const ids = [...byEmployee.keys()];
  const tallies = await inCompany(server.services, companyId, async (scope) =>
    tallyAttendanceOf(scope, ids, days, await loadPlans(scope, ids, days)),
  );
  for (const [id, own] of byEmployee) {
    expect(tallies.get(id)).toMatchObject({
      attendedDates: own.filter(came).map(({ date }) => date),
      unreviewedClocks: own.flatMap(({ records }) => records).filter(({ review }) => review === 'pending').length,
    });
  }
}

test(
  "after any changes to the records, the company's figures are the sum of each person's history",
  { timeout: 120_000 },
  async () => {
    const company = await createCompany(server);
    const staff = await hireMixedStaff(company);
    await company.admin.attendance.start({ from: days.from });
    server.clock.set(days.to, '05:00');
    const write = (work) => inCompany(server.services, company.id, ({ db }) => work(db));

    // Near the edges of both shifts. A clock-out comes half a minute later, so that no two ends tie.
    const place = [
      fc.constantFrom(...Object.values(staff)),
      fc.constantFrom(...dates),
      fc.constantFrom(470, 481, 780, 1019, 1030, 1326, 1810),
    ];
    const clock = fc.tuple(...place, fc.constantFrom('in', 'out'), fc.constantFrom('app', 'machine'));
    const fate = fc.constantFrom(null, null, null, 'deleted', 'rejected', 'pending');
    const clocks = fc.array(fc.tuple(clock, fate), { minLength: 60, maxLength: 200, size: 'max' });
    const corrections = fc.array(fc.tuple(...place, fc.constantFrom('firstIn', 'lastOut')), {
      minLength: 5,
      maxLength: 15,
    });

    async function play(made, corrected) {
      const records = made.map(([[id, date, minute, kind, source]]) =>
        record(id, date, minute + (kind === 'out' ? 0.5 : 0), kind, source),
      );
      const fated = (fate) => sql`id = any(${records.filter((_, n) => made[n][1] === fate).map(({ id }) => id)})`;
      await write(async (db) => {
        await sql`with cleared as (delete from attendance_corrections) delete from clock_records`.execute(db);
        for (const batch of [records.slice(20), records.slice(1, 20), records.slice(0, 1)])
          await insertMany(db, 'clockRecords', batch);
        await db.deleteFrom('clockRecords').where(fated('deleted')).execute();
        for (const [fate, review] of [
          ['rejected', 'rejected'],
          ['pending', 'rejected'],
          ['pending', 'pending'],
        ])
          await db.updateTable('clockRecords').set({ review }).where(fated(fate)).execute();
        const entry = { reason: 'Lupa', by: 'Ratna', recordedAt: server.clock.now() };
        const rows = corrected.map(([employeeId, date, minute, end]) => ({
          ...entry,
          employeeId,
          date,
          [end]: record(employeeId, date, minute).at,
        }));
        await insertMany(db, 'attendanceCorrections', rows);
      });
      const histories = await readHistories(company.admin, Object.values(staff));
      await expectTeamDays(company.admin, histories);
      await expectMonths(company.admin, histories, staff.exempt);
      await expectTallies(company.id, histories);
    }

    await fc.assert(fc.asyncProperty(clocks, corrections, play), { seed: 2101, numRuns: 4, endOnFailure: true });
  },
);

test('a manager of over a thousand, whose lists read the whole company, sees nobody outside their team', async () => {
  const { company, admin, manager, employee } = await createWorkplace(server);
  const hires = Array.from({ length: 1000 }, () => ({
    id: randomUUID(),
    ...NewEmployee.parse(company.newEmployee({ managerId: manager.id })),
  }));
  await inCompany(server.services, company.id, (scope) => hireEmployees(scope, hires));
  const { id: leaveTypeId } = await admin.leave.createType({ name: 'Izin', quota: { kind: 'none' } });
  const [period, dayOff] = ['2026-11', { from: '2026-11-03', to: '2026-11-03' }];
  server.clock.set('2026-11-05');
  for (const employeeId of [employee.id, await company.hire({ fullName: 'Siti Sebelah' })]) {
    await admin.attendance.sendScans({ scans: [{ employeeId, at: '2026-11-02T07:50:00' }] });
    await admin.leave.request({ employeeId, leaveTypeId, ...dayOff });
  }

  async function countsSeenBy({ attendance, leave, requests }) {
    const pages = [
      await attendance.listTeamDay({ date: '2026-11-02', status: 'missingClockOut' }),
      await attendance.listIncompleteDays({ period }),
      await attendance.listRecords({}),
      await leave.listAway(dayOff),
      await requests.list({}),
      await requests.list({ search: 'siti' }),
    ];
    return new Set([...pages.map(({ total }) => total), (await leave.teamCalendar({ period }))[2].count]);
  }
  expect(await countsSeenBy(admin)).toEqual(new Set([2]));
  expect(await countsSeenBy(manager)).toEqual(new Set([1]));
});

const waitForBlockedQuery = () =>
  expect
    .poll(
      async () => {
        const waiting = sql`select from pg_stat_activity where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0`;
        return (await waiting.execute(server.services.database.db)).rows;
      },
      { timeout: 20_000 },
    )
    .toHaveLength(1);

test('a rejection and a clock that cross each other both count', async () => {
  const { company, manager, employee, clockAt, dayOf } = await createWorkplace(server);
  const { id } = await clockAt('2026-11-02', '07:55', 'in', metresAway(5000));
  const { rejection } = await inCompany(server.services, company.id, async ({ db }) => {
    await insertMany(db, 'clockRecords', [record(employee.id, '2026-11-02', 1020, 'out', 'app')]);
    const rejection = manager.attendance.reviewClock({ id, decision: 'rejected', note: 'Terlalu jauh' });
    await waitForBlockedQuery();
    return { rejection };
  });
  await rejection;
  expect((await dayOf('2026-11-02')).status).toBe('missingClockIn');
});

test("a clock in the app does not wait for a machine's log that is being saved", async () => {
  const { company, employee, clockAt, dayOf } = await createWorkplace(server);
  await inCompany(server.services, company.id, async ({ db }) => {
    await insertMany(db, 'clockRecords', [record(employee.id, '2026-11-02', 470, 'in')]);
    await clockAt('2026-11-02', '17:00', 'out');
  });
  expect(await dayOf('2026-11-02')).toMatchObject({ status: 'present', workedMinutes: 490 });
});

test('reading the records by bookmark misses none, though one changes on the way', async () => {
  const { admin, clockAt } = await createWorkplace(server);
  const clocks = [];
  for (const date of ['2026-11-02', '2026-11-03', '2026-11-04'])
    clocks.push((await clockAt(date, '07:55', 'in', metresAway(5000))).id);
  const first = await admin.attendance.listRecords({ limit: 1 });
  server.clock.set('2026-11-05');
  await admin.attendance.reviewClock({ id: clocks[0], decision: 'accepted' });

  const rest = await admin.attendance.listRecords({ after: first.nextAfter });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([...clocks, clocks[0]]);
  expect(rest.nextAfter).toBeNull();
  expect(await problemsOf(admin.attendance.listRecords({ after: `${first.nextAfter},1` }))).toHaveProperty('after');
});
