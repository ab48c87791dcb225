import { formatLeaveDays as inDays } from '@cloud-hr/rules/leave';
import { type Phrase, plural, type Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';
import { firstScreenText } from './firstScreenText';

export const text = {
  ...firstScreenText,
  enter: { id: 'Catat cuti', en: 'Enter leave' },
  type: { id: 'Jenis cuti', en: 'Leave type' },
  attachment: { id: 'Lampiran', en: 'Attachment' },
  duration: { id: 'Lama', en: 'Duration' },
  parts: {
    whole: { id: 'Sehari penuh', en: 'Whole day' },
    firstHalf: { id: '½ hari awal', en: 'First half' },
    secondHalf: { id: '½ hari akhir', en: 'Second half' },
  },
  startsHalfway: { id: 'Hari pertama hanya setengah hari', en: 'The first day is a half day' },
  endsHalfway: { id: 'Hari terakhir hanya setengah hari', en: 'The last day is a half day' },
  costs: (days: number) => ({ id: `Dihitung ${inDays(days).id}`, en: `Counts as ${inDays(days).en}` }),
  leftAfter: (year: number, days: number) => ({
    id: `Sisa saldo ${year} menjadi ${inDays(days).id}.`,
    en: `That leaves ${inDays(days).en} for ${year}.`,
  }),
  notFromBalance: { id: 'Tidak mengurangi cuti tahunan.', en: 'It does not draw on annual leave.' },
  holidaySkipped: ({ date, name }: { date: LocalDate; name: Phrase }) => ({
    id: `${formatDate(date).id} (${name.id}) tidak dihitung.`,
    en: `${formatDate(date).en} (${name.en}) is not counted.`,
  }),
  noTypes: { id: 'Belum ada jenis cuti', en: 'No leave types yet' },
  noBalances: { id: 'Belum ada cuti yang bersaldo', en: 'No leave with a balance yet' },
  noTypesHint: {
    id: 'Admin HR mengaturnya di Pengaturan, bagian Jenis cuti.',
    en: 'An HR Admin sets these up in Settings, under Leave types.',
  },
  setUpTypes: { id: 'Atur jenis cuti', en: 'Set up leave types' },

  balanceOf: (year: number) => ({ id: `Saldo ${year}`, en: `${year} balance` }),
  ifApproved: (now: number, after: number) => ({
    id: `${inDays(now).id}, menjadi ${inDays(after).id}`,
    en: `${inDays(now).en}, going to ${inDays(after).en}`,
  }),
  alsoAway: (count: number) => ({
    id: `${count} rekan juga tidak masuk`,
    en: `${plural(count, 'colleague is', 'colleagues are')} also away`,
  }),
  awayLine: (name: string, what: Phrase, isPending: boolean) => ({
    id: `• ${name}: ${what.id}${isPending ? ' (menunggu)' : ''}`,
    en: `• ${name}: ${what.en}${isPending ? ' (pending)' : ''}`,
  }),
  nobodyElse: { id: 'Tidak ada rekan yang cuti atau dinas bersamaan.', en: 'No colleague is away at the same time.' },
  andMore: (count: number) => ({ id: `+${count} lainnya`, en: `+${count} more` }),

  figures: {
    quota: { id: 'Hak', en: 'Quota' },
    used: { id: 'Terpakai', en: 'Used' },
    carriedOut: { id: 'Dibawa', en: 'Carried over' },
    expired: { id: 'Hangus', en: 'Lapsed' },
    paidOut: { id: 'Diuangkan', en: 'Paid out' },
    pending: { id: 'Menunggu', en: 'Pending' },
    available: { id: 'Tersedia', en: 'Available' },
  },
  remaining: { id: 'Sisa', en: 'Remaining' },
  daysAvailable: (days: number) => ({ id: `Tersedia ${inDays(days).id}`, en: `${inDays(days).en} available` }),
  lapsed: ({ days, lastDay }: { days: number; lastDay: LocalDate }) => ({
    id: `${inDays(days).id} tidak terpakai dan hangus setelah ${formatDate(lastDay).id}.`,
    en: `${inDays(days).en} went unused, and lapsed after ${formatDate(lastDay).en}.`,
  }),
  restCarries: (days: number) => ({
    id: `Selebihnya, ${inDays(days).id}, dibawa ke tahun depan dan dapat diajukan setelah tahun berganti.`,
    en: `The other ${inDays(days).en} can be requested for next year, once it has begun.`,
  }),
  recounted: { id: 'Dihitung ulang karena hari kerja berubah', en: 'Counted again, as the working days changed' },
  from: (date: LocalDate) => ({ id: `Mulai ${formatDate(date).id}`, en: `From ${formatDate(date).en}` }),
  noEntries: {
    id: 'Belum ada hak cuti ini pada tahun ini.',
    en: 'There is no entitlement to this leave in this year.',
  },
  adjust: { id: 'Sesuaikan', en: 'Adjust' },
  adjustBalance: { id: 'Sesuaikan saldo', en: 'Adjust the balance' },
  days: { id: 'Jumlah hari', en: 'Days' },
  daysHint: { id: 'Awali dengan tanda minus untuk mengurangi.', en: 'Start with a minus sign to take days off.' },
  reasonHint: { id: 'Karyawan dapat membacanya di riwayat saldo.', en: 'The employee can read this in their ledger.' },
} satisfies Texts;
