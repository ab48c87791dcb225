import type { Phrase } from '../text';

/** Lines 1 to 7 of the annual slip, in order. Every taxable pay component belongs to one. */
export const incomeLines = [
  'salary',
  'taxAllowance',
  'otherAllowances',
  'honorarium',
  'insurance',
  'natura',
  'bonus',
] as const;
export type IncomeLine = (typeof incomeLines)[number];

export const incomeLineLabels: Record<IncomeLine, Phrase> = {
  salary: { id: 'Gaji atau uang pensiun berkala', en: 'Salary or periodic pension' },
  taxAllowance: { id: 'Tunjangan PPh', en: 'Tax allowance' },
  otherAllowances: {
    id: 'Tunjangan lainnya, uang lembur, dan sebagainya',
    en: 'Other allowances, overtime and the like',
  },
  honorarium: { id: 'Honorarium dan imbalan lain sejenisnya', en: 'Honoraria and similar fees' },
  insurance: { id: 'Premi asuransi yang dibayarkan pemberi kerja', en: 'Insurance premiums paid by the employer' },
  natura: { id: 'Natura dan kenikmatan yang dikenai PPh 21', en: 'Taxable benefits in kind' },
  bonus: { id: 'Tantiem, bonus, gratifikasi, jasa produksi, dan THR', en: 'Bonuses, profit shares and THR' },
};

/** Lines 10 and 11: what the employee pays through the employer and deducts in the last period. */
export const deductionLines = ['oldAgeContributions', 'zakat'] as const;
export type DeductionLine = (typeof deductionLines)[number];

export const deductionLineLabels: Record<DeductionLine, Phrase> = {
  oldAgeContributions: { id: 'Iuran terkait pensiun atau hari tua', en: 'Pension and old-age contributions' },
  zakat: { id: 'Zakat atau sumbangan keagamaan wajib', en: 'Zakat or obligatory religious gifts' },
};
