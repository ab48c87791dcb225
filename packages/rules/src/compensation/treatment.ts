import type { NaturaLimits } from '../law';
import { wageClasses, type ownComponentSources, type PayComponent, type WageClass } from '../payroll/components';
import type { Phrase } from '../text';

export const naturaLimitLabels: Record<keyof NaturaLimits, Phrase> = {
  mealVouchersPerMonth: { id: 'Kupon makan, per bulan', en: 'Meal vouchers, a month' },
  housingPerMonth: { id: 'Tempat tinggal, per bulan', en: 'Housing, a month' },
  giftsPerYear: { id: 'Bingkisan, per tahun', en: 'Gifts, a year' },
  sportPerYear: { id: 'Olahraga, per tahun', en: 'Sport, a year' },
};

type Nature = Pick<PayComponent, 'kind'> & { source: (typeof ownComponentSources)[number] };

/** The usual one comes first. Only what is paid regardless of attendance is wage (PP 36/2021 Pasal 7). */
export function wageClassesFor({ kind, source }: Nature): [WageClass, ...WageClass[]] {
  if (kind === 'deduction') return ['nonWage'];
  if (source === 'fixed') return ['fixedAllowance', ...wageClasses.filter((other) => other !== 'fixedAllowance')];
  return source === 'attendance' ? ['variableAllowance', 'nonWage'] : ['nonWage', 'variableAllowance'];
}

/** Fills in what was not chosen, and drops what does not apply to the component's kind. */
export function treatmentOf(
  chosen: Nature & Partial<PayComponent> & { taxable?: boolean },
): Nature & Required<PayComponent> {
  const { kind, source, taxable = true } = chosen;
  const isEarning = kind === 'earning';
  const { taxLine = isEarning && taxable ? 'otherAllowances' : null } = chosen;
  const nonCash = isEarning && Boolean(chosen.nonCash);
  return {
    kind,
    source,
    taxLine,
    nonCash,
    wageClass: nonCash ? 'nonWage' : (chosen.wageClass ?? wageClassesFor(chosen)[0]),
    naturaLimit: taxLine === 'natura' ? (chosen.naturaLimit ?? null) : null,
    capped: !isEarning && Boolean(chosen.capped),
  };
}
