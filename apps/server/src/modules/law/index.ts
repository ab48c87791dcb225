import { law } from '@cloud-hr/contract/law';
import { defineModule } from '#pipeline';

export { isYearConfirmed, lawChanged, readLaw } from './reading';

export const lawModule = defineModule(law, {});
