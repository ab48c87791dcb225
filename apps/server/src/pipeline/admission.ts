import { permissionsOf, refusals, type Permission, type Role } from '@cloud-hr/contract/core';
import type { TimeZone } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { hashToken } from '#platform/secrets';
import { openCompany } from './companies';
import { companyIdOf, tokenOf } from './credentials';
import { companyScope, demand, type AccountScope, type BaseScope, type PublicScope, type Scope } from './scope';

/** A row of the database function `enter_as_member`. */
export interface Member {
  name: string;
  employeeId: string | null;
  roles: Role[];
  companyName: string;
  groupId: string | null;
  timeZone: TimeZone;
}

function memberScope(base: BaseScope, userId: string, companyId: string, member: Member): Scope {
  const { name, employeeId, roles, timeZone } = member;
  const permissions = permissionsOf(roles);
  return companyScope(base, companyId, timeZone, { id: userId, kind: 'user', name, employeeId, roles, permissions });
}

function liveSession(scope: PublicScope) {
  const token = tokenOf(scope);
  if (!token) throw refusals.unauthorized();
  return scope.db
    .selectFrom('sessions')
    .select(['sessions.id as sessionId', 'userId'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', scope.now);
}

export async function admitToAccount(scope: PublicScope): Promise<AccountScope> {
  const session = await liveSession(scope).executeTakeFirst();
  if (!session) throw refusals.unauthorized();
  return { ...scope, ...session };
}

/** Finds the session and the membership, and opens the company, in one query. `scope.db` is a transaction. */
export async function admitToCompany(scope: PublicScope): Promise<Scope> {
  const companyId = companyIdOf(scope.caller);
  const entered = sql<Member>`enter_as_member(user_id, ${companyId}, ${scope.now})`.as('member');
  const row = await liveSession(scope)
    .leftJoinLateral(entered, (join) => join.onTrue())
    .selectAll('member')
    .executeTakeFirst();
  if (!row) throw refusals.unauthorized();
  if (!companyId || !row.roles) throw refusals.forbidden();
  return memberScope(scope, row.userId, companyId, row as Member);
}

/** Opens a company in which the user holds a permission. `base.db` is a transaction. */
export async function enterAsMember(base: BaseScope, userId: string, companyId: string, needs: Permission) {
  const { rows } = await sql<Member>`select * from enter_as_member(${userId}, ${companyId}, ${base.now})`.execute(
    base.db,
  );
  if (!rows[0]) throw refusals.notFound();
  const scope = memberScope(base, userId, companyId, rows[0]);
  demand(scope, needs);
  return scope;
}

/**
 * Does part of an operation in another company, in the same transaction, if the user holds the permission there.
 * The outer scope must not be used until this returns.
 */
export async function inOtherCompany<Result>(
  scope: Scope,
  companyId: string,
  needs: Permission,
  work: (other: Scope) => Promise<Result>,
): Promise<Result> {
  const result = await work(await enterAsMember(scope, scope.actor.id, companyId, needs));
  await openCompany(scope.db, scope.companyId);
  return result;
}
