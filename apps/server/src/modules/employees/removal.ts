import { employeeLabels, employees, hiringRefusals } from '@cloud-hr/contract/employees';
import pg from 'pg';
import { checkHrAdminRemains, dropMember, relinkMember } from '#modules/companies';
import { discardFiles } from '#modules/files';
import { audit, implement, type Scope } from '#pipeline';
import { documentsOf } from './documents';
import { employeeDeleting } from './events';
import { lockEmployee } from './people';

const INTEGRITY_VIOLATION = '23';

/** Set-up goes with the employee. The database refuses to lose evidence, such as locked payslips and clock records. */
export async function removeEmployee(scope: Scope, id: string): Promise<void> {
  const { db, today } = scope;
  const { personId, fullName, number, endDate } = await lockEmployee(scope, id);
  const documents = await documentsOf(scope, id);
  const earlier = await db
    .selectFrom('employees')
    .select('id')
    .where('personId', '=', personId)
    .where('id', '<>', id)
    .orderBy('joinDate', 'desc')
    .executeTakeFirst();

  // A leaver's roles only sleep, and would wake with no employment to hold them.
  if (!earlier && endDate && endDate < today) await dropMember(scope, id);
  else await relinkMember(scope, id, earlier?.id ?? null);
  await employeeDeleting.emit(scope, { employeeId: id });
  try {
    await db.deleteFrom('employees').where('id', '=', id).execute();
  } catch (error) {
    throw error instanceof pg.DatabaseError && error.code?.startsWith(INTEGRITY_VIOLATION)
      ? hiringRefusals.hasRecords()
      : error;
  }
  await discardFiles(
    scope,
    documents.map(({ fileId }) => fileId),
  );
  await checkHrAdminRemains(scope);
  audit(scope, { subject: fullName, changes: [{ field: employeeLabels.number, from: number, to: null }] });
}

export const removalHandlers = implement(employees, {
  async delete(scope, { id }) {
    const { previousCompanyId, leavingReason } = await lockEmployee(scope, id);
    const wasTransferred =
      leavingReason === 'groupTransfer' || (previousCompanyId ?? scope.companyId) !== scope.companyId;
    const rehire = await scope.db
      .selectFrom('employees')
      .select('id')
      .where('previousEmployeeId', '=', id)
      .executeTakeFirst();
    if (wasTransferred || rehire) throw hiringRefusals.isLinked();
    await removeEmployee(scope, id);
  },
});
