import { createCompany, expect, openAs, test, whenLoaded } from './support';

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
