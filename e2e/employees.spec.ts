import {
  createCompany,
  expect,
  expectAccessible,
  fill,
  jpegFile,
  newAddress,
  openAs,
  phone,
  pick,
  press,
  setClocks,
  test,
} from './support';

test('acceptance 1: a fresh account creates a company, a unit and an employee, who appears in the list', async ({
  page,
  server,
}) => {
  await openAs(page, await server.register(newAddress(), 'Ratna Kusuma', 'en'));
  await press(page, 'Create first company');
  await fill(page, { 'Company name': 'PT Maju Jaya', 'JKK risk class': 'veryLow' });
  await pick(page, 'Region of the head office', 'Aceh');
  await press(page, 'Create company');

  await press(page, 'Employees');
  await press(page, 'Create first employee');
  await fill(page, { 'Full name': 'Sutrisno', NIK: '3171 9925 0390 0001', 'Date of birth': '1990-03-26' });
  await expect(page.getByText('The date of birth differs from the one in the NIK.')).toBeVisible();
  await press(page, 'Create first position');
  await fill(page, { 'Unit name': 'Produksi' });
  await press(page, 'Save');
  await fill(page, { Title: 'Operator' });
  await press(page, 'Save');
  await expect(page.getByRole('button', { name: 'Position: Operator' })).toBeVisible();
  await fill(page, { 'Base salary': '6.300.000', 'PTKP status': 'K1' });
  await expectAccessible(page);
  await press(page, 'Save');

  await expect(page.getByRole('row', { name: /Sutrisno.*0001 · Operator.*Produksi.*Rp6\.300\.000/ })).toBeVisible();
  await expectAccessible(page);
});

test('HR reorganizes the tree, promotes someone from next month and transfers someone to a sister company', async ({
  page,
  server,
}) => {
  const company = await createCompany(server);
  const sister = await company.createSister();
  const { admin, unitId } = company;
  const operations = await admin.organization.createUnit({ name: 'Operasional' });
  await admin.organization.createPosition({ title: 'Mandor', grade: 4, orgUnitId: unitId });
  await sister.admin.organization.createPosition({ title: 'Kasir', grade: 2, orgUnitId: sister.unitId });
  await company.hire({ fullName: 'Siti Rahayu' });
  await company.hire({ fullName: 'Wulandari' });

  await openAs(page, admin, '/organization');
  await press(page, 'Actions for Produksi');
  await press(page, 'Move');
  await pick(page, 'Under', 'Operasional');
  await press(page, 'Move');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Employees');
  await fill(page, { Unit: operations.id });

  await page.getByText('Siti Rahayu').click();
  await press(page, 'Record movement');
  await pick(page, 'New position', 'Mandor');
  await fill(page, { 'New base salary': '12.000.000' });
  await expectAccessible(page);
  await press(page, 'Record');
  await expect(page.getByRole('listitem').first()).toContainText(
    /Promotion.*1\sDec\s2026 · Upcoming.*Rp12\.000\.000.*Was Rp10\.000\.000/,
  );

  await press(page, 'Back');
  await expect(page.getByRole('row', { name: /Siti Rahayu.*Operator.*Rp10\.000\.000/ })).toBeVisible();
  await page.getByText('Wulandari').click();
  await expect(page.getByRole('heading', { name: 'Wulandari' })).toBeVisible();
  await press(page, 'More actions');
  await press(page, 'Transfer to sister company');
  await pick(page, 'Position', 'Kasir');
  await press(page, 'Record');
  await expect(page.getByText('Transfer to PT Adik Usaha')).toBeVisible();
  await expectAccessible(page);

  await setClocks(page, server, '2026-12-01');
  await openAs(page, sister.admin, '/employees');
  await expect(page.getByRole('row', { name: /Wulandari.*Kasir.*Active/ })).toBeVisible();
  await openAs(page, admin, '/employees');
  await expect(page.getByRole('row', { name: /Siti Rahayu.*Mandor.*Rp12\.000\.000/ })).toBeVisible();
  await expect(page.getByText('Wulandari')).toBeHidden();

  await press(page, 'More filters');
  await fill(page, { 'View as of': '30/6/2026' });
  await press(page, 'Show');
  await expect(page.getByRole('row', { name: /Siti Rahayu.*Operator.*Rp10\.000\.000/ })).toBeVisible();
  await expect(page.getByText('Wulandari')).toBeVisible();
});

test('ending an employment in the past asks first, and the leaver can be rehired', async ({ page, server }) => {
  const { admin, hire } = await createCompany(server);
  await openAs(page, admin, `/employees/${await hire({ fullName: 'Sutrisno' })}`);
  await press(page, 'More actions');
  await press(page, 'End employment');
  await fill(page, { 'Last day': '2026-09-30', 'Reason for leaving': 'resignation' });
  await press(page, 'Record');
  await expect(page.getByText('End the employment of Sutrisno?')).toBeVisible();
  await press(page, 'End employment');

  await press(page, 'Rehire');
  await pick(page, 'Position', 'Operator');
  await press(page, 'Save');
  await expect(page.getByRole('link', { name: '1 Jan 2024 – 30 Sep 2026' })).toBeVisible();
});

test('a term that runs out is made permanent from its reminder, which then goes', async ({ page, server }) => {
  const { admin, hire } = await createCompany(server);
  await hire({ fullName: 'Sutrisno', workerType: 'contract', joinDate: '2026-01-05', contractEnd: '2026-11-20' });
  await openAs(page, admin, '/employees/reminders');
  await page.getByText('Sutrisno').click();
  await press(page, 'Make permanent');
  await press(page, 'Record');
  await expect(page.getByRole('listitem').first()).toContainText(/Made permanent.*21\sNov\s2026/);
  expect((await admin.employees.listReminders()).items).toEqual([]);

  await press(page, 'Actions for Made permanent');
  await press(page, 'Withdraw');
  await expectAccessible(page);
  await press(page, 'Withdraw');
  await press(page, 'Job');
  await expect(page.getByRole('button', { name: 'End with the term' })).toBeVisible();
});

test.describe('on a phone', () => {
  test.use(phone);

  test('an employee keeps their contact details and files a document; their manager gets neither tab', async ({
    page,
    server,
  }) => {
    const company = await createCompany(server);
    const manager = await company.hireUser();
    const siti = await company.hireUser({ managerId: manager.id });

    await openAs(page, siti, '/profile');
    await press(page, 'Edit contact details');
    await fill(page, { 'Mobile number': '0812 3456 7890' });
    await press(page, 'Save');
    await expect(page.getByText('+6281234567890')).toBeVisible();

    await press(page, 'Documents');
    await press(page, 'Upload first document');
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Choose a file')]);
    await chooser.setFiles({
      name: 'sim.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(await (await jpegFile()).arrayBuffer()),
    });
    await expect(page.getByText('sim.jpg')).toBeVisible();
    await fill(page, { 'Kind of document': 'drivingLicence', 'Expires on': '2026-11-12' });
    await press(page, 'Save');
    await press(page, /Driving licence.*10 days left/);
    await expect(page.getByRole('dialog').getByRole('img', { name: 'Driving licence' })).toBeAttached();
    await expectAccessible(page);

    await openAs(page, manager, `/employees/${siti.id}?tab=pay`);
    await expect(page.getByRole('main').getByRole('tab')).toHaveText(['Job', 'History']);
  });
});
