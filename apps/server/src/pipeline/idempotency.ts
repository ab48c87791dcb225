import { isDownload, isRead, refusal, type Operation } from '@cloud-hr/contract/core';
import { addMinutes, MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import { createHmac } from 'node:crypto';
import type { Owned } from '#platform/database';
import { hashWithSecret, seal, unseal } from '#platform/secrets';
import { headerOf } from './credentials';
import { defineDailyJob } from './jobs';
import type { Caller, Scope } from './scope';

declare module '#platform/database' {
  interface Tables {
    idempotentCalls: Owned & { keyHash: Buffer; requestHash: Buffer; sealedReply: Buffer | null; expiresAt: string };
  }
}

export const IDEMPOTENCY_HEADER = 'idempotency-key';

const keyReused = refusal('idempotencyKeyReused', {
  id: 'Idempotency-Key ini sudah dipakai untuk permintaan yang berbeda.',
  en: 'This Idempotency-Key was already used for a different request.',
});

/** A reply that is a file is made afresh each time. */
export const takesIdempotencyKey = (operation: Operation): boolean => !isRead(operation) && !isDownload(operation);

export function idempotencyKeyOf(operation: Operation, caller: Caller): string | undefined {
  return takesIdempotencyKey(operation) ? headerOf(caller, IDEMPOTENCY_HEADER) : undefined;
}

interface KeyedCall {
  key: string;
  operation: Operation;
  input: unknown;
  caller: Caller;
}

async function hashRequest(secret: string, { operation, input }: KeyedCall): Promise<Buffer> {
  const files: Blob[] = [];
  const text = JSON.stringify([operation.name, input], (_name, value: unknown) => {
    if (!(value instanceof Blob)) return value;
    files.push(value);
    return value.size;
  });
  const hash = createHmac('sha256', secret).update(text);
  for (const file of files) hash.update(new Uint8Array(await file.arrayBuffer()));
  return hash.digest();
}

/**
 * Does the work once for a key, and gives each repeat the first reply. The key commits with the work: a repeat that
 * comes meanwhile waits for it, and a refused call leaves the key free.
 */
export async function atMostOnce(scope: Scope, call: KeyedCall, work: () => Promise<unknown>): Promise<unknown> {
  const { db, now, actor } = scope;
  const secret = scope.services.settings.APP_SECRET;
  const keyHash = hashWithSecret(secret, `${actor.id} ${call.key}`);
  const claim = { requestHash: await hashRequest(secret, call), expiresAt: addMinutes(now, MINUTES_PER_DAY) };
  const isFirst = await db
    .insertInto('idempotentCalls')
    .values({ keyHash, ...claim })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'keyHash']).doUpdateSet(claim).where('idempotentCalls.expiresAt', '<=', now),
    )
    .returning('keyHash')
    .executeTakeFirst();

  if (isFirst) {
    const output = await work();
    // A reply can hold a new key, or someone's pay.
    const sealedReply = output === undefined ? null : seal(secret, JSON.stringify(output));
    await db.updateTable('idempotentCalls').set({ sealedReply }).where('keyHash', '=', keyHash).execute();
    return output;
  }

  const first = await db
    .selectFrom('idempotentCalls')
    .selectAll()
    .where('keyHash', '=', keyHash)
    .executeTakeFirstOrThrow();
  if (!first.requestHash.equals(claim.requestHash)) throw keyReused();
  call.caller.setHeader('idempotent-replayed', 'true');
  const reply = first.sealedReply && unseal(secret, first.sealedReply);
  return reply ? JSON.parse(reply) : undefined;
}

export const forgetIdempotentCalls = defineDailyJob('forgetIdempotentCalls', async ({ db, now }) => {
  await db.deleteFrom('idempotentCalls').where('expiresAt', '<=', now).execute();
});
