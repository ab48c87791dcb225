export { DataExportScreen as default } from '#screens/imports/archive/DataExportScreen';
