import { expect, test } from 'vitest';
import { lockRun } from '../payroll/support';
import { createCompany, setUpServer } from '../support';
import { rowsOf } from './support';

const server = setUpServer();

const period = '2026-11';

// On Rp10.000.000 the employer adds 10.24% for BPJS, the employee pays 4%, and TER takes 2.5% of Rp10.454.000.
async function lockedMonth() {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ fullName: '=Ani, S.É.', nik: '0171990101900001' });
  await admin.loans.create({
    employeeId,
    purpose: 'Sekolah',
    principal: 2_000_000,
    installment: 500_000,
    firstPeriod: period,
  });
  const unit = await admin.organization.createUnit({ name: 'Studio' });
  const position = await admin.organization.createPosition({ title: 'Desainer', grade: 3, orgUnitId: unit.id });
  await hire({ fullName: 'Bayu', positionId: position.id, workerType: 'nonEmployee', baseSalary: 4_000_000 });
  await lockRun(admin, period);
  return admin;
}

test('the journal balances in each unit, on the accounts that the company maps', async () => {
  const { closing } = await lockedMonth();
  await closing.setAccount({ posting: 'jhtEmployee', code: '2-2000', name: 'Jamsostek', withOthers: true });
  await closing.setAccount({ posting: 'net', code: '9', name: 'Salah' });
  await closing.resetAccount({ posting: 'net' });
  expect(
    (await closing.getJournal({ period })).map(({ unit, account, debit, credit }) => [unit, account, debit - credit]),
  ).toEqual([
    ['Produksi', 'Beban gaji', 10_000_000],
    ['Produksi', 'Beban BPJS', 1_024_000],
    ['Produksi', 'Piutang karyawan', -500_000],
    ['Produksi', 'Utang gaji', -8_838_650],
    ['Produksi', 'Utang PPh 21', -261_350],
    ['Produksi', 'Utang BPJS Kesehatan', -500_000],
    ['Produksi', 'Jamsostek', -924_000],
    ['Studio', expect.stringMatching(/^Beban/), 4_000_000],
    ['Studio', 'Utang gaji', -3_900_000],
    ['Studio', 'Utang PPh 21', -100_000],
  ]);
});

test('the register has a column for each component paid, with totals, and names and numbers as text', async () => {
  const { closing } = await lockedMonth();
  const [headings, ani, , totals] = await rowsOf(await closing.downloadRegister({ period, language: 'en' }));
  const cell = (row, heading) => row[headings.indexOf(heading)];
  expect(ani.slice(1, 3)).toEqual(['=Ani, S.É.', '0171990101900001']);
  expect(cell(ani, 'Pension (JP), employer')).toBe(200_000);
  expect(cell(totals, 'Income tax (PPh 21)')).toBe(361_350);
  expect(headings).not.toContain('Overtime');
  expect(await (await closing.downloadRegister({ period, format: 'csv' })).text()).toContain(`"'=Ani, S.É."`);
});

test('tax that falls due on a weekend is due on the Monday', async () => {
  const { closing } = (await createCompany(server)).admin;
  expect(await closing.getDueDates({ period })).toEqual({
    kesehatan: '2026-11-10',
    ketenagakerjaan: '2026-12-15',
    taxPayment: '2026-12-15',
    taxFiling: '2026-12-21',
    annualSlips: '2026-12-31',
  });
});
