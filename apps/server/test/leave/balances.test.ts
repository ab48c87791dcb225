import { expect, test } from 'vitest';
import { findCalendars } from '#modules/calendar';
import {
  approvedLeaveFinder,
  recordLeavePayouts,
  reducedPayLeave,
  setOpeningBalances,
  unusedAnnualLeave,
} from '#modules/leave';
import { inCompany } from '#pipeline';
import { addStandardTypes, approve, createTeam } from '../requests/support';
import { expectRefusal, setUpServer } from '../support';
import { carryOver, editType } from './support';

const server = setUpServer();

test('carried days are spent first, and the rest lapse at the end of March', async () => {
  const { manager, askLeave, balance } = await createTeam(server, { carryOver });
  server.clock.set('2027-01-11');
  await approve(manager, await askLeave('2027-02-01', '2027-02-02'));
  expect(await balance(2027)).toMatchObject({ remaining: 15, expiring: { days: 3, lastDay: '2027-03-31' } });
  await expect(askLeave('2027-04-05', '2027-04-21')).rejects.toThrow('only 12 can be used on those dates');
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

test.each(['saved', 'not saved'])(
  'a grant that falls after the last day is not given, if it was %s by then',
  async (state) => {
    const { company, admin, leaveTypeId, balance, terminate } = await createTeam(server, {
      firstYear: 'afterTwelveMonths',
    });
    const employeeId = await company.hire({ joinDate: '2025-12-01' });
    expect(await balance(2026, employeeId)).toMatchObject({ remaining: 12, usableFrom: '2026-12-01' });
    if (state === 'saved')
      for (const days of [1, -1])
        await admin.leave.adjust({ employeeId, leaveTypeId, year: 2026, days, reason: 'Uji' });
    await terminate(employeeId, '2026-11-20');
    for (const day of ['2026-11-03', '2026-12-15']) {
      server.clock.set(day);
      expect(await balance(2026, employeeId)).toMatchObject({ remaining: 0, usableFrom: null });
    }
  },
);

test('from October, a balance says how many days will not carry over', async () => {
  const { balance, employee, terminate } = await createTeam(server, { carryOver });
  const lostOn = async (day) => {
    server.clock.set(day);
    return (await balance(2026)).lostAtYearEnd;
  };
  // Five of the twelve carry over.
  const seven = { days: 7, lastDay: '2026-12-31' };
  expect([await lostOn('2026-09-30'), await lostOn('2026-10-01'), await lostOn('2027-01-04')]).toEqual([
    null,
    seven,
    seven,
  ]);
  await terminate(employee.id, '2026-12-31');
  expect(await lostOn('2026-12-01')).toBeNull();
});
