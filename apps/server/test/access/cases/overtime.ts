import { admins, type World } from '../world';

export default async ({ employee }: World) => {
  const hours = { date: '2026-11-03', start: '17:00', end: '19:00', reason: 'Stok opname' };
  const { id } = await employee.overtime.request({ ...hours, date: '2026-11-05' });
  const asking = {
    allowed: ['employee', 'hrAdmin'],
    key: ['requests.manage'],
    input: { ...hours, employeeId: employee.id },
  };
  const ordering = { allowed: ['manager', 'hrAdmin'], input: { ...hours, employeeIds: [employee.id] } };
  return {
    preview: asking,
    request: asking,
    previewOrder: ordering,
    order: ordering,
    get: { allowed: ['employee', 'manager', ...admins], input: { id } },
  };
};
