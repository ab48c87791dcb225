import { userRefusals } from '@cloud-hr/contract/companies';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { takeTurn } from '#platform/database';

/**
 * Call after a write that takes a role away or ends an employment. An admin whose last day is set does not count.
 * Such writes take turns here, so the second of two sees what the first committed.
 */
export async function checkHrAdminRemains({ db, companyId }: Scope): Promise<void> {
  await takeTurn(db, 'hrAdmins', companyId);
  const remaining = await db
    .selectFrom('memberships')
    .leftJoin('employees', 'employees.id', 'memberships.employeeId')
    .select('memberships.id')
    .where(sql<boolean>`'hrAdmin' = any(roles)`)
    .where('employees.endDate', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (!remaining) throw userRefusals.lastHrAdmin();
}
