import type { treatmentOf } from '@cloud-hr/rules/compensation';
import type { BasisPoints } from '@cloud-hr/rules/money';

/** What most Indonesian payslips carry, beside the components that every company has. */
export const standardSet: (Parameters<typeof treatmentOf>[0] & { name: string; rate?: BasisPoints })[] = [
  { name: 'Tunjangan jabatan', kind: 'earning', source: 'fixed' },
  { name: 'Tunjangan komunikasi', kind: 'earning', source: 'fixed', wageClass: 'nonWage' },
  { name: 'Uang makan', kind: 'earning', source: 'attendance' },
  { name: 'Uang transport', kind: 'earning', source: 'attendance' },
  { name: 'Insentif dan komisi', kind: 'earning', source: 'manual' },
  { name: 'Premi asuransi kesehatan', kind: 'earning', source: 'fixed', taxLine: 'insurance', nonCash: true },
  { name: 'Iuran dana pensiun (DPLK)', kind: 'deduction', source: 'fixed', taxLine: 'oldAgeContributions' },
  { name: 'Zakat penghasilan', kind: 'deduction', source: 'fixed', taxLine: 'zakat', rate: 250 },
  { name: 'Simpanan koperasi', kind: 'deduction', source: 'fixed' },
  { name: 'Iuran serikat pekerja', kind: 'deduction', source: 'fixed' },
  { name: 'Kasbon', kind: 'deduction', source: 'manual', capped: true },
];
