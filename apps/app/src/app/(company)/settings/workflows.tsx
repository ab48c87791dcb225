export { WorkflowsScreen as default } from '#screens/requests/workflows/WorkflowsScreen';
