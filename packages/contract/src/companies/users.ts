import { unique } from '@cloud-hr/rules/lists';
import type { Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { Address } from '../auth';
import { byId, field, grantedRoles, operation, pageOf, paging, refusal, roles, shown } from '../core';

export const CompanyUser = z.object({
  id: shown.id,
  name: z.string(),
  address: z.string(),
  employeeId: shown.id.nullable(),
  /** Those that an HR Admin gave. */
  roles: z.array(z.enum(grantedRoles)),
  /** All that hold today, with those that follow from the employment. */
  currentRoles: z.array(z.enum(roles)),
  isCaller: z.boolean(),
  revision: z.int(),
});
export type CompanyUser = z.infer<typeof CompanyUser>;

export const userLabels = {
  name: { id: 'Nama', en: 'Name' },
  address: { id: 'E-mail atau nomor HP', en: 'E-mail or mobile number' },
  roles: { id: 'Peran', en: 'Roles' },
} satisfies Texts;

const Grants = z.array(z.enum(grantedRoles)).max(grantedRoles.length).overwrite(unique);

export const userRefusals = {
  addressTaken: refusal('companies.addressTaken', ({ address }: { address: string }) => ({
    id: `${address} sudah dipakai karyawan lain untuk masuk.`,
    en: `Another employee already signs in with ${address}.`,
  })),
  needsRole: refusal(
    'companies.needsRole',
    {
      id: 'Pengguna yang bukan karyawan perlu minimal satu peran.',
      en: 'A user who is no employee needs at least one role.',
    },
    { field: 'roles' },
  ),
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
  listUsers: operation({
    route: 'GET /users',
    summary: { id: 'Daftar pengguna', en: 'List users' },
    access: 'users.manage',
    input: z.object({ search: field.search, role: z.enum(grantedRoles).optional(), ...paging }),
    output: pageOf(CompanyUser),
  }),
  inviteUser: operation({
    route: 'POST /users',
    summary: { id: 'Undang pengguna', en: 'Invite a user' },
    access: 'users.manage',
    input: z.object({ address: Address, name: field.name, roles: Grants.min(1) }),
    output: shown.nothing,
  }),
  updateUser: operation({
    route: 'PUT /users/{id}',
    summary: { id: 'Ubah peran pengguna', en: "Change a user's roles" },
    access: 'users.manage',
    input: z.object({ id: field.id, revision: field.revision, roles: Grants }),
    output: shown.nothing,
  }),
  removeUser: operation({
    route: 'DELETE /users/{id}',
    summary: { id: 'Cabut akses pengguna', en: "Remove a user's access" },
    access: 'users.manage',
    input: byId,
    output: shown.nothing,
  }),
};
