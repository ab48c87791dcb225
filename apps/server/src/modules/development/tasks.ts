import { development, type DevelopmentTask } from '@cloud-hr/contract/development';
import { sql } from 'kysely';
import { employedDuring } from '#modules/employees';
import { can, implement, type Scope } from '#pipeline';
import { ledBy } from './people';

const MAX_TASKS = 100;

const stillEmployed = ({ today }: Scope) => employedDuring({ from: today, to: today });

const activities = ({ actor }: Scope) => sql`
  select 'activity' as kind, enrollments.id as record_id, title, dev_programs.name as context, due_date
  from enrollments
  join dev_programs on dev_programs.id = program_id
  join enrollment_activities on enrollment_id = enrollments.id
  where employee_id = ${actor.employeeId} and status = 'active' and done_on is null`;

const assessments = (scope: Scope) => sql`
  select 'assessment', assessments.id, full_name, (select title from positions where id = position_id), due_date
  from assessments join employees on employees.id = employee_id
  where assessor_id = ${scope.actor.employeeId} and result = 'pending' and coalesce(starts_on <= ${scope.today}, true)
    and ${stillEmployed(scope)}`;

/** The mentee's to do. They come before the mentor only once they are late. */
const actionItems = (scope: Scope) => sql`
  select 'actionItem', mentorships.id, text, case when mentor_id = ${scope.actor.employeeId} then full_name end, due_date
  from mentorships
  join employees on employees.id = mentee_id
  join mentoring_sessions on mentorship_id = mentorships.id
  join action_items on session_id = mentoring_sessions.id
  where (mentee_id = ${scope.actor.employeeId} or (mentor_id = ${scope.actor.employeeId} and due_date < ${scope.today}))
    and ended_on is null and not done and ${stillEmployed(scope)}`;

/** Requests to answer and finished programs to evaluate: the direct manager's, or HR's for someone who has none. */
const enrollments = (scope: Scope) => sql`
  select case status when 'requested' then 'joinRequest' else 'evaluation' end, enrollments.id, full_name,
    dev_programs.name, null
  from enrollments
  join dev_programs on dev_programs.id = program_id
  join employees on employees.id = employee_id
  where closed_on is null and ${ledBy(scope, 'employeeId')} and ${stillEmployed(scope)}
    and (select count(*) = count(done_on) from enrollment_activities where enrollment_id = enrollments.id)
    and coalesce((
      select manager_id is not distinct from ${scope.actor.employeeId}
      from employee_terms terms join employees on employees.id = manager_id
      where terms.employee_id = enrollments.employee_id and ${scope.today} between valid_from and valid_to
        and ${stillEmployed(scope)}
    ), ${can(scope, 'talent.manage')})`;

export const taskHandlers = implement(development, {
  async listTasks(scope) {
    const kinds = [activities, assessments, actionItems, enrollments].map((tasksOf) => tasksOf(scope));
    const all = sql.join(kinds, sql` union all `);
    return (await sql<DevelopmentTask>`${all} order by due_date, title limit ${MAX_TASKS}`.execute(scope.db)).rows;
  },
});
