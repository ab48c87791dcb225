import { attendance, describeWeekdays, workPlanLabels, type Audience } from '@cloud-hr/contract/attendance';
import { refusals } from '@cloud-hr/contract/core';
import type { Person } from '@cloud-hr/contract/employees';
import { workModeLabels } from '@cloud-hr/rules/attendance';
import { idsOf, indexBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings, type Phrase, type Wording } from '@cloud-hr/rules/text';
import { datesIn, FOREVER, formatDateRange } from '@cloud-hr/rules/time';
import { sql } from 'kysely';
import { checkManages, findPeople } from '#modules/employees';
import { audit, findOne, findPage, implement, type Scope } from '#pipeline';
import { insertMany, isAnyOf, takeTurn } from '#platform/database';
import { currentPeople } from './people';
import { ofPeopleDuring } from './times';
import { workplacesDuring } from './workplaces';

/** Also makes assignments take turns, so that two at once never leave a mixture of both. */
async function gather(scope: Scope, { employeeIds, orgUnitId, everyone }: Audience): Promise<Person[]> {
  await takeTurn(scope.db, 'workPlans', scope.companyId);
  await checkManages(scope, 'job', employeeIds);
  if (orgUnitId) await findOne(scope.db.selectFrom('orgUnits').select('id').where('id', '=', orgUnitId));
  const named = await findPeople(scope, employeeIds);
  const others = everyone || orgUnitId ? await currentPeople(scope, everyone ? {} : { orgUnitId }).execute() : [];
  return [...indexBy([...named.values(), ...others], ({ id }) => id).values()];
}

function auditEach(scope: Scope, people: readonly Person[], field: Phrase, to: Wording): void {
  for (const { id, fullName } of people)
    audit(scope, { subject: fullName, employeeId: id, changes: [{ field, from: null, to }] });
}

async function setPattern(scope: Scope, people: readonly Person[], weekdays: readonly number[]): Promise<void> {
  const homeWeekdays = unique(weekdays).sort();
  await insertMany(
    scope.db,
    'workPlans',
    people.map(({ id }) => ({ employeeId: id, homeWeekdays })),
    sql`on conflict (employee_id, company_id) do update set home_weekdays = excluded.home_weekdays`,
  );
  auditEach(scope, people, workPlanLabels.homeWeekdays, describeWeekdays(homeWeekdays));
}

async function setSites(scope: Scope, people: readonly Person[], siteIds: readonly string[]): Promise<void> {
  const { db } = scope;
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'name'])
    .where(isAnyOf('id', siteIds))
    .orderBy('name')
    .execute();
  if (sites.length !== unique(siteIds).length) throw refusals.notFound();
  await db
    .deleteFrom('allowedSites')
    .where(isAnyOf('employeeId', idsOf(people)))
    .execute();
  await sql`
    insert into allowed_sites (employee_id, site_id)
    select * from unnest(${idsOf(people)}::uuid[]) people, unnest(${idsOf(sites)}::uuid[]) sites`.execute(db);
  auditEach(scope, people, workPlanLabels.sites, sites.map(({ name }) => name).join(', ') || workPlanLabels.anySite);
}

export const workPlanHandlers = implement(attendance, {
  async listWorkPlans(scope, { search, orgUnitId, ...paging }) {
    const workplaces = workplacesDuring({ from: scope.today, to: FOREVER }, 'assigned').as('workplaces');
    const page = await findPage(currentPeople(scope, { search, orgUnitId }).select(workplaces), paging);
    return { ...page, items: page.items.map(({ workplaces, ...employee }) => ({ ...workplaces, employee })) };
  },

  async assignWorkPlan(scope, { homeWeekdays, siteIds, ...audience }) {
    const people = await gather(scope, audience);
    if (homeWeekdays) await setPattern(scope, people, homeWeekdays);
    if (siteIds) await setSites(scope, people, siteIds);
    return { people: people.length };
  },

  async assignWorkMode(scope, { from, to, mode, ...audience }) {
    const people = await gather(scope, audience);
    await scope.db
      .deleteFrom('workModeExceptions')
      .where(ofPeopleDuring(idsOf(people), { from, to }))
      .execute();
    if (mode) {
      await sql`
        insert into work_mode_exceptions (employee_id, date, mode)
        select *, ${mode} from unnest(${idsOf(people)}::uuid[]) people, unnest(${datesIn({ from, to })}::date[]) dates
      `.execute(scope.db);
    }
    const assigned = mode ? workModeLabels[mode] : workPlanLabels.usualMode;
    auditEach(scope, people, workPlanLabels.mode, joinWordings([formatDateRange({ from, to }), assigned]));
    return { people: people.length };
  },
});
