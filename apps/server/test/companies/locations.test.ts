import { expect, test } from 'vitest';
import { race } from '../requests/support';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

const aceh = { name: 'Banda Aceh', regionCode: '11', timeZone: 'WIB' };

async function withBranch(place = aceh) {
  const company = await createCompany(server);
  const { id: locationId } = await company.admin.companies.createLocation(place);
  const branch = async () => (await company.admin.companies.listMinimumWages())[1];
  return { ...company, locationId, branch };
}

test("an entered minimum wage lies over the region's shipped one until the year ends", async () => {
  const { admin, locationId, branch } = await withBranch();
  const in2026 = async () => (await branch()).wages.filter(({ from }) => from.startsWith('2026'));
  await admin.companies.setMinimumWage({ locationId, from: '2026-07-01', amount: 4_100_000 });
  expect(await in2026()).toMatchObject([
    { from: '2026-07-01', to: '2026-12-31', amount: 4_100_000, origin: 'company' },
    { from: '2026-01-01', to: '2026-06-30', amount: 3_932_552, origin: 'shipped' },
  ]);

  await admin.companies.deleteMinimumWage({ locationId, from: '2026-07-01' });
  expect(await in2026()).toMatchObject([{ from: '2026-01-01', to: '2026-12-31', amount: 3_932_552 }]);
  await expectRefusal(admin.companies.deleteMinimumWage({ locationId, from: '2026-01-01' }), 'notFound');
});

test("next year's figure is asked for in December, can be carried on, and then gives way to the real one", async () => {
  const { admin, locationId, branch } = await withBranch();
  await admin.companies.setMinimumWage({ locationId, from: '2034-01-01', amount: 6_000_000 });
  server.clock.set('2034-11-30');
  expect((await branch()).missingOn).toBeNull();
  server.clock.set('2034-12-01');
  expect((await branch()).missingOn).toBe('2035-01-01');

  const carry = () => admin.companies.carryMinimumWage({ locationId, from: '2035-01-01' });
  await Promise.all([carry(), carry()]);
  expect((await branch()).missingOn).toBeNull();
  expect((await branch()).wages[0]).toMatchObject({ to: '2035-12-31', amount: 6_000_000, origin: 'provisional' });

  await admin.companies.setMinimumWage({ locationId, from: '2035-01-01', amount: 6_400_000 });
  await carry();
  expect((await branch()).wages[0]).toMatchObject({ amount: 6_400_000, origin: 'company' });
  await expectRefusal(admin.companies.carryMinimumWage({ locationId, from: '2010-01-01' }), 'companies.nothingToCarry');
});

test("a province's lower figure does not stand in for the UMK that a company entered the year before", async () => {
  const { branch } = await withBranch({ ...aceh, minimumWage: 4_500_000 });
  const onProvinceFigure = await withBranch({ ...aceh, minimumWage: 3_932_552 });
  server.clock.set('2027-01-04');
  expect((await branch()).missingOn).toBe('2027-01-04');
  expect((await onProvinceFigure.branch()).missingOn).toBeNull();
});

test("the company's date follows the head office's zone", async () => {
  const { admin } = await createCompany(server);
  const [headOffice] = await admin.companies.listLocations();
  await expectRefusal(admin.companies.updateLocation({ ...headOffice, regionCode: '00' }), 'companies.unknownRegion');
  await admin.companies.updateLocation({ ...headOffice, regionCode: '91', timeZone: 'WIT' });
  expect((await admin.auth.me()).memberships[0].timeZone).toBe('WIT');
});

test('only a branch where nobody has worked can be deleted', async () => {
  const { admin, locationId, hire } = await withBranch();
  const unused = await admin.companies.createLocation({ ...aceh, name: 'Sabang' });
  await expectRefusal(admin.companies.createLocation({ ...aceh, name: 'SABANG' }), 'companies.locationNameTaken');
  await hire({ locationId });
  const [headOffice] = await admin.companies.listLocations();
  await expectRefusal(admin.companies.deleteLocation({ id: headOffice.id }), 'companies.headOfficeStays');
  await expectRefusal(admin.companies.deleteLocation({ id: locationId }), 'inUse');
  await admin.companies.deleteLocation(unused);
});

test("of two admins who enter a location's minimum wage, the second is told", async () => {
  const { admin, locationId, branch } = await withBranch();
  const set = ({ revision }, amount) =>
    admin.companies.setMinimumWage({ locationId, from: '2027-01-01', amount, revision });
  const seen = await branch();
  expect(await race(set(seen, 4_200_000), set(seen, 4_300_000))).toEqual(['editedElsewhere', 'ok']);
  await set(await branch(), 4_400_000);
  expect((await branch()).wages[0]).toMatchObject({ amount: 4_400_000 });
});
