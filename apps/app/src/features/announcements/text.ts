import type { Texts } from '@cloud-hr/rules/text';
import { firstScreenText } from './firstScreenText';

export const text = {
  ...firstScreenText,
  add: { id: 'Buat pengumuman', en: 'New announcement' },
  edit: { id: 'Ubah pengumuman', en: 'Edit announcement' },
  manage: { id: 'Kelola pengumuman', en: 'Manage announcements' },
  none: { id: 'Belum ada pengumuman', en: 'No announcements yet' },
  noneHint: { id: 'Pengumuman tampil di Beranda semua karyawan.', en: "An announcement is shown on everyone's Home." },
  createFirst: { id: 'Buat pengumuman pertama', en: 'Create first announcement' },
  pinned: { id: 'Disematkan', en: 'Pinned' },
  notifiesHint: {
    id: 'Dikirim sekali ke semua orang, pada hari pertama tampil.',
    en: 'Sent once to everyone, on the first day it is shown.',
  },
  notified: { id: 'Sudah dikirim. Perubahan tidak dikirim lagi.', en: 'Already sent. Changes are not sent again.' },
  deleteEffect: {
    id: 'Pengumuman dan lampirannya hilang dari Beranda semua orang.',
    en: "It goes from everyone's Home, with its attachment.",
  },
  statuses: {
    planned: { id: 'Terjadwal', en: 'Planned' },
    shown: { id: 'Tampil', en: 'Shown' },
    ended: { id: 'Berakhir', en: 'Ended' },
  },
} satisfies Texts;
