import { expect, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { calculateRun, enter, findingsOf, lock, lockRun, slipOf, terminate } from './support';

const server = setUpServer({ today: '2027-01-08' });

const IDUL_FITRI = '2027-03-10';

test('THR goes by religion and service, is paid once, and leaves the deadlines when locked', async () => {
  const { admin, hire } = await createCompany(server);
  const [senior, junior] = [
    await hire({ religion: 'islam' }),
    await hire({ religion: 'islam', joinDate: '2026-09-01' }),
  ];
  await hire({ religion: 'hindu' });
  await hire({ religion: 'islam', workerType: 'nonEmployee' });
  await hire({ fullName: 'Tanpa Agama' });
  const due = async () =>
    (await admin.payroll.listThrDeadlines()).slice(0, 3).map(({ dueDate, unpaid }) => [dueDate, unpaid]);
  expect(await due()).toEqual([
    ['2027-01-30', 0],
    ['2027-03-01', 1],
    ['2027-03-03', 2],
  ]);

  await expectRefusal(
    admin.payroll.createRun({ period: '2027-03', kind: 'thr', thrHoliday: '2027-03-20' }),
    'payroll.unknownHoliday',
  );
  const run = await calculateRun(admin, '2027-03', { kind: 'thr', thrHoliday: IDUL_FITRI });
  expect(run).toMatchObject({ payDate: '2027-03-03', totals: { people: 2, gross: 15_000_000 } });
  expect((await slipOf(admin, run, junior)).gross).toBe(5_000_000);
  expect((await admin.payroll.getRun({ id: run.id })).notices[0].message.en).toContain('Tanpa Agama');
  await lock(admin, run);
  expect((await due())[2]).toEqual(['2027-03-03', 0]);

  const rest = await calculateRun(admin, '2027-03', { kind: 'thr', thrHoliday: IDUL_FITRI, thrForEveryone: true });
  expect(rest.totals).toMatchObject({ people: 2, gross: 20_000_000 });
  const salary = await calculateRun(admin, '2027-03');
  await enter(admin, salary, senior, 'thr', 10_000_000);
  expect(findingsOf(await slipOf(admin, salary, senior))).toContain('thrAlreadyPaid');
});

test.for([
  ['bonus', 'regular'],
  ['regular', 'bonus'],
])("tax is on the month's total when %s is locked before %s", async (kinds) => {
  const { admin, hire } = await createCompany(server);
  const inputs = [{ employeeId: await hire(), componentId: 'bonus', amount: 10_000_000 }];
  let withheld = 0;
  for (const kind of kinds)
    withheld += (await lockRun(admin, '2027-01', { kind, ...(kind === 'bonus' && { inputs }) })).totals.pph21;
  // 9% of 20.454.000.
  expect(withheld).toBe(1_840_860);
});

test('someone who leaves in the thirty days before the holiday gets THR with their last pay, and not again', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ religion: 'islam' });
  await lockRun(admin, '2027-01');
  await terminate(admin, employeeId, '2027-02-26');
  const lastPay = await slipOf(admin, await lockRun(admin, '2027-02'), employeeId);
  expect(lastPay.amounts['Holiday allowance (THR)']).toBe(10_000_000);
  expect((await calculateRun(admin, '2027-03', { kind: 'thr' })).totals.people).toBe(0);
});

test('THR paid before a transfer is neither paid again by the new company nor taken back by the old', async () => {
  const old = await createCompany(server);
  const sister = await old.createSister();
  const [paid, unpaid] = [
    await old.hire({ religion: 'islam', workerType: 'contract' }),
    await old.hire({ religion: 'islam' }),
  ];
  await lockRun(old.admin, '2027-02', { kind: 'thr', employeeId: paid });
  const move = { toCompanyId: sister.id, toPositionId: sister.positionId, effectiveDate: '2027-02-22' };
  for (const employeeId of [paid, unpaid])
    await old.admin.movements.transfer({ employeeId, ...move, newSalary: 12_000_000 });

  const deadlines = await sister.admin.payroll.listThrDeadlines({ from: '2027-03-10' });
  expect(deadlines[0]).toMatchObject({ people: 2, unpaid: 1 });
  expect((await calculateRun(sister.admin, '2027-02', { kind: 'thr' })).totals).toMatchObject({
    people: 1,
    gross: 12_000_000,
  });
  expect((await calculateRun(old.admin, '2027-02', { kind: 'correction' })).totals.gross).toBe(0);
});
