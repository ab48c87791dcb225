import { countTurnout, type DayBits, type Turnout } from '@cloud-hr/rules/attendance';
import { overlapOf, rangeOfPeriod, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findCompany } from '#modules/companies';
import type { Scope } from '#pipeline';
import { groupInOnePass, listOf } from '#platform/database';
import { formCrews, staffDuring } from './crews';
import { monthsOf, ofPeopleDuring } from './times';

/** Counts everyone who must clock, from the day the company started attendance up to today. Checks no access. */
export async function readTurnout(scope: Scope, period: Period): Promise<Turnout[]> {
  const { attendanceFrom } = await findCompany(scope);
  const range = attendanceFrom && overlapOf(rangeOfPeriod(period), { from: attendanceFrom, to: scope.today });
  if (!range) return [];

  const clocked = sql<{ employeeId: string }>`(
    select employee_id, bit_or(days) as days from (
      select employee_id, clocked from clock_months where ${monthsOf(null, range)}
      union all
      select employee_id, day_bit(day_of(date)) from attendance_corrections where ${ofPeopleDuring(null, range)}
    ) clocked (employee_id, days) group by employee_id)`;
  const query = staffDuring(scope, null, range)
    .leftJoin(clocked.as('clocked'), 'clocked.employeeId', 'terms.employeeId')
    .select(listOf<DayBits | null>('days').as('days'))
    .where('mustClock', 'is not', false);
  const staff = await groupInOnePass(scope.db, query);
  const crews = await formCrews(scope, { among: null, range }, staff, ({ days }, place) => days[place] ?? 0);
  return countTurnout(range, crews);
}
