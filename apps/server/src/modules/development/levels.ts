import { development, levelLabels, type LevelSource } from '@cloud-hr/contract/development';
import { indexBy } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { sql, type RawBuilder } from 'kysely';
import { auditEmployee } from '#modules/employees';
import { changesBetween, implement, type Scope } from '#pipeline';
import { inOnePass, insertMany, isAnyOf, type NewRow } from '#platform/database';
import { checkLevels } from './competencies';
import { checkLeads } from './people';

interface Levels {
  employeeId: string;
  competencyId: string;
  positionTarget: number | null;
  personalTarget: number | null;
  target: number | null;
  actual: number | null;
}

const targetOf = (personal: RawBuilder<unknown>, ofPosition: RawBuilder<unknown>) =>
  sql`coalesce(${personal}, ${ofPosition})`;

/** Each competency in which these employees have a target or a level today. */
export function levelsOf({ db, today }: Scope, employeeIds: readonly string[]) {
  const levels = sql<Levels>`(
    select employee_id, competency_id, max(position_target) as position_target, max(personal_target) as personal_target,
      ${targetOf(sql`max(personal_target)`, sql`max(position_target)`)} as target, max(actual) as actual
    from (
      select employee_id, competency_id, target as position_target, null as personal_target, null as actual
      from employee_terms join position_targets using (position_id)
      where ${isAnyOf('employeeId', employeeIds)} and ${today} between valid_from and valid_to
      union all
      select employee_id, competency_id, null, personal_target, actual from employee_competencies
      where ${isAnyOf('employeeId', employeeIds)} and coalesce(personal_target, actual) is not null
    ) known
    group by employee_id, competency_id)`;
  return db
    .selectFrom(levels.as('held'))
    .innerJoin('competencies', 'competencies.id', 'held.competencyId')
    .where('archived', '=', false);
}

/** For each competency, how many of a team have a target in it and how they stand. The widest gap comes first. */
export function countAgainstTargets({ db, today }: Scope, inTeam: RawBuilder<boolean>[]) {
  const target = targetOf(sql`personal_target`, sql`target`);
  const counts = sql<{ id: string; name: string; targeted: number; met: number; below: number }>`
    with team as (
      select employee_id, position_id from employees join employee_terms on employee_id = id
      where ${today} between valid_from and valid_to and ${sql.join(inTeam, sql` and `)}
    )
    select id, name, sum(targeted) as targeted, sum(met) as met, sum(below) as below
    from (
      select competency_id, people, 0, 0
      from (select position_id, count(*) as people from team group by position_id) held
      join position_targets using (position_id)
      union all
      select competency_id, count(personal_target) filter (where target is null),
        count(*) filter (where actual >= ${target}), count(*) filter (where actual < ${target})
      from employee_competencies join team using (employee_id) left join position_targets using (position_id, competency_id)
      group by competency_id
    ) counts (id, targeted, met, below)
    join competencies using (id)
    where not archived
    group by id, name having sum(targeted) > 0
    order by below desc, name`;
  return inOnePass(db, counts);
}

/** Makes these the employee's actual levels, and adds each to its history. */
export async function recordLevels(
  scope: Scope,
  { employeeId, ...cause }: { employeeId: string; source: LevelSource; note: string | null },
  levels: readonly { competencyId: string; level: number }[],
): Promise<void> {
  const { today, actor } = scope;
  await checkLevels(scope, levels);
  const changes = levels.map((level) => ({ ...level, ...cause, employeeId, date: today, recordedBy: actor.name }));
  await saveLevels(scope, changes);
}

/** Adds to one employee's history, oldest first. The last change in each competency becomes the actual level. */
export async function saveLevels({ db }: Scope, changes: readonly NewRow<'levelChanges'>[]): Promise<void> {
  const latest = [...indexBy(changes, ({ competencyId }) => competencyId).values()];
  const actuals = latest.map(({ employeeId, competencyId, level }) => ({ employeeId, competencyId, actual: level }));
  await insertMany(db, 'employeeCompetencies', actuals, replacing('actual'));
  await insertMany(db, 'levelChanges', changes);
}

const replacing = (column: keyof typeof levelLabels) =>
  sql`on conflict (company_id, employee_id, competency_id) do update set ${sql.ref(column)} = excluded.${sql.ref(column)}`;

/** Checks and audits a change that a manager or HR makes by hand. */
async function admitChange(
  scope: Scope,
  key: { employeeId: string; competencyId: string },
  column: keyof typeof levelLabels,
  level: number | null,
) {
  await checkLeads(scope, key.employeeId);
  const names = await checkLevels(scope, [{ ...key, level }]);
  const before = await scope.db
    .selectFrom('employeeCompetencies')
    .select(column)
    .where(({ and }) => and(key))
    .executeTakeFirst();
  const changes = changesBetween({ level: before?.[column] }, { level }, { level: levelLabels[column] });
  await auditEmployee(scope, key.employeeId, joinWordings(names), changes);
}

export const levelHandlers = implement(development, {
  async setPersonalTarget(scope, { personalTarget, ...key }) {
    await admitChange(scope, key, 'personalTarget', personalTarget);
    await insertMany(scope.db, 'employeeCompetencies', [{ ...key, personalTarget }], replacing('personalTarget'));
  },

  async recordLevel(scope, { employeeId, competencyId, level, note }) {
    await admitChange(scope, { employeeId, competencyId }, 'actual', level);
    await recordLevels(scope, { employeeId, source: 'manual', note }, [{ competencyId, level }]);
  },
});
