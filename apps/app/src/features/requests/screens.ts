export { ApprovalsScreen } from './inbox/ApprovalsScreen';
export { RequestScreen } from './RequestScreen';
export { RequestsScreen } from './RequestsScreen';
export { WorkflowsScreen } from './workflows/WorkflowsScreen';
