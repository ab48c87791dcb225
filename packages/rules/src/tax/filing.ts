import { HUNDRED_PERCENT, type BasisPoints } from '../money';
import { hasAnnualSlip, taxTreatmentLabels, type TaxTreatment } from '../taxpayer';
import type { Phrase } from '../text';
import { topRate } from './bands';
import type { LumpSumKind, LumpSumWorking, MonthWorking } from './working';

/** Kode objek pajak, as in the tax office's Coretax converters. */
export const taxObjectLabels = {
  '21-100-01': { id: 'Pegawai tetap', en: 'Permanent employee' },
  '21-100-02': { id: 'Uang pensiun berkala', en: 'Periodic pension' },
  '21-100-10': taxTreatmentLabels.commissionerIrregular,
  '21-100-11': taxTreatmentLabels.formerEmployee,
  '21-100-12': taxTreatmentLabels.pensionWithdrawal,
  '21-100-17': { id: 'Peserta kegiatan lainnya', en: 'Participant in another activity' },
  '21-100-20': { id: 'Bukan pegawai, pemberi jasa', en: 'Non-employee providing a service' },
  '21-100-24': { id: 'Pegawai tidak tetap, dalam batas TER harian', en: 'Casual worker, within the daily TER' },
  '21-100-25': {
    id: 'Pesangon atau manfaat pensiun mulai tahun ketiga',
    en: 'Severance or pension benefit from the third year',
  },
  '21-100-30': { id: 'Pegawai tidak tetap, di atas batas TER harian', en: 'Casual worker, above the daily TER' },
  '21-100-35': taxTreatmentLabels.nonPermanentMonthly,
  '21-401-01': { id: 'Uang pesangon yang dibayarkan sekaligus', en: 'Severance paid as a lump sum' },
  '21-401-02': { id: 'Manfaat pensiun, THT, atau JHT sekaligus', en: 'Pension benefit, THT or JHT as a lump sum' },
  '27-100-99': taxTreatmentLabels.nonResident,
} satisfies Record<string, Phrase>;

export type TaxObjectCode = keyof typeof taxObjectLabels;

/** How a payment is reported to Coretax. */
export interface Filing {
  form: 'BPMP' | 'BPA1' | 'BP21' | 'BP26';
  objectCode: TaxObjectCode;
  /** The share of gross that is taxed. */
  deemed: BasisPoints;
  /** The TER, or the highest slice reached: never the average rate. */
  rate: BasisPoints;
  /** A final tax cannot be credited in the recipient's own return. */
  final: boolean;
}

const objectCodes: Record<TaxTreatment | LumpSumKind, TaxObjectCode> = {
  permanent: '21-100-01',
  pensioner: '21-100-02',
  commissionerIrregular: '21-100-10',
  formerEmployee: '21-100-11',
  pensionWithdrawal: '21-100-12',
  activityParticipant: '21-100-17',
  nonEmployee: '21-100-20',
  nonPermanentDaily: '21-100-24',
  nonPermanentMonthly: '21-100-35',
  severance: '21-401-01',
  pensionLumpSum: '21-401-02',
  nonResident: '27-100-99',
};

export function filingOfMonth(treatment: TaxTreatment, working: MonthWorking): Filing {
  const objectCode = working.kind === 'tax.dailyPasal17' ? '21-100-30' : objectCodes[treatment];
  return {
    form: formOf(treatment, working),
    objectCode,
    deemed: 'deemed' in working ? working.deemed : HUNDRED_PERCENT,
    rate: 'rate' in working ? working.rate : topRate(working.slices),
    final: working.kind === 'tax.pph26',
  };
}

function formOf(treatment: TaxTreatment, { kind }: MonthWorking): Filing['form'] {
  if (kind === 'tax.pph26') return 'BP26';
  if (kind === 'tax.lastPeriod') return 'BPA1';
  return hasAnnualSlip(treatment) ? 'BPMP' : 'BP21';
}

export function filingOfLumpSum(kind: LumpSumKind, { final, slices }: LumpSumWorking): Filing {
  const objectCode = final ? objectCodes[kind] : '21-100-25';
  return { form: 'BP21', objectCode, deemed: HUNDRED_PERCENT, rate: topRate(slices), final };
}
