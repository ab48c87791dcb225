import { audit } from '@cloud-hr/contract/audit';
import { defineModule } from '#pipeline';
import { logHandlers } from './log';

export const auditModule = defineModule(audit, logHandlers);
