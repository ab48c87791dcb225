import { compensation } from '@cloud-hr/contract/compensation';
import { defineModule } from '#pipeline';

export const compensationModule = defineModule(compensation, {});
