import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { coretaxTally } from '../../src/modules/tax/coretax/handlers';
import { slipTally } from '../../src/modules/tax/due-list';
import { takeInChanges } from '../../src/modules/tax/tallies';
import { enter, lockRun } from '../payroll/support';
import { setUpServer } from '../support';
import { movedInForDecember } from './support';

const server = setUpServer({ today: '2027-01-08' });

const year = { year: 2026 };

test('the counts follow every kind of change, also one that another screen has seen first', async () => {
  const { company, admin, employeeId: id } = await movedInForDecember(server);
  await lockRun(admin, '2026-12');
  async function expectCounts(expected: object) {
    await admin.tax.checkCoretax({ period: '2026-12' });
    const { counts } = await admin.tax.listDue(year);
    expect(Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0))).toEqual(expected);
  }
  await expectCounts({ ready: 1 });
  await admin.tax.issue(year);
  await expectCounts({ issued: 1 });

  const { revision, details } = await admin.employees.get({ id });
  await admin.employees.updatePersonal({ ...details, id, revision, fullName: 'Dewi' });
  await expectCounts({ outdated: 1 });
  await admin.tax.issue(year);
  await expectCounts({ issued: 1 });
  await admin.companies.update({ ...(await admin.companies.get()), npwp: '0099887755443000' });
  await expectCounts({ outdated: 1 });

  const run = await admin.payroll.createRun({ period: '2026-12', kind: 'bonus' });
  await enter(admin, run, id, 'bonus', 1_000_000);
  await admin.payroll.calculate(run);
  await expectCounts({ waiting: 1 });
  await admin.payroll.deleteRun(run);
  await expectCounts({ outdated: 1 });

  const hired = await company.hire();
  await expectCounts({ outdated: 1, waiting: 1 });
  await admin.employees.delete({ id: hired });
  await expectCounts({ outdated: 1 });
  await admin.law.addRow({
    table: 'biayaJabatan',
    from: '2026-01-01',
    source: 'Uji',
    value: { rate: 400, capPerMonth: 500_000 },
  });
  await expectCounts({ waiting: 1 });
});

test('a change that no screen has seen is still counted after the night, which keeps such changes from piling up', async () => {
  const { company, admin } = await movedInForDecember(server);
  await lockRun(admin, '2026-12');
  await admin.tax.listDue(year);
  await company.hire();
  await takeInChanges.run(server.services, { companyId: company.id });
  expect(
    await inCompany(server.services, company.id, ({ db }) => db.selectFrom('taxChanges').selectAll().execute()),
  ).toEqual([]);
  await admin.tax.issue(year);
  expect((await admin.tax.listDue(year)).counts).toMatchObject({ ready: 0, issued: 1, waiting: 1 });
});

test('every table behind the counts is watched, or is known not to need it', async () => {
  const unwatched = {
    inTheBasis: ['companies', 'law_rows'],
    changingWithTheirRun: ['payslips'],
    talliedByTheirWriter: ['tax_slips'],
    onlyPrinted: ['employee_terms', 'positions', 'org_units', 'work_locations'],
  };
  const { company, admin, employeeId } = await movedInForDecember(server);
  await lockRun(admin, '2026-12');
  const { rows } = await inCompany(server.services, company.id, async (scope) => {
    for (const tally of [slipTally(scope, year), coretaxTally(scope, '2026-12')]) await tally.workOut([employeeId]);
    return sql`
      select distinct relname from pg_locks join pg_class on pg_class.oid = relation
      where pid = pg_backend_pid() and relkind = 'r' and relnamespace = 'public'::regnamespace
        and not exists (select from pg_trigger where tgrelid = relation and tgname like 'tax%')`.execute(scope.db);
  });
  expect(rows.map(({ relname }) => relname).sort()).toEqual(Object.values(unwatched).flat().sort());
});
