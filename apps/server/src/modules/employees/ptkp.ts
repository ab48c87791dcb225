import { refusals } from '@cloud-hr/contract/core';
import { employeeLabels, employees, profileRefusals } from '@cloud-hr/contract/employees';
import { formatPtkp, type PtkpStatus } from '@cloud-hr/rules/taxpayer';
import { joinWordings } from '@cloud-hr/rules/text';
import { audit, changesBetween, implement, type Scope } from '#pipeline';
import { confidential } from './audited';
import { employeesChanged, profilesEdited } from './events';
import { lockEmployee } from './people';

export function ptkpYearsOf({ db }: Scope, employeeId: string) {
  return db
    .selectFrom('ptkpStatuses')
    .select(['fromYear', 'status'])
    .where('employeeId', '=', employeeId)
    .orderBy('fromYear', 'desc')
    .execute();
}

export function ptkpChanges(fromYear: number, before: PtkpStatus | null, status: PtkpStatus | null) {
  const field = confidential(joinWordings([employeeLabels.ptkpStatus, String(fromYear)], ' '), formatPtkp);
  return changesBetween({ status: before }, { status }, { status: field });
}

/** A null status removes the year's entry, so that the one before it runs on. */
async function changePtkp(
  scope: Scope,
  employeeId: string,
  fromYear: number,
  status: PtkpStatus | null,
): Promise<void> {
  const { db, now } = scope;
  const employee = await lockEmployee(scope, employeeId);
  const years = await ptkpYearsOf(scope, employeeId);
  const before = years.find((year) => year.fromYear === fromYear)?.status ?? null;
  if (!status && !before) throw refusals.notFound();
  if (!status && years.length === 1) throw profileRefusals.onlyPtkp();

  await db.deleteFrom('ptkpStatuses').where('employeeId', '=', employeeId).where('fromYear', '=', fromYear).execute();
  if (status) await db.insertInto('ptkpStatuses').values({ employeeId, fromYear, status }).execute();
  await db.updateTable('employees').set({ updatedAt: now }).where('id', '=', employeeId).execute();

  audit(scope, { subject: employee.fullName, employeeId, changes: ptkpChanges(fromYear, before, status) });
  await profilesEdited.emit(scope, [{ before: employee, after: employee, ptkpYear: fromYear }]);
  await employeesChanged.emit(scope, { employeeIds: [employeeId] });
}

export const ptkpHandlers = implement(employees, {
  setPtkp: (scope, { id, fromYear, status }) => changePtkp(scope, id, fromYear, status),
  deletePtkp: (scope, { id, fromYear }) => changePtkp(scope, id, fromYear, null),
});
