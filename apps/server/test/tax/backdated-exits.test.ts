import { expect, test } from 'vitest';
import { calculateRun, correctionsOf, enter, lock, lockRun, slipOf, terminate } from '../payroll/support';
import { createCompany, setUpServer } from '../support';
import { changeTax } from './support';

const server = setUpServer();

const [september, october] = ['2026-09', '2026-10'];

/** Paid Rp40.000.000 for two months, and then found to have left after the first. Pesangon is one wage. */
async function leaverPaidTooLong(details = { bpjsEnrolment: {} }) {
  const { admin, hire } = await createCompany(server, { npwp: '0099887766554000' });
  const employeeId = await hire({ ...details, joinDate: '2026-09-01', baseSalary: 40_000_000 });
  const runs = [await lockRun(admin, september), await lockRun(admin, october)];
  let toCollect = 0;
  async function correct(period: string) {
    const run = await calculateRun(admin, period, { kind: 'correction', employeeId });
    if (run.totals.net < 0) await enter(admin, run, employeeId, 'shortfall', -run.totals.net);
    toCollect += Math.max(0, -run.totals.net);
    runs.push(await lock(admin, run));
    return run;
  }
  await terminate(admin, employeeId, '2026-09-30', 'closureWithoutLoss');
  await correct(september);
  return {
    admin,
    employeeId,
    correct,
    taxAs: (taxTreatment: string) => changeTax(admin, employeeId, { taxTreatment, treatmentFrom: september }),
    keptInAll: () => runs.reduce((sum, { totals }) => sum + totals.net, -toCollect),
    async slipsDue(month?: number) {
      const { items } = await admin.tax.listDue({ year: 2026, month });
      return items.map(({ objectCode, gross, tax }) => [objectCode, gross, tax]).sort();
    },
  };
}

const severance = ['21-401-01', 40_000_000, 0];

test.each([
  // 5% of half the fee.
  { treatment: 'nonEmployee', order: [september, october], slips: [['21-100-20', 40_000_000, 1_000_000], severance] },
  {
    treatment: 'nonEmployee',
    order: [october, september, october],
    slips: [['21-100-20', 40_000_000, 1_000_000], severance],
  },
  // 20% of the salary and the pesangon.
  { treatment: 'nonResident', order: [september, october], slips: [['27-100-99', 80_000_000, 16_000_000]] },
])('a last period that turns out to be $treatment returns later salary to its month ($order)', async (example) => {
  const { admin, correct, taxAs, keptInAll, slipsDue } = await leaverPaidTooLong();
  await taxAs(example.treatment);
  for (const period of example.order) await correct(period);

  expect(await slipsDue(9)).toEqual(example.slips);
  expect(await admin.tax.checkCoretax({ period: october })).toMatchObject({ withheld: 0, files: [], differences: [] });
  expect(await slipsDue()).toEqual([]);
  expect(keptInAll()).toBe(80_000_000 - example.slips[0][2]);
});

test('returning the salary pays nothing out, happens once, and is named until its own month takes it back', async () => {
  const { admin, employeeId, correct, taxAs } = await leaverPaidTooLong();
  await taxAs('nonEmployee');
  const moving = await correct(september);
  // September has refunded October's TER of Rp6.400.000 too.
  expect(moving.totals).toMatchObject({ gross: 0, taxableGross: 40_000_000, net: -7_400_000 });
  const steps = [{ en: expect.stringContaining('neither paid again nor taken back twice') }];
  expect(correctionsOf(await slipOf(admin, moving, employeeId))).toMatchObject([
    { componentId: 'baseSalary', amount: 40_000_000, steps },
    { componentId: 'shortfall', amount: -40_000_000, steps },
  ]);

  const again = await calculateRun(admin, september, { kind: 'correction', employeeId });
  expect(again.totals.people).toBe(0);
  await admin.payroll.deleteRun(again);
  const { notices } = await admin.payroll.getRun(await calculateRun(admin, '2026-11'));
  expect(notices.map(({ code }) => code)).toContain('leaversOwed');
  expect((await correct(october)).totals).toMatchObject({ gross: 0, taxableGross: -40_000_000, net: 6_400_000 });
});

test('BPJS goes back with the salary', async () => {
  const { correct, taxAs, slipsDue } = await leaverPaidTooLong({ bpjsEnrolment: { jht: {}, jkm: {} } });
  await taxAs('nonPermanentMonthly');
  // JHT is 2% from the worker and 3.7% from the company. JKM is 0.3%, and is taxed.
  expect((await correct(september)).totals).toMatchObject({ bpjsEmployee: 800_000, bpjsEmployer: 1_600_000 });
  expect((await correct(october)).totals).toMatchObject({ bpjsEmployee: -800_000, bpjsEmployer: -1_600_000 });
  expect(await slipsDue(9)).toEqual([['21-100-35', 40_120_000, 6_419_200], severance]);
});

test('a last period that is restored takes the later salary back again', async () => {
  const { correct, taxAs, keptInAll, slipsDue } = await leaverPaidTooLong();
  await taxAs('nonEmployee');
  await correct(september);
  await taxAs('permanent');
  await correct(september);
  // One month's pay is under the PTKP.
  expect(await slipsDue()).toEqual([['21-100-01', 40_000_000, 0]]);
  expect(keptInAll()).toBe(80_000_000);
});
