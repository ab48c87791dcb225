import { sumBy } from '@cloud-hr/rules/lists';
import { periodsBetween } from '@cloud-hr/rules/time';
import { expect, test } from 'vitest';
import { createCompany, expectRefusal, setUpServer } from '../support';
import { calculateRun, enter, lock, lockRun, raise, slipOf, terminate } from './support';

const server = setUpServer({ today: '2026-12-28' });

test('TK/0 on Rp10.000.000 is taxed by TER until November, and December settles the year', async () => {
  const { admin, hire } = await createCompany(server);
  const id = await hire();
  const slips = [];
  for (const period of periodsBetween('2026-01', '2026-12'))
    slips.push(await slipOf(admin, await lockRun(admin, period), id));

  // 10.000.000 + JKK 24.000 + JKM 30.000 + Kesehatan 400.000, at 2,5%; less JHT 2%, JP 1% and Kesehatan 1%.
  expect(slips[0]).toMatchObject({ taxableGross: 10_454_000, pph21: 261_350, bpjsEmployee: 400_000, net: 9_338_650 });
  // 125.448.000 - 6.000.000 - 3.600.000 - 54.000.000 = 61.848.000, taxed 3.277.200, less 11 x 261.350.
  expect(slips[11]).toMatchObject({ pph21: 402_350, yearToDate: { taxableGross: 125_448_000, pph21: 3_277_200 } });
  expect(slips[0].decemberEstimate).toEqual({ pph21: 402_350, yearTax: 3_277_200 });
  expect(await admin.payroll.getPayslip({ id: slips[0].id })).toMatchObject({ yearToDate: { pph21: 261_350 } });
});

/** UU PPh Pasal 17 on a year of TK/0, written apart from the product's rules. */
function annualTax(gross: number, contributions: number, months: number): number {
  const net = gross - Math.min(Math.round(gross / 20), 500_000 * months) - contributions;
  const taxable = Math.floor(Math.max(0, net - 54_000_000) / 1000) * 1000;
  const over = (floor: number) => Math.max(0, taxable - floor);
  return (5 * taxable + 10 * over(60_000_000) + 10 * over(250_000_000) + 5 * over(500_000_000)) / 100;
}

test(
  'a year with a joiner, a raise, THR, a loan, gross-up, a non-employee and a leaver',
  { timeout: 60_000 },
  async () => {
    const { admin, hire } = await createCompany(server);
    const religion = 'islam';
    const raised = await hire({ religion, baseSalary: 8_000_000 });
    const director = await hire({ religion, baseSalary: 45_000_000, taxMethod: 'grossUp' });
    const leaver = await hire({ religion, baseSalary: 15_000_000 });
    const joiner = await hire({ religion: 'katolik', baseSalary: 22_000_000, joinDate: '2026-04-16' });
    const adviser = await hire({ workerType: 'nonEmployee', baseSalary: 6_000_000 });
    const loan = { employeeId: raised, purpose: 'Sekolah', principal: 2_500_000, installment: 1_000_000 };
    const happenings = {
      '2026-03': () => lockRun(admin, '2026-03', { kind: 'thr' }),
      '2026-05': () => admin.loans.create({ ...loan, grantedOn: '2026-05-04', firstPeriod: '2026-05' }),
      '2026-08': () => raise(admin, raised, '2026-07-01', 9_000_000),
      '2026-09': () => terminate(admin, leaver, '2026-09-30'),
      '2026-12': () => lockRun(admin, '2026-12', { kind: 'thr' }),
    };
    for (const period of periodsBetween('2026-01', '2026-12')) {
      await happenings[period]?.();
      await lockRun(admin, period);
    }

    async function yearOf(employeeId: string) {
      const { items } = await admin.payroll.listPayslips({ employeeId, year: 2026 });
      const slips = await Promise.all(items.map(({ id }) => admin.payroll.getPayslip({ id })));
      for (const { lines, gross, deductions, pph21, net } of slips) {
        const sum = (wanted) => sumBy(lines, ({ section, amount }) => (section === wanted ? amount : 0));
        expect([sum('earning'), sum('deduction'), sum('tax'), gross - deductions - pph21]).toEqual([
          gross,
          deductions,
          pph21,
          net,
        ]);
      }
      const lines = slips.flatMap((slip) => slip.lines);
      const paid = (id) => sumBy(lines, ({ componentId, amount }) => (componentId === id ? amount : 0));
      const months = slips.filter(({ kind }) => kind === 'regular').length;
      const due = annualTax(
        sumBy(slips, (slip) => slip.taxableGross),
        paid('jhtEmployee') + paid('jpEmployee'),
        months,
      );
      return { paid, due };
    }

    const expected = [
      [raised, { baseSalary: 6 * 8_000_000 + 6 * 9_000_000, thr: 8_000_000, loan: 2_500_000 }],
      [director, { baseSalary: 12 * 45_000_000, thr: 45_000_000 }],
      [leaver, { baseSalary: 9 * 15_000_000, thr: 15_000_000 }],
      // 11 of April's 22 working days, and 8 completed months at Christmas.
      [joiner, { baseSalary: 8.5 * 22_000_000, thr: 14_666_667 }],
    ];
    for (const [employeeId, amounts] of expected) {
      const { paid, due } = await yearOf(employeeId);
      for (const [componentId, amount] of Object.entries(amounts)) expect(paid(componentId), componentId).toBe(amount);
      expect(paid('pph21')).toBe(due);
      expect(paid('taxAllowance')).toBe(employeeId === director ? due : 0);
    }
    const { paid } = await yearOf(adviser);
    expect([paid('pph21'), paid('thr')]).toEqual([12 * 150_000, 0]);
  },
);

test('opening figures put right after December are settled by a correction run', async () => {
  const { admin, hire } = await createCompany(server);
  const [employeeId, other] = [await hire({ bpjsEnrolment: {} }), await hire({ bpjsEnrolment: {} })];
  const opening = { from: '2026-01', to: '2026-11', salary: 10_000_000, tax: 200_000 };
  for (const id of [employeeId, other]) await admin.compensation.saveOpening({ ...opening, employeeId: id });
  // 5% of (120.000.000 - 6.000.000 - 54.000.000), less 2.200.000.
  expect((await lockRun(admin, '2026-12')).totals.pph21).toBe(2 * 800_000);
  await admin.compensation.saveOpening({ ...opening, employeeId, to: '2026-01', tax: 350_000 });
  expect((await lockRun(admin, '2026-12', { kind: 'correction' })).totals).toMatchObject({
    people: 1,
    pph21: -150_000,
    net: 150_000,
  });

  await admin.compensation.saveOpening({ ...opening, employeeId: other, to: '2026-01', tax: 150_000 });
  const owing = await calculateRun(admin, '2026-12', { kind: 'correction' });
  await expectRefusal(lock(admin, owing), 'payroll.hasErrors');
  await enter(admin, owing, other, 'shortfall', 50_000);
  expect((await lock(admin, owing)).totals).toMatchObject({ pph21: 50_000, net: 0, employerCost: 0 });
});
