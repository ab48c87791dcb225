import { formatLeaveDays as days, type LeaveProblem } from '@cloud-hr/rules/leave';
import { formatDecimal as count } from '@cloud-hr/rules/money';
import { formatDate, formatDateRange, type DateRange } from '@cloud-hr/rules/time';
import { endsAfterStart, refusal, type Refusal } from '../core';
import { requestRefusals } from '../requests';

type Facts<Code> = Omit<Extract<LeaveProblem, { code: Code }>, 'code'>;

export const leaveRefusals = {
  endBeforeStart: refusal('leave.endBeforeStart', endsAfterStart[1].params.phrase),
  notEligible: refusal('leave.notEligible', {
    id: 'Jenis cuti ini tidak tersedia untuk karyawan ini.',
    en: 'This type of leave is not open to this employee.',
  }),
  halfDayNotAllowed: refusal('leave.halfDayNotAllowed', {
    id: 'Jenis cuti ini tidak dapat diambil setengah hari.',
    en: 'This type of leave cannot be taken in half days.',
  }),
  noWorkingDay: refusal('leave.noWorkingDay', (dates: DateRange) => ({
    id: `Tidak ada hari kerja pada ${formatDateRange(dates).id}, jadi tidak perlu cuti.`,
    en: `There is no working day in ${formatDateRange(dates).en}, so no leave is needed.`,
  })),
  alreadyTaken: refusal('leave.alreadyTaken', (dates: DateRange) => ({
    id: `Cuti ini hanya sekali selama bekerja, dan sudah diajukan untuk ${formatDateRange(dates).id}.`,
    en: `This leave is given once per employment, and was already requested for ${formatDateRange(dates).en}.`,
  })),
  tooManyDays: refusal('leave.tooManyDays', ({ requested, longest }: Facts<'tooManyDays'>) => ({
    id: `Diajukan ${days(requested).id}, padahal cuti ini paling lama ${days(longest).id}.`,
    en: `This asks for ${days(requested).en}, but this leave lasts at most ${days(longest).en}.`,
  })),
  endsTooLate: refusal('leave.endsTooLate', ({ lastDay }: Facts<'endsTooLate'>) => ({
    id: `Cuti ini paling lama sampai ${formatDate(lastDay).id}.`,
    en: `This leave can last until ${formatDate(lastDay).en} at most.`,
  })),
  notYetEntitled: refusal('leave.notYetEntitled', ({ entitledFrom }: Facts<'notYetEntitled'>) => ({
    id: `Hak cuti ini baru dapat dipakai mulai ${formatDate(entitledFrom).id}.`,
    en: `This leave can only be taken from ${formatDate(entitledFrom).en}.`,
  })),
  overQuota: refusal('leave.overQuota', ({ year, requested, remaining, pending, available }: Facts<'overQuota'>) => {
    if (available < remaining - pending)
      return {
        id: `Diajukan ${days(requested).id}, padahal pada tanggal itu hanya ${days(available).id} yang dapat dipakai. Sisanya sudah hangus atau belum menjadi hak saat itu.`,
        en: `${days(requested).en} requested, but only ${count(available).en} can be used on those dates. The rest will have lapsed by then, or not be due yet.`,
      };
    const left =
      remaining === available
        ? { id: `sisa ${days(remaining).id}`, en: `${count(remaining).en} left` }
        : {
            id: `sisa ${count(remaining).id}, menunggu ${count(pending).id}, dan tersedia ${count(available).id}`,
            en: `${count(remaining).en} left, ${count(pending).en} pending and ${count(available).en} available`,
          };
    return {
      id: `Melebihi kuota ${year}: diajukan ${days(requested).id}, padahal ${left.id}.`,
      en: `Over the ${year} quota: ${days(requested).en} requested, with ${left.en}.`,
    };
  }),
  needsAttachment: refusal(
    'leave.needsAttachment',
    { id: 'Lampirkan surat dokter atau bukti lain.', en: "Attach a doctor's note or other proof." },
    { field: 'attachmentId' },
  ),
  tooFarAhead: refusal('leave.tooFarAhead', ({ lastYear }: { lastYear: number }) => ({
    id: `Cuti dapat dicatat paling jauh sampai akhir ${lastYear}.`,
    en: `Leave can be booked up to the end of ${lastYear}.`,
  })),
  belowZero: refusal(
    'leave.belowZero',
    ({ available }: { available: number }) => ({
      id: `Saldo tidak boleh minus. Yang dapat dikurangi paling banyak ${days(available).id}.`,
      en: `A balance cannot fall below zero. At most ${days(available).en} can be taken off.`,
    }),
    { field: 'days' },
  ),
};

export function refuseLeave(problem: LeaveProblem, { from, to }: DateRange): Refusal {
  switch (problem.code) {
    case 'overlap':
      return requestRefusals.overlap({ ...problem, subject: 'leave' });
    case 'noWorkingDay':
      return leaveRefusals.noWorkingDay({ from, to });
    default: {
      // Each of the other problems carries the facts of the refusal that has its name.
      const { code, ...facts } = problem;
      return leaveRefusals[code](facts as never);
    }
  }
}
