import { development } from '@cloud-hr/contract/development';
import { suggestedPrograms } from '@cloud-hr/rules/development';
import { groupBy, idsOf, indexBy } from '@cloud-hr/rules/lists';
import { FOREVER } from '@cloud-hr/rules/time';
import {
  checkVisible,
  conditionsOf,
  employedDuring,
  managedBy,
  pageOfPeople,
  type PeopleFilter,
} from '#modules/employees';
import { implement, type Scope } from '#pipeline';
import { countAgainstTargets, levelsOf } from './levels';
import { findPerson } from './people';
import { programsOf } from './programs';

/** Conditions on `employees`. */
const inTeam = (scope: Scope, filter: PeopleFilter) => [
  managedBy(scope, 'talent', 'employees.id'),
  employedDuring({ from: scope.today, to: FOREVER }),
  ...conditionsOf(filter, scope.today),
];

/** An employee is shown what they could ask to join or are already in; their manager, all that can be assigned. */
async function programsOpenTo(scope: Scope, employeeId: string) {
  const programs = await programsOf(scope).where('archived', '=', false).execute();
  const open = await scope.db
    .selectFrom('enrollments')
    .select(['id', 'programId'])
    .where('employeeId', '=', employeeId)
    .where('closedOn', 'is', null)
    .execute();
  const enrollments = indexBy(open, ({ programId }) => programId);
  return programs
    .map((program) => ({ ...program, enrollmentId: enrollments.get(program.id)?.id ?? null }))
    .filter(({ onOffer, enrollmentId }) => onOffer || enrollmentId || employeeId !== scope.actor.employeeId);
}

export const gapHandlers = implement(development, {
  async getCompetencies(scope, { employeeId }) {
    await checkVisible(scope, 'talent', [employeeId]);
    const levels = await levelsOf(scope, [employeeId]).selectAll().orderBy('name').execute();
    const changes = await scope.db
      .selectFrom('levelChanges')
      .selectAll()
      .where('employeeId', '=', employeeId)
      .orderBy('id', 'desc')
      .execute();
    const histories = groupBy(changes, ({ competencyId }) => competencyId);
    const programs = await programsOpenTo(scope, employeeId);
    return {
      employee: await findPerson(scope, employeeId),
      competencies: levels.map((held) => ({
        ...held,
        history: histories.get(held.competencyId) ?? [],
        suggestions: suggestedPrograms(held, programs),
      })),
    };
  },

  async listGaps(scope, { orgUnitId, search, ...paging }) {
    const page = await pageOfPeople(scope, inTeam(scope, { orgUnitId, search }), paging);
    const held = await levelsOf(scope, idsOf(page.items)).selectAll('held').execute();
    const levels = groupBy(held, ({ employeeId }) => employeeId);
    return { ...page, items: page.items.map((person) => ({ ...person, levels: levels.get(person.id) ?? [] })) };
  },

  async summarizeGaps(scope, { orgUnitId }) {
    const counts = await countAgainstTargets(scope, inTeam(scope, { orgUnitId }));
    return counts.map(({ targeted, ...competency }) => ({
      ...competency,
      unassessed: targeted - competency.met - competency.below,
    }));
  },
});
