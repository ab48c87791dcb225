import { cutiBersamaCostsAnnualLeave, cutiBersamaTaken } from '@cloud-hr/rules/leave';
import { groupBy, idsOf } from '@cloud-hr/rules/lists';
import { earlier, FOREVER, later, overlapOf, rangeOfYear, type LocalDate } from '@cloud-hr/rules/time';
import { findCalendars, findHolidays } from '#modules/calendar';
import { STANDING } from '#modules/requests';
import type { Scope } from '#pipeline';
import { leaveOf } from './booked';

interface Employment {
  id: string;
  joinDate: LocalDate;
  endDate: LocalDate | null;
}

/** The cuti bersama that cost each of these people annual leave, from the start of a year on. */
export async function findCutiBersamaTaken(
  scope: Scope,
  employees: readonly Employment[],
  fromYear: number,
): Promise<Map<string, LocalDate[]>> {
  const dates = (await findHolidays(scope, { from: rangeOfYear(fromYear).from, to: FOREVER }))
    .filter(({ kind, observed, date }) => kind === 'cutiBersama' && observed && cutiBersamaCostsAnnualLeave(date))
    .map(({ date }) => date);
  if (dates.length === 0) return new Map();

  const range = { from: dates.reduce(earlier), to: dates.reduce(later) };
  const employed = employees
    .map(({ id, joinDate, endDate }) => ({ id, from: joinDate, to: endDate ?? FOREVER }))
    .filter((employment) => overlapOf(employment, range));
  const calendars = await findCalendars(scope, idsOf(employed), range);
  const leave = await leaveOf(scope, { statuses: STANDING, employeeIds: idsOf(employed), range })
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leaveTypeId')
    .select('isAnnual')
    .where((where) => where('isAnnual', '=', true).or('requests.status', '=', 'approved'))
    .execute();
  const leaveByEmployee = groupBy(leave, ({ employeeId }) => employeeId);
  return new Map(
    employed.map(({ id, ...employment }) => [
      id,
      cutiBersamaTaken(calendars.daysOf(id), employment, leaveByEmployee.get(id) ?? []),
    ]),
  );
}
