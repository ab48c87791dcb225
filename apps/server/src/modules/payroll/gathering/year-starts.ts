import { addPeriods, yearOf, type Period } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/**
 * The first month as a pegawai tetap of those who began the year as another kind of recipient, by employee id.
 * Each month before it had a slip of its own, so the annual slip must not report and credit them again.
 */
export async function readYearStarts(
  { db }: Scope,
  through: Period,
  ids: readonly string[],
): Promise<Record<string, Period>> {
  const january = `${yearOf(through)}-01`;
  const before = sql`employee_id = apart.employee_id and period between ${january} and apart.last`;
  const { rows } = await sql<{ employeeId: string; last: Period }>`
    select * from (
      select employee_id, max(period) as last from payslips
      where ${isAnyOf('employeeId', ids)} and kind = 'regular' and filing ->> 'form' in ('BP21', 'BP26')
        and period >= ${january} and period < ${through}
      group by 1
    ) apart
    where not exists (select from payslips where ${before} and filing ->> 'form' = 'BPMP' offset 0)
      and not exists (select from opening_months where ${before} offset 0)`.execute(db);
  return Object.fromEntries(rows.map(({ employeeId, last }) => [employeeId, addPeriods(last, 1)]));
}
