import { permissions, permissionsOf, type Permission, type Role } from './access';
import { refusal } from './refusal';

export const API_KEY_PREFIX = 'chr_';

/** The permissions that an API key can carry. Clocking, approving and granting access are left to people. */
export const keyScopes = [
  'company.read',
  'company.manage',
  'organization.manage',
  'audit.read',
  'reports.read',
  'imports.run',
  'employees.read',
  'employees.manage',
  'pay.read',
  'pay.manage',
  'attendance.read',
  'attendance.review',
  'attendance.manage',
  'calendar.manage',
  'requests.read',
  'requests.manage',
  'payroll.read',
  'payroll.manage',
  'payroll.lock',
  'talent.use',
  'talent.manage',
] as const satisfies Permission[];
export type KeyScope = (typeof keyScopes)[number];

/** Alone these reach one's own records or team, which a key has not. They come with the scope that reaches everyone's. */
const comesWith: Partial<Record<Permission, KeyScope>> = {
  'payslips.read': 'payroll.read',
  'loans.read': 'payroll.read',
  'requests.submit': 'requests.manage',
  'talent.lead': 'talent.manage',
};

/** Null for a permission that no key can have. */
export function scopeFor(permission: Permission): KeyScope | null {
  return comesWith[permission] ?? keyScopes.find((scope) => scope === permission) ?? null;
}

export function permissionsOfKey(scopes: readonly KeyScope[]): Permission[] {
  return permissions.filter((permission) => scopes.some((scope) => scope === (comesWith[permission] ?? permission)));
}

/** Only an HR Admin has keys, and only their admin roles count: what they may see as an employee is their own. */
export function grantableScopes(roles: readonly Role[]): KeyScope[] {
  const held = permissionsOf(roles.filter((role) => role === 'hrAdmin' || role === 'payrollAdmin'));
  return held.includes('integrations.manage') ? keyScopes.filter((scope) => held.includes(scope)) : [];
}

/** A key is refused with the same codes as a person, in words that suit it. */
export const badKey = refusal(
  'unauthorized',
  {
    id: 'Kunci API ini tidak dikenal, dicabut, kedaluwarsa, atau ditangguhkan.',
    en: 'This API key is unknown, revoked, expired or suspended.',
  },
  { status: 401 },
);

export const lacksScope = refusal(
  'forbidden',
  ({ scope }: { scope: KeyScope | null }) =>
    scope
      ? { id: `Kunci API ini tidak punya cakupan ${scope}.`, en: `This API key lacks the scope ${scope}.` }
      : { id: 'Kunci API tidak dapat melakukan ini.', en: 'An API key cannot do this.' },
  { status: 403 },
);
