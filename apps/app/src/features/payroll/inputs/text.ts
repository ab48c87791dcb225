import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  inputs: { id: 'Input manual', en: 'Manual inputs' },
  employee: { id: 'Karyawan', en: 'Employee' },
  replaces: {
    id: 'Angka yang diisi menggantikan hasil hitungan (abu-abu). Kosongkan sel untuk mengembalikannya.',
    en: 'An amount replaces the calculated one (grey). Empty the cell to get that back.',
  },
  onTopOfBackPay: {
    id: 'Rapel dari data yang diperbaiki sudah ada di slip. Angka di sini ditambahkan di atasnya; tanda minus menarik kembali.',
    en: 'Back pay from corrected records is already on the payslips. An amount here comes on top, and a minus sign takes pay back.',
  },
  pasteHint: {
    id: 'Tempel dari Excel: jika kolom pertamanya nomor karyawan, urutan baris bebas.',
    en: 'Paste from Excel: with employee numbers in the first column, rows can be in any order.',
  },
  saving: { id: 'Menyimpan…', en: 'Saving…' },
  saved: { id: 'Semua tersimpan', en: 'All saved' },
  unsaved: (count: number) => ({ id: `${count} sel belum tersimpan`, en: `${plural(count, 'cell')} not saved` }),
  leftOver: {
    id: 'Sebagian angka yang Anda ketik sebelumnya belum sampai ke server. Kirim sekarang, atau buang.',
    en: 'Some amounts that you typed earlier never reached the server. Send them now, or discard them.',
  },
  unreadable: (count: number) => ({
    id: `${count} sel bukan jumlah rupiah`,
    en: `Not an amount: ${plural(count, 'cell')}`,
  }),
  discard: { id: 'Buang', en: 'Discard' },
  pasted: (count: number) => ({ id: `${count} sel ditempel`, en: `${plural(count, 'cell')} pasted` }),
  unknownNumbers: (numbers: string) => ({
    id: `Baris ini dilewati karena nomor karyawannya tidak ada di sini: ${numbers}.`,
    en: `These rows were skipped, as nobody here has the number: ${numbers}.`,
  }),
  tooBig: {
    id: 'Tidak ada yang ditempel: datanya melewati tepi tabel. Mulai dari sel lain, atau sertakan nomor karyawan.',
    en: 'Nothing was pasted: it would run past the edge of the grid. Start at another cell, or include employee numbers.',
  },
  nobody: { id: 'Tidak ada karyawan dalam penggajian ini', en: 'Nobody is in this run' },
  noMatch: { id: 'Tidak ada karyawan yang cocok', en: 'No employee matches' },
} satisfies Texts;
