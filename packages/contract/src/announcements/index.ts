import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { area, byId, endsAfterStart, field, operation, pageOf, paging, shown } from '../core';

export const Announcement = z.object({
  id: shown.id,
  title: z.string(),
  body: z.string(),
  from: shown.date,
  to: shown.date.nullable(),
  pinned: z.boolean(),
  fileId: shown.id.nullable(),
  fileName: z.string().nullable(),
  notifies: z.boolean(),
  notified: z.boolean(),
  revision: z.int(),
});
export type Announcement = z.infer<typeof Announcement>;

export const announcementLabels = {
  title: { id: 'Judul', en: 'Title' },
  body: { id: 'Isi', en: 'Message' },
  from: { id: 'Tampil mulai', en: 'Shown from' },
  to: { id: 'Tampil sampai', en: 'Shown until' },
  pinned: { id: 'Sematkan di atas', en: 'Pin to the top' },
  fileName: { id: 'Lampiran', en: 'Attachment' },
  notifies: { id: 'Kirim notifikasi dan e-mail', en: 'Send a notification and an e-mail' },
} satisfies Texts;

const AnnouncementDetails = z.object({
  title: field.name,
  body: field.text(5000),
  from: field.date,
  to: field.optional(field.date),
  pinned: z.boolean().default(false),
  fileId: field.optional(field.id),
  /** Tells everyone once, on the first day that it is shown. */
  notifies: z.boolean().default(false),
});

export const announcements = area('announcements', {
  list: operation({
    route: 'GET /announcements',
    summary: { id: 'Daftar semua pengumuman', en: 'List all announcements, past and planned too' },
    access: 'company.manage',
    input: z.object({ search: field.search, ...paging }),
    output: pageOf(Announcement),
  }),
  listCurrent: operation({
    route: 'GET /announcements/current',
    summary: { id: 'Pengumuman yang sedang tampil', en: "List today's announcements" },
    access: 'company.read',
    input: z.object(paging),
    output: pageOf(Announcement),
  }),
  getAttachment: operation({
    route: 'GET /announcements/{id}/attachment',
    summary: { id: 'Unduh lampiran pengumuman', en: "Download an announcement's attachment" },
    access: 'company.read',
    input: byId,
    output: shown.download,
  }),
  create: operation({
    route: 'POST /announcements',
    summary: { id: 'Buat pengumuman', en: 'Post an announcement' },
    access: 'company.manage',
    input: AnnouncementDetails.refine(...endsAfterStart),
    output: shown.created,
  }),
  update: operation({
    route: 'PUT /announcements/{id}',
    summary: { id: 'Ubah pengumuman', en: 'Edit an announcement' },
    access: 'company.manage',
    input: AnnouncementDetails.extend({ id: field.id, revision: field.revision }).refine(...endsAfterStart),
    output: shown.nothing,
  }),
  delete: operation({
    route: 'DELETE /announcements/{id}',
    summary: { id: 'Hapus pengumuman', en: 'Delete an announcement' },
    access: 'company.manage',
    input: byId,
    output: shown.nothing,
  }),
});
