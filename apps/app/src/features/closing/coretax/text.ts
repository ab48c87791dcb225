import { formatRupiah, groupDigits, type Rupiah } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';
import { formatDate, type LocalDate } from '@cloud-hr/rules/time';

export const text = {
  title: { id: 'PPh 21 dan 26', en: 'PPh 21 and 26' },
  due: (payment: LocalDate, filing: LocalDate) => ({
    id: `Setor paling lambat ${formatDate(payment).id}, lapor ${formatDate(filing).id}`,
    en: `Pay by ${formatDate(payment).en}, file by ${formatDate(filing).en}`,
  }),
  withheld: { id: 'Pajak di slip', en: 'Tax on payslips' },
  inFiles: { id: 'Menurut berkas Coretax', en: 'From the Coretax files' },
  dtp: (dtp: Rupiah, payable: Rupiah) => ({
    id: `${formatRupiah(dtp)} ditanggung pemerintah, jadi yang disetor ${formatRupiah(payable)}.`,
    en: `The government bears ${formatRupiah(dtp)}, which leaves ${formatRupiah(payable)} to pay.`,
  }),
  overpaid: {
    id: 'Bulan ini lebih setor. Kompensasikan ke masa pajak berikutnya.',
    en: 'This month is overpaid. Set it against later months.',
  },
  download: (form: string) => ({ id: `Unduh XML ${form}`, en: `Download the ${form} XML` }),
  leaveOut: {
    title: { id: 'Unduh berkas yang belum lengkap?', en: 'Download an incomplete file?' },
    body: (count: number) => ({
      id: `${groupDigits(count)} orang yang datanya belum lengkap tidak disertakan. Mereka harus dilaporkan sendiri di Coretax.`,
      en: `It leaves out ${plural(count, 'person', 'people')} with missing data, whom you must then enter in Coretax yourself.`,
    }),
  },
  noNpwp: {
    id: 'NPWP perusahaan belum diisi. Admin HR dapat mengisinya di profil perusahaan.',
    en: 'The company has no NPWP yet. An HR Admin can enter it in the company profile.',
  },
  enterNpwp: { id: 'Isi NPWP', en: 'Enter the NPWP' },
  slipsDue: (date: LocalDate) => ({
    id: `Berikan 1721-A1 paling lambat ${formatDate(date).id}.`,
    en: `Hand out form 1721-A1 by ${formatDate(date).en}.`,
  }),
  taxSlips: { id: 'Bukti potong', en: 'Tax slips' },
  untried: { id: 'Berkas ini belum pernah diuji di Coretax.', en: 'These files have not been tried in Coretax.' },
} satisfies Texts;
