export { HolidaysNotice } from './holidays/HolidaysNotice';
