export { ImportsScreen as default } from '#screens/imports/ImportsScreen';
