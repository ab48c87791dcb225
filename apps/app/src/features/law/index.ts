export { ConfirmYearNotice, FiguresToConfirmCard } from './notices/FiguresToConfirm';
