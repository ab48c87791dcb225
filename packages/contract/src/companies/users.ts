import { z } from 'zod';
import { Address } from '../auth';
import { field, grantedRoles, operation, refusal, shown } from '../core';

export const userRefusals = {
  addressTaken: refusal('companies.addressTaken', ({ address }: { address: string }) => ({
    id: `${address} sudah dipakai karyawan lain untuk masuk.`,
    en: `Another employee already signs in with ${address}.`,
  })),
  lastHrAdmin: refusal(
    'companies.lastHrAdmin',
    {
      id: 'Perusahaan harus tetap punya Admin HR. Berikan peran itu kepada orang lain dulu.',
      en: 'The company must keep an HR Admin. Give that role to someone else first.',
    },
    { status: 409 },
  ),
};

export const userOperations = {
  inviteUser: operation({
    route: 'POST /users',
    summary: { id: 'Undang pengguna', en: 'Invite a user' },
    access: 'users.manage',
    input: z.object({ address: Address, name: field.name, roles: z.array(z.enum(grantedRoles)).min(1).max(3) }),
    output: shown.nothing,
  }),
};
