export { PayrollAgenda } from './agenda/PayrollAgenda';
export { LockRequestPanel } from './locking/LockRequestPanel';
export { PayslipScreen } from './payslips/PayslipScreen';
export { PayslipsScreen } from './payslips/PayslipsScreen';
export { RunScreen } from './runs/RunScreen';
export { RunsScreen } from './runs/RunsScreen';
