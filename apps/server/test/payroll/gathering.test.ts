import { expect, test } from 'vitest';
import { approve, createTeam } from '../requests/support';
import { createCompany, setUpServer } from '../support';
import { attend, calculateRun, changeSettings, findingsOf, lock, lockRun, raise, slipOf, weekdays } from './support';

const server = setUpServer({ today: '2026-12-01' });

test('a joiner and a raise in mid-month are paid by working days', async () => {
  const { admin, hire } = await createCompany(server);
  const joiner = await hire({ baseSalary: 6_300_000, joinDate: '2026-11-16' });
  const raised = await hire({ baseSalary: 8_400_000, mustClock: false });
  await raise(admin, raised, '2026-11-18', 10_500_000);
  await admin.attendance.start({ from: '2026-11-01' });
  await attend(admin, joiner, weekdays('2026-11-16', '2026-11-30'));
  const november = await calculateRun(admin, '2026-11');
  const { amounts } = await slipOf(admin, november, joiner);
  expect([amounts['Base salary'], amounts.Absence]).toEqual([3_300_000, undefined]);
  expect((await slipOf(admin, november, raised)).gross).toBe(12 * 400_000 + 9 * 500_000);
  expect((await calculateRun(admin, '2026-10')).totals).toMatchObject({ people: 1, gross: 8_400_000 });
});

test('an automatic run gathers absence, unpaid leave, overtime and a claim, and pays the claim once', async () => {
  const { company, admin, manager } = await createTeam(server);
  const employee = await company.hireUser({ baseSalary: 5_173_000, managerId: manager.id });
  const employeeId = employee.id;
  const unpaid = await admin.leave.createType({ name: 'Unpaid', pay: 'unpaid', quota: { kind: 'none' } });
  await admin.attendance.start({ from: '2026-11-01' });
  await attend(admin, employeeId, weekdays('2026-11-05', '2026-11-30'));
  await admin.leave.request({ employeeId, leaveTypeId: unpaid.id, from: '2026-11-03', to: '2026-11-04' });
  await admin.overtime.request({ employeeId, date: '2026-11-10', start: '17:00', end: '18:00', reason: 'Pesanan' });
  await employee.overtime.request({ date: '2026-11-30', start: '17:00', end: '19:00', reason: 'Belum diputuskan' });
  const receipts = [{ date: '2026-11-12', description: 'Taksi', amount: 180_000 }];
  await approve(manager, await employee.trips.claim({ description: 'Taksi', receipts }));

  const manual = await calculateRun(admin, '2026-11', { employeeId, mode: 'manual' });
  expect(manual.totals.gross).toBe(5_173_000 + 180_000);
  await admin.payroll.deleteRun({ id: manual.id });

  const run = await calculateRun(admin, '2026-11');
  const slip = await slipOf(admin, run, employeeId);
  // 1,5 x 5.173.000 / 173, and 5.173.000 / 21 a day.
  expect(slip.amounts).toMatchObject({
    Overtime: 44_853,
    Absence: 246_333,
    'Unpaid leave': 492_667,
    'Expense claim': 180_000,
  });
  expect(slip.lines.find(({ componentId }) => componentId === 'overtime').steps[0].id).toContain(
    '1 jam × 1,5 × Rp5.173.000 / 173',
  );
  expect(findingsOf(slip)).toEqual(['pendingRequests', 'overtimeCutShort']);
  const neverClocked = await slipOf(admin, run, manager.id);
  expect([neverClocked.net, findingsOf(neverClocked)]).toEqual([9_338_650, ['neverClocked']]);

  await lock(admin, run);
  const december = await calculateRun(admin, '2026-12');
  const [row] = (await admin.payroll.listRunPayslips({ id: december.id, search: slip.employee.number })).items;
  expect(row.gross).toBe(5_173_000);
  expect(row.causes[0]).toMatchObject({ name: { en: 'Unpaid leave' }, amount: 492_667 });
  expect(row.causes.reduce((sum, { amount }) => sum + amount, 0)).toBe(row.net - slip.net);
});

test('moving the cut-off neither skips a day nor counts one twice', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 5_173_000 });
  await admin.overtime.request({ employeeId, date: '2026-10-27', start: '17:00', end: '18:00', reason: 'Pesanan' });
  await changeSettings(admin, { cutOffDay: 20 });
  expect((await lockRun(admin, '2026-10')).totals.gross).toBe(5_173_000);
  await changeSettings(admin, { cutOffDay: null });
  expect((await lockRun(admin, '2026-11')).totals.gross).toBe(5_173_000 + 44_853);
});

test('a company may pay approved overtime only as far as it was clocked', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 5_173_000 });
  await admin.overtime.request({ employeeId, date: '2026-11-10', start: '17:00', end: '19:00', reason: 'Pesanan' });
  await admin.attendance.sendScans({
    scans: ['01', '11'].map((hour) => ({ employeeId, at: `2026-11-10T${hour}:00:00Z` })),
  });
  const run = await calculateRun(admin, '2026-11');
  expect(run.totals.gross).toBe(5_173_000 + 104_656);
  await changeSettings(admin, { capsOvertime: true });
  expect((await admin.payroll.calculate({ id: run.id })).totals.gross).toBe(5_173_000 + 44_853);
});

