import { groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import {
  stepAssigner,
  type Assignment,
  type ReportingLine,
  type RequestStep,
  type StepAssigner,
} from '@cloud-hr/rules/workflow';
import { sql } from 'kysely';
import { employeesOn } from '#modules/employees';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import type { RequestRow } from './tables';

/** Reads everyone who might decide these steps today: the people they name, the holders of roles, and delegates. */
export async function loadAssigner(
  { db, today, companyId }: Scope,
  steps: readonly RequestStep[],
): Promise<StepAssigner> {
  const delegations = await db
    .selectFrom('delegations')
    .select(['fromUserId', 'toUserId'])
    .where('fromDate', '<=', today)
    .where('toDate', '>=', today)
    .execute();
  const approverIds = unique(steps.flatMap(({ approverId }) => approverId ?? []));
  const delegateIds = delegations.map(({ toUserId }) => toUserId);
  const members = await db
    .selectFrom('memberships')
    .select(['userId', 'employeeId', 'name', 'roles'])
    .where('companyId', '=', companyId)
    .where(({ or }) =>
      or([sql<boolean>`roles <> '{}'`, isAnyOf('employeeId', approverIds), isAnyOf('userId', delegateIds)]),
    )
    .where(
      sql<boolean>`((select end_date from employees where id = employee_id) is null
      or roles_on(memberships, ${today}) <> '{leaver}')`,
    )
    .orderBy('name')
    .execute();
  return stepAssigner({ members, delegations });
}

export type AssignedRequest = RequestRow & Assignment;

/** Adds who may decide each request now. Nobody may decide one that is not pending. */
export async function withDeciders(scope: Scope, requests: readonly RequestRow[]): Promise<AssignedRequest[]> {
  if (requests.length === 0) return [];
  const assignStep = await loadAssigner(
    scope,
    requests.flatMap(({ steps }) => steps),
  );
  return requests.map((request) => ({ ...request, ...currentAssignment(request, assignStep) }));
}

export function currentAssignment(request: RequestRow, assignStep: StepAssigner): Assignment {
  const step = request.status === 'pending' && request.steps[request.currentStep];
  return step ? assignStep(step, request) : { deciders: [], escalation: null };
}

/** Gives who stands above each of these people today. Someone who is no employee has nobody. */
export async function reportingLineFinder(scope: Scope, employeeIds: readonly string[]) {
  const jobs = await employeesOn(scope, scope.today)
    .select(['employees.id', 'terms.managerId', 'positions.orgUnitId'])
    .where(isAnyOf('employees.id', employeeIds))
    .execute();
  const { rows } = await sql<{ unitId: string; headEmployeeId: string | null }>`
    with recursive line as (
      select id as unit_id, parent_id, head_employee_id, 0 as height from org_units
      where ${isAnyOf('id', unique(jobs.map(({ orgUnitId }) => orgUnitId)))}
      union all
      select unit_id, above.parent_id, above.head_employee_id, height + 1
      from org_units above join line on above.id = line.parent_id
    )
    select unit_id, head_employee_id from line order by height`.execute(scope.db);
  const jobOf = indexBy(jobs, ({ id }): string | null => id);
  const unitsAbove = groupBy(rows, ({ unitId }) => unitId);
  return (employeeId: string | null): ReportingLine => {
    const job = jobOf.get(employeeId);
    const units = (job && unitsAbove.get(job.orgUnitId)) ?? [];
    return { managerId: job?.managerId ?? null, unitHeadIds: units.map(({ headEmployeeId }) => headEmployeeId) };
  };
}

export async function reportingLineOf(scope: Scope, employeeId: string | null): Promise<ReportingLine> {
  return (await reportingLineFinder(scope, employeeId ? [employeeId] : []))(employeeId);
}
