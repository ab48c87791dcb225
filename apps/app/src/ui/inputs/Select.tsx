export { SearchSelect as Select } from './Picker';
