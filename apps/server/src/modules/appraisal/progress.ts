import { appraisal } from '@cloud-hr/contract/appraisal';
import { distributionOf } from '@cloud-hr/rules/appraisal';
import { sumBy } from '@cloud-hr/rules/lists';
import type { LocalDate } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { findOne, implement, type Scope } from '#pipeline';
import { inOnePass } from '#platform/database';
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

function scoresByUnit(scope: Scope, cycleId: string, day: LocalDate) {
  const units = scope.db
    .selectFrom('appraisals')
    .innerJoin('employeeTerms as terms', 'terms.employeeId', 'appraisals.employeeId')
    .innerJoin('positions', 'positions.id', 'positionId')
    .innerJoin('orgUnits', 'orgUnits.id', 'orgUnitId')
    .select([
      'orgUnits.id',
      'orgUnits.name',
      sql<(number | null)[]>`json_agg(${scoreShown(scope)})`.as('scores'),
      sql<number>`count(*) filter (where ${lacksRater(scope)})`.as('withoutRater'),
    ])
    .where(({ and }) => and({ cycleId, kind: 'manager' }))
    .where('validFrom', '<=', day)
    .where('validTo', '>=', day)
    .groupBy(['orgUnits.id', 'orgUnits.name'])
    .orderBy('orgUnits.name');
  return inOnePass(scope.db, units);
}

export const progressHandlers = implement(appraisal, {
  listCycles: (scope) => cyclesOf(scope).orderBy('closedOn', 'desc').orderBy('dueDate', 'desc').execute(),

  async getCycle(scope, { id }) {
    const cycle = await findOne(cyclesOf(scope).where('id', '=', id));
    const units = await scoresByUnit(scope, id, cycle.closedOn ?? scope.today);
    return {
      ...cycle,
      withoutRater: sumBy(units, ({ withoutRater }) => withoutRater),
      distribution: distributionOf(units.flatMap(({ scores }) => scores)),
      units: units.map((unit) => ({ ...unit, people: unit.scores.length, ...distributionOf(unit.scores) })),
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
