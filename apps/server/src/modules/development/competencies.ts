import { refusals } from '@cloud-hr/contract/core';
import { competencyLabels, development, developmentRefusals } from '@cloud-hr/contract/development';
import { groupBy, indexBy, unique } from '@cloud-hr/rules/lists';
import { joinWordings } from '@cloud-hr/rules/text';
import { sql } from 'kysely';
import { audit, changesBetween, findOne, implement, updateRecord, type Scope } from '#pipeline';
import { insertMany, isAnyOf } from '#platform/database';

const auditedFields = {
  name: competencyLabels.name,
  description: competencyLabels.description,
  levelDescriptions: { label: competencyLabels.levels, show: (levels: string[]) => levels.join('; ') },
  archived: competencyLabels.archived,
};

/** Refuses a level that its competency does not have, and keeps the scales from shrinking meanwhile. Gives their names. */
export async function checkLevels(
  { db }: Scope,
  levels: readonly { competencyId: string; level: number | null }[],
): Promise<string[]> {
  const ids = levels.map(({ competencyId }) => competencyId);
  const found = await db
    .selectFrom('competencies')
    .select(['id', 'name', 'levels'])
    .where(isAnyOf('id', ids))
    .forShare()
    .execute();
  const scales = indexBy(found, ({ id }) => id);
  return levels.map(({ competencyId, level }) => {
    const scale = scales.get(competencyId);
    if (!scale) throw refusals.notFound();
    if (level !== null && level > scale.levels) throw developmentRefusals.noSuchLevel(scale);
    return scale.name;
  });
}

async function highestLevelInUse({ db }: Scope, id: string): Promise<number> {
  const { rows } = await sql<{ level: number | null }>`
    select greatest(
      (select max(target) from position_targets join positions on positions.id = position_id
        where competency_id = ${id} and deleted_on is null),
      (select max(greatest(personal_target, actual)) from employee_competencies where competency_id = ${id})
    ) as level`.execute(db);
  return rows[0]?.level ?? 0;
}

const targetsInUse = ({ db }: Scope) =>
  db
    .selectFrom('positionTargets')
    .innerJoin('competencies', 'competencies.id', 'competencyId')
    .select(['positionId', 'competencyId', 'name', 'target'])
    .where('archived', '=', false)
    .orderBy('name');

async function targetsByName(scope: Scope, positionId: string): Promise<Record<string, number>> {
  const targets = await targetsInUse(scope).where('positionId', '=', positionId).execute();
  return Object.fromEntries(targets.map(({ name, target }) => [name, target]));
}

export const competencyHandlers = implement(development, {
  listCompetencies: ({ db }) => db.selectFrom('competencies').selectAll().orderBy('archived').orderBy('name').execute(),

  createCompetency(scope, competency) {
    audit(scope, { subject: competency.name, changes: changesBetween(null, competency, auditedFields) });
    return findOne(scope.db.insertInto('competencies').values(competency).returning('id'));
  },

  async updateCompetency(scope, competency) {
    const before = await updateRecord(scope, 'competencies', competency);
    const level = await highestLevelInUse(scope, competency.id);
    if (level > competency.levelDescriptions.length) throw developmentRefusals.levelInUse({ level });
    audit(scope, { subject: competency.name, changes: changesBetween(before, competency, auditedFields) });
  },

  async deleteCompetency(scope, { id }) {
    const before = await findOne(scope.db.deleteFrom('competencies').where('id', '=', id).returningAll());
    audit(scope, { subject: before.name, changes: changesBetween(before, null, auditedFields) });
  },

  async listPositionTargets(scope) {
    const targets = groupBy(await targetsInUse(scope).execute(), ({ positionId }) => positionId);
    const positions = await scope.db
      .selectFrom('positions')
      .innerJoin('orgUnits', 'orgUnits.id', 'orgUnitId')
      .select(['positions.id', 'title', 'orgUnits.name as orgUnitName'])
      .where('positions.deletedOn', 'is', null)
      .orderBy('orgUnits.name')
      .orderBy('grade', 'desc')
      .orderBy('title')
      .execute();
    return positions.map((position) => ({ ...position, targets: targets.get(position.id) ?? [] }));
  },

  async setPositionTargets(scope, { positionId, targets }) {
    const { db } = scope;
    const { title } = await findOne(
      db
        .selectFrom('positions')
        .select('title')
        .where('id', '=', positionId)
        .where('deletedOn', 'is', null)
        .forNoKeyUpdate(),
    );
    await checkLevels(
      scope,
      targets.map(({ competencyId, target }) => ({ competencyId, level: target })),
    );
    const before = await targetsByName(scope, positionId);
    // An archived competency keeps its targets, for when it is restored.
    const inUse = db.selectFrom('competencies').select('id').where('archived', '=', false);
    await db
      .deleteFrom('positionTargets')
      .where('positionId', '=', positionId)
      .where('competencyId', 'in', inUse)
      .execute();
    const rows = targets.flatMap(({ competencyId, target }) => (target ? [{ positionId, competencyId, target }] : []));
    await insertMany(db, 'positionTargets', rows, sql`on conflict do nothing`);
    const after = await targetsByName(scope, positionId);
    const labels = unique([before, after].flatMap(Object.keys)).map((name) => [name, joinWordings([name])] as const);
    audit(scope, { subject: title, changes: changesBetween(before, after, Object.fromEntries(labels)) });
  },
});
