import type { DeliveryProblem } from '@cloud-hr/contract/integrations';
import { addMinutes, type Minutes } from '@cloud-hr/rules/time';
import { defineTask, inCompany, type Scope, type Services } from '#pipeline';
import { unseal } from '#platform/secrets';
import { sendWebhook } from '#platform/webhooks';

/** The waits after each failure: eight attempts over nearly two days. */
const BACKOFF: Minutes[] = [1, 5, 30, 120, 360, 720, 1440];

interface Attempt {
  id: string;
  /** The attempts made before this one. A job that finds another count has been overtaken, and does nothing. */
  attempts: number;
}

interface Result {
  responseStatus: number | null;
  problem: DeliveryProblem | null;
}

function findWaiting({ db }: Scope, { id, attempts }: Attempt) {
  return db
    .selectFrom('webhookDeliveries as delivery')
    .innerJoin('webhooks', 'webhooks.id', 'webhookId')
    .select(['delivery.id', 'delivery.companyId', 'event', 'data', 'createdAt', 'url', 'active', 'sealedSecret'])
    .where('delivery.id', '=', id)
    .where('attempts', '=', attempts)
    .executeTakeFirst();
}

type Waiting = NonNullable<Awaited<ReturnType<typeof findWaiting>>>;

async function send({ settings, clock }: Services, delivery: Waiting): Promise<Result> {
  const { id, url, companyId, event, createdAt, data } = delivery;
  const secret = unseal(settings.APP_SECRET, delivery.sealedSecret);
  if (!delivery.active) return { responseStatus: null, problem: 'paused' };
  if (!secret) return { responseStatus: null, problem: 'secretLost' };

  const body = JSON.stringify({ id, type: event, timestamp: createdAt, companyId, data });
  const answer = await sendWebhook({ id, url, secret, body, sentAt: clock.now() }, settings.WEBHOOK_PRIVATE_NETWORKS);
  if ('problem' in answer) return { responseStatus: null, problem: answer.problem };
  return { responseStatus: answer.status, problem: answer.status >= 200 && answer.status < 300 ? null : 'refused' };
}

async function record(scope: Scope, { id, attempts }: Attempt, result: Result): Promise<void> {
  const wait = result.problem && result.problem !== 'paused' ? BACKOFF[attempts] : undefined;
  const ending = result.problem ? 'failed' : 'delivered';
  const recorded = await scope.db
    .updateTable('webhookDeliveries')
    .set({
      ...result,
      attempts: attempts + 1,
      status: wait ? 'pending' : ending,
      nextAttemptAt: wait ? addMinutes(scope.now, wait) : null,
    })
    .where('id', '=', id)
    .where('attempts', '=', attempts)
    .returning(['id', 'attempts'])
    .executeTakeFirst();
  if (recorded && wait) await scheduleAttempts(scope, [recorded], wait);
}

/** No transaction is open while the receiver takes its time. */
export const deliver = defineTask(
  'integrations.deliver',
  async (services, { companyId, ...attempt }: Attempt & { companyId: string }) => {
    const delivery = await inCompany(services, companyId, (scope) => findWaiting(scope, attempt));
    if (!delivery) return;
    const result = await send(services, delivery);
    await inCompany(services, companyId, (scope) => record(scope, attempt, result));
  },
  'bulk',
);

/** A company's deliveries go one at a time, so its slow receivers hold up no other company's jobs. */
export function scheduleAttempts(scope: Scope, due: readonly Attempt[], afterMinutes?: Minutes): Promise<void> {
  const { companyId } = scope;
  const payloads = due.map(({ id, attempts }) => ({ companyId, id, attempts }));
  return deliver.enqueue(scope, payloads, { lane: `webhooks ${companyId}`, afterMinutes });
}
