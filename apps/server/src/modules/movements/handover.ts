import { NewMovement } from '@cloud-hr/contract/movements';
import { addDays, FOREVER, later } from '@cloud-hr/rules/time';
import { randomUUID } from 'node:crypto';
import { employedDuring, employeesOn, lockEmployee } from '#modules/employees';
import { findOne, type Scope } from '#pipeline';
import { auditMovement } from './history';
import { recordMovement } from './recording';
import { checkManager } from './settling';

/** Moves a leaver's direct reports to a colleague. If that is one of them, they step up under the leaver's own manager. */
export async function handOverReports(scope: Scope, leaverId: string, exitId: string, heirId: string): Promise<void> {
  const { endDate } = await lockEmployee(scope, leaverId);
  if (!endDate) return;
  const from = addDays(endDate, 1);
  await checkManager(scope, heirId, from);
  const staff = employeesOn(scope, from).select(['employees.id', 'managerId']);
  const staying = staff.where(employedDuring({ from, to: FOREVER }));
  const { managerId } = await findOne(staff.where('employees.id', '=', leaverId));
  const above = await staying.where('employees.id', '=', managerId).executeTakeFirst();

  for (const { id: employeeId } of await staying.where('managerId', '=', leaverId).execute()) {
    const report = await lockEmployee(scope, employeeId);
    const toManagerId = employeeId === heirId ? above?.id : heirId;
    const effectiveDate = later(from, report.joinDate);
    const movement = NewMovement.parse({
      employeeId,
      type: 'mutation',
      effectiveDate,
      toManagerId,
      clearsManager: !toManagerId,
    });
    const identity = { id: randomUUID(), requestId: null, causeId: exitId };
    auditMovement(scope, report, await recordMovement(scope, { employee: report, movement, identity }));
  }
}
