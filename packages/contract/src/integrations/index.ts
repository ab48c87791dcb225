import { API_PREFIX, area } from '../core';
import { keyOperations } from './keys';
import { webhookOperations } from './webhooks';

export * from './events';
export * from './keys';
export * from './webhooks';

export const API_REFERENCE_PATH = `${API_PREFIX}/docs`;

export const integrations = area('integrations', { ...keyOperations, ...webhookOperations });
