export { ImportScreen as default } from '#screens/imports/flow/ImportScreen';
