import { approve, createTeam } from '../apps/server/test/requests/support';
import { expect, expectAccessible, fill, jpegFile, openAs, phone, pick, press, test } from './support';

test.describe('on a phone', () => {
  test.use(phone);

  test('acceptance 2: three approved days take a balance of twelve to nine', async ({ page, server }) => {
    const { employee, manager } = await createTeam(server);
    await openAs(page, employee);
    await expect(page.getByText('12 days left')).toBeVisible();
    await press(page, 'Request leave');
    await fill(page, { From: '2026-11-12', To: '2026-11-16', Reason: 'Mudik' });
    await expect(page.getByText('Counts as 3 days')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Send request');
    await expect(page.getByText('3 days pending')).toBeVisible();

    await openAs(page, manager, '/approvals');
    await expect(page.getByText('12 days, going to 9 days')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Approve');
    await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
    await expect(page.getByText('Nothing awaits your decision')).toBeVisible();

    await openAs(page, employee, '/leave');
    await expect(page.getByText('9 days left')).toBeVisible();
    await press(page, /^Taken/);
    await expect(page.getByText('Approved by Budi Santoso')).toBeVisible();
  });

  test('acceptance 3: with two days left three are refused, and the form can be kept as a draft', async ({
    page,
    server,
  }) => {
    const { employee, leaveOnly } = await createTeam(server);
    await leaveOnly(2);
    await openAs(page, employee, '/requests');
    await press(page, 'Request leave');
    await fill(page, { From: '2026-11-09', To: '2026-11-11' });
    await press(page, 'Send request');
    await expect(page.getByRole('alert')).toHaveText('Over the 2026 quota: 3 days requested, with 2 left.');
    expect((await employee.requests.list()).total).toBe(0);

    await press(page, 'Save as draft');
    await press(page, /^Annual leave · 3 days/);
    await press(page, 'Continue draft');
    await fill(page, { To: '2026-11-10' });
    await press(page, 'Send request');
    await expect(page.getByText('Waiting for Budi Santoso')).toBeVisible();
  });

  test('a manager orders overtime for the whole crew, which leaves out the manager', async ({ page, server }) => {
    const { company, employee, manager } = await createTeam(server);
    await company.hireUser({ managerId: manager.id });
    await openAs(page, manager, '/approvals?tab=all');
    await press(page, 'Order overtime');
    await press(page, /^Crew/);
    await press(page, 'All 2 shown');
    await expectAccessible(page);
    await press(page, 'Done (2 chosen)');
    await fill(page, { Start: '17', End: '19', Reason: 'Stok opname' });
    await press(page, 'Send order');
    await expect(page.getByText('Overtime order sent')).toBeVisible();
    expect((await manager.requests.list()).total).toBe(2);

    await openAs(page, employee);
    await press(page, /An overtime order from Budi Santoso/);
    await press(page, 'Accept');
    await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
    await expect(page.getByText('Approved', { exact: true })).toBeVisible();
  });

  test('a trip is settled against a photographed receipt', async ({ page, server }) => {
    const { employee, manager } = await createTeam(server);
    await openAs(page, employee, '/requests');
    await press(page, 'Request a trip');
    await fill(page, { Destination: 'Bandung', From: '2026-11-02', Purpose: 'Pameran', Advance: '500.000' });
    await press(page, 'Send request');
    await expect(page.getByText('Request sent')).toBeVisible();
    await approve(manager, (await manager.requests.inbox()).items[0]);

    await page.reload();
    await press(page, 'Settle the trip');
    await fill(page, { 'Spent on': 'Kereta', Amount: '320.000' });
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
    await chooser.setFiles({
      name: 'tiket.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await jpegFile()).arrayBuffer()),
    });
    await expect(page.getByText('tiket.jpg')).toBeVisible();
    await press(page, 'Send request');
    await expect(page.getByRole('dialog')).toBeHidden();

    await openAs(page, manager, '/approvals');
    await expect(page.getByText(/Deducted from salary\s*Rp180\.000/)).toBeVisible();
    await press(page, 'tiket.jpg');
    await expect(page.getByRole('dialog').locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
  });
});

test('HR adds a step, previews who would approve, and then approves two requests at once', async ({ page, server }) => {
  const { admin, manager, askLeave } = await createTeam(server);
  await openAs(page, admin, '/settings/workflows');
  await page.getByRole('button', { name: /^Leave/ }).click();
  await press(page, 'Add step');
  await fill(page, { 'Step 2': 'HR Admin' });
  await press(page, 'Move step 2 up');
  await pick(page, 'Preview for', 'Siti Rahayu');
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([/Ratna Kusuma/, /Budi Santoso/]);
  await expectAccessible(page);
  await press(page, 'Save');
  await expect(page.getByText('HR Admin → Direct manager')).toBeVisible();

  for (const date of ['2026-11-09', '2026-11-16']) await askLeave(date);
  await press(page, 'Approvals');
  await press(page, 'Select all (2)');
  await press(page, 'Approve 2 requests');
  await page.getByRole('dialog').getByRole('button', { name: 'Approve 2 requests' }).click();
  await expect(page.getByText('Nothing awaits your decision')).toBeVisible();
  expect((await manager.requests.inbox()).total).toBe(2);
});
