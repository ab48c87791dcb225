import { totalLabels } from '@cloud-hr/contract/payroll';
import { sumBy } from '@cloud-hr/rules/lists';
import type { Rupiah } from '@cloud-hr/rules/money';
import { isStandardComponent, type ComponentKind, type StandardComponentId } from '@cloud-hr/rules/payroll';
import { say, type Texts, type Wording } from '@cloud-hr/rules/text';
import { asMoney, defineFields, nameKey, type Field, type Row } from './table';

const text = {
  otherEarning: { id: 'Penghasilan lain (hanya untuk cek total)', en: 'Another earning (only to check totals)' },
  otherDeduction: { id: 'Potongan lain (hanya untuk cek total)', en: 'Another deduction (only to check totals)' },
  allDeductions: { id: 'Total potongan, termasuk pajak', en: 'Total deductions, with tax' },
  doesNotAddUp: {
    id: 'Total ini tidak sama dengan jumlah kolom-kolomnya. Mungkin ada kolom yang belum dicocokkan, atau angka yang salah ketik.',
    en: 'This total is not the sum of its columns. A column may be unmatched, or a figure mistyped.',
  },
} satisfies Texts;

const standardNames: Partial<Record<StandardComponentId, string>> = {
  baseSalary: 'Gapok|Gaji|Upah pokok|Upah|Basic salary|Basic pay|Salary',
  overtime: 'Lembur|Uang lembur|Total lembur|Overtime pay',
  thr: 'THR|Tunjangan hari raya',
  fee: 'Honor',
  absence: 'Potongan absen|Potongan absensi|Potongan alpa|Potongan mangkir|Absence deduction',
  loan: 'Kasbon|Potongan kasbon|Potongan bon|Pinjaman|Potongan pinjaman|Cicilan|Angsuran|Loan',
  pph21: 'PPh 21 bulanan|PPh pasal 21|Potongan PPh 21|PPh|Pajak|Potongan pajak|Tax|Income tax',
  taxAllowance: 'Tunjangan pajak|Tunjangan PPh 21',
  dtp: 'PPh 21 DTP|PPh DTP|DTP',
};

/** Other headings for a component. One sheet's `Uang Makan` is another's `Tunj. Makan`, or just `Makan`. */
export function otherNamesOf(id: string, name: Wording = ''): string {
  if (isStandardComponent(id)) return standardNames[id] ?? '';
  const [, prefix, rest = ''] = /^(tunjangan|uang|potongan|iuran)?(.*)$/.exec(nameKey(say(name, 'id'))) ?? [];
  const stems = /^transpor(t|tasi)?$/.test(rest) ? ['transpor', 'transport', 'transportasi'] : [rest];
  const prefixes =
    prefix === 'tunjangan' || prefix === 'uang' ? ['tunjangan', 'uang'] : prefix ? ['potongan', 'iuran'] : [];
  return [...prefixes, ''].flatMap((start) => stems.map((stem) => `${start} ${stem}`)).join('|');
}

export interface PayField extends Field<Rupiah> {
  /** Null for what is not paid or withheld in cash. */
  side: ComponentKind | null;
}

interface Component {
  id: string;
  name: Wording;
  kind: ComponentKind;
  nonCash?: boolean;
}

export const payField = ({ id, name, kind, nonCash }: Component): PayField => ({
  ...asMoney,
  key: id,
  label: name,
  names: otherNamesOf(id, name),
  side: nonCash ? null : kind,
});

export const totals = defineFields({
  gross: {
    ...asMoney,
    label: totalLabels.gross,
    names:
      'Bruto|Gaji bruto|Gaji kotor|Total bruto|Total penghasilan|Total penghasilan bruto|Total pendapatan|Gross|Total earnings',
  },
  deductions: { ...asMoney, label: text.allDeductions, names: 'Total potongan|Total deductions|Total deduction' },
  net: {
    ...asMoney,
    label: totalLabels.net,
    names: 'THP|Take home pay|Gaji diterima|Total diterima|Diterima|Neto|Netto|Net|Net salary',
  },
});

const others = defineFields({
  otherEarning: {
    ...asMoney,
    label: text.otherEarning,
    names: otherNamesOf('taxAllowance'),
    many: true,
    side: 'earning' as const,
  },
  otherDeduction: {
    ...asMoney,
    label: text.otherDeduction,
    names: `PPh 21|${otherNamesOf('pph21')}`,
    perhaps: `BPJS|BPJS Kesehatan|BPJS Ketenagakerjaan|JHT|JP|${otherNamesOf('loan')}`,
    many: true,
    side: 'deduction' as const,
  },
});

/** The columns of a payroll sheet that are not imported, but that its totals are checked with. */
export const checkingFields = [...Object.values(others), ...Object.values(totals)];

/** Each column was rounded on its own. */
const ROUNDING: Rupiah = 10;

export function checkTotal(row: Row, field: Field<Rupiah>, expected: Rupiah): void {
  const stated = row.get(field);
  if (stated !== null && Math.abs(Math.abs(stated) - Math.abs(expected)) > ROUNDING) row.warn(field, text.doesNotAddUp);
}

export function checkTotals(row: Row, components: readonly PayField[]): void {
  if (!Object.values(totals).some((field) => row.has(field))) return;
  const sumOf = (side: ComponentKind) =>
    sumBy([...components, ...Object.values(others)], (field) =>
      field.side === side && row.isSound ? (row.sum(field) ?? 0) : 0,
    );
  const [gross, deductions] = [sumOf('earning'), Math.abs(sumOf('deduction'))];
  if (!row.isSound) return;
  checkTotal(row, totals.gross, gross);
  checkTotal(row, totals.deductions, deductions);
  checkTotal(row, totals.net, gross - deductions);
}
