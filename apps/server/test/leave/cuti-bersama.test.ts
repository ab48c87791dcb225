import { describe, expect, test } from 'vitest';
import { recordLeavePayouts, setOpeningBalances, unusedAnnualLeave } from '#modules/leave';
import { inCompany } from '#pipeline';
import { addAnnualLeave, addStandardTypes, approve, createTeam } from '../requests/support';
import { expectRefusal, setUpServer } from '../support';
import { carryOver } from './support';

const server = setUpServer();

describe('cuti bersama', () => {
  const observe = (admin, observed = true) => admin.calendar.chooseCutiBersama({ year: 2026, observed });

  test('cost 7 of 12 days in 2026 with no request, no more inside one, and nothing in 2027', async () => {
    const { admin, manager, askLeave, balance } = await createTeam(server, { carryOver });
    await observe(admin);
    expect(await balance()).toMatchObject({ quota: 12, used: 7, remaining: 5 });
    await expectRefusal(askLeave('2026-11-09', '2026-11-16'), 'leave.overQuota', { requested: 6, available: 5 });
    await approve(manager, await askLeave('2026-05-13', '2026-05-15'));
    await approve(manager, await askLeave('2026-12-23', '2026-12-25'));
    expect((await balance()).remaining).toBe(3);

    await observe(admin, false);
    expect((await balance()).remaining).toBe(10);
    await observe(admin);
    server.clock.set('2027-03-22');
    expect((await balance(2027)).remaining).toBe(12 + 3);
  });

  test('is free for whoever had not joined, had no leave yet, worked or was sick, and overdraws nobody', async () => {
    const { company, admin, employee, manager, askLeave, balance } = await createTeam(server, {
      firstYear: 'afterTwelveMonths',
    });
    const shift = { name: 'Piket', start: '08:00', end: '17:00', breakMinutes: 60, lateToleranceMinutes: 0 };
    const [entitledInApril, joinedInJune, spentTen] = [
      await company.hire({ joinDate: '2025-04-01' }),
      await company.hire({ joinDate: '2026-06-01', serviceDate: '2024-01-01' }),
      await company.hire(),
    ];
    await admin.calendar.setRoster({ days: [{ employeeId: manager.id, date: '2026-02-16', shift }] });
    const sick = { employeeId: employee.id, leaveTypeId: (await addStandardTypes(admin)).sickness };
    await askLeave('2026-03-16', '2026-03-27', sick, admin);
    await askLeave('2026-10-05', '2026-10-16', { employeeId: spentTen }, admin);
    await observe(admin);
    const people = [entitledInApril, joinedInJune, manager.id, employee.id, spentTen];
    const left = await Promise.all(people.map(async (id) => (await balance(2026, id)).remaining));
    expect(left).toEqual([12 - 2, 12, 12 - 6, 12 - 3, 0]);
  });

  test.each([
    { date: '2026-08-01', remaining: 7 },
    { date: '2026-04-01', remaining: 7 - 2 },
  ])(
    'leaves $remaining of an opening balance of 7 on $date, whichever is entered first',
    async ({ date, remaining }) => {
      const { company, admin, employee, manager, leaveTypeId, balance } = await createTeam(server);
      const open = (employeeId) =>
        inCompany(server.services, company.id, (scope) =>
          setOpeningBalances(scope, [{ employeeId, leaveTypeId, days: 7 }], date),
        );
      await open(manager.id);
      await observe(admin);
      await open(employee.id);
      await open(employee.id);
      expect([await balance(), await balance(2026, manager.id)]).toMatchObject([{ remaining }, { remaining }]);
    },
  );

  test('lowers what a leaver is owed by those up to their last day', async () => {
    const { company, admin, employee, terminate } = await createTeam(server);
    await observe(admin);
    await terminate(employee.id, '2026-04-30');
    const owed = await inCompany(server.services, company.id, (scope) => unusedAnnualLeave(scope, [employee.id]));
    expect(owed.get(employee.id)).toBe(12 - 5);
  });

  test('takes nothing back from a leaver whose days were already paid out', async () => {
    const { company, admin, employee, terminate } = await createTeam(server);
    await terminate(employee.id, '2026-10-30');
    const payouts = [{ employeeId: employee.id, days: 12 }];
    await inCompany(server.services, company.id, (scope) => recordLeavePayouts(scope, payouts));
    await observe(admin);
    const owed = await inCompany(server.services, company.id, (scope) => unusedAnnualLeave(scope, [employee.id]));
    expect(owed.get(employee.id)).toBe(12);
  });

  test('is charged by each company of a transfer for its own months', async () => {
    const { company, admin, employee } = await createTeam(server);
    const sister = await company.createSister();
    await addAnnualLeave(sister.admin);
    await Promise.all([observe(admin), observe(sister.admin)]);
    const place = { toCompanyId: sister.id, toPositionId: sister.positionId, number: 'T1' };
    await admin.movements.transfer({ ...place, employeeId: employee.id, effectiveDate: '2026-04-01' });
    await server.runDailyJobs();
    const [{ id: employeeId }] = (await sister.admin.employees.list()).items;
    expect((await sister.admin.leave.balances({ employeeId }))[0]).toMatchObject({ used: 2, remaining: 12 - 5 - 2 });
  });
});
