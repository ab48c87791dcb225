import { law } from '@cloud-hr/contract/law';
import { defineModule } from '#pipeline';

export const lawModule = defineModule(law, {});
