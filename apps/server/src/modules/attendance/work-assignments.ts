import { idsOf } from '@cloud-hr/rules/lists';
import { lineageFinder } from '@cloud-hr/rules/organization';
import { datesIn } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { employeesHired, employeesOn } from '#modules/employees';
import { listUnits } from '#modules/organization';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf, json } from '#platform/database';
import type { WorkAssignment } from './tables';
import { ofPeopleDuring } from './times';

type Assigned<Kind> = Extract<WorkAssignment, { kind: Kind }>;

function setPattern({ db }: Scope, employeeIds: string[], { homeWeekdays }: Assigned<'pattern'>): Promise<void> {
  return insertMany(
    db,
    'workPlans',
    employeeIds.map((employeeId) => ({ employeeId, homeWeekdays })),
    sql`on conflict (employee_id, company_id) do update set home_weekdays = excluded.home_weekdays`,
  );
}

async function setSites({ db }: Scope, employeeIds: string[], { siteIds }: Assigned<'sites'>): Promise<void> {
  await db.deleteFrom('allowedSites').where(isAnyOf('employeeId', employeeIds)).execute();
  await sql`
    insert into allowed_sites (employee_id, site_id)
    select person, id from unnest(${employeeIds}::uuid[]) person, sites where ${isAnyOf('id', siteIds)}`.execute(db);
}

async function setDates({ db }: Scope, employeeIds: string[], { mode, ...range }: Assigned<'dates'>): Promise<void> {
  await db.deleteFrom('workModeExceptions').where(ofPeopleDuring(employeeIds, range)).execute();
  if (!mode) return;
  await sql`
    insert into work_mode_exceptions (employee_id, date, mode)
    select *, ${mode} from unnest(${employeeIds}::uuid[]) people, unnest(${datesIn(range)}::date[]) dates`.execute(db);
}

export function applyAssignment(scope: Scope, employeeIds: string[], assignment: WorkAssignment): Promise<void> {
  switch (assignment.kind) {
    case 'pattern':
      return setPattern(scope, employeeIds, assignment);
    case 'sites':
      return setSites(scope, employeeIds, assignment);
    case 'dates':
      return setDates(scope, employeeIds, assignment);
  }
}

/** A null unit is everyone. It drops that unit's earlier pattern or sites, and any dates that have passed. */
export async function keepForLaterHires({ db, today }: Scope, orgUnitId: string | null, assignment: WorkAssignment) {
  const isOutdated = sql<boolean>`case assignment ->> 'kind'
    when 'dates' then assignment ->> 'to' < ${today}
    when ${assignment.kind} then org_unit_id is not distinct from ${orgUnitId} end`;
  await db.deleteFrom('groupWorkAssignments').where(isOutdated).execute();
  await db
    .insertInto('groupWorkAssignments')
    .values({ orgUnitId, assignment: json(assignment) })
    .execute();
}

/** A new hire starts with what they would have had by being there all along. */
export const assignToHires = employeesHired.listen(async (scope, { employeeIds }) => {
  const kept = await scope.db.selectFrom('groupWorkAssignments').selectAll().orderBy('sequence').execute();
  if (kept.length === 0) return;
  const lineageOf = lineageFinder(await listUnits(scope));
  const hires = await employeesOn(scope, scope.today)
    .select(['employees.id', 'orgUnitId'])
    .where(isAnyOf('employees.id', employeeIds))
    .execute();
  const placed = hires.map(({ id, orgUnitId }) => ({ id, unitIds: lineageOf(orgUnitId) }));
  for (const { orgUnitId, assignment } of kept) {
    const covered = placed.filter(({ unitIds }) => !orgUnitId || unitIds.includes(orgUnitId));
    if (covered.length > 0) await applyAssignment(scope, idsOf(covered), assignment);
  }
});
