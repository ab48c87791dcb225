import type { WageWarning } from '../employment';
import { shippedLaw, type TableName } from '../law';
import { formatRate, formatRupiah, type Rupiah } from '../money';
import { describeOvertimeBreach, type OvertimeBreach } from '../overtime';
import { plural, type Phrase } from '../text';
import { formatDate, formatPeriod, type LocalDate, type Period } from '../time';
import { leavingReasonLabels, type LeavingReason } from '../worker';
import { listMonths } from './explain';

/** Three months running of so many days make a daily worker permanent (PP 35/2021 Pasal 10). */
export const FULL_TIME_DAYS = 21;

export type PayslipError =
  | { code: 'negativeNet'; net: Rupiah; owesBpjsUnpaid?: boolean }
  | { code: 'missingRule'; table: TableName; date: LocalDate }
  | { code: 'missingMinimumWage' }
  | { code: 'missingThrHoliday' }
  | { code: 'missingDaysWorked' }
  | { code: 'missingDailyWage'; days: number; daily: Rupiah }
  | { code: 'missingAgreedSeverance'; reason: LeavingReason }
  | { code: 'missingMonths'; periods: Period[] }
  | { code: 'laterMonthLocked' | 'yearAlreadySettled'; period: Period }
  | { code: 'thrAlreadyPaid'; year: number }
  | { code: 'earlierEmployerAwaited'; name: string }
  | { code: 'backPayIncomplete'; period: Period; cause: PayslipError }
  | { code: 'failed' };

export type PayslipWarning =
  | WageWarning
  | OvertimeBreach
  | { code: 'deductionsOverCeiling'; deducted: Rupiah; ceiling: Rupiah }
  | { code: 'instalmentCut' | 'leavesWithLoan' | 'overpaymentCut'; unpaid: Rupiah }
  | { code: 'advanceUnsettled' | 'advanceCut' | 'leavesWithAdvance' | 'tripAfterExit'; unpaid: Rupiah }
  | { code: 'noBankAccount' }
  | { code: 'pendingRequests' | 'unreviewedClocks' | 'neverClocked'; count: number }
  | { code: 'daysOffWorked' | 'overtimeCutShort'; count: number }
  | { code: 'neverClockedDaily' | 'dailyFullTime' | 'daysToCome'; count: number }
  | { code: 'unpaidMonths' | 'paidLate'; periods: Period[] }
  | { code: 'recheckIncomplete'; period: Period; cause: PayslipError };

