export { AppraisalScreen as default } from '#screens/appraisal/AppraisalScreen';
