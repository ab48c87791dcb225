import { law } from '@cloud-hr/contract/law';
import { defineModule } from '#pipeline';
import { changingHandlers } from './changing';
import { viewingHandlers } from './viewing';

export { isYearConfirmed, readLaw } from './reading';

export const lawModule = defineModule(law, { ...viewingHandlers, ...changingHandlers });
