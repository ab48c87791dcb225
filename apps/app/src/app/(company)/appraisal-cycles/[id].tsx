export { CycleScreen as default } from '#screens/appraisal/cycles/CycleScreen';
