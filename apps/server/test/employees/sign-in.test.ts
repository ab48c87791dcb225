import { expect, test } from 'vitest';
import { createCompany, expectRefusal, newAddress, setUpServer } from '../support';

const server = setUpServer();

test('someone with one name and no e-mail signs in with a code by SMS', async () => {
  const company = await createCompany(server);
  const id = await company.hire({ fullName: 'Sutrisno', phone: '0813 5555 0001' });
  const sutrisno = (await server.signIn('+6281355550001')).inCompany(company.id);
  expect(await sutrisno.employees.get({ id })).toMatchObject({ fullName: 'Sutrisno', email: null });
});

test('inviting everyone skips those who have no address or share one, and says why', async () => {
  const { admin, hire } = await createCompany(server);
  const [own, shared] = [newAddress(), newAddress()];
  const id = await hire({ fullName: 'A', email: own, invite: false });
  await hire({ fullName: 'B', email: shared, invite: false });
  await hire({ fullName: 'C', email: shared, invite: false });
  await hire({ fullName: 'D' });

  const { items, ready } = await admin.employees.listUninvited();
  expect([ready, items.map(({ obstacle }) => obstacle)]).toEqual([
    1,
    [null, 'addressTaken', 'addressTaken', 'noAddress'],
  ]);
  expect(await admin.employees.invite()).toEqual({ invited: 1, skipped: 3 });
  expect(await admin.employees.invite()).toEqual({ invited: 0, skipped: 3 });
  expect(await admin.employees.invite({ employeeIds: [id] })).toEqual({ invited: 1, skipped: 0 });
  expect(await server.messagesTo(own)).toHaveLength(2);
  expect(await server.messagesTo(shared)).toEqual([]);
});

test('correcting a mistyped address shuts its owner out at once, and lets the employee in', async () => {
  const company = await createCompany(server);
  const [stranger, colleague, address] = [await company.hireUser(), await company.hireUser(), newAddress()];
  const { id } = stranger;

  await expectRefusal(
    company.admin.employees.setSignInAddress({ id, address: colleague.address }),
    'companies.addressTaken',
  );
  await company.admin.employees.setSignInAddress({ id, address });
  await expectRefusal(stranger.employees.get({ id }), 'forbidden');
  const employee = (await server.signIn(address)).inCompany(company.id);
  expect(await employee.employees.get({ id })).toMatchObject({ email: address, details: { signInAddress: address } });
});

test('an admin who typed their own address for an employee keeps their roles, and the employee gets none', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire({ email: (await admin.auth.me()).address });
  const address = newAddress();
  await admin.employees.setSignInAddress({ id, address });

  expect((await admin.auth.me()).memberships).toMatchObject([
    { employeeId: null, roles: expect.arrayContaining(['hrAdmin']) },
  ]);
  expect((await (await server.signIn(address)).auth.me()).memberships).toMatchObject([
    { employeeId: id, roles: ['employee'] },
  ]);
});

async function withFormerAdmin() {
  const company = await createCompany(server);
  const { admin } = company;
  const leaver = await company.hireUser();
  await admin.companies.inviteUser({ address: leaver.address, name: 'Dimas', roles: ['payrollAdmin'] });
  await admin.movements.record({
    employeeId: leaver.id,
    type: 'termination',
    effectiveDate: '2026-10-30',
    leavingReason: 'resignation',
  });
  return { admin, leaver, id: leaver.id };
}

test("moving a former admin's sign-in to a private address does not give the old one its roles back", async () => {
  const { admin, leaver, id } = await withFormerAdmin();
  const address = newAddress();
  await admin.employees.setSignInAddress({ id, address });
  expect((await leaver.auth.me()).memberships).toEqual([]);
  expect((await (await server.signIn(address)).auth.me()).memberships).toMatchObject([{ roles: ['leaver'] }]);
});

test("deleting a former admin's record does not give them their roles back", async () => {
  const { admin, leaver, id } = await withFormerAdmin();
  await admin.employees.delete({ id });
  expect((await leaver.auth.me()).memberships).toEqual([]);
});

test('the last HR Admin cannot lock everyone out by giving a leaver their own address', async () => {
  const { admin, id } = await withFormerAdmin();
  const { address } = await admin.auth.me();
  await expectRefusal(admin.employees.setSignInAddress({ id, address }), 'companies.lastHrAdmin');
});

test("a seasonal worker who is rehired from their first season's record keeps their sign-in", async () => {
  const { admin, hireUser, positionId } = await createCompany(server);
  const worker = await hireUser();
  const end = ({ id }, effectiveDate) =>
    admin.movements.record({ employeeId: id, type: 'termination', effectiveDate, leavingReason: 'resignation' });
  const rehire = (effectiveDate) =>
    admin.movements.rehire({ employeeId: worker.id, effectiveDate, toPositionId: positionId });
  await end(worker, '2024-12-31');
  await end(await rehire('2025-11-01'), '2025-12-31');
  const { id } = await rehire('2026-11-01');
  expect((await worker.auth.me()).memberships).toMatchObject([{ employeeId: id, roles: ['employee'] }]);
});
