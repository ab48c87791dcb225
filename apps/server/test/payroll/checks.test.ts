import { instantAt } from '@cloud-hr/rules/time';
import { expect, test } from 'vitest';
import { createWorkplace, metresAway } from '../attendance/workplace';
import { reject } from '../requests/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { attend, calculateRun, changeSettings, enter, findingsOf, lock, slipOf, weekdays } from './support';

const server = setUpServer({ today: '2026-12-01' });

async function noticeOn(admin, { id }, wanted) {
  return (await admin.payroll.getRun({ id })).notices.find(({ code }) => code === wanted)?.message.en;
}

test('a daily worker with no clocks is said to be unpaid, and days entered for the tax ask for their wage', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({
    payBasis: 'daily',
    baseSalary: 280_000,
    taxTreatment: 'nonPermanentDaily',
    bpjsEnrolment: {},
  });
  await admin.attendance.start({ from: '2026-11-01' });
  const run = await calculateRun(admin, '2026-11');
  expect(findingsOf(await slipOf(admin, run, employeeId))).toEqual(['neverClockedDaily']);

  await admin.payroll.setChoices({ id: run.id, employeeId, daysWorked: 18 });
  const [error] = (await slipOf(admin, run, employeeId)).preview.problems;
  expect(error).toMatchObject({ code: 'missingDailyWage', message: { en: expect.stringContaining('Rp5.040.000') } });
  await expectRefusal(lock(admin, run), 'payroll.hasErrors');
  await enter(admin, run, employeeId, 'baseSalary', 5_040_000);
  expect((await lock(admin, run)).totals.net).toBe(5_040_000);
});

test('a daily worker who earns nothing is told that BPJS is what takes the net below zero', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ payBasis: 'daily', baseSalary: 280_000 });
  await admin.attendance.start({ from: '2026-11-01' });
  const [error] = (await slipOf(admin, await calculateRun(admin, '2026-11'), employeeId)).preview.problems;
  expect(error).toMatchObject({ code: 'negativeNet', message: { en: expect.stringContaining('BPJS runs on') } });
});

test('a day off that was worked asks for its overtime, and 21 days of daily work warn of permanence', async () => {
  const { admin, hire } = await createCompany(server);
  const daily = { payBasis: 'daily', baseSalary: 280_000, workerType: 'contract', contractEnd: '2027-06-30' };
  const [unordered, ordered, exempt] = [await hire(), await hire(), await hire({ overtimeExempt: true })];
  const [for20, for21] = [await hire(daily), await hire(daily)];
  const [workdays, saturday] = [weekdays('2026-11-02', '2026-11-30'), '2026-11-07'];
  await admin.attendance.start({ from: '2026-11-01' });
  for (const id of [unordered, ordered, exempt]) await attend(admin, id, [...workdays, saturday]);
  await attend(admin, for20, workdays.slice(1));
  await attend(admin, for21, workdays);
  await admin.overtime.request({ employeeId: ordered, date: saturday, start: '08:00', end: '12:00', reason: 'Stok' });

  const run = await calculateRun(admin, '2026-11');
  const findings = [unordered, ordered, exempt, for20, for21].map(async (id) =>
    findingsOf(await slipOf(admin, run, id)),
  );
  expect(await Promise.all(findings)).toEqual([['daysOffWorked'], [], [], [], ['dailyFullTime']]);
});

test.each([
  ['19:29', false, ['overtimeCutShort']],
  ['19:30', false, []],
  ['17:01', true, []],
])('overtime until 20.00 with a clock-out at %s, capped: %s, warns of %j', async (clockOut, capsOvertime, warnings) => {
  const { admin, hire } = await createCompany(server);
  const [employeeId, date] = [await hire(), '2026-11-10'];
  await changeSettings(admin, { capsOvertime });
  await admin.attendance.start({ from: '2026-11-01' });
  await admin.overtime.request({ employeeId, date, start: '17:00', end: '20:00', reason: 'Stok' });
  const scans = ['08:00', clockOut].map((time) => ({ employeeId, at: instantAt(date, time, 'WIB') }));
  await admin.attendance.sendScans({ scans });
  expect(findingsOf(await slipOf(admin, await calculateRun(admin, '2026-11'), employeeId))).toEqual(warnings);
});

test("the rejection of someone's only clock leaves them absent, and not excused as never recorded", async () => {
  server.clock.set('2026-11-02');
  const { admin, manager, employee, clockAt } = await createWorkplace(server);
  const { id } = await clockAt('2026-11-02', '07:55', 'in', metresAway(5000));
  await manager.attendance.reviewClock({ id, decision: 'rejected', note: 'Tidak ada di pabrik' });
  server.clock.set('2026-12-01');
  const slip = await slipOf(admin, await calculateRun(admin, '2026-11'), employee.id);
  expect(slip.amounts.Absence).toBe(10_000_000);
  expect(findingsOf(slip)).not.toContain('neverClocked');
});

