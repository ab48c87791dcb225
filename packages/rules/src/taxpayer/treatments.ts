import type { Phrase } from '../text';

/** The kinds of recipient in PMK 168/2023. Full-time fixed-term staff are `permanent` (Pasal 1 no. 10). */
export const taxTreatments = [
  'permanent',
  'nonPermanentMonthly',
  'nonPermanentDaily',
  'nonEmployee',
  'commissionerIrregular',
  'activityParticipant',
  'formerEmployee',
  'pensioner',
  'pensionWithdrawal',
  'nonResident',
] as const;
export type TaxTreatment = (typeof taxTreatments)[number];

export const taxTreatmentLabels: Record<TaxTreatment, Phrase> = {
  permanent: { id: 'Pegawai tetap (termasuk PKWT)', en: 'Permanent employee (fixed-term included)' },
  nonPermanentMonthly: { id: 'Pegawai tidak tetap, dibayar bulanan', en: 'Casual worker, paid monthly' },
  nonPermanentDaily: { id: 'Pegawai tidak tetap, harian atau borongan', en: 'Casual worker, paid by day or job' },
  nonEmployee: { id: 'Bukan pegawai', en: 'Non-employee' },
  commissionerIrregular: { id: 'Komisaris dengan imbalan tidak teratur', en: 'Commissioner paid irregularly' },
  activityParticipant: { id: 'Peserta kegiatan atau magang', en: 'Activity participant or intern' },
  formerEmployee: { id: 'Mantan pegawai', en: 'Former employee' },
  pensioner: { id: 'Pensiunan', en: 'Pensioner' },
  pensionWithdrawal: { id: 'Pegawai yang menarik dana pensiun', en: 'Employee drawing on a pension' },
  nonResident: { id: 'Wajib pajak luar negeri (PPh 26)', en: 'Non-resident (PPh 26)' },
};

/** There is no "net" method: tax that the employer bears is itself taxable (PMK 168/2023 Lampiran B I.4). */
export const taxMethods = ['gross', 'grossUp'] as const;
export type TaxMethod = (typeof taxMethods)[number];

export const taxMethodLabels: Record<TaxMethod, Phrase> = {
  gross: { id: 'Gross (pajak ditanggung karyawan)', en: 'Gross (the employee bears the tax)' },
  grossUp: { id: 'Gross-up (pajak ditunjang perusahaan)', en: 'Gross-up (the company covers the tax)' },
};

/** Only these get deductions, PTKP, a recalculated year and an annual slip (PMK 168/2023 Pasal 8, 15). */
export function hasAnnualSlip(treatment: TaxTreatment): boolean {
  return treatment === 'permanent' || treatment === 'pensioner';
}
