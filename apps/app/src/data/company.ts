import type { Membership } from '@cloud-hr/contract/auth';
import { permissionsOf, type Permission } from '@cloud-hr/contract/core';
import { localDateAt, type LocalDate } from '@cloud-hr/rules/time';
import { createContext, use } from 'react';

export interface Company extends Membership {
  /** At the head office. */
  today: LocalDate;
  /** For showing and hiding. The server checks again. */
  can(permission: Permission): boolean;
}

export const MembershipContext = createContext<Membership | undefined>(undefined);

export function toCompany(membership: Membership): Company {
  const held = permissionsOf(membership.roles);
  return {
    ...membership,
    today: localDateAt(new Date().toISOString(), membership.timeZone),
    can: (permission) => held.includes(permission),
  };
}

export function useCompany(): Company {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('No company is chosen');
  return toCompany(membership);
}
