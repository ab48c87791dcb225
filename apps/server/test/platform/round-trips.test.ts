import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { inCompany } from '#pipeline';
import { afterRollback, command, insertCommand, takeTurn } from '#platform/database';
import { createCompany, setUpServer } from '../support';

const server = setUpServer();

const addUnit = insertCommand('orgUnits');

async function inNewCompany() {
  const { id } = await createCompany(server);
  const transact = (work) => inCompany(server.services, id, ({ db }) => work(db));
  const namesIn = async (db) =>
    (await db.selectFrom('orgUnits').select('name').where('name', 'like', 'Gudang%').execute()).map(({ name }) => name);
  return { transact, namesIn };
}

test('a command is seen by the next query, and the last one is committed', async () => {
  const { transact, namesIn } = await inNewCompany();
  await transact(async (db) => {
    await addUnit(db, { name: 'Gudang A' });
    expect(await namesIn(db)).toEqual(['Gudang A']);
    await addUnit(db, { name: 'Gudang B' });
  });
  expect((await transact(namesIn)).sort()).toEqual(['Gudang A', 'Gudang B']);
});

test.each([
  { next: 'the commit', goOn: () => undefined },
  { next: 'a query', goOn: (db) => sql`select 1`.execute(db) },
])('a command that fails before $next gives its own error, stores nothing and is undone', async ({ goOn }) => {
  const { transact, namesIn } = await inNewCompany();
  const undo = vi.fn(async () => undefined);
  const failing = transact(async (db) => {
    afterRollback(db, undo);
    await addUnit(db, { name: 'Gudang A' });
    await addUnit(db, { name: 'Gudang B', parentId: 'no id' });
    await addUnit(db, { name: 'Gudang C' });
    await goOn(db);
  });
  await expect(failing).rejects.toMatchObject({ code: '22P02' });
  expect(undo).toHaveBeenCalledOnce();
  expect(await transact(namesIn)).toEqual([]);
});

test('a statement first sent behind a failure still works on that connection afterwards', async () => {
  const { transact, namesIn } = await inNewCompany();
  const unit = { name: 'Gudang A', revision: 7 };
  await transact(async (db) => {
    await sql`savepoint attempt`.execute(db);
    await addUnit(db, { name: null });
    await addUnit(db, unit);
    await expect(namesIn(db)).rejects.toMatchObject({ code: '23502' });
    await sql`rollback to savepoint attempt`.execute(db);
    await addUnit(db, unit);
  });
  expect(await transact(namesIn)).toEqual(['Gudang A']);
});

test("a refusal keeps its own error, and leaves no command for the connection's next user", async () => {
  const { transact, namesIn } = await inNewCompany();
  const refused = transact(async (db) => {
    await addUnit(db, { name: 'Gudang A' });
    await addUnit(db, { name: null });
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');
  expect(await transact(namesIn)).toEqual([]);
});

test('a turn is held before the query that follows it reads anything', async () => {
  const { transact, namesIn } = await inNewCompany();
  const addNext = async (db) => {
    await takeTurn(db, 'numbering');
    await addUnit(db, { name: `Gudang ${(await namesIn(db)).length}` });
  };
  await Promise.all(Array.from({ length: 8 }, () => transact(addNext)));
  expect(new Set(await transact(namesIn)).size).toBe(8);
});

test('outside a transaction a command runs, and fails, at once', async () => {
  await expect(addUnit(server.services.database.db, { name: 'Gudang' })).rejects.toMatchObject({ code: '42501' });
});

test.each([
  { after: 'no query', goOn: () => undefined },
  { after: 'a query whose error it ignored', goOn: (db) => sql`select 1`.execute(db).catch(() => undefined) },
])('a read-only transaction whose command fails gives no result after $after', async ({ goOn }) => {
  const check = command((_db, { holds }) => sql`select expect(${holds})`);
  const read = async (db) => {
    await check(db, { holds: false });
    await goOn(db);
    return 'private';
  };
  await expect(server.services.database.transaction(read, { readOnly: true })).rejects.toThrow();
});
