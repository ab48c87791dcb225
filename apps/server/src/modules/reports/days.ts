import type { DayFigures } from '@cloud-hr/contract/reports';
import { idsOf, indexBy } from '@cloud-hr/rules/lists';
import { datesIn, overlapOf, rangeOfPeriod, type LocalDate, type Period } from '@cloud-hr/rules/time';
import { loadPlans, tallyAttendanceOf } from '#modules/attendance';
import { findCompany } from '#modules/companies';
import { employedDuring } from '#modules/employees';
import type { Scope } from '#pipeline';

/** From the day the company started attendance, up to today. */
export async function readDays(scope: Scope, period: Period): Promise<DayFigures[]> {
  const { attendanceFrom } = await findCompany(scope);
  const range = attendanceFrom && overlapOf(rangeOfPeriod(period), { from: attendanceFrom, to: scope.today });
  if (!range) return [];

  const people = await scope.db
    .selectFrom('employees')
    .select('id')
    .where('mustClock', '=', true)
    .where(employedDuring(range))
    .execute();
  const ids = idsOf(people);
  const plans = await loadPlans(scope, ids, range);
  const days = datesIn(range).map((date) => ({ date, attended: 0, onLeave: 0, absent: 0 }));
  const byDate = indexBy(days, ({ date }) => date);

  function count(figure: 'attended' | 'onLeave' | 'absent', dates: readonly LocalDate[]) {
    for (const date of dates) {
      const day = byDate.get(date);
      if (day) day[figure] += 1;
    }
  }

  for (const [id, { attendedDates, absentDates }] of await tallyAttendanceOf(scope, ids, range, plans)) {
    count('attended', attendedDates);
    count('absent', absentDates);
    count(
      'onLeave',
      plans
        .leaveOf(id)
        .map(({ date }) => date)
        .filter((date) => !attendedDates.includes(date)),
    );
  }
  return days;
}
