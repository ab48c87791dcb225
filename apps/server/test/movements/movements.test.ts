import { expect, test } from 'vitest';
import { lockRun, slipOf } from '../payroll/support';
import { addAnnualLeave } from '../requests/support';
import { createCompany, expectRefusal, problemsOf, setUpServer, TODAY } from '../support';

const server = setUpServer();

async function companyWithSiti(particulars = {}) {
  const company = await createCompany(server);
  const { admin, unitId } = company;
  const foreman = await admin.organization.createPosition({ title: 'Mandor', grade: 4, orgUnitId: unitId });
  const budi = await company.hire({ fullName: 'Budi' });
  const siti = await company.hireUser({ fullName: 'Siti', managerId: budi, baseSalary: 6_000_000, ...particulars });
  return {
    ...company,
    budi,
    siti,
    foremanId: foreman.id,
    move: (type, effectiveDate, changes = {}) =>
      admin.movements.record({ employeeId: siti.id, type, effectiveDate, ...changes }),
    sitiOn: async (asOf) => (await admin.employees.list({ asOf, search: 'Siti' })).items[0],
  };
}

const resigns = { leavingReason: 'resignation' };

test('a promotion changes position and salary on its date, with no job run', async () => {
  const { admin, siti, move, foremanId, positionId } = await companyWithSiti();
  await move('promotion', '2026-12-01', { toPositionId: foremanId, newSalary: 8_000_000 });

  server.clock.set('2026-11-30', '23:59');
  expect(await admin.employees.get({ id: siti.id })).toMatchObject({
    positionTitle: 'Operator',
    details: { baseSalary: 6_000_000 },
  });
  server.clock.set('2026-12-01', '00:00');
  expect(await admin.employees.get({ id: siti.id })).toMatchObject({
    positionTitle: 'Mandor',
    details: { baseSalary: 8_000_000 },
  });
  expect((await siti.movements.list({ employeeId: siti.id })).movements).toMatchObject([
    {
      type: 'promotion',
      fromPositionId: positionId,
      changes: [
        { from: 'Operator', to: 'Mandor' },
        { from: 'Rp6.000.000', to: 'Rp8.000.000' },
      ],
    },
    { type: 'hire', effectiveDate: '2024-01-01' },
  ]);
});

test('a backdated raise runs on through later movements that leave the salary alone', async () => {
  const { move, sitiOn } = await companyWithSiti();
  await move('mutation', '2026-10-01', { clearsManager: true });
  await move('salaryChange', '2026-09-01', { newSalary: 6_600_000 });

  expect(await sitiOn('2026-08-31')).toMatchObject({ baseSalary: 6_000_000, managerName: 'Budi' });
  expect(await sitiOn('2026-09-30')).toMatchObject({ baseSalary: 6_600_000, managerName: 'Budi' });
  expect(await sitiOn(TODAY)).toMatchObject({ baseSalary: 6_600_000, managerName: null });
});

test('a future movement is withdrawn without trace in the terms; one in effect, and a hire, are not', async () => {
  const { admin, siti, move, sitiOn } = await companyWithSiti();
  const today = await move('salaryChange', TODAY, { newSalary: 7_000_000 });
  const tomorrow = await move('salaryChange', '2026-11-03', { newSalary: 9_000_000 });
  const hire = (await admin.movements.list({ employeeId: siti.id })).movements.at(-1);

  await expectRefusal(admin.movements.withdraw({ id: today.id }), 'movements.inEffect');
  await expectRefusal(admin.movements.withdraw({ id: hire.id }), 'movements.isHire');
  await admin.movements.withdraw({ id: tomorrow.id });
  expect(await sitiOn('2027-01-01')).toMatchObject({ baseSalary: 7_000_000 });
});

