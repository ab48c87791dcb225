import {
  createCompany,
  expect,
  expectAccessible,
  fill,
  jpegFile,
  openAs,
  pick,
  press,
  setClocks,
  test,
} from './support';

test('the tree is reorganized by dragging and from the menu, and an earlier chart stays as it was', async ({
  page,
  server,
}) => {
  const { admin, unitId, hire } = await createCompany(server);
  await hire({ fullName: 'Budi Santoso' });
  await admin.organization.createUnit({ name: 'Gudang' });
  await setClocks(page, server, '2026-11-09');
  const row = (name: string) => page.getByText(name, { exact: true });
  await openAs(page, admin, '/organization');

  await row('Gudang').dragTo(row('Produksi'));
  await expect(page.getByText('Move Gudang under Produksi?')).toBeVisible();
  await press(page, 'Move');
  await expect(page.getByRole('button', { name: 'Hide the units under Produksi' })).toBeVisible();
  await row('Produksi').dragTo(row('Gudang'));
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await press(page, 'Actions for Gudang');
  await press(page, 'Rename or change head');
  await fill(page, { 'Unit name': 'Logistik' });
  await pick(page, 'Unit head', 'Budi Santoso');
  await press(page, 'Save');
  await press(page, 'Actions for Produksi');
  await press(page, 'Delete');
  await expect(page.getByText('This unit still has 1 sub-unit.')).toBeVisible();
  expect((await admin.organization.getChart())[0]).toMatchObject({
    name: 'Logistik',
    parentId: unitId,
    head: { fullName: 'Budi Santoso' },
  });

  await press(page, 'Actions for Logistik');
  await press(page, 'Move');
  await pick(page, 'Under', 'Top level');
  await press(page, 'Move');
  await expect(page.getByRole('button', { name: 'Hide the units under Produksi' })).toBeHidden();

  await press(page, 'Chart');
  await fill(page, { 'As of': '2026-11-08' });
  await expect(page.getByRole('button', { name: 'Gudang 0 people No head' })).toBeVisible();
  await expectAccessible(page);
});

test('a rotation is drawn up and assigned, and the employee hears of a change on the roster', async ({
  page,
  server,
}) => {
  const { admin, unitId, hireUser } = await createCompany(server);
  const siti = await hireUser({ fullName: 'Siti' });
  await openAs(page, admin, '/schedules');
  await press(page, 'Create first schedule');
  await press(page, 'Rotating');
  await press(page, 'Add shift');
  await fill(page, {
    'Schedule name': 'Regu A',
    'Days in the rotation': '4',
    'Shift name': 'Malam',
    Start: '23.00',
    End: '07.00',
  });
  await press(page, 'Save');
  await expect(page.getByText('Choose at least one day.')).toBeVisible();
  // The night shift takes days 3 and 4 from the first, and then leaves day 4 free.
  for (const day of ['3', '4', '4']) await press(page, day);
  await press(page, 'Save');

  await press(page, 'Actions for Regu A');
  await press(page, 'Assign');
  for (const scope of ['Employee', 'Unit']) await press(page, scope);
  await fill(page, { Unit: unitId });
  await press(page, 'Save');
  await press(page, 'Roster');
  await press(page, 'Siti, Wednesday, 4 Nov 2026, Malam 23.00–07.00');
  await press(page, 'Siti, Thursday, 5 Nov 2026, Off');
  await press(page, 'Swap');
  await press(page, 'Siti, Thursday, 5 Nov 2026, Malam 23.00–07.00, Changed on the roster');
  await expectAccessible(page);
  await press(page, 'Change 1 day');
  await press(page, 'Other hours');
  await fill(page, { Start: '22.00' });
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await openAs(page, siti);
  await press(page, 'Notifications, 2 unread');
  await press(page, /Malam 22.00–07.00/);
  await expect(page.getByRole('img', { name: 'Wednesday, 4 Nov 2026, Off, Changed on the roster' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('the checklist leads to the company profile, whose edit shows in the audit log', async ({ page, server }) => {
  const { admin } = await createCompany(server);
  await openAs(page, admin);
  await expect(page.getByText('1 of 8 steps done')).toBeVisible();
  await press(page, /Complete the company profile/);
  await fill(page, { Address: 'Jl. Merdeka 1', NPWP: '0012345678901000', "Signer's name": 'Ratna' });
  await press(page, 'Save');

  await press(page, 'Upload a logo');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
  await chooser.setFiles({
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(await (await jpegFile()).arrayBuffer()),
  });
  await expect(page.getByText('logo.jpg')).toBeVisible();
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Change the logo' })).toBeVisible();
  await press(page, 'Home');
  await expect(page.getByText('2 of 8 steps done')).toBeVisible();

  await page.goto(`${server.url}/settings/audit-log`);
  await page.getByRole('row', { name: "Edit the company's profile" }).click();
  await expect(page.getByRole('dialog').getByText('Jl. Merdeka 1')).toBeVisible();
  await expectAccessible(page);
});
