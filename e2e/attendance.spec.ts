import { instantAt } from '@cloud-hr/rules/time';
import { chromium, type Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { createWorkplace, metresAway } from '../apps/server/test/attendance/workplace';
import { wallWithFacesAt } from '../apps/server/test/support/faces';
import { test as base, expect, expectAccessible, fill, openAs, phone, press, setClocks, TODAY } from './support';
import { launchOptions } from './support/chromium';

/** A phone at 07.55 whose camera shows a photo. Chromium takes that at launch, so each has a browser of its own. */
const test = base.extend<{ openPhone(options: { faces?: number[]; metres?: number; more?: object }): Promise<Page> }>({
  async openPhone({ server }, provide, testInfo) {
    const still = testInfo.outputPath('camera.mjpeg');
    const camera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${still}`];
    const browser = await chromium.launch({ ...launchOptions, args: [...launchOptions.args, ...camera] });
    const crashes: Error[] = [];
    await provide(async ({ faces = [190], metres = 40, more }) => {
      await writeFile(still, await wallWithFacesAt(...faces));
      const context = await browser.newContext({
        ...phone,
        permissions: ['camera', 'geolocation'],
        geolocation: positionAt(metres),
        ...more,
      });
      const page = (await context.newPage()).on('pageerror', (error) => crashes.push(error));
      await setClocks(page, server, TODAY, '07:55');
      return page;
    });
    await browser.close();
    expect(crashes).toEqual([]);
  },
});

function positionAt(metres: number) {
  const { lat, lng } = metresAway(metres);
  return { latitude: lat, longitude: lng, accuracy: 10 };
}

const recordsOf = async (user) => (await user.attendance.listRecords({})).items;

test('acceptance 4: after consenting, a clock-in 40 m from the site is within its area', async ({
  server,
  openPhone,
}) => {
  const { manager } = await createWorkplace(server, {});
  const page = await openPhone({ more: { permissions: [] } });
  await openAs(page, manager);
  await press(page, 'Clock in');
  await press(page, 'I agree');
  await expect(page.getByText('Location access is denied')).toBeVisible();
  await expect(page.getByText('Camera access is denied')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock in', exact: true })).toBeDisabled();

  await page.context().grantPermissions(['camera', 'geolocation']);
  await page.reload();
  await expect(page.getByText('40 m from Pabrik Cakung')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Clock in', exact: true }).dblclick();
  await expect(page.getByText('You are clocked in')).toBeVisible();
  const records = await recordsOf(manager);
  expect(records).toMatchObject([{ kind: 'in', withinArea: true, faceCount: 1, flags: [] }]);
  expect((await manager.attendance.getSelfie({ id: records[0].id })).size).toBeLessThan(60_000);
  await press(page, 'Done');
  await expect(page.getByRole('link', { name: 'Clock out' })).toBeVisible();
});

test('acceptance 5: a clock-in 500 m away is recorded, flagged "outside" and put before the manager', async ({
  server,
  openPhone,
}) => {
  const { employee, manager } = await createWorkplace(server, {});
  const page = await openPhone({});
  await openAs(page, employee, '/clock');
  await expect(page.getByText('Inside the area')).toBeVisible();
  await page.context().setGeolocation(positionAt(500));
  await expect(page.getByText('500 m from Pabrik Cakung')).toBeVisible();
  await press(page, 'Clock in');
  await expect(page.getByText('You are clocked in')).toBeVisible();
  expect(await recordsOf(employee)).toMatchObject([{ withinArea: false, flags: ['outside'] }]);

  await openAs(page, manager, '/team-attendance?tab=flagged');
  await press(page, /Siti Rahayu/);
  await expect(page.getByRole('img', { name: 'Selfie' }).first()).toBeVisible();
  await press(page, 'Reject');
  await fill(page, { Reason: 'Not at the plant' });
  await press(page, 'Reject');
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('acceptance 6: a selfie with two faces is refused with "Multiple faces"', async ({ server, openPhone }) => {
  const { employee, dayOf } = await createWorkplace(server, {});
  const page = await openPhone({ faces: [30, 350] });
  await openAs(page, employee, '/clock');
  await press(page, 'Clock in');
  await expect(page.getByRole('heading', { name: 'Multiple faces' })).toBeVisible();
  expect(await recordsOf(employee)).toEqual([]);

  server.clock.set(TODAY, '08:30');
  await page.reload();
  await press(page, 'Send as a correction');
  await expect(page.getByText('Your correction request was sent')).toBeVisible();
  expect((await dayOf(TODAY)).pendingRequestId).not.toBeNull();
});

test('acceptance 7: an offline clock-in outlasts a reload and the session, and syncs with its original time', async ({
  server,
  openPhone,
}) => {
  const { employee, manager } = await createWorkplace(server, {});
  const page = await openPhone({ more: { serviceWorkers: 'allow' } });
  await openAs(page, employee);
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Pabrik Cakung');

  const madeAt = instantAt(TODAY, '07:58', 'WIB');
  await page.context().setOffline(true);
  await page.clock.setFixedTime(madeAt);
  await page.goto(`${server.url}/clock`);
  await press(page, 'Clock in');
  await expect(page.getByRole('heading', { name: 'Saved on this device' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clock out', exact: true })).toBeEnabled();

  await setClocks(page, server, TODAY, '10:30');
  await page.context().clearCookies();
  await page.context().setOffline(false);
  await expect(page).toHaveURL(/sign-in/);
  await openAs(page, manager);
  await expect(page.getByRole('link', { name: 'Clock in' })).toBeVisible();
  expect(await recordsOf(manager)).toEqual([]);

  await openAs(page, employee, '/clock');
  await expect
    .poll(() => recordsOf(employee))
    .toMatchObject([{ at: madeAt, offlineQueued: true, faceCount: 1, flags: ['offline'] }]);
  await expect(page.getByText('Waiting to send')).toBeHidden();
});
