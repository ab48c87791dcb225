import { NewEmployee } from '@cloud-hr/contract/employees';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { hireEmployees } from '#modules/employees';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { enter, lock } from './support';

const server = setUpServer();

async function companyOf(people: number) {
  const company = await createCompany(server);
  const hires = Array.from({ length: people }, () => ({
    id: randomUUID(),
    ...NewEmployee.parse(company.newEmployee()),
  }));
  await inCompany(server.services, company.id, (scope) => hireEmployees(scope, hires));
  await server.jobs.drain();
  return { admin: company.admin, hires, run: await company.admin.payroll.createRun({ period: '2026-11' }) };
}

test(
  'a large run that is cut off never looks calculated, and the next try names its one error',
  { timeout: 120_000 },
  async () => {
    const { admin, hires, run } = await companyOf(1_010);
    await enter(admin, run, hires[7].id, 'absence', 20_000_000);
    expect(await admin.payroll.calculate(run)).toMatchObject({ status: 'draft', progress: { done: 0, total: 1_010 } });

    // The batch of ten is stored, and the thread with the other thousand dies.
    vi.spyOn(server.services.workers, 'pool').mockReturnValueOnce({ run: () => Promise.reject(new Error('Cut off')) });
    vi.spyOn(server.services.log, 'error').mockReturnValueOnce();
    await server.jobs.drain();
    server.clock.set('2026-11-02', '09:05');
    expect(await admin.payroll.getRun(run)).toMatchObject({
      status: 'draft',
      totals: null,
      progress: { done: 10, stalled: true },
    });
    expect((await admin.payroll.listRunPayslips(run)).total).toBe(0);
    await expectRefusal(lock(admin, run), 'payroll.notCalculated');

    await admin.payroll.calculate(run);
    await server.jobs.drain();
    expect(await admin.payroll.getRun(run)).toMatchObject({
      status: 'calculated',
      progress: null,
      totals: { people: 1_010 },
    });
    await expectRefusal(lock(admin, run), 'payroll.hasErrors', { count: 1, names: [hires[7].fullName] });
    await enter(admin, run, hires[7].id, 'absence', null);
    expect((await lock(admin, run)).totals.net).toBe(1_010 * 9_338_650);
    const [salaries] = await admin.payroll.listComponentTotals(run);
    expect(salaries).toMatchObject({ people: 1_010, amount: 1_010 * 10_000_000 });
    expect((await admin.closing.getJournal({ period: '2026-11' }))[0].debit).toBe(1_010 * 10_000_000);

    await admin.closing.setBpjsBill({ period: '2026-12', agency: 'kesehatan', amount: 1_010 * 500_000 });
    const [health] = await admin.closing.getBpjs({ period: '2026-12' });
    expect([health.explained, health.suspectCount, health.suspects.length]).toEqual([true, 1_010, 100]);
  },
);

test('a run makes no query for each employee', async () => {
  const counts = [];
  for (const people of [2, 60]) {
    const { admin, run } = await companyOf(people);
    const query = vi.spyOn(pg.Client.prototype, 'query');
    await admin.payroll.lock(await admin.payroll.calculate(run));
    // The job runner's heartbeat comes at any moment.
    counts.push(query.mock.calls.filter(([text]) => !/job_runners|graphile_worker/.test(JSON.stringify(text))).length);
    query.mockRestore();
  }
  expect(counts[1]).toBe(counts[0]);
});
