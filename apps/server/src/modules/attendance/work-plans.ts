import { attendance, describeWeekdays, workPlanLabels, type Audience } from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import type { Person } from '@cloud-hr/contract/employees';
import { workModeLabels } from '@cloud-hr/rules/attendance';
import { idsOf, unique } from '@cloud-hr/rules/lists';
import { joinWordings, type Wording } from '@cloud-hr/rules/text';
import { FOREVER, formatDateRange } from '@cloud-hr/rules/time';
import { checkManages, conditionsOf, employedDuring, findEmployeeIds, findPeople, visibleTo } from '#modules/employees';
import { audit, findOne, implement, type Change, type Scope } from '#pipeline';
import { isAnyOf, takeTurn } from '#platform/database';
import { pageOfCurrentTeam } from './people';
import type { WorkAssignment } from './tables';
import { applyAssignment, keepForLaterHires } from './work-assignments';
import { workplacesDuring } from './workplaces';

/** Also makes assignments take turns, so that two at once never leave a mixture of both. */
async function gather(scope: Scope, { employeeIds, orgUnitId, everyone }: Audience): Promise<Person[]> {
  await takeTurn(scope.db, 'workPlans', scope.companyId);
  await checkManages(scope, 'job', employeeIds);
  if (orgUnitId) await findOne(scope.db.selectFrom('orgUnits').select('id').where('id', '=', orgUnitId));
  const inGroup = [
    visibleTo(scope, 'job', 'id'),
    employedDuring({ from: scope.today, to: FOREVER }),
    ...conditionsOf(everyone ? {} : { orgUnitId }, scope.today),
  ];
  const others = everyone || orgUnitId ? await findEmployeeIds(scope, inGroup) : [];
  return [...(await findPeople(scope, [...employeeIds, ...others])).values()];
}

async function describeSites({ db }: Scope, siteIds: readonly string[]): Promise<Wording> {
  const sites = await db.selectFrom('sites').select('name').where(isAnyOf('id', siteIds)).orderBy('name').execute();
  if (sites.length !== unique(siteIds).length) throw refusals.notFound();
  return sites.map(({ name }) => name).join(', ') || workPlanLabels.anySite;
}

/** Also refuses a site that is not this company's. */
async function inWords(scope: Scope, assignment: WorkAssignment): Promise<Omit<Change, 'from'>> {
  switch (assignment.kind) {
    case 'pattern':
      return { field: workPlanLabels.homeWeekdays, to: describeWeekdays(assignment.homeWeekdays) };
    case 'sites':
      return { field: workPlanLabels.sites, to: await describeSites(scope, assignment.siteIds) };
    case 'dates': {
      const mode = assignment.mode ? workModeLabels[assignment.mode] : workPlanLabels.usualMode;
      return { field: workPlanLabels.mode, to: joinWordings([formatDateRange(assignment), mode]) };
    }
  }
}

async function assign(scope: Scope, audience: Audience, assignments: readonly (WorkAssignment | null)[]) {
  const { everyone, orgUnitId } = audience;
  const people = await gather(scope, audience);
  for (const assignment of assignments.filter((given) => given !== null)) {
    const changes = [{ from: null, ...(await inWords(scope, assignment)) }];
    await applyAssignment(scope, idsOf(people), assignment);
    if (everyone || orgUnitId) await keepForLaterHires(scope, everyone ? null : orgUnitId, assignment);
    for (const { id, fullName } of people) audit(scope, { subject: fullName, employeeId: id, changes });
  }
  return { people: people.length };
}

export const workPlanHandlers = implement(attendance, {
  async listWorkPlans(scope, input) {
    const workplaces = workplacesDuring({ from: scope.today, to: FOREVER }, 'assigned').as('workplaces');
    const page = await pageOfCurrentTeam(scope, input, (onPage) =>
      scope.db.selectFrom('employees').select(['id', workplaces]).where(onPage),
    );
    return { ...page, items: page.items.map(({ workplaces, employee }) => ({ ...workplaces, employee })) };
  },

  assignWorkPlan: (scope, { homeWeekdays, siteIds, ...audience }) =>
    assign(scope, audience, [
      homeWeekdays && { kind: 'pattern', homeWeekdays: unique(homeWeekdays).sort() },
      siteIds && { kind: 'sites', siteIds },
    ]),

  assignWorkMode: (scope, { from, to, mode, ...audience }) =>
    assign(scope, audience, [{ kind: 'dates', from, to, mode }]),
});
