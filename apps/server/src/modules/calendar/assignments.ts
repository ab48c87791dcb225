import { assignmentLabels, calendar, scheduleRefusals, type ScheduleAssignment } from '@cloud-hr/contract/calendar';
import { assignmentScopeLabels } from '@cloud-hr/rules/calendar';
import { idsOf, unique } from '@cloud-hr/rules/lists';
import { formatDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { checkManages } from '#modules/employees';
import { findUnit } from '#modules/organization';
import { audit, changesBetween, findOne, findPage, implement, updateRecord, type Scope } from '#pipeline';
import { containsWords, isAnyOf } from '#platform/database';
import { assigneeOf } from './calendars';

const assigneeName = sql<string | null>`coalesce(
  (select full_name from employees where id = own.employee_id), (select name from org_units where id = own.org_unit_id))`;

function assignmentsOf({ db, today }: Scope) {
  const status = sql<ScheduleAssignment['status']>`case
    when own.valid_from > ${today} then 'upcoming'
    when own.valid_to < ${today} then 'ended'
    when exists (
      select from schedule_assignments later
      where coalesce(later.employee_id, later.org_unit_id, later.company_id)
          = coalesce(own.employee_id, own.org_unit_id, own.company_id)
        and later.valid_from > own.valid_from
        and ${today} between later.valid_from and coalesce(later.valid_to, 'infinity')
    ) then 'replaced'
    else 'current' end`;
  const assignments = db
    .selectFrom('scheduleAssignments as own')
    .innerJoin('workSchedules', 'workSchedules.id', 'scheduleId')
    .select(['own.id', 'own.revision', 'orgUnitId', 'employeeId', 'scheduleId', 'name as scheduleName'])
    .select(['validFrom as from', 'validTo as to', status.as('status'), assigneeName.as('assigneeName')])
    .select(sql<string>`lower(concat(${assigneeName}, ' ', work_schedules.name))`.as('searchText'));
  return db.selectFrom(assignments.as('assignments')).selectAll();
}

type Audited = Omit<ScheduleAssignment, 'scope'> | null;

const findAssignment = (scope: Scope, id: string) => findOne(assignmentsOf(scope).where('id', '=', id));

function auditAssignment(scope: Scope, before: Audited, after: Audited): void {
  const assignment = after ?? before;
  audit(scope, {
    subject: assignment?.assigneeName ?? assignmentScopeLabels.company,
    employeeId: assignment?.employeeId ?? undefined,
    changes: changesBetween(before, after, {
      scheduleName: assignmentLabels.scheduleName,
      from: { label: assignmentLabels.from, show: formatDate },
      to: { label: assignmentLabels.to, show: formatDate },
    }),
  });
}

async function checkAssignable({ db }: Scope, scheduleId: string): Promise<void> {
  const { archived } = await findOne(db.selectFrom('workSchedules').select('archived').where('id', '=', scheduleId));
  if (archived) throw scheduleRefusals.archived();
}

export const assignmentHandlers = implement(calendar, {
  async listAssignments(scope, { search, ...paging }) {
    const widestFirst = assignmentsOf(scope)
      .where(containsWords('searchText', search))
      .orderBy(sql`employee_id is not null`)
      .orderBy('assigneeName', (order) => order.asc().nullsFirst())
      .orderBy('from', 'desc')
      .orderBy('id');
    const page = await findPage(widestFirst, paging);
    return { ...page, items: page.items.map((item) => ({ ...item, scope: assigneeOf(item).scope })) };
  },

  async assignSchedule(scope, { scheduleId, from, to, orgUnitId, employeeIds }) {
    await checkAssignable(scope, scheduleId);
    if (orgUnitId) await findUnit(scope, orgUnitId);
    if (employeeIds) await checkManages(scope, 'job', employeeIds);
    const rows = unique(employeeIds ?? [null]).map((employeeId) => ({
      scheduleId,
      orgUnitId,
      employeeId,
      validFrom: from,
      validTo: to,
    }));
    const made = await scope.db.insertInto('scheduleAssignments').values(rows).returning('id').execute();
    const ids = idsOf(made);
    for (const assignment of await assignmentsOf(scope).where(isAnyOf('id', ids)).execute())
      auditAssignment(scope, null, assignment);
  },

  async updateAssignment(scope, { from, to, ...assignment }) {
    const before = await findAssignment(scope, assignment.id);
    if (assignment.scheduleId !== before.scheduleId) await checkAssignable(scope, assignment.scheduleId);
    await updateRecord(scope, 'scheduleAssignments', { ...assignment, validFrom: from, validTo: to });
    auditAssignment(scope, before, await findAssignment(scope, assignment.id));
  },

  async deleteAssignment(scope, { id }) {
    auditAssignment(scope, await findAssignment(scope, id), null);
    await scope.db.deleteFrom('scheduleAssignments').where('id', '=', id).execute();
  },
});
