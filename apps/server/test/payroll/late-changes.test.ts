import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { trialPayslips } from '#modules/payroll';
import { inCompany } from '#pipeline';
import { addAnnualLeave } from '../requests/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import {
  attend,
  calculateRun,
  changeSettings,
  correctionsOf,
  findingsOf,
  lock,
  lockRun,
  raise,
  slipOf,
  terminate,
  weekdays,
} from './support';

const server = setUpServer({ today: '2026-11-10' });

/** The months of the locked payslips that the next run must work out again. */
function driftedMonths(company) {
  return inCompany(server.services, company.id, async ({ db }) => {
    const { rows } = await sql`
      select period from payslip_drift join payroll_runs on payroll_runs.id = run_id
      group by period, run_id, payslip_drift.employee_id having sum(drift) <> 0 order by period`.execute(db);
    return rows.map(({ period }) => period);
  });
}

test('a backdated raise is paid once, in the next run, and the locked payslips stay as they were', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const [employeeId] = [await company.hire({ baseSalary: 8_000_000, joinDate: '2026-08-01' }), await company.hire()];
  await lockRun(admin, '2026-08');
  const september = await lockRun(admin, '2026-09');
  const before = await slipOf(admin, september, employeeId);
  await lockRun(admin, '2026-10');
  await raise(admin, employeeId, '2026-09-01', 8_600_000);
  expect(await driftedMonths(company)).toEqual(['2026-09', '2026-10']);

  const november = await slipOf(admin, await lockRun(admin, '2026-11'), employeeId);
  expect(november.amounts).toMatchObject({
    'Base salary': 8_600_000,
    'Base salary (back pay for September 2026, October 2026)': 1_200_000,
  });
  // 9.800.000 and the employer's 4,54%, at 2,25%.
  expect(november).toMatchObject({ taxableGross: 10_244_920, bpjsEmployee: 392_000, pph21: 230_511 });
  expect(await slipOf(admin, september, employeeId)).toEqual(before);
  expect(await driftedMonths(company)).toEqual([]);

  const december = await calculateRun(admin, '2026-12');
  expect(correctionsOf(await slipOf(admin, december, employeeId))).toEqual([]);
  await raise(admin, employeeId, '2026-10-01', 8_700_000);
  await admin.payroll.calculate({ id: december.id });
  expect((await slipOf(admin, december, employeeId)).gross).toBe(8_700_000 + 2 * 100_000);
});

test('changes from now on send no locked month back to be worked out', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const employeeId = await company.hire();
  await admin.calendar.addStandardSchedules();
  const [schedule] = await admin.calendar.listSchedules();
  await admin.calendar.assignSchedule({ scheduleId: schedule.id, from: '2026-01-01' });
  await lockRun(admin, '2026-10');
  await raise(admin, employeeId, '2026-11-01', 11_000_000);
  await terminate(admin, employeeId, '2026-12-31');
  await admin.attendance.start({ from: '2026-11-01' });
  await attend(admin, employeeId, ['2026-11-02']);
  await admin.calendar.updateSchedule({ ...schedule, worksOnHolidays: true, from: '2026-11-10' });
  expect(await driftedMonths(company)).toEqual([]);
  await admin.calendar.setRoster({ days: [{ employeeId, date: '2026-10-05', shift: null }] });
  expect(await driftedMonths(company)).toEqual(['2026-10']);
});

test('late leave gives an absence back, while settings changed since do not reach into the month', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 6_600_000, joinDate: '2026-10-05' });
  const type = await admin.leave.createType({ name: 'Izin', quota: { kind: 'none' } });
  await admin.attendance.start({ from: '2026-10-01' });
  await attend(admin, employeeId, weekdays('2026-10-06', '2026-11-09'));
  expect((await slipOf(admin, await lockRun(admin, '2026-10'), employeeId)).amounts.Absence).toBe(300_000);

  await changeSettings(admin, { prorationMethod: 'calendarDays' });
  await admin.companies.update({ ...(await admin.companies.get()), riskClass: 'veryHigh' });
  await admin.leave.request({ employeeId, leaveTypeId: type.id, from: '2026-10-05', to: '2026-10-05' });
  const november = await slipOf(admin, await calculateRun(admin, '2026-11'), employeeId);
  expect(correctionsOf(november)).toMatchObject([{ componentId: 'absence', corrects: ['2026-10'], amount: -300_000 }]);
});

test('of two open runs that hold the same back pay, only the first to lock pays it', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire();
  await lockRun(admin, '2026-10');
  await raise(admin, employeeId, '2026-10-01', 10_500_000);
  const november = await calculateRun(admin, '2026-11');
  expect((await lockRun(admin, '2026-10', { kind: 'correction' })).totals.gross).toBe(500_000);
  await expectRefusal(lock(admin, november), 'payroll.previewOutdated');
  expect((await admin.payroll.calculate({ id: november.id })).totals.gross).toBe(10_500_000);
});

