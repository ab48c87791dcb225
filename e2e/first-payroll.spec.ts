import { codeIn, PASSWORD } from '../apps/server/dev/accounts';
import { download, expect, expectAccessible, fill, newAddress, pick, press, test, textOfPdf } from './support';

test('a new user gets from registering to a locked payslip in the hands of their employee', async ({
  page,
  server,
}) => {
  const [founder, employee] = [newAddress(), newAddress()];
  const askForCode = async (address: string) => {
    await press(page, 'Send code');
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    const codes = (await server.messagesTo(address)).map(({ text }) => codeIn(text));
    await fill(page, { '6-digit code': codes.findLast(Boolean) });
  };
  const confirm = async (name: string) => {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  };

  await test.step('register', async () => {
    await page.goto(server.url);
    await press(page, 'New company? Create an account');
    await fill(page, { 'E-mail': founder });
    await askForCode(founder);
    await fill(page, { 'Your name': 'Ratna', Password: PASSWORD });
    await press(page, 'Create account');
  });

  await test.step('create a company, whose minimum wage is filled in', async () => {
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

  await test.step('add a unit, a position and an employee', async () => {
    await press(page, /^Create units and positions/);
    await press(page, 'Create first unit');
    await fill(page, { 'Unit name': 'Produksi' });
    await confirm('Save');
    await press(page, 'Create first position');
    await fill(page, { Title: 'Operator' });
    await confirm('Save');

    await press(page, 'Add employees');
    await press(page, 'Create first employee');
    await fill(page, { 'Full name': 'Siti Rahayu', NIK: '3171996503900001', 'E-mail': employee });
    await pick(page, 'Position', 'Operator');
    await fill(page, { 'Join date': '2026-11-01', 'Base salary': '10.000.000', 'PTKP status': 'TK0' });
    await confirm('Save');
  });
  const [invitation] = await server.messagesTo(employee);

  await test.step('run payroll and lock it', async () => {
    await press(page, 'Payroll');
    await press(page, 'Create first run');
    await press(page, 'Start and calculate');
    await expect(page.getByRole('row', { name: /Siti Rahayu.*Rp261\.350.*Rp9\.338\.650/ })).toBeVisible();
    await press(page, 'Lock');
    await confirm('Lock');
    await expect(page.getByText('Locked by Ratna')).toBeVisible();
    await press(page, /Account and language/);
    await press(page, 'Sign out');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  await test.step('the employee signs in and downloads the payslip', async () => {
    await page.goto(invitation.text.split(' ').at(-1));
    await askForCode(employee);
    await press(page, 'Sign in');
    await press(page, /Monthly pay · November 2026/);
    await press(page, /Income tax \(PPh 21\)/);
    await expect(page.getByText(/Legal basis: /)).toBeVisible();
    await expectAccessible(page);
    const pdf = await textOfPdf(await download(page, 'Download PDF'));
    for (const part of ['Siti Rahayu', 'Rp261.350', 'Rp9.338.650']) expect(pdf).toContain(part);
  });
});
