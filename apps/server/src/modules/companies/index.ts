import { companies } from '@cloud-hr/contract/companies';
import { defineModule } from '#pipeline';
import { foundingHandlers } from './founding';
import { userHandlers } from './users';

export { findCompany } from './company';
export { invite } from './invitations';

export const companiesModule = defineModule(companies, { ...foundingHandlers, ...userHandlers });
