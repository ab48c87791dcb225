import { calendar } from '@cloud-hr/contract/calendar';
import { defineModule } from '#pipeline';

export { findCalendars, type Calendars } from './calendars';
export { findHolidays } from './company-holidays';
export { setRosterDays } from './roster-days';

export const calendarModule = defineModule(calendar, {});
