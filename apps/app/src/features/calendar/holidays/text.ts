import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: (year: number) => ({ id: `Hari libur ${year}`, en: `Holidays ${year}` }),
  add: { id: 'Tambah hari libur', en: 'Add holiday' },
  edit: { id: 'Ubah hari libur', en: 'Edit holiday' },
  restore: { id: 'Pulihkan sesuai SKB', en: 'Restore as decreed' },
  choiceHint: (year: number) => ({ id: `Berlaku mulai tahun ${year}.`, en: `Applies from ${year} on.` }),
  costsLeave: (days: number) => ({
    id: `${days} hari di antaranya mengurangi cuti tahunan.`,
    en: `Annual leave pays for ${days} of them.`,
  }),
  lastAdded: (name: string) => ({ id: `${name} sudah ditambahkan.`, en: `${name} is added.` }),
  kindHint: {
    id: 'Bekerja pada libur nasional atau daerah dibayar dengan tarif lembur hari libur.',
    en: 'Work on a national or regional holiday earns holiday overtime rates.',
  },
  locationsHint: { id: 'Kosongkan untuk semua lokasi.', en: 'Leave blank for every location.' },
  thrHint: {
    id: 'Tenggat THR mereka dihitung dari tanggal ini.',
    en: 'Their THR deadline is counted from this holiday.',
  },
  thrDay: { id: 'Hari raya THR', en: 'THR holiday' },
  deleteEffect: {
    id: 'Tanggal ini kembali mengikuti jadwal kerja biasa.',
    en: 'That day follows the usual schedule again.',
  },
  missing: (year: number) => ({
    id: `Libur nasional ${year} belum ada`,
    en: `The national holidays of ${year} are missing`,
  }),
  missingHint: {
    id: 'Isi dari SKB 3 Menteri, atau perbarui Cloud HR. Tanpa itu, tanggal merah dihitung sebagai hari kerja.',
    en: "Enter them from the ministers' joint decree, or upgrade Cloud HR. Until then they count as working days.",
  },
  createFirst: { id: 'Isi hari libur pertama', en: 'Create first holiday' },
  enter: { id: 'Isi sekarang', en: 'Enter them now' },
  statuses: {
    shipped: { id: 'Sesuai SKB', en: 'As decreed' },
    edited: { id: 'Diubah', en: 'Edited' },
    own: { id: 'Ditambahkan', en: 'Added' },
    removed: { id: 'Dihapus', en: 'Removed' },
    open: { id: 'Tetap bekerja', en: 'Working day' },
  },
} satisfies Texts;
