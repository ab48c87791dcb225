import { z } from 'zod';
import { byId, endsAfterStart, field, noInput, operation, refusal, shown } from '../core';

export const Delegation = z.object({
  id: shown.id,
  approverName: z.string(),
  delegateName: z.string(),
  from: shown.date,
  to: shown.date,
  /** A stand-in can end it, but not change its dates. */
  mayEdit: z.boolean(),
});
export type Delegation = z.infer<typeof Delegation>;

export const delegationRefusals = {
  cannotSignIn: refusal('requests.cannotSignIn', ({ name }: { name: string }) => ({
    id: `${name} tidak punya akses masuk yang aktif.`,
    en: `${name} has no active sign-in.`,
  })),
  toSelf: refusal(
    'requests.delegatedToSelf',
    { id: 'Pilih orang lain sebagai pengganti.', en: 'Choose someone else to stand in.' },
    { field: 'delegateId' },
  ),
  past: refusal(
    'requests.delegationPast',
    { id: 'Tanggal ini sudah lewat.', en: 'This date has passed.' },
    { field: 'to' },
  ),
  overlap: refusal(
    'requests.delegationOverlap',
    {
      id: 'Sudah ada delegasi pada sebagian tanggal ini.',
      en: 'There is already a delegation on some of these dates.',
    },
    { status: 409, field: 'from' },
  ),
};

export const delegationOperations = {
  listDelegations: operation({
    route: 'GET /delegations',
    summary: { id: 'Daftar delegasi', en: "List current and coming delegations: the caller's, or all for an HR Admin" },
    access: 'requests.decide',
    input: noInput,
    output: z.array(Delegation),
  }),
  createDelegation: operation({
    route: 'POST /delegations',
    summary: { id: 'Delegasikan persetujuan', en: 'Let a colleague decide in an approver’s place for some days' },
    access: 'requests.decide',
    input: z
      .object({
        /** An employee; the caller unless stated. Only an HR Admin names someone else. */
        approverId: field.optional(field.id),
        delegateId: field.id,
        from: field.date,
        to: field.date,
      })
      .refine(...endsAfterStart),
    output: shown.created,
  }),
  redateDelegation: operation({
    route: 'PUT /delegations/{id}',
    summary: { id: 'Ubah tanggal delegasi', en: "Change a delegation's dates" },
    access: 'requests.decide',
    input: z.object({ id: field.id, from: field.date, to: field.date }).refine(...endsAfterStart),
    output: shown.nothing,
  }),
  deleteDelegation: operation({
    route: 'DELETE /delegations/{id}',
    summary: { id: 'Akhiri delegasi', en: 'End a delegation' },
    access: 'requests.decide',
    input: byId,
    output: shown.nothing,
  }),
};
