import { expect, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { calculateRun, findingsOf, lock, lockRun, raise, slipOf, terminate } from './support';

const server = setUpServer({ today: '2027-01-25' });

async function lockedWithout(period: string, particulars: object) {
  const { admin, hire } = await createCompany(server);
  await hire({ joinDate: `${period}-01` });
  await lockRun(admin, period);
  return { admin, employeeId: await hire({ fullName: 'Wulan', baseSalary: 11_000_000, ...particulars }) };
}

test('someone entered after their first month was locked gets it once, as back pay in the next run', async () => {
  const { admin, employeeId } = await lockedWithout('2026-10', { joinDate: '2026-10-19' });
  const november = await calculateRun(admin, '2026-11');
  const slip = await slipOf(admin, november, employeeId);
  // Ten of 22 working days, and two months of BPJS. 16.000.000 and the employer's 4,54% of 22.000.000 bear 8%.
  expect(slip).toMatchObject({
    amounts: { 'Base salary': 11_000_000, 'Base salary (back pay for October 2026)': 5_000_000 },
    bpjsEmployee: 880_000,
    pph21: 1_359_904,
  });
  expect(findingsOf(slip)).toEqual(['paidLate']);
  await lock(admin, november);
  await expectRefusal(admin.payroll.createRun({ period: '2026-10', employeeId }), 'payroll.alreadyPaid');
  await expectRefusal(
    admin.compensation.saveOpening({ employeeId, from: '2026-10', to: '2026-10' }),
    'compensation.paidHere',
  );

  await raise(admin, employeeId, '2026-10-26', 13_200_000);
  expect((await slipOf(admin, await lockRun(admin, '2026-12'), employeeId)).gross).toBe(
    13_200_000 + 2_200_000 + 500_000,
  );
  expect((await admin.tax.listDue({ year: 2026, search: 'wulan' })).items).toMatchObject([{ status: 'ready' }]);
});

test('a missed month that a correction pays first leaves the next run', async () => {
  const { admin, employeeId } = await lockedWithout('2026-12', { joinDate: '2026-12-01' });
  const january = await calculateRun(admin, '2027-01');
  expect((await lockRun(admin, '2026-12', { kind: 'correction' })).totals).toMatchObject({
    people: 1,
    gross: 11_000_000,
  });
  await expectRefusal(lock(admin, january), 'payroll.previewOutdated');
  const slip = await slipOf(admin, await admin.payroll.calculate({ id: january.id }), employeeId);
  expect([slip.gross, findingsOf(slip)]).toEqual([11_000_000, []]);
});

test("a December that is paid in January leaves nothing for last year's slip", async () => {
  const { admin, employeeId } = await lockedWithout('2026-12', { joinDate: '2026-12-01' });
  expect((await slipOf(admin, await lockRun(admin, '2027-01'), employeeId)).gross).toBe(22_000_000);
  expect((await admin.tax.listDue({ year: 2026, search: 'wulan' })).items).toEqual([]);
});

test('a missed month with opening figures is not paid again', async () => {
  const { admin, employeeId } = await lockedWithout('2026-10', { joinDate: '2026-10-01' });
  await admin.compensation.saveOpening({ employeeId, from: '2026-10', to: '2026-10', salary: 11_000_000 });
  expect((await slipOf(admin, await calculateRun(admin, '2026-11'), employeeId)).gross).toBe(11_000_000);
});

test('someone who joined long ago gets a missed month only from a correction of their own', async () => {
  const { admin, employeeId } = await lockedWithout('2026-10', { joinDate: '2020-01-01' });
  const november = await calculateRun(admin, '2026-11');
  const slip = await slipOf(admin, november, employeeId);
  expect([slip.gross, findingsOf(slip)]).toEqual([11_000_000, ['unpaidMonths']]);
  await lock(admin, november);
  expect((await lockRun(admin, '2026-10', { kind: 'correction', employeeId })).totals.gross).toBe(11_000_000);
  expect((await calculateRun(admin, '2026-10', { kind: 'correction', employeeId })).totals.people).toBe(0);
});

test('someone who joined and left inside a locked month is pointed out, and paid by its correction', async () => {
  const { admin, employeeId } = await lockedWithout('2026-10', { joinDate: '2026-10-05' });
  await terminate(admin, employeeId, '2026-10-16');
  const { notices } = await admin.payroll.getRun({ id: (await calculateRun(admin, '2026-11')).id });
  expect(notices.find(({ code }) => code === 'leaversOwed').message.en).toContain('Wulan');
  expect((await lockRun(admin, '2026-10', { kind: 'correction' })).totals.gross).toBe(5_000_000);
});
