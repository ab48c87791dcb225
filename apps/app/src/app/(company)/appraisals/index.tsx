export { AppraisalsScreen as default } from '#screens/appraisal/AppraisalsScreen';
