import { runKindLabels, runKinds } from '@cloud-hr/rules/payslip';
import { joinWordings, type Phrase, type Texts } from '@cloud-hr/rules/text';
import { formatPeriod } from '@cloud-hr/rules/time';
import { z } from 'zod';
import { byId, field, operation, pageOf, paging, shown } from '../core';

export const runModes = ['auto', 'manual'] as const;
export type RunMode = (typeof runModes)[number];

export const runModeLabels: Record<RunMode, Phrase> = {
  auto: { id: 'Otomatis', en: 'Automatic' },
  manual: { id: 'Manual', en: 'Manual' },
};

export const runStatuses = ['draft', 'calculated', 'locked'] as const;
export type RunStatus = (typeof runStatuses)[number];

export const runStatusLabels: Record<RunStatus, Phrase> = {
  draft: { id: 'Draf', en: 'Draft' },
  calculated: { id: 'Sudah dihitung', en: 'Calculated' },
  locked: { id: 'Terkunci', en: 'Locked' },
};

export const runLabels = {
  period: { id: 'Bulan', en: 'Month' },
  kind: { id: 'Jenis', en: 'Kind' },
  mode: { id: 'Mode', en: 'Mode' },
  payDate: { id: 'Tanggal bayar', en: 'Pay date' },
  note: { id: 'Catatan', en: 'Note' },
} satisfies Texts;

export const totalLabels = {
  gross: { id: 'Penghasilan bruto', en: 'Gross pay' },
  deductions: { id: 'Potongan', en: 'Deductions' },
  bpjsEmployee: { id: 'BPJS karyawan', en: 'Employee BPJS' },
  bpjsEmployer: { id: 'BPJS perusahaan', en: 'Employer BPJS' },
  taxableGross: { id: 'Bruto kena pajak', en: 'Taxable gross' },
  pph21: { id: 'PPh 21', en: 'PPh 21' },
  net: { id: 'Gaji bersih', en: 'Net pay' },
  employerCost: { id: 'Biaya perusahaan', en: 'Cost to the company' },
  people: { id: 'Jumlah orang', en: 'People' },
} satisfies Texts;

export const slipTotals = {
  gross: shown.rupiah,
  deductions: shown.rupiah,
  bpjsEmployee: shown.rupiah,
  bpjsEmployer: shown.rupiah,
  taxableGross: shown.rupiah,
  pph21: shown.rupiah,
  net: shown.rupiah,
};

const runScopes = ['all', 'one'] as const;

export const PayrollRun = z.object({
  id: shown.id,
  period: shown.period,
  kind: z.enum(runKinds),
  mode: z.enum(runModes),
  scope: z.enum(runScopes),
  employeeId: shown.id.nullable(),
  employeeName: z.string().nullable(),
  /** The holiday that a THR run names, if it names one. */
  thrHoliday: shown.date.nullable(),
  note: z.string().nullable(),
  payDate: shown.date,
  status: z.enum(runStatuses),
  /** Changes with every calculation and input. The lock names the one that was looked at. */
  revision: z.int(),
  /** Set while a large run is calculated in the background. `stalled` once that has stopped moving. */
  progress: z.object({ done: z.int(), total: z.int(), stalled: z.boolean() }).nullable(),
  /** Null in a draft. */
  totals: z
    .object({ ...slipTotals, employerCost: shown.rupiah, people: z.int(), peopleWithErrors: z.int() })
    .nullable(),
  /** The request to lock it, while that waits for approval. */
  requestId: shown.id.nullable(),
  calculatedAt: shown.instant.nullable(),
  lockedAt: shown.instant.nullable(),
  lockedBy: z.string().nullable(),
  updatedAt: shown.instant,
});
export type PayrollRun = z.infer<typeof PayrollRun>;

export function nameOfRun({ kind, period }: Pick<PayrollRun, 'kind' | 'period'>): Phrase {
  return joinWordings([runKindLabels[kind], formatPeriod(period)]);
}

export const RunNotice = z.object({
  code: z.string(),
  severity: z.enum(['error', 'warning', 'info']),
  message: shown.phrase,
  /** The screen where it is put right. */
  link: z.string().nullable(),
});
export type RunNotice = z.infer<typeof RunNotice>;

