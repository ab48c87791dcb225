export { CompanyPickerScreen } from './CompanyPickerScreen';
export { LocationsScreen } from './locations/LocationsScreen';
export { MinimumWageNotice } from './locations/MinimumWageNotice';
export { MinimumWages } from './locations/MinimumWages';
export { NewCompanyScreen } from './NewCompanyScreen';
export { CompanyScreen } from './profile/CompanyScreen';
export { SetupChecklist } from './setup/SetupChecklist';
export { UsersScreen } from './users/UsersScreen';
