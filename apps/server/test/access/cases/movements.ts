import type { World } from '../world';

export default ({ employee }: World) => ({
  record: {
    allowed: ['hrAdmin'],
    input: { employeeId: employee.id, type: 'salaryChange', effectiveDate: '2026-12-01', newSalary: 11_000_000 },
  },
});
