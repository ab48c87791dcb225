import { groupBy, sumBy } from '@cloud-hr/rules/lists';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { withConnection } from '#platform/database';
import { fromServerRoot } from '../../dev/source-layout';
import { createCompany, setUpServer } from '../support';
import { calculateRun, enter, lock, lockRun, raise, slipOf } from './support';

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

test('the database refuses a lock that stores no sums', async () => {
  const company = await createCompany(server);
  await company.hire();
  await calculateRun(company.admin, '2026-10');
  const locking = inCompany(server.services, company.id, ({ db }) =>
    db.updateTable('payrollRuns').set({ status: 'locked', lockOrder: 1 }).execute(),
  );
  await expect(locking).rejects.toThrow('without its sums');
});

const storedSums = `
  select 'run', id::text, sum from payroll_runs, jsonb_array_elements(component_sums) sum
  union all select 'unit', concat(run_id, org_unit_id), sum from payroll_unit_sums, jsonb_array_elements(component_sums) sum
  union all select 'bpjs', null, to_jsonb(bpjs_contributions) from bpjs_contributions
  order by 1, 2, 3`;

/** The sums as they are stored, and as the migration that brought them works them out from the stored lines. */
function sumsBothWays() {
  return withConnection(server.services.settings.DATABASE_URL, async (client) => {
    await client.query("set app.all_companies = 'on'; begin");
    const stored = await client.query(storedSums);
    await client.query(
      'drop table payroll_unit_sums, bpjs_contributions; alter table payroll_runs drop component_sums',
    );
    await client.query('drop function require_sums cascade');
    await client.query(await readFile(fromServerRoot('migrations/221-payroll-sums.sql'), 'utf8'));
    return { stored: stored.rows, fromLines: (await client.query(storedSums)).rows };
  });
}

test('the stored sums equal the lines through every change to a run, with back pay and a correction', async () => {
  const { admin, hire } = await createCompany(server);
  const { id: orgUnitId } = await admin.organization.createUnit({ name: 'Studio' });
  const position = await admin.organization.createPosition({ title: 'Desainer', grade: 3, orgUnitId });
  const people = [await hire(), await hire({ positionId: position.id }), await hire({ workerType: 'nonEmployee' })];
  const [raised, apart] = people;
  await lockRun(admin, '2026-10');
  await raise(admin, raised, '2026-10-01', 11_000_000);
  const { id: componentId } = await admin.compensation.createComponent({
    name: 'Jabatan',
    kind: 'earning',
    source: 'fixed',
  });
  await admin.compensation.setAmounts({ componentId, employeeIds: [raised], from: '2026-10-01', amount: 500_000 });

  const { id } = await calculateRun(admin, '2026-11');
  async function expectSumsToMatch() {
    const slips = await Promise.all(people.map((employeeId) => slipOf(admin, { id }, employeeId)));
    const lines = slips.flatMap((slip) => slip?.lines.map((line) => ({ ...line, slip })) ?? []);
    const expected = [...groupBy(lines, (line) => line.componentId)].map(([key, own]) => [
      key,
      new Set(own.map(({ slip }) => slip)).size,
      sumBy(own, ({ amount }) => amount),
    ]);
    const totals = (await admin.payroll.listComponentTotals({ id })).map((sum) => [
      sum.componentId,
      sum.people,
      sum.amount,
    ]);
    expect(totals.sort()).toEqual(expected.sort());
  }
  await expectSumsToMatch();
  for (const bonus of [2_000_000, null]) {
    await enter(admin, { id }, raised, 'bonus', bonus);
    await expectSumsToMatch();
  }
  await lockRun(admin, '2026-11', { employeeId: apart });
  await expectSumsToMatch();
  await lock(admin, { id });
  await raise(admin, apart, '2026-11-01', 10_400_000);
  await lockRun(admin, '2026-11', { kind: 'correction' });
  await calculateRun(admin, '2026-12');

  // Health takes 4% and 1% of November's 11.500.000 and 10.400.000, and of October's 1.500.000 in back pay.
  const { items, total, totals } = await admin.closing.listContributions({ period: '2026-11', limit: 1 });
  expect([items.length, total, totals.kesehatan]).toEqual([1, 2, { employer: 936_000, employee: 234_000 }]);
  const { stored, fromLines } = await sumsBothWays();
  expect(stored.length).toBeGreaterThan(100);
  expect(stored).toEqual(fromLines);
});
