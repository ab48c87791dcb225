export { LegalTablesScreen as default } from '#screens/law/LegalTablesScreen';
