import { requests } from '@cloud-hr/contract/requests';
import { defineModule } from '#pipeline';

export { requestClosed, type Outcome } from './events';
export { withdrawRequest } from './progress';
export { pendingRequests, requestsOf, STANDING, type RequestFilter } from './queries';
export { checkEmployed, draftRequest, needsApproval, submitRequest } from './submitting';
export type { RequestRow } from './tables';
export { findRequest } from './visibility';

export const requestsModule = defineModule(requests, {});
