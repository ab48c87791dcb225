import type { ZonedCalendar } from '@cloud-hr/rules/attendance';
import { calendarFinder, type Placement, type Roster } from '@cloud-hr/rules/calendar';
import { covers, type DateRange, type LocalDate, type TimeZone } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { findCalendars } from '#modules/calendar';
import type { Scope } from '#pipeline';
import type { Slots } from '#platform/database';

type Rota = Pick<Roster, 'assignments' | 'exceptions'> & {
  postings: (Placement & { zone: TimeZone })[];
  wasReorganized: boolean;
};

const unitsUpward = sql`array(
  with recursive line (unit_id) as (
    select org_unit_id from positions where id = position_id
    union select (select parent_id from org_units where id = unit_id) from line where unit_id is not null
  ) select unit_id from line where unit_id is not null)`;

/** A column for a query on `employees`. A whole calendar takes five queries, too many for every clock. */
export function rotaDuring({ from, to }: Slots<DateRange>): RawBuilder<Rota> {
  return sql`json_build_object(
    'postings', array(
      select json_build_object('from', valid_from, 'to', valid_to, 'zone', time_zone, 'orgUnitIds', ${unitsUpward})
      from employee_terms join work_locations on work_locations.id = location_id
      where employee_id = employees.id and valid_from <= ${to} and valid_to >= ${from}),
    'wasReorganized', exists (select from past_org_units where until >= ${from})
      or exists (select from past_positions where until >= ${from}),
    'assignments', array(
      select json_build_object('employeeId', employee_id, 'orgUnitId', org_unit_id, 'from', valid_from, 'to', valid_to,
        'scope', case when employee_id is not null then 'employee' when org_unit_id is null then 'company' else 'unit' end,
        'schedule', json_build_object('cycle', cycle, 'anchor', anchor, 'superseded', superseded,
          'daysPerWeek', days_per_week, 'worksOnHolidays', works_on_holidays))
      from schedule_assignments join work_schedules on work_schedules.id = schedule_id
      where (employee_id = employees.id or employee_id is null) and valid_from <= ${to} and coalesce(valid_to >= ${from}, true)),
    'exceptions', array(
      select json_build_object('employeeId', employee_id, 'date', date, 'shift', shift) from roster_days
      where employee_id = employees.id and date between ${from} and ${to}))`;
}

/** Holidays do not move a shift, so they are left out. Only the whole calendar knows an earlier org tree. */
export async function shiftsOf(
  scope: Scope,
  { id, rota }: { id: string; rota: Rota },
  range: DateRange,
  on: LocalDate,
): Promise<ZonedCalendar> {
  const calendar =
    rota.wasReorganized && rota.assignments.some((assignment) => assignment.scope === 'unit')
      ? (await findCalendars(scope, [id], range)).daysOf(id)
      : calendarFinder(
          { ...rota, holidays: [], observesCutiBersama: false },
          range,
        )({ employeeId: id, placements: rota.postings });
  return { calendar, zone: rota.postings.find((span) => covers(span, on))?.zone ?? scope.timeZone };
}
