import { lock, lockRun } from '../apps/server/test/payroll/support';
import { createCompany, expect, expectAccessible, fill, openAs, press, setClocks, test } from './support';

test('acceptance 8: an approved hour of overtime is paid at base / 173', async ({ page, server }) => {
  const { admin, hireUser } = await createCompany(server);
  const manager = await hireUser();
  const employee = await hireUser({ fullName: 'Siti Rahayu', baseSalary: 5_173_000, managerId: manager.id });
  const { id } = await employee.overtime.request({
    date: '2026-11-02',
    start: '17:00',
    end: '18:00',
    reason: 'Pesanan',
  });
  await manager.requests.act({ ids: [id], action: 'approve' });

  await openAs(page, admin, '/payroll');
  await press(page, 'New run');
  await press(page, 'Start and calculate');
  await page.getByRole('row', { name: /Siti Rahayu/ }).click();
  await press(page, /Overtime.*Rp44\.853/);
  await expect(page.getByText(/1\.5 × Rp5\.173\.000 \/ 173/)).toBeVisible();

  await press(page, 'Enter an amount');
  await fill(page, { Component: 'bonus', Amount: '400000', 'Note on the payslip': 'Target tercapai' });
  await press(page, 'Save');
  await press(page, /Bonus.*Rp400\.000/);
  await expect(page.getByText(/Target tercapai/)).toBeVisible();
});

test('acceptance 9: the grid saves what is typed and pasted, until the run is locked', async ({ page, server }) => {
  const { admin, hire } = await createCompany(server);
  for (const [number, fullName] of [
    ['01', 'Ani'],
    ['02', 'Budi'],
    ['03', 'Citra'],
  ])
    await hire({ number, fullName });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, admin, '/payroll');
  await press(page, 'New run');
  await press(page, 'Manual');
  await press(page, 'Start and enter amounts');

  const cell = (name: string) => page.getByRole('textbox', { name });
  await cell('Overtime, Ani').click();
  await page.keyboard.type('150000\n250.000\nbanyak');
  await page.keyboard.press('Tab');
  await expect(page.getByText('Not an amount: 1 cell')).toBeVisible();
  await page.evaluate(() => navigator.clipboard.writeText('3\tCitra\tRp900.000\r\n1\tAni\t700,000\r\n'));
  await page.keyboard.press('ControlOrMeta+V');
  for (const key of ['ArrowLeft', 'Delete', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByText('All saved')).toBeVisible();
  await expectAccessible(page);
  const [run] = (await admin.payroll.listRuns()).items;
  const entered = async () => (await admin.payroll.listInputs({ id: run.id })).items.map((row) => row.entered);
  const typed = [{ overtime: 150_000, bonus: 700_000 }, { overtime: 250_000 }, { bonus: 900_000 }];
  expect(await entered()).toEqual(typed);

  await page.route('**/inputs', (route) => route.abort());
  await cell('Bonus, Citra').click();
  await page.keyboard.type('950000\n');
  await expect(page.getByText('1 cell not saved')).toBeVisible();
  await press(page, 'Loans');
  await expect(page.getByRole('heading', { name: 'Loans' })).toBeVisible();
  await page.unroute('**/inputs');
  await page.goBack();
  await expect(cell('Bonus, Citra')).toHaveValue('950.000');
  expect(await entered()).toEqual(typed);
  await press(page, 'Retry');
  await expect(page.getByText('All saved')).toBeVisible();
  typed[2].bonus = 950_000;
  expect(await entered()).toEqual(typed);

  await lock(admin, run);
  await cell('Bonus, Ani').click();
  await page.keyboard.type('5000000\n');
  await expect(page.getByRole('alert').filter({ hasText: 'This run is locked and cannot change.' })).toBeVisible();
  await page.reload();
  await expect(cell('Bonus, Ani')).toHaveValue('700.000');
  await expect(cell('Bonus, Ani')).not.toBeEditable();
  expect(await entered()).toEqual(typed);
});

test('Home leads to THR, whose payslips are stepped through, and the lock names who is left out', async ({
  page,
  server,
}) => {
  await setClocks(page, server, '2026-12-10');
  const { admin, hire } = await createCompany(server);
  for (const fullName of ['Ani', 'Budi']) await hire({ fullName, religion: 'katolik' });
  await hire({ fullName: 'Citra' });
  await lockRun(admin, '2026-11');
  await openAs(page, admin);
  const duties = page.getByRole('link', { name: /days left/ });
  await expect(duties).toHaveText([
    /Close November 2026.*15\sDec\s2026/,
    /THR for Christmas.*2 people.*18\sDec\s2026/,
    /Monthly pay · December 2026.*31\sDec\s2026/,
  ]);

  await press(page, /^THR for Christmas/);
  await press(page, 'Start and calculate');
  await page.getByRole('row', { name: /Ani/ }).click();
  await press(page, 'Next payslip');
  await expect(page.getByRole('heading', { name: 'Budi' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next payslip' })).toBeDisabled();

  await press(page, 'Home');
  await expect(duties).toHaveText([/Close November/, /THR · December 2026.*Calculated/, /Monthly pay/]);
  await press(page, /^THR · December/);
  await press(page, 'Lock');
  await expect(page.getByRole('dialog')).toContainText(/holiday is unknown: Citra.*No bank account \(2\)/s);
  await press(page, 'Lock');
  await expect(page.getByText('The payslips are published')).toBeVisible();
});

test("an invited officer is led to the first run, to a daily worker's wage, and back from a rejected lock", async ({
  page,
  server,
}) => {
  await setClocks(page, server, '2026-11-30');
  const { admin, hire, inviteUser } = await createCompany(server);
  await hire({ fullName: 'Siti Rahayu', mustClock: false });
  await hire({ fullName: 'Joko', payBasis: 'daily', baseSalary: 280_000, taxTreatment: 'nonPermanentDaily' });
  await admin.attendance.start({ from: '2026-11-01' });
  const steps = [{ approverType: 'role', role: 'hrAdmin' }];
  await admin.requests.saveWorkflow({ subject: 'payrollLock', revision: 0, steps });
  const officer = await inviteUser(['payrollAdmin']);

  await openAs(page, officer);
  await press(page, /^Monthly pay · November 2026/);
  await press(page, 'Start and calculate');
  await page.getByRole('row', { name: /Joko/ }).click();
  await expect(page.getByText('so no wage is paid for them')).toBeVisible();
  await press(page, 'Enter an amount');
  await fill(page, { Component: 'baseSalary', Amount: '5040000' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Calculation choices');
  await fill(page, { 'Days worked, for the daily tax, without back pay': '18' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Back');
  await press(page, 'Lock');
  await press(page, 'Send for approval');
  await expect(page.getByText('Sent for approval')).toBeVisible();
  const runPath = new URL(page.url()).pathname;

  await openAs(page, admin, '/approvals');
  await expect(page.getByText('No bank account (2)')).toBeVisible();
  await press(page, 'Reject');
  await fill(page, { Comment: 'Lengkapi rekening' });
  await press(page, 'Reject');
  await expect(page.getByRole('dialog')).toBeHidden();
  await openAs(page, officer, runPath);
  await expect(page.getByText('Ratna Kusuma rejected the lock: "Lengkapi rekening"')).toBeVisible();
});
