import { describe, expect, test } from 'vitest';
import { findCalendars } from '#modules/calendar';
import {
  approvedLeaveFinder,
  recordLeavePayouts,
  reducedPayLeave,
  setOpeningBalances,
  unusedAnnualLeave,
} from '#modules/leave';
import { inCompany } from '#pipeline';
import { addAnnualLeave, addStandardTypes, approve, createTeam, reject } from '../requests/support';
import { expectRefusal, setUpServer } from '../support';

const server = setUpServer();

const carryOver = { maxDays: 5, usableThroughMonth: 3 };

async function editType(admin, id, changes) {
  const type = (await admin.leave.listTypes()).find((other) => other.id === id);
  await admin.leave.updateType({ ...type, ...changes, quota: { ...type.quota, ...changes.quota } });
}

test('carried days are spent first, and the rest lapse at the end of March', async () => {
  const { manager, askLeave, balance } = await createTeam(server, { carryOver });
  server.clock.set('2027-01-11');
  await approve(manager, await askLeave('2027-02-01', '2027-02-02'));
  expect(await balance(2027)).toMatchObject({ remaining: 15, expiring: { days: 3, lastDay: '2027-03-31' } });
  server.clock.set('2027-04-01');
  expect(await balance(2027)).toMatchObject({ remaining: 12, expiring: null });
});

test('December leave that is entered in January still comes out of December', async () => {
  const { manager, askLeave, leaveOnly, balance } = await createTeam(server, { carryOver });
  await leaveOnly(3);
  server.clock.set('2027-01-04');
  expect((await balance(2027)).remaining).toBe(15);
  await approve(manager, await askLeave('2026-12-30', '2026-12-31'));
  expect([(await balance(2026)).remaining, (await balance(2027)).remaining]).toEqual([0, 13]);
});

test('a joiner waits twelve months, or gets a share, as the type says', async () => {
  const { company, admin, leaveTypeId, askLeave, balance } = await createTeam(server, {
    firstYear: 'afterTwelveMonths',
  });
  const joiner = await company.hireUser({ joinDate: '2026-07-01' });
  expect(await balance(2027, joiner.id)).toMatchObject({ quota: 12, usableFrom: '2027-07-01' });
  await expectRefusal(askLeave('2027-06-28', '2027-06-28', {}, joiner), 'leave.notYetEntitled', {
    entitledFrom: '2027-07-01',
  });
  expect(await balance(2026, joiner.id)).toMatchObject({ quota: 0, usableFrom: '2027-07-01' });
  await expectRefusal(askLeave('2026-11-09', '2026-11-09', {}, joiner), 'leave.notYetEntitled', {
    entitledFrom: '2027-07-01',
  });
  await editType(admin, leaveTypeId, { quota: { firstYear: 'prorated' } });
  expect((await balance(2026, joiner.id)).quota).toBe(6);
});

test('a new quota applies from this year, and never takes back days already booked', async () => {
  const { admin, manager, leaveTypeId, askLeave, balance } = await createTeam(server);
  server.clock.set('2027-01-11');
  await approve(manager, await askLeave('2027-01-18', '2027-01-29'));
  await editType(admin, leaveTypeId, { quota: { days: 14 } });
  expect([(await balance(2026)).quota, (await balance(2027)).quota]).toEqual([12, 14]);
  await editType(admin, leaveTypeId, { quota: { days: 8 } });
  expect(await balance(2027)).toMatchObject({ quota: 10, remaining: 0 });
  expect((await balance(2027, manager.id)).quota).toBe(8);
});

test('a type that has been used is archived, not deleted, and the standard set is added once', async () => {
  const { admin, leaveTypeId, askLeave } = await createTeam(server);
  await askLeave('2026-11-09');
  await expectRefusal(admin.leave.deleteType({ id: leaveTypeId }), 'leave.typeUsed');
  await expectRefusal(editType(admin, leaveTypeId, { pay: 'unpaid' }), 'leave.typeUsed');
  await editType(admin, leaveTypeId, { archived: true });
  await expectRefusal(askLeave('2026-11-10'), 'leave.notEligible');

  const [{ duty }] = await Promise.all([addStandardTypes(admin), addStandardTypes(admin)]);
  await admin.leave.deleteType({ id: duty });
  expect(await admin.leave.listTypes()).toHaveLength(15);
  await expectRefusal(admin.leave.createType({ name: 'sakit', quota: { kind: 'none' } }), 'leave.nameTaken');
  await expectRefusal(
    admin.leave.createType({ name: 'Tahunan 2', isAnnual: true, quota: { kind: 'yearly', days: 3 } }),
    'leave.secondAnnual',
  );
});

