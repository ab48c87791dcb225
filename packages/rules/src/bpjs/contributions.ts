import { ruleOn, type Law, type SharedRates } from '../law';
import { exact, roundHalfUp, type BasisPoints, type Explained, type Rupiah } from '../money';
import type { LocalDate, Period } from '../time';
import type { BpjsProgramme, RiskClass } from '../worker';

export interface BpjsMonth {
  period: Period;
  /** Base salary plus fixed allowances for a whole month, however little of it was worked. */
  wage: Rupiah;
  /** The UMK, or else the UMP, where the person works. It is the floor for health alone. */
  minimumWage: Rupiah;
  riskClass: RiskClass;
  /** A fourth or later child, a parent or a parent-in-law. */
  extraHealthMembers: number;
}

export interface BpjsWorking {
  kind: 'bpjs';
  wage: Rupiah;
  /** The wage, after the programme's floor and cap. */
  base: Rupiah;
  /** Includes the rate for any extra members. */
  rate: BasisPoints;
  extraMembers?: number;
  source: string;
}

export interface BpjsContribution {
  employer: Explained<BpjsWorking>;
  employee: Explained<BpjsWorking>;
}

export function bpjsContribution(programme: BpjsProgramme, month: BpjsMonth, law: Law): BpjsContribution {
  const date = `${month.period}-01`;
  const { value: rates, source } = ratesOf(programme, month.riskClass, date, law);
  const base = baseOf(programme, month, date, law);
  const workingAt = (rate: BasisPoints): BpjsWorking => ({ kind: 'bpjs', wage: month.wage, base, rate, source });
  const extraMembers = programme === 'kesehatan' ? month.extraHealthMembers : 0;
  return {
    employer: charge(workingAt(rates.employerRate)),
    employee: charge(withExtraMembers(workingAt(rates.employeeRate), extraMembers, date, law)),
  };
}

// No regulation says how to round. We do it once for each programme and payer.
function charge(working: BpjsWorking): Explained<BpjsWorking> {
  return { amount: roundHalfUp(exact(working.base).atRate(working.rate)), working };
}

function withExtraMembers(own: BpjsWorking, extraMembers: number, date: LocalDate, law: Law): BpjsWorking {
  if (extraMembers === 0) return own;
  const { value: rateEach, source } = ruleOn(law, 'healthExtraMemberRate', date);
  return { ...own, rate: own.rate + extraMembers * rateEach, extraMembers, source: `${own.source}; ${source}` };
}

function ratesOf(
  programme: BpjsProgramme,
  riskClass: RiskClass,
  date: LocalDate,
  law: Law,
): { value: SharedRates; source: string } {
  switch (programme) {
    case 'kesehatan':
      return ruleOn(law, 'healthRates', date);
    case 'jht':
      return ruleOn(law, 'jhtRates', date);
    case 'jp':
      return ruleOn(law, 'jpRates', date);
    case 'jkk': {
      const { value, source } = ruleOn(law, 'jkkRates', date);
      return { value: { employerRate: value[riskClass], employeeRate: 0 }, source };
    }
    case 'jkm': {
      const { value, source } = ruleOn(law, 'jkmRate', date);
      return { value: { employerRate: value, employeeRate: 0 }, source };
    }
  }
}

function baseOf(programme: BpjsProgramme, { wage, minimumWage }: BpjsMonth, date: LocalDate, law: Law): Rupiah {
  if (programme === 'kesehatan') return Math.min(Math.max(wage, minimumWage), ruleOn(law, 'healthWageCap', date).value);
  if (programme === 'jp') return Math.min(wage, ruleOn(law, 'jpWageCap', date).value);
  return wage;
}
