import { ruleOn, type Law, type PkwtLimits } from '../law';
import { keysOf } from '../lists';
import { exact, formatRupiah, roundHalfUp, type Explained, type Rupiah } from '../money';
import { plural, type Phrase } from '../text';
import { formatDateRange, type DateRange } from '../time';
import { completedMonths, startedMonths } from './service';

export interface PkwtCompensationWorking {
  kind: 'pkwtCompensation';
  term: DateRange;
  months: number;
  monthsPerWage: number;
  wage: Rupiah;
  source: string;
}

export interface PkwtBreach {
  limit: keyof PkwtLimits;
  allowed: number;
  actual: number;
  source: string;
}

/** Owed at the end of each term, extended or not, and never capped. `term` ends on the last day really served. */
export function pkwtCompensation(wage: Rupiah, term: DateRange, law: Law): Explained<PkwtCompensationWorking> {
  const { value: monthsPerWage, source } = ruleOn(law, 'pkwtCompensationMonths', term.to);
  const months = completedMonths(term);
  return {
    amount: roundHalfUp(exact(wage).times(months).dividedBy(monthsPerWage)),
    working: { kind: 'pkwtCompensation', term, months, monthsPerWage, wage, source },
  };
}

export function explainPkwtCompensation({ term, months, monthsPerWage, wage }: PkwtCompensationWorking): Phrase[] {
  const share = `/ ${monthsPerWage} × ${formatRupiah(wage)}`;
  return [{ id: `${months} bulan ${share}`, en: `${plural(months, 'month')} ${share}` }, formatDateRange(term)];
}

/** UU 27/2026 is silent on running contracts, so we test a term by the law of its first day. */
export function pkwtBreaches(term: DateRange, earlierTerms: readonly DateRange[], law: Law): PkwtBreach[] {
  const { value: limits, source } = ruleOn(law, 'pkwtLimits', term.from);
  const [firstTerm] = earlierTerms;
  const measured: Record<keyof PkwtLimits, number> = {
    firstTermMonths: firstTerm ? 0 : startedMonths(term),
    extensions: earlierTerms.length,
    extensionMonths: firstTerm ? startedMonths(term) : 0,
    totalMonths: startedMonths({ from: (firstTerm ?? term).from, to: term.to }),
  };
  return keysOf(measured).flatMap((limit) => {
    const [allowed, actual] = [limits[limit], measured[limit]];
    return allowed !== null && actual > allowed ? [{ limit, allowed, actual, source }] : [];
  });
}

export function explainPkwtBreach({ limit, allowed, actual, source }: PkwtBreach): Phrase {
  const facts: Record<keyof PkwtLimits, Phrase> = {
    firstTermMonths: { id: `Kontrak pertama ini ${actual} bulan`, en: `This first term runs ${actual} months` },
    extensions: { id: `Ini perpanjangan ke-${actual}`, en: `This is extension number ${actual}` },
    extensionMonths: { id: `Perpanjangan ini ${actual} bulan`, en: `This extension runs ${actual} months` },
    totalMonths: {
      id: `Seluruh masa kontrak menjadi ${actual} bulan`,
      en: `The terms come to ${actual} months in all`,
    },
  };
  return {
    id: `${facts[limit].id}, sedangkan batasnya ${allowed} ${limit === 'extensions' ? 'kali' : 'bulan'} (${source}).`,
    en: `${facts[limit].en}, and the limit is ${allowed} (${source}).`,
  };
}
