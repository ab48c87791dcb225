import { findRule, type Law } from '../law';
import type { Explained, Rupiah } from '../money';
import type { Period } from '../time';
import { taxedDays } from './monthly';
import { lawDateOf } from './terms';
import type { Recipient, TaxablePay, TaxInput } from './types';
import type { DtpWorking } from './working';

export interface DtpCandidate {
  period: Period;
  recipient: Pick<Recipient, 'treatment' | 'hasTaxId'>;
  /** Fixed, regular contractual pay in January, or in the first month of work. Later raises do not count. */
  fixedPay: Rupiah;
  /** The month's pay, on which a non-permanent worker is tested. */
  pay: Pick<TaxablePay, 'gross' | 'daysWorked'>;
}

/** The worker's side of the test (PMK 105/2025 Pasal 4). The company's side is a setting. */
export function qualifiesForDtp({ period, recipient, fixedPay, pay }: DtpCandidate, law: Law): boolean {
  const limits = findRule(law, 'dtpLimits', lawDateOf(period))?.value;
  if (!limits || !recipient.hasTaxId) return false;
  switch (recipient.treatment) {
    case 'permanent':
      return fixedPay <= limits.perMonth;
    case 'nonPermanentMonthly':
      return pay.gross <= limits.perMonth;
    case 'nonPermanentDaily':
      return pay.gross <= limits.perDay * taxedDays(pay.daysWorked);
    default:
      return false;
  }
}

/** This run's share of the tax that the government bears, given the tax on the whole month. */
export function dtpOfRun(monthTax: Rupiah, input: TaxInput, law: Law): Explained<DtpWorking> | null {
  const total = dtpOfMonth(monthTax, input);
  const alreadyGiven = input.earlierRuns.dtp;
  if (total === alreadyGiven) return null;
  const source = findRule(law, 'dtpLimits', lawDateOf(input.period))?.source ?? 'PMK 105/2025 Pasal 5';
  return { amount: total - alreadyGiven, working: { kind: 'tax.dtp', total, alreadyGiven, source } };
}

function dtpOfMonth(monthTax: Rupiah, { recipient, borneByGovernment, earlierMonths }: TaxInput): Rupiah {
  if (monthTax >= 0) return borneByGovernment && recipient.treatment !== 'formerEmployee' ? monthTax : 0;
  // Only the excess beyond the DTP already given is refunded (PMK 72/2025 Lampiran B example 8).
  const refund = Math.max(0, -monthTax - earlierMonths.dtp);
  return monthTax + refund;
}
