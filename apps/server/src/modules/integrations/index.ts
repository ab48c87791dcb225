import { integrations } from '@cloud-hr/contract/integrations';
import { defineModule } from '#pipeline';

export const integrationsModule = defineModule(integrations, {});
