import { expect, test } from 'vitest';
import { createCompany, setUpServer } from '../support';
import { calculateRun, lockRun } from './support';

const server = setUpServer();

test("a run's components are summed over its people, beside last month's", async () => {
  const { admin, hire } = await createCompany(server);
  await hire({ baseSalary: 10_000_000 });
  await lockRun(admin, '2026-10');
  await hire({ baseSalary: 6_000_000, joinDate: '2026-11-01' });
  const totals = await admin.payroll.listComponentTotals({ id: (await calculateRun(admin, '2026-11')).id });
  const of = (id) => totals.find(({ componentId }) => componentId === id);
  expect(of('baseSalary')).toMatchObject({ section: 'earning', people: 2, amount: 16_000_000, previous: 10_000_000 });
  expect(of('jhtEmployee')).toMatchObject({ section: 'deduction', people: 2, amount: 320_000, previous: 200_000 });
});