test('an adjustment shows its reason in the ledger, and cannot take a balance below what is pending', async () => {
  const { employee, askLeave, leaveOnly } = await createTeam(server);
  await askLeave('2026-11-09', '2026-11-10');
  await expectRefusal(leaveOnly(1.5), 'leave.belowZero', { available: 10 });
  await leaveOnly(2);
  const [{ entries }] = await employee.leave.balances();
  expect(entries.at(-1)).toMatchObject({
    kind: 'adjusted',
    days: -10,
    note: 'Diambil sebelum pindah sistem',
    authorName: 'Ratna Kusuma',
  });
});

test("long rest replaces the year's annual leave, which its reversal restores", async () => {
  const { company, admin, askLeave } = await createTeam(server);
  const { longRest } = await addStandardTypes(admin);
  const employeeId = await company.hire({ joinDate: '2019-03-01' });
  const remaining = async () => (await admin.leave.balances({ employeeId })).map((balance) => balance.remaining);
  const rest = await askLeave('2026-12-01', '2026-12-30', { employeeId, leaveTypeId: longRest }, admin);
  expect(await remaining()).toEqual([0, 0]);
  await admin.requests.reverse({ id: rest.id, reason: 'Ditunda' });
  expect(await remaining()).toEqual([12, 30]);
  await expectRefusal(askLeave('2026-12-01', '2026-12-30', { leaveTypeId: longRest }), 'leave.notYetEntitled', {
    entitledFrom: '2029-01-01',
  });
});

test('a holiday declared inside approved leave gives its day back overnight, once', async () => {
  const { admin, manager, askLeave, balance } = await createTeam(server);
  const request = await askLeave('2026-11-23', '2026-11-25');
  await approve(manager, request);
  await admin.calendar.createHoliday({ date: '2026-11-25', kind: 'regional', name: 'Pilkada' });
  await server.runDailyJobs();
  await server.runDailyJobs();
  expect((await balance()).entries.map(({ days }) => days)).toEqual([12, -3, 3, -2]);
  expect((await admin.requests.get(request)).title.en).toBe('Annual leave · 2 days');
  await admin.requests.reverse({ id: request.id, reason: 'Batal' });
  expect((await balance()).remaining).toBe(12);
});

async function transferring(effectiveDate) {
  const team = await createTeam(server, { carryOver });
  const sister = await team.company.createSister();
  const { id: leaveTypeId } = await addAnnualLeave(sister.admin);
  await approve(team.manager, await team.askLeave('2026-10-05', '2026-10-09'));
  const pending = await team.askLeave('2026-10-12');
  await team.admin.movements.transfer({
    employeeId: team.employee.id,
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    number: 'T1',
    effectiveDate,
  });
  const [{ id: employeeId }] = (await sister.admin.employees.list()).items;
  return {
    ...team,
    pending,
    there: async (year) => (await sister.admin.leave.balances({ employeeId, year }))[0].remaining,
    takeThere: (from, to) => sister.admin.leave.request({ employeeId, leaveTypeId, from, to }),
  };
}

test('the balance follows a transfer within the group, and so do days that come free later', async () => {
  const { manager, pending, balance, there } = await transferring('2026-11-01');
  expect([(await balance()).available, await there(2026)]).toEqual([0, 6]);
  await reject(manager, pending);
  await server.runDailyJobs();
  await server.runDailyJobs();
  expect([(await balance()).remaining, await there(2026)]).toEqual([0, 7]);
});

test("before a transfer at New Year the days can still be taken, and the new year's grant is not lost", async () => {
  const { manager, pending, askLeave, there } = await transferring('2027-01-01');
  await approve(manager, pending);
  await approve(manager, await askLeave('2026-12-07', '2026-12-10'));
  server.clock.set('2027-01-01');
  await server.runDailyJobs();
  expect(await there(2027)).toBe(12 + 2);
});

