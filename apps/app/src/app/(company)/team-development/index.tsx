export { TeamDevelopmentScreen as default } from '#screens/development/TeamDevelopmentScreen';
