export { OrderDialog } from './OrderDialog';
export { OvertimeDialog } from './OvertimeDialog';
export { OvertimePanel } from './OvertimePanel';
