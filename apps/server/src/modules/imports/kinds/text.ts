import { groupDigits } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  pay: {
    perDay: (name: string) => ({ id: `${name} per hari`, en: `${name} per day` }),
    salaryNeedsHr: {
      id: 'Gaji pokok ini berbeda dari yang tercatat, dan hanya Admin HR yang dapat mengubahnya. Jangan impor kolom ini, atau minta Admin HR.',
      en: 'This base salary differs from the one on record, and only an HR Admin can change it. Leave the column out, or ask an HR Admin.',
    },
  },
  inputs: {
    notInRun: {
      id: 'Karyawan ini tidak dibayar dalam penggajian yang dipilih.',
      en: 'This employee is not paid in the run that was chosen.',
    },
    negativeDeduction: {
      id: 'Potongan yang negatif justru menambah gaji. Tulis tanpa tanda minus; pengembalian diisi langsung di tabel input.',
      en: 'A negative deduction would add to pay. Write it without the minus; enter a refund in the input grid itself.',
    },
  },
  leave: {
    quota: { id: 'Hak cuti tahunan', en: 'Annual leave entitlement' },
    taken: { id: 'Cuti tahunan terpakai', en: 'Annual leave taken' },
    left: (name: { id: string; en: string }) => ({ id: `Sisa ${name.id.toLowerCase()}`, en: `${name.en} left` }),
    overdrawn: {
      id: 'Cuti yang terpakai melebihi haknya, padahal saldo tidak dapat negatif.',
      en: 'More was taken than the entitlement, and a balance cannot be negative.',
    },
  },
  loans: {
    repaid: { id: 'Sudah dibayar', en: 'Already repaid' },
    months: { id: 'Tenor (bulan)', en: 'Term (months)' },
    examplePurpose: { id: 'Biaya sekolah', en: 'School fees' },
    settled: { id: 'Sudah lunas, jadi tidak diimpor.', en: 'It is paid off, so it is not imported.' },
    disagrees: {
      id: 'Sisa ini tidak cocok dengan jumlah pinjaman dan yang sudah dibayar.',
      en: 'This balance does not agree with the amount lent and the amount repaid.',
    },
    onRecord: {
      id: 'Pinjaman ini sudah tercatat dengan sisa atau cicilan lain, dan dibiarkan. Jika ini pinjaman baru, isi tanggal pemberiannya.',
      en: 'This loan is on record with another balance or instalment, and is left as it is. If it is a new loan, give the date it was granted.',
    },
    another: {
      id: 'Karyawan ini sudah punya pinjaman berjalan. Baris ini menjadi pinjaman tambahan.',
      en: 'This employee already has a running loan. This row becomes a further one.',
    },
  },
  opening: {
    year: { id: 'Tahun', en: 'Year' },
    month: { id: 'Bulan', en: 'Month' },
    otherYear: {
      id: 'Tahun ini berbeda dari tahun di kolom bulan.',
      en: 'This differs from the year in the month column.',
    },
    refund: {
      id: 'Pajak negatif dibaca sebagai pengembalian. Jika ini pajak yang dipotong, tulis tanpa tanda minus.',
      en: 'Negative tax is read as a refund. If it was withheld, write it without the minus.',
    },
    missing: {
      id: 'Kolom ini tidak ada, jadi dianggap nol. Bagi peserta BPJS, pajak Desember akan keliru tanpanya.',
      en: "There is no such column, so it counts as zero. For BPJS members, December's tax will be wrong without it.",
    },
  },
  roster: {
    day: { id: 'Sif pada tanggal di judul kolom', en: "The shift on the heading's date" },
    date: { id: 'Tanggal', en: 'Date' },
    shift: { id: 'Sif', en: 'Shift' },
    leaveAlone: { id: 'Biarkan seperti sekarang', en: 'Leave the day as it is' },
    notADay: {
      id: 'Judul kolom ini bukan tanggal dalam bulan yang dipilih.',
      en: "This column's heading is not a date in the month that was chosen.",
    },
  },
  scans: {
    at: { id: 'Tanggal dan jam', en: 'Date and time' },
    date: { id: 'Tanggal', en: 'Date' },
    time: { id: 'Jam', en: 'Time' },
    clockIn: { id: 'Scan masuk', en: 'Clock in' },
    clockOut: { id: 'Scan pulang', en: 'Clock out' },
    day: { id: 'Jam-jam pada tanggal di judul kolom', en: "The times on the heading's date" },
    notADate: { id: 'Judul kolom ini bukan tanggal yang lengkap.', en: "This column's heading is not a whole date." },
    scans: { id: 'Scan', en: 'Scans' },
    records: { id: 'Catatan absen baru', en: 'New clock records' },
    unknownPin: {
      id: 'PIN ini belum dimiliki karyawan mana pun, jadi scan-nya dilewati. Isi PIN di data karyawan, lalu impor lagi berkas ini.',
      en: "No employee has this PIN, so its scans are skipped. Enter the PIN in the employee's record, then import this file again.",
    },
    noOwner: (pins: number) => ({
      id: `${groupDigits(pins)} PIN tidak dikenal. Daftar lengkapnya ada di unduhan masalah.`,
      en: `${plural(pins, 'PIN is', 'PINs are')} not known. The download of problems lists them all.`,
    }),
  },
} satisfies Texts;
