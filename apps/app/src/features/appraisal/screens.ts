export { AppraisalScreen } from './AppraisalScreen';
export { AppraisalsScreen } from './AppraisalsScreen';
export { CycleScreen } from './cycles/CycleScreen';
export { CyclesScreen } from './cycles/CyclesScreen';
