import { area } from '../core';
import { delegationOperations } from './delegations';
import { requestOperations } from './operations';
import { workflowOperations } from './workflows';

export * from './delegations';
export * from './escalations';
export * from './operations';
export * from './request';
export * from './workflows';

export const requests = area('requests', { ...requestOperations, ...workflowOperations, ...delegationOperations });
