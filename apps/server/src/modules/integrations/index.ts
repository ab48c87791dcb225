import { integrations } from '@cloud-hr/contract/integrations';
import { defineModule, forgetIdempotentCalls } from '#pipeline';
import { deliver } from './delivery';
import { deliveryHandlers, trimDeliveryLog } from './delivery-log';
import { keyHandlers } from './keys';
import { announceMovementsInEffect, listeners } from './listeners';
import { webhookHandlers } from './webhooks';

export const integrationsModule = defineModule(
  integrations,
  { ...keyHandlers, ...webhookHandlers, ...deliveryHandlers },
  { listeners, jobs: [deliver, announceMovementsInEffect, trimDeliveryLog, forgetIdempotentCalls] },
);
