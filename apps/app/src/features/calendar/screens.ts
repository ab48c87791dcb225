export { HolidaysNotice } from './holidays/HolidaysNotice';
export { MyScheduleScreen } from './MyScheduleScreen';
export { SchedulesScreen } from './SchedulesScreen';
