import { keyScopes } from '@cloud-hr/contract/core';
import { sql } from 'kysely';
import { inCompany } from '#pipeline';
import type { TestServer } from '../support';
import { createKeyHolder } from '../support/keys';
import { casesByArea, inputFor } from './rehearse';
import { createWorld } from './world';

const AN_ID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Every id in a value, with the way to it. */
function idsIn(value, path: string[] = []): { id: string; path: string[] }[] {
  if (typeof value === 'string') return AN_ID.test(value) ? [{ id: value, path }] : [];
  return Object.entries(value ?? {}).flatMap(([key, inner]) => idsIn(inner, [...path, key]));
}

function withValueAt(whole, [key, ...rest]: string[], value) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: withValueAt(whole[key], rest, value),
  });
}

/** The ids in an input that name the company or its records, and not something that the caller is about to create. */
export async function recordsAmong({ services }: TestServer, companyId: string, input: unknown) {
  const places = idsIn(input);
  if (places.length === 0) return [];
  const { rows } = await inCompany(services, companyId, async ({ db }) => {
    const tables = await sql`select relname from pg_class join pg_attribute on attrelid = pg_class.oid
      where relrowsecurity and attname = 'id' and atttypid = 'uuid'::regtype`.execute(db);
    const everyId = tables.rows.map(({ relname }) => sql`select id from ${sql.id(relname)}`);
    return sql.join(everyId, sql` union all `).execute(db);
  });
  return places.filter((place) => rows.some(({ id }) => id === place.id));
}

/** A second company, with the same records as an area's cases give the first. */
export async function createForeignCompany(server: TestServer, area: string) {
  const world = await createWorld(server);
  const cases = (await casesByArea[area]?.(world)) ?? {};
  return {
    admin: world.company.admin,
    key: await createKeyHolder(world.company.admin, keyScopes),
    /** Our input once for each of its ids, with that one replaced by this company's record of the same kind. */
    async mixInto(ours, { input: schema, name }, role: string) {
      const theirs = await inputFor(cases[name.split('.')[1]], world.callers[role]);
      // Parsing drops what a case passes along but the operation does not take.
      const places = await recordsAmong(server, world.company.id, schema.parse(theirs ?? {}));
      return places.map(({ id, path }) => ({ id, path: path.join('.'), input: withValueAt(ours, path, id) }));
    },
  };
}
