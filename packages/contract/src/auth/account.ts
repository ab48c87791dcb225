import { languages } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { field, noInput, operation, roles, shown } from '../core';
import { NewPassword, Password } from './sign-in';

export const Membership = z.object({
  companyId: shown.id,
  companyName: z.string(),
  groupId: shown.id.nullable(),
  timeZone: field.timeZone,
  employeeId: shown.id.nullable(),
  roles: z.array(z.enum(roles)),
  /** The company is closed to this admin until they turn on two-step sign-in. */
  lacksTwoStep: z.boolean().optional(),
});
export type Membership = z.infer<typeof Membership>;

export const Account = z.object({
  id: shown.id,
  name: z.string(),
  address: z.string(),
  language: z.enum(languages),
  hasPassword: z.boolean(),
  sessionExpiresAt: shown.instant,
  memberships: z.array(Membership),
});
export type Account = z.infer<typeof Account>;

export const accountOperations = {
  me: operation({
    route: 'GET /auth/me',
    summary: { id: 'Lihat akun saya', en: 'Read my account and its companies' },
    access: 'account',
    input: noInput,
    output: Account,
  }),
  updateMe: operation({
    route: 'PATCH /auth/me',
    summary: { id: 'Ubah nama atau bahasa saya', en: 'Change my name or language' },
    access: 'account',
    input: z.object({ name: field.name.optional(), language: z.enum(languages) }),
    output: shown.nothing,
  }),
  changePassword: operation({
    route: 'POST /auth/change-password',
    summary: { id: 'Ganti kata sandi', en: 'Change my password and end my other sessions' },
    access: 'account',
    input: z.object({ currentPassword: field.optional(Password), password: NewPassword }),
    output: shown.nothing,
  }),
  signOut: operation({
    route: 'POST /auth/sign-out',
    summary: { id: 'Keluar', en: 'Sign out' },
    access: 'account',
    input: noInput,
    output: shown.nothing,
  }),
};
