import { openingRefusals } from '@cloud-hr/contract/compensation';
import { unique } from '@cloud-hr/rules/lists';
import type { Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { openingMonthsChanged } from '#modules/compensation';
import { paysSalaryOf, takePayrollTurn } from '#modules/payroll';
import { isAnyOf } from '#platform/database';

/** A month that had both a payslip and opening figures would count twice in the year. */
export const refuseMonthsPaidHere = openingMonthsChanged.listen(async (scope, { months }) => {
  await takePayrollTurn(scope);
  const { rows } = await sql<{ name: string; period: Period }>`
    select paid.* from opening_months opening, lateral (
      select payee ->> 'fullName' as name, period from locked_payslips
      where employee_id = opening.employee_id and ${paysSalaryOf(sql`opening.period`)} limit 1
    ) paid
    where ${isAnyOf('opening.employeeId', unique(months.map((month) => month.employeeId)))}
    order by paid.period limit 1`.execute(scope.db);
  if (rows[0]) throw openingRefusals.paidHere(rows[0]);
});
