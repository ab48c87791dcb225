import { ruleOn, type Law } from '../law';
import { exact, type BasisPoints, type Rupiah } from '../money';
import type { LocalDate } from '../time';

export type DaysPerWeek = 5 | 6;

export type WageWarning =
  | { code: 'underMinimumWage'; wage: Rupiah; minimumWage: Rupiah }
  | { code: 'baseSalaryTooSmall'; baseSalary: Rupiah; wage: Rupiah; leastShare: BasisPoints; source: string };

export interface WageFacts {
  baseSalary: Rupiah;
  /** Base salary plus fixed allowances. Variable allowances count toward neither test. */
  wage: Rupiah;
  minimumWage: Rupiah;
}

export function wageWarnings({ baseSalary, wage, minimumWage }: WageFacts, date: LocalDate, law: Law): WageWarning[] {
  const { value: leastShare, source } = ruleOn(law, 'baseSalaryShare', date);
  const warnings: WageWarning[] = [];
  if (wage < minimumWage) warnings.push({ code: 'underMinimumWage', wage, minimumWage });
  if (exact(baseSalary).isBelow(exact(wage).atRate(leastShare))) {
    warnings.push({ code: 'baseSalaryTooSmall', baseSalary, wage, leastShare, source });
  }
  return warnings;
}

/** The days that turn a daily wage into a monthly one and back. BPJS and severance have their own figures. */
export function workingDaysPerMonth(daysPerWeek: DaysPerWeek, date: LocalDate, law: Law): number {
  const { fiveDayWeek, sixDayWeek } = ruleOn(law, 'workingDaysPerMonth', date).value;
  return daysPerWeek === 5 ? fiveDayWeek : sixDayWeek;
}