test('a daily worker, a non-employee and a non-resident are each taxed by their own rule', async () => {
  const { admin, hire } = await createCompany(server);
  const daily = await hire({ payBasis: 'daily', baseSalary: 500_000, bpjsEnrolment: {} });
  const adviser = await hire({ workerType: 'nonEmployee', baseSalary: 8_000_000 });
  const idle = await hire({ workerType: 'nonEmployee', baseSalary: 0 });
  const foreigner = await hire({ taxTreatment: 'nonResident', baseSalary: 40_000_000, bpjsEnrolment: {} });
  await admin.attendance.start({ from: '2026-11-01' });
  await attend(admin, daily, weekdays('2026-11-02', '2026-11-13'));
  const run = await calculateRun(admin, '2026-11');
  // 0,5% a day over Rp450.000; 5% of half the fee; 20% of all.
  expect(await slipOf(admin, run, daily)).toMatchObject({ gross: 5_000_000, pph21: 25_000 });
  expect(await slipOf(admin, run, adviser)).toMatchObject({ bpjsEmployee: 0, pph21: 200_000, decemberEstimate: null });
  expect((await slipOf(admin, run, foreigner)).amounts['Income tax (PPh 26)']).toBe(8_000_000);
  expect(await slipOf(admin, run, idle)).toBeUndefined();
});

test("DTP goes by January's pay, whatever the raise since", async () => {
  const { admin, hire } = await createCompany(server);
  const [under, over] = [await hire({ baseSalary: 9_000_000 }), await hire({ baseSalary: 12_000_000 })];
  await raise(admin, under, '2026-06-01', 12_000_000);
  await changeSettings(admin, { dtpFrom: '2026-01', dtpTo: '2026-12' });
  const run = await calculateRun(admin, '2026-11');
  // 5% of 12.544.800.
  expect((await slipOf(admin, run, under)).net - (await slipOf(admin, run, over)).net).toBe(627_240);
});

test('a manual run takes the instalment and pays the claim, which cannot be entered, unless the loan is paused', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 5_000_000, bpjsEnrolment: {} });
  const terms = { purpose: 'Motor', principal: 1_200_000, installment: 500_000, firstPeriod: '2026-10' };
  const loan = await admin.loans.create({ employeeId, ...terms });
  const receipts = [{ date: '2026-10-12', description: 'Taksi', amount: 180_000 }];
  await admin.trips.claim({ employeeId, description: 'Taksi', receipts });
  expect((await lockRun(admin, '2026-10', { mode: 'manual' })).totals.net).toBe(5_000_000 + 180_000 - 500_000);
  await admin.loans.pause({ ...loan, from: '2026-11', to: '2026-11' });
  expect((await lockRun(admin, '2026-11', { mode: 'manual' })).totals.net).toBe(5_000_000);
  expect((await admin.loans.get(loan)).remaining).toBe(700_000);
});

test('allowances follow a transfer, and so do the deductions that the new company has too', async () => {
  const old = await createCompany(server);
  const sister = await old.createSister();
  const employeeId = await old.hire({ fullName: 'Yusuf' });
  const add = ({ admin }, name, source = 'fixed', kind = 'earning') =>
    admin.compensation.createComponent({ name, kind, source });
  const give = ({ id: componentId }, pay) =>
    old.admin.compensation.setAmounts({ componentId, employeeIds: [employeeId], from: '2026-01-01', ...pay });
  const transport = await add(old, 'Transport');
  await give(transport, { amount: 300_000 });
  await give(transport, { from: '2026-11-01', amount: 400_000 });
  await give(await add(old, 'Jabatan'), { rate: 1000 });
  await give(await add(old, 'Makan', 'attendance'), { amount: 20_000 });
  await give(await add(old, 'Proyek'), { amount: 900_000, to: '2026-08-31' });
  await give(await add(old, 'Koperasi', 'fixed', 'deduction'), { amount: 50_000 });
  await give(await add(old, 'Serikat', 'fixed', 'deduction'), { amount: 25_000 });
  await give(await add(old, 'Pulsa'), { amount: 100_000 });
  await sister.admin.compensation.createComponent({ name: 'Pulsa', kind: 'earning', source: 'fixed', nonCash: true });
  const [position] = [
    await add(sister, 'JABATAN'),
    await add(sister, 'Makan'),
    await add(sister, 'Koperasi', 'fixed', 'deduction'),
  ];

  await old.admin.movements.transfer({
    employeeId,
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    effectiveDate: '2026-10-01',
    newSalary: 12_000_000,
  });
  const { name: oldName } = await old.admin.companies.get();
  const [meal, phone] = [`Makan (${oldName})`, `Pulsa (${oldName})`];
  const components = await sister.admin.compensation.listComponents();
  expect(components.map(({ name }) => name).sort()).toEqual([
    'JABATAN',
    'Koperasi',
    'Makan',
    meal,
    'Pulsa',
    phone,
    'Transport',
  ]);
  expect(components.find(({ id }) => id === position.id).recipients).toBe(1);

  const october = await calculateRun(sister.admin, '2026-10');
  expect(october.totals.gross).toBe(12_000_000 + 1_200_000 + 300_000 + 100_000 + 22 * 20_000);
  const { notices } = await sister.admin.payroll.getRun(october);
  expect(notices.find(({ code }) => code === 'arrivalsShort').message.en).toContain('Yusuf');
  await lock(sister.admin, october);
  const [{ id }] = (await sister.admin.employees.list()).items;
  const { amounts } = await slipOf(sister.admin, await calculateRun(sister.admin, '2026-11'), id);
  expect(amounts).toMatchObject({ JABATAN: 1_200_000, Transport: 400_000, [meal]: 21 * 20_000, Koperasi: 50_000 });
});
