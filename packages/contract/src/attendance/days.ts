import { clockFlags, dayStatuses, type AttendanceDay } from '@cloud-hr/rules/attendance';
import { z } from 'zod';
import { field, operation, pageOf, paging, shown } from '../core';
import { Person } from '../employees';
import { AttendanceRecord } from './records';

const Shift = z.object({
  name: z.string(),
  start: z.string(),
  end: z.string(),
  breakMinutes: z.int(),
  lateToleranceMinutes: z.int(),
});

const times = { firstIn: shown.instant.nullable(), lastOut: shown.instant.nullable() };

export const Day = z.object({
  date: shown.date,
  status: z.enum(dayStatuses),
  shift: Shift.nullable(),
  /** There is a shift, and no holiday cancels it. */
  scheduled: z.boolean(),
  holiday: shown.phrase.nullable(),
  leave: z.enum(['whole', 'firstHalf', 'secondHalf']).nullable(),
  ...times,
  lateMinutes: z.int(),
  leftEarlyMinutes: z.int(),
  workedMinutes: z.int().nullable(),
  correctedBy: z.string().nullable(),
});
export type Day = z.infer<typeof Day>;

export function toDay({ planned: { shift, scheduled, holiday }, ...day }: AttendanceDay): Day {
  return { ...day, shift, scheduled, holiday: holiday?.name ?? null };
}

export const DayDetail = Day.extend({
  flags: z.array(z.enum(clockFlags)),
  /** As they were made, whatever has been corrected or rejected since. */
  records: z.array(AttendanceRecord),
  corrections: z.array(
    z.object({ id: shown.id, ...times, reason: z.string(), by: z.string(), recordedAt: shown.instant }),
  ),
  /** A correction that awaits its decision. */
  pendingRequestId: shown.id.nullable(),
  pendingLeaveId: shown.id.nullable(),
});
export type DayDetail = z.infer<typeof DayDetail>;

const Recap = z.object({
  scheduled: z.int(),
  attended: z.int(),
  late: z.int(),
  leftEarly: z.int(),
  incomplete: z.int(),
  absent: z.number(),
  leave: z.number(),
  trip: z.int(),
  lateMinutes: z.int(),
  workedMinutes: z.int(),
});

export const Month = z.object({ employee: Person, zone: field.timeZone, recap: Recap, days: z.array(DayDetail) });
export type Month = z.infer<typeof Month>;

export const PersonDay = Day.extend({ employee: Person, zone: field.timeZone });
export type PersonDay = z.infer<typeof PersonDay>;

export const PersonRecap = Recap.extend({ employee: Person });
export type PersonRecap = z.infer<typeof PersonRecap>;

const ofTeam = { ...paging, search: field.search, orgUnitId: field.id.optional() };

export const dayOperations = {
  listMonth: operation({
    route: 'GET /attendance/month',
    summary: { id: 'Riwayat kehadiran sebulan', en: "Read one employee's month of attendance" },
    access: 'attendance.read',
    /** Your own, unless an employee is named. */
    input: z.object({ period: field.period, employeeId: field.id.optional() }),
    output: Month,
  }),
  listTeamDay: operation({
    route: 'GET /attendance/days',
    summary: { id: 'Kehadiran tim pada satu hari', en: 'List who is in on a day' },
    access: 'attendance.read',
    input: z.object({ ...ofTeam, date: field.date, status: z.enum(dayStatuses).optional() }),
    /** `counts` ignore the status filter. */
    output: pageOf(PersonDay).extend({ counts: z.array(z.object({ status: z.enum(dayStatuses), people: z.int() })) }),
  }),
  listRecap: operation({
    route: 'GET /attendance/recaps',
    summary: { id: 'Rekap kehadiran bulanan', en: "List each employee's totals for a month" },
    access: 'attendance.read',
    input: z.object({ ...ofTeam, period: field.period }),
    output: pageOf(PersonRecap),
  }),
  listIncompleteDays: operation({
    route: 'GET /attendance/incomplete-days',
    summary: { id: 'Daftar hari dengan absen tidak lengkap', en: 'List the days that lack a clock-in or a clock-out' },
    access: 'attendance.read',
    input: z.object({ ...ofTeam, period: field.period }),
    output: pageOf(PersonDay),
  }),
};
