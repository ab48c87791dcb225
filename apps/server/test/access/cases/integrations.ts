import type { World } from '../world';

const allowed = ['hrAdmin'];

export default async ({ server, company: { admin } }: World) => {
  // The only receiver is the test's own server.
  server.services.settings.WEBHOOK_PRIVATE_NETWORKS = ['127.0.0.1/32'];
  const details = { label: 'ERP', url: `${server.url}/hooks`, events: ['payroll.locked'] };
  const webhook = { id: (await admin.integrations.createWebhook(details)).id };
  await admin.integrations.testWebhook(webhook);
  const [delivery] = (await admin.integrations.listDeliveries()).items;
  const newKey = { label: 'ERP', scopes: ['employees.read'] };
  const key = { id: (await admin.integrations.createKey(newKey)).id };
  return {
    listKeys: { allowed },
    createKey: { allowed, input: newKey },
    renameKey: { allowed, input: { ...key, label: 'Akuntansi' } },
    revokeKey: { allowed, input: key },
    listWebhooks: { allowed },
    createWebhook: { allowed, input: details },
    updateWebhook: { allowed, input: { ...details, ...webhook, revision: 0 } },
    replaceWebhookSecret: { allowed, input: webhook },
    testWebhook: { allowed, input: webhook },
    deleteWebhook: { allowed, input: webhook },
    listDeliveries: { allowed, input: { webhookId: webhook.id } },
    redeliver: { allowed, input: { id: delivery.id } },
  };
};
