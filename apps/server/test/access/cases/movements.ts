import { admins, type World } from '../world';

const hr = ['hrAdmin'];

export default async ({ company, employee, leaver, hrAdmin }: World) => {
  const { admin, positionId } = company;
  const effectiveDate = '2026-12-01';
  const raise = { employeeId: employee.id, type: 'salaryChange', effectiveDate, newSalary: 11_000_000 } as const;
  const coming = await admin.movements.record({ ...raise, effectiveDate: '2026-11-15', newSalary: 10_500_000 });
  const draft = await admin.movements.saveDraft(raise);
  const sister = await company.createSister();
  await sister.admin.companies.inviteUser({ address: hrAdmin.address, name: 'Admin Grup', roles: ['hrAdmin'] });
  await admin.requests.saveWorkflow({ subject: 'movement', steps: [{ approverType: 'directManager' }], revision: 0 });
  const { requestId } = await admin.movements.record(raise);

  return {
    list: { allowed: ['employee', 'manager', ...admins], input: { employeeId: employee.id } },
    record: { allowed: hr, input: raise },
    withdraw: { allowed: hr, input: { id: coming.id } },
    transfer: {
      allowed: hr,
      key: false,
      input: { employeeId: employee.id, effectiveDate, toCompanyId: sister.id, toPositionId: sister.positionId },
    },
    rehire: { allowed: hr, input: { employeeId: leaver.id, effectiveDate, toPositionId: positionId } },
    saveDraft: { allowed: hr, input: { ...raise, toPositionId: positionId } },
    deleteDraft: { allowed: hr, input: draft },
    getProposal: { allowed: ['manager', ...admins], key: ['pay.read'], input: { requestId } },
  };
};
