import { ruleOn, type Law } from '../law';
import { exact, formatRate, formatRupiah, roundHalfUp, type BasisPoints, type Explained, type Rupiah } from '../money';
import type { Phrase } from '../text';
import type { LocalDate } from '../time';
import type { LeavingReason } from '../worker';

/** A benefit from a dana pensiun. BPJS's JHT and JP are never offset. */
export interface PensionFund {
  benefit: Rupiah;
  /** The part of the contributions that the employer paid. */
  employerShare: BasisPoints;
}

export interface PensionOffsetWorking extends PensionFund {
  kind: 'pensionOffset';
  severanceDue: Rupiah;
  source: string;
}

/** How much of the severance the fund already covers, or null where the law of the last day allows no offset. */
export function pensionOffset(
  { benefit, employerShare }: PensionFund,
  { severanceDue, reason, lastDay }: { severanceDue: Rupiah; reason: LeavingReason; lastDay: LocalDate },
  law: Law,
): Explained<PensionOffsetWorking> | null {
  const { value: scope, source } = ruleOn(law, 'pensionOffsetScope', lastDay);
  if (scope.retirementOnly && reason !== 'retirement') return null;
  return {
    amount: Math.min(severanceDue, roundHalfUp(exact(benefit).atRate(employerShare))),
    working: { kind: 'pensionOffset', benefit, employerShare, severanceDue, source },
  };
}

export function explainPensionOffset({ benefit, employerShare, severanceDue }: PensionOffsetWorking): Phrase[] {
  const share = formatRate(employerShare);
  const [fund, limit] = [formatRupiah(benefit), formatRupiah(severanceDue)];
  return [
    {
      id: `Bagian perusahaan ${share.id} × manfaat pensiun ${fund}, paling banyak ${limit}.`,
      en: `The employer's ${share.en} × a pension benefit of ${fund}, up to ${limit}.`,
    },
  ];
}
