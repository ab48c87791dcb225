import { codeIn, PASSWORD } from '../apps/server/dev/accounts';
import { createCompany, expect, expectAccessible, fill, newAddress, openAs, pick, press, test } from './support';

test('a new user registers and creates a company, whose minimum wage is filled in', async ({ page, server }) => {
  const address = newAddress();
  await page.goto(server.url);
  await expectAccessible(page);
  await press(page, 'New company? Create an account');
  await fill(page, { 'E-mail': address });
  await press(page, 'Send code');
  await expect(page.getByText('A code is on its way')).toBeVisible();
  const [mail] = await server.messagesTo(address);
  await fill(page, { '6-digit code': codeIn(mail.text), 'Your name': 'Ratna', Password: PASSWORD });
  await press(page, 'Create account');

  await press(page, 'Create first company');
  await fill(page, { 'Company name': 'PT Baru', NPWP: '01.234', 'JKK risk class': 'veryLow' });
  await pick(page, 'Region of the head office', 'Aceh');
  await expect(page.getByLabel("This year's minimum wage")).toHaveValue('3.932.552');
  await press(page, 'Create company');
  await expect(page.getByText('An NPWP has 15 or 16 digits.')).toBeVisible();
  await expectAccessible(page);
  await fill(page, { NPWP: '01.234.567.8-901.000' });
  await press(page, 'Create company');
  await expect(page.getByRole('heading', { name: 'Hello, Ratna' })).toBeVisible();
});

test('signing in with the server away says so, keeps the form, and then leads on to the link', async ({
  page,
  server,
}) => {
  const { address } = await (await createCompany(server)).admin.auth.me();
  await page.goto(`${server.url}/account`);
  await fill(page, { 'E-mail or mobile number': address, Password: PASSWORD });
  await page.route('**/api/**', (route) => route.abort());
  await press(page, 'Sign in');
  await expect(page.getByText('Cannot sign in, retry.')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
});

test('saved reads show while the server is away, and go on signing out', async ({ page, server }) => {
  const { admin } = await createCompany(server);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await openAs(page, admin, '/organization?tab=positions');
  await expect.poll(stored).toContain('Operator');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline. Showing saved data.')).toBeVisible();
  await expect(page.getByRole('cell', { name: 'Operator', exact: true })).toBeVisible();

  await page.unrouteAll();
  await press(page, /Account and language/);
  await press(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(stored).not.toContain('Operator');
});
