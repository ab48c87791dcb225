import { lockRun } from '../../payroll/support';
import { staff, type World } from '../world';

export default async ({ server, company: { admin }, employee }: World) => {
  const allowed = ['payrollAdmin'];
  const [employeeId, year] = [employee.id, { year: 2025 }];
  await admin.companies.update({ ...(await admin.companies.get()), npwp: '0099887766554000' });
  await admin.compensation.saveOpening({ employeeId, from: '2025-01', to: '2025-12', salary: 4_000_000 });
  const [id] = (await admin.tax.issue(year)).ids;
  await admin.compensation.saveOpening({ employeeId, from: '2025-12', to: '2025-12', salary: 4_100_000 });
  await lockRun(admin, '2026-10');
  await server.jobs.drain();
  return {
    listDue: { allowed, sees: allowed, input: year },
    issue: { allowed, input: { ...year, employeeId } },
    previewSlip: { allowed, input: { ...year, employeeId } },
    cancelSlip: { allowed, input: { id, reason: 'Salah NIK' } },
    getProgress: { allowed, input: year },
    downloadAll: { allowed, input: year },
    listSlips: { allowed: [...allowed, ...staff, 'leaver'], sees: [...allowed, 'employee'], input: { employeeId } },
    downloadSlip: { allowed: [...allowed, 'employee'], input: { id } },
    setSlipNumber: { allowed, input: { id, number: '2500ABCDE' } },
    checkCoretax: { allowed, input: { period: '2026-10' } },
    downloadCoretax: { allowed, input: { period: '2026-10', form: 'BPMP' } },
  };
};
