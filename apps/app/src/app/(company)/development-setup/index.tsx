export { DevelopmentSetupScreen as default } from '#screens/development/DevelopmentSetupScreen';
