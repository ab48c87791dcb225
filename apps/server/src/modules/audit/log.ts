import { audit } from '@cloud-hr/contract/audit';
import type { Operation } from '@cloud-hr/contract/core';
import { indexBy } from '@cloud-hr/rules/lists';
import { addDays, instantAt } from '@cloud-hr/rules/time';
import { sql, type RawBuilder } from 'kysely';
import { findPeople, visibleTo } from '#modules/employees';
import { can, findPage, implement, type Change, type Scope } from '#pipeline';
import { isAnyOf } from '#platform/database';
import { readableOperations } from './areas';

const namesOf = (operations: Operation[]) => operations.map(({ name }) => name);

/** Looks at who, what and whom. Never at the values, or a search would reveal those that are hidden. */
function mentions(word: string, operations: Operation[]): RawBuilder<boolean> {
  const described = operations.filter(({ summary }) => `${summary.id} ${summary.en}`.toLowerCase().includes(word));
  const subject = sql`coalesce((subject->>'id') || ' ' || (subject->>'en'), subject #>> '{}')`;
  return sql`(strpos(lower(concat(actor_name, ' ', ${subject})), ${word}) > 0
    or ${isAnyOf('operation', namesOf(described))}
    or employee_id in (select id from employees where strpos(search_text, ${word}) > 0))`;
}

function shownTo(scope: Scope, { needs, ...change }: Change) {
  return needs && !can(scope, needs) ? { ...change, from: null, to: null, hidden: true } : { ...change, hidden: false };
}

export const logHandlers = implement(audit, {
  async list(scope, { search = '', topic, employeeId, from, to, ...paging }) {
    const operations = readableOperations(scope, topic);
    let entries = scope.db
      .selectFrom('auditEntries')
      .selectAll()
      .where(isAnyOf('operation', namesOf(operations)))
      .where((where) => where('needs', 'is', null).or(isAnyOf('needs', scope.actor.permissions)))
      .where((where) => where.or([where('employeeId', 'is', null), visibleTo(scope, 'personal', 'employeeId')]));
    if (employeeId) entries = entries.where('employeeId', '=', employeeId);
    if (from) entries = entries.where('at', '>=', instantAt(from, '00:00', scope.timeZone));
    if (to) entries = entries.where('at', '<', instantAt(addDays(to, 1), '00:00', scope.timeZone));
    for (const word of search.toLowerCase().match(/\S+/g) ?? []) entries = entries.where(mentions(word, operations));

    const page = await findPage(entries.orderBy('at', 'desc').orderBy('id', 'desc'), paging);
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
