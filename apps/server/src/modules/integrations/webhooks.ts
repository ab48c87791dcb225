import {
  integrations,
  MAX_WEBHOOKS,
  webhookEventLabels,
  webhookLabels,
  webhookRefusals,
  type WebhookDetails,
} from '@cloud-hr/contract/integrations';
import { joinWordings } from '@cloud-hr/rules/text';
import { audit, auditorOf, findOne, implement, updateRecord, type AuditedFields, type Scope } from '#pipeline';
import { takeTurn } from '#platform/database';
import { seal } from '#platform/secrets';
import { mayReachHost, newSigningSecret } from '#platform/webhooks';

const auditedFields: AuditedFields<WebhookDetails> = {
  ...webhookLabels,
  // The rest of an address often holds the receiver's own secret.
  url: { label: webhookLabels.url, show: (url) => `${new URL(url).origin}/…` },
  events: {
    label: webhookLabels.events,
    show: (events) => joinWordings(events.map((event) => webhookEventLabels[event])),
  },
};

const auditWebhook = auditorOf<WebhookDetails>(({ label }) => label, auditedFields);

function checkDestination({ services }: Scope, url: string): void {
  if (!mayReachHost(url, services.settings.WEBHOOK_PRIVATE_NETWORKS)) throw webhookRefusals.privateAddress();
}

async function checkRoomForAnother({ db, companyId }: Scope): Promise<void> {
  await takeTurn(db, 'webhooks', companyId);
  const existing = await db.selectFrom('webhooks').select('id').execute();
  if (existing.length >= MAX_WEBHOOKS) throw webhookRefusals.tooMany({ max: MAX_WEBHOOKS });
}

function newSecret({ services }: Scope) {
  const secret = newSigningSecret();
  return { secret, sealedSecret: seal(services.settings.APP_SECRET, secret) };
}

export const webhookHandlers = implement(integrations, {
  listWebhooks: ({ db }) =>
    db
      .selectFrom('webhooks')
      .selectAll()
      .select(({ selectFrom }) =>
        selectFrom('webhookDeliveries')
          .select('problem')
          .whereRef('webhookId', '=', 'webhooks.id')
          .where('attempts', '>', 0)
          .orderBy('sequence', 'desc')
          .limit(1)
          .as('lastProblem'),
      )
      .orderBy('label')
      .execute(),

  async createWebhook(scope, details) {
    checkDestination(scope, details.url);
    await checkRoomForAnother(scope);
    const { secret, sealedSecret } = newSecret(scope);
    const { id } = await findOne(
      scope.db
        .insertInto('webhooks')
        .values({ ...details, sealedSecret, toldThrough: scope.today })
        .returning('id'),
    );
    auditWebhook(scope, null, details);
    return { id, secret };
  },

  async updateWebhook(scope, webhook) {
    checkDestination(scope, webhook.url);
    auditWebhook(scope, await updateRecord(scope, 'webhooks', webhook), webhook);
  },

  async replaceWebhookSecret(scope, { id }) {
    const { secret, sealedSecret } = newSecret(scope);
    const replace = scope.db.updateTable('webhooks').set({ sealedSecret }).where('id', '=', id);
    audit(scope, { subject: (await findOne(replace.returning('label'))).label });
    return { id, secret };
  },

  async deleteWebhook(scope, { id }) {
    auditWebhook(scope, await findOne(scope.db.deleteFrom('webhooks').where('id', '=', id).returningAll()), null);
  },
});
