import { expect, test } from 'vitest';
import { editEmployees } from '#modules/employees';
import { inCompany } from '#pipeline';
import { lockRun } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { changeTax } from './support';

const server = setUpServer();

const year = { year: 2026 };
const [september, october, november] = ['2026-09', '2026-10', '2026-11'];

/** TER takes 16% of Rp40.000.000. Two months' tax is 5% of (80.000.000 - 1.000.000 - 54.000.000) = Rp1.250.000. */
async function paidThrough(...periods: string[]) {
  const company = await createCompany(server, { npwp: '0099887766554000' });
  const { admin } = company;
  const employeeId = await company.hire({ bpjsEnrolment: {}, joinDate: '2026-09-01', baseSalary: 40_000_000 });
  for (const period of periods) await lockRun(admin, period);
  const taxOf = async (period: string, details = {}) => (await lockRun(admin, period, details)).totals.pph21;
  const correctionsAskedFor = async () =>
    (await admin.notifications.list()).items.map(({ link }) => /new=correction&period=([\d-]+)/.exec(link)?.[1]).sort();
  return { company, admin, employeeId, taxOf, correctionsAskedFor };
}

test("a change of status that is known ahead settles the year in the last permanent month's pay", async () => {
  const { admin, employeeId, taxOf, correctionsAskedFor } = await paidThrough(september);
  await changeTax(admin, employeeId, { taxTreatment: 'nonEmployee', treatmentFrom: november });
  expect(await taxOf(october)).toBe(1_250_000 - 6_400_000);
  expect(await taxOf(november)).toBe(1_000_000);
  expect(await correctionsAskedFor()).toEqual([]);

  await admin.tax.issue(year);
  expect(await admin.tax.listSlips({ employeeId })).toMatchObject([
    { fromMonth: 9, toMonth: 10, totals: { gross: 80_000_000, tax: 1_250_000 } },
  ]);
  expect(await admin.tax.checkCoretax({ period: october })).toMatchObject({
    files: [{ form: 'BPA1', tax: -5_150_000 }],
    differences: [],
  });

  await expectRefusal(changeTax(admin, employeeId, { taxTreatment: 'permanent' }), 'employees.secondAnnualSlip');
  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: '2027-01' });
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'issued' }]);
});

test('an imported change with no month ends the year at the last locked one, and asks for its correction', async () => {
  const { company, admin, employeeId: id, taxOf, correctionsAskedFor } = await paidThrough(september, october);
  await inCompany(server.services, company.id, (scope) =>
    editEmployees(scope, [{ id, values: { taxTreatment: 'nonEmployee' } }]),
  );
  expect(await correctionsAskedFor()).toEqual([october]);
  expect(await taxOf(november)).toBe(1_000_000);
  await expectRefusal(admin.tax.issue(year), 'tax.notSettled', { period: october, due: 1_250_000 });
  expect((await admin.tax.checkCoretax({ period: october })).files).toMatchObject([{ form: 'BPA1', incomplete: 1 }]);

  expect(await taxOf(october, { kind: 'correction' })).toBe(1_250_000 - 12_800_000);
  expect(await admin.tax.listDue(year)).toMatchObject({ counts: { ready: 1 }, gross: 80_000_000, tax: 1_250_000 });
});

test('a backdated change takes a locked month off the annual slip, and its correction reports it anew', async () => {
  const { admin, employeeId, taxOf, correctionsAskedFor } = await paidThrough(september, october, november);
  await changeTax(admin, employeeId, { taxTreatment: 'nonPermanentMonthly', treatmentFrom: november });
  expect(await correctionsAskedFor()).toEqual([october, november]);
  expect((await admin.tax.checkCoretax({ period: november })).files).toMatchObject([{ incomplete: 1 }]);

  expect(await taxOf(october, { kind: 'correction', employeeId })).toBe(1_250_000 - 12_800_000);
  expect(await taxOf(november, { kind: 'correction', employeeId })).toBe(0);
  expect(await admin.tax.checkCoretax({ period: november })).toMatchObject({
    files: [{ form: 'BP21', tax: 6_400_000 }],
    differences: [],
  });
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ gross: 80_000_000, tax: 1_250_000 }]);
});

test('becoming a non-resident annualises the part year', async () => {
  const { admin, employeeId, taxOf } = await paidThrough(september);
  await changeTax(admin, employeeId, { taxTreatment: 'nonResident', treatmentFrom: november });
  // 79.000.000 x 6 - 54.000.000 bears Rp74.000.000, of which two twelfths are due.
  expect(await taxOf(october)).toBe(12_333_333 - 6_400_000);
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'ready', tax: 12_333_333 }]);
});

test('a BP21 whose month turns out to be a permanent one must be cancelled, and earlier months stay apart', async () => {
  const { admin, employeeId, taxOf } = await paidThrough();
  await changeTax(admin, employeeId, { taxTreatment: 'nonPermanentMonthly' });
  for (const period of [september, october, november]) await lockRun(admin, period);
  const month = { ...year, month: 11 };
  const [id] = (await admin.tax.issue(month)).ids;

  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: november });
  expect((await admin.tax.listDue(month)).items).toMatchObject([{ status: 'waiting' }]);
  await lockRun(admin, november, { kind: 'correction', employeeId });
  expect(await admin.tax.listDue(month)).toMatchObject({ items: [{ status: 'notDue', canIssue: false }], tax: 0 });
  await admin.tax.cancelSlip({ id, reason: 'Sudah pegawai tetap' });
  expect((await admin.tax.listDue(month)).counts).toMatchObject({ notDue: 0, cancelled: 1 });
  expect(await taxOf('2026-12')).toBe(1_250_000 - 6_400_000);
});
