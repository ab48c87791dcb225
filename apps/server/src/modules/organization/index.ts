import { organization, positionRefusals, unitRefusals } from '@cloud-hr/contract/organization';
import { defineModule } from '#pipeline';
import { chartHandlers } from './chart';
import { positionHandlers } from './positions';
import { unitHandlers } from './units';

export { extendTree, type NewPosition, type NewUnit } from './extending';
export { findTreeHistory, positionsOn, unitsOn } from './history';
export { positionNamer, type PositionNamer } from './naming';
export { findUnit, inOrBelowUnit, listUnits } from './tree';

export const organizationModule = defineModule(
  organization,
  { ...unitHandlers, ...chartHandlers, ...positionHandlers },
  {
    constraints: {
      org_units_name_key: unitRefusals.unitNameTaken,
      positions_title_key: positionRefusals.titleTaken,
      movements_live_position: positionRefusals.positionDeleted,
    },
  },
);
