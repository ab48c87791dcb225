import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { insertMany } from '#platform/database';
import { createCompany, setUpServer } from '../support';

const server = setUpServer();

const namesFrom = async (query) => (await query.execute(server.services.database.db)).rows.map(({ name }) => name);

const ownedTables = sql`select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
  where attname = 'company_id' and relkind = 'r'`;

test('every table with a company_id is under forced row security', async () => {
  const unguarded = sql`select relname as name from pg_class where oid in (${ownedTables})
    and not (relrowsecurity and relforcerowsecurity)`;
  expect(await namesFrom(unguarded)).toEqual([]);
});

test('every foreign key between owned tables includes the company, since keys ignore row security', async () => {
  const loose = sql`select conname as name from pg_constraint where contype = 'f'
    and conrelid in (${ownedTables}) and confrelid in (${ownedTables})
    and pg_get_constraintdef(oid) not like '%company_id%REFERENCES%company_id%'`;
  expect(await namesFrom(loose)).toEqual([]);
});

test("a query with no filter sees the open company's rows, and nobody's outside a company", async () => {
  const [ours, theirs] = [await createCompany(server), await createCompany(server)];
  await ours.hire({ fullName: 'Siti' });
  await theirs.hire({ fullName: 'Budi' });
  const everyone = sql`select full_name as name from employees`;
  expect((await inCompany(server.services, ours.id, ({ db }) => everyone.execute(db))).rows).toEqual([
    { name: 'Siti' },
  ]);
  expect(await namesFrom(everyone)).toEqual([]);
  expect(await namesFrom(sql`select name from companies`)).toEqual([]);
});

test('a row cannot be written into another company', async () => {
  const [ours, theirs] = [await createCompany(server), await createCompany(server)];
  const write = inCompany(server.services, ours.id, ({ db }) =>
    db.insertInto('orgUnits').values({ companyId: theirs.id, name: 'Gudang' }).execute(),
  );
  await expect(write).rejects.toMatchObject({ code: '42501' });
});

test("a bulk insert never gives one row another's value", async () => {
  const alike = { label: 'sama', tags: ['a', 'b,"c"'], details: 'teks' };
  const rows = [
    { ...alike, place: 1, firstOnly: 'x', amount: 0 },
    { ...alike, place: 2, firstOnly: null, amount: null },
    { ...alike, place: 3, lastOnly: { id: null } },
  ];
  const stored = await server.services.database.transaction(async (db) => {
    await sql`create temporary table samples (place int, label text, tags text[], details jsonb, first_only text,
      last_only jsonb, amount int) on commit drop`.execute(db);
    await insertMany(db, 'samples', rows);
    await insertMany(db, 'samples', rows.slice(2));
    return db.selectFrom('samples').selectAll().orderBy('place').execute();
  });
  expect(stored).toEqual([...rows, rows[2]].map((row) => ({ firstOnly: null, lastOnly: null, amount: null, ...row })));
});
