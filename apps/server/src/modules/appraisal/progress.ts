import { appraisal } from '@cloud-hr/contract/appraisal';
import { distributionOf } from '@cloud-hr/rules/appraisal';
import { groupBy, indexBy } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import { employeesOn } from '#modules/employees';
import { findOne, implement, type Scope } from '#pipeline';
import { hasLeft, lacksRater, scoreShown } from './results';

/** A draft that someone can and should still fill in. */
export const isStillOwed = (scope: Scope) => sql<boolean>`(
  appraisals.status = 'draft' and not ${hasLeft(scope, 'appraisals.employeeId')} and not ${hasLeft(scope, 'appraisals.raterId')}
  and (
    select status <> 'finalized' from appraisals scored
    where (cycle_id, employee_id, kind) = (appraisals.cycle_id, appraisals.employee_id, 'manager')))`;

const cyclesOf = ({ db }: Scope) =>
  db
    .selectFrom('appraisalCycles')
    .crossJoinLateral((cycle) =>
      cycle
        .selectFrom('appraisals')
        .select([
          sql<number>`count(*) filter (where kind = 'manager')`.as('people'),
          sql<number>`count(auto_score) filter (where kind = 'self')`.as('selfSubmitted'),
          sql<number>`count(auto_score) filter (where kind = 'manager')`.as('rated'),
          sql<number>`count(*) filter (where status = 'finalized')`.as('finalized'),
        ])
        .whereRef('cycleId', '=', 'appraisalCycles.id')
        .as('counts'),
    )
    .selectAll();

export const progressHandlers = implement(appraisal, {
  listCycles: (scope) => cyclesOf(scope).orderBy('closedOn', 'desc').orderBy('dueDate', 'desc').execute(),

  async getCycle(scope, { id }) {
    const cycle = await findOne(cyclesOf(scope).where('id', '=', id));
    const appraisals = await scope.db
      .selectFrom('appraisals')
      .select(['employeeId', scoreShown(scope).as('score'), lacksRater(scope).as('lacksRater')])
      .where('cycleId', '=', id)
      .where('kind', '=', 'manager')
      .execute();
    const scores = new Map(appraisals.map(({ employeeId, score }) => [employeeId, score]));
    const staff = await employeesOn(scope, cycle.closedOn ?? scope.today)
      .select(['employees.id as employeeId', 'orgUnits.id', 'orgUnits.name'])
      .orderBy('orgUnits.name')
      .execute();
    const units = indexBy(staff, (unit) => unit.id);
    const members = groupBy(
      staff.filter(({ employeeId }) => scores.has(employeeId)),
      (unit) => unit.id,
    );
    return {
      ...cycle,
      withoutRater: appraisals.filter((one) => one.lacksRater).length,
      distribution: distributionOf([...scores.values()]),
      units: [...units.values()].flatMap((unit) => {
        const own = members.get(unit.id)?.map(({ employeeId }) => scores.get(employeeId) ?? null);
        return own ? [{ ...unit, people: own.length, ...distributionOf(own) }] : [];
      }),
    };
  },

  listTasks: (scope) =>
    scope.db
      .selectFrom('appraisals')
      .innerJoin('appraisalCycles', 'appraisalCycles.id', 'cycleId')
      .innerJoin('employees', 'employees.id', 'employeeId')
      .distinctOn(['dueDate', 'cycleId', 'kind'])
      .select(['kind', 'period', 'dueDate', 'appraisals.id as appraisalId', 'fullName'])
      .select(sql<number>`count(*) over (partition by cycle_id, kind)`.as('count'))
      .where('raterId', '=', scope.actor.employeeId)
      .where('appraisalCycles.status', '=', 'open')
      .where(isStillOwed(scope))
      .orderBy(sql`due_date, cycle_id, kind desc, search_text`)
      .execute(),
});
