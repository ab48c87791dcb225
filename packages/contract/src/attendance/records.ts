import { clockFlags, clockKinds, workModes } from '@cloud-hr/rules/attendance';
import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, longPageOf, operation, pageOf, paging, refusal, saying, shown } from '../core';
import { Person } from '../employees';
import { Fence } from './sites';

const reviewStates = ['pending', 'accepted', 'rejected'] as const;
export type ReviewState = (typeof reviewStates)[number];

export const reviewLabels: Record<ReviewState, Phrase> = {
  pending: { id: 'Perlu ditinjau', en: 'To review' },
  accepted: { id: 'Diterima', en: 'Accepted' },
  rejected: { id: 'Ditolak', en: 'Rejected' },
};

/** The coordinates, the fence and the selfie are null for a machine's record, and once they have been erased. */
export const AttendanceRecord = z.object({
  id: shown.id,
  employeeId: shown.id,
  /** The work date: the day its shift starts. */
  date: shown.date,
  kind: z.enum(clockKinds),
  at: shown.instant,
  zone: field.timeZone,
  deviceTime: shown.instant,
  receivedAt: shown.instant,
  updatedAt: shown.instant,
  source: z.enum(['app', 'machine']),
  mode: z.enum(workModes).nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  siteName: z.string().nullable(),
  fence: Fence.nullable(),
  distanceM: z.int().nullable(),
  withinArea: z.boolean().nullable(),
  selfieUrl: z.string().nullable(),
  faceCount: z.int().nullable(),
  faceDistance: z.number().nullable(),
  flags: z.array(z.enum(clockFlags)),
  offlineQueued: z.boolean(),
  /** Null when nothing was flagged. A clock counts unless it is rejected. */
  review: z.enum(reviewStates).nullable(),
  reviewedBy: z.string().nullable(),
  reviewNote: z.string().nullable(),
});
export type AttendanceRecord = z.infer<typeof AttendanceRecord>;

export const ListedRecord = AttendanceRecord.extend({ employee: Person, hasReferencePhoto: z.boolean() });
export type ListedRecord = z.infer<typeof ListedRecord>;

/** The order of `listRecords`. A bookmark is a record's values of these, joined by commas. */
export const recordOrder = ['updatedAt', 'at', 'id'] as const;

const Place = z.tuple([field.instant, field.instant, field.id]);

const Bookmark = field
  .verbatim(100)
  .refine(
    (bookmark) => Place.safeParse(bookmark.split(',')).data?.join() === bookmark,
    saying({ id: 'Kirim `nextAfter` dari halaman sebelumnya.', en: 'Send the `nextAfter` of the page before.' }),
  )
  .meta({ description: 'The `nextAfter` of the page before. Unlike `offset`, it skips nothing and never slows down.' });

export const recordRefusals = {
  alreadyReviewed: refusal(
    'attendance.alreadyReviewed',
    { id: 'Absen ini sudah diputuskan orang lain.', en: 'Someone else has already decided this clock.' },
    { status: 409 },
  ),
};

export const recordOperations = {
  listRecords: operation({
    route: 'GET /clock-records',
    summary: { id: 'Daftar catatan absen', en: 'List clock records, in the order they last changed' },
    access: 'attendance.read',
    input: z.object({
      ...paging,
      employeeId: field.id.optional(),
      from: field.date.optional(),
      to: field.date.optional(),
      changedSince: field.instant.optional(),
      after: Bookmark.optional(),
    }),
    output: longPageOf(AttendanceRecord).extend({ nextAfter: z.string().nullable() }),
  }),
  getSelfie: operation({
    route: 'GET /clock-records/{id}/selfie',
    summary: { id: 'Lihat selfie absen', en: "Read a clock's selfie" },
    access: 'attendance.read',
    input: byId,
    output: shown.download,
  }),
  listFlagged: operation({
    route: 'GET /flagged-clocks',
    summary: { id: 'Daftar absen yang ditandai', en: 'List the flagged clocks that you may review' },
    access: 'attendance.review',
    input: z.object({
      ...paging,
      review: z.enum(reviewStates).default('pending'),
      flag: z.enum(clockFlags).optional(),
    }),
    output: pageOf(ListedRecord),
  }),
  reviewClock: operation({
    route: 'PUT /flagged-clocks/{id}',
    summary: { id: 'Tinjau absen yang ditandai', en: 'Accept or reject a flagged clock' },
    access: 'attendance.review',
    input: byId
      .extend({
        decision: z.enum(['accepted', 'rejected']),
        note: field.optional(field.text(500)),
        /** The state last read, so that an earlier decision is only ever changed on purpose. */
        was: z.enum(reviewStates).default('pending'),
      })
      .refine(
        ({ decision, note }) => decision === 'accepted' || note !== null,
        saying({ id: 'Tuliskan alasan penolakannya.', en: 'Say why it is rejected.' }, 'note'),
      ),
    output: shown.nothing,
  }),
};
