import { inBatches } from '@cloud-hr/rules/lists';
import { employeesChanged } from '#modules/employees';
import { announce } from './announce';

/** An import of ten thousand people is twenty deliveries, each small enough for any receiver. */
const PER_DELIVERY = 500;

export const listeners = [
  employeesChanged.listen((scope, { employeeIds: all }) =>
    announce(
      scope,
      'employee.changed',
      inBatches(all, PER_DELIVERY).map((employeeIds) => ({ employeeIds })),
    ),
  ),
];
