import { admins, members, type World } from '../world';

export default ({ company }: World) => ({
  list: { allowed: members, sees: ['employee', 'manager', ...admins] },
  search: { allowed: members, sees: members },
  create: { allowed: ['hrAdmin'], input: company.newEmployee() },
});