test('carried days lapse on their own date at a new company that carries none over', async () => {
  const { manager, pending, there, takeThere } = await transferring('2027-02-01');
  await reject(manager, pending);
  server.clock.set('2027-02-01');
  await server.runDailyJobs();
  await server.runDailyJobs();
  expect(await there(2027)).toBe(12 + carryOver.maxDays);

  await takeThere('2027-02-02', '2027-02-03');
  server.clock.set('2027-03-31');
  expect(await there(2027)).toBe(12 + carryOver.maxDays - 2);
  server.clock.set('2027-04-01');
  expect(await there(2027)).toBe(12);
});

test('a rehire that keeps the service date is not granted again what the earlier employment had', async () => {
  const { company, admin, terminate } = await createTeam(server);
  await addStandardTypes(admin);
  const veteran = await company.hire({ joinDate: '2020-01-06' });
  await terminate(veteran, '2026-10-30');
  const { id: employeeId } = await admin.movements.rehire({
    employeeId: veteran,
    effectiveDate: '2026-11-02',
    toPositionId: company.positionId,
    keepsService: true,
  });
  const annualAndLongRest = async (year) =>
    (await admin.leave.balances({ employeeId, year })).map(({ remaining }) => remaining);
  expect(await annualAndLongRest(2026)).toEqual([0, 0]);
  expect(await annualAndLongRest(2027)).toEqual([12, 0]);
});

test('an opening balance is reached once, however often it is loaded', async () => {
  const { company, employee, leaveTypeId, balance } = await createTeam(server);
  const load = () =>
    inCompany(server.services, company.id, (scope) =>
      setOpeningBalances(scope, [{ employeeId: employee.id, leaveTypeId, days: 7 }], '2026-08-01'),
    );
  await Promise.all([load(), load()]);
  expect(await balance()).toMatchObject({ remaining: 7, entries: [{ days: 12 }, { kind: 'opening', days: -5 }] });
});

// 2026 has seven before UU 27/2026 took effect (16 February; 18, 20, 23 and 24 March; 15 and 28 May), and 24 December.
describe('cuti bersama', () => {
  const observe = (admin, observed = true) => admin.calendar.chooseCutiBersama({ year: 2026, observed });

  test('cost 7 of 12 days in 2026 with no request, no more inside one, and nothing in 2027', async () => {
    const { admin, manager, askLeave, balance } = await createTeam(server, { carryOver });
    await observe(admin);
    expect(await balance()).toMatchObject({ quota: 12, used: 7, remaining: 5 });
    await expectRefusal(askLeave('2026-11-09', '2026-11-16'), 'leave.overQuota', { requested: 6, available: 5 });
    await approve(manager, await askLeave('2026-05-13', '2026-05-15'));
    await approve(manager, await askLeave('2026-12-23', '2026-12-25'));
    expect((await balance()).remaining).toBe(3);

    await observe(admin, false);
    expect((await balance()).remaining).toBe(10);
    await observe(admin);
    server.clock.set('2027-03-22');
    expect((await balance(2027)).remaining).toBe(12 + 3);
  });

  test('is free for whoever had not joined, had no leave yet, worked or was sick, and overdraws nobody', async () => {
    const { company, admin, employee, manager, askLeave, balance } = await createTeam(server, {
      firstYear: 'afterTwelveMonths',
    });
    const shift = { name: 'Piket', start: '08:00', end: '17:00', breakMinutes: 60, lateToleranceMinutes: 0 };
    const [entitledInApril, joinedInJune, spentTen] = [
      await company.hire({ joinDate: '2025-04-01' }),
      await company.hire({ joinDate: '2026-06-01', serviceDate: '2024-01-01' }),
      await company.hire(),
    ];
    await admin.calendar.setRoster({ days: [{ employeeId: manager.id, date: '2026-02-16', shift }] });
    const sick = { employeeId: employee.id, leaveTypeId: (await addStandardTypes(admin)).sickness };
    await askLeave('2026-03-16', '2026-03-27', sick, admin);
    await askLeave('2026-10-05', '2026-10-16', { employeeId: spentTen }, admin);
    await observe(admin);
    const people = [entitledInApril, joinedInJune, manager.id, employee.id, spentTen];
    const left = await Promise.all(people.map(async (id) => (await balance(2026, id)).remaining));
    expect(left).toEqual([12 - 2, 12, 12 - 6, 12 - 3, 0]);
  });

  test.each([
    { date: '2026-08-01', remaining: 7 },
    { date: '2026-04-01', remaining: 7 - 2 },
  ])(
    'leaves $remaining of an opening balance of 7 on $date, whichever is entered first',
    async ({ date, remaining }) => {
      const { company, admin, employee, manager, leaveTypeId, balance } = await createTeam(server);
      const open = (employeeId) =>
        inCompany(server.services, company.id, (scope) =>
          setOpeningBalances(scope, [{ employeeId, leaveTypeId, days: 7 }], date),
        );
      await open(manager.id);
      await observe(admin);
      await open(employee.id);
      await open(employee.id);
      expect([await balance(), await balance(2026, manager.id)]).toMatchObject([{ remaining }, { remaining }]);
    },
  );

  test('lowers what a leaver is owed by those up to their last day', async () => {
    const { company, admin, employee, terminate } = await createTeam(server);
    await observe(admin);
    await terminate(employee.id, '2026-04-30');
    const owed = await inCompany(server.services, company.id, (scope) => unusedAnnualLeave(scope, [employee.id]));
    expect(owed.get(employee.id)).toBe(12 - 5);
  });

  test('takes nothing back from a leaver whose days were already paid out', async () => {
    const { company, admin, employee, terminate } = await createTeam(server);
    await terminate(employee.id, '2026-10-30');
    const payouts = [{ employeeId: employee.id, days: 12 }];
    await inCompany(server.services, company.id, (scope) => recordLeavePayouts(scope, payouts));
    await observe(admin);
    const owed = await inCompany(server.services, company.id, (scope) => unusedAnnualLeave(scope, [employee.id]));
    expect(owed.get(employee.id)).toBe(12);
  });

  test('is charged by each company of a transfer for its own months', async () => {
    const { company, admin, employee } = await createTeam(server);
    const sister = await company.createSister();
    await addAnnualLeave(sister.admin);
    await Promise.all([observe(admin), observe(sister.admin)]);
    const place = { toCompanyId: sister.id, toPositionId: sister.positionId, number: 'T1' };
    await admin.movements.transfer({ ...place, employeeId: employee.id, effectiveDate: '2026-04-01' });
    await server.runDailyJobs();
    const [{ id: employeeId }] = (await sister.admin.employees.list()).items;
    expect((await sister.admin.leave.balances({ employeeId }))[0]).toMatchObject({ used: 2, remaining: 12 - 5 - 2 });
  });
});

