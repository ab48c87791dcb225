import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Jadwal kerja', en: 'Work schedules' },
  add: { id: 'Tambah jadwal', en: 'Add schedule' },
  edit: { id: 'Ubah jadwal', en: 'Edit schedule' },
  assign: { id: 'Tetapkan', en: 'Assign' },
  duplicate: { id: 'Salin', en: 'Duplicate' },
  deleteEffect: { id: 'Jadwal ini belum ditetapkan untuk siapa pun.', en: 'This schedule is assigned to nobody.' },
  assigned: { id: 'Dipakai', en: 'In use' },
  unassigned: { id: 'Belum ditetapkan', en: 'Not assigned' },
  noneAssigned: {
    id: 'Jadwal baru berlaku setelah ditetapkan untuk perusahaan, unit, atau karyawan.',
    en: 'A schedule applies only once it is assigned to the company, a unit or employees.',
  },
  none: { id: 'Belum ada jadwal', en: 'No schedules yet' },
  noneHint: {
    id: 'Tanpa jadwal, semua orang bekerja Senin–Jumat, 08.00–17.00.',
    en: 'Without one, everyone works Monday to Friday, 08.00–17.00.',
  },
  createFirst: { id: 'Buat jadwal pertama', en: 'Create first schedule' },
  weekly: { id: 'Per minggu', en: 'Per week' },
  weekOf: (days: number) => ({ id: `${days} hari seminggu`, en: `${days}-day week` }),
  rotationOf: (days: number) => ({ id: `Bergilir tiap ${days} hari`, en: `${days}-day rotation` }),
  since: (date: Phrase) => ({ id: `mulai ${date.id}`, en: `from ${date.en}` }),

  pattern: { id: 'Pola', en: 'Pattern' },
  patterns: {
    week: { id: 'Sama tiap minggu', en: 'Same every week' },
    rotation: { id: 'Bergilir', en: 'Rotating' },
  },
  length: { id: 'Panjang putaran (hari)', en: 'Days in the rotation' },
  anchorHint: {
    id: 'Untuk regu lain, salin jadwal ini dan geser tanggalnya.',
    en: 'For another crew, duplicate this and shift the date.',
  },
  daysPerWeekHint: {
    id: 'Menentukan tarif lembur hari libur dan upah sehari.',
    en: "Sets the overtime rates on days off, and a day's wage.",
  },
  worksOnHolidaysHint: {
    id: 'Untuk pekerjaan yang tidak pernah berhenti. Hari libur tidak membatalkan sif.',
    en: 'For work that never stops. A holiday does not cancel the shift.',
  },
  fromHint: { id: 'Hari-hari sebelumnya tetap memakai jam lama.', en: 'Earlier days keep the old hours.' },
  shiftName: { id: 'Nama sif', en: 'Shift name' },
  start: { id: 'Masuk', en: 'Start' },
  end: { id: 'Pulang', en: 'End' },
  breakMinutes: { id: 'Istirahat (menit)', en: 'Break (minutes)' },
  tolerance: { id: 'Toleransi (menit)', en: 'Late after (minutes)' },
  days: { id: 'Hari', en: 'Days' },
  chooseDays: { id: 'Pilih minimal satu hari.', en: 'Choose at least one day.' },
  addShift: { id: 'Tambah sif', en: 'Add shift' },
  removeShift: { id: 'Hapus sif', en: 'Remove shift' },
  total: (time: Phrase) => ({
    id: `${time.id} seminggu. Hari yang tidak dipilih adalah hari istirahat.`,
    en: `${time.en} a week. Days that are not chosen are rest days.`,
  }),
  overLegalWeek: {
    id: 'Jadwal ini melebihi 40 jam seminggu. Kelebihannya adalah lembur menurut undang-undang, dan hanya dibayar jika diajukan.',
    en: 'This is over 40 hours a week. By law the excess is overtime, and it is paid only when it is requested.',
  },
} satisfies Texts;
