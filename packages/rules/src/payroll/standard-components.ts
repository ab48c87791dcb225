import { keysOf } from '../lists';
import type { Phrase } from '../text';
import { bpjsProgrammeLabels as bpjs } from '../worker';
import type { ComponentSource, PayComponent, TaxLine } from './components';

export interface StandardComponent extends PayComponent {
  name: Phrase;
}

function earning(source: ComponentSource, taxLine: TaxLine | null, name: Phrase): StandardComponent {
  return { name, kind: 'earning', source, wageClass: 'nonWage', taxLine };
}

function deduction(source: ComponentSource, taxLine: TaxLine | null, name: Phrase): StandardComponent {
  return { name, kind: 'deduction', source, wageClass: 'nonWage', taxLine };
}

function employerBpjs(taxLine: TaxLine | null, name: Phrase): StandardComponent {
  return { ...earning('bpjs', taxLine, name), nonCash: true };
}

/** Every company has these without setting anything up. The key is the component's id. */
export const standardComponents = {
  baseSalary: { ...earning('fixed', 'salary', { id: 'Gaji pokok', en: 'Base salary' }), wageClass: 'base' },
  actingAllowance: {
    ...earning('fixed', 'otherAllowances', { id: 'Tunjangan pejabat sementara', en: 'Acting allowance' }),
    wageClass: 'fixedAllowance',
  },
  overtime: earning('overtime', 'otherAllowances', { id: 'Upah lembur', en: 'Overtime' }),
  thr: earning('law', 'bonus', { id: 'Tunjangan Hari Raya (THR)', en: 'Holiday allowance (THR)' }),
  bonus: earning('manual', 'bonus', { id: 'Bonus', en: 'Bonus' }),
  fee: earning('manual', 'honorarium', { id: 'Honorarium', en: 'Fee' }),
  // Brings a negative net to zero. It is a debt to collect outside the payslip, so neither pay nor cost.
  shortfall: earning('manual', null, { id: 'Ditagih kepada karyawan', en: 'To collect from the employee' }),

  absence: deduction('law', 'salary', { id: 'Potongan tidak hadir', en: 'Absence' }),
  unpaidLeave: deduction('law', 'salary', { id: 'Cuti tidak dibayar', en: 'Unpaid leave' }),
  partPaidLeave: deduction('law', 'salary', { id: 'Cuti dibayar sebagian', en: 'Part-paid leave' }),

  tripCosts: earning('request', null, { id: 'Biaya dinas luar', en: 'Business trip costs' }),
  perDiem: earning('request', 'otherAllowances', { id: 'Uang saku dinas luar', en: 'Per diem' }),
  claim: earning('request', null, { id: 'Penggantian biaya', en: 'Expense claim' }),
  advanceReturned: {
    ...deduction('request', null, { id: 'Pengembalian uang muka', en: 'Advance returned' }),
    capped: true,
  },
  loan: deduction('loan', null, { id: 'Cicilan pinjaman', en: 'Loan instalment' }),

  // PMK 168/2023 Pasal 5(3), 7 and 10(1) say which contributions are taxable and which deductible.
  kesehatanEmployee: deduction('bpjs', null, bpjs.kesehatan),
  jhtEmployee: deduction('bpjs', 'oldAgeContributions', bpjs.jht),
  jpEmployee: deduction('bpjs', 'oldAgeContributions', bpjs.jp),
  kesehatanEmployer: employerBpjs('insurance', bpjs.kesehatan),
  jhtEmployer: employerBpjs(null, bpjs.jht),
  jpEmployer: employerBpjs(null, bpjs.jp),
  jkkEmployer: employerBpjs('insurance', bpjs.jkk),
  jkmEmployer: employerBpjs('insurance', bpjs.jkm),

  pkwtRenewalCompensation: earning('law', 'bonus', {
    id: 'Uang kompensasi PKWT (diperpanjang)',
    en: 'PKWT compensation (renewed)',
  }),
  pkwtCompensation: earning('law', 'final', { id: 'Uang kompensasi PKWT', en: 'PKWT compensation' }),
  pesangon: earning('law', 'final', { id: 'Uang pesangon', en: 'Severance pay' }),
  upmk: earning('law', 'final', { id: 'Uang penghargaan masa kerja', en: 'Long-service pay' }),
  uangPisah: earning('law', 'final', { id: 'Uang pisah', en: 'Separation pay' }),
  leavePayout: earning('law', 'final', { id: 'Penggantian sisa cuti', en: 'Unused leave' }),
  pensionOffset: deduction('law', 'final', {
    id: 'Diperhitungkan dari dana pensiun',
    en: 'Covered by the pension fund',
  }),

  taxAllowance: earning('tax', 'taxAllowance', { id: 'Tunjangan PPh', en: 'Tax allowance' }),
  dtp: earning('tax', null, { id: 'PPh 21 ditanggung pemerintah', en: 'PPh 21 borne by the government' }),
  pph21: deduction('tax', null, { id: 'PPh 21', en: 'Income tax (PPh 21)' }),
  pph26: deduction('tax', null, { id: 'PPh 26', en: 'Income tax (PPh 26)' }),
  finalTax: deduction('tax', null, { id: 'PPh 21 atas pesangon', en: 'PPh 21 on severance' }),
} satisfies Record<string, StandardComponent>;

export type StandardComponentId = keyof typeof standardComponents;

/** A standard component's key, or the id of one of the company's own. */
export type ComponentId = StandardComponentId | (string & {});

const standardIds = new Set<string>(keysOf(standardComponents));

export function isStandardComponent(id: ComponentId): id is StandardComponentId {
  return standardIds.has(id);
}

// These must agree with a BPJS bill, a ledger, a request or a tax return.
const neverEntered: readonly ComponentSource[] = ['bpjs', 'loan', 'request', 'tax'];

/** Whether the component gets a column in the input grid. */
export function canBeEntered({ source }: PayComponent): boolean {
  return !neverEntered.includes(source);
}
