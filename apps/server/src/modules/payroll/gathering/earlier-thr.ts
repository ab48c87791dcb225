import { groupBy } from '@cloud-hr/rules/lists';
import { inSisterCompany, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

interface PaidThr {
  employeeId: string;
  thrYear: number | null;
}

async function readThrOf(scope: Scope, year: number, ids: readonly string[]): Promise<PaidThr[]> {
  const here = await scope.db
    .selectFrom('lockedPayslips')
    .select(['employeeId', 'thrYear'])
    .where(isAnyOf('employeeId', ids))
    .where('thrYear', '>=', year)
    .execute();
  return [...here, ...(await readEarlierThr(scope, year, ids))];
}

/**
 * THR for this year or later that was paid before a transfer or rehire with unbroken service, and so is not owed again
 * (Permenaker 6/2016 Pasal 8). It enters other companies, so nothing else may use the transaction meanwhile.
 */
export async function readEarlierThr(scope: Scope, year: number, among?: readonly string[]): Promise<PaidThr[]> {
  const arrivals = await scope.db
    .selectFrom('employees')
    .select(['id', 'previousEmployeeId', 'previousCompanyId'])
    .where('previousEmployeeId', 'is not', null)
    .where('joinDate', '>=', `${year - 1}-01-01`)
    .whereRef('serviceDate', '<', 'joinDate')
    .$call((all) => (among ? all.where(isAnyOf('id', among)) : all))
    .execute();
  const paid: PaidThr[] = [];
  for (const [companyId, people] of groupBy(arrivals, (person) => person.previousCompanyId ?? scope.companyId)) {
    const idsThere = people.flatMap((person) => person.previousEmployeeId ?? []);
    const paidThere = await inSisterCompany(scope, companyId, (there) => readThrOf(there, year, idsThere));
    const byIdThere = groupBy(paidThere, ({ employeeId }): string | null => employeeId);
    for (const { id, previousEmployeeId } of people)
      for (const { thrYear } of byIdThere.get(previousEmployeeId) ?? []) paid.push({ employeeId: id, thrYear });
  }
  return paid;
}
