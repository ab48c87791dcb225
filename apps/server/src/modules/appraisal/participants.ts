import { appraisalRefusals, type Participants } from '@cloud-hr/contract/appraisal';
import { refusals } from '@cloud-hr/contract/core';
import { employeeIdsOf, idsOf } from '@cloud-hr/rules/lists';
import { lineageFinder } from '@cloud-hr/rules/organization';
import { randomUUID } from 'node:crypto';
import { checkManages, employedDuring, employeesOn } from '#modules/employees';
import { listUnits } from '#modules/organization';
import type { Scope } from '#pipeline';
import { insertMany } from '#platform/database';
import type { Cycle } from './locks';
import { askRaters } from './messages';

/** Each with their rater: their manager, or failing that the nearest unit head above them. */
async function choosePeople(scope: Scope, { everyone, orgUnitIds, employeeIds }: Participants) {
  const { today } = scope;
  await checkManages(scope, 'talent', employeeIds);
  const units = await listUnits(scope);
  const heads = new Map(units.map(({ id, headEmployeeId }) => [id, headEmployeeId]));
  if (!orgUnitIds.every((id) => heads.has(id))) throw refusals.notFound();

  const staff = await employeesOn(scope, today)
    .select(['employees.id', 'managerId', 'workerType', 'positions.orgUnitId'])
    .where(employedDuring({ from: today, to: today }))
    .execute();
  const employed = new Set(idsOf(staff));
  const lineageOf = lineageFinder(units);
  const isInGroup = (orgUnitId: string) => everyone || lineageOf(orgUnitId).some((id) => orgUnitIds.includes(id));
  return staff
    .filter(
      ({ id, workerType, orgUnitId }) =>
        employeeIds.includes(id) || (workerType !== 'nonEmployee' && isInGroup(orgUnitId)),
    )
    .map(({ id, managerId, orgUnitId }) => {
      const superiors = [managerId, ...lineageOf(orgUnitId).map((unitId) => heads.get(unitId))];
      return {
        employeeId: id,
        raterId: superiors.find((other) => other && other !== id && employed.has(other)) ?? null,
      };
    });
}

/** Call with the cycle locked. Gives how many people were added. */
export async function addParticipants(scope: Scope, cycle: Cycle, participants: Participants): Promise<number> {
  const present = await scope.db
    .selectFrom('appraisals')
    .select('employeeId')
    .where('cycleId', '=', cycle.id)
    .execute();
  const taking = new Set(employeeIdsOf(present));
  const people = (await choosePeople(scope, participants)).filter(({ employeeId }) => !taking.has(employeeId));
  if (people.length === 0) throw appraisalRefusals.nobodyChosen();

  const kinds = cycle.withSelf ? (['manager', 'self'] as const) : (['manager'] as const);
  const appraisals = people.flatMap(({ employeeId, raterId }) =>
    kinds.map((kind) => ({
      id: randomUUID(),
      cycleId: cycle.id,
      employeeId,
      kind,
      raterId: kind === 'self' ? employeeId : raterId,
    })),
  );
  await insertMany(scope.db, 'appraisals', appraisals);
  await askRaters(scope, 'opened', cycle, appraisals);
  return people.length;
}
