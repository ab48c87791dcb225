import { countLeaveDays } from '@cloud-hr/rules/leave';
import { sumBy } from '@cloud-hr/rules/lists';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { lockRun } from '../payroll/support';
import { approve, createTeam } from '../requests/support';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

const period = '2026-11';

test("a month's cost is pay plus the employer's BPJS, and only a Payroll Admin sees it", async () => {
  const company = await createCompany(server);
  await company.hire({ baseSalary: 10_000_000 });
  await lockRun(company.admin, period);
  // Kesehatan 4%, JHT 3.7%, JP 2%, JKK 0.24% and JKM 0.3% make 10.24%.
  const { months, units } = await company.admin.reports.overview({ period });
  expect(months.slice(-2)).toMatchObject([{ payrollCost: 0 }, { period, headcount: 1, payrollCost: 11_024_000 }]);
  expect(units).toMatchObject([{ name: 'Produksi', headcount: 1, payrollCost: 11_024_000 }]);

  const forHr = await (await company.inviteUser(['hrAdmin'])).reports.overview({ period });
  expect([...forHr.months, ...forHr.units].filter(({ payrollCost }) => payrollCost !== null)).toEqual([]);
});

test('leave counts in the month of each day, and only what is approved counts', async () => {
  const { admin, manager, employee, askLeave } = await createTeam(server);
  await approve(manager, await askLeave('2026-11-27', '2026-12-01'));
  await askLeave('2026-11-16');
  await approve(
    manager,
    await employee.overtime.request({ date: '2026-11-03', start: '17:00', end: '18:30', reason: 'Stok opname' }),
  );
  const { months } = await admin.reports.overview({ period: '2026-12' });
  expect(months.slice(-2)).toMatchObject([
    { leaveDays: 2, overtimeMinutes: 90 },
    { leaveDays: 1, overtimeMinutes: 0 },
  ]);
});

test('a transfer is a leaver for the company but not for the group, which needs a role in each', async () => {
  const company = await createCompany(server);
  const sister = await company.createSister();
  await sister.hire({ joinDate: '2026-11-09' });
  await company.admin.movements.transfer({
    employeeId: await company.hire(),
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    effectiveDate: '2026-11-16',
  });

  const monthWith = async (withCompanyIds, reader = company.admin) =>
    (await reader.reports.overview({ period, withCompanyIds })).months.at(-1);
  expect(await monthWith([])).toMatchObject({ headcount: 0, joiners: 0, leavers: 1 });
  expect(await monthWith([sister.id])).toMatchObject({ headcount: 2, joiners: 1, leavers: 0 });
  await expectRefusal(monthWith([sister.id], await company.inviteUser(['hrAdmin'])), 'notFound');
});

test('each past day counts who came, who was on leave and who was absent', async () => {
  const { admin, manager, employee, askLeave } = await createTeam(server);
  await admin.attendance.start({ from: '2026-11-02' });
  await approve(manager, await askLeave('2026-11-03'));
  server.clock.set('2026-11-04');
  await admin.attendance.sendScans({ scans: [{ employeeId: employee.id, at: '2026-11-02T07:50:00' }] });
  expect(await admin.reports.attendance({ period })).toEqual([
    { date: '2026-11-02', attended: 1, onLeave: 0, absent: 1 },
    { date: '2026-11-03', attended: 0, onLeave: 1, absent: 1 },
    { date: '2026-11-04', attended: 0, onLeave: 0, absent: 0 },
  ]);
});

test("each month's leave and overtime follow any changes to the requests, made at once", async () => {
  const { company, admin, employee, askLeave } = await createTeam(server);
  const overtimeOn = (date) => employee.overtime.request({ date, start: '17:00', end: '18:30', reason: 'Stok opname' });
  const requests = [
    await askLeave('2026-11-27', '2026-12-01'),
    await askLeave('2026-12-07'),
    await overtimeOn('2026-11-03'),
    await overtimeOn('2026-12-03'),
  ];
  const run = async (query) => (await inCompany(server.services, company.id, ({ db }) => query.execute(db))).rows;
  const date = fc.constantFrom('2026-11-30', '2026-12-01');
  const days = fc.array(fc.record({ date, part: fc.constantFrom('whole', 'firstHalf', 'secondHalf') }), {
    maxLength: 3,
  });
  const change = fc.oneof(
    fc.constantFrom('approved', 'approved', 'cancelled').map((status) => sql`requests set status = ${status} where id`),
    days.map((booked) => sql`leave_requests set days = ${JSON.stringify(booked)} where request_id`),
    fc.integer({ min: 1, max: 240 }).map((minutes) => sql`overtime_requests set minutes = ${minutes} where request_id`),
  );

  async function expectSums() {
    const approved = await run(sql`
      select from_date, days, minutes from requests left join leave_requests on leave_requests.request_id = id
      left join overtime_requests on overtime_requests.request_id = id where status = 'approved'`);
    const leave = approved.flatMap((request) => request.days ?? []);
    for (const month of (await admin.reports.overview({ period: '2026-12' })).months) {
      expect(month).toMatchObject({
        leaveDays: countLeaveDays(leave.filter((day) => day.date.startsWith(month.period))),
        overtimeMinutes: sumBy(approved, ({ fromDate, minutes }) => (fromDate.startsWith(month.period) ? minutes : 0)),
      });
    }
  }

  const changes = fc.array(fc.tuple(change, fc.constantFrom(...requests)), { minLength: 8 });
  const property = fc.asyncProperty(changes, async (made) => {
    await Promise.all(made.map(([update, { id }]) => run(sql`update ${update} = ${id}`)));
    await expectSums();
  });
  await fc.assert(property, { seed: 2121, numRuns: 15, endOnFailure: true });
  await run(sql`delete from requests`);
  await expectSums();
});
