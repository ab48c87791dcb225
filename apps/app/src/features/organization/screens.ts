export { OrganizationScreen } from './OrganizationScreen';
export { PositionDialog } from './PositionDialog';
