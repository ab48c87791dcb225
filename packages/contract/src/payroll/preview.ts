import { slipSections } from '@cloud-hr/rules/payslip';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, shown, sorting } from '../core';
import { Person } from '../employees';
import { ProblemCount, slipTotals } from './runs';

export const SlipProblem = z.object({
  code: z.string(),
  /** An error blocks the lock. */
  severity: z.enum(['error', 'warning']),
  message: shown.phrase,
  /** The screen where it is put right. */
  link: z.string(),
});
export type SlipProblem = z.infer<typeof SlipProblem>;

export const RunProblem = SlipProblem.extend({ payslipId: shown.id, employee: Person });
export type RunProblem = z.infer<typeof RunProblem>;

export const PreviewRow = z.object({
  id: shown.id,
  employee: Person,
  ...slipTotals,
  /** Net pay against the month before. Null where that has no payslip. */
  change: shown.rupiah.nullable(),
  /** What the change is made of, largest first. */
  causes: z.array(z.object({ name: shown.phrase, amount: shown.rupiah })),
  errors: z.int(),
  warnings: z.int(),
});
export type PreviewRow = z.infer<typeof PreviewRow>;

export const ComponentTotal = z.object({
  componentId: z.string(),
  name: shown.phrase,
  section: z.enum(slipSections),
  people: z.int(),
  amount: shown.rupiah,
  /** In the locked monthly pay of the month before. Null when there is none to compare with. */
  previous: shown.rupiah.nullable(),
});
export type ComponentTotal = z.infer<typeof ComponentTotal>;

export const previewOperations = {
  listRunPayslips: operation({
    route: 'GET /payroll-runs/{id}/payslips',
    summary: { id: 'Daftar slip dalam penggajian', en: "List a run's payslips" },
    access: 'payroll.read',
    input: byId.extend({
      ...paging,
      ...sorting(['fullName', 'gross', 'deductions', 'pph21', 'net', 'change']),
      search: field.search,
    }),
    output: pageOf(PreviewRow),
  }),
  listProblems: operation({
    route: 'GET /payroll-runs/{id}/problems',
    summary: { id: 'Daftar kesalahan dan peringatan', en: "List a run's errors and warnings" },
    access: 'payroll.read',
    input: byId.extend({ ...paging, code: field.text(60).optional(), search: field.search }),
    output: pageOf(RunProblem).extend({
      kinds: z.array(ProblemCount),
    }),
  }),
  listComponentTotals: operation({
    route: 'GET /payroll-runs/{id}/components',
    summary: { id: 'Total per komponen', en: "Total a run's components" },
    access: 'payroll.read',
    input: byId,
    output: z.array(ComponentTotal),
  }),
};
