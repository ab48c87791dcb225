import { expect, test } from 'vitest';
import { addAnnualLeave, approve } from '../requests/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { calculateRun, enter, findingsOf, lock, lockRun, slipOf, terminate } from './support';

const server = setUpServer({ today: '2026-11-25' });

test('a leaver in June gets back what TER withheld too much, once the earlier months are known', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 12_000_000, bpjsEnrolment: {} });
  const pension = await admin.compensation.createComponent({
    name: 'DPLK',
    kind: 'deduction',
    source: 'fixed',
    taxLine: 'oldAgeContributions',
  });
  await admin.compensation.setAmounts({
    componentId: pension.id,
    employeeIds: [employeeId],
    from: '2026-01-01',
    amount: 300_000,
  });
  await terminate(admin, employeeId, '2026-06-30');
  const june = await calculateRun(admin, '2026-06');
  expect((await admin.payroll.listProblems({ id: june.id })).items[0]).toMatchObject({
    message: { en: expect.stringContaining('January 2026 – May 2026') },
    link: `/payroll-setup/opening/${employeeId}?year=2026`,
  });
  await expectRefusal(lock(admin, june), 'payroll.hasErrors');

  await admin.compensation.saveOpening({
    employeeId,
    from: '2026-01',
    to: '2026-05',
    salary: 12_000_000,
    oldAgeContributions: 300_000,
    tax: 480_000,
  });
  await admin.payroll.calculate({ id: june.id });
  // 5% of (72.000.000 - 3.000.000 - 1.800.000 - 54.000.000), less 2.400.000.
  expect((await lock(admin, june)).totals).toMatchObject({ pph21: -1_740_000, net: 13_440_000 });
  expect((await calculateRun(admin, '2026-07')).totals.people).toBe(0);
});

test('a retiree is paid severance less the pension fund, and leave, and repays the loan', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 10_500_000, joinDate: '2016-01-01' });
  await addAnnualLeave(admin);
  await admin.compensation.saveOpening({
    employeeId,
    from: '2026-01',
    to: '2026-10',
    salary: 10_500_000,
    tax: 250_000,
  });
  const loan = await admin.loans.create({
    employeeId,
    purpose: 'Rumah',
    principal: 9_000_000,
    installment: 500_000,
    firstPeriod: '2026-11',
  });
  const exit = await terminate(admin, employeeId, '2026-11-30', 'retirement');
  const run = await calculateRun(admin, '2026-11', { employeeId });
  await admin.payroll.setChoices({ id: run.id, employeeId, pensionBenefit: 100_000_000, pensionEmployerShare: 6000 });
  await lock(admin, run);

  // Ten years: 2 x 9 wages and 4 wages (UU 27/2026 Pasal 247). 177.000.000 bears 5% of 50 million and 15% of 77.
  expect((await slipOf(admin, run, employeeId)).amounts).toMatchObject({
    'Severance pay': 189_000_000,
    'Long-service pay': 42_000_000,
    'Unused leave': 12 * 500_000,
    'Covered by the pension fund': 60_000_000,
    'PPh 21 on severance': 14_050_000,
    'Loan instalment': 9_000_000,
  });
  expect((await admin.loans.get(loan)).remaining).toBe(0);
  await expectRefusal(admin.movements.withdraw({ id: exit.id }), 'payroll.lastPayLocked');

  const inputs = [{ employeeId, componentId: 'uangPisah', amount: 10_000_000 }];
  expect((await lockRun(admin, '2026-12', { kind: 'bonus', inputs })).totals.pph21).toBe(1_500_000);
});

test('where the law sets no severance, the agreed amount must be entered', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-11-01' });
  await terminate(admin, employeeId, '2026-11-30', 'efficiencyAfterLoss');
  const run = await calculateRun(admin, '2026-11');
  expect(findingsOf(await slipOf(admin, run, employeeId))).toEqual(['missingAgreedSeverance']);
  await enter(admin, run, employeeId, 'pesangon', 10_000_000);
  expect((await lock(admin, run)).totals.gross).toBe(20_000_000);
});

