import { requests } from '@cloud-hr/contract/requests';
import { defineModule } from '#pipeline';

export const requestsModule = defineModule(requests, {});
