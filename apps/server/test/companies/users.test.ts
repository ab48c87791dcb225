import { expect, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

const ownRow = async (admin) => (await admin.companies.listUsers()).items.find(({ isCaller }) => isCaller);
const rowOf = async (admin, { address }) => (await admin.companies.listUsers({ search: address })).items[0];

test('a role that is given or taken holds from the next request, and the user is told', async () => {
  const { admin, hireUser } = await createCompany(server);
  const siti = await hireUser();
  await expectRefusal(siti.companies.get(), 'forbidden');

  await admin.companies.updateUser({ ...(await rowOf(admin, siti)), roles: ['hrAdmin'] });
  expect((await siti.companies.get()).name).toBe('PT Maju Jaya');
  expect((await siti.notifications.list()).items[0].body.en).toBe('Ratna Kusuma changed your roles to: HR Admin.');
  expect((await admin.companies.listUsers({ role: 'hrAdmin' })).total).toBe(2);

  await admin.companies.updateUser({ ...(await rowOf(admin, siti)), roles: [] });
  await expectRefusal(siti.companies.get(), 'forbidden');
});

test('a removed user loses the company at once, and their employment stays', async () => {
  const { admin, hireUser } = await createCompany(server);
  const siti = await hireUser();
  await admin.companies.removeUser({ id: (await rowOf(admin, siti)).id });
  await expectRefusal(siti.organization.listUnits(), 'forbidden');
  expect((await admin.employees.list()).total).toBe(1);
});

test('a user who is no employee must keep a role', async () => {
  const { admin, inviteUser } = await createCompany(server);
  const consultant = await rowOf(admin, await inviteUser(['payrollAdmin']));
  await expectRefusal(admin.companies.updateUser({ ...consultant, roles: [] }), 'companies.needsRole');
  await admin.companies.updateUser({ ...consultant, roles: ['manager'] });
  await expectRefusal(admin.companies.updateUser({ ...consultant, roles: ['hrAdmin'] }), 'editedElsewhere');
});

test('the last HR Admin can be neither demoted nor removed until there is another', async () => {
  const { admin, inviteUser } = await createCompany(server);
  const own = await ownRow(admin);
  await expectRefusal(admin.companies.updateUser({ ...own, roles: ['payrollAdmin'] }), 'companies.lastHrAdmin');
  await expectRefusal(admin.companies.removeUser({ id: own.id }), 'companies.lastHrAdmin');
  await inviteUser(['hrAdmin']);
  await admin.companies.removeUser({ id: own.id });
});

test('an HR Admin whose last day is set does not count as the one who remains', async () => {
  const { admin, hireUser } = await createCompany(server);
  const leaving = await hireUser();
  await admin.companies.updateUser({ ...(await rowOf(admin, leaving)), roles: ['hrAdmin'] });
  await admin.movements.record({
    employeeId: leaving.id,
    type: 'termination',
    effectiveDate: '2026-12-31',
    leavingReason: 'resignation',
  });
  await expectRefusal(admin.companies.removeUser({ id: (await ownRow(admin)).id }), 'companies.lastHrAdmin');
});

test('when four HR Admins step down at the same moment, exactly one stays', async () => {
  const { admin, inviteUser } = await createCompany(server);
  const admins = [admin, await inviteUser(['hrAdmin']), await inviteUser(['hrAdmin']), await inviteUser(['hrAdmin'])];
  const rows = await Promise.all(admins.map(ownRow));
  const outcomes = await Promise.allSettled(admins.map((each, n) => each.companies.removeUser({ id: rows[n].id })));
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['companies.lastHrAdmin']);
});
