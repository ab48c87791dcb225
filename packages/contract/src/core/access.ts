import { keysOf } from '@cloud-hr/rules/lists';
import type { Phrase } from '@cloud-hr/rules/text';

/** An HR Admin grants these. Whoever has reports or heads a unit is a manager without a grant. */
export const grantedRoles = ['manager', 'hrAdmin', 'payrollAdmin'] as const;
export type GrantedRole = (typeof grantedRoles)[number];

/** `employee` and `leaver` follow from the employment. A leaver has no other role. */
export const roles = ['employee', ...grantedRoles, 'leaver'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, Phrase> = {
  employee: { id: 'Karyawan', en: 'Employee' },
  manager: { id: 'Manajer', en: 'Manager' },
  hrAdmin: { id: 'Admin HR', en: 'HR Admin' },
  payrollAdmin: { id: 'Admin Payroll', en: 'Payroll Admin' },
  leaver: { id: 'Mantan karyawan', en: 'Former employee' },
};

const members = ['employee', ...grantedRoles] as const;
const admins = ['hrAdmin', 'payrollAdmin'] as const;

/** A permission opens an operation. Whose records it then reaches is decided by `visibleTo` on the server. */
const holders = {
  'company.read': members,
  'company.manage': ['hrAdmin'],
  'users.manage': ['hrAdmin'],
  'audit.read': admins,
  'organization.manage': ['hrAdmin'],
  'employees.read': members,
  'employees.manage': ['hrAdmin'],
  'profile.own': ['employee'],
  'pay.read': admins,
  'pay.manage': admins,
  'calendar.manage': ['hrAdmin'],
  'requests.read': members,
  'requests.submit': members,
  'requests.decide': members,
  'requests.manage': ['hrAdmin'],
  'attendance.read': members,
  'attendance.clock': ['employee'],
  'attendance.review': ['manager', 'hrAdmin'],
  'attendance.manage': ['hrAdmin'],
  'loans.read': ['employee', 'payrollAdmin'],
  'payslips.read': ['employee', 'leaver', 'payrollAdmin'],
  'payroll.read': ['payrollAdmin'],
  'payroll.manage': ['payrollAdmin'],
  'payroll.lock': ['payrollAdmin'],
  'talent.use': members,
  'talent.lead': ['manager', 'hrAdmin'],
  'talent.manage': ['hrAdmin'],
  'imports.run': admins,
  'reports.read': admins,
  'integrations.manage': ['hrAdmin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof holders;
export const permissions = keysOf(holders);

/** `public` needs no sign-in, `account` needs one but no company, and a permission needs a role in a company. */
export type Access = 'public' | 'account' | Permission;

export function permissionsOf(held: readonly Role[]): Permission[] {
  return permissions.filter((permission) => holders[permission].some((role) => held.includes(role)));
}
