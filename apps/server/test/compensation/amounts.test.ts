import { expect, test } from 'vitest';
import { readRecurringAmounts } from '#modules/compensation';
import { inCompany } from '#pipeline';
import { createCompany, expectRefusal, problemsOf, setUpServer } from '../support';

const server = setUpServer();

const allowance = { name: 'Tunjangan jabatan', kind: 'earning', source: 'fixed' };

async function setUp() {
  const company = await createCompany(server);
  const { compensation } = company.admin;
  const employeeId = await company.hire();
  const { id: componentId } = await compensation.createComponent(allowance);
  const set = (amounts) => compensation.setAmounts({ componentId, employeeIds: [employeeId], ...amounts });
  async function spans() {
    const year = { from: '2026-01-01', to: '2026-12-31' };
    const amounts = await inCompany(server.services, company.id, (scope) => readRecurringAmounts(scope, year));
    return (amounts.get(employeeId) ?? []).map(({ from, to, amount }) => [from, to, amount]);
  }
  return { company, compensation, employeeId, componentId, set, spans };
}

test('a component takes the usual treatment for its kind, and refuses one that cannot be', async () => {
  const { compensation } = await setUp();
  await compensation.createComponent({ name: 'Uang makan', kind: 'earning', source: 'attendance' });
  await compensation.createComponent({ name: 'Koperasi', kind: 'deduction', source: 'fixed' });
  expect(await compensation.listComponents()).toMatchObject([
    { name: 'Tunjangan jabatan', wageClass: 'fixedAllowance', taxable: true, taxLine: 'otherAllowances' },
    { name: 'Uang makan', wageClass: 'variableAllowance', taxable: true },
    { name: 'Koperasi', wageClass: 'nonWage', taxable: false, taxLine: null },
  ]);
  const refused = (details) => problemsOf(compensation.createComponent({ ...allowance, name: 'Lain', ...details }));
  expect(await refused({ source: 'attendance', wageClass: 'fixedAllowance' })).toHaveProperty('wageClass');
  expect(await refused({ taxLine: 'zakat' })).toHaveProperty('taxLine');
  expect(await refused({ name: 'UANG MAKAN' })).toHaveProperty('name');
});

test('the standard set adds only what is missing, however often it is asked for', async () => {
  const { compensation } = await setUp();
  await Promise.all([compensation.addStandardComponents(), compensation.addStandardComponents()]);
  expect(await compensation.listComponents()).toHaveLength(11);
});

test('an amount holds until the next, a backdated one leaves later ones alone, and zero stops it', async () => {
  const { compensation, employeeId, componentId, set, spans } = await setUp();
  await set({ from: '2026-06-01', amount: 700_000 });
  await set({ from: '2026-02-01', amount: 500_000 });
  await set({ from: '2026-10-16', amount: 0 });
  expect(await spans()).toEqual([
    ['2026-02-01', '2026-05-31', 500_000],
    ['2026-06-01', '2026-10-15', 700_000],
  ]);
  await compensation.deleteAmount({ employeeId, componentId, from: '2026-06-01' });
  expect(await spans()).toEqual([['2026-02-01', '2026-10-15', 500_000]]);
});

test('after an amount with an end, the person is back on what they would have had', async () => {
  const { set, spans } = await setUp();
  await set({ from: '2026-01-01', to: '2026-01-31', amount: 100_000 });
  await set({ from: '2026-03-01', amount: 500_000 });
  await set({ from: '2026-06-01', amount: 600_000 });
  await set({ from: '2026-05-01', to: '2026-07-31', amount: 900_000 });
  expect(await spans()).toEqual([
    ['2026-01-01', '2026-01-31', 100_000],
    ['2026-03-01', '2026-04-30', 500_000],
    ['2026-05-01', '2026-07-31', 900_000],
    ['2026-08-01', null, 600_000],
  ]);
});

test('a share of base salary follows a raise', async () => {
  const { company, compensation, employeeId, componentId, set, spans } = await setUp();
  await set({ from: '2026-01-01', rate: 250 });
  await company.admin.movements.record({
    employeeId,
    type: 'salaryChange',
    effectiveDate: '2026-07-01',
    newSalary: 12_345_678,
  });
  expect(await spans()).toEqual([
    ['2026-01-01', '2026-06-30', 250_000],
    ['2026-07-01', null, 308_642],
  ]);
  expect(await compensation.listRecipients({ componentId, sort: 'amount' })).toMatchObject({
    sum: 308_642,
    items: [{ amount: 308_642, current: { from: '2026-01-01', rate: 250 }, next: null }],
  });
});

test('a unit takes in the units below it, and leaves out leavers and non-employees', async () => {
  const { company, set } = await setUp();
  const { organization, movements } = company.admin;
  const positionIn = async (name, parentId) => {
    const unit = await organization.createUnit({ name, parentId });
    return (await organization.createPosition({ title: 'Staf', grade: 1, orgUnitId: unit.id })).id;
  };
  const positionId = await positionIn('Lini 1', company.unitId);
  await company.hire({ positionId });
  await company.hire({ positionId: await positionIn('Gudang', null) });
  await company.hire({ workerType: 'nonEmployee' });
  await movements.record({
    employeeId: await company.hire(),
    type: 'termination',
    effectiveDate: '2026-09-30',
    leavingReason: 'resignation',
  });

  const bulk = { from: '2026-11-01', amount: 300_000 };
  expect(await set({ ...bulk, audience: 'position', positionId })).toEqual({ people: 1 });
  expect(await set({ ...bulk, audience: 'unit', orgUnitId: company.unitId })).toEqual({ people: 2 });
  expect(await set({ ...bulk, audience: 'recipients' })).toEqual({ people: 2 });
  expect(await set({ ...bulk, audience: 'everyone' })).toEqual({ people: 3 });
});

test('a component is archived only once nobody has it, and then takes no amounts', async () => {
  const { compensation, componentId: id, set } = await setUp();
  await set({ from: '2026-01-01', amount: 500_000 });
  await expectRefusal(compensation.archiveComponent({ id, archived: true }), 'compensation.stillPaid', {
    recipients: 1,
  });
  await expectRefusal(
    compensation.updateComponent({ ...allowance, id, revision: 0, kind: 'deduction' }),
    'compensation.natureFixed',
  );
  await set({ from: '2026-11-01', amount: 0 });
  await compensation.archiveComponent({ id, archived: true });
  await expectRefusal(set({ from: '2026-12-01', amount: 500_000 }), 'compensation.notRecurring');
});
