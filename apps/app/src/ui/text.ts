import { groupDigits } from '@cloud-hr/rules/money';
import type { Phrase, Texts } from '@cloud-hr/rules/text';

/** Words that every area uses. */
export const commonText = {
  save: { id: 'Simpan', en: 'Save' },
  saved: { id: 'Tersimpan', en: 'Saved' },
  cancel: { id: 'Batal', en: 'Cancel' },
  close: { id: 'Tutup', en: 'Close' },
  back: { id: 'Kembali', en: 'Back' },
  edit: { id: 'Ubah', en: 'Edit' },
  delete: { id: 'Hapus', en: 'Delete' },
  deleted: { id: 'Terhapus', en: 'Deleted' },
  download: { id: 'Unduh', en: 'Download' },
  retry: { id: 'Coba lagi', en: 'Retry' },
  refresh: { id: 'Muat ulang', en: 'Refresh' },
  search: { id: 'Cari', en: 'Search' },
  choose: { id: 'Pilih…', en: 'Choose…' },
  all: { id: 'Semua', en: 'All' },
  none: { id: 'Tidak ada', en: 'None' },
  yes: { id: 'Ya', en: 'Yes' },
  no: { id: 'Tidak', en: 'No' },
  name: { id: 'Nama', en: 'Name' },
  date: { id: 'Tanggal', en: 'Date' },
  status: { id: 'Status', en: 'Status' },
  allStatuses: { id: 'Semua status', en: 'All statuses' },
  from: { id: 'Dari', en: 'From' },
  to: { id: 'Sampai', en: 'To' },
  reason: { id: 'Alasan', en: 'Reason' },
  total: { id: 'Total', en: 'Total' },
  seeAll: { id: 'Lihat semua', en: 'See all' },
  remove: (what: string) => ({ id: `Hapus ${what}`, en: `Remove ${what}` }),
} satisfies Texts;

export const uiText = {
  deleteNamed: (name: Phrase) => ({ id: `Hapus ${name.id}?`, en: `Delete ${name.en}?` }),
  optional: { id: 'opsional', en: 'optional' },
  loading: { id: 'Memuat', en: 'Loading' },
  loadFailed: { id: 'Data tidak dapat dimuat', en: 'This could not be loaded' },
  noMatch: { id: 'Tidak ada yang cocok', en: 'Nothing matches' },
  noMatchHint: { id: 'Ubah kata pencarian atau filternya.', en: 'Change the search or the filters.' },
  showMore: { id: 'Tampilkan lebih banyak', en: 'Show more' },
  moreActions: { id: 'Tindakan lain', en: 'More actions' },
  actionsFor: (what: string) => ({ id: `Tindakan untuk ${what}`, en: `Actions for ${what}` }),
  rowCount: (count: number) => ({
    id: `${groupDigits(count)} baris`,
    en: `${groupDigits(count)} ${count === 1 ? 'row' : 'rows'}`,
  }),
  moveUp: (what: string) => ({ id: `Naikkan ${what}`, en: `Move ${what} up` }),
  moveDown: (what: string) => ({ id: `Turunkan ${what}`, en: `Move ${what} down` }),
  export: { id: 'Ekspor', en: 'Export' },
  previousMonth: { id: 'Bulan sebelumnya', en: 'Previous month' },
  nextMonth: { id: 'Bulan berikutnya', en: 'Next month' },
  previousYear: { id: 'Tahun sebelumnya', en: 'Previous year' },
  nextYear: { id: 'Tahun berikutnya', en: 'Next year' },
  discard: {
    title: { id: 'Buang perubahan?', en: 'Discard your changes?' },
    body: { id: 'Isian Anda belum disimpan.', en: 'What you entered is not saved.' },
    action: { id: 'Buang', en: 'Discard' },
  },
} satisfies Texts;

export const languageNames = { id: 'Indonesia', en: 'English' };
