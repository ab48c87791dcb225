import { refusals } from '@cloud-hr/contract/core';
import { addMinutes, minutesBetween, type Minutes } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { hashWithSecret } from '#platform/secrets';
import type { BaseScope } from './scope';

export interface Limit {
  key: string;
  max: number;
  perMinutes: Minutes;
}

const keyOf = ({ services }: BaseScope, { key, perMinutes }: Limit) =>
  hashWithSecret(services.settings.APP_SECRET, `${key}/${perMinutes}`);

/** Counts an attempt and refuses past the limit. Inside a transaction, a rollback would forget the attempt. */
export async function countAttempt(scope: BaseScope, limit: Limit): Promise<void> {
  const hasLapsed = sql`attempts.resets_at <= ${scope.now}`;
  const { count, resetsAt } = await scope.db
    .insertInto('attempts')
    .values({ key: keyOf(scope, limit), count: 1, resetsAt: addMinutes(scope.now, limit.perMinutes) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${hasLapsed} then 1 else attempts.count + 1 end`,
        resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else attempts.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > limit.max) {
    throw refusals.tooManyAttempts({ retryAfterSeconds: Math.ceil(minutesBetween(scope.now, resetsAt) * 60) });
  }
}

/** Limits wrong guesses. Each is counted before it is tried, so that parallel guesses cannot outrun the count. */
export async function limitFailures<Result>(scope: BaseScope, limits: Limit[], guess: () => Promise<Result>) {
  for (const limit of limits) await countAttempt(scope, limit);
  const result = await guess();
  for (const limit of limits) {
    await scope.db
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where('key', '=', keyOf(scope, limit))
      .execute();
  }
  return result;
}
