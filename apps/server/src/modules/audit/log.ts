import { audit } from '@cloud-hr/contract/audit';
import type { Operation } from '@cloud-hr/contract/core';
import { indexBy } from '@cloud-hr/rules/lists';
import { findPeople } from '#modules/employees';
import { can, implement, type Change, type Scope } from '#pipeline';
import { readableOperations } from './areas';
import { findEntries } from './finding';

function shownTo(scope: Scope, { needs, ...change }: Change) {
  return needs && !can(scope, needs) ? { ...change, from: null, to: null, hidden: true } : { ...change, hidden: false };
}

export const logHandlers = implement(audit, {
  async list(scope, filters) {
    const operations = readableOperations(scope, filters.topic);
    const page = await findEntries(scope, operations, filters);
    const people = await findPeople(
      scope,
      page.items.flatMap((entry) => entry.employeeId ?? []),
    );
    const byName = indexBy(operations, ({ name }) => name);
    const items = page.items.map((entry) => ({
      ...entry,
      action: (byName.get(entry.operation) as Operation).summary,
      employeeName: people.get(entry.employeeId ?? '')?.fullName ?? null,
      changes: entry.changes.map((change) => shownTo(scope, change)),
    }));
    return { ...page, items };
  },
});
