import { attendance } from '@cloud-hr/contract/attendance';
import { defineModule } from '#pipeline';

export type { Plans } from './facts';
export { tallyAttendanceOf, type Tally } from './tally';
export { clockedTimesOn } from './times';

export const attendanceModule = defineModule(attendance, {});