test('a change to gross-up does not reach back through a correction, and the pay basis cannot change at all', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire({ bpjsEnrolment: {} });
  const revised = async () => ({ id, revision: (await admin.employees.get({ id })).revision });
  await admin.employees.updatePay({ ...(await revised()), payBasis: 'daily' });
  await admin.employees.updatePay({ ...(await revised()), payBasis: 'monthly' });
  await lockRun(admin, '2026-10');
  await expectRefusal(admin.employees.updatePay({ ...(await revised()), payBasis: 'daily' }), 'payroll.payBasisFixed');

  await admin.employees.updateTax({ ...(await revised()), taxTreatment: 'permanent', taxMethod: 'grossUp' });
  await raise(admin, id, '2026-10-01', 10_500_000);
  // 2,5% of 10.500.000, less the 200.000 withheld.
  expect((await lockRun(admin, '2026-10', { kind: 'correction' })).totals).toMatchObject({
    gross: 500_000,
    pph21: 62_500,
  });
});

test("a daily worker's back-paid days count as days, so they do not raise the tax", async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ payBasis: 'daily', baseSalary: 400_000, bpjsEnrolment: {} });
  await admin.attendance.start({ from: '2026-09-01' });
  await attend(admin, employeeId, ['2026-09-01']);
  await lockRun(admin, '2026-09');
  await attend(admin, employeeId, weekdays('2026-09-28', '2026-10-07'));
  expect((await lockRun(admin, '2026-10')).totals).toMatchObject({ gross: 8 * 400_000, pph21: 0 });
});

test("a daily worker's THR averages the wage of whole months, with fixed allowances and corrections", async () => {
  const { admin, hire } = await createCompany(server);
  const from = '2026-08-31';
  const employeeId = await hire({
    payBasis: 'daily',
    baseSalary: 400_000,
    bpjsEnrolment: {},
    joinDate: from,
    religion: 'katolik',
  });
  const allowance = await admin.compensation.createComponent({ name: 'Keahlian', kind: 'earning', source: 'fixed' });
  await admin.compensation.setAmounts({ componentId: allowance.id, employeeIds: [employeeId], from, amount: 200_000 });
  await admin.attendance.start({ from });
  await attend(admin, employeeId, [...weekdays(from, '2026-09-14'), ...weekdays('2026-10-01', '2026-10-14')]);
  for (const period of ['2026-08', '2026-09', '2026-10']) await lockRun(admin, period);
  await attend(admin, employeeId, ['2026-09-15', '2026-09-16']);
  await lockRun(admin, '2026-10', { kind: 'correction' });
  const run = await calculateRun(admin, '2026-11', { kind: 'thr' });
  // Three months to Natal. September's 12 days and October's 10 average 11, and August's one day is no month.
  expect(run.totals.gross).toBe((3 / 12) * (11 * 400_000 + 200_000));
});

test('a waived correction does not come back', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire();
  await lockRun(admin, '2026-09');
  await raise(admin, employeeId, '2026-09-01', 10_500_000);
  const october = await calculateRun(admin, '2026-10');
  await admin.payroll.setChoices({ id: october.id, employeeId, waiveArrears: true });
  expect((await lock(admin, october)).totals.gross).toBe(10_500_000);
  await attend(admin, employeeId, ['2026-09-07']);
  expect((await calculateRun(admin, '2026-11')).totals.gross).toBe(10_500_000);
});

test("a leaver's late overtime is pointed out, and a correction run settles their year again", async () => {
  const { admin, hire } = await createCompany(server);
  const [employeeId] = [
    await hire({ fullName: 'Sari', baseSalary: 86_500_000, joinDate: '2026-09-01', bpjsEnrolment: {} }),
    await hire(),
  ];
  await terminate(admin, employeeId, '2026-10-31');
  await lockRun(admin, '2026-09');
  await lockRun(admin, '2026-10');
  await admin.overtime.request({ employeeId, date: '2026-09-08', start: '17:00', end: '18:00', reason: 'Audit' });
  const { notices } = await admin.payroll.getRun({ id: (await calculateRun(admin, '2026-11')).id });
  expect(notices.find(({ code }) => code === 'leaversOwed')).toMatchObject({
    message: { en: expect.stringContaining('Sari') },
    link: '/payroll?new=correction&period=2026-10',
  });

  const wrongMonth = await calculateRun(admin, '2026-09', { kind: 'correction' });
  expect(findingsOf(await slipOf(admin, wrongMonth, employeeId))).toEqual(['yearAlreadySettled']);
  // 1,5 x 500.000, in the 15% band.
  expect((await lockRun(admin, '2026-10', { kind: 'correction' })).totals).toMatchObject({
    people: 1,
    gross: 750_000,
    pph21: 112_500,
  });
});

