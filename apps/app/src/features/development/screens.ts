export { AssessmentScreen } from './assessments/AssessmentScreen';
export { DevelopmentScreen } from './DevelopmentScreen';
export { DevelopmentSetupScreen } from './DevelopmentSetupScreen';
export { MentorshipScreen } from './mentoring/MentorshipScreen';
export { EnrollmentScreen } from './programs/EnrollmentScreen';
export { ProgramScreen } from './programs/ProgramScreen';
export { TeamDevelopmentScreen } from './TeamDevelopmentScreen';
