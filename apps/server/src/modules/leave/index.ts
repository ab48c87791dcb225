import { leave } from '@cloud-hr/contract/leave';
import { defineModule } from '#pipeline';

export const leaveModule = defineModule(leave, {});
