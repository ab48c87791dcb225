import type { Phrase, Texts } from '@cloud-hr/rules/text';
import { z } from 'zod';
import { byId, field, noInput, operation, pageOf, paging, refusal, shown } from '../core';
import { webhookEvents } from './events';
import { someOf } from './keys';

export const MAX_WEBHOOKS = 10;
export const DELIVERY_LOG_DAYS = 30;

const deliveryStatuses = ['pending', 'delivered', 'failed'] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

export const deliveryStatusLabels: Record<DeliveryStatus, Phrase> = {
  pending: { id: 'Menunggu', en: 'Waiting' },
  delivered: { id: 'Terkirim', en: 'Delivered' },
  failed: { id: 'Gagal', en: 'Failed' },
};

const deliveryProblems = ['refused', 'unreachable', 'timedOut', 'privateAddress', 'paused', 'secretLost'] as const;
export type DeliveryProblem = (typeof deliveryProblems)[number];

export const deliveryProblemLabels: Record<DeliveryProblem, Phrase> = {
  refused: { id: 'Ditolak penerima', en: 'Refused by the receiver' },
  unreachable: { id: 'Tidak dapat dihubungi', en: 'Could not connect' },
  timedOut: { id: 'Tidak dijawab', en: 'No answer in time' },
  privateAddress: { id: 'Alamat di jaringan privat', en: 'The address is private' },
  paused: { id: 'Webhook dijeda', en: 'The webhook was paused' },
  secretLost: { id: 'Rahasia perlu diganti', en: 'The secret must be replaced' },
};

export const webhookLabels = {
  label: { id: 'Nama webhook', en: 'Label' },
  url: { id: 'Alamat tujuan', en: 'Address' },
  events: { id: 'Peristiwa', en: 'Events' },
  active: { id: 'Aktif', en: 'Active' },
} satisfies Texts;

const WebhookDetails = z.object({
  label: field.name,
  url: field.text(1000).check(z.url({ protocol: /^https?$/ })),
  events: someOf(webhookEvents),
  active: z.boolean().default(true),
});
export type WebhookDetails = z.infer<typeof WebhookDetails>;

export const Webhook = z.object({
  id: shown.id,
  label: z.string(),
  url: z.string(),
  events: z.array(z.enum(webhookEvents)),
  active: z.boolean(),
  /** Why the newest delivery did not arrive, if it did not. */
  lastProblem: z.enum(deliveryProblems).nullable(),
  revision: z.int(),
});
export type Webhook = z.infer<typeof Webhook>;

export const Delivery = z.object({
  id: shown.id,
  webhookId: shown.id,
  webhookLabel: z.string(),
  event: z.enum([...webhookEvents, 'ping']),
  createdAt: shown.instant,
  status: z.enum(deliveryStatuses),
  attempts: z.int(),
  nextAttemptAt: shown.instant.nullable(),
  responseStatus: z.int().nullable(),
  problem: z.enum(deliveryProblems).nullable(),
});
export type Delivery = z.infer<typeof Delivery>;

const WithSecret = shown.created.extend({ secret: z.string().describe('Signs the deliveries. Shown only this once.') });

export const webhookRefusals = {
  privateAddress: refusal(
    'integrations.privateAddress',
    {
      id: 'Alamat ini ada di jaringan privat. Gunakan alamat yang terbuka di internet.',
      en: 'This address is on a private network. Use one that is open to the internet.',
    },
    { field: 'url' },
  ),
  tooMany: refusal('integrations.tooManyWebhooks', ({ max }: { max: number }) => ({
    id: `Satu perusahaan dapat memiliki paling banyak ${max} webhook.`,
    en: `A company can have at most ${max} webhooks.`,
  })),
  paused: refusal('integrations.webhookPaused', {
    id: 'Webhook ini sedang dijeda. Aktifkan dulu.',
    en: 'This webhook is paused. Make it active first.',
  }),
};

export const webhookOperations = {
  listWebhooks: operation({
    route: 'GET /webhooks',
    summary: { id: 'Daftar webhook', en: 'List webhooks' },
    access: 'integrations.manage',
    input: noInput,
    output: z.array(Webhook),
  }),
  createWebhook: operation({
    route: 'POST /webhooks',
    summary: { id: 'Tambah webhook', en: 'Add a webhook' },
    access: 'integrations.manage',
    input: WebhookDetails,
    output: WithSecret,
  }),
  updateWebhook: operation({
    route: 'PUT /webhooks/{id}',
    summary: { id: 'Ubah webhook', en: 'Edit a webhook' },
    access: 'integrations.manage',
    input: WebhookDetails.extend({ id: field.id, revision: field.revision }),
    output: shown.nothing,
  }),
  replaceWebhookSecret: operation({
    route: 'POST /webhooks/{id}/secret',
    summary: { id: 'Ganti rahasia webhook', en: "Replace a webhook's secret" },
    access: 'integrations.manage',
    input: byId,
    output: WithSecret,
  }),
  testWebhook: operation({
    route: 'POST /webhooks/{id}/test',
    summary: { id: 'Uji webhook', en: 'Send a test delivery' },
    access: 'integrations.manage',
    input: byId,
    output: shown.nothing,
  }),
  deleteWebhook: operation({
    route: 'DELETE /webhooks/{id}',
    summary: { id: 'Hapus webhook', en: 'Delete a webhook' },
    access: 'integrations.manage',
    input: byId,
    output: shown.nothing,
  }),
  listDeliveries: operation({
    route: 'GET /webhook-deliveries',
    summary: { id: 'Daftar kiriman webhook', en: 'List webhook deliveries, newest first' },
    access: 'integrations.manage',
    input: z.object({ webhookId: field.id.optional(), status: z.enum(deliveryStatuses).optional(), ...paging }),
    output: pageOf(Delivery),
  }),
  redeliver: operation({
    route: 'POST /webhook-deliveries/{id}/retry',
    summary: { id: 'Kirim ulang webhook', en: 'Send a delivery again' },
    access: 'integrations.manage',
    input: byId,
    output: shown.nothing,
  }),
};