export function describeError(error: PayslipError): Phrase {
  switch (error.code) {
    case 'negativeNet':
      if (error.owesBpjsUnpaid)
        return {
          id: `Tidak ada upah bulan ini, tetapi iuran BPJS tetap berjalan, jadi gaji bersih negatif (${formatRupiah(error.net)}). Periksa kehadirannya, hentikan BPJS-nya di profil, atau tagih kekurangannya secara terpisah.`,
          en: `Nothing is earned this month but BPJS runs on, so net pay is negative (${formatRupiah(error.net)}). Check their attendance, end their BPJS on the profile, or collect the shortfall separately.`,
        };
      return {
        id: `Gaji bersih negatif (${formatRupiah(error.net)}). Kurangi potongan, atau tagih kekurangannya secara terpisah.`,
        en: `Net pay is negative (${formatRupiah(error.net)}). Lower a deduction, or collect the shortfall separately.`,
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
    case 'missingDailyWage': {
      const { days, daily } = error;
      const wage = `${days} × ${formatRupiah(daily)} = ${formatRupiah(days * daily)}`;
      return {
        id: `Hari kerjanya sudah diisi, tetapi tanpa absensi upah hariannya tidak dibayar. Isi gaji pokoknya: ${wage}.`,
        en: `The days worked are entered, but with no attendance no daily wage is paid. Enter the base salary: ${wage}.`,
      };
    }
    case 'missingAgreedSeverance': {
      const reason = leavingReasonLabels[error.reason];
      return {
        id: `Undang-undang tidak menetapkan pesangon untuk "${reason.id}". Isi jumlah yang disepakati.`,
        en: `The law sets no severance for "${reason.en}". Enter the amount agreed.`,
      };
    }
    case 'missingMonths': {
      const months = listMonths(error.periods);
      return {
        id: `Belum ada slip terkunci atau saldo awal untuk ${months.id}. Kunci bulan itu atau isi saldo awalnya.`,
        en: `There is no locked payslip or opening figure for ${months.en}. Lock that pay, or enter opening figures.`,
      };
    }
    case 'laterMonthLocked':
      return {
        id: `Gaji ${formatPeriod(error.period).id} sudah dikunci. Bayarkan ini lewat penggajian koreksi.`,
        en: `Pay for ${formatPeriod(error.period).en} is already locked. Pay this in a correction run.`,
      };
    case 'yearAlreadySettled':
      return {
        id: `Pajak setahun sudah dihitung pada ${formatPeriod(error.period).id}. Buat koreksinya untuk bulan itu.`,
        en: `The year's tax was settled in ${formatPeriod(error.period).en}. Make the correction for that month.`,
      };
    case 'thrAlreadyPaid':
      return {
        id: `THR ${error.year} sudah ada di penggajian lain. Hapus jumlah ini, atau bayarkan sebagai bonus.`,
        en: `Another run already has THR for ${error.year}. Clear this amount, or pay it as a bonus.`,
      };
    case 'earlierEmployerAwaited':
      return {
        id: `${error.name} belum mengunci gaji terakhirnya, padahal pajak setahun memerlukan angka itu.`,
        en: `${error.name} has not locked their last pay, and the year's tax needs those figures.`,
      };
    case 'backPayIncomplete': {
      const [month, cause] = [formatPeriod(error.period), describeError(error.cause)];
      return {
        id: `Gaji ${month.id} belum dibayar dan perlu penggajian tersendiri. ${cause.id}`,
        en: `Pay for ${month.en} is still owed, and needs a run of its own. ${cause.en}`,
      };
    }
    case 'failed':
      return {
        id: 'Slip ini tidak dapat dihitung. Periksa data dan jumlah yang diisi.',
        en: 'This payslip could not be calculated. Check their details and the amounts entered.',
      };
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
    case 'overpaymentCut':
      return {
        id: `Kelebihan bayar ${formatRupiah(warning.unpaid)} belum dipotong karena batas potongan upah, dan dipotong dari gaji berikutnya.`,
        en: `${formatRupiah(warning.unpaid)} of overpaid wages did not fit under the ceiling on deductions, and comes out of later pay.`,
      };
    case 'advanceUnsettled':
      return {
        id: `Uang muka dinas ${formatRupiah(warning.unpaid)} dipotong karena belum dipertanggungjawabkan. Jika ada kuitansinya, selesaikan biaya dinas itu sebelum mengunci.`,
        en: `${formatRupiah(warning.unpaid)} of trip advances is deducted, as it is not accounted for. If there are receipts, settle the trip before the lock.`,
      };
    case 'advanceCut':
      return {
        id: `Sisa uang muka dinas ${formatRupiah(warning.unpaid)} belum dipotong karena batas potongan upah, dan dipotong dari gaji berikutnya.`,
        en: `${formatRupiah(warning.unpaid)} of trip advances did not fit under the ceiling on deductions, and comes out of later pay.`,
      };
    case 'leavesWithAdvance':
      return {
        id: `Uang muka dinas masih tersisa ${formatRupiah(warning.unpaid)} setelah gaji terakhir.`,
        en: `${formatRupiah(warning.unpaid)} of trip advances is still owed after the last pay.`,
      };
    case 'tripAfterExit':
      return {
        id: `Uang muka ${formatRupiah(warning.unpaid)} tidak dipotong karena dinasnya baru mulai setelah hari terakhir. Jika sudah diserahkan, isi sebagai potongan.`,
        en: `An advance of ${formatRupiah(warning.unpaid)} is not deducted, as its trip starts after the last day. If it was handed over, enter it as a deduction.`,
      };
    case 'paidLate': {
      const months = listMonths(warning.periods);
      return {
        id: `Gaji ${months.id} dibayar di sini sebagai rapel. Jika sudah dibayar dengan cara lain, isi sebagai saldo awal.`,
        en: `Pay for ${months.en} is here as back pay. If it was paid in another way, enter it as opening figures.`,
      };
    }
    case 'noBankAccount':
      return {
        id: 'Belum ada rekening bank, jadi gajinya tidak masuk berkas transfer.',
        en: 'There is no bank account, so this pay stays out of the bank file.',
      };
    case 'pendingRequests':
      return {
        id: `${warning.count} pengajuan belum diputuskan, jadi belum diperhitungkan.`,
        en: `Not counted yet: ${plural(warning.count, 'request')} waiting for a decision.`,
      };
    case 'unreviewedClocks':
      return {
        id: `${warning.count} absensi bertanda belum ditinjau, dan dihitung hadir.`,
        en: `Counted as attendance: ${plural(warning.count, 'flagged clock')} that nobody has reviewed.`,
      };
    case 'neverClocked':
      return {
        id: `Tidak ada absensi sama sekali pada ${warning.count} hari kerja, dan gaji tidak dipotong. Minta HR mengimpor absensinya, atau isi potongan tidak hadir.`,
        en: `There is no clock record at all in ${plural(warning.count, 'working day')}, and nothing was deducted. Have HR import the records, or enter an absence deduction.`,
      };
    case 'neverClockedDaily':
      return {
        id: `Tidak ada absensi sama sekali pada ${warning.count} hari kerja, jadi upah hari itu tidak dibayar. Minta HR mengimpor absensinya, atau isi gaji pokoknya.`,
        en: `There is no clock record at all in ${plural(warning.count, 'working day')}, so no wage is paid for them. Have HR import the records, or enter the base salary.`,
      };
    case 'daysOffWorked':
      return {
        id: `Ada absensi pada ${warning.count} hari libur atau hari istirahat tanpa lembur yang disetujui, jadi tidak dibayar sebagai lembur. Minta HR mencatat lemburnya, atau mengubah jadwalnya jika bertukar hari.`,
        en: `They clocked on ${plural(warning.count, 'rest day or holiday', 'rest days or holidays')} with no approved overtime, so none is paid. Have HR enter the overtime, or change the roster if days were swapped.`,
      };
    case 'overtimeCutShort':
      return {
        id: `Pada ${warning.count} hari, absennya tidak mencakup jam lembur yang disetujui, tetapi lembur dibayar penuh. Minta HR membatalkan yang tidak dijalani, atau batasi lembur sesuai absen di Pengaturan gaji.`,
        en: `On ${plural(warning.count, 'day')} their clocks do not cover the approved overtime, which is paid in full. Have HR reverse what was not worked, or cap overtime at clocked time under Payroll setup.`,
      };
    case 'dailyFullTime':
      return {
        id: `Bekerja ${warning.count} hari bulan ini. Pekerja harian yang bekerja ${FULL_TIME_DAYS} hari atau lebih selama tiga bulan berturut-turut menjadi karyawan tetap (PP 35/2021 Pasal 10).`,
        en: `They worked ${warning.count} days this month. Daily work of ${FULL_TIME_DAYS} days or more for three months running becomes permanent (PP 35/2021 Pasal 10).`,
      };
    case 'daysToCome':
      return {
        id: `${warning.count} hari kerja belum dijalani. Upah hariannya dibayar pada penggajian berikutnya.`,
        en: `The daily pay for ${plural(warning.count, 'working day')} still to come follows in a later run.`,
      };
    case 'unpaidMonths': {
      const months = listMonths(warning.periods);
      return {
        id: `Sudah bekerja pada ${months.id}, tetapi belum digaji. Buat dulu penggajian satu karyawan untuk bulan itu.`,
        en: `Employed in ${months.en}, but not paid for it. First make a one-employee run for that month.`,
      };
    }
    case 'recheckIncomplete': {
      const [month, cause] = [formatPeriod(warning.period), describeError(warning.cause)];
      return {
        id: `Koreksi untuk ${month.id} belum lengkap. ${cause.id}`,
        en: `The correction for ${month.en} is not complete. ${cause.en}`,
      };
    }
  }
}
