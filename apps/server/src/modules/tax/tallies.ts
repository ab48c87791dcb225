import { idsOf, inBatches, unique } from '@cloud-hr/rules/lists';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { findCompany } from '#modules/companies';
import { readLaw } from '#modules/law';
import { defineDailyJob, type Scope } from '#pipeline';
import { insertMany, isAnyOf, takeTurn, type NewRow } from '#platform/database';

export type Standing = Omit<NewRow<'taxStandings'>, 'tally'>;

/** What a screen counts over everyone. Triggers note each change to what `workOut` reads, but for new slips. */
export interface Tally {
  name: string;
  /** The year whose open runs bear on it, if any. */
  openYear: number | null;
  workOut(employeeIds: readonly string[]): Promise<Standing[]>;
}

/** Few enough that other requests are hardly kept waiting. */
const PEOPLE_AT_ONCE = 1000;

const digestOf = (content: string | Buffer) => createHash('sha256').update(content).digest('base64');

/**
 * The build is one file with the rules inside it, so a release never trusts what another worked out. It is read at the
 * start, as the next release may be built over it.
 */
const release = digestOf(readFileSync(new URL(import.meta.url)));

async function readBasis(scope: Scope): Promise<string> {
  return digestOf(JSON.stringify([release, (await findCompany(scope)).npwp, await readLaw(scope)]));
}

async function dropTallies({ db }: Scope, names: readonly string[]): Promise<void> {
  if (names.length === 0) return;
  await db.deleteFrom('taxStandings').where(isAnyOf('tally', names)).execute();
  await db.deleteFrom('taxTallies').where(isAnyOf('name', names)).execute();
}

/**
 * Keeps the tallies from others until the transaction ends, and notes in each whose standing no longer holds.
 * Call it before reading any fact, so that a change that commits meanwhile is still there for the next caller.
 */
export async function holdTallies(scope: Scope): Promise<void> {
  const { db } = scope;
  await takeTurn(db, 'taxTallies', scope.companyId);
  const changes = await db.deleteFrom('taxChanges').returning(['employeeIds', 'openYear']).execute();
  const basis = await readBasis(scope);
  const dropped: string[] = [];
  for (const { name, ...kept } of await db.selectFrom('taxTallies').selectAll().execute()) {
    const own = changes.filter(({ openYear }) => openYear === null || openYear === kept.openYear);
    const outdated = unique([...kept.outdated, ...own.flatMap(({ employeeIds }) => employeeIds ?? [])]);
    const reachesEveryone = kept.basis !== basis || own.some(({ employeeIds }) => !employeeIds);
    if (reachesEveryone || outdated.length > PEOPLE_AT_ONCE) dropped.push(name);
    else if (own.length > 0) await db.updateTable('taxTallies').set({ outdated }).where('name', '=', name).execute();
  }
  await dropTallies(scope, dropped);
}

/** Changes would otherwise pile up in a company that opens no tax screen. */
export const takeInChanges = defineDailyJob('tax.takeInChanges', holdTallies);

/** Removes the standings that no longer hold, and says whose must be worked out. */
async function clearOutdated(scope: Scope, { name, openYear }: Tally): Promise<string[]> {
  const { db } = scope;
  const kept = await db.selectFrom('taxTallies').select('outdated').where('name', '=', name).executeTakeFirst();
  if (!kept) {
    const basis = await readBasis(scope);
    await db.insertInto('taxTallies').values({ name, openYear, basis, outdated: [] }).execute();
    return idsOf(await db.selectFrom('employees').select('id').orderBy('id').execute());
  }
  if (kept.outdated.length > 0) {
    await db.deleteFrom('taxStandings').where('tally', '=', name).where(isAnyOf('employeeId', kept.outdated)).execute();
    await db.updateTable('taxTallies').set({ outdated: [] }).where('name', '=', name).execute();
  }
  return kept.outdated;
}

/** Works out again whoever has changed since the last reader. The standings then hold until the transaction ends. */
export async function bringUpToDate(scope: Scope, tally: Tally): Promise<void> {
  await holdTallies(scope);
  for (const employeeIds of inBatches(await clearOutdated(scope, tally), PEOPLE_AT_ONCE)) {
    const rows = (await tally.workOut(employeeIds)).map((standing) => Object.assign(standing, { tally: tally.name }));
    await insertMany(scope.db, 'taxStandings', rows);
  }
}

/** For a change that no trigger notes. */
export async function outdateStandings({ db }: Scope, employeeIds: string[]): Promise<void> {
  await db.insertInto('taxChanges').values({ employeeIds }).execute();
}

export const standingsOf = ({ db }: Scope, { name }: Tally) => db.selectFrom('taxStandings').where('tally', '=', name);