test('movements that make no sense are refused with the reason', async () => {
  const { admin, move, hire, foremanId, positionId } = await companyWithSiti();
  const gone = await hire();
  await admin.movements.record({ employeeId: gone, type: 'termination', effectiveDate: '2026-06-30', ...resigns });

  await expectRefusal(move('salaryChange', '2023-12-31', { newSalary: 1 }), 'movements.tooEarly', {
    date: '2024-01-01',
  });
  await expectRefusal(move('mutation', TODAY, { toPositionId: positionId }), 'movements.nothingChanges');
  await expectRefusal(move('demotion', TODAY, { toPositionId: foremanId }), 'movements.wrongWay', { from: 2, to: 4 });
  await expectRefusal(move('mutation', TODAY, { toManagerId: gone }), 'movements.managerLeft');
  await expectRefusal(move('mutation', TODAY, { toWorkerType: 'nonEmployee' }), 'movements.otherKindOfWorker');
  await expectRefusal(move('termination', TODAY, { leavingReason: 'contractEnd' }), 'movements.noContractToEnd');
  expect(await problemsOf(move('termination', TODAY))).toHaveProperty('leavingReason');
  expect(await problemsOf(move('promotion', TODAY, resigns))).toHaveProperty('leavingReason');

  await move('promotion', '2026-12-01', { toPositionId: foremanId });
  await expectRefusal(move('termination', '2026-11-30', resigns), 'movements.strandsMovement', { date: '2026-12-01' });
  await move('termination', '2026-12-31', resigns);
  await expectRefusal(move('termination', '2026-12-15', resigns), 'movements.alreadyLeaving');
  await expectRefusal(move('salaryChange', '2027-01-01', { newSalary: 1 }), 'movements.alreadyLeaving');
});

test('nobody comes to report to themselves on any day, by a movement or by withdrawing one', async () => {
  const { admin, siti, budi, move } = await companyWithSiti();
  const budiUnderSiti = (effectiveDate) =>
    admin.movements.record({ employeeId: budi, type: 'mutation', effectiveDate, toManagerId: siti.id });
  await expectRefusal(move('mutation', TODAY, { toManagerId: siti.id }), 'employees.reportingLoop');

  const release = await move('mutation', '2027-01-01', { clearsManager: true });
  await expectRefusal(budiUnderSiti('2026-12-31'), 'employees.reportingLoop');
  await budiUnderSiti('2027-01-01');
  await expectRefusal(admin.movements.withdraw({ id: release.id }), 'employees.reportingLoop');
});

