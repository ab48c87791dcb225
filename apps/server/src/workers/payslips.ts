export { makeSlipRows as default } from '../modules/payroll/slip-rows';
