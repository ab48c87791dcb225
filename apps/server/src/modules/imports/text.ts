import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  template: { id: 'Templat', en: 'Template' },
  reports: {
    problems: { id: 'Masalah impor', en: 'Import problems' },
    changes: { id: 'Pratinjau impor', en: 'Import preview' },
  },
  readAs: { id: 'Dibaca sebagai', en: 'Read as' },
  noRows: {
    id: 'Tidak ada baris data di bawah judul kolom. Periksa lembar dan baris judul yang dipilih.',
    en: 'There are no rows of data under the header. Check the sheet and the header row that were chosen.',
  },
  otherSheets: (names: string) => ({
    id: `Lembar lain tampaknya juga berisi data ini, dan tidak ikut dibaca: ${names}. Impor lembar itu satu per satu.`,
    en: `Other sheets seem to hold this data too, and were not read: ${names}. Import them one at a time.`,
  }),
  monthFirst: {
    id: 'Ada tanggal yang hanya mungkin jika bulannya di depan, jadi semua tanggal dibaca bulan/tanggal/tahun.',
    en: 'Some dates only make sense with the month first, so all were read as month/day/year.',
  },
  exampleName: { id: 'Contoh Nama', en: 'Example Name' },
  unknownPerson: {
    id: 'Karyawan ini tidak ditemukan. Periksa penulisannya, atau impor karyawannya lebih dulu.',
    en: 'No such employee was found. Check the spelling, or import the employees first.',
  },
  severalPeople: {
    id: 'Ini cocok dengan lebih dari satu karyawan. Tulis nomor karyawannya dengan lengkap.',
    en: 'This fits more than one employee. Give the employee number in full.',
  },
  otherName: (name: string) => ({
    id: `Nomor di baris ini milik ${name}, jadi perbaiki nomor atau namanya.`,
    en: `The number in this row belongs to ${name}, so correct the number or the name.`,
  }),
  repeated: {
    id: 'Baris lain sudah berisi data yang sama untuk orang ini. Gabungkan, atau hapus salah satunya.',
    en: 'Another row already covers this for the same person. Merge the two, or remove one.',
  },
  awaitsApproval: {
    id: 'Perubahan jabatan atau gajinya masih menunggu persetujuan, jadi keduanya tidak diubah.',
    en: 'A change to their job or salary still awaits approval, so neither is changed.',
  },
  goesToApproval: {
    id: 'Perubahan jabatan, gaji pokok, dan pemberhentian akan dikirim untuk disetujui, dan baru berlaku setelahnya.',
    en: 'Changes of job or base salary, and exits, will be sent for approval and apply only after it.',
  },
} satisfies Texts;
