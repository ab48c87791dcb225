import { z } from 'zod';
import { area, byId, field, operation, shown } from '../core';
import { payBases } from '../employees';
import { GroupTransfer, Movement, MovementDraft, MovementSummary, NewMovement, NextEmployment } from './movement';

export * from './movement';
export * from './refusals';

/** `requestId` is set when the company's workflow must approve the movement first. */
const Recorded = z.object({ id: shown.id, requestId: shown.id.nullable() });

const MovementOrDraft = NewMovement.safeExtend({
  /** The draft that this replaces. */
  draft: field.optional(z.object({ id: field.id, revision: field.revision })),
});

export const movements = area('movements', {
  list: operation({
    route: 'GET /employees/{employeeId}/movements',
    summary: { id: 'Riwayat karyawan', en: "Read an employee's history, latest first" },
    access: 'employees.read',
    input: z.object({ employeeId: field.id }),
    output: z.object({
      movements: z.array(Movement),
      /** These two are empty for all but admins. */
      pending: z.array(MovementSummary.extend({ id: shown.id, requestId: shown.id })),
      drafts: z.array(MovementDraft),
      needsApproval: z.boolean(),
    }),
  }),
  record: operation({
    route: 'POST /employees/{employeeId}/movements',
    summary: { id: 'Catat pergerakan karyawan', en: 'Record a movement' },
    access: 'employees.manage',
    input: MovementOrDraft,
    output: Recorded,
  }),
  withdraw: operation({
    route: 'DELETE /movements/{id}',
    summary: { id: 'Batalkan pergerakan karyawan', en: 'Withdraw a coming movement, or a termination not yet paid' },
    access: 'employees.manage',
    input: byId,
    output: shown.nothing,
  }),
  /** The caller must be an HR Admin in both companies. */
  transfer: operation({
    route: 'POST /employees/{employeeId}/transfers',
    summary: { id: 'Pindahkan ke perusahaan satu grup', en: 'Transfer to a sister company' },
    access: 'employees.manage',
    input: GroupTransfer,
    output: Recorded,
  }),
  /** Gives the id of the new employment. */
  rehire: operation({
    route: 'POST /employees/{employeeId}/rehires',
    summary: { id: 'Pekerjakan kembali', en: 'Rehire a former employee' },
    access: 'employees.manage',
    input: NextEmployment.extend({
      payBasis: field.optional(z.enum(payBases)),
      /** Keeps the earlier service date, for leave, THR and severance. */
      keepsService: z.boolean().default(false),
    }),
    output: shown.created,
  }),
  saveDraft: operation({
    route: 'POST /employees/{employeeId}/movement-drafts',
    summary: { id: 'Simpan draf pergerakan', en: 'Save a draft of a movement' },
    access: 'employees.manage',
    input: MovementOrDraft,
    output: shown.created,
  }),
  deleteDraft: operation({
    route: 'DELETE /movement-drafts/{id}',
    summary: { id: 'Hapus draf pergerakan', en: 'Delete a draft of a movement' },
    access: 'employees.manage',
    input: byId,
    output: shown.nothing,
  }),
  getProposal: operation({
    route: 'GET /requests/{requestId}/movement',
    summary: { id: 'Rincian usulan pergerakan', en: 'Read the movement that a request proposes' },
    access: 'requests.read',
    input: z.object({ requestId: field.id }),
    output: MovementSummary.extend({ hidesSomething: z.boolean() }),
  }),
});
