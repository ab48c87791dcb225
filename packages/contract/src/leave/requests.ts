import { dayHalves } from '@cloud-hr/rules/leave';
import { z } from 'zod';
import { byId, endsAfterStart, field, operation, shown } from '../core';
import { filing, lastsAYearAtMost, Submitted } from '../requests';
import { Away } from './team';

const HalfDay = z.object({ date: field.date, part: z.enum(dayHalves) });

const LeaveDates = z.object({
  employeeId: filing.employeeId,
  leaveTypeId: field.id,
  from: field.date,
  to: field.date,
  /** A mark on a day that costs nothing is ignored. */
  halfDays: z.array(HalfDay).max(31).default([]),
});
export type LeaveDates = z.infer<typeof LeaveDates>;

export const LeaveRequest = Submitted.extend({
  days: z.number(),
  halfDays: z.array(HalfDay),
  /** Each year that it draws on, as that balance stands now. Empty for a type that keeps no balance. */
  balances: z.array(z.object({ year: z.int(), charged: z.number(), remaining: z.number() })),
  /** Colleagues of the same unit or manager. The requester is not told of them. */
  othersAway: z.object({ items: z.array(Away), total: z.int() }).nullable(),
});
export type LeaveRequest = z.infer<typeof LeaveRequest>;

export const leaveRequestOperations = {
  preview: operation({
    route: 'POST /leave-previews',
    summary: { id: 'Hitung hari cuti', en: 'Count the days that leave would cost, and say why it would be refused' },
    access: 'requests.submit',
    audited: false,
    input: LeaveDates.refine(...endsAfterStart).refine(...lastsAYearAtMost),
    output: z.object({
      days: z.number(),
      /** The holidays among the dates that cost nothing. */
      holidays: z.array(z.object({ date: shown.date, name: shown.phrase })),
      /** What would be available afterwards. */
      left: z.array(z.object({ year: z.int(), days: z.number() })),
      problem: shown.phrase.nullable(),
    }),
  }),
  request: operation({
    route: 'POST /leave-requests',
    summary: { id: 'Ajukan cuti', en: 'Request leave' },
    access: 'requests.submit',
    input: LeaveDates.extend({ ...filing, reason: field.optional(field.note), attachmentId: field.optional(field.id) })
      .refine(...endsAfterStart)
      .refine(...lastsAYearAtMost),
    output: Submitted,
  }),
  get: operation({
    route: 'GET /leave-requests/{id}',
    summary: { id: 'Rincian cuti', en: 'Read a leave request, with the balance and who else is away' },
    access: 'requests.read',
    input: byId,
    output: LeaveRequest,
  }),
};
