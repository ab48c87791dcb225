import { expect, test } from 'vitest';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, setUpServer, TODAY } from '../support';
import { createKeyHolder } from '../support/keys';

const server = setUpServer({ environment: { API_CALLS_PER_MINUTE: '5' } });

test('a key works until it is revoked, and its last use is shown', async () => {
  const { admin } = await createCompany(server);
  const erp = await createKeyHolder(admin, ['employees.read']);
  expect(await admin.integrations.listKeys()).toMatchObject([{ status: 'active', lastUsedAt: null }]);
  await expect(erp.employees.list()).resolves.toMatchObject({ total: 0 });
  await admin.integrations.revokeKey({ id: erp.keyId });
  await expectRefusal(erp.employees.list(), 'unauthorized');
  expect(await admin.integrations.listKeys()).toMatchObject([{ status: 'revoked', lastUsedAt: server.clock.now() }]);
});

test("a key works to the end of its last day in the company's zone", async () => {
  const { admin } = await createCompany(server);
  await expectRefusal(
    createKeyHolder(admin, ['employees.read'], { expiresOn: '2026-11-01' }),
    'integrations.expiryPassed',
  );
  const erp = await createKeyHolder(admin, ['employees.read'], { expiresOn: '2026-11-10' });
  server.clock.set('2026-11-10', '23:59');
  await erp.employees.list();
  server.clock.set('2026-11-11', '00:00');
  await expectRefusal(erp.employees.list(), 'unauthorized');
  expect(await admin.integrations.listKeys()).toMatchObject([{ status: 'expired', expiresOn: '2026-11-10' }]);
});

test('an HR Admin who is no Payroll Admin cannot give a payroll scope', async () => {
  const hrAdmin = await (await createCompany(server)).inviteUser(['hrAdmin']);
  await expectRefusal(createKeyHolder(hrAdmin, ['pay.read', 'payroll.read']), 'integrations.scopeNotHeld', {
    scopes: ['payroll.read'],
  });
  await createKeyHolder(hrAdmin, ['pay.read']);
});

test('a key loses what its creator loses', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const creator = await company.inviteUser(['hrAdmin', 'payrollAdmin']);
  const erp = await createKeyHolder(creator, ['employees.read', 'payroll.read']);
  const [{ id }] = (await admin.companies.listUsers({ search: creator.address })).items;
  await erp.loans.list();

  await admin.companies.updateUser({ id, revision: 0, roles: ['hrAdmin'] });
  await expectRefusal(erp.loans.list(), 'forbidden', { scope: 'payroll.read' });
  await erp.employees.list();
  expect(await admin.integrations.listKeys()).toMatchObject([{ status: 'active', lapsedScopes: ['payroll.read'] }]);

  await admin.companies.removeUser({ id });
  await expectRefusal(erp.employees.list(), 'unauthorized');
  expect(await admin.integrations.listKeys()).toMatchObject([{ status: 'suspended' }]);
});

test("what a key does is audited under its label, and it is nobody's account", async () => {
  const company = await createCompany(server);
  const erp = await createKeyHolder(company.admin, ['employees.manage']);
  const { id: employeeId } = await erp.employees.create(company.newEmployee());
  expect((await company.admin.audit.list({ employeeId })).items).toMatchObject([{ actorName: 'ERP (API)' }]);
  await expectRefusal(erp.auth.me(), 'unauthorized');
});

test('calls over the limit are told how long to wait, and other keys go on', async () => {
  const { admin } = await createCompany(server);
  const [busy, quiet] = [
    await createKeyHolder(admin, ['employees.read']),
    await createKeyHolder(admin, ['employees.read']),
  ];
  const call = () =>
    fetch(`${server.url}/api/v1/employees`, { headers: { authorization: `Bearer ${busy.connection.token}` } });
  const replies = await Promise.all(Array.from({ length: 8 }, call));
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused.map(({ headers }) => headers.get('retry-after'))).toEqual(['60', '60', '60']);
  await quiet.employees.list();
  server.clock.set(TODAY, '09:01');
  expect((await call()).headers.get('ratelimit-remaining')).toBe('4');
});

test('the database holds no key as it was given, not even as a reply kept for a repeat', async () => {
  const { admin, id } = await createCompany(server);
  const create = async () => {
    const reply = await fetch(`${server.url}/api/v1/api-keys`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${admin.connection.token}`,
        'x-company-id': id,
        'content-type': 'application/json',
        'idempotency-key': 'one',
      },
      body: JSON.stringify({ label: 'ERP', scopes: ['employees.read'] }),
    });
    return (await reply.json()).key;
  };
  const key = await create();
  expect(await create()).toBe(key);
  const rows = await inCompany(server.services, id, async ({ db }) => [
    ...(await db.selectFrom('apiKeys').selectAll().execute()),
    ...(await db.selectFrom('idempotentCalls').selectAll().execute()),
  ]);
  expect(rows).toHaveLength(2);
  expect(rows.flatMap(Object.values).join() + JSON.stringify(await admin.audit.list())).not.toContain(key.slice(4));
});
