import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { trialPayslips } from '#modules/payroll';
import { inCompany } from '#pipeline';
import { approve, race, reject } from '../requests/support';
import { createCompany, expectRefusal, setUpServer, textOfPdf } from '../support';
import { attend, calculateRun, enter, findingsOf, lock, lockRun, raise, slipOf, weekdays } from './support';

const server = setUpServer({ today: '2026-11-30' });

test('a payslip reaches its employee only when the run is locked, with a notice and a PDF', async () => {
  const { admin, hireUser } = await createCompany(server);
  const employee = await hireUser({ fullName: 'Nguyễn Siti' });
  const run = await calculateRun(admin, '2026-11');
  const { id } = await slipOf(admin, run, employee.id);
  await expectRefusal(employee.payroll.getPayslip({ id }), 'notFound');
  expect((await employee.payroll.listPayslips()).items).toEqual([]);

  await lock(admin, run);
  expect((await employee.payroll.listPayslips()).items).toMatchObject([{ id, net: 9_338_650, payDate: '2026-11-30' }]);
  const mail = (await server.messagesTo(employee.address)).at(-1);
  expect(mail.text).toContain(`/payslips/${id}`);
  expect(mail.text).not.toContain('9.338.650');
  const pdf = await textOfPdf(await employee.payroll.downloadPayslip({ id }));
  for (const part of ['PT Maju Jaya', 'Nguyễn Siti', 'Rp9.338.650', 'Rp261.350']) expect(pdf).toContain(part);
});

test('a locked run refuses every change, through the API and in SQL', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const employeeId = await company.hire();
  const run = await lockRun(admin, '2026-11', {
    mode: 'manual',
    inputs: [{ employeeId, componentId: 'bonus', amount: 1 }],
  });
  const { id, revision } = run;
  await expectRefusal(enter(admin, run, employeeId, 'bonus', 2), 'payroll.locked');
  await expectRefusal(admin.payroll.calculate({ id, employeeId }), 'payroll.locked');
  await expectRefusal(admin.payroll.updateRun({ id, revision, payDate: '2026-12-01' }), 'payroll.locked');
  await expectRefusal(admin.payroll.deleteRun({ id }), 'payroll.locked');

  for (const statement of [
    'update payslips set net = net + 1, gross = gross + 1',
    'delete from payslips',
    'insert into payslips select * from payslips',
    'update payroll_inputs set amount = 2',
    "update payroll_runs set status = 'calculated', lock_order = null",
    'delete from payroll_runs',
    'delete from payroll_unit_sums',
    'update bpjs_contributions set wage = 1',
  ]) {
    const direct = inCompany(server.services, company.id, ({ db }) => sql.raw(statement).execute(db));
    await expect(direct, statement).rejects.toThrow('A locked payroll run cannot change');
  }
});

test('someone with a run of their own is paid once when two admins start the run for everyone', async () => {
  const { admin, hire, inviteUser } = await createCompany(server);
  const [own, other] = [await hire({ baseSalary: 7_000_000, fullName: 'Sari' }), await hire()];
  const second = await inviteUser(['payrollAdmin']);
  const single = await calculateRun(admin, '2026-11', { employeeId: own });
  const period = '2026-11';
  expect(await race(admin.payroll.createRun({ period }), second.payroll.createRun({ period }))).toEqual([
    'ok',
    'payroll.runExists',
  ]);

  const [all] = (await admin.payroll.listRuns()).items;
  const listed = async (filters) => (await admin.payroll.listRuns(filters)).items.map(({ id }) => id);
  expect(await listed({ kind: 'regular', scope: 'all' })).toEqual([all.id]);
  expect(await listed({ scope: 'one' })).toEqual([single.id]);
  expect(await listed({ kind: 'bonus' })).toEqual([]);
  expect(await admin.payroll.calculate({ id: all.id })).toMatchObject({ totals: { people: 1 } });
  const { notices } = await admin.payroll.getRun({ id: all.id });
  expect(notices.find(({ code }) => code === 'ownRuns').message.en).toContain('Sari');
  await lock(admin, all);
  await lock(admin, single);
  expect((await admin.payroll.listPayslips({ employeeId: own })).items).toMatchObject([{ gross: 7_000_000 }]);
  await expectRefusal(admin.payroll.createRun({ period, employeeId: other }), 'payroll.alreadyPaid');
});

