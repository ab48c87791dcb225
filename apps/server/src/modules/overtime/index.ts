import { overtime } from '@cloud-hr/contract/overtime';
import { defineModule } from '#pipeline';

export const overtimeModule = defineModule(overtime, {});
