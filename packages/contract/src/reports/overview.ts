import { z } from 'zod';
import { field, operation, shown } from '../core';

const OverviewInput = z.object({
  period: field.period,
  /** Sister companies to add in. The caller must be an admin of each. */
  withCompanyIds: z.array(field.id).max(100).default([]),
});

/** Null for a reader who is not a Payroll Admin of every company counted. */
const payrollCost = shown.rupiah.nullable();

export const MonthFigures = z.object({
  period: shown.period,
  /** After the month's joiners and leavers. */
  headcount: z.int(),
  joiners: z.int(),
  leavers: z.int(),
  overtimeMinutes: z.int(),
  leaveDays: z.number(),
  payrollCost,
});
export type MonthFigures = z.infer<typeof MonthFigures>;

export const UnitFigures = z.object({ companyName: z.string(), name: z.string(), headcount: z.int(), payrollCost });
export type UnitFigures = z.infer<typeof UnitFigures>;

export const DayFigures = z.object({ date: shown.date, attended: z.int(), onLeave: z.int(), absent: z.int() });
export type DayFigures = z.infer<typeof DayFigures>;

export const overviewOperations = {
  overview: operation({
    route: 'GET /reports/overview',
    summary: { id: 'Lihat ringkasan', en: 'Read twelve months of headcount, overtime, leave and payroll cost' },
    access: 'reports.read',
    input: OverviewInput,
    output: z.object({ months: z.array(MonthFigures), units: z.array(UnitFigures) }),
  }),
  attendance: operation({
    route: 'GET /reports/attendance',
    summary: { id: 'Lihat ringkasan kehadiran', en: 'Count who came on each day of a month, of those who must clock' },
    access: 'reports.read',
    input: OverviewInput,
    output: z.array(DayFigures),
  }),
};
