import { ruleOn, type Law } from '../law';
import { HUNDRED_PERCENT, type BasisPoints } from '../money';
import type { LocalDate } from '../time';
import { startedMonths } from './service';

const payScales = { sickness: 'sicknessPay', maternity: 'maternityPay' } as const;

/** The absences whose pay steps down as they go on. */
export type LongAbsence = keyof typeof payScales;

/** The share of the wage owed for `date`, in an absence unbroken since `since`. */
export function absencePayRate(
  absence: LongAbsence,
  since: LocalDate,
  date: LocalDate,
  law: Law,
): { rate: BasisPoints; source: string } {
  const { value: steps, source } = ruleOn(law, payScales[absence], date);
  const month = startedMonths({ from: since, to: date });
  return { rate: steps.findLast((step) => step.fromMonth <= month)?.rate ?? HUNDRED_PERCENT, source };
}