test('of two movements that would close a loop together, or end one job twice, one is recorded', async () => {
  const { admin, hire, move } = await companyWithSiti();
  const [a, b] = [await hire(), await hire()];
  const under = (employeeId, toManagerId) =>
    admin.movements.record({ employeeId, toManagerId, type: 'mutation', effectiveDate: TODAY });
  const outcomesOf = async (calls) => (await Promise.allSettled(calls)).map(({ status }) => status).sort();

  expect(await outcomesOf([under(a, b), under(b, a)])).toEqual(['fulfilled', 'rejected']);
  expect(await outcomesOf([move('termination', TODAY, resigns), move('termination', TODAY, resigns)])).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('correcting a hire moves the join date, the service date and the first term together', async () => {
  const { admin, siti, move, sitiOn } = await companyWithSiti({
    workerType: 'contract',
    joinDate: '2026-03-01',
    contractEnd: '2026-12-31',
  });
  await move('salaryChange', '2026-06-01', { newSalary: 7_000_000 });
  await expectRefusal(move('hire', '2026-07-01'), 'movements.strandsMovement');
  await move('hire', '2026-01-03', { newSalary: 6_500_000 });

  expect(await sitiOn('2026-01-03')).toMatchObject({
    joinDate: '2026-01-03',
    baseSalary: 6_500_000,
    managerName: 'Budi',
  });
  expect(await admin.employees.get({ id: siti.id })).toMatchObject({ serviceDate: '2026-01-03' });
  expect(await admin.employees.listContracts({ employeeId: siti.id })).toMatchObject([{ startDate: '2026-01-03' }]);
});

test('a leaver keeps their access through the last day, and then loses every role', async () => {
  const { admin, siti, move } = await companyWithSiti();
  await admin.companies.inviteUser({ address: siti.address, name: 'Siti', roles: ['hrAdmin'] });
  await move('termination', '2026-11-30', resigns);

  server.clock.set('2026-11-30', '23:59');
  await siti.employees.get({ id: siti.id });
  server.clock.set('2026-12-01', '00:00');
  expect((await siti.auth.me()).memberships).toMatchObject([{ roles: ['leaver'] }]);
  await expectRefusal(siti.employees.get({ id: siti.id }), 'forbidden');
  await expectRefusal(siti.employees.search(), 'forbidden');
});

test('a termination is withdrawn up to its last day, and never takes the last HR Admin', async () => {
  const { admin, hire, siti, move } = await companyWithSiti();
  await admin.movements.withdraw({ id: (await move('termination', TODAY, resigns)).id });
  expect(await admin.employees.get({ id: siti.id })).toMatchObject({ endDate: null, details: { leavingReason: null } });

  const employeeId = await hire({ email: (await admin.auth.me()).address });
  await expectRefusal(move('termination', '2027-01-31', { ...resigns, employeeId }), 'companies.lastHrAdmin');
});

test('a rehire opens a new employment on the old sign-in, once, without the old roles', async () => {
  const { admin, siti, move, foremanId } = await companyWithSiti({ machinePin: '8', address: 'Jl. Melati 1' });
  await admin.companies.inviteUser({ address: siti.address, name: 'Siti', roles: ['payrollAdmin'] });
  const rehire = (effectiveDate) =>
    admin.movements.rehire({ employeeId: siti.id, effectiveDate, toPositionId: foremanId });
  await expectRefusal(rehire(TODAY), 'movements.stillEmployed');
  await move('termination', '2026-03-31', resigns);
  await expectRefusal(rehire('2026-03-31'), 'movements.tooEarly');
  await Promise.allSettled([rehire(TODAY), rehire(TODAY)]);

  const [{ employeeId: id, roles }] = (await siti.auth.me()).memberships;
  expect(roles).toEqual(['employee']);
  expect(await admin.employees.get({ id })).toMatchObject({
    positionTitle: 'Mandor',
    serviceDate: TODAY,
    details: { machinePin: '8', address: 'Jl. Melati 1', baseSalary: 6_000_000 },
    otherEmployments: [{ id: siti.id, endDate: '2026-03-31' }],
    warnings: [],
  });

  await expectRefusal(admin.employees.delete({ id: siti.id }), 'employees.isLinked');
  await admin.employees.delete({ id });
  expect((await siti.auth.me()).memberships).toMatchObject([{ employeeId: siti.id, roles: ['leaver'] }]);
});

test('someone who was paid cannot be deleted, and reads only their own payslip after leaving and after a rehire', async () => {
  const { admin, siti, move, positionId } = await companyWithSiti();
  await admin.law.confirmYear({ year: 2026 });
  await lockRun(admin, '2026-10');
  const readable = async () => (await siti.payroll.listPayslips()).items.map(({ period }) => period);
  await expectRefusal(admin.employees.delete({ id: siti.id }), 'employees.hasRecords');

  await move('termination', '2026-11-01', resigns);
  expect(await readable()).toEqual(['2026-10']);
  await admin.movements.rehire({ employeeId: siti.id, effectiveDate: TODAY, toPositionId: positionId });
  expect(await readable()).toEqual(['2026-10']);
});

test('a past termination entered by mistake is withdrawn, and the leave booked after it counts again', async () => {
  const { admin, siti, move } = await companyWithSiti();
  const { id: leaveTypeId } = await addAnnualLeave(admin);
  await admin.leave.request({ employeeId: siti.id, leaveTypeId, from: '2026-11-09', to: '2026-11-10' });
  const termination = await move('termination', '2026-10-15', resigns);
  await server.runDailyJobs();
  await admin.movements.withdraw(termination);
  expect(await siti.leave.balances()).toMatchObject([{ remaining: 10 }]);
});

test('a past termination stands once the last pay is locked, the position is deleted or the person is rehired', async () => {
  const { admin, siti, move, hire, positionId, foremanId } = await companyWithSiti();
  const [paid, foreman] = [await hire(), await hire({ positionId: foremanId })];
  await admin.law.confirmYear({ year: 2026 });
  const settled = await move('termination', '2026-01-31', { ...resigns, employeeId: paid });
  await lockRun(admin, '2026-01');
  await expectRefusal(admin.movements.withdraw(settled), 'payroll.lastPayLocked');

  const redundant = await move('termination', '2026-10-15', { ...resigns, employeeId: foreman });
  await admin.organization.deletePosition({ id: foremanId });
  await expectRefusal(admin.movements.withdraw(redundant), 'movements.positionGone');

  const first = await move('termination', '2026-10-15', resigns);
  await admin.movements.rehire({ employeeId: siti.id, effectiveDate: TODAY, toPositionId: positionId });
  await expectRefusal(admin.movements.withdraw(first), 'movements.rehiredSince');
});

test("a manager's reports go to the one of them who steps up, and come back if the exit is withdrawn", async () => {
  const { admin, siti, hire, move } = await companyWithSiti();
  const agus = await hire({ fullName: 'Agus', managerId: siti.id });
  await hire({ fullName: 'Citra', managerId: siti.id });
  const managersOn = async (asOf) =>
    Object.fromEntries((await admin.employees.list({ asOf })).items.map((row) => [row.fullName, row.managerName]));
  const leave = (reportsGoToId) => move('termination', '2026-11-30', { ...resigns, reportsGoToId });

  await expectRefusal(leave(siti.id), 'movements.managerLeft');
  const exit = await leave(agus);
  expect(await managersOn('2026-11-30')).toMatchObject({ Agus: 'Siti', Citra: 'Siti' });
  expect(await managersOn('2026-12-01')).toMatchObject({ Agus: 'Budi', Citra: 'Agus' });
  await admin.movements.withdraw(exit);
  expect(await managersOn('2026-12-01')).toMatchObject({ Agus: 'Siti', Citra: 'Siti' });
});

test('a month that was locked without someone whose termination is then withdrawn is paid in a run of their own', async () => {
  const { admin, siti, move } = await companyWithSiti();
  await admin.law.confirmYear({ year: 2026 });
  await lockRun(admin, '2026-01');
  const termination = await move('termination', '2026-01-31', resigns);
  await lockRun(admin, '2026-02');
  await admin.movements.withdraw(termination);
  const own = await lockRun(admin, '2026-02', { employeeId: siti.id });
  expect((await slipOf(admin, own, siti.id)).gross).toBe(6_000_000);
});

test('the history names positions and units as they were on the day of each movement', async () => {
  const { admin, siti, move, positionId, foremanId, unitId } = await companyWithSiti();
  const { updatePosition, updateUnit } = admin.organization;
  server.clock.set('2026-11-10');
  await updatePosition({ id: positionId, revision: 0, title: 'Operator Mesin', grade: 2, orgUnitId: unitId });
  await updateUnit({ id: unitId, revision: 0, name: 'Manufaktur' });
  await move('salaryChange', '2026-11-10', { newSalary: 7_000_000 });
  await move('promotion', '2026-12-01', { toPositionId: foremanId });
  server.clock.set('2026-12-02');
  await updatePosition({ id: foremanId, revision: 0, title: 'Kepala Regu', grade: 4, orgUnitId: unitId });

  expect((await admin.movements.list({ employeeId: siti.id })).movements).toMatchObject([
    { type: 'promotion', changes: [{ from: 'Operator Mesin', to: 'Mandor' }] },
    { type: 'salaryChange', changes: [{ to: 'Rp7.000.000' }] },
    { type: 'hire', changes: [{ to: 'Operator' }, { to: 'Produksi' }, {}, {}, {}, {}] },
  ]);
});
