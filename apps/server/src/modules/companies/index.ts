import { companies, locationRefusals } from '@cloud-hr/contract/companies';
import { defineModule } from '#pipeline';
import { foundingHandlers } from './founding';
import { groupHandlers } from './groups';
import { locationHandlers } from './locations';
import { logoHandlers } from './logo';
import { minimumWageHandlers } from './minimum-wages';
import { profileHandlers } from './profile';
import { userHandlers } from './users';

export { findCompany } from './company';
export { checkHrAdminRemains } from './last-admin';
export { findLetterhead, type Letterhead } from './letterhead';
export { listLocations } from './locations';
export { findMinimumWages } from './minimum-wages';
export { dropMember, invite, relinkMember, renameMembers } from './invitations';

export const companiesModule = defineModule(
  companies,
  {
    ...foundingHandlers,
    ...profileHandlers,
    ...logoHandlers,
    ...groupHandlers,
    ...locationHandlers,
    ...minimumWageHandlers,
    ...userHandlers,
  },
  { constraints: { work_locations_name_key: locationRefusals.locationNameTaken } },
);
