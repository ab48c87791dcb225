export { RequestScreen as default } from '#screens/requests/RequestScreen';
