import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  yes: { id: 'Ya', en: 'Yes' },
  no: { id: 'Tidak', en: 'No' },
  unknownChoice: {
    id: 'Nilai ini belum dikenal. Pilih artinya.',
    en: 'This value is not known. Choose what it means.',
  },
  chooseForBlank: {
    id: 'Data ini wajib. Pilih satu nilai untuk semua baris itu, atau lengkapi berkasnya.',
    en: 'This is required. Choose one value for all those rows, or complete the file.',
  },
  blank: { id: 'Sel ini kosong, padahal wajib. Isi nilainya.', en: 'This cell is required but empty. Fill it in.' },
  noColumn: {
    id: 'Data ini wajib, tetapi belum ada kolomnya. Cocokkan sebuah kolom, atau tambahkan di berkas.',
    en: 'This is required, but no column holds it. Match a column to it, or add one to the file.',
  },
  formulaError: {
    id: 'Rumus di sel ini gagal. Perbaiki rumusnya, atau ketik nilainya.',
    en: 'The formula in this cell failed. Fix it, or type the value.',
  },
  shifted: {
    id: 'Baris ini punya lebih banyak kolom daripada judulnya, mungkin karena koma dalam nama atau angka. Apit nilai itu dengan tanda kutip, atau unggah sebagai .xlsx.',
    en: 'This row has more columns than the header, perhaps from a comma in a name or number. Put that value in quotation marks, or upload the file as .xlsx.',
  },
  doubts: {
    meaning: {
      id: 'Judul ini punya lebih dari satu arti. Pastikan pilihannya sesuai dengan isi kolom.',
      en: 'This heading has more than one meaning. Check the choice against what the column holds.',
    },
    twin: (letter: string) => ({
      id: `Kolom ${letter} tampaknya berisi data yang sama, dan hanya satu yang dapat dipakai.`,
      en: `Column ${letter} seems to hold the same thing, and only one can be used.`,
    }),
    amounts: {
      id: 'Kolom ini berisi jumlah uang, tetapi judulnya belum dikenal. Pilih artinya, atau pastikan memang tidak diimpor.',
      en: 'This column holds amounts, but its heading is not known. Choose what it is, or confirm that it is left out.',
    },
  },
  skips: {
    total: { id: 'Baris jumlah', en: 'A total' },
    example: { id: 'Baris contoh', en: 'An example' },
    header: { id: 'Judul kolom yang berulang', en: 'The header again' },
    note: { id: 'Catatan atau subjudul', en: 'A note or subheading' },
  },
} satisfies Texts;
