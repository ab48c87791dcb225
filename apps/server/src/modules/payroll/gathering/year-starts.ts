import { statusStartIn } from '@cloud-hr/rules/taxpayer';
import { periodOf, yearOf, type Period } from '@cloud-hr/rules/time';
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
  const year = yearOf(through);
  const firstOpening = sql<Period | null>`(
    select min(period) from opening_months where employee_id = employees.id and period >= ${`${year}-01`})`;
  const changed = await db
    .selectFrom('employees')
    .select(['id', 'joinDate', 'taxTreatment', 'earlierTreatments', firstOpening.as('firstOpening')])
    .where(sql<boolean>`earlier_treatments <> '[]'`)
    .where(isAnyOf('id', ids))
    .execute();
  const starts = changed.flatMap((person) => {
    const start = statusStartIn(year, person);
    const holds = start && start > periodOf(person.joinDate) && start <= through;
    return holds && (person.firstOpening ?? start) >= start ? [[person.id, start] as const] : [];
  });
  return Object.fromEntries(starts);
}
