import { groupDigits } from '@cloud-hr/rules/money';
import type { SlipLines } from '@cloud-hr/rules/tax';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { oneLine } from './parts';

/** Lines 1 to 23, in order and in the form's own words. */
const labels: Record<keyof SlipLines, string> = {
  salary: 'Gaji atau uang pensiun berkala',
  taxAllowance: 'Tunjangan PPh',
  otherAllowances: 'Tunjangan lainnya, uang lembur, dan sebagainya',
  honorarium: 'Honorarium dan imbalan lain sejenisnya',
  insurance: 'Premi asuransi yang dibayarkan pemberi kerja',
  natura: 'Penerimaan dalam bentuk natura dan kenikmatan lainnya yang dikenakan pemotongan PPh Pasal 21',
  bonus: 'Tantiem, bonus, gratifikasi, jasa produksi, dan THR',
  gross: 'Jumlah penghasilan bruto (1 s.d. 7)',
  biayaJabatan: 'Biaya jabatan/biaya pensiun',
  oldAgeContributions: 'Iuran terkait pensiun atau hari tua',
  zakat: 'Zakat/sumbangan keagamaan yang bersifat wajib yang dibayarkan melalui pemberi kerja',
  deductions: 'Jumlah pengurangan (9 s.d. 11)',
  net: 'Jumlah penghasilan neto (8 - 12)',
  previousNet: 'Penghasilan neto masa pajak sebelumnya',
  netForTax: 'Jumlah penghasilan neto untuk penghitungan PPh Pasal 21 (setahun/disetahunkan)',
  ptkp: 'Penghasilan tidak kena pajak (PTKP)',
  pkp: 'Penghasilan kena pajak setahun/disetahunkan (15 - 16)',
  taxOnPkp: 'PPh Pasal 21 atas penghasilan kena pajak setahun/disetahunkan',
  taxDue: 'PPh Pasal 21 terutang',
  previousTax: 'PPh Pasal 21 dipotong dari bukti pemotongan sebelumnya',
  taxDueHere: 'PPh Pasal 21 terutang pada bukti pemotongan ini (dapat dikreditkan pada SPT Tahunan)',
  withheldEarlier: 'PPh Pasal 21 yang telah dipotong/ditanggung pemerintah',
  lastPeriodTax: 'PPh Pasal 21 kurang (lebih) dipotong pada masa pajak Desember/masa pajak terakhir',
};

const totals: readonly string[] = ['gross', 'deductions', 'net', 'pkp', 'taxDueHere'] satisfies (keyof SlipLines)[];

/** The form puts an excess in brackets. */
export const bracketed = (amount: number): string => (amount < 0 ? `(${groupDigits(-amount)})` : groupDigits(amount));

export function annualLines(lines: SlipLines): Content {
  const rows = Object.entries(labels).map(([line, label], n): TableCell[] => {
    const bold = totals.includes(line);
    return [
      { text: String(n + 1), bold },
      { ...oneLine(label), bold },
      { text: bracketed(lines[line as keyof SlipLines]), bold, style: 'amount' },
    ];
  });
  const heading: TableCell[] = [
    { text: 'No.', style: 'muted' },
    { text: 'Uraian', style: 'muted' },
    { text: 'Jumlah (Rp)', style: ['muted', 'amount'] },
  ];
  return { layout: 'ruled', margin: [0, 2, 0, 0], table: { widths: [16, 395, 80], body: [heading, ...rows] } };
}
