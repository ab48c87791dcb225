// The words of a payslip, kept apart from its calculation so that the app can use them without the legal tables.
import type { Phrase } from '../text';

export const runKinds = ['regular', 'thr', 'bonus', 'correction'] as const;
export type RunKind = (typeof runKinds)[number];

export const runKindLabels: Record<RunKind, Phrase> = {
  regular: { id: 'Gaji bulanan', en: 'Monthly pay' },
  thr: { id: 'THR', en: 'THR' },
  bonus: { id: 'Bonus', en: 'Bonus' },
  correction: { id: 'Koreksi', en: 'Correction' },
};

/** The parts of a payslip, in order. A benefit costs the employer but is not paid out. */
export const slipSections = ['earning', 'deduction', 'tax', 'benefit'] as const;
export type SlipSection = (typeof slipSections)[number];

export const slipSectionLabels: Record<SlipSection, Phrase> = {
  earning: { id: 'Penghasilan', en: 'Earnings' },
  deduction: { id: 'Potongan', en: 'Deductions' },
  tax: { id: 'Pajak', en: 'Tax' },
  benefit: { id: 'Ditanggung perusahaan', en: 'Paid by the company' },
};
