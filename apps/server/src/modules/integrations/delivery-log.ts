import { DELIVERY_LOG_DAYS, integrations, webhookRefusals } from '@cloud-hr/contract/integrations';
import { addMinutes, MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import { audit, defineDailyJob, findOne, findPage, implement, type Scope } from '#pipeline';
import { queueDeliveries } from './announce';
import { scheduleAttempts } from './delivery';

/** For an admin who sends by hand. */
async function findActiveWebhook({ db }: Scope, id: string) {
  const webhook = await findOne(db.selectFrom('webhooks').select(['id', 'label', 'active']).where('id', '=', id));
  if (!webhook.active) throw webhookRefusals.paused();
  return webhook;
}

export const deliveryHandlers = implement(integrations, {
  listDeliveries({ db }, { webhookId, status, ...paging }) {
    let query = db
      .selectFrom('webhookDeliveries as delivery')
      .innerJoin('webhooks', 'webhooks.id', 'webhookId')
      .select(['delivery.id', 'webhookId', 'label as webhookLabel', 'event', 'createdAt'])
      .select(['status', 'attempts', 'nextAttemptAt', 'responseStatus', 'problem']);
    if (webhookId) query = query.where('webhookId', '=', webhookId);
    if (status) query = query.where('status', '=', status);
    return findPage(query.orderBy('sequence', 'desc'), paging);
  },

  async testWebhook(scope, { id }) {
    const webhook = await findActiveWebhook(scope, id);
    await queueDeliveries(scope, [webhook], 'ping', [{}]);
    audit(scope, { subject: webhook.label });
  },

  async redeliver(scope, { id }) {
    const reopen = scope.db.updateTable('webhookDeliveries').set({ status: 'pending', nextAttemptAt: null });
    const delivery = await findOne(reopen.where('id', '=', id).returning(['id', 'attempts', 'webhookId']));
    const webhook = await findActiveWebhook(scope, delivery.webhookId);
    await scheduleAttempts(scope, [delivery]);
    audit(scope, { subject: webhook.label });
  },
});

export const trimDeliveryLog = defineDailyJob('integrations.trimDeliveryLog', async ({ db, now }) => {
  const oldest = addMinutes(now, -DELIVERY_LOG_DAYS * MINUTES_PER_DAY);
  await db.deleteFrom('webhookDeliveries').where('createdAt', '<', oldest).execute();
});
