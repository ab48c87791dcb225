export { ProgramScreen as default } from '#screens/development/programs/ProgramScreen';
