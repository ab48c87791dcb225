export { MentorshipScreen as default } from '#screens/development/mentoring/MentorshipScreen';
