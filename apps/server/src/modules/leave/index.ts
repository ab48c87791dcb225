import { leave } from '@cloud-hr/contract/leave';
import { defineModule } from '#pipeline';

export { approvedLeave, reducedPayLeave } from './booked';
export { recordLeavePayouts, unusedAnnualLeave } from './leavers';

export const leaveModule = defineModule(leave, {});
