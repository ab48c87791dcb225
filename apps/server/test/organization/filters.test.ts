import { expect, test } from 'vitest';
import { addAnnualLeave } from '../requests/support';
import { createCompany, setUpServer, TODAY } from '../support';

const server = setUpServer();

test("a unit's filter takes in the units below it, and no others, in every list of people", async () => {
  const { admin, hire } = await createCompany(server);
  const { id: orgUnitId } = await admin.organization.createUnit({ name: 'Logistik' });
  const warehouse = await admin.organization.createUnit({ name: 'Gudang', parentId: orgUnitId });
  const storeman = await admin.organization.createPosition({ title: 'Staf Gudang', grade: 2, orgUnitId: warehouse.id });
  const { id: leaveTypeId } = await addAnnualLeave(admin);
  const today = { from: TODAY, to: TODAY };
  for (const employeeId of [await hire(), await hire({ fullName: 'Joko', positionId: storeman.id })])
    await admin.leave.request({ employeeId, leaveTypeId, ...today });

  const pages = {
    employees: await admin.employees.list({ orgUnitId }),
    roster: await admin.calendar.listRoster({ orgUnitId, ...today }),
    attendance: await admin.attendance.listTeamDay({ orgUnitId, date: TODAY }),
    balances: await admin.leave.listBalances({ orgUnitId, leaveTypeId, year: 2026 }),
    away: await admin.leave.listAway({ orgUnitId, ...today }),
    gaps: await admin.development.listGaps({ orgUnitId }),
  };
  for (const [list, { items }] of Object.entries(pages))
    expect(
      items.map((row) => (row.employee ?? row).fullName),
      list,
    ).toEqual(['Joko']);
});
