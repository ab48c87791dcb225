import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  components: { id: 'Komponen gaji', en: 'Pay components' },
  add: { id: 'Tambah komponen', en: 'Add component' },
  edit: { id: 'Ubah komponen', en: 'Edit component' },
  none: { id: 'Belum ada tunjangan atau potongan', en: 'No allowances or deductions yet' },
  noneHint: {
    id: 'Gaji pokok, lembur, THR, BPJS, pinjaman, dan PPh 21 sudah tersedia. Tambahkan di sini komponen lain milik perusahaan Anda.',
    en: "Base salary, overtime, THR, BPJS, loans and PPh 21 are built in. Add your company's other components here.",
  },
  createFirst: { id: 'Buat komponen pertama', en: 'Create first component' },
  builtInHint: {
    id: 'Setiap perusahaan memiliki komponen ini. Perlakuannya mengikuti peraturan, dan tarifnya ada di Tabel peraturan.',
    en: 'Every company has these. The law sets how they are treated, and their rates are under Legal tables.',
  },
  people: { id: 'Karyawan', en: 'People' },
  amounts: { id: 'Jumlah per karyawan', en: 'Amounts by person' },
  notTaxed: { id: 'Tidak memengaruhi pajak', en: 'No effect on tax' },
  paidByCompany: { id: 'Ditanggung perusahaan', en: 'Paid by the company' },
  wageHint: {
    id: 'Upah pokok dan tunjangan tetap menjadi dasar lembur, BPJS, THR, dan pesangon.',
    en: 'Overtime, BPJS, THR and severance rest on base pay and fixed allowances.',
  },
  taxHint: {
    earning: {
      id: 'Baris formulir 1721-A1 tempat penghasilan ini dilaporkan.',
      en: 'The line of form 1721-A1 that reports this income.',
    },
    deduction: {
      id: 'Iuran pensiun dan zakat mengurangi pajak setahun. Pilih gaji atau tunjangan bila potongan ini mengurangi penghasilan bruto.',
      en: "Pension contributions and zakat lower the year's tax. Choose salary or allowances if this lowers gross income.",
    },
  },
  nonCashHint: {
    id: 'Misalnya premi asuransi atau natura: tidak menambah gaji yang diterima.',
    en: 'An insurance premium or a benefit in kind, say. It adds nothing to take-home pay.',
  },
  cappedHint: {
    id: 'Untuk denda, ganti rugi, sewa, dan kasbon, yang bersama cicilan pinjaman dibatasi oleh peraturan.',
    en: 'For fines, damages, rent and advances, which the law limits together with loan instalments.',
  },
  usualHint: { id: 'Hanya sebagai usulan saat menetapkan jumlah.', en: 'Only a suggestion when you set amounts.' },
} satisfies Texts;
