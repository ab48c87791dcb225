import type { WorkPlan } from '@cloud-hr/contract/attendance';
import type { DateRange } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import type { Slots } from '#platform/database';

const allowed = sql`(select site_id from allowed_sites where employee_id = employees.id)`;

const siteFilters = {
  assigned: sql`sites.id in ${allowed}`,
  usable: sql`sites.id in ${allowed} or not exists ${allowed}`,
};

/** A column for a query on `employees`. Someone who is assigned no site can use them all. */
export function workplacesDuring(
  { from, to }: DateRange | Slots<DateRange>,
  sites: keyof typeof siteFilters,
): RawBuilder<Omit<WorkPlan, 'employee'>> {
  return sql`json_build_object(
    'homeWeekdays', coalesce((select home_weekdays from work_plans where employee_id = employees.id), '{}'),
    'home', (select home from work_plans where employee_id = employees.id),
    'exceptions', array(
      select json_build_object('date', date, 'mode', mode) from work_mode_exceptions
      where employee_id = employees.id and date between ${from} and ${to} order by date),
    'sites', array(
      select json_build_object('id', id, 'name', name, 'lat', lat, 'lng', lng, 'radiusM', radius_m) from sites
      where ${siteFilters[sites]} order by name))`;
}