export const ProblemCount = z.object({ code: z.string(), title: shown.phrase, count: z.int() });
export type ProblemCount = z.infer<typeof ProblemCount>;

const ThrDeadline = z.object({
  holiday: shown.date,
  name: shown.phrase,
  dueDate: shown.date,
  people: z.int(),
  /** Those of them with no locked payslip that pays it. */
  unpaid: z.int(),
});
export type ThrDeadline = z.infer<typeof ThrDeadline>;

const note = field.optional(field.name);

export const runOperations = {
  listRuns: operation({
    route: 'GET /payroll-runs',
    summary: { id: 'Daftar penggajian', en: 'List payroll runs' },
    access: 'payroll.read',
    input: z.object({
      ...paging,
      period: field.period.optional(),
      kind: z.enum(runKinds).optional(),
      scope: z.enum(runScopes).optional(),
      status: z.enum(runStatuses).optional(),
      changedSince: field.instant.optional(),
    }),
    output: pageOf(PayrollRun),
  }),
  getRun: operation({
    route: 'GET /payroll-runs/{id}',
    summary: { id: 'Lihat penggajian', en: 'Read a payroll run' },
    access: 'payroll.read',
    input: byId,
    output: PayrollRun.extend({ notices: z.array(RunNotice), lockNeedsApproval: z.boolean() }),
  }),
  createRun: operation({
    route: 'POST /payroll-runs',
    summary: { id: 'Mulai penggajian', en: 'Start a payroll run' },
    access: 'payroll.manage',
    input: z.object({
      period: field.period,
      kind: z.enum(runKinds).default('regular'),
      mode: z.enum(runModes).default('auto'),
      /** Left out for everyone. */
      employeeId: field.optional(field.id),
      /** The company's pay day, or THR's deadline, unless stated. */
      payDate: field.optional(field.date),
      note,
      /** Left out, a THR run pays each person whose own holiday falls in its month or the next. */
      thrHoliday: field.optional(field.date),
      /** Pays every religion at `thrHoliday`, as an agreement may (Permenaker 6/2016 Pasal 5(3)). */
      thrForEveryone: z.boolean().default(false),
    }),
    output: shown.created,
  }),
  updateRun: operation({
    route: 'PUT /payroll-runs/{id}',
    summary: { id: 'Ubah tanggal bayar atau catatan', en: "Edit a run's pay date or note" },
    access: 'payroll.manage',
    input: byId.extend({ revision: field.revision, payDate: field.date, note }),
    output: shown.nothing,
  }),
  deleteRun: operation({
    route: 'DELETE /payroll-runs/{id}',
    summary: { id: 'Hapus penggajian', en: 'Delete a payroll run' },
    access: 'payroll.manage',
    input: byId,
    output: shown.nothing,
  }),
  calculate: operation({
    route: 'POST /payroll-runs/{id}/calculation',
    summary: { id: 'Hitung penggajian', en: 'Calculate a payroll run' },
    access: 'payroll.manage',
    /** With `employeeId`, only that person of a calculated run is worked out again. */
    input: byId.extend({ employeeId: field.optional(field.id) }),
    output: PayrollRun,
  }),
  lock: operation({
    route: 'POST /payroll-runs/{id}/lock',
    summary: { id: 'Kunci penggajian', en: 'Lock a payroll run' },
    access: 'payroll.lock',
    input: byId.extend({ revision: field.revision }),
    output: PayrollRun,
  }),
  getLockRequest: operation({
    route: 'GET /payroll-lock-requests/{id}',
    summary: { id: 'Lihat penggajian yang diajukan', en: 'Read the run behind a request to lock it' },
    access: 'requests.read',
    input: byId,
    /** An approver who may not see pay is given no totals or problems. Notices, which name people, need `payroll.read`. */
    output: PayrollRun.pick({ id: true, period: true, kind: true, payDate: true, totals: true }).extend({
      problems: z.array(ProblemCount),
      notices: z.array(RunNotice),
    }),
  }),
  listThrDeadlines: operation({
    route: 'GET /thr-deadlines',
    summary: { id: 'Daftar tenggat THR', en: 'List THR deadlines' },
    access: 'payroll.read',
    /** The holidays of the twelve months from this day, or from today. */
    input: z.object({ from: field.date.optional() }),
    output: z.array(ThrDeadline),
  }),
};
