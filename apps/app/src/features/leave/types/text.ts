import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  types: { id: 'Jenis cuti', en: 'Leave types' },
  add: { id: 'Tambah jenis cuti', en: 'Add leave type' },
  edit: { id: 'Ubah jenis cuti', en: 'Edit leave type' },
  none: { id: 'Belum ada jenis cuti', en: 'No leave types yet' },
  noneHint: {
    id: 'Set standar memuat cuti tahunan, sakit, melahirkan, dan hak lain menurut undang-undang. Semuanya dapat diubah.',
    en: 'The standard set has annual, sick, maternity and the other leave that the law gives. You can edit each one.',
  },
  createFirst: { id: 'Buat jenis cuti pertama', en: 'Create first leave type' },
  deleteEffect: {
    id: 'Saldonya ikut terhapus. Jenis yang pernah dipakai hanya dapat diarsipkan.',
    en: 'Its balances go with it. A type that has been used can only be archived.',
  },
  legalFloor: (source: string) => ({
    id: `Dasar hukum: ${source}. Perusahaan boleh memberi lebih, tetapi tidak kurang.`,
    en: `Legal basis: ${source}. A company may give more, but not less.`,
  }),
  daysAYear: { id: 'Hari per tahun', en: 'Days a year' },
  quotaHint: { id: 'Perubahan berlaku mulai tahun ini.', en: 'A change applies from this year on.' },
  firstYear: { id: 'Karyawan baru', en: 'New employees' },
  carriesOver: { id: 'Sisa dapat dibawa ke tahun berikutnya', en: 'Unused days carry over to the next year' },
  maxCarried: { id: 'Paling banyak (hari)', en: 'At most (days)' },
  usableThrough: { id: 'Hangus pada akhir', en: 'Lapsing at the end of' },
  days: { id: 'Jumlah hari', en: 'Days' },
  everyYears: { id: 'Setiap (tahun kerja)', en: 'Every (years of service)' },
  inForceFrom: { id: 'Berlaku sejak', en: 'In force from' },
  measuredIn: { id: 'Satuan', en: 'Measured in' },
  units: { days: { id: 'Hari', en: 'Days' }, months: { id: 'Bulan', en: 'Months' } },
  entitled: { id: 'Hak', en: 'Entitlement' },
  longest: { id: 'Paling lama', en: 'Longest allowed' },
  longestHint: { id: 'Kosong berarti tanpa batas.', en: 'Blank means no limit.' },
  everyone: { id: 'Semua karyawan', en: 'Everyone' },
  isAnnualHint: { id: 'Sisanya diuangkan saat karyawan keluar.', en: 'What is left is paid out when someone leaves.' },
} satisfies Texts;
