import { indexBy } from '@cloud-hr/rules/lists';
import { sql } from 'kysely';
import { employeesHired, transferInEffect } from '#modules/employees';
import type { Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { saveLevels } from './levels';

/** Each company keeps its own competencies. A level means the same in two that share a name and a number of levels. */
const scale = sql<string>`levels || ' ' || lower(name)`.as('scale');

function levelHistoryOf({ db }: Scope, employeeId: string) {
  return db
    .selectFrom('levelChanges')
    .innerJoin('competencies', 'competencies.id', 'competencyId')
    .select([scale, 'level', 'date', 'source', 'note', 'recordedBy'])
    .where('employeeId', '=', employeeId)
    .orderBy('levelChanges.id')
    .execute();
}

/** A competency in which this employment already has a level is left alone. */
async function inherit(scope: Scope, employeeId: string, history: Awaited<ReturnType<typeof levelHistoryOf>>) {
  const { db } = scope;
  const unassessed = await db
    .selectFrom('competencies')
    .select(['id', scale])
    .where('id', 'not in', db.selectFrom('levelChanges').select('competencyId').where('employeeId', '=', employeeId))
    .forShare()
    .execute();
  const byScale = indexBy(unassessed, ({ scale }) => scale);
  const changes = history.flatMap(({ scale, ...change }) => {
    const competency = byScale.get(scale);
    return competency ? { ...change, employeeId, competencyId: competency.id } : [];
  });
  await saveLevels(scope, changes);
}

export const carryLevelsOnTransfer = transferInEffect.listen(async (scope, transfer) => {
  const history = await levelHistoryOf(scope, transfer.fromEmployeeId);
  if (history.length > 0) await transfer.inNewCompany((there) => inherit(there, transfer.toEmployeeId, history));
});

export const carryLevelsOnRehire = employeesHired.listen(async (scope, { employeeIds }) => {
  const rehired = await scope.db
    .selectFrom('employees')
    .select(['id', 'previousEmployeeId'])
    .where(isAnyOf('id', employeeIds))
    .where('previousCompanyId', '=', scope.companyId)
    .$narrowType<{ previousEmployeeId: string }>()
    .execute();
  for (const { id, previousEmployeeId } of rehired)
    await inherit(scope, id, await levelHistoryOf(scope, previousEmployeeId));
});
