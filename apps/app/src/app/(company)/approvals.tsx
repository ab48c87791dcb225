export { ApprovalsScreen as default } from '#screens/requests/inbox/ApprovalsScreen';
