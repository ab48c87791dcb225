export { DevelopmentScreen as default } from '#screens/development/DevelopmentScreen';
