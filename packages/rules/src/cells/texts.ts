import type { Texts } from '../text';

export const refusals = {
  blank: { id: 'Sel ini kosong, padahal wajib. Isi nilainya.', en: 'This cell is required but empty. Fill it in.' },
  digitsCut: {
    id: 'Excel memotong digit angka ini. Ubah format kolom menjadi Teks, lalu ketik ulang dari dokumen aslinya.',
    en: 'Excel cut the digits of this number. Format the column as Text, then retype it from the original document.',
  },
  notNumber: {
    id: 'Isi sel ini tidak terbaca sebagai angka. Tulis seperti 12 atau 7,5.',
    en: 'This cannot be read as a number. Write it like 12 or 7.5.',
  },
  notMoney: {
    id: 'Isi sel ini tidak terbaca sebagai jumlah rupiah. Tulis lengkap, seperti 5.250.000.',
    en: 'This cannot be read as an amount of rupiah. Write it in full, like 5.250.000.',
  },
  notDate: {
    id: 'Tanggal ini tidak terbaca atau tidak ada di kalender. Tulis seperti 2 November 2026.',
    en: 'This date cannot be read or does not exist. Write it like 2 November 2026.',
  },
  otherDateOrder: {
    id: 'Urutan tanggal dan bulannya berbeda dari tanggal lain di berkas ini. Periksa semua tanggal dan samakan urutannya.',
    en: 'Day and month are in a different order from the rest of the file. Check every date and use one order.',
  },
  notMonth: {
    id: 'Isi sel ini tidak terbaca sebagai bulan. Tulis seperti 11 atau November 2026.',
    en: 'This cannot be read as a month. Write it like 11 or November 2026.',
  },
  notDateTime: {
    id: 'Tidak ada jam yang terbaca setelah tanggal. Tulis seperti 2026-11-02 07:38.',
    en: 'No readable time follows the date. Write it like 2026-11-02 07:38.',
  },
  notTime: {
    id: 'Isi sel ini bukan jam antara 00:00 dan 23:59. Tulis seperti 07:38.',
    en: 'This is not a time from 00:00 to 23:59. Write it like 07:38.',
  },
  notIdentifier: {
    id: 'Excel mengubah nomor ini menjadi nilai lain. Ubah format kolom menjadi Teks, lalu ketik ulang.',
    en: 'Excel turned this number into another kind of value. Format the column as Text, then retype it.',
  },
  notNik: {
    id: 'NIK harus 16 digit. Salin dari KTP, atau cocokkan kolom ini ke nomor karyawan jika itu isinya.',
    en: 'A NIK has 16 digits. Copy it from the KTP, or match this column to the employee number if it holds those.',
  },
  notNpwp: {
    id: 'NPWP harus 15 atau 16 digit. Salin dari kartu NPWP.',
    en: 'An NPWP has 15 or 16 digits. Copy it from the tax card.',
  },
  npwpZerosLost: {
    id: 'NPWP ini terlalu pendek; Excel mungkin membuang nol di depannya. Ubah format kolom menjadi Teks, lalu ketik ulang.',
    en: 'This NPWP is too short; Excel may have dropped its leading zeros. Format the column as Text, then retype it.',
  },
  notPtkp: {
    id: 'Status PTKP ini tidak dikenal. Tulis TK/0 sampai TK/3, atau K/0 sampai K/3.',
    en: 'This PTKP status is not known. Write TK/0 to TK/3, or K/0 to K/3.',
  },
  notWorkerType: {
    id: 'Jenis pekerja ini tidak dikenal. Tulis Tetap, Kontrak, atau Bukan Pegawai.',
    en: 'This worker type is not known. Write Permanent, Contract or Non-employee.',
  },
  notSex: {
    id: 'Jenis kelamin ini tidak dikenal. Tulis Laki-laki atau Perempuan.',
    en: 'This cannot be read as a sex. Write Male or Female.',
  },
  notReligion: {
    id: 'Penulisan agama ini tidak dikenal. Tulis Islam, Protestan, Katolik, Hindu, Buddha, Konghucu, atau Lainnya.',
    en: 'This spelling of a religion is not known. Write Islam, Protestant, Catholic, Hindu, Buddhist, Confucian or Other.',
  },
  notYesNo: { id: 'Jawaban ini tidak jelas. Tulis Ya atau Tidak.', en: 'This answer is not clear. Write Yes or No.' },
} satisfies Texts;

export const questions = {
  unclearSeparator: {
    id: 'Titik atau koma di sini bisa berarti ribuan atau desimal. Tulis tanpa pemisah ribuan, dengan paling banyak dua desimal.',
    en: 'The dot or comma here could mark thousands or decimals. Write it with no thousands separator and at most two decimals.',
  },
  timeOrNumber: {
    id: 'Nilai ini bisa berarti jam dan menit, atau angka desimal. Tulis dengan titik dua, seperti 7:30.',
    en: 'This could be hours and minutes, or a decimal number. Write it with a colon, like 7:30.',
  },
  lastDigitsUnsure: {
    id: 'Excel hanya menyimpan 15 digit, jadi akhir nomor ini mungkin berubah. Periksa dokumen aslinya, lalu ketik sebagai Teks.',
    en: 'Excel keeps only 15 digits, so the end of this number may have changed. Check the original document and type it as Text.',
  },
  jointPtkp: {
    id: 'K/I menggabungkan penghasilan suami dan istri, dan tidak dipakai untuk pemotongan. Pilih status karyawan sendiri, seperti K/1 atau TK/0.',
    en: "K/I joins a couple's incomes and is not used for withholding. Choose the employee's own status, like K/1 or TK/0.",
  },
  tooManyDependants: {
    id: 'PTKP menghitung paling banyak tiga tanggungan. Jika jumlahnya memang lebih, pilih K/3 atau TK/3.',
    en: 'PTKP counts at most three dependants. If there really are more, choose K/3 or TK/3.',
  },
  dependantsMissing: {
    id: 'Status kawin saja tidak menunjukkan jumlah tanggungan. Pilih statusnya, seperti K/1 atau TK/0.',
    en: 'Marital status alone does not give the dependants. Choose the status, like K/1 or TK/0.',
  },
  unclearWorkerType: {
    id: 'Status ini bisa termasuk lebih dari satu jenis pekerja. Lihat perjanjiannya, lalu pilih Tetap, Kontrak, atau Bukan Pegawai.',
    en: 'This fits more than one worker type. Check the agreement, then choose Permanent, Contract or Non-employee.',
  },
  unclearP: {
    id: 'P bisa berarti Perempuan atau Pria. Pilih artinya.',
    en: 'P could be Perempuan (female) or Pria (male). Choose which.',
  },
} satisfies Texts;
