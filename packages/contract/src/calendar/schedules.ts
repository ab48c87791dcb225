import { A_MONDAY, workingMinutes } from '@cloud-hr/rules/calendar';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, refusal, saying, shown } from '../core';

export const MAX_CYCLE_DAYS = 84;

export const Shift = z.object({
  name: z.string(),
  start: z.string(),
  /** On the next day when it is not after `start`. */
  end: z.string(),
  breakMinutes: z.int(),
  lateToleranceMinutes: z.int(),
});

export const ShiftDetails = z
  .object({
    name: field.text(30),
    start: field.time,
    end: field.time,
    breakMinutes: z.int().min(0).max(480),
    lateToleranceMinutes: z.int().min(0).max(240),
  })
  .refine(
    // Written so that an unreadable time, which has its own message, passes.
    (shift) => !(workingMinutes(shift) <= 0),
    saying(
      { id: 'Istirahat harus lebih singkat dari sifnya.', en: 'The break must be shorter than the shift.' },
      'breakMinutes',
    ),
  );

const daysPerWeek = z.literal([5, 6]);

export const Schedule = z.object({
  id: shown.id,
  name: z.string(),
  daysPerWeek,
  cycle: z.array(Shift.nullable()),
  anchor: shown.date,
  worksOnHolidays: z.boolean(),
  /** The day from which these hours hold, if others held before. */
  since: shown.date.nullable(),
  isAssigned: z.boolean(),
  archived: z.boolean(),
  revision: z.int(),
});
export type Schedule = z.infer<typeof Schedule>;

export const scheduleLabels = {
  name: { id: 'Nama jadwal', en: 'Schedule name' },
  daysPerWeek: { id: 'Hari kerja per minggu', en: 'Working days a week' },
  cycle: { id: 'Jam kerja', en: 'Working hours' },
  anchor: { id: 'Hari ke-1 jatuh pada', en: 'Day 1 falls on' },
  worksOnHolidays: { id: 'Tetap bekerja pada hari libur', en: 'Works on holidays' },
  from: { id: 'Perubahan berlaku mulai', en: 'Changes apply from' },
  archived: { id: 'Diarsipkan', en: 'Archived' },
} satisfies Texts;

const ScheduleDetails = z.object({
  name: field.name,
  /** Picks the overtime bands and the divisor of a day's wage. */
  daysPerWeek,
  /** One entry a day, repeating; null is a rest day. */
  cycle: z
    .array(ShiftDetails.nullable())
    .max(MAX_CYCLE_DAYS)
    .refine(
      (cycle) => cycle.some(Boolean),
      saying({ id: 'Isi minimal satu hari kerja.', en: 'Give at least one working day.' }),
    ),
  /** A date on which the cycle is at its first entry. A Monday unless stated. */
  anchor: field.date.default(A_MONDAY),
  worksOnHolidays: z.boolean().default(false),
});

export const scheduleRefusals = {
  nameTaken: refusal(
    'calendar.nameTaken',
    { id: 'Sudah ada jadwal dengan nama itu.', en: 'There is already a schedule with that name.' },
    { status: 409, field: 'name' },
  ),
  archived: refusal(
    'calendar.archived',
    { id: 'Jadwal ini diarsipkan. Pilih jadwal lain.', en: 'This schedule is archived. Choose another.' },
    { field: 'scheduleId' },
  ),
};

export const scheduleOperations = {
  listSchedules: operation({
    route: 'GET /schedules',
    summary: { id: 'Daftar jadwal kerja', en: 'List work schedules' },
    access: 'calendar.manage',
    input: noInput,
    output: z.array(Schedule),
  }),
  createSchedule: operation({
    route: 'POST /schedules',
    summary: { id: 'Tambah jadwal kerja', en: 'Add a work schedule' },
    access: 'calendar.manage',
    input: ScheduleDetails,
    output: shown.created,
  }),
  addStandardSchedules: operation({
    route: 'POST /schedules/standard',
    summary: { id: 'Tambah jadwal standar', en: 'Add the standard five- and six-day weeks' },
    access: 'calendar.manage',
    input: noInput,
    output: shown.nothing,
  }),
  updateSchedule: operation({
    route: 'PUT /schedules/{id}',
    summary: { id: 'Ubah jadwal kerja', en: 'Edit a work schedule' },
    access: 'calendar.manage',
    /** Days before `from`, which is today unless stated, keep the hours that they had. */
    input: ScheduleDetails.extend({ id: field.id, revision: field.revision, from: field.optional(field.date) }),
    output: shown.nothing,
  }),
  /** An archived schedule still holds where it is assigned, and cannot be assigned anew. */
  archiveSchedule: operation({
    route: 'PUT /schedules/{id}/archived',
    summary: { id: 'Arsipkan atau pulihkan jadwal', en: 'Archive or restore a work schedule' },
    access: 'calendar.manage',
    input: byId.extend({ archived: z.boolean() }),
    output: shown.nothing,
  }),
  deleteSchedule: operation({
    route: 'DELETE /schedules/{id}',
    summary: { id: 'Hapus jadwal kerja', en: 'Delete a work schedule' },
    access: 'calendar.manage',
    input: byId,
    output: shown.nothing,
  }),
};
