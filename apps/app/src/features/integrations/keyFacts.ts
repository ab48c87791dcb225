import type { ApiKey } from '@cloud-hr/contract/integrations';
import { formatDate, formatInstant, type TimeZone } from '@cloud-hr/rules/time';
import { API_KEY_PREFIX } from '@cloud-hr/contract/core';
import { text } from './text';

export const endOf = ({ lastFour }: ApiKey) => `${API_KEY_PREFIX}…${lastFour}`;

export const creatorOf = ({ creatorName }: ApiKey) => creatorName ?? text.formerUser;

export const expiryOf = ({ expiresOn }: ApiKey) => (expiresOn ? formatDate(expiresOn) : text.noExpiry);

export const lastUseOf = ({ lastUsedAt }: ApiKey, zone: TimeZone) =>
  lastUsedAt ? formatInstant(lastUsedAt, zone) : text.neverUsed;
