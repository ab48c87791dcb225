export { RunsScreen as default } from '#screens/payroll/runs/RunsScreen';
