import { calculateRun, enter, lock, lockRun, slipOf } from '../../payroll/support';
import { admins, staff, type World } from '../world';

const allowed = ['payrollAdmin'];

export default async ({ company: { admin }, employee }: World) => {
  const locked = await lockRun(admin, '2026-10');
  const payslip = { id: (await slipOf(admin, locked, employee.id)).id };
  const { id, revision } = await calculateRun(admin, '2026-11');
  const employeeId = employee.id;
  const bonus = await calculateRun(admin, '2026-11', { kind: 'bonus' });
  await enter(admin, bonus, employeeId, 'bonus', 1_000_000);
  await admin.requests.saveWorkflow({
    subject: 'payrollLock',
    revision: 0,
    steps: [{ approverType: 'role', role: 'hrAdmin' }],
  });
  const { requestId } = await lock(admin, bonus);
  return {
    listRuns: { allowed },
    getRun: { allowed, input: { id } },
    createRun: { allowed, input: { period: '2026-11', kind: 'bonus', employeeId } },
    updateRun: { allowed, input: { id, revision, payDate: '2026-11-25' } },
    deleteRun: { allowed, input: { id } },
    calculate: { allowed, input: { id, employeeId } },
    lock: { allowed, input: { id, revision } },
    getLockRequest: { allowed: admins, input: { id: requestId } },
    listThrDeadlines: { allowed },
    listInputColumns: { allowed, input: { id } },
    listInputs: { allowed, input: { id }, sees: allowed },
    setInputs: { allowed, input: { id, inputs: [{ employeeId, componentId: 'bonus', amount: 500_000 }] } },
    setChoices: { allowed, input: { id, employeeId, waiveArrears: true } },
    listRunPayslips: { allowed, input: { id }, sees: allowed },
    listProblems: { allowed, input: { id }, sees: allowed },
    listComponentTotals: { allowed, input: { id } },
    listPayslips: { allowed: [...staff, 'leaver', ...allowed], input: { employeeId }, sees: ['employee', ...allowed] },
    getPayslip: { allowed: ['employee', ...allowed], input: payslip },
    downloadPayslip: { allowed: ['employee', ...allowed], input: payslip },
  };
};
