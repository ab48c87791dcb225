import { INDONESIA } from '@cloud-hr/contract/employees';
import type { Law } from '@cloud-hr/rules/law';
import { indexBy } from '@cloud-hr/rules/lists';
import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import { asImported, isLastPeriod } from '@cloud-hr/rules/tax';
import { deductionLines, incomeLines, taxStatusIn } from '@cloud-hr/rules/taxpayer';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
import { readLaw } from '#modules/law';
import type { Scope } from '#pipeline';
import { readWithholdings, type Withholding } from '../months';
import { correctionRunPath, openingPath, refusalFor, remediesFor, type Obstacle } from '../obstacles';
import type { NonResident } from '../tables';
import { readTaxYears, type TaxYear } from '../years';
import { annualRecord, isForeign, monthlyRecords } from './records';
import type { XmlRecord } from './xml';

const text = {
  noTin: { id: 'NIK atau NPWP belum diisi.', en: 'There is no NIK or NPWP.' },
  noPassport: { id: 'Nomor paspor belum diisi.', en: 'There is no passport number.' },
  noCountry: {
    id: 'Isi negara domisili pajaknya, yang tidak boleh Indonesia.',
    en: 'Enter their country of tax residence, which cannot be Indonesia.',
  },
  noForeignTin: { id: 'Nomor pajak luar negeri (TIN) belum diisi.', en: 'There is no foreign tax number.' },
  noDomicileReceipt: {
    id: 'Tarif P3B memerlukan nomor tanda terima SKD.',
    en: 'A treaty rate needs the receipt number of the certificate of domicile.',
  },
  noEarlierNumber: {
    id: 'Nomor bukti potong dari pemberi kerja sebelumnya belum diisi.',
    en: "The number of the earlier employer's slip is missing.",
  },
  negativeLine: { id: 'Ada baris penghasilan setahun yang negatif.', en: "A line of the year's income is negative." },
  noLongerLast: {
    id: 'Bulan ini bukan lagi masa pajak terakhirnya. Buat penggajian koreksi.',
    en: 'This is no longer their last tax period. Make a correction run.',
  },
  pastExit: {
    id: 'Gaji ini dikunci sebelum tanggal keluarnya dicatat, jadi tidak masuk berkas. Buat koreksinya, dan batalkan bukti potong bulan ini di Coretax jika sudah diimpor.',
    en: "This pay was locked before their exit was recorded, so it is left out. Make its correction, and cancel this month's record in Coretax if it was imported.",
  },
  differs: (imported: Rupiah, withheld: Rupiah) => ({
    id: `Dari berkas ini Coretax menghitung ${formatRupiah(imported)}, sedangkan yang dipotong ${formatRupiah(withheld)}. Sesuaikan di Coretax, misalnya untuk pesangon yang dicicil.`,
    en: `From this file Coretax will work out ${formatRupiah(imported)}, but ${formatRupiah(withheld)} was withheld. Adjust it in Coretax, as for severance paid in instalments.`,
  }),
} satisfies Texts;

interface Finding {
  reason: Phrase;
  /** The screen where it is put right. */
  fixAt: string;
}

export interface Reviewed {
  paid: Withholding;
  /** Null while data is missing. */
  records: XmlRecord[] | null;
  /** What Coretax should work out from the records. */
  tax: Rupiah;
  finding?: Finding;
}

function atProfile({ person }: Withholding, tab: 'personal' | 'tax', reason: Phrase): Finding {
  return { reason, fixAt: `/employees/${person.id}?tab=${tab}` };
}

function findingFor({ person }: Withholding, obstacle: Obstacle): Finding {
  return { reason: refusalFor(obstacle).body.message, fixAt: remediesFor(obstacle, person.id)[0].path };
}

/** A treaty rate needs its certificate (PER-11/PJ/2025 Pasal 9(2)). */
function missingAbroad({ country, tin, hasTreatyRate, domicileReceipt }: NonResident): Phrase | null {
  if (country === INDONESIA) return text.noCountry;
  if (!tin) return text.noForeignTin;
  return hasTreatyRate && !domicileReceipt ? text.noDomicileReceipt : null;
}

