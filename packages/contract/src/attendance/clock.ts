import { clockKinds } from '@cloud-hr/rules/attendance';
import { formatClockTime, type Instant, type TimeZone } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { field, noInput, operation, refusal } from '../core';
import { consentStates } from './consent';
import { Day } from './days';
import { AttendanceRecord } from './records';
import { coordinates, isRealPlace } from './sites';
import { Workplaces } from './work-plans';

/** All that the Clock screen needs, for a week ahead, so that a saved copy serves with no network. */
export const ClockState = z.object({
  zone: field.timeZone,
  days: z.array(Day),
  records: z.array(AttendanceRecord.pick({ id: true, date: true, kind: true, at: true })),
  workplaces: Workplaces,
  consent: z.enum(consentStates),
  retentionDays: z.int(),
});
export type ClockState = z.infer<typeof ClockState>;

export const NewClock = z
  .object({
    /** Made on the device, so that a resend is recognised. */
    id: field.id,
    /** Who made it. A browser's other tab may since have signed in as someone else. */
    employeeId: field.id.optional(),
    kind: z.enum(clockKinds),
    deviceTime: field.instant,
    ...coordinates,
    accuracyM: field.optional(z.number().min(0).max(40_000_000)),
    /** Null where the device cannot tell. */
    mocked: field.optional(z.boolean()),
    /** It waited on the device, so the device's time counts and it is flagged. */
    offlineQueued: z.boolean().default(false),
    /** From the `attendance.busy` refusal of an earlier try. */
    resendTicket: field.text(100).optional(),
    selfie: field.file(5),
  })
  .refine(...isRealPlace);
export type NewClock = z.infer<typeof NewClock>;

export const clockRefusals = {
  consentNeeded: refusal('attendance.consentNeeded', {
    id: 'Setujui dulu penggunaan selfie dan lokasi, atau ajukan koreksi kehadiran.',
    en: 'Agree to the use of your selfie and location first, or ask for a correction instead.',
  }),
  alreadyClockedIn: refusal(
    'attendance.alreadyClockedIn',
    ({ since, zone }: { since: Instant; zone: TimeZone }) => ({
      id: `Anda sudah absen masuk pukul ${formatClockTime(since, zone)}. Absen pulang dulu.`,
      en: `You already clocked in at ${formatClockTime(since, zone)}. Clock out first.`,
    }),
    { status: 409 },
  ),
  offlineDisabled: refusal('attendance.offlineDisabled', {
    id: 'Perusahaan Anda tidak menerima absen tanpa sinyal.',
    en: 'Your company does not accept clocks made with no signal.',
  }),
  tooOld: refusal('attendance.tooOld', {
    id: 'Absen ini baru terkirim setelah lewat 24 jam.',
    en: 'This clock reached the server more than 24 hours late.',
  }),
};

export const clockOperations = {
  getClockState: operation({
    route: 'GET /attendance/today',
    summary: { id: 'Status absen hari ini', en: 'Read your shifts, sites and latest clocks' },
    access: 'attendance.clock',
    input: noInput,
    output: ClockState,
  }),
  /** A resend or a double tap is answered with the record that it repeats. */
  clock: operation({
    route: 'POST /clock-records',
    summary: { id: 'Absen masuk atau pulang', en: 'Clock in or out' },
    access: 'attendance.clock',
    input: NewClock,
    output: AttendanceRecord,
  }),
};
