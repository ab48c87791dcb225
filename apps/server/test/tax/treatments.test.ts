import { sql } from 'kysely';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { editEmployees } from '#modules/employees';
import { inCompany } from '#pipeline';
import { fromServerRoot } from '../../dev/source-layout';
import { calculateRun, enter, findingsOf, lock, lockRun, slipOf, terminate } from '../payroll/support';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { changeTax } from './support';

const server = setUpServer();

const year = { year: 2026 };
const [september, october, november, december] = ['2026-09', '2026-10', '2026-11', '2026-12'];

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

test('becoming a non-resident annualises the part year, unless that was a mistake', async () => {
  const { admin, employeeId, taxOf } = await paidThrough(september);
  await changeTax(admin, employeeId, { taxTreatment: 'nonResident', treatmentFrom: november });
  // 79.000.000 x 6 - 54.000.000 bears Rp74.000.000, of which two twelfths are due.
  expect(await taxOf(october)).toBe(12_333_333 - 6_400_000);
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'ready', tax: 12_333_333 }]);

  await changeTax(admin, employeeId, { taxTreatment: 'nonEmployee', treatmentFrom: november });
  await expectRefusal(admin.tax.issue(year), 'tax.notSettled', { due: 1_250_000 });
  expect(await taxOf(october, { kind: 'correction' })).toBe(1_250_000 - 12_333_333);
});

test('a BP21 whose month turns out to be a permanent one must be cancelled, and earlier months stay apart', async () => {
  const { admin, employeeId, taxOf } = await paidThrough();
  await changeTax(admin, employeeId, { taxTreatment: 'nonPermanentMonthly' });
  for (const period of [september, october, november]) await lockRun(admin, period);
  const month = { ...year, month: 11 };
  const [id] = (await admin.tax.issue(month)).ids;

  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: november });
  expect((await admin.tax.listDue(month)).items).toMatchObject([{ status: 'waiting' }]);
  expect(await taxOf(december)).toBe(1_250_000 - 6_400_000);
  await expectRefusal(admin.tax.issue(year), 'tax.taxedOtherwise', { period: november });
  await lockRun(admin, november, { kind: 'correction', employeeId });
  expect(await admin.tax.listDue(month)).toMatchObject({ items: [{ status: 'notDue', canIssue: false }], tax: 0 });
  await admin.tax.cancelSlip({ id, reason: 'Sudah pegawai tetap' });
  expect((await admin.tax.listDue(month)).counts).toMatchObject({ notDue: 0, cancelled: 1 });
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'ready', tax: 1_250_000 }]);
});

test('opening figures from before someone became permanent stay out of their year', async () => {
  const { admin, hire } = await createCompany(server);
  const casual = { joinDate: '2026-09-01', taxTreatment: 'nonPermanentMonthly' };
  const employeeId = await hire({ ...casual, bpjsEnrolment: {}, baseSalary: 40_000_000 });
  const figures = { salary: 40_000_000, tax: 6_400_000 };
  await admin.compensation.saveOpening({ employeeId, from: september, to: november, ...figures });
  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: november });

  expect(await slipOf(admin, await lockRun(admin, december), employeeId)).toMatchObject({
    pph21: 1_250_000 - 6_400_000,
    yearToDate: { taxableGross: 80_000_000, pph21: 1_250_000 },
  });
  await admin.tax.issue(year);
  expect(await admin.tax.listSlips({ employeeId })).toMatchObject([
    { fromMonth: 11, totals: { gross: 80_000_000, withheldEarlier: 6_400_000, tax: 1_250_000 } },
  ]);
});

test('fees from bonus runs stay as they were taxed, and months with no fee do not hold up the first salary', async () => {
  const { admin, hire } = await createCompany(server);
  await hire({ joinDate: '2026-09-01' });
  const employeeId = await hire({ joinDate: '2026-09-01', taxTreatment: 'nonEmployee', bpjsEnrolment: {} });
  const entering = (componentId: string, amount: number) => ({ inputs: [{ employeeId, componentId, amount }] });
  await lockRun(admin, september);
  await lockRun(admin, october, entering('baseSalary', 0));
  await lockRun(admin, october, { kind: 'bonus', ...entering('fee', 8_000_000) });
  await changeTax(admin, employeeId, { taxTreatment: 'permanent' });

  expect((await admin.tax.listDue({ ...year, month: 10 })).items).toMatchObject([{ status: 'ready', tax: 200_000 }]);
  expect(await slipOf(admin, await lockRun(admin, november), employeeId)).toMatchObject({
    yearToDate: { taxableGross: 10_000_000 },
  });
});

test('a non-resident who becomes a resident has the rest of the year annualised', async () => {
  const { admin, employeeId, taxOf } = await paidThrough();
  await changeTax(admin, employeeId, { taxTreatment: 'nonResident' });
  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: november });
  await lockRun(admin, november);
  expect(await taxOf(december)).toBe(12_333_333 - 6_400_000);
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'ready', tax: 12_333_333 }]);
});

