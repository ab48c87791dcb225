import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  organization: { id: 'Organisasi', en: 'Organization' },
  units: { id: 'Unit', en: 'Units' },
  chart: { id: 'Bagan', en: 'Chart' },
  positions: { id: 'Jabatan', en: 'Positions' },

  addUnit: { id: 'Tambah unit', en: 'Add unit' },
  newUnit: { id: 'Unit baru', en: 'New unit' },
  unitHint: { id: 'Misalnya Produksi, Keuangan, atau sebuah cabang.', en: 'Such as Production, Finance or a branch.' },
  addSubUnit: { id: 'Tambah subunit', en: 'Add sub-unit' },
  editUnit: { id: 'Ubah nama atau kepala', en: 'Rename or change head' },
  move: { id: 'Pindahkan', en: 'Move' },
  moveNamed: (unit: string) => ({ id: `Pindahkan ${unit}`, en: `Move ${unit}` }),
  moved: { id: 'Unit dipindahkan', en: 'Unit moved' },
  moveUnder: (unit: string, parent: string) => ({
    id: `Pindahkan ${unit} ke bawah ${parent}?`,
    en: `Move ${unit} under ${parent}?`,
  }),
  moveToTop: (unit: string) => ({ id: `Pindahkan ${unit} ke tingkat teratas?`, en: `Move ${unit} to the top level?` }),
  moveEffect: {
    id: 'Subunit dan karyawannya ikut pindah mulai hari ini. Kepala unit di atasnya dapat melihat mereka.',
    en: 'Its sub-units and people move with it from today. The heads of the units above will see them.',
  },
  topLevel: { id: 'Tingkat teratas', en: 'Top level' },
  dragHint: {
    id: 'Seret unit ke unit lain, atau ke sini untuk tingkat teratas',
    en: 'Drag a unit onto another, or here for the top level',
  },
  noHead: { id: 'Belum ada kepala', en: 'No head' },
  headHint: {
    id: 'Kepala unit melihat kehadiran dan pengajuan semua orang di unit ini dan di bawahnya, tanpa gaji.',
    en: 'The head sees the attendance and requests of everyone in and under this unit, and no pay.',
  },
  expand: (unit: string) => ({ id: `Buka subunit ${unit}`, en: `Show the units under ${unit}` }),
  collapse: (unit: string) => ({ id: `Tutup subunit ${unit}`, en: `Hide the units under ${unit}` }),
  noUnits: { id: 'Belum ada unit', en: 'No units yet' },
  noUnitsHint: {
    id: 'Unit adalah divisi, departemen, cabang, atau tim. Susunannya bisa diubah kapan saja.',
    en: 'A unit is a division, department, branch or team. You can rearrange them at any time.',
  },
  noUnitsThen: { id: 'Belum ada unit pada tanggal itu', en: 'There were no units on that day' },
  createFirstUnit: { id: 'Buat unit pertama', en: 'Create first unit' },
  deleteUnitEffect: {
    id: 'Jabatannya ikut terhapus; riwayat karyawan tetap ada.',
    en: "Its positions go with it; people's history stays.",
  },
  asOf: { id: 'Per tanggal', en: 'As of' },
  today: { id: 'Hari ini', en: 'Today' },
  head: { id: 'Kepala', en: 'Head' },
  reportsTo: (manager: string) => ({ id: `Atasan: ${manager}`, en: `Reports to ${manager}` }),
  noMembers: { id: 'Tidak ada karyawan di unit ini', en: 'Nobody is in this unit' },
  noMembersHint: {
    id: 'Karyawan masuk ke sebuah unit melalui jabatannya.',
    en: 'People belong to a unit through their position.',
  },

  addPosition: { id: 'Tambah jabatan', en: 'Add position' },
  editPosition: { id: 'Ubah jabatan', en: 'Edit position' },
  holders: { id: 'Karyawan', en: 'Employees' },
  seeHolders: { id: 'Lihat pemegangnya', en: 'See who holds it' },
  gradeNumber: (grade: number) => ({ id: `Golongan ${grade}`, en: `Grade ${grade}` }),
  gradeHint: { id: '1 sampai 99. Makin besar, makin senior.', en: 'From 1 to 99. Higher is more senior.' },
  movingPositionHint: {
    id: 'Jika unitnya diganti, semua pemegangnya ikut pindah mulai hari ini. Untuk tanggal lain, catat mutasi.',
    en: 'If the unit changes, all its holders move from today. For another date, record a movement.',
  },
  noPositions: { id: 'Belum ada jabatan', en: 'No positions yet' },
  noPositionsHint: {
    id: 'Setiap karyawan memegang satu jabatan di sebuah unit.',
    en: 'Each employee holds one position in a unit.',
  },
  createFirstPosition: { id: 'Buat jabatan pertama', en: 'Create first position' },
  nobodyYet: { id: 'Belum ada karyawan yang memegang jabatan.', en: 'Nobody holds a position yet.' },
  addEmployees: { id: 'Tambah karyawan', en: 'Add employees' },
  deletePositionEffect: {
    id: 'Jabatan ini tidak dapat dipilih lagi. Riwayat orang yang pernah memegangnya tetap ada.',
    en: 'It can no longer be chosen. It stays in the history of anyone who has held it.',
  },
} satisfies Texts;
