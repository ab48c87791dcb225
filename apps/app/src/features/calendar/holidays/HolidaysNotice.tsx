import { addDays, yearOf } from '@cloud-hr/rules/time';
import { api, useCompany, useRead } from '#data';
import { Notice } from '#ui';
import { text } from './text';

const DAYS_OF_NOTICE = 31;

/** Asks the HR Admin for a year's national holidays, from the December before it. */
export function HolidaysNotice() {
  const { can, today } = useCompany();
  const year = yearOf(addDays(today, DAYS_OF_NOTICE));
  const holidays = useRead(api.calendar.listHolidays, can('calendar.manage') ? { year } : null).data?.holidays;
  if (!holidays || holidays.some(({ kind }) => kind === 'national')) return null;
  return (
    <Notice
      tone="warning"
      title={text.missing(year)}
      action={{ label: text.enter, href: `/schedules?tab=holidays&year=${year}` }}
    >
      {text.missingHint}
    </Notice>
  );
}
