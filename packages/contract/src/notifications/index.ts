import { z } from 'zod';
import { area, byId, noInput, operation, pageOf, paging, shown } from '../core';

export const Notification = z.object({
  id: shown.id,
  title: shown.phrase,
  body: shown.phrase,
  /** A path in the app. */
  link: z.string(),
  createdAt: shown.instant,
  readAt: shown.instant.nullable(),
});
export type Notification = z.infer<typeof Notification>;

export const notifications = area('notifications', {
  list: operation({
    route: 'GET /notifications',
    summary: { id: 'Daftar notifikasi', en: 'List your notifications, newest first' },
    access: 'company.read',
    input: z.object({ unreadOnly: z.boolean().default(false), ...paging }),
    output: pageOf(Notification),
  }),
  countUnread: operation({
    route: 'GET /notifications/unread',
    summary: { id: 'Jumlah notifikasi yang belum dibaca', en: 'Count your unread notifications' },
    access: 'company.read',
    input: noInput,
    output: z.object({ unread: z.int() }),
  }),
  markRead: operation({
    route: 'POST /notifications/{id}/read',
    summary: { id: 'Tandai notifikasi dibaca', en: 'Mark a notification as read' },
    access: 'company.read',
    audited: false,
    input: byId,
    output: shown.nothing,
  }),
  markAllRead: operation({
    route: 'POST /notifications/read',
    summary: { id: 'Tandai semua notifikasi dibaca', en: 'Mark all your notifications as read' },
    access: 'company.read',
    audited: false,
    input: noInput,
    output: shown.nothing,
  }),
});
