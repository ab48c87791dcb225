import { authRefusals } from '@cloud-hr/contract/auth';
import { permissionsOf, refusals, type Permission, type Role } from '@cloud-hr/contract/core';
import type { TimeZone } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { prepared } from '#platform/database';
import { openCompany } from './companies';
import { companyScope, demand, type BaseScope, type Scope } from './scope';

/** A row of the database function `enter_as_member`. */
export interface Member {
  name: string;
  employeeId: string | null;
  roles: Role[];
  companyName: string;
  groupId: string | null;
  timeZone: TimeZone;
  lacksTwoStep: boolean;
}

export function memberScope(base: BaseScope, userId: string, companyId: string, member: Member): Scope {
  if (member.lacksTwoStep) throw authRefusals.twoStepRequired({ companyName: member.companyName });
  const { name, employeeId, roles, timeZone } = member;
  const permissions = permissionsOf(roles);
  return companyScope(base, companyId, timeZone, { id: userId, kind: 'user', name, employeeId, roles, permissions });
}

/** Opens the company if the user is its member. `db` is a transaction. */
export async function openAsMember({ db, now }: BaseScope, userId: string, companyId: string) {
  const [member] = await prepared(db, sql<Member>`select * from enter_as_member(${userId}, ${companyId}, ${now})`);
  return member;
}

/** Opens a company in which the user holds a permission. `base.db` is a transaction. */
export async function enterAsMember(base: BaseScope, userId: string, companyId: string, needs: Permission) {
  const member = await openAsMember(base, userId, companyId);
  if (!member) throw refusals.notFound();
  const scope = memberScope(base, userId, companyId, member);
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