test('a fixed term earns its compensation in the month it ends, whether or not the job does', async () => {
  const { admin, hire } = await createCompany(server);
  const term = { workerType: 'contract', baseSalary: 6_000_000, joinDate: '2026-06-01', contractEnd: '2026-11-30' };
  const [stays, leaves] = [await hire(term), await hire(term)];
  await terminate(admin, leaves, '2026-11-30', 'contractEnd');
  const run = await calculateRun(admin, '2026-11');
  expect((await slipOf(admin, run, stays)).amounts['PKWT compensation (renewed)']).toBe(3_000_000);
  expect((await slipOf(admin, run, leaves)).amounts['PKWT compensation']).toBe(3_000_000);
});

test('a claim approved after the last pay is paid by a correction, which leaves a later bonus out of the year', async () => {
  const { admin, hireUser } = await createCompany(server);
  const manager = await hireUser();
  const employee = await hireUser({ joinDate: '2026-11-01', managerId: manager.id });
  const receipts = [{ date: '2026-11-12', description: 'Taksi', amount: 180_000 }];
  const claim = await employee.trips.claim({ description: 'Taksi', receipts });
  await terminate(admin, employee.id, '2026-11-30');
  await lockRun(admin, '2026-11');
  await lockRun(admin, '2026-12', {
    kind: 'bonus',
    inputs: [{ employeeId: employee.id, componentId: 'bonus', amount: 4_000_000 }],
  });
  await approve(manager, claim);
  expect((await lockRun(admin, '2026-11', { kind: 'correction' })).totals).toMatchObject({ pph21: 0, net: 180_000 });
  expect((await calculateRun(admin, '2026-11', { kind: 'correction' })).totals.people).toBe(0);
});

test('an exit recorded after its month was locked is settled by a correction', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 11_000_000, joinDate: '2026-10-01', bpjsEnrolment: {} });
  await lockRun(admin, '2026-10');
  await terminate(admin, employeeId, '2026-10-28');
  // Two of 22 working days go back, and the 3% withheld is refunded: the year is under PTKP.
  expect(
    (await slipOf(admin, await lockRun(admin, '2026-10', { kind: 'correction' }), employeeId)).amounts,
  ).toMatchObject({
    'Base salary (correction for October 2026)': -1_000_000,
    'Separation pay (back pay for October 2026)': 11_000_000,
    'Income tax (PPh 21)': -330_000,
  });
});

test('the correction for a backdated exit takes the loan, and needs the earlier months like any last period', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-09-01', bpjsEnrolment: {} });
  const terms = { purpose: 'Motor', principal: 9_000_000, installment: 1_000_000, firstPeriod: '2026-10' };
  const loan = await admin.loans.create({ employeeId, ...terms });
  await lockRun(admin, '2026-10');
  await terminate(admin, employeeId, '2026-10-31');
  const correction = await calculateRun(admin, '2026-10', { kind: 'correction' });
  expect(findingsOf(await slipOf(admin, correction, employeeId))).toEqual(['missingMonths', 'leavesWithLoan']);
  await admin.compensation.saveOpening({
    employeeId,
    from: '2026-09',
    to: '2026-09',
    salary: 10_000_000,
    tax: 200_000,
  });
  await lock(admin, await admin.payroll.calculate({ id: correction.id }));
  // Half of 10.000.000 in separation pay and 400.000 of tax refunded.
  expect((await admin.loans.get(loan)).remaining).toBe(8_000_000 - 5_200_000);
});

test("salary paid into the next year is taken back in that year, and last year's slip stays whole", async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-12-01', bpjsEnrolment: {} });
  await lockRun(admin, '2026-12');
  await lockRun(admin, '2027-01');
  await terminate(admin, employeeId, '2026-12-31');
  const inputs = [{ employeeId, componentId: 'shortfall', amount: 9_800_000 }];
  expect((await lockRun(admin, '2026-12', { kind: 'correction' })).totals).toMatchObject({
    taxableGross: 0,
    net: 10_000_000,
  });
  expect((await lockRun(admin, '2027-01', { kind: 'correction', inputs })).totals).toMatchObject({
    taxableGross: -10_000_000,
    pph21: -200_000,
    net: 0,
  });
  expect((await admin.tax.listDue({ year: 2026 })).items).toMatchObject([{ status: 'ready', gross: 10_000_000 }]);
});

