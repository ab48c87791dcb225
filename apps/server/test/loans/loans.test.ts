import { expect, test } from 'vitest';
import { calculateRun, lock, lockRun } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer({ today: '2026-01-12' });

async function setUp() {
  const company = await createCompany(server);
  const employee = await company.hireUser();
  const terms = { purpose: 'Biaya sekolah', principal: 1_200_000, installment: 500_000, firstPeriod: '2026-01' };
  const loan = await company.admin.loans.create({ employeeId: employee.id, ...terms });
  const schedule = async () => (await employee.loans.get(loan)).schedule.map(({ period, amount }) => [period, amount]);
  return { company, admin: company.admin, employee, loan, schedule };
}

test('a paused month takes nothing, and the employee sees the ledger and what is to come', async () => {
  const { admin, employee, loan, schedule } = await setUp();
  await admin.loans.pause({ ...loan, from: '2026-02', to: '2026-02' });
  expect(await schedule()).toEqual([
    ['2026-01', 500_000],
    ['2026-03', 500_000],
    ['2026-04', 200_000],
  ]);
  server.clock.set('2026-03-30');
  for (const period of ['2026-01', '2026-02', '2026-03']) await lockRun(admin, period);
  expect((await employee.loans.get(loan)).ledger).toMatchObject([
    { kind: 'granted', remaining: 1_200_000 },
    { kind: 'instalment', period: '2026-01', remaining: 700_000 },
    { kind: 'instalment', period: '2026-03', remaining: 200_000 },
  ]);
  await admin.loans.pause({ ...loan, from: '2026-04' });
  expect(await schedule()).toEqual([]);
  await admin.loans.resume(loan);
  expect(await schedule()).toEqual([['2026-04', 200_000]]);
  await expectRefusal(admin.loans.delete(loan), 'loans.hasHistory');
});

test('a repayment sent twice counts once, cannot exceed what is owed, and is reversed once', async () => {
  const {
    admin: { loans },
    loan,
  } = await setUp();
  const repay = (amount: number) => loans.repay({ ...loan, revision: 0, amount });
  await expectRefusal(repay(1_200_001), 'loans.moreThanOwed', { remaining: 1_200_000 });
  await Promise.allSettled([repay(300_000), repay(300_000)]);
  const { remaining, ledger } = await loans.get(loan);
  expect(remaining).toBe(900_000);
  await Promise.allSettled([1, 2].map(() => loans.reverseEntry({ ...loan, entryId: ledger[1].id })));
  expect(await loans.list({ open: true, sort: 'remaining' })).toMatchObject({ total: 1, remaining: 1_200_000 });
});

test('a loan repaid after the preview is not taken from pay as well', async () => {
  const { admin, loan } = await setUp();
  const run = await calculateRun(admin, '2026-01');
  await admin.loans.repay({ ...loan, revision: 0, amount: 1_200_000 });
  await expectRefusal(lock(admin, run), 'payroll.previewOutdated');
  expect(await admin.loans.get(loan)).toMatchObject({ status: 'settled', remaining: 0 });
});

test('a loan follows a transfer on its day, and the month of the move bears one instalment', async () => {
  const { company, admin, employee, loan } = await setUp();
  const sister = await company.createSister();
  await admin.movements.transfer({
    employeeId: employee.id,
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    effectiveDate: '2026-01-20',
  });
  await lockRun(admin, '2026-01');
  expect((await sister.admin.loans.list()).total).toBe(0);

  server.clock.set('2026-01-20');
  await server.runDailyJobs();
  await server.runDailyJobs();
  await lockRun(sister.admin, '2026-01');
  expect(await admin.loans.get(loan)).toMatchObject({ status: 'moved', remaining: 0 });
  expect((await employee.inCompany(sister.id).loans.list()).items).toMatchObject([
    { remaining: 700_000, firstPeriod: '2026-02' },
  ]);
});
