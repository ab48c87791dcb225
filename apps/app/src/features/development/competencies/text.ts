import { plural, type Phrase, type Texts } from '@cloud-hr/rules/text';

export const text = {
  competencies: { id: 'Kompetensi', en: 'Competencies' },
  competency: { id: 'Kompetensi', en: 'Competency' },
  add: { id: 'Tambah kompetensi', en: 'Add competency' },
  edit: { id: 'Ubah kompetensi', en: 'Edit competency' },
  none: { id: 'Belum ada kompetensi', en: 'No competencies yet' },
  noneHint: {
    id: 'Tuliskan kemampuan yang dibutuhkan perusahaan, dan seperti apa tiap levelnya.',
    en: 'Name the skills that the company needs, and what each level looks like.',
  },
  createFirst: { id: 'Buat kompetensi pertama', en: 'Create first competency' },
  deleteEffect: { id: 'Targetnya di semua jabatan ikut terhapus.', en: 'Its targets in every position go with it.' },
  inUse: { id: 'Aktif', en: 'In use' },
  level: (level: number) => ({ id: `Level ${level}`, en: `Level ${level}` }),
  addLevel: { id: 'Tambah level', en: 'Add a level' },
  removeLevel: (level: number) => ({ id: `Hapus level ${level}`, en: `Remove level ${level}` }),

  targets: { id: 'Target kompetensi', en: 'Competency targets' },
  targetsOf: (title: string) => ({ id: `Target untuk ${title}`, en: `Targets for ${title}` }),
  notRequired: { id: 'Tidak disyaratkan', en: 'Not required' },
  notSet: { id: 'Belum diatur', en: 'Not set' },
  noPositions: { id: 'Belum ada jabatan', en: 'No positions yet' },
  createFirstPosition: { id: 'Buat jabatan pertama', en: 'Create first position' },
  noTargets: { id: 'Belum ada target kompetensi', en: 'No competency targets yet' },
  noTargetsHint: {
    id: 'Target muncul di sini setelah HR menetapkannya untuk tiap jabatan.',
    en: 'Targets appear here once HR sets them for each position.',
  },
  setTargets: { id: 'Atur target jabatan', en: 'Set position targets' },

  target: { id: 'Target', en: 'Target' },
  targetsMet: { id: 'Target tercapai', en: 'Targets met' },
  met: { id: 'Tercapai', en: 'Met' },
  unassessed: { id: 'Belum dinilai', en: 'Not assessed' },
  noTarget: { id: 'Tanpa target', en: 'No target' },
  toGo: (gap: number) => ({ id: `Kurang ${gap} level`, en: `${plural(gap, 'level')} to go` }),
  farBelow: { id: 'Kurang 2 level atau lebih', en: '2 or more levels to go' },
  actualOfTarget: (actual: number | string, target: number) => ({
    id: `${actual} (target ${target})`,
    en: `${actual} (target ${target})`,
  }),
  now: (level: number) => ({ id: `Saat ini: level ${level}`, en: `Now: level ${level}` }),
  targetIs: (level: number) => ({ id: `Target: level ${level}`, en: `Target: level ${level}` }),
  personalTargetIs: (level: number) => ({
    id: `Target pribadi: level ${level}`,
    en: `Personal target: level ${level}`,
  }),
  suggested: { id: 'Program yang disarankan', en: 'Suggested program' },
  alreadyIn: { id: 'Sudah terdaftar', en: 'Already signed up' },
  details: { id: 'Level dan riwayat', en: 'Levels and history' },
  history: { id: 'Riwayat', en: 'History' },
  recordLevel: { id: 'Catat level', en: 'Record a level' },
  setPersonalTarget: { id: 'Atur target pribadi', en: 'Set a personal target' },
  followPosition: { id: 'Ikuti target jabatan', en: "Follow the position's target" },

  gapMap: { id: 'Peta kesenjangan', en: 'Gap map' },
  gapMapHint: { id: 'Level saat ini dibandingkan targetnya.', en: 'Each actual level against its target.' },
  widestGaps: { id: 'Kesenjangan terbesar', en: 'Widest gaps' },
  peopleBelow: { id: 'Jumlah orang di bawah target', en: 'People below target' },
} satisfies Texts;

/** Where a new competency's descriptions start. */
export const usualLevels: Phrase[] = [
  { id: 'Mengenal dasarnya dan masih perlu dibimbing', en: 'Knows the basics and needs guidance' },
  { id: 'Mengerjakan tugas rutin dengan sedikit bantuan', en: 'Does routine work with little help' },
  { id: 'Bekerja mandiri dengan hasil yang konsisten', en: 'Works alone with consistent results' },
  { id: 'Menangani kasus sulit dan membimbing rekan', en: 'Handles hard cases and coaches others' },
  { id: 'Menjadi rujukan dan memperbaiki standar kerja', en: 'Sets and improves the standard' },
];
