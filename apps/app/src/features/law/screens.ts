export { LegalTableScreen } from './LegalTableScreen';
export { LegalTablesScreen } from './LegalTablesScreen';
export { ConfirmYearNotice, FiguresToConfirmCard } from './notices/FiguresToConfirm';
