export { DataExportScreen } from './archive/DataExportScreen';
export { ImportScreen } from './flow/ImportScreen';
export { ImportsScreen } from './ImportsScreen';
