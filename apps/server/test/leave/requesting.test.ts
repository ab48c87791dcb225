import { expect, test } from 'vitest';
import { addStandardTypes, approve, createTeam, race, reject } from '../requests/support';
import { expectRefusal, pdfFile, problemsOf, setUpServer } from '../support';

const server = setUpServer();

test('leave across New Year skips the holidays and draws two days from each year', async () => {
  const { manager, employee, leaveTypeId, askLeave, leaveOnly, balance } = await createTeam(server);
  await leaveOnly(3);
  expect(await employee.leave.preview({ leaveTypeId, from: '2026-12-30', to: '2027-01-06' })).toMatchObject({
    days: 4,
    holidays: [{ date: '2027-01-01' }, { date: '2027-01-05' }],
    left: [
      { year: 2026, days: 1 },
      { year: 2027, days: 10 },
    ],
    problem: null,
  });
  await approve(manager, await askLeave('2026-12-30', '2027-01-06'));
  expect([(await balance(2026)).remaining, (await balance(2027)).remaining]).toEqual([1, 10]);
});

test('pending days are held against the quota until they are rejected', async () => {
  const { manager, askLeave, leaveOnly } = await createTeam(server);
  await leaveOnly(3);
  const first = await askLeave('2026-11-16', '2026-11-17');
  await expectRefusal(askLeave('2026-11-23', '2026-11-24'), 'leave.overQuota', {
    requested: 2,
    remaining: 3,
    pending: 2,
    available: 1,
  });
  await reject(manager, first);
  expect(await askLeave('2026-11-23', '2026-11-24')).toMatchObject({ status: 'pending' });
});

test('of several requests sent at once for the last day, one gets it', async () => {
  const { askLeave, leaveOnly, balance } = await createTeam(server);
  await leaveOnly(1);
  const outcomes = await race(...['16', '17', '18', '19', '20'].map((day) => askLeave(`2026-11-${day}`)));
  expect(outcomes).toEqual([...Array(4).fill('leave.overQuota'), 'ok']);
  expect(await balance()).toMatchObject({ pending: 1, available: 0 });
});

test('leave that overlaps is refused, naming the request, but the two halves of a day do not overlap', async () => {
  const { admin, askLeave, balance } = await createTeam(server);
  const { unpaid } = await addStandardTypes(admin);
  const half = (date, part) => askLeave(date, date, { halfDays: [{ date, part }] });
  const facts = { requestId: (await askLeave('2027-01-08')).id, from: '2027-01-08', to: '2027-01-08' };
  await expectRefusal(half('2027-01-08', 'firstHalf'), 'requests.overlap', facts);
  await expectRefusal(askLeave('2027-01-07', '2027-01-11', { leaveTypeId: unpaid }), 'requests.overlap', facts);
  expect((await balance(2027)).pending).toBe(1);

  expect(
    await race(half('2027-01-12', 'firstHalf'), half('2027-01-12', 'firstHalf'), half('2027-01-12', 'secondHalf')),
  ).toEqual(['ok', 'ok', 'requests.overlap']);
});

test('a half day on a holiday is ignored, and on a working day costs half', async () => {
  const { employee, askLeave } = await createTeam(server);
  for (const [date, days] of [
    ['2027-01-05', 2],
    ['2027-01-06', 1.5],
  ]) {
    const request = await askLeave('2027-01-04', '2027-01-06', { halfDays: [{ date, part: 'firstHalf' }] });
    expect(await employee.leave.get(request)).toMatchObject({ days });
    await employee.requests.cancel(request);
  }
});

test('only HR reverses approved leave, and pressing twice gives the days back once', async () => {
  const { admin, manager, employee, askLeave, balance } = await createTeam(server);
  const request = await askLeave('2026-11-18', '2026-11-20');
  await approve(manager, request);
  expect((await balance()).remaining).toBe(9);
  await expectRefusal(employee.requests.cancel(request), 'requests.notPending');

  const reverse = () => admin.requests.reverse({ id: request.id, reason: 'Acara batal' });
  expect(await race(reverse(), reverse())).toEqual(['ok', 'requests.notReversible']);
  const { entries, ...figures } = await balance();
  expect(figures).toMatchObject({ remaining: 12, used: 0 });
  expect(entries.map(({ kind, days }) => [kind, days])).toEqual([
    ['granted', 12],
    ['taken', -3],
    ['reversed', 3],
  ]);
  expect((await employee.requests.get(request)).history.at(-1)).toMatchObject({
    action: 'reversed',
    actorName: 'Ratna Kusuma',
    comment: 'Acara batal',
  });
  expect((await manager.leave.listAway({ from: '2026-11-18', to: '2026-11-20' })).total).toBe(0);
});

