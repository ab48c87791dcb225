import { employees, hiringRefusals } from '@cloud-hr/contract/employees';
import { defineModule } from '#pipeline';
import { hiringHandlers } from './hiring';
import { listHandlers } from './lists';

export * from './events';
export { hireEmployees } from './hiring';
export { employedDuring, employeesOn, findPeople, personColumns, ptkpStatusIn, withPeople } from './people';
export { applyMovements } from './terms';
export { checkManages, checkVisible, managedBy, ownedBy, visibleTo, type Aspect } from './visibility';

export const employeesModule = defineModule(
  employees,
  { ...listHandlers, ...hiringHandlers },
  { constraints: { employees_number_key: hiringRefusals.numberTaken } },
);