test('a salary that was locked too high is taken back over as many months as the ceiling needs', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-06-01', baseSalary: 11_000_000, bpjsEnrolment: {} });
  await lockRun(admin, '2026-07');
  await raise(admin, employeeId, '2026-07-01', 5_000_000);
  const nets = [];
  for (const period of ['2026-08', '2026-09', '2026-10', '2026-11'])
    nets.push((await lockRun(admin, period)).totals.net);
  expect(nets).toEqual([2_500_000, 2_500_000, 4_000_000, 5_000_000]);
});

test('a lapsed figure blocks the run, is carried on as provisional, and is settled once known', async () => {
  server.clock.set('2027-03-25');
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 20_000_000 });
  const march = await calculateRun(admin, '2027-03');
  const [problem] = (await admin.payroll.listProblems({ id: march.id })).items;
  expect(problem).toMatchObject({ code: 'missingRule', link: '/settings/legal-tables/jpWageCap' });
  await admin.law.carryOn({ table: 'jpWageCap' });
  await admin.payroll.calculate({ id: march.id });
  await lock(admin, march);
  expect((await admin.payroll.getRun({ id: march.id })).notices).toMatchObject([{ code: 'provisional' }]);

  await admin.law.addRow({
    table: 'jpWageCap',
    from: '2027-03-01',
    to: '2028-02-29',
    value: 11_586_300,
    source: 'Surat BPJS',
  });
  expect(correctionsOf(await slipOf(admin, await lockRun(admin, '2027-04'), employeeId))).toMatchObject([
    { componentId: 'jpEmployee', amount: 5_000 },
    { componentId: 'jpEmployer', amount: 10_000 },
  ]);
  expect(correctionsOf(await slipOf(admin, await lockRun(admin, '2027-05'), employeeId))).toEqual([]);
});

const unwatched = {
  comparedByDigest: ['law_rows', 'minimum_wages', 'work_locations', 'holiday_changes', 'cuti_bersama_choices'],
  undatedSoFromNowOn: ['payroll_settings', 'pay_components', 'leave_types', 'positions', 'org_units'],
  neverBackdated: ['past_org_units', 'past_positions'],
  summedFromWatched: ['clock_months'],
  detailOfRequest: ['leave_requests', 'overtime_requests'],
  keepOwnAccount: ['loans', 'loan_entries', 'trips', 'claims'],
  settledWithTheYear: ['ptkp_statuses', 'opening_months', 'earlier_employers'],
  payrollsOwn: ['payroll_runs', 'payroll_inputs', 'payroll_choices', 'payslips', 'payslip_drift'],
};

test('every table that a calculation reads is watched for late changes, or has a reason not to be', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const employeeId = await company.hire();
  await addAnnualLeave(admin);
  await admin.calendar.addStandardSchedules();
  const [schedule] = await admin.calendar.listSchedules();
  await admin.calendar.assignSchedule({ scheduleId: schedule.id, from: '2026-01-01', orgUnitId: company.unitId });
  await changeSettings(admin, { capsOvertime: true });
  await admin.overtime.request({ employeeId, date: '2026-11-03', start: '19:00', end: '20:00', reason: 'Audit' });
  await terminate(admin, employeeId, '2026-11-20');
  const { rows } = await inCompany(server.services, company.id, async (scope) => {
    await trialPayslips(scope, '2026-11', [employeeId]);
    return sql`
      select distinct relname from pg_locks join pg_class on pg_class.oid = relation
      where pid = pg_backend_pid() and relkind = 'r' and relnamespace = 'public'::regnamespace
        and not exists (select from pg_trigger where tgrelid = relation and tgname = 'payroll_update')`.execute(
      scope.db,
    );
  });
  expect(rows.length).toBeGreaterThan(15);
  expect(
    rows.map(({ relname }) => relname).filter((table) => !Object.values(unwatched).flat().includes(table)),
  ).toEqual([]);
});

test('an overpayment that monthly pay is taking back in parts is taken whole only by a correction of their own', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 15_000_000, bpjsEnrolment: {} });
  await lockRun(admin, '2026-09');
  await raise(admin, employeeId, '2026-09-01', 4_000_000);
  expect((await lockRun(admin, '2026-10')).totals.net).toBe(2_000_000);
  expect((await calculateRun(admin, '2026-10', { kind: 'correction' })).totals.people).toBe(0);
  expect((await calculateRun(admin, '2026-10', { kind: 'correction', employeeId })).totals.net).toBe(-9_000_000);
  expect((await lockRun(admin, '2026-11')).totals.net).toBe(2_000_000);
});
