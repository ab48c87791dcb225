import { attendance } from '@cloud-hr/contract/attendance';
import type { audit } from '@cloud-hr/contract/audit';
import type { Operation } from '@cloud-hr/contract/core';
import { addDays, instantAt } from '@cloud-hr/rules/time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { z } from 'zod';
import { findVisibleIds, visibleTo } from '#modules/employees';
import { longPage, reachOf, type Scope } from '#pipeline';
import { isAnyOf, isChosen, type Tables } from '#platform/database';

type Filters = z.output<typeof audit.list.input>;

/** Clocks are nearly all of a log, so they and the changes have an index each and are found apart. */
const CLOCK = attendance.clock;

const namesOf = (operations: Operation[]) => operations.map(({ name }) => name);
const wordsOf = ({ search = '' }: Filters) => search.toLowerCase().match(/\S+/g) ?? [];
const describes = (word: string, { summary }: Operation) => `${summary.id} ${summary.en}`.toLowerCase().includes(word);
const holds = (word: string) => sql<boolean>`strpos(search_text, ${word}) > 0`;

function keysWithin({ db, timeZone }: Scope, { employeeId, from, to }: Filters) {
  let entries = db.selectFrom('auditEntries').select(['at', 'id']);
  if (employeeId) entries = entries.where('employeeId', '=', employeeId);
  if (from) entries = entries.where('at', '>=', instantAt(from, '00:00', timeZone));
  if (to) entries = entries.where('at', '<', instantAt(addDays(to, 1), '00:00', timeZone));
  return entries;
}

/** Looks at who, what and whom. Never at the values, or a search would reveal those that are hidden. */
function mentions(word: string, operations: Operation[]): RawBuilder<boolean> {
  const described = operations.filter((operation) => describes(word, operation));
  return sql`(${holds(word)} or ${isAnyOf('operation', namesOf(described))}
    or employee_id in (select id from employees where ${holds(word)}))`;
}

function changesMatching(scope: Scope, operations: Operation[], filters: Filters) {
  return keysWithin(scope, filters)
    .where('operation', '<>', CLOCK.name)
    .where(({ and }) => and(wordsOf(filters).map((word) => mentions(word, operations))))
    .where(isAnyOf('operation', namesOf(operations)))
    .where((where) => where('needs', 'is', null).or(isAnyOf('needs', scope.actor.permissions)))
    .where((where) => where.or([where('employeeId', 'is', null), visibleTo(scope, 'personal', 'employeeId')]));
}

/** A clock is found by the words of its action, and by its employee's name and number. */
async function clocksMatching(scope: Scope, operations: Operation[], filters: Filters) {
  const clocks = keysWithin(scope, filters).where('operation', '=', CLOCK.name);
  if (!operations.includes(CLOCK)) return clocks.where(sql.lit(false));
  const names = wordsOf(filters).filter((word) => !describes(word, CLOCK));
  return clocks.where(isChosen('employeeId', await findVisibleIds(scope, 'personal', names.map(holds))));
}

/** A page of the entries of these operations that the actor may read, newest first. */
export async function findEntries(scope: Scope, operations: Operation[], filters: Filters) {
  const [{ db }, { limit, offset }, reach] = [scope, filters, reachOf(filters)];
  const clocks = await clocksMatching(scope, operations, filters);
  const newest = (keys: unknown, count: unknown) =>
    sql`(select * from ${keys} keys order by at desc, id desc limit ${count})`;
  const enough = sql`(select greatest(${offset + limit}, ${reach} - count(*)) from clocks)`;
  // Many clocks are soon met on the way back from today. A few may lie anywhere, and are sorted instead.
  const { rows } = await sql<Selectable<Tables['auditEntries']> & { counted: number }>`
    with clocks as ${clocks.limit(reach)}, changes as ${newest(changesMatching(scope, operations, filters), enough)},
    page as (
      select * from changes
      union all select * from clocks where (select count(*) from clocks) < ${reach}
      union all select * from ${newest(clocks, offset + limit)} latest where (select count(*) from clocks) = ${reach}
      order by at desc, id desc limit ${limit} offset ${offset}
    )
    select counted, entry.*
    from (select (select count(*) from changes) + (select count(*) from clocks) as counted) counts
    left join (page cross join lateral (select * from audit_entries where (at, id) = (page.at, page.id) limit 1) entry) on true
    order by entry.at desc, entry.id desc`.execute(db);
  return longPage(
    rows.filter(({ id }) => id !== null),
    rows[0]?.counted ?? 0,
    filters,
  );
}
