import { compensation } from '@cloud-hr/contract/compensation';
import { defineModule } from '#pipeline';

export * from './events';
export * from './reading';

export const compensationModule = defineModule(compensation, {});
