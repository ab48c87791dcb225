import { PASSWORD } from '../apps/server/dev/accounts';
import { appCode, turnOnTwoStep } from '../apps/server/test/support/two-step';
import { createCompany, expect, expectAccessible, fill, openAs, press, test } from './support';

test('acceptance 12: an API call with a revoked key is unauthorized', async ({ page, server }) => {
  const { admin } = await createCompany(server);
  await openAs(page, admin, '/settings/integrations');
  await press(page, 'Create first API key');
  await fill(page, { Label: 'ERP' });
  await press(page, /^Read employees/);
  await press(page, 'Create API key');
  const key = await page.getByText(/^chr_.{43}$/).textContent();
  await expectAccessible(page);
  await press(page, 'Done');

  const listEmployees = () => fetch(`${server.url}/api/v1/employees`, { headers: { authorization: `Bearer ${key}` } });
  expect((await listEmployees()).status).toBe(200);
  await press(page, 'Actions for ERP');
  await press(page, 'Revoke');
  await expect(page.getByText('This cannot be undone.')).toBeVisible();
  await press(page, 'Revoke');
  await expect(page.getByRole('cell', { name: 'Revoked' })).toBeVisible();
  const refused = await listEmployees();
  expect([refused.status, (await refused.json()).code]).toEqual([401, 'unauthorized']);
  expect(await page.evaluate(() => document.body.innerText + JSON.stringify(localStorage))).not.toContain(key);
});

test('the API reference names the scope of an operation, and loads nothing from elsewhere', async ({
  page,
  server,
}) => {
  const complaints: string[] = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  await page.goto(`${server.url}/api/v1/docs#/employees/employees.create`);
  await expect(page.getByText('A key needs the scope employees.manage.')).toBeVisible();
  expect(complaints).toEqual([]);
});

test('an admin who must have two-step sign-in sets it up, and is asked for it next time', async ({ page, server }) => {
  const company = await createCompany(server);
  await turnOnTwoStep(server, company.admin);
  await company.admin.auth.setSignInPolicy({ adminsNeedTwoStep: true });
  const { address } = await company.inviteUser(['payrollAdmin']);
  await openAs(page, await server.register(address, 'Dimas', 'en'));

  await press(page, 'Set up two-step sign-in');
  const secret = await page.getByText(/^[A-Z2-7]{32}$/).textContent();
  await fill(page, { 'Authenticator code': appCode(server, secret), 'Current password': PASSWORD });
  await expectAccessible(page);
  await press(page, 'Turn on');
  const [recoveryCode] = (await page.getByText(/^\d{5}-\d{5}/).textContent()).split('\n');
  await press(page, 'I have saved them');

  await press(page, /Account and language/);
  await expect(page.getByText('This device')).toBeVisible();
  await press(page, 'Sign out everywhere');
  await expect(page.getByText('this one too')).toBeVisible();
  await press(page, 'Sign out everywhere');

  await fill(page, { 'E-mail or mobile number': address, Password: PASSWORD });
  await press(page, 'Sign in');
  await fill(page, { 'Authenticator code': '1234567' });
  await press(page, 'Sign in');
  await expect(page.getByText('The code is wrong or has been used.')).toBeVisible();
  await fill(page, { 'Authenticator code': recoveryCode });
  await press(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Hello, Dimas' })).toBeVisible();
});
