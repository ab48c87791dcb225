import { setUpDevelopment } from '../apps/server/test/development/support';
import { lockRun, slipOf } from '../apps/server/test/payroll/support';
import { createCompany, expect, expectAccessible, fill, openAs, phone, pick, press, setClocks, test } from './support';

test.use(phone);

test('an acting assignment leads through mentoring and assessment to a promotion and its payslip', async ({
  page,
  server,
}) => {
  test.slow();
  const company = await createCompany(server);
  const { admin } = company;
  const manager = await company.hireUser({ fullName: 'Budi Santoso' });
  const employee = await company.hireUser({ fullName: 'Siti Rahayu', managerId: manager.id, baseSalary: 8_400_000 });
  await setUpDevelopment(company);

  await test.step('HR starts the assignment', async () => {
    await openAs(page, admin, '/team-development?tab=assessments');
    await press(page, 'Start an acting assignment');
    await pick(page, 'Employee', 'Siti Rahayu');
    await pick(page, 'Acting position', 'Supervisor');
    await pick(page, 'Mentor', 'Budi Santoso');
    await pick(page, 'Assessor', 'Budi Santoso');
    await fill(page, {
      'First day': '2026-11-02',
      'Last day': '2026-11-30',
      'Monthly acting allowance': '2100000',
      'Base salary if promoted': '10500000',
    });
    await press(page, 'Save');
    await expect(page.getByText('Acting Supervisor')).toBeVisible();
  });

  await test.step('the mentor records a session, and the mentee ticks its action item', async () => {
    await openAs(page, manager, '/development?tab=mentoring');
    await press(page, /^Siti Rahayu/);
    await press(page, 'Record a session');
    await press(page, 'Add an action item');
    await fill(page, { Notes: 'Pembagian tugas regu', 'Action item 1': 'Pimpin briefing' });
    await press(page, 'Save');
    await expect(page.getByRole('checkbox', { name: 'Pimpin briefing' })).toBeVisible();

    await openAs(page, employee);
    await press(page, /Pimpin briefing/);
    await page.getByRole('checkbox', { name: 'Pimpin briefing' }).click();
    await expect(page.getByText('1 of 1')).toBeVisible();
  });

  await test.step('the assessor passes her early', async () => {
    await setClocks(page, server, '2026-11-16');
    await openAs(page, manager);
    await press(page, /Assess Siti Rahayu/);
    for (const name of ['Kepemimpinan', 'Keselamatan'])
      await page.getByRole('radiogroup', { name }).getByRole('radio', { name: 'Level 4' }).click();
    await expectAccessible(page);
    await press(page, 'Give the decision');
    await press(page, /^Pass/);
    await fill(page, { 'Promotion takes effect on': '2026-11-18' });
    await press(page, 'Pass and propose the promotion');
    await expect(page.getByText('A promotion was drafted.')).toBeVisible();
  });

  await test.step('HR approves the drafted promotion', async () => {
    await openAs(page, admin, '/team-development?tab=assessments');
    await press(page, /^Siti Rahayu/);
    await press(page, 'Open the promotion');
    await press(page, 'Review draft');
    await press(page, 'Record');
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  // Of November's 21 working days, 12 are acted at Rp400.000 plus Rp100.000, and 9 are promoted at Rp500.000.
  await setClocks(page, server, '2026-11-30');
  const slip = await slipOf(admin, await lockRun(admin, '2026-11'), employee.id);
  expect(slip.amounts).toMatchObject({ 'Base salary': 9_300_000, 'Acting allowance': 1_200_000 });
  await openAs(page, employee, `/payslips/${slip.id}`);
  for (const shown of ['Acting allowance', 'Rp1.200.000', 'Rp9.300.000'])
    await expect(page.getByText(shown).first()).toBeVisible();
});