/** On Rp5.000.000 with no BPJS, tax or exit pay, so that the ceiling on deductions is Rp2.500.000. */
async function leaverWithAdvance(advance: number) {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-11-01', baseSalary: 5_000_000, bpjsEnrolment: {} });
  const days = { from: '2026-11-09', to: '2026-11-10' };
  const { id } = await admin.trips.request({ employeeId, ...days, destination: 'Medan', purpose: 'Audit', advance });
  await terminate(admin, employeeId, '2026-11-30');
  const run = await calculateRun(admin, '2026-11');
  await enter(admin, run, employeeId, 'uangPisah', 0);
  const settle = (amount: number) =>
    admin.trips.claim({
      employeeId,
      tripId: id,
      description: 'Medan',
      receipts: [{ date: days.from, description: 'Hotel', amount }],
    });
  return { admin, employeeId, trip: { id }, run, settle };
}

test("a leaver's open advance comes out of the last pay, and receipts that come later are paid back once", async () => {
  const { admin, employeeId, trip, run, settle } = await leaverWithAdvance(2_000_000);
  expect(findingsOf(await slipOf(admin, run, employeeId))).toContain('advanceUnsettled');
  expect((await lock(admin, run)).totals.net).toBe(3_000_000);
  expect((await admin.trips.listUnsettled()).total).toBe(0);
  await expectRefusal(admin.requests.reverse({ ...trip, reason: 'Batal' }), 'trips.recovered', {
    recovered: 2_000_000,
  });

  await settle(1_400_000);
  const december = await admin.payroll.getRun(await calculateRun(admin, '2026-12'));
  expect(december.notices.map(({ code }) => code)).toContain('leaversOwed');
  expect((await lockRun(admin, '2026-11', { kind: 'correction' })).totals).toMatchObject({ net: 1_400_000, pph21: 0 });
  expect((await admin.trips.get(trip)).recovered).toBe(600_000);
  expect(await admin.closing.getJournal({ period: '2026-11' })).toContainEqual(
    expect.objectContaining({ account: 'Uang muka dinas', credit: 600_000 }),
  );
  expect((await calculateRun(admin, '2026-11', { kind: 'correction' })).totals.people).toBe(0);
});

test('receipts approved before the lock leave only the rest of the advance to deduct', async () => {
  const { admin, run, settle } = await leaverWithAdvance(2_000_000);
  await settle(1_400_000);
  await expectRefusal(lock(admin, run), 'payroll.previewOutdated');
  expect((await lock(admin, await admin.payroll.calculate({ id: run.id }))).totals.net).toBe(4_400_000);
});

test('an advance takes at most half of the last pay, and what is left is set against later receipts', async () => {
  const { admin, employeeId, run, settle } = await leaverWithAdvance(4_000_000);
  expect(findingsOf(await slipOf(admin, run, employeeId))).toContain('leavesWithAdvance');
  expect((await lock(admin, run)).totals.net).toBe(2_500_000);
  expect((await admin.trips.listUnsettled()).items).toMatchObject([{ advance: 4_000_000, recovered: 2_500_000 }]);
  await settle(4_300_000);
  expect((await lockRun(admin, '2026-11', { kind: 'correction' })).totals.net).toBe(2_500_000 + 300_000);
});

test('someone entered by mistake can be deleted while in a preview, but not once paid', async () => {
  const { admin, hire } = await createCompany(server);
  const [mistake, paid] = [await hire(), await hire()];
  const { id } = await calculateRun(admin, '2026-11');
  await admin.employees.delete({ id: mistake });
  await expectRefusal(lock(admin, { id }), 'payroll.notCalculated');
  expect((await admin.payroll.lock(await admin.payroll.calculate({ id }))).totals.people).toBe(1);
  await expectRefusal(admin.employees.delete({ id: paid }), 'employees.hasRecords');
});
