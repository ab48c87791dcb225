import { expect, test } from 'vitest';
import { setUpServer } from '../support';
import { createDevelopingTeam, levelDescriptions } from './support';

const server = setUpServer();

/** Siti has gone from 2 to 3 in safety, and is at 4 in leadership. */
async function withLevels() {
  const team = await createDevelopingTeam(server);
  const record = (competencyId, level) =>
    team.manager.development.recordLevel({ employeeId: team.employee.id, competencyId, level });
  await record(team.safety, 2);
  await record(team.safety, 3);
  await record(team.leadership, 4);
  return { ...team, record };
}

async function levelsOf({ development }, employeeId) {
  const { competencies } = await development.getCompetencies({ employeeId });
  return competencies.map(({ name, actual, history }) => [name, actual, history.map(({ level }) => level)]);
}

test('levels and their history follow a transfer on its day, once, where the sister company has the same scale', async () => {
  const { company, admin, employee, safety, record } = await withLevels();
  const sister = await company.createSister();
  await sister.admin.development.createCompetency({ name: 'KESELAMATAN', levelDescriptions });
  await sister.admin.development.createCompetency({
    name: 'Kepemimpinan',
    levelDescriptions: levelDescriptions.slice(2),
  });
  await admin.movements.transfer({
    employeeId: employee.id,
    toCompanyId: sister.id,
    toPositionId: sister.positionId,
    effectiveDate: '2026-12-01',
  });
  await record(safety, 4);

  server.clock.set('2026-12-01');
  await server.runDailyJobs();
  await server.runDailyJobs();
  const [{ id }] = (await sister.admin.employees.list()).items;
  expect(await levelsOf(sister.admin, id)).toEqual([['KESELAMATAN', 4, [4, 3, 2]]]);
});

test('someone who is rehired comes back with their levels', async () => {
  const { company, admin, employee } = await withLevels();
  const employeeId = employee.id;
  await admin.movements.record({
    employeeId,
    type: 'termination',
    effectiveDate: '2026-11-30',
    leavingReason: 'resignation',
  });
  server.clock.set('2027-03-01');
  const { id } = await admin.movements.rehire({
    employeeId,
    effectiveDate: '2027-03-01',
    toPositionId: company.positionId,
  });
  expect(await levelsOf(admin, id)).toEqual([
    ['Kepemimpinan', 4, [4]],
    ['Keselamatan', 3, [3, 2]],
  ]);
});
