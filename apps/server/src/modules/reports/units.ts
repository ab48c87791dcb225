import type { UnitFigures } from '@cloud-hr/contract/reports';
import { indexBy } from '@cloud-hr/rules/lists';
import { addDays, rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findCompany } from '#modules/companies';
import { employedDuring, employeesOn } from '#modules/employees';
import type { Scope } from '#pipeline';

/** Cost stays with the unit that a payslip was locked in, wherever its person has moved since. */
export async function readUnits(scope: Scope, period: Period): Promise<UnitFigures[]> {
  const lastDay = rangeOfPeriod(period).to;
  const company = await findCompany(scope);
  const units = await scope.db.selectFrom('orgUnits').select(['id', 'name']).orderBy('name').execute();
  const stayers = await employeesOn(scope, lastDay)
    .select(['orgUnitId', sql<number>`count(*)`.as('total')])
    .where(employedDuring({ from: addDays(lastDay, 1), to: lastDay }))
    .groupBy('orgUnitId')
    .execute();
  const paid = await scope.db
    .selectFrom('lockedPayslips')
    .select(['orgUnitId', sql<number>`sum(employer_cost)`.as('total')])
    .where('runId', 'in', scope.db.selectFrom('payrollRuns').select('id').where('period', '=', period))
    .groupBy('orgUnitId')
    .execute();
  const [headcounts, costs] = [stayers, paid].map((rows) => indexBy(rows, ({ orgUnitId }) => orgUnitId));
  return units
    .map(({ id, name }) => ({
      companyName: company.name,
      name,
      headcount: headcounts?.get(id)?.total ?? 0,
      payrollCost: costs?.get(id)?.total ?? 0,
    }))
    .filter(({ headcount, payrollCost }) => headcount > 0 || payrollCost !== 0);
}
