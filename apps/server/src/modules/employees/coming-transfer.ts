import { movements } from '@cloud-hr/contract/movements';
import { findOne, inSisterCompany, writeAudit, type Scope } from '#pipeline';
import type { EmployeeRecord } from './tables';

export type Leaving = Pick<EmployeeRecord, 'id' | 'leavingReason' | 'endDate'>;

export const isAboutToTransfer = ({ today }: Scope, { leavingReason, endDate }: Leaving): boolean =>
  leavingReason === 'groupTransfer' && endDate !== null && endDate >= today;

/**
 * The new employment is a copy from when the transfer was recorded. Until its day, `work` keeps it current, and is
 * audited there under the actor's name. For anyone else this does nothing.
 */
export async function inComingEmployment(
  scope: Scope,
  employee: Leaving,
  work: (there: Scope, employeeId: string) => Promise<void>,
): Promise<void> {
  if (!isAboutToTransfer(scope, employee)) return;
  const { id, companyId } = await findOne(
    scope.db
      .selectFrom('movements')
      .select(['otherEmployeeId as id', 'otherCompanyId as companyId'])
      .where(({ and }) => and({ employeeId: employee.id, leavingReason: 'groupTransfer' }))
      .$narrowType<{ id: string; companyId: string }>(),
  );
  await inSisterCompany(scope, companyId, async (sister) => {
    const there = { ...sister, actor: { ...sister.actor, id: scope.actor.id, name: scope.actor.name } };
    await work(there, id);
    if (there.auditNotes.length > 0) await writeAudit(there, movements.transfer.name);
  });
}
