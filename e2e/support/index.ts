import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { fromServerRoot } from '../../apps/server/dev/source-layout';
import { builtWebApp } from '../../apps/server/src/platform/http';
import { startTestServer, TODAY, type TestServer } from '../../apps/server/test/support/server';

export { createCompany, newAddress } from '../../apps/server/test/support/company';
export * from '../../apps/server/test/support/files';
export { expect, TODAY };

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** The built web app on the real server. The browser's date starts where the server's clock stands. */
export const test = base.extend<object, { server: TestServer }>({
  server: [
    async ({}, provide) => {
      const server = await startTestServer({ webApp: builtWebApp(fromServerRoot('../app/dist/web')) });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  async page({ page, server }, provide) {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await setClocks(page, server, TODAY);
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

export async function setClocks(page: Page, server: TestServer, ...moment: Parameters<TestServer['clock']['set']>) {
  server.clock.set(...moment);
  await page.clock.setSystemTime(server.clock.now());
}

/** Opens the app as a user whom the test signed in through the API, in place of whoever was there. */
export async function openAs(page: Page, user, path = '/') {
  const { serverUrl, token, companyId } = user.connection;
  await page.context().addCookies([{ name: 'cloud_hr_session', value: token, domain: '127.0.0.1', path: '/api/v1' }]);
  await page.goto(`${serverUrl}/icon.svg`);
  await page.evaluate(
    (session) => localStorage.setItem('session', session),
    JSON.stringify({ account: await user.auth.me(), companyId }),
  );
  await page.goto(serverUrl + path);
}

/** Presses the button, link, tab or menu item of that name, in the topmost dialog if one is open. */
export async function press(page: Page, name: string | RegExp) {
  const within = (scope: Locator) =>
    (['button', 'link', 'tab', 'menuitem', 'radio', 'checkbox'] as const)
      .map((role) => scope.getByRole(role, { name, exact: true }))
      .reduce((all, one) => all.or(one));
  // Dialogs come last in the document.
  await within(page.locator('body')).last().click();
}

/** Fills text, money, date and select fields by their labels. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    const input = page.getByLabel(label, { exact: true }).and(page.locator('input, textarea, select')).last();
    if (await input.evaluate(({ tagName }) => tagName === 'SELECT')) await input.selectOption(value);
    else await input.fill(value);
  }
}

/** Chooses in a field that opens a list: a person, a position, a region. */
export async function pick(page: Page, label: string, option: string) {
  await page
    .getByRole('button', { name: `${label}: ` })
    .last()
    .click();
  const dialog = page.getByRole('dialog', { name: label, exact: true });
  await dialog.getByRole('radio', { name: option }).first().click();
  await expect(dialog).toBeHidden();
}

export async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return new File([await readFile(await file.path())], file.suggestedFilename());
}

export async function whenLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 }).last()).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** Checks the whole page, or all of it but what `skipped` selects. */
export async function violationsOn(page: Page, skipped?: string) {
  await whenLoaded(page);
  // Sending axe to the page costs more than running it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).options({ resultTypes: ['violations'] }).setLegacyMode();
  const { violations } = await (skipped ? axe.exclude(skipped) : axe).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' ')}`);
}

export async function expectAccessible(page: Page) {
  expect(await violationsOn(page), page.url()).toEqual([]);
}
