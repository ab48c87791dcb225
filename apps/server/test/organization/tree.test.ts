import { expect, test } from 'vitest';
import { morning, sixDayWeek } from '../calendar/schedules';
import { createCompany, expectRefusal, setUpServer } from '../support';

const server = setUpServer();

async function withWarehouse() {
  const company = await createCompany(server);
  const { organization } = company.admin;
  const { id: warehouseId } = await organization.createUnit({ name: 'Gudang', parentId: company.unitId });
  const { id: storemanId } = await organization.createPosition({
    title: 'Staf Gudang',
    grade: 2,
    orgUnitId: warehouseId,
  });
  return {
    ...company,
    organization,
    warehouseId,
    storemanId,
    edit: async (id, changes) =>
      organization.updateUnit({ ...(await organization.listUnits()).find((unit) => unit.id === id), ...changes }),
    move: (employeeId, toPositionId, effectiveDate) =>
      company.admin.movements.record({ employeeId, type: 'mutation', toPositionId, effectiveDate }),
  };
}

test('a unit moves anywhere but under itself', async () => {
  const { organization, unitId, warehouseId, edit } = await withWarehouse();
  const dock = await organization.createUnit({ name: 'Dermaga', parentId: warehouseId });
  await expectRefusal(edit(unitId, { parentId: unitId }), 'organization.underItself');
  await expectRefusal(edit(unitId, { parentId: dock.id }), 'organization.underItself');
  await edit(warehouseId, { parentId: null });
  await edit(unitId, { parentId: dock.id });
  await expectRefusal(organization.createUnit({ name: 'gudang' }), 'organization.unitNameTaken');
});

