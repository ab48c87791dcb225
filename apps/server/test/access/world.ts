import { createCompany, type TestServer } from '../support';

/** One of each kind of caller. A case's records belong to `employee`, who reports to `manager`. */
export async function createWorld(server: TestServer) {
  const company = await createCompany(server);
  const manager = await company.hireUser();
  const otherManager = await company.hireUser();
  await company.hire({ managerId: otherManager.id });
  const callers = {
    signedOut: server.signedOut.inCompany(company.id),
    employee: await company.hireUser({ managerId: manager.id }),
    colleague: await company.hireUser({ managerId: manager.id }),
    manager,
    otherManager,
    hrAdmin: await company.inviteUser(['hrAdmin']),
    payrollAdmin: await company.inviteUser(['payrollAdmin']),
    leaver: await company.hireUser(),
  };
  await company.admin.movements.record({
    employeeId: callers.leaver.id,
    type: 'termination',
    effectiveDate: '2026-01-31',
    leavingReason: 'resignation',
  });
  return { server, company, ...callers, callers };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export const staff = ['employee', 'colleague', 'manager', 'otherManager'];
export const admins = ['hrAdmin', 'payrollAdmin'];
export const members = [...staff, ...admins];
export const signedIn = [...members, 'leaver'];
export const anyone = [...signedIn, 'signedOut'];
