import { refusals } from '@cloud-hr/contract/core';
import { developmentRefusals } from '@cloud-hr/contract/development';
import type { Person } from '@cloud-hr/contract/employees';
import { unique } from '@cloud-hr/rules/lists';
import { sql, type RawBuilder } from 'kysely';
import { checkManages, findPeople, managedBy } from '#modules/employees';
import { can, demand, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';

/** Reads these people in one query, and then gives each by id. */
export async function peopleById(scope: Scope, ids: readonly string[]): Promise<(id: string) => Person> {
  const people = await findPeople(scope, ids);
  return (id) => {
    const person = people.get(id);
    if (!person) throw refusals.notFound();
    return person;
  };
}

export const findPerson = async (scope: Scope, id: string): Promise<Person> => (await peopleById(scope, [id]))(id);

/** Nobody judges their own development, not even an HR Admin. */
export function ledBy(scope: Scope, column: string): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} is distinct from ${scope.actor.employeeId} and ${managedBy(scope, 'talent', column)})`;
}

export async function checkLeads(scope: Scope, employeeId: string): Promise<void> {
  if (!can(scope, 'talent.manage')) demand(scope, 'talent.lead');
  await checkManages(scope, 'talent', [employeeId]);
  if (employeeId === scope.actor.employeeId) throw developmentRefusals.ownRecord();
}

export async function checkEmployed({ db, today }: Scope, ids: readonly string[]): Promise<void> {
  const found = await db.selectFrom('employees').select(['fullName', 'endDate']).where(isAnyOf('id', ids)).execute();
  if (found.length < unique(ids).length) throw refusals.notFound();
  const leaver = found.find(({ endDate }) => endDate !== null && endDate < today);
  if (leaver) throw developmentRefusals.hasLeft({ fullName: leaver.fullName });
}
