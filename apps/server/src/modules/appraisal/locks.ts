import { appraisalRefusals } from '@cloud-hr/contract/appraisal';
import { refusals } from '@cloud-hr/contract/core';
import type { Selectable, Updateable } from 'kysely';
import { auditEmployee } from '#modules/employees';
import { findOne, type Change, type Scope } from '#pipeline';
import type { Tables } from '#platform/database';

export type Cycle = Selectable<Tables['appraisalCycles']>;
type Appraisal = Selectable<Tables['appraisals']>;

/** Work on the whole cycle takes it alone. Work on one appraisal shares it, so none lands after the closing. */
export async function lockOpenCycle(
  { db }: Scope,
  id: string,
  lock: 'forNoKeyUpdate' | 'forShare' = 'forNoKeyUpdate',
): Promise<Cycle> {
  const query = db.selectFrom('appraisalCycles').selectAll().where('id', '=', id);
  const cycle = await findOne(query[lock]());
  if (cycle.status === 'closed') throw appraisalRefusals.cycleClosed();
  return cycle;
}

/** Locks an appraisal that can still change. Once the manager's is final, the self-appraisal beside it cannot either. */
export async function lockAppraisal(
  scope: Scope,
  only: Pick<Appraisal, 'id'> & Partial<Pick<Appraisal, 'kind' | 'raterId'>>,
) {
  const appraisals = scope.db.selectFrom('appraisals');
  const person = await findOne(appraisals.select(['cycleId', 'employeeId']).where(({ and }) => and(only)));
  const cycle = await lockOpenCycle(scope, person.cycleId, 'forShare');
  const both = await appraisals
    .selectAll()
    .select(({ and }) => and(only).as('isWanted'))
    .where(({ and }) => and(person))
    .orderBy('kind')
    .forUpdate()
    .execute();
  if (both.some(({ status }) => status === 'finalized')) throw appraisalRefusals.finalized();
  const appraisal = both.find(({ isWanted }) => isWanted);
  if (!appraisal) throw refusals.notFound();
  return { ...appraisal, cycle };
}

export type Locked = Awaited<ReturnType<typeof lockAppraisal>>;

export async function change({ db }: Scope, id: string, values: Updateable<Tables['appraisals']>): Promise<void> {
  await db.updateTable('appraisals').set(values).where('id', '=', id).execute();
}

/** No score is written here before it is final, since an HR Admin could read their own in the audit log. */
export function auditAppraisal(scope: Scope, { employeeId, cycle }: Locked, changes: Change[] = []): Promise<void> {
  return auditEmployee(scope, employeeId, cycle.period, changes);
}