test('someone who was permanent last year, and is again after a break, has an annual slip from their return', async () => {
  const { admin, hire } = await createCompany(server);
  const employeeId = await hire({ bpjsEnrolment: {}, baseSalary: 40_000_000 });
  await changeTax(admin, employeeId, { taxTreatment: 'nonEmployee', treatmentFrom: '2026-01' });
  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: november });
  for (const period of [october, november, december]) await lockRun(admin, period);
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'ready', gross: 80_000_000, tax: 1_250_000 }]);
});

test('a change can be put off to a later month', async () => {
  const { admin, employeeId, taxOf } = await paidThrough(september);
  await changeTax(admin, employeeId, { taxTreatment: 'nonEmployee', treatmentFrom: october });
  await changeTax(admin, employeeId, { treatmentFrom: november });
  expect(await taxOf(october)).toBe(1_250_000 - 6_400_000);
});

test('a change that is taken back makes its last period an ordinary month again, even after December', async () => {
  const { admin, employeeId, taxOf, correctionsAskedFor } = await paidThrough(september);
  await changeTax(admin, employeeId, { taxTreatment: 'nonEmployee', treatmentFrom: november });
  await lockRun(admin, october);
  await changeTax(admin, employeeId, { taxTreatment: 'permanent' });
  expect(await correctionsAskedFor()).toEqual([october]);
  for (const period of [november, december]) await lockRun(admin, period);

  const inputs = [{ employeeId, componentId: 'shortfall', amount: 11_550_000 }];
  expect(await taxOf(october, { kind: 'correction', employeeId, inputs })).toBe(6_400_000 + 5_150_000);
  expect((await admin.tax.checkCoretax({ period: october })).files).toMatchObject([{ form: 'BPMP', tax: 6_400_000 }]);
  expect(await taxOf(december, { kind: 'correction' })).toBe(-11_550_000);
  // 160.000.000 - 2.000.000 - 54.000.000 bears 5% of 60 million and 15% of 44.
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ status: 'ready', tax: 9_600_000 }]);
});

test('a locked month that is to be taxed by the day needs its days', async () => {
  const { admin, employeeId } = await paidThrough(september);
  await changeTax(admin, employeeId, { taxTreatment: 'nonPermanentDaily', treatmentFrom: september });
  const run = await calculateRun(admin, september, { kind: 'correction', employeeId });
  expect(findingsOf(await slipOf(admin, run, employeeId))).toEqual(['missingDaysWorked']);
  await admin.payroll.setChoices({ id: run.id, employeeId, daysWorked: 20 });
  // 0.5% of Rp2.000.000 a day.
  expect((await lock(admin, run)).totals.pph21).toBe(20 * 10_000 - 6_400_000);
});

test('severance follows a change of residence that is dated back to its month, either way', async () => {
  const { admin, employeeId, taxOf } = await paidThrough();
  await terminate(admin, employeeId, '2026-09-30', 'closureWithoutLoss');
  // One month's pay is under the PTKP, and pesangon of one wage is in the nil slice.
  expect(await taxOf(september)).toBe(0);
  const slipsDue = async (month?: number) =>
    (await admin.tax.listDue({ ...year, month })).items.map(({ objectCode, gross, tax }) => [objectCode, gross, tax]);

  await changeTax(admin, employeeId, { taxTreatment: 'nonResident', treatmentFrom: september });
  const correction = await calculateRun(admin, september, { kind: 'correction', employeeId });
  expect(correction.totals).toMatchObject({ gross: 0, pph21: 16_000_000 });
  await enter(admin, correction, employeeId, 'shortfall', 16_000_000);
  await lock(admin, correction);
  expect(await slipsDue(9)).toEqual([['27-100-99', 80_000_000, 16_000_000]]);

  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: september });
  expect(await taxOf(september, { kind: 'correction', employeeId })).toBe(-16_000_000);
  expect(await slipsDue(9)).toEqual([['21-401-01', 40_000_000, 0]]);
  expect(await slipsDue()).toEqual([['21-100-01', 40_000_000, 0]]);
});

