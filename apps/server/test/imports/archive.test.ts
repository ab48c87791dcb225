import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { inCompany } from '#pipeline';
import { lockRun } from '../payroll/support';
import { createCompany, expectRefusal, pdfFile, setUpServer } from '../support';

const server = setUpServer();

async function contentsOf(archive: Promise<File>) {
  const parts = unzipSync(new Uint8Array(await (await archive).arrayBuffer()));
  return Object.fromEntries(Object.entries(parts).map(([path, bytes]) => [path, strFromU8(bytes)]));
}

async function attach(admin, employeeId: string, name: string) {
  const { id: fileId } = await admin.files.upload({ file: pdfFile(name) });
  await admin.employees.addDocument({ employeeId, kind: 'contract', fileId });
  return `files/${fileId} ${name}`;
}

function startDownload({ connection: { serverUrl, token, companyId } }) {
  const headers = { authorization: `Bearer ${token}`, 'x-company-id': companyId, 'content-type': 'application/json' };
  return fetch(`${serverUrl}/api/v1/data-exports`, { method: 'POST', headers, body: '{}' });
}

test("the archive holds the company's records and files, and no secret or sister's data", async () => {
  const { admin, hire, createSister } = await createCompany(server);
  await (await createSister()).hire({ fullName: 'Orang Sebelah' });
  const path = await attach(
    admin,
    await hire({ fullName: 'Siti Rahayu', phone: '081234567890', address: '=1+1, "Blok"\nC' }),
    'kontrak.pdf',
  );
  await lockRun(admin, '2026-10');
  await admin.integrations.createKey({ label: 'Akuntansi', scopes: ['payroll.read'] });

  const archive = admin.imports.downloadArchive({});
  expect(await archive).toMatchObject({ name: expect.stringMatching(/ 2026-11-\d\d\.zip$/), type: 'application/zip' });
  const files = await contentsOf(archive);
  const rowsOf = (table) => Papa.parse(files[`data/${table}.csv`].trim(), { header: true }).data;
  expect(rowsOf('employees')).toMatchObject([
    {
      full_name: 'Siti Rahayu',
      phone: '+6281234567890',
      join_date: '2024-01-01',
      must_clock: 'true',
      address: '\'=1+1, "Blok"\nC',
    },
  ]);
  expect(rowsOf('payslips')).toMatchObject([{ gross: '10000000' }]);
  expect(['companies', 'memberships', 'users', 'api_keys'].map((table) => rowsOf(table).length)).toEqual([1, 2, 2, 1]);
  expect(files[path]).toBe(await pdfFile().text());

  const headers = Object.entries(files).flatMap(([name, csv]) => (name.endsWith('.csv') ? csv.split('\n', 1) : []));
  expect(headers.filter((header) => /hash|secret|sealed|token|password|embedding/.test(header))).toEqual([]);
  expect(Object.values(files).join()).not.toMatch(/Orang Sebelah|\$argon2|chr_/);
  expect(JSON.stringify((await admin.audit.list({})).items[0])).toContain('Download all');
});

test('the download starts before the archive is whole, and a failure on the way never passes for its end', async () => {
  const { admin, hire } = await createCompany(server);
  await attach(admin, await hire(), 'kontrak.pdf');

  let release;
  const held = new Promise((resolve) => (release = resolve));
  vi.spyOn(server.services.storage, 'read').mockReturnValueOnce(held);
  const reader = (await startDownload(admin)).body.getReader();
  expect(strFromU8((await reader.read()).value.subarray(0, 2))).toBe('PK');
  release(Buffer.from('late'));
  while (!(await reader.read()).done);

  const { snapshot } = server.services.database;
  vi.spyOn(server.services.database, 'snapshot').mockImplementationOnce((work) =>
    snapshot(({ db, csvOf }) => work({ db, csvOf: () => csvOf(sql`select 1 / 0`) })),
  );
  const logged = vi.spyOn(server.services.log, 'error').mockReturnValueOnce();
  await expect(startDownload(admin).then((reply) => reply.arrayBuffer())).rejects.toThrow();
  expect(logged).toHaveBeenCalledOnce();
});

test('a company has two downloads at once and a process three, and one that is abandoned frees its place', async () => {
  const [ours, theirs] = [await createCompany(server), await createCompany(server)];
  for (const { admin, hire } of [ours, theirs]) await attach(admin, await hire(), 'kontrak.pdf');
  let release;
  const read = vi.spyOn(server.services.storage, 'read').mockReturnValue(new Promise((resolve) => (release = resolve)));

  const stalled = [await startDownload(ours.admin), await startDownload(ours.admin)];
  await expectRefusal(ours.admin.imports.downloadArchive({}), 'imports.archiveBusy');
  stalled.push(await startDownload(theirs.admin));
  await expectRefusal(theirs.admin.imports.downloadArchive({}), 'imports.archiveBusy');
  expect(stalled.map(({ status }) => status)).toEqual([200, 200, 200]);

  await Promise.all(stalled.map(({ body }) => body.cancel()));
  // More than a connection's buffers hold, so none of them can end by being sent.
  release(Buffer.alloc(20 * 2 ** 20));
  read.mockRestore();
  const both = () => Promise.all([ours, ours].map(({ admin }) => contentsOf(admin.imports.downloadArchive({}))));
  await vi.waitFor(both, { timeout: 20_000, interval: 200 });
});

test('it takes both admin roles', async () => {
  const { inviteUser } = await createCompany(server);
  for (const role of ['hrAdmin', 'payrollAdmin'])
    await expectRefusal((await inviteUser([role])).imports.downloadArchive({}), 'forbidden');
  expect(await (await inviteUser(['hrAdmin', 'payrollAdmin'])).imports.listArchiveParts()).toHaveLength(1);
});

test('many files come in parts that hold each once, and one that is lost is named', async () => {
  const { admin, hire, id } = await createCompany(server);
  const [employeeId, paths] = [await hire(), []];
  for (const day of ['03', '04', '05']) {
    server.clock.set(`2026-11-${day}`);
    paths.push(await attach(admin, employeeId, `${day}.pdf`));
  }
  await inCompany(server.services, id, ({ db }) =>
    db
      .updateTable('files')
      .set({ size: 200 * 2 ** 20 })
      .execute(),
  );

  const parts = await Promise.all(
    (await admin.imports.listArchiveParts()).map((part) => contentsOf(admin.imports.downloadArchive(part))),
  );
  expect(parts.map((files) => Object.keys(files).filter((path) => path.startsWith('files/')))).toEqual([
    paths.slice(0, 2),
    paths.slice(2),
  ]);
  expect(parts.map((files) => 'data/employees.csv' in files)).toEqual([true, false]);

  vi.spyOn(server.services.storage, 'read').mockRejectedValueOnce(new Error('gone'));
  expect((await contentsOf(admin.imports.downloadArchive({})))['UNREADABLE-FILES.txt']).toBe(`${paths[0]}\n`);
});
