import { appraisal, type AppraisalRow, type Sheet } from '@cloud-hr/contract/appraisal';
import type { Person } from '@cloud-hr/contract/employees';
import { isDisclosed } from '@cloud-hr/rules/appraisal';
import { idsOf } from '@cloud-hr/rules/lists';
import { sql, type InferResult, type Selectable } from 'kysely';
import { visibleTo } from '#modules/employees';
import { findOne, findPageInOnePass, implement, type Scope } from '#pipeline';
import { asSet, containsWords, isAnyOf, type Tables } from '#platform/database';

export const hasLeft = ({ today }: Scope, column: string) =>
  sql<boolean>`(${sql.ref(column)} in (select id from employees where end_date < ${today}))`;

export const lacksRater = (scope: Scope) =>
  sql<boolean>`(appraisals.status = 'draft' and (appraisals.rater_id is null or ${hasLeft(scope, 'appraisals.raterId')}))`;

/** Leaves the reader's own score out of orders and averages until it is final, as either would give it away. */
export const scoreShown = ({ actor }: Scope) => sql<number | null>`
  case when appraisals.status = 'finalized' or appraisals.employee_id is distinct from ${actor.employeeId}
  then coalesce(appraisals.adjusted_score, appraisals.auto_score) end`;

const raterConcern = ({ today }: Scope) => sql<AppraisalRow['raterConcern']>`
  case when appraisals.status <> 'draft' or cycle.status = 'closed' then null
    when rater.id is null then 'missing'
    when rater.end_date < ${today} then 'left'
    when rater.id <> person.manager_id then 'notManager' end`;

type Appraised = Omit<Person, 'id'> & { managerId: string | null; orgUnitId: string; hasLeft: boolean };

// Each `limit 1` holds its look-up to an index. As plain joins they turn quadratic on a cycle that has just opened.
const personAppraised = ({ today }: Scope) => sql<Appraised>`(
  select number, full_name, manager_id, title as position_title, org_unit_id, org_units.name as org_unit_name,
    coalesce(end_date < ${today}, false) as has_left
  from employees
  join employee_terms on employee_id = employees.id
  join positions on positions.id = position_id
  join org_units on org_units.id = org_unit_id
  where employees.id = appraisals.employee_id and coalesce(cycle.closed_on, ${today}) between valid_from and valid_to
  limit 1)`;

function appraisedIn({ today }: Scope, orgUnitId: string) {
  return asSet(sql`(appraisals.cycle_id, appraisals.employee_id) in (
    select held.id, employee_id from appraisal_cycles held, employee_terms
    where position_id = any(array(select id from positions where org_unit_id = ${orgUnitId}))
      and coalesce(held.closed_on, ${today}) between valid_from and valid_to)`);
}

const rater = sql<{ fullName: string }>`(
  select id, full_name, end_date from employees where id = appraisals.rater_id limit 1)`;

const selfAppraisal = sql<Pick<AppraisalRow, 'status' | 'autoScore'>>`(
  select status, auto_score from appraisals own
  where (cycle_id, employee_id, kind) = (appraisals.cycle_id, appraisals.employee_id, 'self') limit 1)`;

const isVisible = (scope: Scope) =>
  sql<boolean>`(appraisals.rater_id = ${scope.actor.employeeId} or ${visibleTo(scope, 'talent', 'appraisals.employeeId')})`;

const visibleAppraisals = (scope: Scope, visible = isVisible(scope)) =>
  scope.db
    .selectFrom('appraisals')
    .innerJoin('appraisalCycles as cycle', 'cycle.id', 'appraisals.cycleId')
    .where('appraisals.kind', '=', 'manager')
    .where(visible);