test.each([
  { before: 'permanent', after: 'nonEmployee', isRetaxed: false },
  { before: 'permanent', after: 'nonEmployee', isRetaxed: true },
  { before: 'nonEmployee', after: 'permanent', isRetaxed: false },
])(
  'pay as $after, past a backdated exit as $before, is taken back in its own month (retaxed: $isRetaxed)',
  async ({ before, after, isRetaxed }) => {
    const { admin, employeeId } = await paidThrough();
    const correct = async (period: string) => (await lockRun(admin, period, { kind: 'correction', employeeId })).totals;
    await changeTax(admin, employeeId, { taxTreatment: before });
    await lockRun(admin, september);
    if (isRetaxed) await lockRun(admin, october);
    await changeTax(admin, employeeId, { taxTreatment: after, treatmentFrom: october });
    await (isRetaxed ? correct(october) : lockRun(admin, october));
    await terminate(admin, employeeId, '2026-09-30', 'closureWithoutLoss');

    // Pesangon is one wage. One month's pay is under the PTKP, so its TER comes back.
    const pph21 = before === 'permanent' ? -6_400_000 : 0;
    expect(await correct(september)).toMatchObject({ gross: 40_000_000, taxableGross: 0, pph21 });
    const run = await calculateRun(admin, october, { kind: 'correction', employeeId });
    expect(run.totals).toMatchObject({ gross: -40_000_000, pph21: after === 'permanent' ? -6_400_000 : -1_000_000 });
    await enter(admin, run, employeeId, 'shortfall', -run.totals.net);
    await lock(admin, run);
    expect(await admin.tax.checkCoretax({ period: october })).toMatchObject({
      withheld: 0,
      files: [],
      differences: [],
    });
    expect((await admin.tax.listDue(year)).items).toMatchObject(
      before === 'permanent' ? [{ gross: 40_000_000, tax: 0 }] : [],
    );
  },
);

test('severance that is first paid when a non-resident month turns resident bears the final tax', async () => {
  const { admin, employeeId } = await paidThrough();
  await changeTax(admin, employeeId, { taxTreatment: 'nonResident' });
  await lockRun(admin, september);
  await changeTax(admin, employeeId, { taxTreatment: 'permanent', treatmentFrom: september });
  await terminate(admin, employeeId, '2026-09-30', 'closureWithoutLoss');
  const { totals } = await calculateRun(admin, september, { kind: 'correction', employeeId });
  expect(totals).toMatchObject({ gross: 40_000_000, taxableGross: 0, pph21: -8_000_000 });
});

test('a leaver who is then marked a former employee is settled, and rehired, as they were employed', async () => {
  const { company, admin, employeeId } = await paidThrough(september, october, november);
  await terminate(admin, employeeId, '2026-10-31');
  await changeTax(admin, employeeId, { taxTreatment: 'formerEmployee' });
  expect((await lockRun(admin, october, { kind: 'correction' })).totals).toMatchObject({
    taxableGross: -40_000_000,
    pph21: 1_250_000 - 3 * 6_400_000,
  });
  const back = { employeeId, effectiveDate: '2026-12-01', toPositionId: company.positionId };
  expect((await admin.employees.get(await admin.movements.rehire(back))).details.taxTreatment).toBe('permanent');
});

test("under gross-up, a bonus in the last permanent month bears TER and the month's salary settles the year", async () => {
  const { admin, employeeId } = await paidThrough();
  await changeTax(admin, employeeId, { taxMethod: 'grossUp', taxTreatment: 'nonEmployee', treatmentFrom: november });
  await lockRun(admin, september);
  const inputs = [{ employeeId, componentId: 'bonus', amount: 13_000_000 }];
  expect((await lockRun(admin, october, { kind: 'bonus', inputs })).totals.net).toBe(13_000_000);
  expect((await lockRun(admin, october)).totals.net).toBe(40_000_000);
  // The least allowance that is 5% of (38.000.000 + itself), rounded down to a thousand: 5% of 39.999.000.
  expect((await admin.tax.listDue(year)).items).toMatchObject([{ gross: 94_999_950, tax: 1_999_950 }]);
});

test('undated changes from before the upgrade are dated by their payslips, with room for one annual slip', async () => {
  const company = await createCompany(server);
  const { admin } = company;
  const directly = (statement) => inCompany(server.services, company.id, ({ db }) => statement.execute(db));
  const taxAs = (treatment: string, ...ids: string[]) =>
    directly(sql`update employees set tax_treatment = ${treatment} where id = any(${ids})`);
  const hire = () => company.hire({ joinDate: '2026-09-01' });
  const [promoted, restored, changedAfterBonus] = [await hire(), await hire(), await hire()];
  await taxAs('nonEmployee', promoted);
  await lockRun(admin, september);
  await taxAs('nonEmployee', restored);
  await lockRun(admin, october);
  await taxAs('permanent', promoted, restored);
  const inputs = [{ employeeId: changedAfterBonus, componentId: 'bonus', amount: 1_000_000 }];
  await lockRun(admin, november, { kind: 'bonus', inputs });
  await taxAs('nonEmployee', changedAfterBonus);

  const migration = await readFile(fromServerRoot('migrations/230-tax-recipients.sql'), 'utf8');
  await directly(sql.raw(/^with [^;]*/m.exec(migration)[0]));
  const historyOf = async (id: string) => (await admin.employees.get({ id })).details.earlierTreatments;
  expect(await Promise.all([promoted, restored, changedAfterBonus].map(historyOf))).toEqual([
    [{ treatment: 'nonEmployee', until: october }],
    [],
    [{ treatment: 'permanent', until: october }],
  ]);
  await expectRefusal(admin.tax.issue({ ...year, month: 10, employeeId: restored }), 'tax.taxedOtherwise');
});
