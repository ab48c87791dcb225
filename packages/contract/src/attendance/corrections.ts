import type { TypedTimes } from '@cloud-hr/rules/attendance';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, operation, refusal, saying, shown } from '../core';
import { Submitted } from '../requests';
import { Day } from './days';
import { AttendanceRecord } from './records';

export const MAX_DAYS_COMPLETED = 1000;

export const correctionLabels = {
  clockIn: { id: 'Jam masuk', en: 'Time in' },
  clockOut: { id: 'Jam pulang', en: 'Time out' },
  reason: { id: 'Alasan', en: 'Reason' },
} satisfies Texts;

const correction = {
  /** The work date. A night shift's clock-out is taken to be on the morning after it. */
  date: field.date,
  clockIn: field.optional(field.time),
  clockOut: field.optional(field.time),
  reason: field.text(500),
};

const givesATime = [
  ({ clockIn, clockOut }: TypedTimes) => clockIn !== null || clockOut !== null,
  saying(
    { id: 'Isi jam masuk, jam pulang, atau keduanya.', en: 'Enter the time in, the time out, or both.' },
    'clockIn',
  ),
] as const;

export const correctionRefusals = {
  outBeforeIn: refusal(
    'attendance.outBeforeIn',
    {
      id: 'Jam pulang harus setelah jam masuk. Jam 5 sore ditulis 17.00.',
      en: 'The time out must come after the time in. Write 5 p.m. as 17.00.',
    },
    { field: 'clockOut' },
  ),
  inTheFuture: refusal('attendance.inTheFuture', { id: 'Waktu itu belum tiba.', en: 'That time has not come yet.' }),
  notEmployed: refusal(
    'attendance.notEmployed',
    { id: 'Tanggal ini di luar masa kerja.', en: 'This date is outside the employment.' },
    { field: 'date' },
  ),
  alreadyRequested: refusal(
    'attendance.alreadyRequested',
    {
      id: 'Koreksi untuk jam itu masih menunggu persetujuan. Batalkan dulu untuk mengubahnya.',
      en: 'A correction of that time is still waiting for approval. Cancel it first to change it.',
    },
    { status: 409 },
  ),
};

export const correctionOperations = {
  requestCorrection: operation({
    route: 'POST /attendance/correction-requests',
    summary: { id: 'Ajukan koreksi kehadiran', en: 'Ask for a correction of your attendance' },
    access: 'attendance.clock',
    input: z.object(correction).refine(...givesATime),
    output: Submitted,
  }),
  getRequestedDay: operation({
    route: 'GET /attendance/correction-requests/{id}/day',
    summary: { id: 'Lihat hari yang diminta dikoreksi', en: 'Read the day that a correction request is about' },
    access: 'requests.read',
    input: byId,
    output: Day.extend({ records: z.array(AttendanceRecord.pick({ kind: true, at: true, zone: true })) }),
  }),
  correctDay: operation({
    route: 'POST /attendance/corrections',
    summary: { id: 'Isi atau koreksi kehadiran', en: "Enter or correct an employee's day" },
    access: 'attendance.manage',
    input: z.object({ ...correction, employeeId: field.id }).refine(...givesATime),
    output: shown.created,
  }),
  /** A day that is already complete, or has no shift to take the time from, is left alone. */
  completeDays: operation({
    route: 'POST /attendance/completions',
    summary: { id: 'Lengkapi absen dengan jam jadwal', en: "Fill each day's missing clock with its shift's time" },
    access: 'attendance.manage',
    input: z.object({
      days: z
        .array(z.object({ employeeId: field.id, date: field.date }))
        .min(1)
        .max(MAX_DAYS_COMPLETED),
      reason: correction.reason,
    }),
    output: z.object({ completed: z.int() }),
  }),
  removeCorrection: operation({
    route: 'DELETE /attendance/corrections/{id}',
    summary: { id: 'Hapus koreksi kehadiran', en: 'Remove a correction' },
    access: 'attendance.manage',
    input: byId,
    output: shown.nothing,
  }),
};
