import { createCompany } from '../support/company';
import type { TestServer } from '../support/server';

export const levelDescriptions = ['Dasar', 'Dibantu', 'Mandiri', 'Mahir', 'Ahli'];

/** Operators need safety at 3. Supervisors need it at 4, and leadership at 3. One program builds safety. */
export async function setUpDevelopment({ admin, unitId, positionId }) {
  const { development } = admin;
  const safety = (await development.createCompetency({ name: 'Keselamatan', levelDescriptions })).id;
  const leadership = (await development.createCompetency({ name: 'Kepemimpinan', levelDescriptions })).id;
  const supervisorId = (await admin.organization.createPosition({ title: 'Supervisor', grade: 5, orgUnitId: unitId }))
    .id;
  await development.setPositionTargets({ positionId, targets: [{ competencyId: safety, target: 3 }] });
  await development.setPositionTargets({
    positionId: supervisorId,
    targets: [
      { competencyId: safety, target: 4 },
      { competencyId: leadership, target: 3 },
    ],
  });
  await development.createProgram({
    name: 'K3 Dasar',
    onOffer: true,
    competencyIds: [safety],
    activities: [
      { title: 'Kelas', dueDate: '2026-11-20' },
      { title: 'Praktik', dueAfterDays: 30 },
    ],
  });
  const [program] = await development.listPrograms();
  return { safety, leadership, supervisorId, program };
}

export async function createTeam(server: TestServer) {
  const company = await createCompany(server);
  const manager = await company.hireUser({ fullName: 'Budi Santoso' });
  const employee = await company.hireUser({ fullName: 'Siti Rahayu', managerId: manager.id });
  return { company, admin: company.admin, manager, employee };
}

export async function createDevelopingTeam(server: TestServer) {
  const team = await createTeam(server);
  return { ...team, ...(await setUpDevelopment(team.company)) };
}
