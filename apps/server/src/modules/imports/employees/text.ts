import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  exportTitle: { id: 'Data karyawan', en: 'Employee data' },
  lastName: { id: 'Nama belakang', en: 'Last name' },
  division: { id: 'Divisi (di atas unit)', en: 'Division (above the unit)' },
  section: { id: 'Bagian (di bawah unit)', en: 'Section (under the unit)' },
  noProgramme: { id: 'Tidak ikut', en: 'None' },
  notProgrammes: {
    id: 'Tulis programnya, seperti "Kesehatan, JHT, JP, JKK, JKM", atau "Tidak ikut".',
    en: 'List the programmes, like "Kesehatan, JHT, JP, JKK, JKM", or write "None".',
  },
  notNationality: {
    id: 'Tulis WNI, atau kode negara tiga huruf seperti JPN.',
    en: "Write WNI for an Indonesian, or the country's three-letter code, such as JPN.",
  },
  notEmail: {
    id: 'Ini bukan alamat e-mail, jadi tidak diimpor.',
    en: 'This is not an e-mail address, so it is left out.',
  },
  phoneZeroLost: {
    id: 'Nol di depan nomor ini tampaknya dibuang Excel, jadi ditambahkan kembali.',
    en: 'Excel seems to have dropped the leading zero of this number, so it was put back.',
  },
  accountZerosLost: {
    id: 'Nomor rekening ini tersimpan sebagai angka atau lebih pendek dari lazimnya, jadi nol di depannya mungkin hilang. Cocokkan dengan buku tabungan.',
    en: 'This account is stored as a number or is shorter than usual, so leading zeros may be lost. Check it against the bank book.',
  },
  noSalary: {
    id: 'Gaji pokok tidak diisi, jadi dicatat Rp0. Impor gajinya sebelum penggajian pertama.',
    en: 'No base salary is given, so it is recorded as Rp0. Import their pay before the first payroll.',
  },
  dailyOrMonthly: {
    id: 'Untuk pekerja berstatus "Harian": apakah gaji pokoknya ditulis per hari atau per bulan?',
    en: 'For workers of the type "Harian": is their base salary written by the day or by the month?',
  },
  noProbationEnd: {
    id: 'Masa percobaannya tidak tercatat tanpa tanggal akhir. Tambahkan kolom "Akhir percobaan", atau isi di profilnya.',
    en: 'Their probation is not recorded without its last day. Add a column "Probation end", or enter it on their profile.',
  },
  notGrade: {
    id: 'Golongan di sini berupa angka 1–99, jadi jabatan baru ini diberi golongan 1. Ubah di Organisasi.',
    en: 'A grade here is a number from 1 to 99, so this new position gets grade 1. Change it under Organization.',
  },
  severalUnits: {
    id: 'Ada beberapa unit dengan nama ini. Tulis juga unit di atasnya, seperti "Pabrik > Gudang".',
    en: 'Several units have this name. Write the one above it too, like "Factory > Warehouse".',
  },
  severalPositions: {
    id: 'Jabatan ini ada di beberapa unit. Isi unitnya.',
    en: 'Several units have this position. Give the unit.',
  },
  someoneElse: (name: string) => ({
    id: `Nomor ini milik ${name}. Beri nomor lain; jika orangnya sama, sertakan NIK atau nama seperti yang tercatat.`,
    en: `This number belongs to ${name}. Use another; if it is the same person, give their NIK or name as it is on record.`,
  }),
  nikTaken: (name: string) => ({
    id: `NIK ini juga dipakai ${name}. Perbaiki NIK-nya, atau pakai nomor karyawan yang sama.`,
    en: `${name} has this NIK too. Correct the NIK, or use the same employee number.`,
  }),
  unknownManager: {
    id: 'Atasan ini tidak ada di berkas maupun di data karyawan. Tulis nomor karyawan atau nama lengkapnya.',
    en: 'This manager is neither in the file nor on record. Give their employee number or full name.',
  },
  managerLoop: {
    id: 'Rantai atasannya berputar atau terlalu panjang. Periksa atasan di baris ini dan di atasnya.',
    en: 'The chain of managers loops or is too long. Check the manager in this row, and theirs.',
  },
  contractKept: {
    id: 'Akhir kontrak yang tercatat berbeda, dan dibiarkan. Perpanjang atau koreksi kontraknya di profil karyawan.',
    en: "Another contract end is on record, and is left as it is. Extend or correct the contract on the employee's profile.",
  },
  newUnits: (names: string) => ({ id: `Unit yang akan dibuat: ${names}`, en: `Units that will be created: ${names}` }),
  newPositions: (names: string) => ({
    id: `Jabatan yang akan dibuat: ${names}`,
    en: `Positions that will be created: ${names}`,
  }),
} satisfies Texts;
