import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  previousWeek: { id: 'Minggu sebelumnya', en: 'Previous week' },
  nextWeek: { id: 'Minggu berikutnya', en: 'Next week' },
  thisWeek: { id: 'Minggu ini', en: 'This week' },
  hint: { id: 'Pilih hari untuk mengubah sifnya.', en: 'Choose days to change their shift.' },
  wholeWeek: (name: string) => ({ id: `Pilih seluruh minggu ${name}`, en: `Choose ${name}'s whole week` }),
  change: (days: number) => ({ id: `Ubah ${days} hari`, en: `Change ${plural(days, 'day')}` }),
  swap: { id: 'Tukar', en: 'Swap' },
  dayOff: { id: 'Beri hari libur', en: 'Give the day off' },
  otherHours: { id: 'Jam lain', en: 'Other hours' },
  reset: { id: 'Kembalikan ke jadwal', en: 'Back to the schedule' },
  told: {
    id: 'Karyawan diberi tahu tentang perubahan untuk hari ini dan sesudahnya.',
    en: 'People are told of changes to today and later days.',
  },
  nobody: { id: 'Tidak ada karyawan untuk ditampilkan', en: 'There is nobody to show' },
  nobodyHint: {
    id: 'Roster memuat semua yang bekerja pada minggu ini dan cocok dengan pencarian Anda.',
    en: 'The roster lists everyone who is employed in this week and matches your search.',
  },
} satisfies Texts;
