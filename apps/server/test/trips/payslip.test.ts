import { expect, test } from 'vitest';
import { calculateRun, lock, lockRun, slipOf } from '../payroll/support';
import { approve } from '../requests/support';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

test("a trip's days are present, and what is owed either way is on one payslip only", async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const employee = await company.hireUser({ joinDate: '2026-11-02' });
  const trip = await employee.trips.request({
    destination: 'Medan',
    from: '2026-11-02',
    to: '2026-11-03',
    purpose: 'Audit',
    advance: 2_000_000,
  });
  await approve(admin, trip);
  const costs = (amount) => ({
    description: 'Medan',
    receipts: [{ date: '2026-11-02', description: 'Hotel', amount }],
  });
  await approve(admin, await employee.trips.claim({ ...costs(1_400_000), tripId: trip.id }));
  const claim = await employee.trips.claim(costs(125_000));
  await approve(admin, claim);

  server.clock.set('2026-12-28');
  const { days } = await employee.attendance.listMonth({ period: '2026-11' });
  expect(days.filter(({ status }) => status === 'trip').map(({ date }) => date)).toEqual(['2026-11-02', '2026-11-03']);
  const november = await slipOf(admin, await lockRun(admin, '2026-11'), employee.id);
  expect(november.amounts).toMatchObject({ 'Advance returned': 600_000, 'Expense claim': 125_000 });
  expect(await employee.trips.getClaim(claim)).toMatchObject({ paidPeriod: '2026-11' });

  const december = await slipOf(admin, await lockRun(admin, '2026-12'), employee.id);
  for (const line of ['Advance returned', 'Expense claim']) expect(december.amounts).not.toHaveProperty(line);
});

test('an advance waits for its settlement, and what is unspent comes back at half of pay a month', async () => {
  server.clock.set('2026-12-28');
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ joinDate: '2026-08-01', baseSalary: 5_000_000, bpjsEnrolment: {} });
  const trip = { employeeId, destination: 'Medan', from: '2026-08-03', to: '2026-08-04', purpose: 'Audit' };
  const { id: tripId } = await admin.trips.request({ ...trip, advance: 4_000_000 });
  const netIn = async (period) => (await lockRun(admin, period)).totals.net;
  expect(await netIn('2026-08')).toBe(5_000_000);

  const settlement = await admin.trips.claim({ employeeId, tripId, description: 'Medan', receipts: [] });
  expect(await netIn('2026-09')).toBe(2_500_000);
  await expectRefusal(admin.requests.reverse({ id: settlement.id, reason: 'Salah' }), 'trips.paid');
  expect(await netIn('2026-10')).toBe(3_500_000);
  expect(await netIn('2026-11')).toBe(5_000_000);
});

test('across a transfer in manual mode, advances come before the loan, and each is taken exactly once', async () => {
  server.clock.set('2026-12-28');
  const { admin, hire, createSister } = await createCompany(server);
  const sister = await createSister();
  const employeeId = await hire({ joinDate: '2026-09-01', baseSalary: 5_000_000, bpjsEnrolment: {} });
  const loan = { purpose: 'Motor', principal: 2_200_000, installment: 1_000_000, firstPeriod: '2026-09' };
  await admin.loans.create({ employeeId, ...loan });
  const tripOn = (from: string) =>
    admin.trips.request({ employeeId, from, to: from, destination: 'Medan', purpose: 'Audit', advance: 3_000_000 });
  const settle = ({ id: tripId }, amount: number, perDiem: number) => {
    const receipts = [{ date: '2026-09-07', description: 'Hotel', amount }];
    return admin.trips.claim({ employeeId, tripId, description: 'Medan', perDiem, receipts });
  };
  const netIn = async (payer, period: string) => (await lockRun(payer, period, { mode: 'manual' })).totals.net;
  const [settled, open] = [await tripOn('2026-09-07'), await tripOn('2026-09-14')];

  // The ceiling of 2.500.000 takes the 2.000.000 unspent, and half an instalment.
  await settle(settled, 700_000, 300_000);
  expect(await netIn(admin, '2026-09')).toBe(2_500_000);
  const move = { toCompanyId: sister.id, toPositionId: sister.positionId, effectiveDate: '2026-11-01' };
  await admin.movements.transfer({ employeeId, ...move });
  expect(await netIn(admin, '2026-10')).toBe(2_500_000);

  await settle(open, 2_000_000, 400_000);
  const corrections = await Promise.all([1, 2].map(() => calculateRun(admin, '2026-10', { kind: 'correction' })));
  const outcomes = await Promise.allSettled(corrections.map((run) => lock(admin, run)));
  expect(outcomes.flatMap(({ value }) => value?.totals.net ?? [])).toEqual([2_500_000 - 600_000]);
  expect(await netIn(sister.admin, '2026-11')).toBe(4_000_000);
  expect(await netIn(sister.admin, '2026-12')).toBe(4_300_000);
});