test("a run of one's own takes one's inputs out of everyone's, and deleting it puts them back", async () => {
  const { admin, hire } = await createCompany(server);
  const [employeeId] = [await hire(), await hire()];
  const all = await calculateRun(admin, '2026-11');
  await enter(admin, all, employeeId, 'bonus', 750_000);
  const single = await calculateRun(admin, '2026-11', { employeeId });
  expect(await slipOf(admin, all, employeeId)).toBeUndefined();
  expect(single.totals.gross).toBe(10_750_000);
  await admin.payroll.deleteRun({ id: single.id });
  expect((await lock(admin, all)).totals).toMatchObject({ people: 2, gross: 20_750_000 });
});

test('the lock refuses a preview whose inputs have changed, and names whose', async () => {
  const { admin, hire } = await createCompany(server);
  const [employeeId] = [await hire({ fullName: 'Sari' }), await hire()];
  const run = await calculateRun(admin, '2026-11');
  await raise(admin, employeeId, '2026-11-01', 11_000_000);
  await expectRefusal(lock(admin, run), 'payroll.previewOutdated', { count: 1, names: ['Sari'] });

  await admin.payroll.calculate({ id: run.id, employeeId });
  await expectRefusal(admin.payroll.lock(run), 'payroll.previewOutdated', { count: 0 });
  const joiner = await hire({ fullName: 'Tono', joinDate: '2026-11-23' });
  await expectRefusal(lock(admin, run), 'payroll.previewOutdated', { names: ['Tono'] });

  await admin.payroll.calculate({ id: run.id, employeeId: joiner });
  await raise(admin, employeeId, '2026-12-01', 12_000_000);
  expect(await lock(admin, run)).toMatchObject({ status: 'locked', lockedBy: 'Ratna Kusuma', totals: { people: 3 } });
});

test('neither a later clock-in nor midnight outdates a preview, and the next run settles those days', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ baseSalary: 6_300_000, joinDate: '2026-11-01' });
  const meal = await admin.compensation.createComponent({ name: 'Meal', kind: 'earning', source: 'attendance' });
  await admin.compensation.setAmounts({
    componentId: meal.id,
    employeeIds: [employeeId],
    from: '2026-11-01',
    amount: 20_000,
  });
  server.clock.set('2026-11-26', '07:00');
  await admin.attendance.start({ from: '2026-11-01' });
  await attend(admin, employeeId, weekdays('2026-11-01', '2026-11-25'));
  const run = await calculateRun(admin, '2026-11');

  server.clock.set('2026-11-28');
  await attend(admin, employeeId, ['2026-11-26']);
  await lock(admin, run);
  expect((await slipOf(admin, run, employeeId)).amounts.Meal).toBe(18 * 20_000);

  server.clock.set('2026-12-01');
  expect((await slipOf(admin, await calculateRun(admin, '2026-12'), employeeId)).amounts).toMatchObject({
    'Meal (back pay for November 2026)': 20_000,
    'Absence (correction for November 2026)': 2 * 300_000,
  });
});

test("one person's negative net blocks the lock until it is fixed, and the others are calculated", async () => {
  const { admin, hire } = await createCompany(server);
  const [employeeId, other] = [await hire({ fullName: 'Sari' }), await hire()];
  const fine = await admin.compensation.createComponent({ name: 'Koperasi', kind: 'deduction', source: 'manual' });
  const run = await calculateRun(admin, '2026-11');
  await enter(admin, run, employeeId, fine.id, 20_000_000);
  expect((await slipOf(admin, run, other)).net).toBe(9_338_650);
  const { items, kinds } = await admin.payroll.listProblems({ id: run.id });
  expect(items[0]).toMatchObject({ code: 'negativeNet', severity: 'error', employee: { fullName: 'Sari' } });
  expect(kinds).toMatchObject([
    { code: 'negativeNet', count: 1 },
    { code: 'noBankAccount', count: 1 },
  ]);
  const totalOf = async (filter) => (await admin.payroll.listProblems({ id: run.id, limit: 1, ...filter })).total;
  expect(await Promise.all([{}, { code: 'noBankAccount' }, { search: 'sari' }].map(totalOf))).toEqual([2, 1, 1]);
  await expectRefusal(lock(admin, run), 'payroll.hasErrors', { names: ['Sari'] });
  await enter(admin, run, employeeId, fine.id, null);
  expect((await lock(admin, run)).totals.net).toBe(2 * 9_338_650);
});

