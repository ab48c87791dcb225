import { calculateRun, slipOf } from '../apps/server/test/payroll/support';
import { createCompany, expect, expectAccessible, fill, openAs, pick, press, setClocks, test } from './support';

test('Home asks for the JP cap ahead of time, and a legal table is changed from a date', async ({ page, server }) => {
  await setClocks(page, server, '2027-01-08');
  const { admin } = await createCompany(server);
  await openAs(page, admin);
  await press(page, 'Carry the last one on');
  await expect(page.getByText('From 1 Mar 2027 the old figure is carried on.')).toBeVisible();
  await press(page, 'Enter the new figure');
  await fill(page, { Source: 'Surat BPJS B/1/2027', Value: '11.600.000' });
  await press(page, 'Save');
  await expect(page.getByText('Rp11.600.000')).toBeVisible();
  await expect(page.getByText('Provisional')).toBeHidden();

  await page.goto(`${server.url}/settings/legal-tables/pasal17`);
  await press(page, 'Change from a date');
  await fill(page, { Source: 'UU 1/2027', 'Up to, line 2': '50.000.000', 'Rate, line 1': '4,35' });
  await press(page, 'Save');
  await expect(page.getByText('Must be more than the line above.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Actions for line 2');
  await press(page, 'Delete');
  await press(page, 'Save');
  await expect(page.getByText('Set by the company')).toBeVisible();
  expect((await admin.law.getTable({ table: 'pasal17' })).rows.at(-1).value.slice(0, 2)).toEqual([
    { upTo: 60_000_000, rate: 435 },
    { upTo: 500_000_000, rate: 2500 },
  ]);
});

test('an allowance set for everyone and a loan both reach the payslip', async ({ page, server }) => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ fullName: 'Siti Rahayu' });
  await openAs(page, admin, '/payroll-setup');
  await press(page, 'Use the Indonesian standard set');
  await press(page, 'Actions for Tunjangan jabatan');
  await press(page, 'Amounts by person');
  await press(page, 'Set for many people');
  await fill(page, { 'For whom': 'everyone', 'Amount a month': '750.000' });
  await press(page, 'Save');
  await expect(page.getByText('Saved for 1 person')).toBeVisible();

  await press(page, 'Loans');
  await press(page, 'Create first loan');
  await pick(page, 'Employee', 'Siti Rahayu');
  await fill(page, { Purpose: 'School fees', 'Amount lent': '1.200.000', 'Monthly instalment': '500.000' });
  await expect(page.getByText('3 instalments. The last is Rp200.000, from the pay for January 2027.')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('cell', { name: 'School fees' })).toBeVisible();
  await expectAccessible(page);
  const { amounts } = await slipOf(admin, await calculateRun(admin, '2026-11'), employeeId);
  expect(amounts).toMatchObject({ 'Tunjangan jabatan': 750_000, 'Loan instalment': 500_000 });
});
