export { useEmployeeExport } from './useEmployeeExport';
