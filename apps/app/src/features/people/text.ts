import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  employee: { id: 'Karyawan', en: 'Employee' },
  number: { id: 'Nomor karyawan', en: 'Employee number' },
  position: { id: 'Jabatan', en: 'Position' },
  unit: { id: 'Unit', en: 'Unit' },
  allUnits: { id: 'Semua unit', en: 'All units' },
  addPeople: { id: 'Tambah orang…', en: 'Add people…' },
  allShown: (count: number) => ({ id: `Semua yang tampil (${count})`, en: `All ${count} shown` }),
  doneChoosing: (count: number) => ({ id: `Selesai (${count} dipilih)`, en: `Done (${count} chosen)` }),
} satisfies Texts;
