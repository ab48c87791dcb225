import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { lock, lockRun } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer, textOfPdf } from '../support';
import { changeTax } from './support';

const server = setUpServer();

const period = '2026-10';
const foreigner = { nik: null, nationality: 'SGP', passportNumber: 'K1234567', bpjsEnrolment: {} };

async function recordsOf(admin, form: string, options = {}) {
  const xml = await (await admin.tax.downloadCoretax({ period, form, ...options })).text();
  const [, list] = new DOMParser().parseFromString(xml, 'text/xml').documentElement.children;
  return [...list.children].map((record) =>
    Object.fromEntries([...record.children].map((field) => [field.tagName, field.textContent])),
  );
}

test('salary and bonus are one record for the month, and each kind of recipient is on its own form', async () => {
  const { admin, hire } = await createCompany(server, { npwp: '099887766554000' });
  const employeeId = await hire({ nik: '0171990101900001' });
  await hire({ fullName: 'Ani', workerType: 'nonEmployee', baseSalary: 200_000_000 });
  await hire({ ...foreigner, fullName: '=Zoë <Tan> & Co, Ltd', taxTreatment: 'nonResident', foreignTin: 'S1234567D' });
  const casual = await hire({
    fullName: 'Bayu',
    taxTreatment: 'nonPermanentDaily',
    baseSalary: 1_500_000,
    bpjsEnrolment: {},
  });
  const run = await admin.payroll.createRun({ period, mode: 'manual' });
  await admin.payroll.setChoices({ ...run, employeeId: casual, daysWorked: 3 });
  await lock(admin, await admin.payroll.calculate(run));
  await lockRun(admin, period, { kind: 'bonus', inputs: [{ employeeId, componentId: 'bonus', amount: 10_000_000 }] });

  expect(await recordsOf(admin, 'BPMP')).toMatchObject([
    {
      CounterpartTin: '0171990101900001',
      Gross: '20454000',
      Rate: '9',
      IDPlaceOfBusinessActivity: '0099887766554000000000',
    },
  ]);
  const day = { TaxObjectCode: '21-100-24', Gross: '500000', Rate: '0.5' };
  expect(await recordsOf(admin, 'BP21')).toMatchObject([
    { TaxObjectCode: '21-100-20', Gross: '200000000', Deemed: '50', Rate: '15' },
    day,
    day,
    day,
  ]);
  expect(await recordsOf(admin, 'BP26')).toMatchObject([
    { CounterpartName: '=Zoë <Tan> & Co, Ltd', CounterpartCountry: 'SGP', Rate: '20' },
  ]);
  expect(await admin.tax.checkCoretax({ period })).toMatchObject({
    withheld: 1_840_860 + 9_007_500 + 2_000_000,
    files: [
      { form: 'BPMP', tax: 1_840_860 },
      { form: 'BP21', tax: 9_007_500 },
      { form: 'BP26', tax: 2_000_000 },
    ],
    differences: [],
  });
});

test('an Indonesian abroad gets a BP26 once their country, tax number and certificate of domicile are known', async () => {
  const { admin, hire } = await createCompany(server, { npwp: '0099887766554000' });
  const employeeId = await hire({ bpjsEnrolment: {}, taxTreatment: 'nonResident', treatyRate: 1000 });
  await lockRun(admin, period);
  for (const [missing, details] of [
    ['country', { taxCountry: 'JPN' }],
    ['foreign tax number', { foreignTin: '0012-3456', kitasNumber: '2C11JE0001' }],
    ['certificate of domicile', { domicileReceipt: 'SKD-77' }],
  ]) {
    expect((await admin.tax.checkCoretax({ period })).differences[0].reason.en).toContain(missing);
    await changeTax(admin, employeeId, details);
  }
  expect(await recordsOf(admin, 'BP26')).toMatchObject([
    {
      CounterpartTin: '0012-3456',
      CounterpartReceiptNumber: 'SKD-77',
      CounterpartCountry: 'JPN',
      CounterpartKitas: '2C11JE0001',
      TaxCertificate: 'COD',
      Rate: '10',
    },
  ]);
  const [id] = (await admin.tax.issue({ year: 2026, month: 10 })).ids;
  expect(await textOfPdf(await admin.tax.downloadSlip({ id }))).toMatch(
    /0012-3456[^]*JPN[^]*2C11JE0001[^]*SKD-77[^]*10\.000\.000 100% 10% 1\.000\.000/,
  );
  expect((await admin.tax.listDue({ year: 2026, month: 10 })).items).toMatchObject([
    { status: 'issued', canIssue: false },
  ]);
});

test('a last period has a BPA1 and no BPMP', async () => {
  const { admin, hire } = await createCompany(server, { npwp: '0099887766554000' });
  const employeeId = await hire({
    joinDate: '2026-09-01',
    baseSalary: 60_000_000,
    taxMethod: 'grossUp',
    hasSecondEmployer: true,
  });
  await admin.movements.record({
    employeeId,
    type: 'termination',
    effectiveDate: '2026-10-31',
    leavingReason: 'resignation',
  });
  for (const month of ['2026-09', period]) await lockRun(admin, month);
  expect(await recordsOf(admin, 'BPA1')).toMatchObject([
    {
      WorkForSecondEmployer: 'Yes',
      TaxPeriodMonthStart: '9',
      TaxPeriodMonthEnd: '10',
      StatusOfWithholding: 'PartialYear',
      SalaryPensionJhtTht: '120000000',
      GrossUpOpt: 'Yes',
    },
  ]);
  await expectRefusal(recordsOf(admin, 'BPMP'), 'tax.nothingToReport');
  expect((await admin.tax.checkCoretax({ period })).differences).toEqual([]);
});

test('an exit recorded after its month was locked holds the file back until the year is settled', async () => {
  const { admin, hire } = await createCompany(server, { npwp: '0099887766554000' });
  const employeeId = await hire({ joinDate: '2026-10-01' });
  await lockRun(admin, period);
  await admin.movements.record({
    employeeId,
    type: 'termination',
    effectiveDate: '2026-10-31',
    leavingReason: 'resignation',
  });
  expect((await admin.tax.checkCoretax({ period })).files).toMatchObject([{ form: 'BPA1', incomplete: 1 }]);
  await lockRun(admin, period, { kind: 'correction' });
  expect(await admin.tax.checkCoretax({ period })).toMatchObject({ withheld: 0, differences: [] });
});

test('missing data is named, and is left out only when asked', async () => {
  const { admin, hire } = await createCompany(server);
  await hire();
  await hire({ ...foreigner, fullName: 'Lim Wei' });
  await lockRun(admin, period);
  await expectRefusal(recordsOf(admin, 'BPMP'), 'tax.noNpwp');
  await admin.companies.update({ ...(await admin.companies.get()), npwp: '0099887766554000' });
  await expectRefusal(recordsOf(admin, 'BPMP'), 'tax.missingData', { names: ['Lim Wei'] });
  expect((await admin.tax.checkCoretax({ period })).differences).toMatchObject([
    { name: 'Lim Wei', amount: 240_000, reason: { en: 'There is no NIK or NPWP.' } },
  ]);
  expect(await recordsOf(admin, 'BPMP', { leaveOutIncomplete: true })).toHaveLength(1);
});
