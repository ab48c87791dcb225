import { companies } from '@cloud-hr/contract/companies';
import { defineModule } from '#pipeline';
import { foundingHandlers } from './founding';
import { userHandlers } from './users';

export { findCompany } from './company';
export { checkHrAdminRemains } from './last-admin';
export { findLetterhead, type Letterhead } from './letterhead';
export { findMinimumWages } from './minimum-wages';
export { invite } from './invitations';

export const companiesModule = defineModule(companies, { ...foundingHandlers, ...userHandlers });
