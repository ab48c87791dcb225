export { AssessmentScreen as default } from '#screens/development/assessments/AssessmentScreen';
