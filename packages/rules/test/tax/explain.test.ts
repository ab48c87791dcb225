import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { explainTax, withholdOnLumpSum } from '../../src/tax';
import { eachMonth, payOnce, payRuns } from './payroll';

const read = (language, { working }) => explainTax(working).map((step) => step[language]);

test('an ordinary month, in both languages', () => {
  const { tax } = payOnce(10_454_000);
  expect(read('id', tax)).toEqual([
    'Bruto kena pajak bulan ini, termasuk THR, bonus, dan premi dari perusahaan: Rp10.454.000',
    'TER kategori A (TK/0): 2,5% × Rp10.454.000',
  ]);
  expect(read('en', tax)).toEqual([
    'Taxable gross this month, with any THR, bonus and premiums that the company pays: Rp10.454.000',
    'TER category A (TK/0): 2.5% × Rp10.454.000',
  ]);
  expect(tax.working.source).toBe('PP 58/2023 Lampiran A');
});

test('a second run names the surcharge and what the first withheld', () => {
  const run = { period: '2026-03', gross: 10_000_000 };
  expect(read('en', payRuns([run, run], { hasTaxId: false }).last.tax)).toEqual([
    'Taxable gross this month, with any THR, bonus and premiums that the company pays: Rp20.000.000',
    'TER category A (TK/0): 9% × Rp20.000.000',
    'Without an NPWP or a valid NIK: × 120%',
    'Less already withheld this month: Rp240.000',
  ]);
});

test("a last period's second run ends on the amount of its payslip", () => {
  // The year's tax is 5% of 60.000.000, and then 15% of the bonus.
  const runs = [...eachMonth('2026-01', '2026-12', { gross: 10_000_000 }), { period: '2026-12', gross: 2_000_000 }];
  expect(read('en', payRuns(runs).last.tax).slice(-3)).toEqual([
    'Tax for this month: Rp1.100.000',
    'Already withheld this month: Rp800.000',
    'Withheld on this payslip: Rp300.000',
  ]);
});

test('an annualised last period can be followed to the rupiah', () => {
  const runs = eachMonth('2024-09', '2024-12', { gross: 15_500_000, zakat: 775_000 });
  expect(read('id', payRuns(runs, { joinPeriod: '2024-09', annualised: true }).last.tax)).toEqual([
    'Penghasilan bruto tahun ini: Rp62.000.000',
    'Dikurangi biaya jabatan: Rp2.000.000',
    'Dikurangi zakat: Rp3.100.000',
    'Penghasilan neto: Rp56.900.000',
    'Neto disetahunkan: Rp56.900.000 × 12 / 4 = Rp170.700.000',
    'Dikurangi PTKP TK/0: Rp54.000.000',
    'Penghasilan kena pajak, dibulatkan ke bawah: Rp116.700.000',
    'Tarif Pasal 17: 5% × Rp60.000.000 + 15% × Rp56.700.000',
    'Pajak setahun: Rp11.505.000',
    'Pajak untuk bulan bekerja: Rp11.505.000 × 4 / 12 = Rp3.835.000',
    'Dikurangi pajak bulan-bulan sebelumnya: Rp3.255.000',
    'Pajak bulan ini: Rp580.000',
  ]);
});

test('daily pay above the daily TER', () => {
  expect(read('en', payOnce(15_000_000, { treatment: 'nonPermanentDaily' }, { daysWorked: 5 }).tax)).toEqual([
    'Pay for a day: Rp15.000.000 / 5 days = Rp3.000.000',
    'Tax base: 50% × Rp3.000.000 = Rp1.500.000',
    'Pasal 17 rates: 5% × Rp1.500.000',
    'Tax for this month: 5 days × Rp75.000',
  ]);
});

test('a second instalment of severance', () => {
  const earlier = { firstYear: 2026, total: 60_000_000, thisYear: 60_000_000 };
  const severance = { kind: 'severance', period: '2026-10', amount: 50_000_000, hasTaxId: true, earlier };
  expect(read('en', withholdOnLumpSum(severance, shippedLaw).tax)).toEqual([
    'Paid so far in all: Rp110.000.000',
    'Final tax: 0% × Rp50.000.000 + 5% × Rp50.000.000 + 15% × Rp10.000.000',
    'Less tax on earlier instalments: Rp500.000',
  ]);
});
