import { leaveEntryKinds } from '@cloud-hr/rules/leave';
import { z } from 'zod';
import { field, operation, pageOf, paging, saying, shown } from '../core';
import { Person } from '../employees';
import { inHalfDays } from './types';

const figures = {
  /** The grant, with what was carried over, has expired or was adjusted. */
  quota: z.number(),
  used: z.number(),
  remaining: z.number(),
  pending: z.number(),
  available: z.number(),
};

export const LedgerEntry = z.object({
  kind: z.enum(leaveEntryKinds),
  date: shown.date,
  days: z.number(),
  requestId: shown.id.nullish(),
  note: z.string().nullish(),
  authorName: z.string().nullish(),
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

const lapse = z.object({ days: z.number(), lastDay: shown.date }).nullable();

export const LeaveBalance = z.object({
  leaveTypeId: shown.id,
  name: shown.wording,
  year: z.int(),
  ...figures,
  /** When a grant that the figures include can first be used, if that lies ahead. */
  usableFrom: shown.date.nullable(),
  /** Carried days that lapse unless they are taken by then. */
  expiring: lapse,
  /** From October on, the days that do not carry over into the next year. */
  lostAtYearEnd: lapse,
  /** Oldest first. They add up to `remaining`. */
  entries: z.array(LedgerEntry),
});
export type LeaveBalance = z.infer<typeof LeaveBalance>;

export const BalanceRow = z.object({ employee: Person, ...figures, usableFrom: LeaveBalance.shape.usableFrom });
export type BalanceRow = z.infer<typeof BalanceRow>;

export const balanceOperations = {
  balances: operation({
    route: 'GET /leave-balances',
    summary: { id: 'Saldo cuti', en: "Read one employee's leave balances with their ledgers" },
    access: 'requests.read',
    /** The caller's and this year's unless stated. */
    input: z.object({ employeeId: field.id.optional(), year: field.year.optional() }),
    output: z.array(LeaveBalance),
  }),
  listBalances: operation({
    route: 'GET /leave-types/{leaveTypeId}/balances',
    summary: { id: 'Daftar saldo cuti', en: 'List the balances of one leave type' },
    access: 'requests.read',
    input: z.object({
      leaveTypeId: field.id,
      year: field.year,
      orgUnitId: field.id.optional(),
      search: field.search,
      ...paging,
    }),
    output: pageOf(BalanceRow),
  }),
  adjust: operation({
    route: 'POST /leave-adjustments',
    summary: { id: 'Sesuaikan saldo cuti', en: 'Adjust a leave balance' },
    access: 'requests.manage',
    input: z.object({
      employeeId: field.id,
      leaveTypeId: field.id,
      year: field.year,
      /** Negative to take days off. */
      days: z
        .number()
        .min(-366)
        .max(366)
        .refine(...inHalfDays)
        .refine((days) => days !== 0, saying({ id: 'Tidak boleh nol.', en: 'This cannot be zero.' })),
      reason: field.note,
    }),
    output: shown.nothing,
  }),
};
