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
