import type { ClockRules } from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import { withCorrections, type ClockRecord, type ClockTap } from '@cloud-hr/rules/attendance';
import type { DateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import type { Scope } from '#pipeline';
import { statement, type Slots } from '#platform/database';
import { latestAnswer } from './consent';
import { defaultRules } from './settings';
import { rotaDuring } from './shifts';
import { workplacesDuring } from './workplaces';

type Clock = ClockRecord & { id: string };

const asInstant = (column: string) => sql.raw(`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);
const [at, deviceTime] = [asInstant('at'), asInstant('device_time')];

const selectClocker = statement((db, { employeeId, ...range }: Slots<DateRange & { employeeId: string }>) => {
  const own = sql`employee_id = employees.id and date between ${range.from} and ${range.to}`;
  return db
    .selectFrom('employees')
    .select([
      'fullName',
      'joinDate',
      'endDate',
      latestAnswer,
      rotaDuring(range).as('rota'),
      workplacesDuring(range, 'usable').as('workplaces'),
      sql<ClockRules | null>`(select rules from attendance_settings)`.as('rules'),
      sql<(Clock & ClockTap & { counts: boolean })[]>`to_json(array(
          select json_build_object('id', id, 'date', date, 'kind', kind, 'at', ${at}, 'deviceTime', ${deviceTime},
            'counts', review is distinct from 'rejected')
          from clock_records where ${own} order by at, device_time))`.as('stored'),
      sql<Clock[]>`to_json(array(
          select json_build_object('id', id, 'date', date, 'kind', kind, 'at', ${at})
          from attendance_corrections, lateral (values ('in', first_in), ('out', last_out)) ends (kind, at)
          where ${own} and at is not null order by sequence))`.as('corrected'),
    ])
    .where('id', '=', employeeId);
});

/** All that decides one person's clock. It is one query, as everyone clocks at once. */
export async function findClocker({ db }: Scope, employeeId: string, { from, to }: DateRange) {
  const [row] = await selectClocker(db, { employeeId, from, to });
  if (!row) throw refusals.notFound();
  const { rules, stored, corrected, ...clocker } = row;
  const counted = withCorrections<Clock>(
    stored.filter(({ counts }) => counts),
    corrected,
  );
  return { ...clocker, id: employeeId, rules: { ...defaultRules, ...rules }, stored, counted };
}

export type Clocker = Awaited<ReturnType<typeof findClocker>>;
