import { development } from '@cloud-hr/contract/development';
import { defineModule } from '#pipeline';

export const developmentModule = defineModule(development, {});
