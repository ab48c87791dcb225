import { overtime } from '@cloud-hr/contract/overtime';
import { defineModule } from '#pipeline';
import { overtimeHandlers } from './requesting';

export { approvedOvertime } from './readers';

export const overtimeModule = defineModule(overtime, overtimeHandlers);
