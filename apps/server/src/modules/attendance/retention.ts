import { addMinutes, MINUTES_PER_DAY } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { discardFiles } from '#modules/files';
import { defineDailyJob, type Scope } from '#pipeline';
import { findRules } from './settings';

/** The selfie and the coordinates go. The time, the flags and the distance stay. */
async function eraseEvidence(scope: Scope, matching: RawBuilder<boolean>): Promise<void> {
  const { rows } = await sql<{ fileId: string }>`
    update clock_records set selfie_file_id = null, position = null, fence = null, updated_at = ${scope.now}
    from (
      select id, selfie_file_id as file_id from clock_records where selfie_file_id is not null and ${matching} for update
    ) erased
    where clock_records.id = erased.id and source = 'app'
    returning file_id`.execute(scope.db);
  await discardFiles(
    scope,
    rows.map(({ fileId }) => fileId),
  );
}

export async function eraseReferences(scope: Scope, matching: RawBuilder<boolean>): Promise<void> {
  const removed = await scope.db.deleteFrom('faceReferences').where(matching).returning('fileId').execute();
  await discardFiles(
    scope,
    removed.map(({ fileId }) => fileId),
  );
}

/** Does nothing while consent stands. A clock under review keeps its evidence until it is decided. */
export async function eraseWithdrawn(scope: Scope, employeeId: string): Promise<void> {
  const isWithdrawn = sql<boolean>`employee_id = ${employeeId} and not (
    select given from clock_consents where employee_id = ${employeeId} order by sequence desc limit 1)`;
  await eraseEvidence(scope, sql`${isWithdrawn} and review is distinct from 'pending'`);
  await eraseReferences(scope, isWithdrawn);
}

export const eraseExpiredEvidence = defineDailyJob('attendance.eraseExpiredEvidence', async (scope) => {
  const { db, now, today } = scope;
  const olderThan = (days: number) => sql<boolean>`at < ${addMinutes(now, -days * MINUTES_PER_DAY)}`;
  const { retentionDays } = await findRules(scope);
  await eraseEvidence(scope, olderThan(retentionDays));

  // Someone who agreed to a shorter period is held to that one.
  const { rows: shorter } = await sql<{ days: number; employeeIds: string[] }>`
    select retention_days as days, array_agg(employee_id) as employee_ids
    from (select distinct on (employee_id) employee_id, retention_days from clock_consents order by employee_id, sequence desc) latest
    where retention_days < ${retentionDays} group by retention_days`.execute(db);
  for (const { days, employeeIds } of shorter)
    await eraseEvidence(scope, sql`${olderThan(days)} and employee_id = any(${employeeIds})`);

  const hasLeft = sql<boolean>`employee_id in (select id from employees where end_date < ${today})`;
  await eraseReferences(scope, hasLeft);
  await db
    .updateTable('workPlans')
    .set({ home: sql`null` })
    .where('home', 'is not', null)
    .where(hasLeft)
    .execute();
});
