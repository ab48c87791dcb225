import type { SentEvent, WebhookData, WebhookEvent } from '@cloud-hr/contract/integrations';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Scope } from '#pipeline';
import { insertMany, statement, type Slots } from '#platform/database';
import { scheduleAttempts } from './delivery';

/** The deliveries commit with what they tell of: none is lost, and none tells of something that was rolled back. */
export async function queueDeliveries<Event extends SentEvent>(
  scope: Scope,
  webhooks: readonly { id: string }[],
  event: Event,
  messages: readonly WebhookData<Event>[],
): Promise<void> {
  const deliveries = webhooks.flatMap(({ id: webhookId }) =>
    messages.map((data) => ({ id: randomUUID(), webhookId, event, data, attempts: 0, createdAt: scope.now })),
  );
  await insertMany(scope.db, 'webhookDeliveries', deliveries);
  await scheduleAttempts(scope, deliveries);
}

const findListening = statement(
  (_db, { event }: Slots<{ event: WebhookEvent }>) =>
    sql<{ id: string }>`select id from webhooks where active and ${event} = any(events)`,
);

/** Tells every webhook that has asked for this event. */
export async function announce<Event extends WebhookEvent>(
  scope: Scope,
  event: Event,
  messages: readonly WebhookData<Event>[],
): Promise<void> {
  const webhooks = await findListening(scope.db, { event });
  if (webhooks.length > 0) await queueDeliveries(scope, webhooks, event, messages);
}
