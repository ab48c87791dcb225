import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Kehadiran tim', en: 'Team attendance' },
  rules: { id: 'Aturan kehadiran', en: 'Attendance rules' },
  importLog: { id: 'Impor log mesin absen', en: 'Import a machine log' },
  nobody: {
    title: { id: 'Belum ada karyawan di tim Anda', en: 'There is nobody in your team yet' },
    hint: { id: 'Karyawan tampil di sini sejak tanggal masuknya.', en: 'People appear here from their join date.' },
  },
  day: {
    tab: { id: 'Harian', en: 'Daily' },
    previous: { id: 'Hari sebelumnya', en: 'Previous day' },
    next: { id: 'Hari berikutnya', en: 'Next day' },
  },
  flagged: {
    tab: { id: 'Tinjauan', en: 'Review' },
    title: { id: 'Absen yang ditandai', en: 'Flagged clocks' },
    clock: { id: 'Absen', en: 'Clock' },
    flags: { id: 'Tanda', en: 'Flags' },
    allFlags: { id: 'Semua tanda', en: 'All flags' },
    none: { id: 'Tidak ada yang perlu ditinjau', en: 'Nothing to review' },
    noneHint: {
      id: 'Absen di luar area, tanpa sinyal, atau dengan wajah yang berbeda akan muncul di sini.',
      en: 'Clocks made outside the area, with no signal or with a different face appear here.',
    },
    accept: { id: 'Terima', en: 'Accept' },
    reject: { id: 'Tolak', en: 'Reject' },
    accepted: { id: 'Absen diterima', en: 'The clock is accepted' },
    rejected: { id: 'Absen ditolak', en: 'The clock is rejected' },
    rejectTitle: { id: 'Tolak absen ini', en: 'Reject this clock' },
    rejectEffect: {
      id: 'Absen ini tidak lagi dihitung, dan hari itu bisa menjadi tidak hadir. Karyawan diberi tahu dan dapat membaca alasan Anda.',
      en: 'It stops counting, and the day may become an absence. The employee is told, and can read your reason.',
    },
  },
  incomplete: {
    tab: { id: 'Tidak lengkap', en: 'Incomplete' },
    title: { id: 'Absen tidak lengkap', en: 'Incomplete days' },
    none: { id: 'Semua absen bulan ini lengkap', en: 'No day of this month lacks a clock' },
    complete: { id: 'Lengkapi', en: 'Fill in' },
    completeTitle: { id: 'Lengkapi dengan jam jadwal', en: 'Fill in from the shift' },
    hint: { id: 'Isi semua jam yang kosong sesuai jadwal.', en: 'Take every missing time from its shift.' },
    effect: (days: number) => ({
      id: `Jam yang kosong pada ${days} hari di daftar ini diisi dengan jam mulai atau selesai jadwalnya, sebagai koreksi atas nama Anda.`,
      en: `The missing time of ${plural(days, 'day')} in this list is set to its shift's start or end, as a correction in your name.`,
    }),
    completed: (days: number) => ({ id: `${days} hari dilengkapi`, en: `${plural(days, 'day')} filled in` }),
  },
  recap: {
    tab: { id: 'Rekap', en: 'Recap' },
    title: { id: 'Rekap kehadiran', en: 'Attendance recap' },
    scheduled: { id: 'Hari kerja', en: 'Work days' },
    lateMinutes: { id: 'Menit terlambat', en: 'Minutes late' },
    hours: { id: 'Jam kerja', en: 'Hours' },
  },
} satisfies Texts;
