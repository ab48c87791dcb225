import type { Audience, DatedPay } from '@cloud-hr/contract/compensation';
import { formatRate, formatRupiah } from '@cloud-hr/rules/money';
import { joinWordings, plural, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { formatDate } from '@cloud-hr/rules/time';

function pay({ amount, rate }: DatedPay): Phrase {
  if (rate !== null) return { id: `${formatRate(rate).id} gaji pokok`, en: `${formatRate(rate).en} of base salary` };
  return amount ? joinWordings([formatRupiah(amount)]) : { id: 'Berhenti', en: 'Stopped' };
}

export const text = {
  pay,
  since: ({ from }: DatedPay) => ({ id: `Mulai ${formatDate(from).id}`, en: `From ${formatDate(from).en}` }),
  payFrom: (dated: DatedPay) => ({
    id: `${pay(dated).id} mulai ${formatDate(dated.from).id}`,
    en: `${pay(dated).en} from ${formatDate(dated.from).en}`,
  }),
  changeOf: ({ from }: DatedPay) => ({
    id: `perubahan per ${formatDate(from).id}`,
    en: `the change of ${formatDate(from).en}`,
  }),
  title: { id: 'Tunjangan dan potongan', en: 'Allowances and deductions' },
  none: { id: 'Belum ada selain gaji pokok.', en: 'Nothing beyond base salary yet.' },
  noComponents: {
    id: 'Belum ada komponen tetap. Admin Payroll dapat menambahkannya di Pengaturan gaji.',
    en: 'There is no recurring component yet. A Payroll Admin can add one under Payroll setup.',
  },
  noPeople: { id: 'Belum ada karyawan', en: 'No employees yet' },
  nobodyHasIt: {
    id: 'Belum ada yang mendapatkannya. Pilih seseorang di bawah, atau tetapkan untuk banyak orang sekaligus.',
    en: 'Nobody has this yet. Choose someone below, or set it for many people at once.',
  },
  set: { id: 'Tetapkan jumlah', en: 'Set an amount' },
  add: { id: 'Tambah', en: 'Add' },
  setInBulk: { id: 'Tetapkan untuk banyak orang', en: 'Set for many people' },
  setFor: (people: number) => ({
    id: `Tersimpan untuk ${people} orang`,
    en: `Saved for ${plural(people, 'person', 'people')}`,
  }),
  audience: { id: 'Untuk siapa', en: 'For whom' },
  audienceHint: {
    id: 'Berlaku bagi karyawan yang ada sekarang. Karyawan baru perlu ditetapkan sendiri.',
    en: 'This reaches the people who are there now. Later hires need their own amount.',
  },
  audiences: {
    people: { id: 'Karyawan tertentu', en: 'Chosen people' },
    unit: { id: 'Satu unit dan unit di bawahnya', en: 'A unit and those below it' },
    position: { id: 'Satu jabatan', en: 'A position' },
    recipients: { id: 'Semua yang sudah mendapatkannya', en: 'Everyone who already has it' },
    everyone: { id: 'Semua karyawan', en: 'All employees' },
  } satisfies Record<Audience, Phrase>,
  people: { id: 'Karyawan', en: 'People' },
  basis: { id: 'Besarnya', en: 'How much' },
  bases: {
    amount: { id: 'Rupiah', en: 'Rupiah' },
    rate: { id: '% gaji pokok', en: '% of base salary' },
    stop: { id: 'Hentikan', en: 'Stop it' },
  },
  amount: {
    fixed: { id: 'Jumlah per bulan', en: 'Amount a month' },
    attendance: { id: 'Jumlah per hari hadir', en: 'Amount for each day attended' },
  },
  rate: { id: 'Persentase gaji pokok', en: 'Percentage of base salary' },
  from: { id: 'Berlaku mulai', en: 'From' },
  fromHint: {
    id: 'Tanggal di bulan yang sudah dikunci menjadi rapel di penggajian berikutnya.',
    en: 'A date in a locked month becomes back pay in the next run.',
  },
  to: { id: 'Sampai', en: 'Until' },
  toHint: { id: 'Setelah itu kembali ke jumlah semula.', en: 'After this day the earlier amount returns.' },
  next: { id: 'Perubahan berikutnya', en: 'Next change' },
  history: { id: 'Riwayat', en: 'History' },
  deleteEffect: {
    id: 'Jumlah sebelum perubahan ini akan berlaku terus. Selisih pada bulan yang sudah dikunci masuk ke penggajian berikutnya.',
    en: 'The amount before this change will run on. Any difference in a locked month goes into the next run.',
  },
} satisfies Texts;
