import { keyScopes } from '@cloud-hr/contract/core';
import { sql } from 'kysely';
import { inCompany } from '#pipeline';
import type { TestServer } from '../support';
import { createKeyHolder } from '../support/keys';
import { casesByArea, inputFor } from './rehearse';
import { leavesOf, withValueAt } from './values';
import { createWorld } from './world';

const AN_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

function readEveryId({ services }: TestServer, companyId: string) {
  return inCompany(services, companyId, async ({ db }) => {
    const tables = await sql`select relname from pg_class join pg_attribute on attrelid = pg_class.oid
      where relrowsecurity and attname = 'id' and atttypid = 'uuid'::regtype`.execute(db);
    const everyId = tables.rows.map(({ relname }) => sql`select id from ${sql.id(relname)}`);
    return new Set((await sql.join(everyId, sql` union all `).execute(db)).rows.map(({ id }) => id));
  });
}

/** The ids in an input that name the company or its records, and not something that the caller is about to create. */
export function recordFinder(server: TestServer, companyId: string) {
  let known = new Set();
  return async (input: unknown) => {
    const places = leavesOf(input).filter(({ value }) => AN_ID.test(value));
    if (places.some(({ value }) => !known.has(value))) known = await readEveryId(server, companyId);
    return places.filter(({ value }) => known.has(value));
  };
}

/** A second company, with the same records as an area's cases give the first. */
export async function createForeignCompany(server: TestServer, area: string) {
  const world = await createWorld(server);
  const cases = (await casesByArea[area]?.(world)) ?? {};
  const recordsAmong = recordFinder(server, world.company.id);
  return {
    admin: world.company.admin,
    key: await createKeyHolder(world.company.admin, keyScopes),
    /** Our input once for each of its ids, with that one replaced by this company's record of the same kind. */
    async mixInto(ours, { input: schema, name }, role: string) {
      const theirs = await inputFor(cases[name.split('.')[1]], world.callers[role]);
      // Parsing drops what a case passes along but the operation does not take.
      const places = await recordsAmong(schema.parse(theirs ?? {}));
      return places.map(({ value: id, path }) => ({ id, path: path.join('.'), input: withValueAt(ours, path, id) }));
    },
  };
}