test('a contract that runs out undecided is named from its last month on, until it is extended or ended', async () => {
  const { admin, hire } = await createCompany(server);
  const term = { workerType: 'contract', joinDate: '2025-11-01', contractEnd: '2026-10-31' };
  const [extended, ended] = [await hire({ ...term, fullName: 'Agus' }), await hire({ ...term, fullName: 'Maria' })];
  const [september, october, november] = await Promise.all(
    ['2026-09', '2026-10', '2026-11'].map((period) => admin.payroll.createRun({ period })),
  );
  expect(await noticeOn(admin, september, 'contractsUndecided')).toBeUndefined();
  for (const run of [october, november])
    expect(await noticeOn(admin, run, 'contractsUndecided')).toMatch(/Agus.*Maria/);

  await admin.employees.addContract({ employeeId: extended, startDate: '2026-11-01', endDate: '2027-10-31' });
  expect(await noticeOn(admin, october, 'contractsUndecided')).toMatch(/: Maria/);
  await admin.movements.record({
    employeeId: ended,
    type: 'termination',
    effectiveDate: '2026-10-31',
    leavingReason: 'contractEnd',
  });
  expect(await noticeOn(admin, october, 'contractsUndecided')).toBeUndefined();
});

test('a joiner is named who lacks an allowance that three in four have, in the company or their position', async () => {
  const { admin, hire, unitId, positionId } = await createCompany(server);
  const clerk = await admin.organization.createPosition({ title: 'Staf', grade: 3, orgUnitId: unitId });
  const [operator] = [await hire(), await hire(), await hire({ positionId: clerk.id })];
  async function give(name, audience) {
    const { id: componentId } = await admin.compensation.createComponent({ name, kind: 'earning', source: 'fixed' });
    const setFor = (whom, amount = 100_000) =>
      admin.compensation.setAmounts({ componentId, from: '2026-01-01', amount, ...whom });
    await setFor(audience);
    return setFor;
  }
  await give('Pulsa', { employeeIds: [operator] });
  const setShift = await give('Sif', { audience: 'position', positionId });
  const setMeal = await give('Makan', { audience: 'everyone' });

  await hire({ positionId: clerk.id, joinDate: '2026-03-02' });

  const joinDate = '2026-11-16';
  const [ani, budi] = [
    await hire({ fullName: 'Ani', joinDate }),
    await hire({ fullName: 'Budi', joinDate, positionId: clerk.id }),
  ];
  const run = await admin.payroll.createRun({ period: '2026-11' });
  expect(await noticeOn(admin, run, 'joinersLeftOut')).toMatch(/Ani.*Budi/);
  await setMeal({ employeeIds: [ani, budi] });
  expect(await noticeOn(admin, run, 'joinersLeftOut')).toMatch(/: Ani( \(\w+\))?\.$/);
  await setShift({ employeeIds: [ani] });
  expect(await noticeOn(admin, run, 'joinersLeftOut')).toBeUndefined();
});

test("a lock's approver sees the warnings that their role may, and a rejection stays on the run", async () => {
  const { admin, hire, inviteUser } = await createCompany(server);
  await Promise.all([hire(), hire()]);
  const [officer, hr] = [await inviteUser(['payrollAdmin']), await inviteUser(['hrAdmin'], 'Dewi')];
  const steps = [{ approverType: 'role', role: 'hrAdmin' }];
  await admin.requests.saveWorkflow({ subject: 'payrollLock', revision: 0, steps });
  const run = await calculateRun(officer, '2026-11');
  expect((await officer.payroll.getRun({ id: run.id })).lockNeedsApproval).toBe(true);
  const request = { id: (await lock(officer, run)).requestId };

  const problems = [{ code: 'noBankAccount', count: 2 }];
  expect(await admin.payroll.getLockRequest(request)).toMatchObject({
    problems,
    notices: [{ code: 'yearUnconfirmed' }],
  });
  expect(await hr.payroll.getLockRequest(request)).toMatchObject({ problems, notices: [] });
  await reject(hr, request, 'Lengkapi rekening');
  expect(await noticeOn(officer, run, 'lockRejected')).toBe('Dewi rejected the lock: "Lengkapi rekening"');
  await lock(officer, run);
  expect(await noticeOn(officer, run, 'lockRejected')).toBeUndefined();
});
