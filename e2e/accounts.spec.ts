import { PASSWORD } from '../apps/server/dev/accounts';
import { createCompany, expect, fill, openAs, press, test } from './support';

test('signing in with the server away says so, keeps the form, and then leads on to the link', async ({
  page,
  server,
}) => {
  const { admin, createSister } = await createCompany(server);
  await createSister();
  const { address } = await admin.auth.me();
  await page.goto(`${server.url}/schedules?tab=holidays`);
  await fill(page, { 'E-mail or mobile number': address, Password: PASSWORD });
  await page.route('**/api/**', (route) => route.abort());
  await press(page, 'Sign in');
  await expect(page.getByText('Cannot sign in, retry.')).toBeVisible();
  await page.unrouteAll();
  await press(page, 'Retry');
  await press(page, /PT Adik Usaha/);
  await expect(page.getByRole('tab', { name: 'Holidays', selected: true })).toBeVisible();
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
