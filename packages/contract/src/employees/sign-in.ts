import type { Phrase } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { Address } from '../auth';
import { byId, field, operation, pageOf, paging, refusal, shown } from '../core';

const invitationObstacles = ['noAddress', 'noSms', 'addressTaken'] as const;
export type InvitationObstacle = (typeof invitationObstacles)[number];

export const invitationObstacleLabels: Record<InvitationObstacle, Phrase> = {
  noAddress: { id: 'Belum punya e-mail atau nomor HP.', en: 'Has no e-mail or mobile number.' },
  noSms: {
    id: 'Server ini tidak dapat mengirim SMS. Gunakan e-mail.',
    en: 'This server cannot send SMS. Use an e-mail address.',
  },
  addressTaken: { id: 'Alamatnya juga dipakai karyawan lain.', en: 'Shares an address with another employee.' },
};

export const signInRefusals = {
  noSms: refusal('employees.noSms', invitationObstacleLabels.noSms, { field: 'address' }),
};

/** A sign-in opens an employee's pay, so editing employees is not enough to give one. */
export const signInOperations = {
  listUninvited: operation({
    route: 'GET /uninvited-employees',
    summary: { id: 'Karyawan yang belum diundang', en: 'List current employees who cannot sign in yet' },
    access: 'users.manage',
    input: z.object(paging),
    output: pageOf(
      z.object({
        id: shown.id,
        fullName: z.string(),
        address: z.string().nullable(),
        obstacle: z.enum(invitationObstacles).nullable(),
      }),
    ).extend({
      /** How many of them all have no obstacle. */
      ready: z.int(),
    }),
  }),
  invite: operation({
    route: 'POST /employee-invitations',
    summary: { id: 'Undang karyawan', en: 'Invite employees to sign in' },
    access: 'users.manage',
    input: z.object({
      /** Everyone who is not yet invited, unless stated. Someone who is named is sent their invitation again. */
      employeeIds: z.array(field.id).min(1).max(10_000).optional(),
    }),
    output: z.object({ invited: z.int(), skipped: z.int() }),
  }),
  setSignInAddress: operation({
    route: 'PUT /employees/{id}/sign-in-address',
    summary: { id: 'Tetapkan alamat masuk', en: 'Set or correct the address that an employee signs in with' },
    access: 'users.manage',
    input: byId.extend({ address: Address }),
    output: shown.nothing,
  }),
};
