import { completedYears } from '../employment';
import { ruleOn, type Law } from '../law';
import {
  exact,
  formatDecimal,
  formatRupiah,
  HUNDRED_PERCENT,
  roundHalfUp,
  type BasisPoints,
  type Explained,
  type Rupiah,
} from '../money';
import { plural, type Phrase } from '../text';
import type { DateRange } from '../time';
import { leavingReasonLabels, type LeavingReason } from '../worker';

export interface Termination {
  reason: LeavingReason;
  /** Its last day picks the law. */
  service: DateRange;
  /** Base salary plus fixed allowances for a month. */
  wage: Rupiah;
  /** What the company's rules give; zero if they set nothing. */
  companyUangPisah: Rupiah;
}

export interface ServiceScaleWorking {
  kind: 'serviceScale';
  reason: LeavingReason;
  years: number;
  months: number;
  rate: BasisPoints;
  wage: Rupiah;
  source: string;
}

export interface UangPisahWorking {
  kind: 'uangPisah';
  companyAmount: Rupiah;
  floor: Rupiah;
  source: string;
}

export interface SeverancePay {
  pesangon: Explained<ServiceScaleWorking>;
  upmk: Explained<ServiceScaleWorking>;
  uangPisah: Explained<UangPisahWorking> | null;
}

/** The legal minimum before tax, or null where the law has no figure for the reason and the parties must agree one. */
export function severancePay(termination: Termination, law: Law): SeverancePay | null {
  const { reason, service, wage } = termination;
  const act = ruleOn(law, 'severanceByReason', service.to);
  const terms = act.value[reason];
  if (!terms) return null;

  const years = completedYears(service);
  const source = `${act.source} Pasal ${terms.pasal}`;
  const onScale = (scale: 'pesangonScale' | 'upmkScale', rate: BasisPoints): Explained<ServiceScaleWorking> => {
    const months =
      ruleOn(law, scale, service.to)
        .value.filter((step) => step.fromYears <= years)
        .at(-1)?.months ?? 0;
    return {
      amount: roundHalfUp(exact(wage).times(months).atRate(rate)),
      working: { kind: 'serviceScale', reason, years, months, rate, wage, source },
    };
  };
  return {
    pesangon: onScale('pesangonScale', terms.pesangonRate),
    upmk: onScale('upmkScale', terms.upmkRate),
    uangPisah: terms.uangPisah ? uangPisah(termination, law) : null,
  };
}

// UU 27/2026 Pasal 233(3) preserves only better company amounts, so we read its figure as a floor.
function uangPisah({ service, wage, companyUangPisah }: Termination, law: Law): Explained<UangPisahWorking> {
  const { value: months, source } = ruleOn(law, 'uangPisahFloor', service.to);
  const floor = wage * months;
  return {
    amount: Math.max(companyUangPisah, floor),
    working: { kind: 'uangPisah', companyAmount: companyUangPisah, floor, source },
  };
}

export function explainServiceScale({ reason, years, months, rate, wage }: ServiceScaleWorking): Phrase[] {
  const multiplier = formatDecimal(rate / HUNDRED_PERCENT);
  const ground = leavingReasonLabels[reason];
  return [
    {
      id: `${multiplier.id} × ${months} bulan × ${formatRupiah(wage)}`,
      en: `${multiplier.en} × ${plural(months, 'month')} × ${formatRupiah(wage)}`,
    },
    {
      id: `Masa kerja ${years} tahun penuh. Alasan: ${ground.id}.`,
      en: `${plural(years, 'full year')} of service. Reason: ${ground.en}.`,
    },
  ];
}

export function explainUangPisah({ companyAmount, floor }: UangPisahWorking): Phrase[] {
  const [company, legal] = [formatRupiah(companyAmount), formatRupiah(floor)];
  return [
    {
      id: `Yang lebih besar antara ketentuan perusahaan (${company}) dan batas terendah undang-undang (${legal}).`,
      en: `The greater of the company's amount (${company}) and the legal minimum (${legal}).`,
    },
  ];
}
