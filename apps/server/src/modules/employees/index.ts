import { contractRefusals, employees, hiringRefusals } from '@cloud-hr/contract/employees';
import { defineModule } from '#pipeline';
import { contractHandlers } from './contracts';
import { documentHandlers } from './documents';
import { editingHandlers } from './editing';
import { forwardEdits } from './forwarding';
import { hiringHandlers } from './hiring';
import { invitingHandlers } from './inviting';
import { listHandlers } from './lists';
import { profileHandlers } from './profile';
import { ptkpHandlers } from './ptkp';
import { reminderHandlers, sendReminders } from './reminders';
import { removalHandlers } from './removal';
import { signInHandlers } from './sign-in';

export { auditEmployee, confidential } from './audited';
export { editEmployees, type EmployeeEdit } from './bulk-edits';
export { checkDates } from './checks';
export { findUndecidedContracts } from './contracts';
export * from './events';
export { conditionsOf, findTeam, idsByName, pageOfPeople, type PeopleFilter } from './filters';
export { hireEmployees, suggestNumber } from './hiring';
export { moveJoinDate } from './join-date';
export {
  employedDuring,
  employeesOn,
  findPeople,
  lockEmployee,
  personColumns,
  ptkpStatusIn,
  withPeople,
} from './people';
export { removeEmployee } from './removal';
export { copyDocuments, hireSuccessor, readPredecessor, type Predecessor } from './succession';
export type { EmployeeRecord } from './tables';
export { applyMovements } from './terms';
export { dateTreatments } from './treatments';
export {
  checkManages,
  checkVisible,
  findEmployeeIds,
  findVisibleIds,
  managedBy,
  ownedBy,
  seesPersonal,
  visibleTo,
} from './visibility';

export const employeesModule = defineModule(
  employees,
  {
    ...listHandlers,
    ...hiringHandlers,
    ...removalHandlers,
    ...profileHandlers,
    ...editingHandlers,
    ...ptkpHandlers,
    ...invitingHandlers,
    ...signInHandlers,
    ...documentHandlers,
    ...contractHandlers,
    ...reminderHandlers,
  },
  {
    jobs: [sendReminders],
    listeners: [forwardEdits],
    constraints: {
      employees_number_key: hiringRefusals.numberTaken,
      employees_machine_pin_key: hiringRefusals.pinTaken,
      contracts_overlap: contractRefusals.overlap,
    },
  },
);
