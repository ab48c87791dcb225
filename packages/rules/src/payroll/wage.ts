import { workingDaysPerMonth } from '../employment';
import { ruleOn } from '../law';
import { sumBy } from '../lists';
import type { Rupiah } from '../money';
import { covers, type LocalDate } from '../time';
import type { PayComponent, WageClass } from './components';
import { componentOf, type SlipContext } from './context';
import { standardComponents, type ComponentId } from './standard-components';

/** BPJS and severance each count their own number of daily wages to a month. */
type DaysTable = 'bpjsDaysPerMonth' | 'severanceDaysPerMonth';

type WageTerms = Pick<SlipContext, 'run' | 'employee' | 'law'>;

/** Base pay plus fixed allowances for a whole month, by the terms of one date. */
export function wageOn(slip: WageTerms, date: LocalDate, daysTable?: DaysTable): Rupiah {
  return basePayOn(slip, date, daysTable) + fixedEarningsOn(slip, date, 'fixedAllowance');
}

export function basePayOn(slip: WageTerms, date: LocalDate, daysTable?: DaysTable): Rupiah {
  return salaryOn(slip, date) * paymentsPerMonth(slip, date, daysTable) + fixedEarningsOn(slip, date, 'base');
}

/** For a month or for a day, by the pay basis. */
export function salaryOn({ employee }: WageTerms, date: LocalDate): Rupiah {
  return employee.salary.find((terms) => covers(terms, date))?.amount ?? 0;
}

function paymentsPerMonth({ employee, law }: WageTerms, date: LocalDate, daysTable?: DaysTable): number {
  if (employee.payBasis === 'monthly') return 1;
  return daysTable ? ruleOn(law, daysTable, date).value : workingDaysPerMonth(employee.schedule.daysPerWeek, date, law);
}

function fixedEarningsOn(slip: WageTerms, date: LocalDate, wanted: WageClass): Rupiah {
  return sumBy(slip.employee.recurring, (terms) => {
    const { source, wageClass, nonCash } = componentOf(slip, terms.componentId);
    return wageClass === wanted && source === 'fixed' && !nonCash && covers(terms, date) ? terms.amount : 0;
  });
}

/** The components that make up the wage paid for a month: base pay and fixed allowances, less salary never earned. */
export function wageComponentIds({ components }: SlipContext['run']): ComponentId[] {
  const isPartOfWage = ({ kind, wageClass, taxLine, nonCash }: PayComponent) =>
    kind === 'deduction' ? taxLine === 'salary' : !nonCash && (wageClass === 'base' || wageClass === 'fixedAllowance');
  return Object.entries({ ...standardComponents, ...components }).flatMap(([id, own]) =>
    isPartOfWage(own) ? [id] : [],
  );
}
