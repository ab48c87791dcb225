import { assignmentRefusals, calendar, scheduleRefusals } from '@cloud-hr/contract/calendar';
import { defineModule } from '#pipeline';
import { assignmentHandlers } from './assignments';
import { holidayHandlers } from './holidays';
import { rosterHandlers } from './roster';
import { scheduleHandlers } from './schedules';

export {
  calendarsByPosting,
  findCalendars,
  findRosterDays,
  postingColumns,
  type Calendars,
  type Posting,
} from './calendars';
export { findHolidays } from './company-holidays';
export { changeRoster } from './roster';

export const calendarModule = defineModule(
  calendar,
  { ...scheduleHandlers, ...assignmentHandlers, ...rosterHandlers, ...holidayHandlers },
  {
    constraints: {
      work_schedules_name_key: scheduleRefusals.nameTaken,
      schedule_assignments_start_key: assignmentRefusals.startTaken,
    },
  },
);
