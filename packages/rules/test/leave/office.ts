import { defaultSchedule, scheduleCalendar, shippedHolidays } from '../../src/calendar';
import { chargesByYear, entriesDue, leaveDaysIn, standardLeaveTypes, withEntries } from '../../src/leave';

export const calendar = scheduleCalendar(defaultSchedule, { from: '2026-01-01', to: '2027-12-31' }, shippedHolidays);

export const span = (from, to = from, halfDays = []) => ({ from, to, halfDays });
export const halfDay = (date, part = 'firstHalf') => span(date, date, [{ date, part }]);
export const entry = (kind, date, days) => ({ kind, date, days });

export const chargesOf = (asked, policy = standardLeaveTypes.annual) =>
  chargesByYear(leaveDaysIn(asked, calendar, policy));

export const account = (more = {}) => ({
  quota: standardLeaveTypes.annual.quota,
  serviceFrom: '2020-06-01',
  entries: [],
  pending: [],
  ...more,
});

export const upToDate = (stale, today, throughYear = undefined) =>
  withEntries(stale, entriesDue(stale, today, throughYear));
