import { approve } from '../../requests/support';
import { admins, members, type World } from '../world';

export default async ({ employee, manager }: World) => {
  const details = { employeeId: employee.id, destination: 'Surabaya', purpose: 'Audit', advance: 1_000_000 };
  const trip = await employee.trips.request({ ...details, from: '2026-10-26', to: '2026-10-27' });
  await approve(manager, trip);
  const costs = {
    employeeId: employee.id,
    description: 'Taksi',
    receipts: [{ date: '2026-10-26', description: 'Taksi', amount: 80_000 }],
  };
  const claim = await employee.trips.claim(costs);
  const readers = ['employee', 'manager', ...admins];
  const asking = { allowed: ['employee', 'hrAdmin'], key: ['requests.manage'] };
  return {
    request: { ...asking, input: { ...details, from: '2026-11-09', to: '2026-11-10' } },
    get: { allowed: readers, input: { id: trip.id } },
    listUnsettled: { allowed: members, sees: readers },
    claim: { ...asking, input: { ...costs, tripId: trip.id } },
    getClaim: { allowed: readers, input: { id: claim.id } },
  };
};
