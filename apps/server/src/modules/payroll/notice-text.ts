import type { Phrase, Texts } from '@cloud-hr/rules/text';

export const text = {
  ownRuns: (names: Phrase) => ({
    id: `Sudah punya penggajian sendiri bulan ini, jadi tidak diikutkan: ${names.id}.`,
    en: `Left out, as they have a run of their own this month: ${names.en}.`,
  }),
  sharedMonth: (name: Phrase) => ({
    id: `"${name.id}" juga belum dikunci. Pajak dihitung dari total sebulan, jadi hitung ulang yang dikunci belakangan.`,
    en: `"${name.en}" is open too. Tax is on the month's total, so recalculate whichever is locked second.`,
  }),
  leaversOwed: (names: Phrase) => ({
    id: `Ada selisih gaji atau klaim karyawan yang sudah keluar: ${names.id}. Buat koreksi untuk bulan keluarnya, lalu untuk bulan sesudahnya yang masih berselisih.`,
    en: `Pay or a claim is unsettled for people who have left: ${names.en}. Make a correction for the month they left, then for any later month that still differs.`,
  }),
  arrivalsShort: (names: Phrase) => ({
    id: `Tunjangan atau potongannya lebih sedikit daripada di perusahaan asal: ${names.id}. Potongan hanya ikut pindah jika di sini ada yang bernama sama.`,
    en: `Fewer allowances or deductions than at their earlier company: ${names.en}. A deduction follows a transfer only if one here has the same name.`,
  }),
  contractsUndecided: (names: Phrase) => ({
    id: `Kontraknya habis dan belum diperpanjang atau diakhiri, jadi digaji seolah diperpanjang: ${names.id}. Minta HR memutuskannya sebelum mengunci, karena gaji dan pajaknya berbeda.`,
    en: `Paid as if renewed, as their contract runs out and has been neither extended nor ended: ${names.en}. Have HR decide before the lock, since the pay and the tax differ.`,
  }),
  joinersLeftOut: (names: Phrase) => ({
    id: `Karyawan baru ini belum mendapat tunjangan yang diterima sebagian besar rekannya: ${names.id}.`,
    en: `These joiners lack an allowance that most of their colleagues have: ${names.en}.`,
  }),
  lockRejected: (name: string, comment: string | null) => ({
    id: `${name} menolak penguncian${comment ? `: "${comment}"` : '.'}`,
    en: `${name} rejected the lock${comment ? `: "${comment}"` : '.'}`,
  }),
  provisional: (titles: Phrase) => ({
    id: `Memakai angka sementara: ${titles.id}. Selisihnya diselesaikan setelah angka resminya diisi.`,
    en: `Uses provisional figures: ${titles.en}. A later run settles the difference once the real ones are in.`,
  }),
  yearUnconfirmed: (year: number) => ({
    id: `Tabel pajak dan BPJS untuk ${year} belum dikonfirmasi.`,
    en: `The tax and BPJS tables for ${year} have not been confirmed.`,
  }),
  noHolidays: (year: number) => ({
    id: `Hari libur nasional ${year} belum diisi, jadi dihitung sebagai hari kerja.`,
    en: `The national holidays of ${year} have not been entered, so they count as working days.`,
  }),
  beforeCutOff: (date: Phrase) => ({
    id: `Dihitung sebelum kehadiran ditutup pada ${date.id}. Tunjangan harian dan ketidakhadiran pada sisa harinya masuk penggajian berikutnya.`,
    en: `Calculated before attendance closes on ${date.en}. Daily allowances and absences of the days left go into the next run.`,
  }),
  noReligion: (names: Phrase) => ({
    id: `Tidak diikutkan karena hari rayanya belum diketahui: ${names.id}. Isi agamanya, atau bayarkan per orang.`,
    en: `Left out, as their holiday is unknown: ${names.en}. Enter their religion, or pay them one by one.`,
  }),
} satisfies Texts;
