import { addAnnualLeave } from '../../requests/support';
import { admins, members, type World } from '../world';

export default async ({ company, employee }: World) => {
  const { id: leaveTypeId } = await addAnnualLeave(company.admin);
  const type = { name: 'Cuti ujian', quota: { kind: 'none' } };
  const unused = await company.admin.leave.createType({ ...type, name: 'Cuti pindah rumah' });
  const { id } = await employee.leave.request({ leaveTypeId, from: '2026-11-09', to: '2026-11-10' });
  const employeeId = employee.id;
  const readers = ['employee', 'manager', ...admins];
  const asking = {
    allowed: ['employee', 'hrAdmin'],
    key: ['requests.manage'],
    input: { employeeId, leaveTypeId, from: '2026-11-16', to: '2026-11-16' },
  };
  return {
    listTypes: { allowed: members },
    createType: { allowed: ['hrAdmin'], input: type },
    addStandardTypes: { allowed: ['hrAdmin'] },
    updateType: { allowed: ['hrAdmin'], input: { ...type, ...unused, revision: 0 } },
    deleteType: { allowed: ['hrAdmin'], input: unused },
    preview: asking,
    request: asking,
    get: { allowed: readers, input: { id } },
    balances: { allowed: readers, input: { employeeId } },
    listBalances: { allowed: members, sees: readers, input: { leaveTypeId, year: 2026 } },
    adjust: {
      allowed: ['hrAdmin'],
      input: { employeeId, leaveTypeId, year: 2026, days: 1, reason: 'Ganti hari libur' },
    },
    teamCalendar: { allowed: members, input: { period: '2026-11' } },
    listAway: { allowed: members, sees: readers, input: { from: '2026-11-01', to: '2026-11-30' } },
  };
};
