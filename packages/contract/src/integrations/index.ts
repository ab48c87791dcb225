import { area } from '../core';

export const integrations = area('integrations', {});
