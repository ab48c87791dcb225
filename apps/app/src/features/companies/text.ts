import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  choose: { id: 'Pilih perusahaan', en: 'Choose a company' },
  current: { id: 'Saat ini', en: 'Current' },
  noneYet: { id: 'Belum ada perusahaan', en: 'No company yet' },
  noneYetHint: {
    id: 'Buat perusahaan Anda, atau minta HR Anda mengundang alamat ini.',
    en: 'Create your company, or ask your HR to invite this address.',
  },
  createFirst: { id: 'Buat perusahaan pertama', en: 'Create first company' },
  create: { id: 'Buat perusahaan', en: 'Create company' },
  createIntro: {
    id: 'Data ini cukup untuk slip gaji pertama. Sisanya bisa menyusul.',
    en: 'This is enough for a first payslip. The rest can follow.',
  },
  region: { id: 'Wilayah kantor pusat', en: 'Region of the head office' },
  regionHint: {
    id: 'Jika kota Anda tidak ada, pilih provinsinya.',
    en: 'If your city is not listed, choose its province.',
  },
  minimumWage: { id: 'Upah minimum tahun ini', en: "This year's minimum wage" },
  minimumWageHint: {
    id: 'UMK per bulan, atau UMP jika tidak ada UMK. Cocokkan dengan keputusan gubernur.',
    en: "The monthly UMK, or the UMP where there is none. Check it against the governor's decree.",
  },
  riskClassHint: { id: 'Ditetapkan oleh BPJS Ketenagakerjaan.', en: 'BPJS Ketenagakerjaan assigns it.' },
  sister: { id: 'Satu grup dengan', en: 'In one group with' },
  standsAlone: { id: 'Berdiri sendiri', en: 'Stands alone' },
} satisfies Texts;
