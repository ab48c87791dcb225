import { lockRun } from '../apps/server/test/payroll/support';
import { linesOfPdf } from '../apps/server/test/tax/support';
import { createCompany, download, expect, expectAccessible, fill, openAs, press, setClocks, test } from './support';

test('acceptance 10: after the December run, the final 1721-A1 is a PDF with the annual totals', async ({
  page,
  server,
}) => {
  await setClocks(page, server, '2027-01-08');
  const { admin, hireUser } = await createCompany(server);
  const employee = await hireUser({ fullName: 'Siti Rahayu' });
  for (let month = 1; month < 12; month++) await lockRun(admin, `2026-${String(month).padStart(2, '0')}`);
  await openAs(page, admin, '/tax-slips');
  await expect(page.getByText('Pay for December 2026 is neither locked')).toBeVisible();

  await lockRun(admin, '2026-12');
  await openAs(page, admin);
  await press(page, /^Issue 1 tax slip.*Due by 31.Jan.2027/);
  await press(page, 'Issue 1 slip');
  await press(page, 'Issue');
  await expect(page.getByText('Preparing PDFs: 0 of 1.')).toBeVisible();
  await server.jobs.drain();
  expect((await download(page, 'Download all (ZIP)')).name).toBe('1721-A1 2026.zip');
  await expectAccessible(page);

  await openAs(page, employee, '/payslips');
  await page.getByRole('tab', { name: 'Tax slips' }).click();
  // Rp10.000.000 a month, with 4.54% of taxable premiums and 3% of the employee's own JHT and JP.
  expect(await linesOfPdf(await download(page, /1721-A1.*Year end or exit/))).toMatchObject({
    ...{ 1: 120_000_000, 5: 5_448_000, 8: 125_448_000, 9: 6_000_000, 10: 3_600_000 },
    ...{ 16: 54_000_000, 17: 61_848_000, 21: 3_277_200, 22: 2_874_850, 23: 402_350 },
  });

  await openAs(page, admin, '/tax-slips');
  await page.getByText('Siti Rahayu').click();
  await press(page, 'Cancel the slip');
  await fill(page, { Reason: 'Wrong NIK' });
  await press(page, 'Issue the cancellation');
  await expect(page.getByText('a new slip is still due')).toBeVisible();
});

test('an officer closes the month until all four figures agree', async ({ page, server }) => {
  const { admin, hire } = await createCompany(server, { npwp: '0099887766554000' });
  await hire({ bankBic: 'BMRIIDJA', bankAccount: '0012345678901' });
  await lockRun(admin, '2026-10');
  await openAs(page, admin, '/closing');
  await press(page, 'Make a payment file');
  await fill(page, { Format: 'mandiri', "The company's account": '0098765432109' });
  await press(page, 'Make the file');
  expect(await (await download(page, /^Download #1/)).text()).toContain(',1,9338650\r\n0012345678901,');
  await expect(page.getByText('Rp9.338.650 · Downloaded')).toBeVisible();
  await press(page, /^Download #1/);
  await expect(page.getByText('pays these people twice')).toBeVisible();
  await press(page, 'Go back');

  expect(await (await download(page, 'Download the BPMP XML')).text()).toContain('<Gross>10454000</Gross>');
  for (const [n, bill] of ['924.000', '500.000'].entries()) {
    await press(page, 'Enter the bill');
    await fill(page, { 'The BPJS bill': bill });
    await press(page, 'Save');
    await expect(page.getByText('Agrees')).toHaveCount(3 + n);
  }
  await expectAccessible(page);
});
