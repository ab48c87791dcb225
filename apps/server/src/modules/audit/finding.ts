import { attendance } from '@cloud-hr/contract/attendance';
import type { audit } from '@cloud-hr/contract/audit';
import type { Operation, Paging } from '@cloud-hr/contract/core';
import { unique } from '@cloud-hr/rules/lists';
import { addDays, instantAt, type Instant } from '@cloud-hr/rules/time';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { z } from 'zod';
import { findVisibleIds, visibleTo } from '#modules/employees';
import { reachOf, toLongPage, type Scope } from '#pipeline';
import { containsWords, isAnyOf, isChosen, json, type Chosen, type Tables } from '#platform/database';

type Filters = z.output<typeof audit.list.input>;

/** Clocks are nearly all of a log, so they and the changes have an index each and are found apart. */
const CLOCK = attendance.clock;

const namesOf = (operations: Operation[]) => operations.map(({ name }) => name);

/** A word of a search, with the operations that it describes and the employees whom it names. */
interface Word {
  text: string;
  operations: Operation[];
  employeeIds: Chosen;
}

async function readWords(scope: Scope, operations: Operation[], search = ''): Promise<Word[]> {
  const words = [];
  for (const text of unique(search.toLowerCase().match(/\S+/g) ?? [])) {
    words.push({
      text,
      operations: operations.filter(({ summary }) => `${summary.id} ${summary.en}`.toLowerCase().includes(text)),
      employeeIds: await findVisibleIds(scope, 'personal', [containsWords('searchText', text)]),
    });
  }
  return words;
}

function keysWithin({ db, timeZone }: Scope, { employeeId, from, to }: Filters) {
  let entries = db.selectFrom('auditEntries').select(['at', 'id']);
  if (employeeId) entries = entries.where('employeeId', '=', employeeId);
  if (from) entries = entries.where('at', '>=', instantAt(from, '00:00', timeZone));
  if (to) entries = entries.where('at', '<', instantAt(addDays(to, 1), '00:00', timeZone));
  return entries;
}

type Keys = ReturnType<typeof keysWithin>;

/** Looks at who, what and whom. Never at the values, or a search would reveal those that are hidden. */
function mentions({ text, operations, employeeIds }: Word): RawBuilder<boolean> {
  const isDescribed = operations.length > 0 && isAnyOf('operation', namesOf(operations));
  return sql`(${containsWords('searchText', text)} or ${isDescribed} or ${isChosen('employeeId', employeeIds)})`;
}

function changesAmong(keys: Keys, scope: Scope, operations: Operation[], words: Word[]): Keys {
  // As one condition it is tried in this order. Row security would otherwise put the search last.
  const matches = sql<boolean>`(${sql.join([...words.map(mentions), isAnyOf('operation', namesOf(operations))], sql` and `)}
    and (needs is null or ${isAnyOf('needs', scope.actor.permissions)})
    and (employee_id is null or ${visibleTo(scope, 'personal', 'employeeId')})) is true`;
  return keys.where('operation', '<>', CLOCK.name).where(matches);
}

/** A clock is found by the words of its action, and by its employee's name and number. */
async function clocksAmong(keys: Keys, scope: Scope, operations: Operation[], words: Word[]) {
  const names = words.filter((word) => !word.operations.includes(CLOCK));
  const conditions = names.map(({ text }) => containsWords('searchText', text));
  const employeeIds = operations.includes(CLOCK) ? await findVisibleIds(scope, 'personal', conditions) : [];
  return keys.where('operation', '=', CLOCK.name).where(isChosen('employeeId', employeeIds));
}

const newest = (keys: Keys, count: number) =>
  sql`(select * from ${keys} keys order by at desc, id desc limit ${count})`;

/** The page's keys and how many entries were counted, with one pass over the changes. */
function keysOfPage(clocks: Keys, changes: Keys, paging: Paging) {
  const { limit, offset } = paging;
  const reach = reachOf(paging);
  // If clocks fill the count, the latest are soon met and no older change matters. A few may lie anywhere.
  const recentChanges = changes.where('at', '>=', sql<Instant>`(select coalesce(min(at), '-infinity') from latest)`);
  return sql<{ keys: { at: string; id: number }[]; counted: number }>`
    with clocks as ${clocks.limit(reach)},
      latest as ${newest(clocks.where(sql<boolean>`(select count(*) from clocks) = ${reach}`), offset + limit)},
      changes as ${newest(recentChanges, reach)},
      page as (
        select * from changes union all select * from latest
        union all select * from clocks where not exists (select from latest)
        order by at desc, id desc limit ${limit} offset ${offset}
      )
    select coalesce(json_agg(page), '[]') as keys, (select count(*) from changes) + (select count(*) from clocks) as counted
    from page`;
}

/** A page of the entries of these operations that the actor may read, newest first. */
export async function findEntries(scope: Scope, operations: Operation[], filters: Filters) {
  const within = keysWithin(scope, filters);
  const words = await readWords(scope, operations, filters.search);
  const clocks = await clocksAmong(within, scope, operations, words);
  const changes = changesAmong(within, scope, operations, words);
  const [found] = (await keysOfPage(clocks, changes, filters).execute(scope.db)).rows;
  const { rows } = await sql<Selectable<Tables['auditEntries']>>`
    select entry.* from json_to_recordset(${json(found?.keys)}) page (at timestamptz, id bigint),
      lateral (select * from audit_entries where (at, id) = (page.at, page.id) limit 1) entry
    order by at desc, id desc`.execute(scope.db);
  return toLongPage(rows, found?.counted ?? 0, filters);
}
