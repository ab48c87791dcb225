import pg from 'pg';
import { afterEach, expect, test, vi } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();
afterEach(() => vi.restoreAllMocks());

/** A Payroll Admin who is also an employee, and whom the server has just admitted. */
async function knownReader() {
  const company = await createCompany(server);
  const [reader, colleagueId] = [await company.hireUser(), await company.hire()];
  async function giveRoles(roles: string[]) {
    const user = (await company.admin.companies.listUsers()).items.find(({ address }) => address === reader.address);
    await company.admin.companies.updateUser({ ...user, roles });
  }
  await giveRoles(['payrollAdmin']);
  expect((await reader.employees.list()).total).toBe(2);
  return { company, reader, colleagueId, giveRoles };
}

test('a read by someone who was admitted before runs once, in a transaction that cannot write', async () => {
  const { reader } = await knownReader();
  const query = vi.spyOn(pg.Client.prototype, 'query');
  expect((await reader.employees.list()).total).toBe(2);
  const starts = query.mock.calls.map(([sent]) => sent.text).filter((text) => /^(begin|start)/.test(text));
  expect(starts).toEqual(['start transaction read only']);
});

test('a role that was taken away is gone on the next read, and one that was given is there', async () => {
  const { reader, colleagueId, giveRoles } = await knownReader();
  await giveRoles([]);
  expect((await reader.employees.list()).items).toMatchObject([{ id: reader.id }]);
  await expectRefusal(reader.employees.get({ id: colleagueId }), 'notFound');
  await expectRefusal(reader.payroll.listRuns(), 'forbidden');
  await giveRoles(['payrollAdmin']);
  expect((await reader.payroll.listRuns()).items).toEqual([]);
});

test.each([
  { read: 'a list', call: (reader) => reader.employees.list() },
  { read: 'wrong input', call: (reader) => reader.employees.list({ limit: -1 }) },
])('a session that has ended is told so when it asks with $read', async ({ call }) => {
  const { reader } = await knownReader();
  await reader.auth.signOut();
  await expectRefusal(call(reader), 'unauthorized');
});

test("the connection that answered a read shows none of that company's rows to its next user", async () => {
  const { reader } = await knownReader();
  const { db } = server.services.database;
  const strayRead = () => db.selectFrom('employees').select('id').execute();
  const seen = await Promise.all(Array.from({ length: 40 }, () => reader.employees.list().then(strayRead)));
  expect(seen.flat()).toEqual([]);
});
