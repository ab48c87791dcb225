import { audit } from '@cloud-hr/contract/audit';
import { defineModule } from '#pipeline';

export const auditModule = defineModule(audit, {});
