import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  employee: { id: 'Karyawan', en: 'Employee' },
  number: { id: 'Nomor karyawan', en: 'Employee number' },
  position: { id: 'Jabatan', en: 'Position' },
  unit: { id: 'Unit', en: 'Unit' },
  allUnits: { id: 'Semua unit', en: 'All units' },
  addPerson: { id: 'Tambah orang…', en: 'Add a person…' },
} satisfies Texts;
