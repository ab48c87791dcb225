import { expect, test } from 'vitest';
import { createCompany, setUpServer } from '../support';
import { FACTORY } from './workplace';

const server = setUpServer();

test('a later hire gets what was last assigned to everyone or to their unit, and nothing given to one person', async () => {
  const { admin, hire, unitId } = await createCompany(server);
  const { attendance, organization } = admin;
  const finance = await organization.createUnit({ name: 'Keuangan' });
  const tax = await organization.createUnit({ name: 'Pajak', parentId: finance.id });
  const clerk = await organization.createPosition({ title: 'Staf Pajak', grade: 2, orgUnitId: tax.id });
  const factory = await attendance.createSite(FACTORY);
  const closed = await attendance.createSite({ ...FACTORY, name: 'Pabrik lama' });

  await attendance.assignWorkPlan({ everyone: true, homeWeekdays: [1] });
  await attendance.assignWorkPlan({ orgUnitId: finance.id, homeWeekdays: [5] });
  await attendance.assignWorkPlan({ orgUnitId: unitId, siteIds: [factory.id, closed.id] });
  await attendance.deleteSite(closed);
  await attendance.assignWorkMode({ everyone: true, from: '2026-11-10', to: '2026-11-11', mode: 'WFH' });
  await attendance.assignWorkMode({ orgUnitId: unitId, from: '2026-11-11', to: '2026-11-11', mode: null });
  await attendance.assignWorkPlan({ employeeIds: [await hire({ fullName: 'Agus' })], homeWeekdays: [3] });

  await hire({ fullName: 'Budi' });
  await hire({ fullName: 'Citra', positionId: clerk.id });
  const [tuesday, wednesday] = [{ date: '2026-11-10' }, { date: '2026-11-11' }];
  expect((await attendance.listWorkPlans()).items).toMatchObject([
    { homeWeekdays: [3], sites: [factory], exceptions: [tuesday] },
    { homeWeekdays: [1], sites: [factory], exceptions: [tuesday] },
    { homeWeekdays: [5], sites: [], exceptions: [tuesday, wednesday] },
  ]);
});
