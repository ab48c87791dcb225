import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { basename, join } from 'node:path';
import pg from 'pg';
import { afterEach, expect, test, vi } from 'vitest';
import { readBytes, readFile, storeFile } from '#modules/files';
import { inCompany } from '#pipeline';
import { eraseStrays } from '../../src/modules/files/strays';
import { createCompany, pdfFile, setUpServer } from '../support';

const server = setUpServer();

afterEach(() => void vi.restoreAllMocks());

/** Stores a file in a transaction that `spoil` then makes fail. */
async function storeAndFail(spoil) {
  const company = await createCompany(server);
  const inOurs = (work) => inCompany(server.services, company.id, work);
  let id;
  const storing = inOurs(async (scope) => {
    ({ id } = await storeFile(scope, pdfFile()));
    await spoil(scope.db);
  });
  await expect(storing).rejects.toThrow(/division by zero|duplicate key|Connection terminated/);
  return { bytes: () => inOurs((scope) => readBytes(scope, id)), file: () => inOurs((scope) => readFile(scope, id)) };
}

const divideByZero = (db) => sql`select 1 / 0`.execute(db);

test('a file is erased when the work that stored it fails', async () => {
  const { bytes } = await storeAndFail(divideByZero);
  await expect(bytes()).rejects.toThrow();
});

test('a file is erased when the database refuses the commit', async () => {
  const { bytes } = await storeAndFail(async (db) => {
    await sql`create temporary table twins (n int unique deferrable initially deferred)`.execute(db);
    await sql`insert into twins values (1), (1)`.execute(db);
  });
  await expect(bytes()).rejects.toThrow();
});

test('a job erases the file if the storage is away at the rollback', async () => {
  const remove = vi.spyOn(server.services.storage, 'remove').mockRejectedValueOnce(new Error('away'));
  const { bytes } = await storeAndFail(divideByZero);
  await server.jobs.drain();
  expect(remove).toHaveBeenCalledTimes(2);
  await expect(bytes()).rejects.toThrow();
});

test('a file is kept when the answer to its commit is lost', async () => {
  const { query } = pg.Client.prototype;
  const { file } = await storeAndFail(() => {
    const losing = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(async function (statement, ...rest) {
      const result = await query.call(this, statement, ...rest);
      if (statement.text !== 'commit') return result;
      losing.mockRestore();
      throw new Error('Connection terminated unexpectedly');
    });
  });
  expect(await (await file()).text()).toBe(await pdfFile().text());
});

test('within sixteen nights, what a killed process left is erased, and nothing else is', async () => {
  const { storage, settings } = server.services;
  const company = await createCompany(server);
  const stored = await inCompany(server.services, company.id, (scope) => storeFile(scope, pdfFile()));
  async function leave(name, writtenAt) {
    const key = `${company.id}/${name.slice(0, 2)}/${name}`;
    await storage.write(key, Buffer.from('selfie'));
    await utimes(join(settings.FILES_DIR, key), new Date(writtenAt), new Date(writtenAt));
    return name;
  }
  const beforeWork = '2026-11-02T01:00Z';
  for (const start of ['00', '7a', 'ff']) await leave(start + randomUUID().slice(2), beforeWork);
  const kept = {
    withItsRow: await leave(stored.id, beforeWork),
    notOurs: await leave('00-notes.txt', beforeWork),
    newerThanARestoredBackup: await leave(randomUUID(), '2026-11-03T01:00Z'),
    perhapsUnderWay: await leave(randomUUID(), '2026-11-21T01:00Z'),
  };
  server.clock.set('2026-11-21');
  await company.admin.attendance.createSite({ name: 'Gudang', lat: -6.2, lng: 106.8 });

  for (let day = 6; day < 22; day++) {
    server.clock.set(`2026-11-${String(day).padStart(2, '0')}`);
    await eraseStrays.run(server.services, { companyId: company.id });
  }
  const paths = await readdir(join(settings.FILES_DIR, company.id), { recursive: true });
  const names = paths.map((path) => basename(path)).filter((name) => name.length > 2);
  expect(names.sort()).toEqual(Object.values(kept).sort());
});
