import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';

export const MAX_ACTION_ITEMS = 30;

export const mentoringLabels = {
  mentor: { id: 'Mentor', en: 'Mentor' },
  mentee: { id: 'Mentee', en: 'Mentee' },
  goal: { id: 'Tujuan', en: 'Goal' },
  targetDate: { id: 'Target selesai', en: 'Target date' },
  endedOn: { id: 'Selesai pada', en: 'Ended on' },
  sessionDate: { id: 'Tanggal sesi', en: 'Session date' },
} satisfies Texts;

export const MentorshipRow = z.object({
  id: shown.id,
  mentor: Person,
  mentee: Person,
  goal: z.string(),
  startedOn: shown.date,
  targetDate: shown.date.nullable(),
  endedOn: shown.date.nullable(),
  sessionCount: z.int(),
  lastSessionOn: shown.date.nullable(),
  itemCount: z.int(),
  doneCount: z.int(),
  revision: z.int(),
});
export type MentorshipRow = z.infer<typeof MentorshipRow>;

export const MentoringSession = z.object({
  id: shown.id,
  date: shown.date,
  notes: z.string(),
  actionItems: z.array(z.object({ id: shown.id, text: z.string(), dueDate: shown.date.nullable(), done: z.boolean() })),
  revision: z.int(),
});
export type MentoringSession = z.infer<typeof MentoringSession>;

export const Mentorship = MentorshipRow.extend({
  /** Latest first. */
  sessions: z.array(MentoringSession),
  /** Whether the reader may change the pair itself. Its sessions belong to the two people in it. */
  mayEdit: z.boolean(),
});
export type Mentorship = z.infer<typeof Mentorship>;

const pair = { mentorId: field.id, goal: field.text(500), targetDate: field.optional(field.date) };
const ActionItem = z.object({ text: field.text(300), dueDate: field.optional(field.date) });
const session = {
  date: field.date,
  notes: field.text(5000),
  /** One with an id is kept, with its tick. */
  actionItems: z
    .array(ActionItem.extend({ id: field.id.optional() }))
    .max(MAX_ACTION_ITEMS)
    .default([]),
};

export const mentoringOperations = {
  listMentorships: operation({
    route: 'GET /mentorships',
    summary: { id: 'Daftar mentoring', en: 'List mentoring pairs with their progress' },
    access: 'talent.use',
    input: z.object({
      /** The mentor or the mentee. */
      personId: field.id.optional(),
      search: field.search,
      ...paging,
    }),
    output: pageOf(MentorshipRow),
  }),
  getMentorship: operation({
    route: 'GET /mentorships/{id}',
    summary: { id: 'Rincian mentoring', en: 'Read a mentoring pair with its sessions' },
    access: 'talent.use',
    input: byId,
    output: Mentorship,
  }),
  createMentorship: operation({
    route: 'POST /mentorships',
    summary: { id: 'Pasangkan mentor', en: 'Pair an employee with a mentor' },
    access: 'talent.lead',
    input: z.object({ menteeId: field.id, ...pair }),
    output: shown.created,
  }),
  updateMentorship: operation({
    route: 'PUT /mentorships/{id}',
    summary: { id: 'Ubah mentoring', en: 'Edit a mentoring pair' },
    access: 'talent.lead',
    input: byId.extend({ revision: field.revision, ...pair }),
    output: shown.nothing,
  }),
  endMentorship: operation({
    route: 'PUT /mentorships/{id}/ended',
    summary: { id: 'Selesaikan atau buka kembali mentoring', en: 'End or reopen a mentoring pair' },
    access: 'talent.use',
    input: byId.extend({ ended: z.boolean() }),
    output: shown.nothing,
  }),
  deleteMentorship: operation({
    route: 'DELETE /mentorships/{id}',
    summary: { id: 'Hapus mentoring', en: 'Delete a mentoring pair that has no sessions' },
    access: 'talent.lead',
    input: byId,
    output: shown.nothing,
  }),
  createSession: operation({
    route: 'POST /mentorships/{mentorshipId}/sessions',
    summary: { id: 'Catat sesi mentoring', en: 'Record a mentoring session' },
    access: 'talent.use',
    input: z.object({ mentorshipId: field.id, ...session }),
    output: shown.created,
  }),
  updateSession: operation({
    route: 'PUT /mentoring-sessions/{id}',
    summary: { id: 'Ubah sesi mentoring', en: 'Edit a mentoring session' },
    access: 'talent.use',
    input: byId.extend({ revision: field.revision, ...session }),
    output: shown.nothing,
  }),
  deleteSession: operation({
    route: 'DELETE /mentoring-sessions/{id}',
    summary: { id: 'Hapus sesi mentoring', en: 'Delete a mentoring session' },
    access: 'talent.use',
    input: byId,
    output: shown.nothing,
  }),
  tickActionItem: operation({
    route: 'PUT /mentoring-sessions/{id}/action-items/{itemId}',
    summary: { id: 'Tandai tindak lanjut', en: 'Tick or untick an action item' },
    access: 'talent.use',
    input: byId.extend({ itemId: field.id, done: z.boolean() }),
    output: shown.nothing,
  }),
};
