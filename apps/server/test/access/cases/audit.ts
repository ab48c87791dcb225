import { admins, type World } from '../world';

export default ({ employee }: World) => ({
  list: { allowed: admins, input: { employeeId: employee.id }, sees: admins },
});
