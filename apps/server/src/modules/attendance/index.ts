import { attendance } from '@cloud-hr/contract/attendance';
import { defineModule } from '#pipeline';

export const attendanceModule = defineModule(attendance, {});