test('dates that make no sense are each refused with their cause', async () => {
  const { employee, askLeave, terminate } = await createTeam(server);
  expect(await problemsOf(askLeave('2026-11-10', '2026-11-09'))).toEqual({ to: 'The end comes before the start.' });
  expect(await problemsOf(askLeave('2026-11-10', '2027-11-11'))).toEqual({
    to: 'One request covers at most 366 days.',
  });
  await expectRefusal(askLeave('2026-11-07', '2026-11-08'), 'leave.noWorkingDay', {
    from: '2026-11-07',
    to: '2026-11-08',
  });
  await expectRefusal(askLeave('2028-01-04'), 'leave.tooFarAhead', { lastYear: 2027 });
  await expectRefusal(askLeave('2025-11-04'), 'leave.overQuota', { year: 2025, remaining: 0 });
  await terminate(employee.id, '2026-11-30');
  await expectRefusal(askLeave('2026-11-30', '2026-12-01'), 'requests.notEmployed');
});

test("days are counted by the person's own schedule", async () => {
  const { admin, employee, askLeave } = await createTeam(server);
  const shift = { name: 'Sabtu', start: '08:00', end: '13:00', breakMinutes: 0, lateToleranceMinutes: 0 };
  await admin.calendar.setRoster({ days: [{ employeeId: employee.id, date: '2026-11-14', shift }] });
  expect(await employee.leave.get(await askLeave('2026-11-13', '2026-11-16'))).toMatchObject({ days: 3 });
});

test('the statutory kinds keep their own limits and leave the annual balance alone', async () => {
  const { company, admin, employee, askLeave, balance } = await createTeam(server);
  const { ownWedding, sickness, maternity, worship } = await addStandardTypes(admin);
  const withNote = async (leaveTypeId) => ({
    leaveTypeId,
    attachmentId: (await employee.files.upload({ file: pdfFile() })).id,
  });

  await expectRefusal(askLeave('2026-11-09', '2026-11-12', { leaveTypeId: ownWedding }), 'leave.tooManyDays', {
    requested: 4,
    longest: 3,
  });
  await askLeave('2026-11-09', '2026-11-11', { leaveTypeId: ownWedding });
  await expectRefusal(askLeave('2026-11-02', '2026-11-03', { leaveTypeId: sickness }), 'leave.needsAttachment');
  await askLeave('2026-11-02', '2026-11-03', await withNote(sickness));
  await askLeave('2026-12-01', '2026-12-10', await withNote(worship));
  await expectRefusal(askLeave('2027-12-01', '2027-12-10', await withNote(worship)), 'leave.alreadyTaken');
  await expectRefusal(askLeave('2027-02-01', '2027-08-01', await withNote(maternity)), 'leave.endsTooLate', {
    lastDay: '2027-07-31',
  });
  expect(await employee.leave.get(await askLeave('2027-02-01', '2027-04-30', await withNote(maternity)))).toMatchObject(
    { days: 89 },
  );
  expect(await balance()).toMatchObject({ available: 12 });

  const man = await company.hireUser({ sex: 'male' });
  await expectRefusal(askLeave('2027-02-01', '2027-04-30', { leaveTypeId: maternity }, man), 'leave.notEligible');
  expect((await man.leave.listTypes({ employeeId: man.id })).map(({ id }) => id)).not.toContain(maternity);
});

test('a non-employee has no annual leave', async () => {
  const { company, askLeave } = await createTeam(server);
  const freelancer = await company.hireUser({ workerType: 'nonEmployee' });
  expect(await freelancer.leave.balances()).toEqual([]);
  await expectRefusal(askLeave('2026-11-09', '2026-11-09', {}, freelancer), 'leave.notEligible');
});

test('what HR enters for someone is approved at once, within the same quota', async () => {
  const { company, admin, askLeave, balance } = await createTeam(server);
  const employeeId = await company.hire();
  const entered = await askLeave('2026-10-05', '2026-10-16', { employeeId }, admin);
  expect(await admin.requests.get(entered)).toMatchObject({ status: 'approved', history: [{ action: 'entered' }] });
  expect(await balance(2026, employeeId)).toMatchObject({ remaining: 2 });
  await expectRefusal(askLeave('2026-11-09', '2026-11-11', { employeeId }, admin), 'leave.overQuota');
});

test('the approver and the calendar show who else is away; the requester is shown nobody', async () => {
  const { company, manager, employee, askLeave } = await createTeam(server);
  const colleague = await company.hireUser({ fullName: 'Agus Salim', managerId: manager.id });
  await colleague.trips.request({ destination: 'Bandung', from: '2026-11-16', to: '2026-11-17', purpose: 'Pameran' });
  const request = await askLeave('2026-11-13', '2026-11-16');
  expect((await manager.leave.get(request)).othersAway).toMatchObject({
    total: 1,
    items: [{ employee: { fullName: 'Agus Salim' }, subject: 'trip' }],
  });
  expect((await employee.leave.get(request)).othersAway).toBeNull();

  const countsFor = async (user) =>
    (await user.leave.teamCalendar({ period: '2026-11' })).slice(12, 18).map(({ count }) => count);
  expect(await countsFor(manager)).toEqual([1, 0, 0, 2, 1, 0]);
  expect(await countsFor(employee)).toEqual([1, 0, 0, 1, 0, 0]);
  expect((await manager.leave.listAway({ from: '2026-11-14', to: '2026-11-15' })).total).toBe(0);
});
