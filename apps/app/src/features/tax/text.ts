import { groupDigits } from '@cloud-hr/rules/money';
import { plural, type Texts } from '@cloud-hr/rules/text';

export const text = {
  taxSlips: { id: 'Bukti potong', en: 'Tax slips' },
  subtitle: {
    id: 'Salinan untuk penerima. XML untuk Coretax ada di Tutup bulan.',
    en: "The recipients' copies. The XML for Coretax is under Close the month.",
  },
  tabs: {
    annual: { id: 'Tahunan (1721-A1)', en: 'Annual (1721-A1)' },
    monthly: { id: 'Bulanan (BP21, BP26)', en: 'Monthly (BP21, BP26)' },
  },
  kind: { id: 'Jenis', en: 'Kind' },
  gross: { id: 'Penghasilan bruto', en: 'Gross income' },
  tax: { id: 'Pajak', en: 'Tax' },
  none: { id: 'Tidak ada bukti potong untuk masa ini', en: 'No slips are due for this period' },
  noneHint: {
    annual: {
      id: '1721-A1 dibuat untuk pegawai tetap setelah gaji Desember, atau gaji terakhirnya, dikunci.',
      en: "A permanent employee gets a 1721-A1 once December's pay, or their last pay, is locked.",
    },
    monthly: {
      id: 'BP21 dibuat untuk bukan pegawai, pegawai tidak tetap, dan pesangon setelah penggajiannya dikunci.',
      en: 'Non-employees, casual workers and severance get a BP21 once their run is locked.',
    },
  },
  incompleteProfile: {
    id: 'Bukti potong memuat NPWP perusahaan dan penanda tangannya. Isi keduanya sebelum menerbitkan.',
    en: "A slip carries the company's NPWP and its signer. Enter both before you issue any.",
  },
  completeProfile: { id: 'Lengkapi profil', en: 'Complete the profile' },
  issue: { id: 'Terbitkan', en: 'Issue' },
  issueCorrection: { id: 'Terbitkan pembetulan', en: 'Issue a correction' },
  issueAll: (count: number) => ({
    id: `Terbitkan ${groupDigits(count)} bukti potong`,
    en: `Issue ${plural(count, 'slip')}`,
  }),
  issueEffect: {
    id: 'Penerima diberi tahu dan dapat langsung mengunduhnya. Bukti potong yang terbit tidak dapat diubah; pembetulan menjadi versi baru.',
    en: 'Recipients are told, and can download theirs at once. An issued slip never changes: a correction is a new version.',
  },
  issued: { id: 'Bukti potong diterbitkan', en: 'Issued' },
  printing: (printed: number, issued: number) => ({
    id: `Menyiapkan PDF: ${groupDigits(printed)} dari ${groupDigits(issued)}. Anda boleh meninggalkan halaman ini.`,
    en: `Preparing PDFs: ${groupDigits(printed)} of ${groupDigits(issued)}. You can leave this screen.`,
  }),
  downloadAll: { id: 'Unduh semua (ZIP)', en: 'Download all (ZIP)' },
  number: { id: 'Nomor dari Coretax', en: 'Number from Coretax' },
  numberHint: {
    id: 'Penerima melihatnya di samping bukti potongnya. Nomor 1721-A1 diperlukan pemberi kerja berikutnya.',
    en: "The recipient sees it beside their slip. A next employer needs a 1721-A1's number.",
  },
  enterNumber: { id: 'Isi nomor Coretax', en: 'Enter the Coretax number' },
  changeNumber: { id: 'Ubah nomor', en: 'Change the number' },
  preview: { id: 'Pratinjau', en: 'Preview' },
  figure: { id: 'Angka', en: 'Figure' },
  asIssued: { id: 'Saat terbit', en: 'As issued' },
  now: { id: 'Sekarang', en: 'Now' },
  detailsChanged: {
    id: 'Angkanya tetap, tetapi rincian seperti alamat atau penanda tangan berubah sejak terbit.',
    en: 'The figures stand, but a detail such as the address or the signer has changed since it was issued.',
  },
  notDue: {
    id: 'Penghasilan pada bukti potong ini sudah ditarik kembali atau kini dilaporkan dengan cara lain.',
    en: 'The pay on this slip has been taken back, or is now reported in another way.',
  },
  toCancel: (count: number) => ({
    id: `${groupDigits(count)} bukti potong yang sudah terbit perlu dibatalkan.`,
    en: `${plural(count, 'issued slip')} should be cancelled.`,
  }),
  show: { id: 'Tampilkan', en: 'Show' },
  stillDue: {
    id: 'Penghasilannya masih tercatat, jadi bukti potong baru tetap perlu diterbitkan.',
    en: 'The pay still stands, so a new slip is still due.',
  },
  cancel: { id: 'Batalkan bukti potong', en: 'Cancel the slip' },
  issueCancellation: { id: 'Terbitkan pembatalan', en: 'Issue the cancellation' },
  cancelTitle: { id: 'Batalkan bukti potong?', en: 'Cancel this slip?' },
  reasonHint: { id: 'Tercetak pada pembatalannya.', en: 'It is printed on the cancellation.' },
  cancelEffect: {
    id: 'Penerima diberi tahu, dan pembatalan tidak dapat ditarik kembali. Gaji dan pajaknya tidak berubah. Jika sudah dibuat di Coretax, batalkan juga di sana.',
    en: 'The recipient is told, and this cannot be undone. Pay and tax stay as they are. If the slip was made in Coretax, cancel it there too.',
  },
  cancelled: { id: 'Bukti potong dibatalkan', en: 'The slip is cancelled' },
  outdated: {
    id: 'Angka atau identitasnya berubah sejak bukti potong terakhir terbit.',
    en: 'The figures or the identity have changed since the last slip was issued.',
  },
} satisfies Texts;
