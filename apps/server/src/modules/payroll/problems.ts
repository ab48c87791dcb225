import type { SlipProblem } from '@cloud-hr/contract/payroll';
import { describeError, describeWarning, type PayslipError, type PayslipWarning } from '@cloud-hr/rules/payroll';
import type { Phrase } from '@cloud-hr/rules/text';
import { yearOf } from '@cloud-hr/rules/time';
import type { StoredSlip } from './tables';

export type Problem = PayslipError | PayslipWarning;
type SlipKey = Pick<StoredSlip, 'id' | 'runId' | 'employeeId' | 'period'>;

export const problemTitles: Record<Problem['code'], Phrase> = {
  negativeNet: { id: 'Gaji bersih negatif', en: 'Negative net pay' },
  missingRule: { id: 'Tabel belum diisi', en: 'Missing table' },
  missingMinimumWage: { id: 'Upah minimum belum diisi', en: 'Missing minimum wage' },
  missingThrHoliday: { id: 'Hari raya belum diketahui', en: 'Unknown holiday' },
  missingDaysWorked: { id: 'Hari kerja belum diisi', en: 'Missing days worked' },
  missingDailyWage: { id: 'Upah harian belum diisi', en: 'Missing daily wage' },
  missingAgreedSeverance: { id: 'Pesangon belum diisi', en: 'Missing severance' },
  missingMonths: { id: 'Bulan sebelumnya belum lengkap', en: 'Missing earlier months' },
  laterMonthLocked: { id: 'Bulan berikutnya sudah dikunci', en: 'Later month locked' },
  yearAlreadySettled: { id: 'Pajak setahun sudah dihitung', en: 'Year already settled' },
  thrAlreadyPaid: { id: 'THR sudah dibayar', en: 'THR already paid' },
  earlierEmployerAwaited: { id: 'Menunggu perusahaan asal', en: 'Waiting for the earlier company' },
  backPayIncomplete: { id: 'Rapel belum dapat dihitung', en: 'Back pay not calculated' },
  failed: { id: 'Gagal dihitung', en: 'Not calculated' },
  underMinimumWage: { id: 'Di bawah upah minimum', en: 'Under the minimum wage' },
  baseSalaryTooSmall: { id: 'Porsi gaji pokok terlalu kecil', en: 'Base salary too small a share' },
  overtimeOverDailyLimit: { id: 'Lembur melebihi batas harian', en: 'Overtime over the daily limit' },
  overtimeOverWeeklyLimit: { id: 'Lembur melebihi batas mingguan', en: 'Overtime over the weekly limit' },
  deductionsOverCeiling: { id: 'Potongan melebihi batas', en: 'Deductions over the ceiling' },
  instalmentCut: { id: 'Cicilan tidak terpotong penuh', en: 'Instalment cut' },
  leavesWithLoan: { id: 'Keluar dengan sisa pinjaman', en: 'Leaves with a loan' },
  overpaymentCut: { id: 'Kelebihan bayar dipotong bertahap', en: 'Overpayment taken back in parts' },
  advanceUnsettled: { id: 'Uang muka dipotong tanpa kuitansi', en: 'Advance deducted without receipts' },
  advanceCut: { id: 'Uang muka dipotong bertahap', en: 'Advance taken back in parts' },
  tripAfterExit: { id: 'Dinas setelah hari terakhir', en: 'Trip after the last day' },
  leavesWithAdvance: { id: 'Keluar dengan sisa uang muka', en: 'Leaves with an advance' },
  noBankAccount: { id: 'Tanpa rekening bank', en: 'No bank account' },
  pendingRequests: { id: 'Pengajuan belum diputuskan', en: 'Pending requests' },
  unreviewedClocks: { id: 'Absensi belum ditinjau', en: 'Unreviewed clocks' },
  neverClocked: { id: 'Tanpa absensi', en: 'No clock records' },
  neverClockedDaily: { id: 'Pekerja harian tanpa absensi', en: 'Daily worker with no clock records' },
  daysOffWorked: { id: 'Masuk di hari libur tanpa lembur', en: 'Day off worked without overtime' },
  overtimeCutShort: { id: 'Lembur melebihi absen', en: 'Overtime beyond the clocks' },
  dailyFullTime: { id: 'Pekerja harian bekerja penuh', en: 'Daily worker working full time' },
  daysToCome: { id: 'Hari kerja belum dijalani', en: 'Days still to come' },
  unpaidMonths: { id: 'Ada bulan yang belum digaji', en: 'Unpaid months' },
  paidLate: { id: 'Gaji bulan lalu dirapel', en: 'Earlier months paid now' },
  recheckIncomplete: { id: 'Koreksi belum lengkap', en: 'Incomplete correction' },
};

function whereToFix(problem: Problem, slip: SlipKey): string {
  const { id, runId, employeeId } = slip;
  switch (problem.code) {
    case 'recheckIncomplete':
      return whereToFix(problem.cause, slip);
    case 'missingRule':
      return `/settings/legal-tables/${problem.table}`;
    case 'missingMinimumWage':
      return '/settings/locations?tab=wages';
    case 'missingMonths':
    case 'paidLate':
      return `/payroll-setup/opening/${employeeId}?year=${yearOf(problem.periods[0] ?? '')}`;
    case 'laterMonthLocked':
      return `/payroll?new=correction&employeeId=${employeeId}`;
    case 'yearAlreadySettled':
      return `/payroll?new=correction&employeeId=${employeeId}&period=${problem.period}`;
    case 'unpaidMonths':
      return `/payroll?new=regular&employeeId=${employeeId}&period=${problem.periods[0]}`;
    case 'backPayIncomplete':
      return `/payroll?new=regular&employeeId=${employeeId}&period=${problem.period}`;
    case 'advanceUnsettled':
    case 'leavesWithAdvance':
    case 'tripAfterExit':
      return `/approvals?tab=all&employeeId=${employeeId}`;
    case 'missingThrHoliday':
      return `/employees/${employeeId}?tab=personal`;
    case 'underMinimumWage':
    case 'baseSalaryTooSmall':
      return `/employees/${employeeId}?tab=pay`;
    case 'noBankAccount':
      return `/employees/${employeeId}?tab=bank`;
    case 'earlierEmployerAwaited':
      return `/payroll-setup/opening/${employeeId}?year=${yearOf(slip.period)}`;
    case 'instalmentCut':
    case 'leavesWithLoan':
      return `/payslips?employeeId=${employeeId}&tab=loans`;
    case 'pendingRequests':
      return `/approvals?tab=all&status=pending&employeeId=${employeeId}`;
    case 'daysOffWorked':
    case 'overtimeCutShort':
      return `/attendance?employeeId=${employeeId}&period=${slip.period}`;
    case 'dailyFullTime':
      return `/employees/${employeeId}?tab=job`;
    case 'unreviewedClocks':
      return '/team-attendance?tab=flagged';
    default:
      return `/payroll/${runId}/${id}`;
  }
}

export function showError(error: PayslipError, slip: SlipKey): SlipProblem {
  return { code: error.code, severity: 'error', message: describeError(error), link: whereToFix(error, slip) };
}

export function showWarning(warning: PayslipWarning, slip: SlipKey): SlipProblem {
  return {
    code: warning.code,
    severity: 'warning',
    message: describeWarning(warning),
    link: whereToFix(warning, slip),
  };
}
