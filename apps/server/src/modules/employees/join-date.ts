import { earlier, type LocalDate } from '@cloud-hr/rules/time';
import type { Scope } from '#pipeline';
import { checkDates } from './checks';
import { termsOf } from './contracts';
import type { EmployeeRecord } from './tables';

/** Corrects a join date, and with it the service date and the first contract term that started on the same day. */
export async function moveJoinDate(scope: Scope, employee: EmployeeRecord, joinDate: LocalDate): Promise<void> {
  const { db } = scope;
  const serviceDate = employee.serviceDate === employee.joinDate ? joinDate : earlier(employee.serviceDate, joinDate);
  const firstTerm = (await termsOf(scope, employee.id)).find(
    ({ startDate }) => startDate === employee.joinDate || startDate < joinDate,
  );
  checkDates({ ...employee, joinDate, serviceDate, contractEnd: firstTerm?.endDate });

  await db
    .updateTable('employees')
    .set({ joinDate, serviceDate, revision: employee.revision + 1 })
    .where('id', '=', employee.id)
    .execute();
  if (firstTerm)
    await db.updateTable('contracts').set({ startDate: joinDate }).where('id', '=', firstTerm.id).execute();
}
