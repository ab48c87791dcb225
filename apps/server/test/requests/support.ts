import { createCompany, type TestServer } from '../support';

/** A company with 12 days of annual leave, a manager and one employee who reports to them. */
export async function createTeam(server: TestServer, quota = {}) {
  const company = await createCompany(server);
  const { admin } = company;
  const manager = await company.hireUser({ fullName: 'Budi Santoso' });
  const employee = await company.hireUser({ fullName: 'Siti Rahayu', managerId: manager.id });
  const { id: leaveTypeId } = await addAnnualLeave(admin, quota);
  return {
    company,
    admin,
    manager,
    employee,
    leaveTypeId,
    askLeave: (from, to = from, details = {}, asker = employee) =>
      asker.leave.request({ leaveTypeId, from, to, ...details }),
    balance: async (year = 2026, employeeId = employee.id) => (await admin.leave.balances({ employeeId, year }))[0],
    /** Takes the balance from 12 down to this. */
    leaveOnly: (days, year = 2026) =>
      admin.leave.adjust({
        employeeId: employee.id,
        leaveTypeId,
        year,
        days: days - 12,
        reason: 'Diambil sebelum pindah sistem',
      }),
    async setWorkflow(subject, ...steps) {
      const { revision } = (await admin.requests.listWorkflows()).find((workflow) => workflow.subject === subject);
      await admin.requests.saveWorkflow({ subject, revision, steps: steps.map(stepOf) });
    },
    async appointHead(headEmployeeId) {
      const unit = (await admin.organization.listUnits()).find(({ id }) => id === company.unitId);
      await admin.organization.updateUnit({ ...unit, headEmployeeId });
    },
    terminate: (employeeId, effectiveDate) =>
      admin.movements.record({ employeeId, type: 'termination', effectiveDate, leavingReason: 'resignation' }),
  };
}

export const stepOf = (name) =>
  name.endsWith('Admin') ? { approverType: 'role', role: name } : { approverType: name };

export const addAnnualLeave = (admin, quota = {}) =>
  admin.leave.createType({ name: 'Annual leave', isAnnual: true, quota: { kind: 'yearly', days: 12, ...quota } });

/** The id of each statutory type, by its code. */
export async function addStandardTypes(admin) {
  await admin.leave.addStandardTypes();
  return Object.fromEntries((await admin.leave.listTypes()).map(({ standardCode, id }) => [standardCode, id]));
}

export const approve = (user, { id }, comment?) => user.requests.act({ ids: [id], action: 'approve', comment });
export const reject = (user, { id }, comment?) => user.requests.act({ ids: [id], action: 'reject', comment });
export const inboxOf = async (user) => (await user.requests.inbox()).items.map(({ id }) => id);

/** The refusal codes of calls made at once, with `ok` for each that went through, sorted. */
export async function race(...calls: Promise<unknown>[]) {
  const outcomes = await Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error) => error.code,
      ),
    ),
  );
  return outcomes.sort();
}
