import type { RosterException } from '@cloud-hr/rules/calendar';
import { indexBy } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { insertMany } from '#platform/database';

/** Sets any number of roster cells. Of two for one person and date, the later wins. Checks nobody's access. */
export async function setRosterDays({ db }: Scope, days: readonly RosterException[]): Promise<void> {
  const latest = indexBy(days, ({ employeeId, date }) => employeeId + date);
  await insertMany(
    db,
    'rosterDays',
    [...latest.values()].map(({ employeeId, date, shift }) => ({ employeeId, date, shift })),
    sql`on conflict (company_id, employee_id, date) do update set shift = excluded.shift`,
  );
}
