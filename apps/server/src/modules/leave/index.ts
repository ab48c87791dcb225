import { leave, leaveTypeRefusals } from '@cloud-hr/contract/leave';
import { defineModule } from '#pipeline';
import { adjustingHandlers } from './adjusting';
import { balanceHandlers } from './balances';
import { chargeDecidedLeave } from './charging';
import { detailHandlers } from './details';
import { recountNightly, recountOnReturn } from './recounting';
import { requestingHandlers } from './requesting';
import { teamHandlers } from './team';
import { carryBalances } from './transfers';
import { typeHandlers } from './types';

export { leaveTypesOf } from './accounts';
export { setOpeningBalances, usableDaysFinder } from './adjusting';
export { approvedLeaveFinder, reducedPayLeave } from './booked';
export { recordLeavePayouts, unusedAnnualLeave } from './leavers';

export const leaveModule = defineModule(
  leave,
  {
    ...typeHandlers,
    ...requestingHandlers,
    ...detailHandlers,
    ...balanceHandlers,
    ...adjustingHandlers,
    ...teamHandlers,
  },
  {
    listeners: [chargeDecidedLeave, carryBalances, recountOnReturn],
    jobs: [recountNightly],
    constraints: {
      leave_types_name_key: leaveTypeRefusals.nameTaken,
      leave_types_annual_key: leaveTypeRefusals.secondAnnual,
    },
  },
);
