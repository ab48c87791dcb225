import { dayCountings, firstYearRules, leavePays } from '@cloud-hr/rules/leave';
import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, refusal, saying, shown } from '../core';

export const inHalfDays = [
  (days: number) => Number.isInteger(days * 2),
  saying({ id: 'Gunakan hari penuh atau setengah hari.', en: 'Use whole or half days.' }),
] as const;

const days = z
  .number()
  .positive()
  .max(366)
  .refine(...inHalfDays);

const Quota = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('yearly'),
    days,
    firstYear: z.enum(firstYearRules).default('immediate'),
    carryOver: field.optional(z.object({ maxDays: days, usableThroughMonth: z.int().min(1).max(12) })),
  }),
  z.object({ kind: z.literal('longService'), days, everyYears: z.int().min(1).max(40), inForceFrom: field.date }),
  z
    .object({
      kind: z.literal('perEvent'),
      unit: z.enum(['days', 'months']),
      entitled: days,
      longest: field.optional(days),
    })
    .refine(
      ({ entitled, longest }) => longest === null || longest >= entitled,
      saying({ id: 'Tidak boleh kurang dari haknya.', en: 'This cannot be less than the entitlement.' }, 'longest'),
    ),
  z.object({ kind: z.literal('once') }),
  z.object({ kind: z.literal('none') }),
]);

export const onlyForLabels: Record<'female' | 'male', Phrase> = {
  female: { id: 'Hanya perempuan', en: 'Women only' },
  male: { id: 'Hanya laki-laki', en: 'Men only' },
};

const LeaveTypeDetails = z.object({
  name: field.name,
  quota: Quota,
  pay: z.enum(leavePays).default('full'),
  counting: z.enum(dayCountings).default('workingDays'),
  isAnnual: z.boolean().default(false),
  allowsHalfDays: z.boolean().default(true),
  needsAttachment: z.boolean().default(false),
  onlyFor: field.optional(z.enum(['female', 'male'])),
  archived: z.boolean().default(false),
});

const annualIsYearly = [
  ({ isAnnual, quota }: { isAnnual: boolean; quota: { kind: string } }) => !isAnnual || quota.kind === 'yearly',
  saying({ id: 'Cuti tahunan memerlukan kuota tahunan.', en: 'Annual leave needs a yearly quota.' }, 'isAnnual'),
] as const;

export const LeaveType = LeaveTypeDetails.extend({
  id: shown.id,
  name: shown.wording,
  /** Set on a type from the standard set: `annual`, `sickness`. */
  standardCode: z.string().nullable(),
  /** The article of law behind a standard type. */
  source: z.string().nullable(),
  /** These two sum up `quota` and `pay`. */
  annualQuota: z.number().nullable(),
  paid: z.boolean(),
  revision: z.int(),
});
export type LeaveType = z.infer<typeof LeaveType>;

export const leaveTypeLabels = {
  name: { id: 'Nama', en: 'Name' },
  quota: { id: 'Kuota', en: 'Quota' },
  pay: { id: 'Upah', en: 'Pay' },
  counting: { id: 'Dihitung dalam', en: 'Counted in' },
  isAnnual: { id: 'Cuti tahunan menurut undang-undang', en: 'The statutory annual leave' },
  allowsHalfDays: { id: 'Boleh setengah hari', en: 'Half days allowed' },
  needsAttachment: { id: 'Wajib melampirkan bukti', en: 'Needs an attachment' },
  onlyFor: { id: 'Berlaku untuk', en: 'Open to' },
  archived: { id: 'Diarsipkan', en: 'Archived' },
} satisfies Texts;

export const leaveTypeRefusals = {
  nameTaken: refusal(
    'leave.nameTaken',
    { id: 'Sudah ada jenis cuti dengan nama ini.', en: 'There is already a leave type with this name.' },
    { status: 409, field: 'name' },
  ),
  secondAnnual: refusal(
    'leave.secondAnnual',
    { id: 'Jenis cuti lain sudah menjadi cuti tahunan.', en: 'Another type is already the annual leave.' },
    { status: 409, field: 'isAnnual' },
  ),
  used: refusal(
    'leave.typeUsed',
    {
      id: 'Jenis cuti ini sudah dipakai, jadi tidak dapat dihapus atau diganti macam kuota dan upahnya. Arsipkan, lalu buat yang baru.',
      en: 'This type has been used, so it cannot be deleted or given another kind of quota or pay. Archive it and add a new one.',
    },
    { status: 409 },
  ),
};

export const typeOperations = {
  listTypes: operation({
    route: 'GET /leave-types',
    summary: { id: 'Daftar jenis cuti', en: 'List leave types' },
    access: 'requests.read',
    /** With an employee, only the types that they can ask for. */
    input: z.object({ employeeId: field.id.optional() }),
    output: z.array(LeaveType),
  }),
  createType: operation({
    route: 'POST /leave-types',
    summary: { id: 'Tambah jenis cuti', en: 'Add a leave type' },
    access: 'requests.manage',
    input: LeaveTypeDetails.refine(...annualIsYearly),
    output: shown.created,
  }),
  addStandardTypes: operation({
    route: 'POST /leave-types/standard-set',
    summary: { id: 'Pakai jenis cuti standar Indonesia', en: 'Add the statutory leave types that the company lacks' },
    access: 'requests.manage',
    input: noInput,
    output: shown.nothing,
  }),
  updateType: operation({
    route: 'PUT /leave-types/{id}',
    summary: { id: 'Ubah jenis cuti', en: 'Edit or archive a leave type' },
    access: 'requests.manage',
    input: LeaveTypeDetails.extend({ id: field.id, revision: field.revision }).refine(...annualIsYearly),
    output: shown.nothing,
  }),
  deleteType: operation({
    route: 'DELETE /leave-types/{id}',
    summary: { id: 'Hapus jenis cuti', en: 'Delete a leave type that was never used' },
    access: 'requests.manage',
    input: byId,
    output: shown.nothing,
  }),
};
