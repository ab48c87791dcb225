import { closing } from '@cloud-hr/contract/closing';
import { defineModule } from '#pipeline';

export const closingModule = defineModule(closing, {});