test('a leaver is owed what they did not take, leave booked for after their last day included', async () => {
  const { company, manager, employee, askLeave, terminate, balance } = await createTeam(server);
  await approve(manager, await askLeave('2026-11-26', '2026-12-02'));
  await terminate(employee.id, '2026-11-30');
  await inCompany(server.services, company.id, async (scope) => {
    expect(await unusedAnnualLeave(scope, [employee.id])).toEqual(new Map([[employee.id, 9]]));
    await recordLeavePayouts(scope, [{ employeeId: employee.id, days: 9 }]);
    expect(await unusedAnnualLeave(scope, [employee.id])).toEqual(new Map([[employee.id, 9]]));
  });
  expect((await balance()).remaining).toBe(0);
});

test('payroll reads sick notes that only a weekend separates as one absence', async () => {
  const { company, admin, employee, askLeave } = await createTeam(server);
  const sick = { employeeId: employee.id, leaveTypeId: (await addStandardTypes(admin)).sickness };
  for (const [from, to] of [
    ['2026-07-01', '2026-10-30'],
    ['2026-11-02', '2026-11-03'],
    ['2026-11-05', '2026-11-05'],
  ])
    await askLeave(from, to, sick, admin);
  await askLeave('2026-11-06');
  const [ids, november] = [[employee.id], { from: '2026-11-01', to: '2026-11-30' }];
  await inCompany(server.services, company.id, async (scope) => {
    expect((await reducedPayLeave(scope, ids, november)).get(employee.id)).toMatchObject([
      { since: '2026-07-01' },
      { since: '2026-11-05' },
    ]);
    const [leaveOf, calendars] = [
      await approvedLeaveFinder(scope, ids, november),
      await findCalendars(scope, ids, november),
    ];
    const days = leaveOf(employee.id, calendars.daysOf(employee.id));
    expect(days.map(({ date }) => date)).toEqual(['2026-11-02', '2026-11-03', '2026-11-05']);
  });
});
