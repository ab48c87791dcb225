import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, saying, shown } from '../core';
import { exitReasons, workerTypes } from '../employees';

const movementTypes = ['hire', 'transfer', 'promotion', 'demotion', 'mutation', 'salaryChange', 'termination'] as const;
export type MovementType = (typeof movementTypes)[number];

export const movementTypeLabels: Record<MovementType, Phrase> = {
  hire: { id: 'Mulai bekerja', en: 'Hire' },
  transfer: { id: 'Pindah tugas', en: 'Transfer' },
  promotion: { id: 'Promosi', en: 'Promotion' },
  demotion: { id: 'Demosi', en: 'Demotion' },
  mutation: { id: 'Mutasi', en: 'Reassignment' },
  salaryChange: { id: 'Perubahan gaji', en: 'Salary change' },
  termination: { id: 'Berhenti bekerja', en: 'Termination' },
};

export const effectiveDateLabel: Phrase = { id: 'Berlaku mulai', en: 'Effective from' };

/** A field that is left out stays as it is. */
const jobChanges = {
  employeeId: field.id,
  effectiveDate: field.date,
  toPositionId: field.optional(field.id),
  toManagerId: field.optional(field.id),
  toLocationId: field.optional(field.id),
  toWorkerType: field.optional(z.enum(workerTypes)),
  newSalary: field.optional(field.rupiah),
  /** For admins alone. */
  note: field.optional(field.text(500)),
};

/** For an exit: the colleague to whom the leaver's direct reports go from the next day. */
const reportsGoToId = field.optional(field.id);

export const NewMovement = z
  .object({
    ...jobChanges,
    /** `hire` corrects the hire that is on record, its date included. A termination is dated on the last day. */
    type: z.enum(movementTypes),
    clearsManager: z.boolean().default(false),
    leavingReason: field.optional(z.enum(exitReasons).exclude(['groupTransfer'])),
    reportsGoToId,
  })
  .refine(
    ({ type, leavingReason }) => type !== 'termination' || leavingReason,
    saying({ id: 'Pilih alasan berhentinya.', en: 'Choose the reason for leaving.' }, 'leavingReason'),
  )
  .refine(
    ({ type, leavingReason }) => type === 'termination' || !leavingReason,
    saying(
      { id: 'Hanya pemberhentian yang punya alasan berhenti.', en: 'Only a termination has a reason for leaving.' },
      'leavingReason',
    ),
  )
  .refine(
    ({ clearsManager, toManagerId }) => !(clearsManager && toManagerId),
    saying(
      { id: 'Pilih atasan baru atau tanpa atasan, bukan keduanya.', en: 'Choose a new manager or none, not both.' },
      'toManagerId',
    ),
  );
export type NewMovement = z.infer<typeof NewMovement>;

/** The same person's next employment. Worker type and salary carry over unless stated. */
export const NextEmployment = z.object({
  ...jobChanges,
  toPositionId: field.id,
  /** The next free number unless stated. */
  number: field.optional(field.text(30)),
  contractEnd: field.optional(field.date),
});
export type NextEmployment = z.infer<typeof NextEmployment>;

/** Dated on the first day at the sister company, whose position, manager and location it names. */
export const GroupTransfer = NextEmployment.extend({ toCompanyId: field.id, reportsGoToId });
export type GroupTransfer = z.infer<typeof GroupTransfer>;

/** A movement in words, without what the reader may not see. */
export const MovementSummary = z.object({
  title: shown.phrase,
  effectiveDate: shown.date,
  changes: z.array(z.object({ field: shown.phrase, from: shown.wording.nullable(), to: shown.wording.nullable() })),
  note: z.string().nullable(),
});
export type MovementSummary = z.infer<typeof MovementSummary>;

export const Movement = MovementSummary.extend({
  id: shown.id,
  type: z.enum(movementTypes),
  fromPositionId: shown.id.nullable(),
  toPositionId: shown.id.nullable(),
  fromCompanyId: shown.id.nullable(),
  toCompanyId: shown.id.nullable(),
  /** Left out for a caller who may not see pay. */
  newSalary: shown.rupiah.nullable().optional(),
  requestId: shown.id.nullable(),
  isUpcoming: z.boolean(),
});
export type Movement = z.infer<typeof Movement>;

export const MovementDraft = z.object({
  id: shown.id,
  revision: z.int(),
  proposedBy: z.string(),
  movement: NewMovement,
});
export type MovementDraft = z.infer<typeof MovementDraft>;
