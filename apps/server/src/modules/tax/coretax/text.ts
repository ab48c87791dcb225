import { formatRupiah, type Rupiah } from '@cloud-hr/rules/money';
import type { Texts } from '@cloud-hr/rules/text';
import { formatPeriod, type Period } from '@cloud-hr/rules/time';

export const text = {
  noTin: { id: 'NIK atau NPWP belum diisi.', en: 'There is no NIK or NPWP.' },
  noPassport: { id: 'Nomor paspor belum diisi.', en: 'There is no passport number.' },
  noCountry: {
    id: 'Isi negara domisili pajaknya, yang tidak boleh Indonesia.',
    en: 'Enter their country of tax residence, which cannot be Indonesia.',
  },
  noForeignTin: { id: 'Nomor pajak luar negeri (TIN) belum diisi.', en: 'There is no foreign tax number.' },
  noDomicileReceipt: {
    id: 'Tarif P3B memerlukan nomor tanda terima SKD.',
    en: 'A treaty rate needs the receipt number of the certificate of domicile.',
  },
  noEarlierNumber: {
    id: 'Nomor bukti potong dari pemberi kerja sebelumnya belum diisi.',
    en: "The number of the earlier employer's slip is missing.",
  },
  negativeLine: { id: 'Ada baris penghasilan setahun yang negatif.', en: "A line of the year's income is negative." },
  noLongerLast: {
    id: 'Bulan ini bukan lagi masa pajak terakhirnya. Buat penggajian koreksi.',
    en: 'This is no longer their last tax period. Make a correction run.',
  },
  noEarlierNumberYet: {
    id: 'Catat nomor Coretax pada 1721-A1 pekerjaan sebelumnya, di Bukti potong perusahaannya. Nomor itu lalu terbawa ke sini.',
    en: "Record the Coretax number on the 1721-A1 of their earlier employment, under that company's Tax slips. It then arrives here.",
  },
  pastExit: (month: Period) => ({
    id: `Gaji ini dikunci sebelum tanggal keluarnya dicatat, jadi tidak masuk berkas. Buat penggajian koreksi untuk ${formatPeriod(month).id}, dan batalkan bukti potong bulan ini di Coretax jika sudah diimpor.`,
    en: `This pay was locked before their exit was recorded, so it is left out. Make a correction run for ${formatPeriod(month).en}, and cancel this month's record in Coretax if it was imported.`,
  }),
  takenBack: (month: Period) => ({
    id: `Gaji ini sudah ditarik kembali lewat koreksi ${formatPeriod(month).id}, jadi tidak masuk berkas. Cukup batalkan bukti potong bulan ini di Coretax jika sudah diimpor.`,
    en: `The correction for ${formatPeriod(month).en} took this pay back, so it is left out. Just cancel this month's record in Coretax if it was imported.`,
  }),
  tookBack: {
    id: 'Berkasnya benar. Selisih ini pajak bulan-bulan setelah ia keluar, yang dibalik oleh koreksi bulan ini. Batalkan bukti potong bulan-bulan itu di Coretax.',
    en: "The file is right. This is the tax of the months after they left, which this month's correction reversed. Cancel those months' records in Coretax.",
  },
  differs: (imported: Rupiah, withheld: Rupiah) => ({
    id: `Dari berkas ini Coretax menghitung ${formatRupiah(imported)}, sedangkan yang dipotong ${formatRupiah(withheld)}. Sesuaikan di Coretax, misalnya untuk pesangon yang dicicil.`,
    en: `From this file Coretax will work out ${formatRupiah(imported)}, but ${formatRupiah(withheld)} was withheld. Adjust it in Coretax, as for severance paid in instalments.`,
  }),
} satisfies Texts;
