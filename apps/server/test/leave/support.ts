import { addAnnualLeave, approve, createTeam } from '../requests/support';

export const carryOver = { maxDays: 5, usableThroughMonth: 3 };

export async function editType(admin, id, changes) {
  const type = (await admin.leave.listTypes()).find((other) => other.id === id);
  await admin.leave.updateType({ ...type, ...changes, quota: { ...type.quota, ...changes.quota } });
}

export async function transferring(server, effectiveDate) {
  const team = await createTeam(server, { carryOver });
  const sister = await team.company.createSister();
  const { id: leaveTypeId } = await addAnnualLeave(sister.admin);
  await approve(team.manager, await team.askLeave('2026-10-05', '2026-10-09'));
  const pending = await team.askLeave('2026-10-12');
  await team.admin.movements.transfer({
    employeeId: team.employee.id,
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    number: 'T1',
    effectiveDate,
  });
  const [{ id: employeeId }] = (await sister.admin.employees.list()).items;
  return {
    ...team,
    pending,
    there: async (year) => (await sister.admin.leave.balances({ employeeId, year }))[0].remaining,
    takeThere: (from, to) => sister.admin.leave.request({ employeeId, leaveTypeId, from, to }),
  };
}
