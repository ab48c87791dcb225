import { addAnnualLeave, approve } from '../../requests/support';
import { pdfFile } from '../../support';
import { admins, members, type World } from '../world';

export default async ({ company, employee, manager }: World) => {
  const { id: leaveTypeId } = await addAnnualLeave(company.admin);
  const ask = (date, details = {}) => employee.leave.request({ leaveTypeId, from: date, to: date, ...details });
  const { id: fileId } = await employee.files.upload({ file: pdfFile() });
  const { id } = await ask('2026-11-09', { attachmentId: fileId });
  const approved = await ask('2026-11-10');
  await approve(manager, approved);
  const draft = await ask('2026-11-11', { asDraft: true });
  const delegateId = (await company.hireUser()).id;
  const delegation = await manager.requests.createDelegation({ delegateId, from: '2026-12-01', to: '2026-12-04' });
  const readers = ['employee', 'manager', ...admins];
  const steps = [{ approverType: 'directManager' }];
  return {
    list: { allowed: members, sees: readers },
    get: { allowed: readers, input: { id } },
    getAttachment: { allowed: readers, input: { id, fileId } },
    inbox: { allowed: members, sees: ['manager'] },
    act: { allowed: ['manager'], input: { ids: [id], action: 'approve' } },
    cancel: { allowed: ['employee', 'hrAdmin'], key: ['requests.manage'], input: { id } },
    reverse: { allowed: ['hrAdmin'], input: { id: approved.id, reason: 'Batal' } },
    deleteDraft: { allowed: ['employee'], input: { id: draft.id } },
    listWorkflows: { allowed: ['hrAdmin'] },
    saveWorkflow: { allowed: ['hrAdmin'], input: { subject: 'leave', steps, revision: 0 } },
    previewWorkflow: { allowed: ['hrAdmin'], input: { employeeId: employee.id, steps } },
    listDelegations: { allowed: members },
    createDelegation: {
      allowed: ['manager', 'hrAdmin'],
      key: ['requests.manage'],
      input: { approverId: manager.id, delegateId, from: '2026-12-14', to: '2026-12-18' },
    },
    redateDelegation: {
      allowed: ['manager', 'hrAdmin'],
      key: ['requests.manage'],
      input: { ...delegation, from: '2026-12-01', to: '2026-12-07' },
    },
    deleteDelegation: { allowed: ['manager', 'hrAdmin'], key: ['requests.manage'], input: delegation },
  };
};
