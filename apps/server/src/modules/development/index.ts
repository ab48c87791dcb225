import { development } from '@cloud-hr/contract/development';
import { defineModule } from '#pipeline';

export { actingAllowances } from './allowances';

export const developmentModule = defineModule(development, {});
