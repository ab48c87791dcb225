import { datesIn } from '@cloud-hr/rules/time';
import { createCompany, download, expect, expectAccessible, fill, openAs, press, test } from './support';

test('when two admins edit one record the second is told, and both edits survive', async ({ page, server }) => {
  const { admin, positionId, unitId } = await createCompany(server);
  await openAs(page, admin, '/organization?tab=positions');
  await press(page, 'Actions for Operator');
  await press(page, 'Edit');
  await fill(page, { Title: 'Operator Mesin' });
  await admin.organization.updatePosition({
    id: positionId,
    revision: 0,
    title: 'Operator',
    grade: 5,
    orgUnitId: unitId,
  });

  await press(page, 'Save');
  await expect(page.getByText('Someone else has just changed this.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Grade' })).toHaveValue('5');
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByRole('cell', { name: 'Operator Mesin', exact: true })).toBeVisible();
  expect(await admin.organization.listPositions()).toMatchObject([{ title: 'Operator Mesin', grade: 5 }]);
});

test("a changed dialog asks before Escape, a reload or the browser's Back loses it", async ({ page, server }) => {
  const { admin } = await createCompany(server);
  await openAs(page, admin, '/loans');
  await press(page, 'Payroll setup');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Edit' }).first().click();
  await fill(page, { 'Pay day': '25' });
  const payDay = page.getByRole('combobox', { name: 'Pay day' });

  await page.keyboard.press('Escape');
  await press(page, 'Go back');
  const warning = page.waitForEvent('dialog').then(async (dialog) => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate(() => location.reload());
  expect(await warning).toBe('beforeunload');

  // `page.goBack` would wait for a navigation that is being held.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  const back = () => browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await back();
  await press(page, 'Go back');
  await expect(payDay).toHaveValue('25');
  await back();
  await press(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Loans' })).toBeVisible();
  expect(await admin.compensation.getSettings()).toMatchObject({ payDay: null });
});

test('a search survives a reload, and the export holds what it found', async ({ page, server }) => {
  const { admin, unitId } = await createCompany(server);
  await admin.organization.createPosition({ title: 'Teknisi', grade: 4, orgUnitId: unitId });
  await openAs(page, admin, '/organization?tab=positions');
  await fill(page, { Search: 'tekn' });
  await expect(page).toHaveURL(/search=tekn/);
  await page.reload();
  await expectAccessible(page);
  await press(page, 'Export');
  const csv = await (await download(page, 'CSV')).text();
  expect(csv).toContain('Teknisi,Produksi,4');
  expect(csv).not.toContain('Operator');
});

test('the keyboard alone goes from a menu through a dialog and its picker, and ends where it began', async ({
  page,
  server,
}) => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ fullName: 'Budi' });
  await hire({ fullName: 'Siti', managerId: employeeId });
  await openAs(page, admin, `/employees/${employeeId}`);
  const focused = page.locator(':focus');
  async function keys(pressed: string[], endsOn: string | RegExp) {
    for (const key of pressed) await page.keyboard.press(key);
    await expect(focused).toHaveAccessibleName(endsOn);
  }

  await expect(page.getByText('Direct reports')).toBeVisible();
  await keys(['Tab', 'Tab'], 'More actions');
  await keys(['Enter'], 'End employment');
  await keys(['ArrowUp'], 'Delete');
  await keys(['Home', 'Enter'], 'Last day');
  await keys(['ControlOrMeta+a', ...'31/11/26', 'Tab', ...'Resig', 'Tab', 'Enter'], 'Search');
  await page.keyboard.type('sit');
  await expect(page.getByRole('radio')).toHaveText([/^Siti/]);
  await keys(['Enter'], /direct report: Siti/);
  await keys(['Tab', 'Enter'], 'Last day');
  await expect(page.getByText('Enter a real date.')).toBeVisible();
  await keys(['ControlOrMeta+a', ...'4/12/26', 'Enter'], 'More actions');
  expect(await admin.employees.get({ id: employeeId })).toMatchObject({ endDate: '2026-12-04' });
});

test('a column that the server does not order by sorts every page, and dates sort by time', async ({
  page,
  server,
}) => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ fullName: 'Siti', joinDate: '2026-01-01' });
  // The list comes newest first, so the earliest trip is past its first fifty rows.
  for (const day of datesIn({ from: '2026-07-31', to: '2026-09-20' }))
    await admin.trips.request({ employeeId, from: day, to: day, destination: 'Medan', purpose: 'Audit' });
  await openAs(page, admin, '/approvals?tab=all');
  const firstRow = page.getByRole('row').nth(1);
  await press(page, 'Dates');
  await expect(firstRow).toContainText('31 Jul');
  await page.reload();
  await expect(firstRow).toContainText('31 Jul');
  await press(page, 'Dates');
  await expect(firstRow).toContainText('20 Sep');
});
