import { delegationRefusals, requests } from '@cloud-hr/contract/requests';
import { defineModule } from '#pipeline';
import { decidingHandlers } from './deciding';
import { delegationHandlers } from './delegations';
import { inboxHandlers, remindDeciders } from './inbox';
import { readingHandlers } from './reading';
import { workflowHandlers } from './workflows';

export { requestClosed } from './events';
export { applicantOf, checkEmployed, checkNoClash, fileRequest, takeApplicantsTurn } from './filing';
export { withdrawRequest } from './progress';
export { pendingRequests, requestsOf, STANDING, type RequestFilter } from './queries';
export { draftRequest, needsApproval, retitleRequest, submitForApproval, submitRequest } from './submitting';
export type { RequestRow } from './tables';
export { findRequest, mayDecide } from './visibility';

export const requestsModule = defineModule(
  requests,
  { ...readingHandlers, ...inboxHandlers, ...decidingHandlers, ...workflowHandlers, ...delegationHandlers },
  { jobs: [remindDeciders], constraints: { delegations_overlap: delegationRefusals.overlap } },
);
