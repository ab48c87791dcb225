import { expect, test } from 'vitest';
import { createCompany, setUpServer } from '../support';

const server = setUpServer();

const namesIn = async (page) => (await page).items.map(({ fullName }) => fullName);

test('any past day shows who held what, reporting to whom, at what pay', async () => {
  const { admin, hire, unitId } = await createCompany(server);
  const foreman = await admin.organization.createPosition({ title: 'Mandor', grade: 4, orgUnitId: unitId });
  const budi = await hire({ fullName: 'Budi' });
  const ratna = await hire({ fullName: 'Ratna', joinDate: '2025-03-01' });
  const siti = await hire({ fullName: 'Siti', managerId: budi, baseSalary: 6_000_000 });
  await admin.movements.record({
    employeeId: siti,
    type: 'promotion',
    effectiveDate: '2025-07-01',
    toPositionId: foreman.id,
    toManagerId: ratna,
    newSalary: 8_000_000,
  });
  await admin.movements.record({
    employeeId: budi,
    type: 'termination',
    effectiveDate: '2025-06-30',
    leavingReason: 'retirement',
  });
  const on = async (asOf) => (await admin.employees.list({ asOf, status: 'active' })).items;

  expect(await on('2025-02-28')).toMatchObject([{ fullName: 'Budi' }, { fullName: 'Siti' }]);
  expect(await on('2025-06-30')).toMatchObject([
    { fullName: 'Budi' },
    { fullName: 'Ratna' },
    { positionTitle: 'Operator', managerName: 'Budi', baseSalary: 6_000_000 },
  ]);
  expect(await on('2025-07-01')).toMatchObject([
    { fullName: 'Ratna' },
    { positionTitle: 'Mandor', managerName: 'Ratna', baseSalary: 8_000_000 },
  ]);
  expect(await namesIn(admin.employees.list({ managerId: budi, asOf: '2025-01-01' }))).toEqual(['Siti']);
  expect(await namesIn(admin.employees.list({ managerId: budi }))).toEqual([]);
  expect(await namesIn(admin.employees.list({ status: 'inactive' }))).toEqual(['Budi']);
});

test('filters combine, a unit includes those under it, and pages keep their total', async () => {
  const { admin, hire, unitId } = await createCompany(server);
  const line = await admin.organization.createUnit({ name: 'Lini 1', parentId: unitId });
  const { id: positionId } = await admin.organization.createPosition({
    title: 'Pengemas',
    grade: 1,
    orgUnitId: line.id,
  });
  await hire({ fullName: 'Agus Salim', number: 'KRY-0099' });
  await hire({ fullName: 'Sutrisno', positionId, workerType: 'contract' });
  await hire({ fullName: 'Wulan Salim', positionId });

  expect(await admin.employees.list({ orgUnitId: unitId, limit: 2 })).toMatchObject({ total: 3, nextOffset: 2 });
  expect(await namesIn(admin.employees.list({ orgUnitId: line.id, order: 'desc' }))).toEqual([
    'Wulan Salim',
    'Sutrisno',
  ]);
  expect(await namesIn(admin.employees.list({ positionId, workerType: 'contract' }))).toEqual(['Sutrisno']);
  expect(await namesIn(admin.employees.list({ search: 'SALIM 0099' }))).toEqual(['Agus Salim']);
  expect(await namesIn(admin.employees.list({ search: '%' }))).toEqual([]);
  expect(await admin.employees.suggestNumber()).toEqual({ number: 'KRY-0100' });
});

test('"changed since" finds a movement on the day that it takes effect', async () => {
  const { admin, hire } = await createCompany(server);
  const [siti, budi] = [await hire({ fullName: 'Siti' }), await hire({ fullName: 'Budi' }), await hire()];
  await admin.movements.record({ employeeId: siti, type: 'salaryChange', effectiveDate: '2026-12-01', newSalary: 1 });
  await admin.movements.record({
    employeeId: budi,
    type: 'termination',
    effectiveDate: '2026-11-30',
    leavingReason: 'resignation',
  });
  const changedSince = '2026-11-20T00:00:00Z';

  server.clock.set('2026-11-30');
  expect(await namesIn(admin.employees.list({ changedSince }))).toEqual([]);
  server.clock.set('2026-12-01');
  expect(await namesIn(admin.employees.list({ changedSince }))).toEqual(['Budi', 'Siti']);
});
