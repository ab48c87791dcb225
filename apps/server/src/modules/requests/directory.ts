import { unique } from '@cloud-hr/rules/lists';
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

export async function reportingLineOf(scope: Scope, employeeId: string | null): Promise<ReportingLine> {
  const terms = await employeesOn(scope, scope.today)
    .select(['terms.managerId', 'positions.orgUnitId'])
    .where('employees.id', '=', employeeId)
    .executeTakeFirst();
  if (!terms) return { managerId: null, unitHeadIds: [] };
  const { rows } = await sql<{ headEmployeeId: string | null }>`
    with recursive line as (
      select parent_id, head_employee_id, 0 as height from org_units where id = ${terms.orgUnitId}
      union all
      select above.parent_id, above.head_employee_id, height + 1 from org_units above join line on above.id = line.parent_id
    )
    select head_employee_id from line order by height`.execute(scope.db);
  return { managerId: terms.managerId, unitHeadIds: rows.map(({ headEmployeeId }) => headEmployeeId) };
}
