import { attendanceWindowOf } from '@cloud-hr/rules/compensation';
import { formatDecimal } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';
import { formatDateRange, formatPeriod, type Period } from '@cloud-hr/rules/time';

export const text = {
  month: { id: 'Siklus bulanan', en: 'The monthly cycle' },
  lastDay: { id: 'Akhir bulan', en: 'Last day of the month' },
  day: (day: number) => ({ id: `Tanggal ${day}`, en: `Day ${day}` }),
  window(period: Period, cutOffDay: number | null) {
    const [month, days] = [formatPeriod(period), formatDateRange(attendanceWindowOf({ cutOffDay }, period))];
    return {
      id: `Gaji ${month.id} memakai kehadiran ${days.id}.`,
      en: `Pay for ${month.en} takes attendance from ${days.en}.`,
    };
  },
  payDayHint: { id: 'Dapat diubah di setiap penggajian.', en: 'Each run can have its own date.' },
  prorationHint: {
    id: 'Untuk karyawan yang masuk, berhenti, atau naik gaji di tengah bulan.',
    en: 'For someone who joins, leaves or gets a raise in the middle of a month.',
  },
  capsOvertimeHint: {
    id: 'Jika tidak dicentang, semua jam lembur yang disetujui dibayar.',
    en: 'Otherwise every approved hour of overtime is paid.',
  },
  dtp: { id: 'PPh 21 ditanggung pemerintah (DTP)', en: 'PPh 21 borne by the government (DTP)' },
  dtpHint: {
    id: 'Hanya untuk sektor usaha (KLU) yang ditetapkan, dan hanya pada bulan yang tercakup di tabel DTP. Karyawan yang berhak ditentukan otomatis.',
    en: 'Only for the listed business sectors (KLU), and only in months that the DTP table covers. Who qualifies is worked out for you.',
  },
  seeDtpTable: { id: 'Lihat tabel DTP', en: 'See the DTP table' },
  noDtp: { id: 'Tidak memakai DTP', en: 'Not taking part' },
  noEnd: { id: 'Selama insentif berlaku', en: 'While the incentive lasts' },
  uangPisahHint: {
    id: 'Menurut peraturan perusahaan atau PKB, misalnya saat mengundurkan diri. Jika batas bawah menurut undang-undang lebih besar, itulah yang dibayar.',
    en: 'What the company rules or collective agreement give, as on a resignation. The legal floor is paid where it is higher.',
  },
  noSteps: { id: 'Belum ada jenjang', en: 'No steps yet' },
  afterYears: (years: number) => ({
    id: `Mulai ${years} tahun kerja`,
    en: `From ${plural(years, 'year')} of service`,
  }),
  wages: (months: number) => ({
    id: `${formatDecimal(months).id} bulan upah`,
    en: `${plural(months, 'month')} of wage`,
  }),
  fromYears: { id: 'Masa kerja (tahun)', en: 'Years of service' },
  months: { id: 'Bulan upah', en: 'Months of wage' },
  addStep: { id: 'Tambah jenjang', en: 'Add a step' },
  removeStep: (n: number) => ({ id: `Hapus jenjang ${n}`, en: `Remove step ${n}` }),
} satisfies Texts;
