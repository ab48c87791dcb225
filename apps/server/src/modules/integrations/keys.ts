import { API_KEY_PREFIX, grantableScopes, type Role } from '@cloud-hr/contract/core';
import {
  integrations,
  keyLabels,
  keyRefusals,
  scopeLabels,
  type ApiKey,
  type KeyStatus,
} from '@cloud-hr/contract/integrations';
import { joinWordings } from '@cloud-hr/rules/text';
import { addDays, formatDate, instantAt, localDateAt } from '@cloud-hr/rules/time';
import { sql, type InferResult } from 'kysely';
import { audit, changesBetween, findOne, implement, type AuditedFields, type Scope } from '#pipeline';
import { hashToken, randomToken } from '#platform/secrets';

const auditedFields: AuditedFields<Partial<ApiKey>> = {
  label: keyLabels.label,
  scopes: { label: keyLabels.scopes, show: (scopes) => joinWordings(scopes.map((scope) => scopeLabels[scope])) },
  expiresOn: { label: keyLabels.expiresOn, show: formatDate },
};

const keysOf = ({ db, today }: Scope) =>
  db
    .selectFrom('apiKeys')
    .leftJoin('memberships', 'memberships.userId', 'createdBy')
    .selectAll('apiKeys')
    .select([
      'memberships.name as creatorName',
      sql<Role[] | null>`roles_on(memberships, ${today})`.as('creatorRoles'),
    ]);

type KeyRow = InferResult<ReturnType<typeof keysOf>>[number];

function statusOf({ now }: Scope, key: KeyRow, hasLapsed: boolean): KeyStatus {
  if (key.revokedAt) return 'revoked';
  if (key.expiresAt && key.expiresAt <= now) return 'expired';
  return hasLapsed ? 'suspended' : 'active';
}

function showKey(scope: Scope, key: KeyRow): ApiKey {
  const grantable = grantableScopes(key.creatorRoles ?? []);
  const lapsedScopes = key.scopes.filter((held) => !grantable.includes(held));
  return {
    ...key,
    lapsedScopes,
    status: statusOf(scope, key, lapsedScopes.length === key.scopes.length),
    expiresOn: key.expiresAt && addDays(localDateAt(key.expiresAt, scope.timeZone), -1),
  };
}

export const keyHandlers = implement(integrations, {
  async listKeys(scope) {
    const keys = await keysOf(scope).orderBy('revokedAt', 'desc').orderBy('label').execute();
    return keys.map((key) => showKey(scope, key));
  },

  async createKey(scope, details) {
    const { label, scopes, expiresOn } = details;
    const beyond = scopes.filter((wanted) => !grantableScopes(scope.actor.roles).includes(wanted));
    if (beyond.length > 0) throw keyRefusals.scopeNotHeld({ scopes: beyond });
    if (expiresOn && expiresOn < scope.today) throw keyRefusals.expiryPassed();

    const key = API_KEY_PREFIX + randomToken();
    const row = {
      label,
      scopes,
      tokenHash: hashToken(key),
      lastFour: key.slice(-4),
      createdBy: scope.actor.id,
      createdAt: scope.now,
      expiresAt: expiresOn && instantAt(addDays(expiresOn, 1), '00:00', scope.timeZone),
    };
    const { id } = await findOne(scope.db.insertInto('apiKeys').values(row).returning('id'));
    audit(scope, { subject: label, changes: changesBetween(null, details, auditedFields) });
    return { id, key };
  },

  async renameKey(scope, { id, label }) {
    const before = await findOne(scope.db.selectFrom('apiKeys').select('label').where('id', '=', id));
    await scope.db.updateTable('apiKeys').set({ label }).where('id', '=', id).execute();
    audit(scope, { subject: label, changes: changesBetween(before, { label }, auditedFields) });
  },

  async revokeKey(scope, { id }) {
    const revoke = scope.db.updateTable('apiKeys').set({ revokedAt: sql`coalesce(revoked_at, ${scope.now})` });
    const { label } = await findOne(revoke.where('id', '=', id).returning('label'));
    audit(scope, { subject: label });
  },
});