test('two units moved under each other at the same moment make no loop', async () => {
  const { organization, warehouseId, edit } = await withWarehouse();
  await edit(warehouseId, { parentId: null });
  const [a, b] = await organization.listUnits();
  const outcomes = await Promise.allSettled([
    organization.updateUnit({ ...a, parentId: b.id }),
    organization.updateUnit({ ...b, parentId: a.id }),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['organization.underItself']);
});

test('a unit with sub-units or employees, even future ones, cannot be deleted', async () => {
  const { organization, unitId, warehouseId, storemanId, hire } = await withWarehouse();
  await expectRefusal(organization.deleteUnit({ id: unitId }), 'organization.unitHasUnits', { units: 1 });
  await hire({ positionId: storemanId, joinDate: '2026-12-01' });
  await expectRefusal(organization.deleteUnit({ id: warehouseId }), 'organization.unitHasEmployees', { employees: 1 });
  await expectRefusal(organization.deletePosition({ id: storemanId }), 'organization.positionHeld', { employees: 1 });
});

test('an emptied unit is deleted with its positions, takes nobody new, and stays in earlier charts', async () => {
  const { organization, warehouseId, storemanId, positionId, unitId, hire, move } = await withWarehouse();
  await move(await hire({ positionId: storemanId }), positionId, '2026-10-01');
  await organization.deleteUnit({ id: warehouseId });

  expect(await organization.getChart()).toMatchObject([{ name: 'Produksi', headcount: 1 }]);
  expect(await organization.listPositions()).toMatchObject([{ title: 'Operator', headcount: 1 }]);
  expect(await organization.getChart({ date: '2026-09-30' })).toMatchObject([
    { name: 'Gudang', headcount: 1 },
    { name: 'Produksi', headcount: 0, totalHeadcount: 1 },
  ]);
  await expectRefusal(hire({ positionId: storemanId }), 'organization.positionDeleted');
  await expectRefusal(organization.createUnit({ name: 'Rak', parentId: warehouseId }), 'notFound');
  await organization.createUnit({ name: 'Gudang', parentId: unitId });
});

test("a hire and the deletion of that hire's unit never both succeed", async () => {
  const { organization, warehouseId, storemanId, positionId, hire, move } = await withWarehouse();
  await move(await hire({ positionId: storemanId }), positionId, '2026-10-01');
  const outcomes = await Promise.allSettled([
    hire({ positionId: storemanId }),
    organization.deleteUnit({ id: warehouseId }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test("the chart of an earlier day has that day's names, parents, heads and reporting lines", async () => {
  const { organization, unitId, warehouseId, storemanId, positionId, hire, edit, move } = await withWarehouse();
  const budi = await hire({ fullName: 'Budi', positionId: storemanId });
  const siti = await hire({ fullName: 'Siti', positionId: storemanId, managerId: budi });
  await edit(warehouseId, { headEmployeeId: budi });
  server.clock.set('2026-12-01');
  await edit(warehouseId, { name: 'Logistk', parentId: null, headEmployeeId: siti });
  await edit(warehouseId, { name: 'Logistik' });
  await move(budi, positionId, '2026-12-01');

  expect((await organization.getChart({ date: '2026-11-30' }))[0]).toMatchObject({
    name: 'Gudang',
    parentId: unitId,
    head: { fullName: 'Budi' },
    headcount: 2,
  });
  expect((await organization.getChart())[0]).toMatchObject({
    name: 'Logistik',
    parentId: null,
    head: { fullName: 'Siti' },
    headcount: 1,
  });
  expect((await organization.listUnitMembers({ id: warehouseId, date: '2026-11-30' })).items).toEqual([
    { id: budi, fullName: 'Budi', positionTitle: 'Staf Gudang', managerName: null },
    { id: siti, fullName: 'Siti', positionTitle: 'Staf Gudang', managerName: 'Budi' },
  ]);
});

test("an employee sees today's chart, but not the moves that another day would reveal", async () => {
  const { unitId, hireUser } = await withWarehouse();
  const { organization } = await hireUser();
  expect(await organization.getChart()).toHaveLength(2);
  await expectRefusal(organization.getChart({ date: '2027-01-01' }), 'forbidden');
  await expectRefusal(organization.listUnitMembers({ id: unitId, date: '2025-01-01' }), 'forbidden');
});

test('a head manages the units below, until they are moved away', async () => {
  const { unitId, warehouseId, storemanId, hire, hireUser, edit } = await withWarehouse();
  const [head, storeman] = [await hireUser(), await hire({ positionId: storemanId })];
  const seen = async () => (await head.employees.list()).items.map(({ id }) => id);
  expect(await seen()).not.toContain(storeman);
  await edit(unitId, { headEmployeeId: head.id });
  expect(await seen()).toContain(storeman);
  await edit(warehouseId, { parentId: null });
  expect(await seen()).not.toContain(storeman);
});

test('a leaver cannot be made head, and a unit whose head has left shows none and can still be edited', async () => {
  const { admin, organization, unitId, warehouseId, hire, edit } = await withWarehouse();
  const employeeId = await hire();
  await edit(warehouseId, { headEmployeeId: employeeId });
  await admin.movements.record({
    employeeId,
    type: 'termination',
    effectiveDate: '2026-10-31',
    leavingReason: 'resignation',
  });
  await expectRefusal(edit(unitId, { headEmployeeId: employeeId }), 'organization.headHasLeft');
  await edit(warehouseId, { name: 'Logistik' });
  expect((await organization.getChart())[0]).toMatchObject({ name: 'Logistik', head: null });
});

test('retitling a position and moving it to another unit leaves earlier lists, charts and shifts as they were', async () => {
  const { admin, organization, warehouseId, storemanId, hire, edit } = await withWarehouse();
  await hire({ positionId: storemanId });
  const { id: scheduleId } = await admin.calendar.createSchedule(sixDayWeek);
  await admin.calendar.assignSchedule({ scheduleId, orgUnitId: warehouseId, from: '2026-01-01' });
  server.clock.set('2026-11-09');
  const { id: orgUnitId } = await organization.createUnit({ name: 'Keuangan' });
  await organization.updatePosition({ id: storemanId, revision: 0, title: 'Staf Stok', grade: 3, orgUnitId });
  await edit(warehouseId, { name: 'Logistik' });

  const listed = async (filters) => (await admin.employees.list(filters)).items;
  expect(await listed({ orgUnitId })).toMatchObject([{ positionTitle: 'Staf Stok', orgUnitName: 'Keuangan' }]);
  expect(await listed({ orgUnitId: warehouseId, asOf: '2026-11-08' })).toMatchObject([
    { positionTitle: 'Staf Gudang', grade: 2, orgUnitName: 'Gudang' },
  ]);
  expect(await organization.getChart({ date: '2026-11-08' })).toMatchObject([
    { name: 'Gudang', headcount: 1 },
    { name: 'Produksi' },
  ]);
  const [{ days }] = (await admin.calendar.listRoster({ from: '2026-11-07', to: '2026-11-14' })).items;
  const saturdays = [days.at(0), days.at(-1)];
  expect(saturdays).toMatchObject([{ shift: morning }, { shift: null }]);
});
