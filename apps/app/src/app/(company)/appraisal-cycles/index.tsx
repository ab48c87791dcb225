export { CyclesScreen as default } from '#screens/appraisal/cycles/CyclesScreen';
