import type { Texts } from '@cloud-hr/rules/text';

export const text = {
  title: { id: 'Notifikasi', en: 'Notifications' },
  withUnread: (count: number) => ({ id: `Notifikasi, ${count} belum dibaca`, en: `Notifications, ${count} unread` }),
  unread: { id: 'Belum dibaca', en: 'Unread' },
  isNew: { id: 'Baru', en: 'New' },
  today: { id: 'Hari ini', en: 'Today' },
  markAllRead: { id: 'Tandai semua dibaca', en: 'Mark all as read' },
  none: { id: 'Belum ada notifikasi', en: 'No notifications yet' },
  allRead: { id: 'Semua sudah dibaca', en: 'You have read everything' },
  noneHint: {
    id: 'Kabar tentang pengajuan, jadwal, dan slip gaji Anda muncul di sini.',
    en: 'News of your requests, shifts and payslips appears here.',
  },
} satisfies Texts;
