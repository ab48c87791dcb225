import { createCompany, expect, fill, openAs, press, test, whenLoaded } from './support';

test("an admin who is no employee opens an employee's pages, and the employee is kept out of payroll", async ({
  page,
  server,
}) => {
  const { admin, hireUser } = await createCompany(server);
  const employee = await hireUser();
  const noAccess = page.getByText('You do not have access to this page');

  for (const path of ['/attendance', '/leave', '/payslips', '/appraisals']) {
    await openAs(page, admin, `${path}?employeeId=${employee.id}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await whenLoaded(page);
    await expect(noAccess).toBeHidden();
  }

  await openAs(page, employee, '/payroll');
  await expect(noAccess).toBeVisible();
});

test('a form whose schemas cannot be fetched is checked by the server, and still saves', async ({ page, server }) => {
  const { admin } = await createCompany(server);
  const refused: string[] = [];
  await page.route('**/schemas-*.js', (route) => {
    refused.push(route.request().url());
    return route.abort();
  });
  await openAs(page, admin, '/settings/announcements');
  await whenLoaded(page);
  expect(refused).toEqual([]);

  await press(page, 'New announcement');
  await fill(page, { Title: 'Town hall' });
  await press(page, 'Save');
  await expect(page.getByText('This is required.')).toBeVisible();
  await fill(page, { Message: 'On Friday at nine.' });
  await press(page, 'Save');
  await expect(page.getByRole('row', { name: 'Town hall' })).toBeVisible();
  expect(refused).not.toEqual([]);
});

test('a schedule waits for its schemas, and Retry saves it once they can be fetched', async ({ page, server }) => {
  const { admin } = await createCompany(server);
  await page.route('**/schemas-*.js', (route) => route.abort());
  await openAs(page, admin, '/schedules?tab=schedules');
  await press(page, 'Add schedule');
  await page.getByRole('dialog').getByRole('textbox').first().fill('Gudang');
  await press(page, 'Save');
  await expect(page.getByText('The server cannot be reached.')).toBeVisible();

  await page.unroute('**/schemas-*.js');
  await press(page, 'Retry');
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await admin.calendar.listSchedules()).toContainEqual(expect.objectContaining({ name: 'Gudang' }));
});

test('a search in a list that was scrolled shows its first match', async ({ page, server }) => {
  const { admin, hire } = await createCompany(server);
  for (let n = 10; n < 50; n++) await hire({ fullName: `Operator ${n}` });
  await openAs(page, admin, '/employees');
  await page.getByText('Operator 10').hover();
  await page.mouse.wheel(0, 3000);
  await expect(page.getByText('Operator 45')).toBeInViewport();
  await fill(page, { Search: 'operator' });
  await expect(page.getByText('Operator 10')).toBeInViewport();
});
