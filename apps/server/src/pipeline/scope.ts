import { lacksScope, permissions, refusals, scopeFor, type Permission, type Role } from '@cloud-hr/contract/core';
import { localDateAt, type Instant, type LocalDate, type TimeZone } from '@cloud-hr/rules/time';
import type { Db } from '#platform/database';
import type { AuditNote } from './audit';
import type { Services } from './services';

export interface Actor {
  /** A user's id, an API key's, or the nil id for a scheduled job. */
  id: string;
  kind: 'user' | 'key' | 'system';
  name: string;
  employeeId: string | null;
  roles: readonly Role[];
  permissions: readonly Permission[];
}

export const systemActor: Actor = {
  id: '00000000-0000-0000-0000-000000000000',
  kind: 'system',
  name: 'Cloud HR',
  employeeId: null,
  roles: [],
  permissions,
};

export interface BaseScope {
  services: Services;
  db: Db;
  now: Instant;
}

export interface Caller {
  ip: string;
  headers: Record<string, string | string[] | undefined>;
  setHeader(name: string, value: string): void;
}

/** Before sign-in. No transaction is open, so a failed attempt still counts. */
export interface PublicScope extends BaseScope {
  caller: Caller;
}

/** A signed-in user outside any company. No transaction is open. */
export interface AccountScope extends PublicScope {
  userId: string;
  sessionId: string;
}

/** One transaction in one company. `db` sees only that company's rows, and everything commits together. */
export interface Scope extends BaseScope {
  companyId: string;
  actor: Actor;
  /** The head office's zone, and the date there. */
  timeZone: TimeZone;
  today: LocalDate;
  auditNotes: AuditNote[];
}

export function companyScope(
  { services, db, now }: BaseScope,
  companyId: string,
  timeZone: TimeZone,
  actor: Actor,
): Scope {
  return { services, db, now, companyId, actor, timeZone, today: localDateAt(now, timeZone), auditNotes: [] };
}

export function can({ actor }: Scope, permission: Permission): boolean {
  return actor.permissions.includes(permission);
}

export function demand(scope: Scope, permission: Permission): void {
  if (can(scope, permission)) return;
  throw scope.actor.kind === 'key' ? lacksScope({ scope: scopeFor(permission) }) : refusals.forbidden();
}

/** The caller's own employee record. An admin who is not on the payroll has none. */
export function ownEmployeeId({ actor }: Scope): string {
  if (!actor.employeeId) throw refusals.forbidden();
  return actor.employeeId;
}
