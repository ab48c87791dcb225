import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, operation, pageOf, paging, shown } from '../core';
import { PayslipLine } from '../payroll';
import { SheetReading } from './flow';

export const verdicts = ['failed', 'different', 'onlyTheirs', 'onlyOurs', 'same'] as const;
export type Verdict = (typeof verdicts)[number];

export const verdictLabels: Record<Verdict, Phrase> = {
  failed: { id: 'Tidak terhitung', en: 'Not calculated' },
  different: { id: 'Berbeda', en: 'Differs' },
  onlyTheirs: { id: 'Hanya di berkas', en: 'Only in the file' },
  onlyOurs: { id: 'Tidak di berkas', en: 'Not in the file' },
  same: { id: 'Cocok', en: 'Matches' },
};

export const ComparedLine = z.object({
  label: shown.wording,
  /** Null for a line of ours that the file has no column for. */
  theirs: shown.rupiah.nullable(),
  ours: shown.rupiah,
  differs: z.boolean(),
  workings: z.array(PayslipLine),
});
export type ComparedLine = z.infer<typeof ComparedLine>;

export const ComparedPerson = z.object({
  employeeId: shown.id.nullable(),
  number: z.string(),
  fullName: z.string(),
  verdict: z.enum(verdicts),
  lines: z.array(ComparedLine),
  /** What would stop or flag this person's payslip in a real run. */
  remarks: z.array(shown.phrase),
});
export type ComparedPerson = z.infer<typeof ComparedPerson>;

/** Over the people whom both systems paid. */
export const ComparedTotal = z.object({
  label: shown.wording,
  theirs: shown.rupiah,
  ours: shown.rupiah,
  peopleDiffering: z.int(),
});
export type ComparedTotal = z.infer<typeof ComparedTotal>;

export const parallelOperations = {
  /** Stores nothing. Those who differ come first. */
  compare: operation({
    route: 'POST /parallel-runs',
    summary: { id: 'Uji paralel', en: "Set another system's payroll for a month beside ours" },
    access: 'payroll.read',
    audited: false,
    input: SheetReading.extend({
      period: field.period,
      /** Takes overtime, bonuses, absence and other varying pay from the file, so that BPJS and tax can be compared. */
      borrowsVariablePay: z.boolean().default(true),
      /** A difference up to this many rupiah counts as none. */
      tolerance: z.int().min(0).max(10_000).default(0),
      /** Only those who match are worked out, so the counts and totals are theirs alone. */
      search: field.search,
      /** Gives everyone in one reply, with only the lines that differ and no workings. */
      brief: z.boolean().default(false),
      ...paging,
    }),
    output: pageOf(ComparedPerson).extend({
      counts: z.record(z.enum(verdicts), z.int()),
      totals: z.array(ComparedTotal),
    }),
  }),
};
