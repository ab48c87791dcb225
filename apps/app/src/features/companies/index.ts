export { LocationField, LocationInput } from './locations/LocationField';
export { MinimumWageNotice } from './locations/MinimumWageNotice';
export { MinimumWages } from './locations/MinimumWages';
export { SetupChecklist } from './setup/SetupChecklist';
