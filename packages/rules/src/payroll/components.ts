import type { NaturaLimits } from '../law';
import {
  deductionLineLabels,
  deductionLines,
  incomeLineLabels,
  incomeLines,
  type DeductionLine,
  type IncomeLine,
} from '../taxpayer';
import type { Phrase } from '../text';

export const componentKinds = ['earning', 'deduction'] as const;
export type ComponentKind = (typeof componentKinds)[number];

export const componentKindLabels: Record<ComponentKind, Phrase> = {
  earning: { id: 'Penghasilan', en: 'Earning' },
  deduction: { id: 'Potongan', en: 'Deduction' },
};

/** What a company can choose for a component of its own. The other sources belong to the standard components. */
export const ownComponentSources = ['fixed', 'attendance', 'manual'] as const;
export type ComponentSource =
  (typeof ownComponentSources)[number] | 'overtime' | 'bpjs' | 'loan' | 'request' | 'law' | 'tax';

export const componentSourceLabels: Record<ComponentSource, Phrase> = {
  fixed: { id: 'Tetap per bulan', en: 'Fixed each month' },
  attendance: { id: 'Per hari hadir', en: 'Per day attended' },
  manual: { id: 'Diisi manual', en: 'Entered by hand' },
  overtime: { id: 'Lembur', en: 'Overtime' },
  bpjs: { id: 'BPJS', en: 'BPJS' },
  loan: { id: 'Pinjaman', en: 'Loan' },
  request: { id: 'Pengajuan yang disetujui', en: 'Approved request' },
  law: { id: 'Menurut peraturan', en: 'Set by law' },
  tax: { id: 'Perhitungan pajak', en: 'Tax calculation' },
};

/** PP 36/2021 Pasal 7-8. The first two are the wage, on which overtime, BPJS, THR and severance rest. */
export const wageClasses = ['base', 'fixedAllowance', 'variableAllowance', 'nonWage'] as const;
export type WageClass = (typeof wageClasses)[number];

export const wageClassLabels: Record<WageClass, Phrase> = {
  base: { id: 'Upah pokok', en: 'Base pay' },
  fixedAllowance: { id: 'Tunjangan tetap', en: 'Fixed allowance' },
  variableAllowance: { id: 'Tunjangan tidak tetap', en: 'Variable allowance' },
  nonWage: { id: 'Non-upah', en: 'Not wage' },
};

/** A line of the annual tax slip, or `final` for what is taxed apart as severance. */
export type TaxLine = IncomeLine | DeductionLine | 'final';

export const taxLinesByKind: Record<ComponentKind, readonly TaxLine[]> = {
  earning: [...incomeLines, 'final'],
  deduction: [...deductionLines, 'salary', 'otherAllowances'],
};

export const taxLineLabels: Record<TaxLine, Phrase> = {
  ...incomeLineLabels,
  ...deductionLineLabels,
  final: { id: 'Pesangon (pajak final)', en: 'Severance (final tax)' },
};

/** How payroll treats one kind of amount. */
export interface PayComponent {
  kind: ComponentKind;
  source: ComponentSource;
  /** `nonWage` for every deduction. */
  wageClass: WageClass;
  /**
   * Null leaves tax alone. On an income line an earning is taxable, and a deduction is pay that was never earned.
   * On a deduction line, a deduction lowers taxable income in the year's last period.
   */
  taxLine: TaxLine | null;
  /** An earning that is not paid to the employee: a premium, a benefit in kind. */
  nonCash?: boolean;
  /** For a benefit on the `natura` line that is tax-free up to a legal limit. */
  naturaLimit?: keyof NaturaLimits | null;
  /** A deduction under the legal ceiling: a fine, damages, rent, an advance. */
  capped?: boolean;
}
