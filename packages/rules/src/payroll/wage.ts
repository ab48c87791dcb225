import { workingDaysPerMonth } from '../employment';
import { ruleOn } from '../law';
import { sumBy } from '../lists';
import type { Rupiah } from '../money';
import { covers, type LocalDate } from '../time';
import type { WageClass } from './components';
import { componentOf, type SlipContext } from './context';

/** BPJS and severance each count their own number of daily wages to a month. */
type DaysTable = 'bpjsDaysPerMonth' | 'severanceDaysPerMonth';

type WageTerms = Pick<SlipContext, 'run' | 'employee' | 'law'>;

/** Base pay plus fixed allowances for a whole month, by the terms of one date. */
export function wageOn(slip: WageTerms, date: LocalDate, daysTable?: DaysTable): Rupiah {
  return basePayOn(slip, date, daysTable) + fixedEarningsOn(slip, date, 'fixedAllowance');
}

export function basePayOn(slip: WageTerms, date: LocalDate, daysTable?: DaysTable): Rupiah {
  const salary = slip.employee.salary.find((terms) => covers(terms, date))?.amount ?? 0;
  return salary * paymentsPerMonth(slip, date, daysTable) + fixedEarningsOn(slip, date, 'base');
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
