import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { seedDemo } from '../apps/server/dev/demo';
import type { DemoCompany } from '../apps/server/dev/demo/group';
import { fromServerRoot } from '../apps/server/dev/source-layout';
import { expect, openAs, test, TODAY, violationsOn, whenLoaded } from './support';

/** `SWEEP=deep` opens every tab of each route too, which takes half as long again. */
const isThorough = process.env.SWEEP === 'deep';

const files = readdirSync(fromServerRoot('../app/src/app'), { recursive: true, encoding: 'utf8' })
  .map((file) => file.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));

const routeOf = (file: string) => `/${file}`.replace(/\/\(.*?\)|\/index\.tsx$|\.tsx$/g, '') || '/';

/** What stands for the parameters of each route that has any. */
async function parametersIn({ admin, idOf }: DemoCompany): Promise<Record<string, string[]>> {
  const first = (list) => [(list.items ?? list)[0].id];
  const runs = (await admin.payroll.listRuns()).items.filter(({ kind }) => kind === 'regular');
  const [open, locked] = ['calculated', 'locked'].map((wanted) => runs.find(({ status }) => status === wanted));
  const months = await Promise.all(runs.map(({ period }) => admin.closing.getPayments({ period })));
  const employee = [idOf('Siti Rahayu')];
  return {
    '/appraisal-cycles/[id]': first(await admin.appraisal.listCycles()),
    '/appraisals/[id]': first(await admin.appraisal.list()),
    '/closing/payment-files/[id]': first(months.flatMap((month) => month.files)),
    '/development-setup/programs/[id]': first(await admin.development.listPrograms()),
    '/development/assessments/[id]': first(await admin.development.listAssessments()),
    '/development/enrollments/[id]': first(await admin.development.listEnrollments()),
    '/development/mentoring/[id]': first(await admin.development.listMentorships()),
    '/employees/[id]': employee,
    '/imports/[kind]': ['employees'],
    '/loans/[id]': first(await admin.loans.list()),
    '/payroll-setup/components/[id]': first(await admin.compensation.listComponents()),
    '/payroll-setup/opening/[employeeId]': employee,
    '/payroll/[id]': [open.id],
    '/payroll/[id]/[payslipId]': [open.id, ...first(await admin.payroll.listRunPayslips({ id: open.id }))],
    '/payslips/[payslipId]': first(await admin.payroll.listRunPayslips({ id: locked.id })),
    '/requests/[id]': first(await admin.requests.list()),
    '/settings/legal-tables/[table]': ['pasal17'],
    '/team-development/[employeeId]': employee,
  };
}

/** Moves within the app, which costs a fraction of loading it again. */
function moveTo(page: Page, path: string) {
  return page.evaluate(async (next) => {
    history.pushState(null, '', next);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(requestAnimationFrame);
  }, path);
}

type Check = (page: Page, place: string) => Promise<void>;

async function expectSound(page: Page, place: string) {
  // The sidebar is the same everywhere.
  expect.soft(await violationsOn(page, place === '/' ? undefined : 'nav'), place).toEqual([]);
  const shown = await page.locator('main').innerText();
  expect.soft(shown.includes('Page not found'), place).toBe(place === '/+not-found');
  expect.soft(shown, place).not.toMatch(/could not be loaded|do not have access/);
}

async function inOtherTabs(page: Page, route: string, check: Check) {
  const [, ...others] = await page.locator('main [role=tab]').all();
  for (const tab of others) {
    await tab.dispatchEvent('click');
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await check(page, route + new URL(page.url()).search);
  }
}

async function expectTablesFit(page: Page, place: string) {
  await whenLoaded(page);
  const tooWide = () =>
    page
      .locator('main [role=table]')
      .evaluateAll((tables) =>
        tables.filter((table) => table.getBoundingClientRect().right > innerWidth).map((table) => table.ariaLabel),
      );
  await expect.poll(tooWide, place).toEqual([]);
}

// A worker's tests share one server, on which the demo group can be founded only once.
let demo: ReturnType<typeof seedDemo>;

async function onEveryRoute(page: Page, server, check: Check) {
  const { factory } = await (demo ??= seedDemo(server, TODAY));
  const parameters = await parametersIn(factory);
  expect(
    files
      .map(routeOf)
      .filter((route) => route.includes('['))
      .sort(),
  ).toEqual(Object.keys(parameters).sort());

  async function visit(routes: string[]) {
    for (const route of routes) {
      const values = [...(parameters[route] ?? [])];
      const path = route.replace(/\[\w+\]/g, () => values.shift());
      await whenLoaded(page);
      if (new URL(page.url()).pathname !== path) {
        const former = await page.locator('main').elementHandle();
        await moveTo(page, path);
        await former.waitForElementState('hidden');
      }
      await check(page, route);
    }
  }

  const isSignedOut = (file: string) => file.startsWith('(signed-out)');
  await page.goto(`${server.url}/sign-in`);
  await visit(files.filter(isSignedOut).map(routeOf));
  await openAs(page, factory.admin);
  await visit(files.filter((file) => !isSignedOut(file)).map(routeOf));
}

test('every route opens on the demo data, with no axe violation', async ({ page, server }) => {
  test.slow();
  await onEveryRoute(page, server, async (_, route) => {
    await expectSound(page, route);
    if (isThorough) await inOtherTabs(page, route, expectSound);
  });
});

test('on a tablet, no table of any route or tab runs off the screen', async ({ page, server }) => {
  test.slow();
  await page.setViewportSize({ width: 820, height: 1180 });
  await onEveryRoute(page, server, async (_, route) => {
    await expectTablesFit(page, route);
    await inOtherTabs(page, route, expectTablesFit);
  });
});
