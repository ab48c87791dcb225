import { ruleOn, type Law } from '../law';
import { HUNDRED_PERCENT, type BasisPoints } from '../money';
import type { LocalDate } from '../time';
import { startedMonths } from './service';

const payScales = { unpaid: 'unpaidAbsencePay', sickness: 'sicknessPay', maternity: 'maternityPay' } as const;

/** The absences that may pay less than in full. Sickness and maternity step down as they go on. */
export type AbsenceKind = keyof typeof payScales;

/** The share of the wage owed for `date`, in an absence unbroken since `since`. */
export function absencePayRate(
  absence: AbsenceKind,
  since: LocalDate,
  date: LocalDate,
  law: Law,
): { rate: BasisPoints; source: string } {
  const { value: steps, source } = ruleOn(law, payScales[absence], date);
  const month = startedMonths({ from: since, to: date });
  return { rate: steps.filter((step) => step.fromMonth <= month).at(-1)?.rate ?? HUNDRED_PERCENT, source };
}
