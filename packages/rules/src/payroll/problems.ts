import type { WageWarning } from '../employment';
import { shippedLaw, type TableName } from '../law';
import { formatRate, formatRupiah, type Rupiah } from '../money';
import { describeOvertimeBreach, type OvertimeBreach } from '../overtime';
import type { Phrase } from '../text';
import { formatDate, type LocalDate } from '../time';
import { leavingReasonLabels, type LeavingReason } from '../worker';

export type PayslipError =
  | { code: 'negativeNet'; net: Rupiah }
  | { code: 'missingRule'; table: TableName; date: LocalDate }
  | { code: 'missingMinimumWage' }
  | { code: 'missingThrHoliday' }
  | { code: 'missingDaysWorked' }
  | { code: 'missingAgreedSeverance'; reason: LeavingReason };

export type PayslipWarning =
  | WageWarning
  | OvertimeBreach
  | { code: 'deductionsOverCeiling'; deducted: Rupiah; ceiling: Rupiah }
  | { code: 'instalmentCut' | 'leavesWithLoan'; unpaid: Rupiah };

export function describeError(error: PayslipError): Phrase {
  switch (error.code) {
    case 'negativeNet':
      return {
        id: `Gaji bersih negatif (${formatRupiah(error.net)}). Kurangi atau tunda potongan.`,
        en: `Net pay is negative (${formatRupiah(error.net)}). Lower or postpone a deduction.`,
      };
    case 'missingRule': {
      const [title, date] = [shippedLaw[error.table].title, formatDate(error.date)];
      return {
        id: `Tabel "${title.id}" belum berisi angka untuk ${date.id}. Isi angkanya lebih dulu.`,
        en: `The table "${title.en}" has no figure for ${date.en}. Enter one first.`,
      };
    }
    case 'missingMinimumWage':
      return {
        id: 'Upah minimum lokasi kerja untuk bulan ini belum diisi.',
        en: "The work location's minimum wage for this month has not been entered.",
      };
    case 'missingThrHoliday':
      return {
        id: 'Hari raya karyawan ini belum diketahui. Isi agamanya atau jumlah THR-nya.',
        en: "This employee's holiday is unknown. Enter their religion or the amount of their THR.",
      };
    case 'missingDaysWorked':
      return {
        id: 'Pajak pekerja harian dihitung per hari, tetapi tidak ada hari kerja yang tercatat.',
        en: 'A daily worker is taxed by the day, but no days worked are recorded.',
      };
    case 'missingAgreedSeverance': {
      const reason = leavingReasonLabels[error.reason];
      return {
        id: `Undang-undang tidak menetapkan pesangon untuk "${reason.id}". Isi jumlah yang disepakati.`,
        en: `The law sets no severance for "${reason.en}". Enter the amount agreed.`,
      };
    }
  }
}

export function describeWarning(warning: PayslipWarning): Phrase {
  switch (warning.code) {
    case 'underMinimumWage': {
      const [wage, minimum] = [formatRupiah(warning.wage), formatRupiah(warning.minimumWage)];
      return {
        id: `Upah ${wage} di bawah upah minimum ${minimum}.`,
        en: `The wage of ${wage} is under the minimum wage of ${minimum}.`,
      };
    }
    case 'baseSalaryTooSmall': {
      const [base, wage, share] = [
        formatRupiah(warning.baseSalary),
        formatRupiah(warning.wage),
        formatRate(warning.leastShare),
      ];
      return {
        id: `Gaji pokok ${base} kurang dari ${share.id} upah ${wage}.`,
        en: `Base salary of ${base} is under ${share.en} of the wage of ${wage}.`,
      };
    }
    case 'overtimeOverDailyLimit':
    case 'overtimeOverWeeklyLimit':
      return describeOvertimeBreach(warning);
    case 'deductionsOverCeiling': {
      const [deducted, ceiling] = [formatRupiah(warning.deducted), formatRupiah(warning.ceiling)];
      return {
        id: `Potongan ${deducted} melebihi batas potongan upah ${ceiling}.`,
        en: `Deductions of ${deducted} are over the legal ceiling of ${ceiling}.`,
      };
    }
    case 'instalmentCut':
      return {
        id: `Cicilan ${formatRupiah(warning.unpaid)} tidak dipotong karena batas potongan upah, dan tetap terutang.`,
        en: `${formatRupiah(warning.unpaid)} of instalments did not fit under the ceiling on deductions, and stays owed.`,
      };
    case 'leavesWithLoan':
      return {
        id: `Pinjaman masih tersisa ${formatRupiah(warning.unpaid)} setelah gaji terakhir.`,
        en: `${formatRupiah(warning.unpaid)} of loans is still owed after the last pay.`,
      };
  }
}