/** Managers' appraisals, each with the person as they are today, or as they were when the cycle closed. */
const visibleResults = (scope: Scope, visible = isVisible(scope)) =>
  visibleAppraisals(scope, visible)
    .crossJoinLateral(personAppraised(scope).as('person'))
    .leftJoinLateral(rater.as('rater'), (join) => join.onTrue())
    .leftJoinLateral(selfAppraisal.as('self'), (join) => join.onTrue())
    .select(['appraisals.id', 'appraisals.cycleId', 'appraisals.employeeId', 'appraisals.raterId', 'appraisals.status'])
    .select(['appraisals.autoScore', 'appraisals.adjustedScore', 'appraisals.adjustReason', 'appraisals.adjustedBy'])
    .select([
      'period',
      'dueDate',
      'cycle.status as cycleStatus',
      'self.status as selfStatus',
      'self.autoScore as selfScore',
    ])
    .select(['number', 'person.fullName', 'positionTitle', 'orgUnitName', 'orgUnitId', 'hasLeft'])
    .select(['rater.fullName as raterName', raterConcern(scope).as('raterConcern'), scoreShown(scope).as('score')]);

const undisclosed = { autoScore: null, adjustedScore: null, adjustReason: null, adjustedBy: null };

function toRow({ actor }: Scope, result: InferResult<ReturnType<typeof visibleResults>>[number]): AppraisalRow {
  return {
    ...result,
    employee: { ...result, id: result.employeeId },
    ...(!isDisclosed(result, actor.employeeId) && undisclosed),
  };
}

const toSheet = ({ actor }: Scope, sheet: Selectable<Tables['appraisals']>): Sheet =>
  isDisclosed(sheet, actor.employeeId) ? sheet : { id: sheet.id, answers: {}, comments: {} };

export const resultHandlers = implement(appraisal, {
  async list(scope, { cycleId, employeeId, raterId, orgUnitId, status, search, sort, order, ...paging }) {
    let query = visibleAppraisals(scope)
      .innerJoin('employees', 'employees.id', 'appraisals.employeeId')
      .select('appraisals.id')
      .where(({ and }) =>
        and({
          'appraisals.cycleId': cycleId,
          'appraisals.employeeId': employeeId,
          'appraisals.raterId': raterId,
        }),
      )
      .where(containsWords('searchText', search));
    if (orgUnitId) query = query.where(appraisedIn(scope, orgUnitId));
    if (status)
      query =
        status === 'withoutRater' ? query.where(lacksRater(scope)) : query.where('appraisals.status', '=', status);
    const sorted = {
      latest: query
        .orderBy('closedOn', 'desc')
        .orderBy('dueDate', 'desc')
        .orderBy(sql`appraisals.status <> 'draft'`),
      fullName: query.orderBy('searchText', order),
      score: query.orderBy(scoreShown(scope), (by) => by[order]().nullsLast()),
    }[sort];
    const page = await findPageInOnePass(scope, sorted.orderBy('searchText').orderBy('appraisals.id'), paging);
    const ids = idsOf(page.items);
    const results = visibleResults(scope, isAnyOf('appraisals.id', ids));
    const inOrder = await results.orderBy(sql`array_position(${ids}::uuid[], appraisals.id)`).execute();
    return { ...page, items: inOrder.map((result) => toRow(scope, result)) };
  },

  async get(scope, { id }) {
    const appraisals = scope.db.selectFrom('appraisals');
    const { cycleId, employeeId } = await findOne(appraisals.select(['cycleId', 'employeeId']).where('id', '=', id));
    const result = await findOne(
      visibleResults(scope)
        .select('questions')
        .where('appraisals.cycleId', '=', cycleId)
        .where('appraisals.employeeId', '=', employeeId),
    );
    const sheets = appraisals.selectAll().where(({ and }) => and({ cycleId, employeeId }));
    const self = await sheets.where('kind', '=', 'self').executeTakeFirst();
    return {
      ...toRow(scope, result),
      questions: result.questions,
      self: self ? toSheet(scope, self) : null,
      manager: toSheet(scope, await findOne(sheets.where('kind', '=', 'manager'))),
    };
  },
});
