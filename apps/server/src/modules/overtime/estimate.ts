import { workingDaysPerMonth, type DaysPerWeek } from '@cloud-hr/rules/employment';
import type { Law } from '@cloud-hr/rules/law';
import { sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { overtimePay, type OvertimeDay } from '@cloud-hr/rules/overtime';
import type { WageClass } from '@cloud-hr/rules/payroll';
import { covers, type LocalDate, type Minutes } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { readComponents, readRecurringAmounts } from '#modules/compensation';
import { employeesOn, visibleTo } from '#modules/employees';
import { findOne, type Scope } from '#pipeline';

export function findPayee(scope: Scope, employeeId: string, date: LocalDate) {
  const isPaid = sql<boolean>`not overtime_exempt and worker_type <> 'nonEmployee'`.as('isPaid');
  const isPayVisible = visibleTo(scope, 'personal', 'employees.id').as('isPayVisible');
  return findOne(
    employeesOn(scope, date)
      .select(['employees.id', 'baseSalary', 'payBasis', isPaid, isPayVisible])
      .where('employees.id', '=', employeeId),
  );
}

/** What these minutes add to the day's overtime pay. Allowances that depend on attendance are not known yet. */
export async function estimatePay(
  scope: Scope,
  payee: Awaited<ReturnType<typeof findPayee>>,
  {
    date,
    kind,
    minutes,
    minutesBefore,
    daysPerWeek,
  }: OvertimeDay & { minutesBefore: Minutes; daysPerWeek: DaysPerWeek },
  law: Law,
): Promise<Rupiah> {
  const components = await readComponents(scope);
  const amounts = (await readRecurringAmounts(scope, { from: date, to: date }, [payee.id])).get(payee.id) ?? [];
  const monthly = (wageClass: WageClass) =>
    sumBy(amounts, (row) => {
      const component = components[row.componentId];
      return covers(row, date) &&
        component?.source === 'fixed' &&
        component.wageClass === wageClass &&
        !component.nonCash
        ? row.amount
        : 0;
    });
  const base = payee.baseSalary * (payee.payBasis === 'daily' ? workingDaysPerMonth(daysPerWeek, date, law) : 1);
  const wages = {
    daysPerWeek,
    wageOn: () => base + monthly('base') + monthly('fixedAllowance'),
    variableAllowances: monthly('variableAllowance'),
  };
  const payFor = (worked: Minutes) => overtimePay({ ...wages, days: [{ date, kind, minutes: worked }] }, law).amount;
  return payFor(minutesBefore + minutes) - payFor(minutesBefore);
}
