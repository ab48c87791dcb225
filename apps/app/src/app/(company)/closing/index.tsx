export { ClosingScreen as default } from '#screens/closing/ClosingScreen';
