import { idsOf, inBatches, unique } from '@cloud-hr/rules/lists';
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { findCompany } from '#modules/companies';
import { readLaw } from '#modules/law';
import type { Scope } from '#pipeline';
import { insertMany, isAnyOf, takeTurn, type NewRow } from '#platform/database';

export type Standing = Omit<NewRow<'taxStandings'>, 'tally'>;

/** What a screen counts over everyone. Triggers note each change to the tables that `workOut` reads. */
export interface Tally {
  name: string;
  /** The year whose open runs bear on it, if any. */
  openYear: number | null;
  workOut(employeeIds: readonly string[]): Promise<Standing[]>;
}

/** Few enough that other requests are hardly kept waiting. */
const PEOPLE_AT_ONCE = 1000;

const digestOf = (content: string | Buffer) => createHash('sha256').update(content).digest('base64');

let releaseDigest: Promise<string> | undefined;

/** The build is one file with the rules inside it, so a release never trusts what another worked out. */
async function readBasis(scope: Scope): Promise<string> {
  releaseDigest ??= readFile(new URL(import.meta.url)).then(digestOf);
  return digestOf(JSON.stringify([await releaseDigest, (await findCompany(scope)).npwp, await readLaw(scope)]));
}

async function dropTallies({ db }: Scope, names: readonly string[]): Promise<void> {
  if (names.length === 0) return;
  await db.deleteFrom('taxStandings').where(isAnyOf('tally', names)).execute();
  await db.deleteFrom('taxTallies').where(isAnyOf('name', names)).execute();
}

/** Changes are taken before any fact is read, so one that commits meanwhile is still there for the next reader. */
async function takeInChanges(scope: Scope): Promise<void> {
  const { db } = scope;
  const changes = await db.deleteFrom('taxChanges').returning(['employeeIds', 'openYear']).execute();
  if (changes.length === 0) return;
  const dropped: string[] = [];
  for (const { name, openYear, outdated: before } of await db.selectFrom('taxTallies').selectAll().execute()) {
    const own = changes.filter((change) => change.openYear === null || change.openYear === openYear);
    const outdated = unique([...before, ...own.flatMap(({ employeeIds }) => employeeIds ?? [])]);
    if (outdated.length > PEOPLE_AT_ONCE || own.some(({ employeeIds }) => !employeeIds)) dropped.push(name);
    else if (own.length > 0) await db.updateTable('taxTallies').set({ outdated }).where('name', '=', name).execute();
  }
  await dropTallies(scope, dropped);
}

/** Removes the standings that no longer hold, and says whose must be worked out. */
async function clearOutdated(scope: Scope, { name, openYear }: Tally): Promise<string[]> {
  const { db } = scope;
  const basis = await readBasis(scope);
  const kept = await db.selectFrom('taxTallies').selectAll().where('name', '=', name).executeTakeFirst();
  if (kept?.basis !== basis) {
    await dropTallies(scope, [name]);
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
  await takeTurn(scope.db, 'taxTallies', scope.companyId);
  await takeInChanges(scope);
  for (const employeeIds of inBatches(await clearOutdated(scope, tally), PEOPLE_AT_ONCE)) {
    const rows = (await tally.workOut(employeeIds)).map((standing) => Object.assign(standing, { tally: tally.name }));
    await insertMany(scope.db, 'taxStandings', rows);
  }
}

export const standingsOf = ({ db }: Scope, { name }: Tally) => db.selectFrom('taxStandings').where('tally', '=', name);