function missingIdentity(paid: Withholding): Finding | null {
  const { taxpayer, nonResident } = paid;
  if (nonResident) {
    const missing = missingAbroad(nonResident);
    return missing && atProfile(paid, 'tax', missing);
  }
  if (!taxpayer.tin) return atProfile(paid, 'tax', text.noTin);
  return isForeign(taxpayer) && !taxpayer.passportNumber ? atProfile(paid, 'personal', text.noPassport) : null;
}

function lastPeriodOf(paid: Withholding, year?: TaxYear): Finding | { records: XmlRecord[]; tax: Rupiah } {
  const { slip, earlier, obstacle } = year ?? {};
  const { period, person } = paid;
  if (year?.heading.to !== period) return { reason: text.noLongerLast, fixAt: correctionRunPath(period, person.id) };
  if (obstacle) return findingFor(paid, obstacle);
  if (!slip || [...incomeLines, ...deductionLines].some((line) => slip.totals[line] < 0))
    return { reason: text.negativeLine, fixAt: correctionRunPath(period, person.id) };
  if (earlier && !earlier.slipNumber) return { reason: text.noEarlierNumber, fixAt: openingPath(period, person.id) };
  return { records: [annualRecord(paid, slip, earlier?.slipNumber ?? null)], tax: slip.totals.lastPeriodTax };
}

function monthOfPay(paid: Withholding, form: keyof typeof monthlyRecords, law: Law) {
  const { records, grossEach, tax } = asImported(paid, law);
  return { records: Array.from({ length: records }, (_, n) => monthlyRecords[form](paid, grossEach, n + 1)), tax };
}

function isSalaryPastExit({ form, period, person: { endDate } }: Withholding): boolean {
  return (form === 'BPMP' || form === 'BPA1') && endDate !== null && periodOf(endDate) < period;
}

function review(paid: Withholding, year: TaxYear | undefined, law: Law): Reviewed {
  if (isSalaryPastExit(paid))
    return { paid, records: [], tax: 0, finding: { reason: text.pastExit, fixAt: '/payroll' } };
  const missing = paid.obstacle ? findingFor(paid, paid.obstacle) : missingIdentity(paid);
  if (missing) return { paid, records: null, tax: 0, finding: missing };
  const imported = paid.form === 'BPA1' ? lastPeriodOf(paid, year) : monthOfPay(paid, paid.form, law);
  if ('reason' in imported) return { paid, records: null, tax: 0, finding: imported };
  if (imported.tax === paid.tax) return { paid, ...imported };
  return { paid, ...imported, finding: atProfile(paid, 'tax', text.differs(imported.tax, paid.tax)) };
}

/** A last period never has a BPMP, even if it was taxed before it was known to be the last or its salary is still to come. */
function withFormDue(paid: Withholding): Withholding {
  const { form, period, person } = paid;
  return form === 'BPMP' && isLastPeriod(period, taxStatusIn(period, person)) ? { ...paid, form: 'BPA1' } : paid;
}

/** Everything that the month must report, each with its records and whatever is wrong with it. */
export async function reviewMonth(scope: Scope, period: Period, employeeIds?: readonly string[]): Promise<Reviewed[]> {
  if (employeeIds?.length === 0) return [];
  const all = (await readWithholdings(scope, period, employeeIds)).map(withFormDue);
  const withholdings = all.filter(({ form, gross, tax }) => form === 'BPA1' || gross > 0 || tax !== 0);
  const endingYear = withholdings.filter(({ form }) => form === 'BPA1').map(({ person }) => person.id);
  const years = indexBy(await readTaxYears(scope, yearOf(period), endingYear), ({ person }) => person.id);
  const law = await readLaw(scope);
  return withholdings.map((paid) => review(paid, years.get(paid.person.id), law));
}
