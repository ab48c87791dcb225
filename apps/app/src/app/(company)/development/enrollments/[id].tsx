export { EnrollmentScreen as default } from '#screens/development/programs/EnrollmentScreen';
