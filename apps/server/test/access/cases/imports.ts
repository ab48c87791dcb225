import { upload } from '../../imports/support';
import { admins, type World } from '../world';

export default async ({ company, employee, hrAdmin, payrollAdmin }: World) => {
  const sheet = `NIP,Gaji Pokok\n${(await company.admin.employees.get({ id: employee.id })).number},10000000`;
  const [ofHr, ofPayroll] = [await upload(hrAdmin, 'pay', sheet), await upload(payrollAdmin, 'pay', sheet)];
  const own =
    (more = {}) =>
    (caller) => ({ ...(caller === payrollAdmin ? ofPayroll : ofHr), ...more });
  return {
    downloadTemplate: { allowed: admins, input: { kind: 'pay' } },
    upload: { allowed: admins, input: { file: new File([sheet], 'gaji.csv') } },
    preview: { allowed: admins, input: own() },
    downloadReport: { allowed: admins, input: own({ report: 'changes' }) },
    save: { allowed: admins, input: own() },
    getProgress: { allowed: admins, input: own() },
    exportEmployees: { allowed: admins, input: {} },
    compare: { allowed: ['payrollAdmin'], sees: ['payrollAdmin'], input: own({ period: '2026-10' }) },
    // These need both admin roles.
    listArchiveParts: { allowed: [] },
    downloadArchive: { allowed: [], input: {} },
  };
};
