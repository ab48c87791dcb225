import { admins, type World } from '../world';

export default async ({ company, employee }: World) => {
  const { compensation } = company.admin;
  const allowed = ['payrollAdmin'];
  const details = { name: 'Tunjangan jabatan', kind: 'earning', source: 'fixed' };
  const component = await compensation.createComponent(details);
  const unused = await compensation.createComponent({ ...details, name: 'Tunjangan lama' });
  const dated = { componentId: component.id, from: '2026-01-01' };
  const amounts = { ...dated, employeeIds: [employee.id], amount: 500_000 };
  await compensation.setAmounts(amounts);
  const opening = { employeeId: employee.id, from: '2026-01', to: '2026-01', salary: 10_000_000, tax: 200_000 };
  await compensation.saveOpening(opening);
  const joiner = { employeeId: await company.hire({ joinDate: '2026-07-01' }), year: 2026 };
  const earlier = { ...joiner, name: 'PT Lama', months: 6, net: 50_000_000, tax: 500_000 };
  await compensation.saveEarlierEmployer(earlier);
  return {
    listComponents: { allowed: admins },
    createComponent: { allowed, input: { ...details, name: 'Uang makan' } },
    updateComponent: { allowed, input: { ...details, ...component, revision: 0 } },
    archiveComponent: { allowed, input: { ...unused, archived: true } },
    addStandardComponents: { allowed },
    listRecipients: { allowed: admins, sees: admins, input: { componentId: component.id } },
    listAmounts: { allowed: [...admins, 'employee'], input: { employeeId: employee.id } },
    setAmounts: { allowed: admins, input: amounts },
    deleteAmount: { allowed: admins, input: { ...dated, employeeId: employee.id } },
    getSettings: { allowed },
    saveSettings: { allowed, input: await compensation.getSettings() },
    listOpenings: { allowed, sees: allowed, input: { year: 2026 } },
    getOpening: { allowed, input: { employeeId: employee.id, year: 2026 } },
    saveOpening: { allowed, input: opening },
    deleteOpening: { allowed, input: { employeeId: employee.id, period: '2026-01' } },
    saveEarlierEmployer: { allowed, input: earlier },
    deleteEarlierEmployer: { allowed, input: joiner },
  };
};
