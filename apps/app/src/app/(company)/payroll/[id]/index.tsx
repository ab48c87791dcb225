export { RunScreen as default } from '#screens/payroll/runs/RunScreen';
