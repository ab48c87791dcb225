import { organization, positionRefusals } from '@cloud-hr/contract/organization';
import { defineModule } from '#pipeline';
import { positionHandlers } from './positions';
import { unitHandlers } from './units';

export { findTreeHistory } from './history';

export const organizationModule = defineModule(
  organization,
  { ...unitHandlers, ...positionHandlers },
  { constraints: { positions_title_key: positionRefusals.titleTaken } },
);
