import { tax } from '@cloud-hr/contract/tax';
import { defineModule } from '#pipeline';

export const taxModule = defineModule(tax, {});