test('tax, BPJS and people outside the run cannot be entered', async () => {
  const { admin, hire } = await createCompany(server);
  const [employeeId, future] = [await hire(), await hire({ joinDate: '2026-12-01' })];
  const run = await admin.payroll.createRun({ period: '2026-11', mode: 'manual' });
  await expectRefusal(enter(admin, run, employeeId, 'pph21', 0), 'payroll.cannotBeEntered');
  await expectRefusal(enter(admin, run, employeeId, 'constructor', 0), 'notFound');
  await expectRefusal(enter(admin, run, future, 'bonus', 1), 'payroll.notInRun');
  await expectRefusal(lock(admin, run), 'payroll.notCalculated');
  await enter(admin, run, employeeId, 'overtime', 250_000);
  await admin.payroll.calculate(run);
  expect((await admin.payroll.listInputs(run)).items).toMatchObject([
    { entered: { overtime: 250_000 }, calculated: { baseSalary: 10_000_000 } },
  ]);
});

test('months lock in order, with none skipped', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire();
  const [august, october] = [await calculateRun(admin, '2026-08'), await calculateRun(admin, '2026-10')];
  await expectRefusal(lock(admin, october), 'payroll.earlierRunOpen', { period: '2026-08' });
  await lock(admin, august);
  await admin.payroll.calculate({ id: october.id });
  expect(findingsOf(await slipOf(admin, october, employeeId))).toEqual(['missingMonths']);
  await lockRun(admin, '2026-09');
  await admin.payroll.calculate({ id: october.id });
  await lock(admin, october);
  await expectRefusal(admin.payroll.createRun({ period: '2026-07' }), 'payroll.monthPassed');
  await expectRefusal(admin.payroll.createRun({ period: '2026-11', kind: 'correction' }), 'payroll.nothingToCorrect');
});

test('a loan falls once at the lock, however often the month is calculated or locked', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-11-01' });
  const loan = await admin.loans.create({
    employeeId,
    purpose: 'Sekolah',
    principal: 1_200_000,
    installment: 500_000,
    firstPeriod: '2026-11',
  });
  const { id } = await calculateRun(admin, '2026-11');
  await admin.payroll.calculate({ id });
  const run = await admin.payroll.calculate({ id });
  expect((await admin.loans.get(loan)).remaining).toBe(1_200_000);
  expect(await race(admin.payroll.lock(run), admin.payroll.lock(run))).toEqual(['ok', 'payroll.locked']);
  expect((await admin.loans.get(loan)).remaining).toBe(700_000);

  const taken = [];
  for (const period of ['2026-12', '2027-01', '2027-02'])
    taken.push((await slipOf(admin, await lockRun(admin, period), employeeId)).amounts['Loan instalment']);
  expect(taken).toEqual([500_000, 200_000, undefined]);
});

test('with a workflow the run waits, unchangeable, and locks on approval only if it is still right', async () => {
  const { admin, hire, inviteUser } = await createCompany(server);
  const employeeId = await hire();
  const officer = await inviteUser(['payrollAdmin']);
  await admin.requests.saveWorkflow({
    subject: 'payrollLock',
    revision: 0,
    steps: [{ approverType: 'role', role: 'hrAdmin' }],
  });
  const run = await calculateRun(officer, '2026-11');
  const first = { id: (await lock(officer, run)).requestId };
  await expectRefusal(enter(officer, run, employeeId, 'bonus', 1), 'payroll.awaitingApproval');
  expect(await admin.payroll.getLockRequest(first)).toMatchObject({ totals: { net: 9_338_650 } });

  await raise(admin, employeeId, '2026-11-01', 11_000_000);
  await expectRefusal(approve(admin, first), 'payroll.previewOutdated');
  await reject(admin, first, 'Hitung ulang');
  await officer.payroll.calculate({ id: run.id });
  await approve(admin, { id: (await lock(officer, run)).requestId });
  expect(await officer.payroll.getRun({ id: run.id })).toMatchObject({
    status: 'locked',
    requestId: null,
    totals: { gross: 11_000_000 },
  });
});

test('a trial works out a month that another system paid, and stores nothing', async () => {
  const company = await createCompany(server);
  const employeeId = await company.hire();
  await company.admin.compensation.saveOpening({
    employeeId,
    from: '2026-01',
    to: '2026-10',
    salary: 10_000_000,
    tax: 200_000,
  });
  const slips = await inCompany(server.services, company.id, (scope) => trialPayslips(scope, '2026-10', [employeeId]));
  expect(slips.get(employeeId)).toMatchObject({ pph21: 261_350, net: 9_338_650, errors: [] });
  expect((await company.admin.payroll.listRuns()).total).toBe(0);
  expect((await calculateRun(company.admin, '2026-10')).totals.people).toBe(0);
});
