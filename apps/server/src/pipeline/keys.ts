import {
  API_KEY_PREFIX,
  badKey,
  COMPANY_HEADER,
  grantableScopes,
  permissionsOfKey,
  refusals,
  type KeyScope,
} from '@cloud-hr/contract/core';
import { sql } from 'kysely';
import { prepared } from '#platform/database';
import { hashToken } from '#platform/secrets';
import { openAsMember } from './membership';
import { bearerOf, companyIdOf, headerOf } from './credentials';
import { companyScope, type PublicScope, type Scope } from './scope';

interface LiveKey {
  id: string;
  companyId: string;
  label: string;
  scopes: KeyScope[];
  createdBy: string;
  recentCalls: number;
}

/** A session's token is 43 characters with no prefix, so it can never be taken for a key. */
const KEY_SHAPE = new RegExp(`^${API_KEY_PREFIX}.{43}$`);

function checkRate({ services, caller, now }: PublicScope, callsThisMinute: number): void {
  const limit = services.settings.API_CALLS_PER_MINUTE;
  const retryAfterSeconds = 60 - new Date(now).getUTCSeconds();
  caller.setHeader('ratelimit-limit', `${limit}`);
  caller.setHeader('ratelimit-remaining', `${Math.max(limit - callsThisMinute, 0)}`);
  caller.setHeader('ratelimit-reset', `${retryAfterSeconds}`);
  if (callsThisMinute > limit) throw refusals.tooManyAttempts({ retryAfterSeconds });
}

/** Finds the caller's API key and counts the call, before any transaction. Null for a caller who sent none. */
export async function presentKey(scope: PublicScope): Promise<LiveKey | null> {
  const token = bearerOf(scope.caller);
  if (!token || !KEY_SHAPE.test(token)) return null;
  const [key] = await prepared(
    scope.db,
    sql<LiveKey>`
      select id, company_id, label, scopes, created_by, recent_calls
      from use_api_key(${hashToken(token)}, ${scope.now})`,
  );
  if (!key) throw badKey();
  checkRate(scope, key.recentCalls);
  return key;
}

/** Its creator has seen the key, so it never does more than they may do today. `scope.db` is a transaction. */
export async function admitKey(scope: PublicScope, key: LiveKey): Promise<Scope> {
  const creator = await openAsMember(scope, key.createdBy, key.companyId);
  const grantable = grantableScopes(creator?.roles ?? []);
  if (!creator || grantable.length === 0) throw badKey();
  if (headerOf(scope.caller, COMPANY_HEADER) && companyIdOf(scope.caller) !== key.companyId) throw refusals.forbidden();
  return companyScope(scope, key.companyId, creator.timeZone, {
    id: key.id,
    kind: 'key',
    name: `${key.label} (API)`,
    employeeId: null,
    roles: [],
    permissions: permissionsOfKey(key.scopes.filter((held) => grantable.includes(held))),
  });
}
