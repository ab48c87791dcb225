import { describe, expect, test } from 'vitest';
import { arrearsBetween } from '../../src/payroll';
import { allBpjs, always, amountOf, payMonths, payslip, since, someDays } from './slips';

test('a year on Rp10.000.000 with every BPJS programme (PMK 168/2023 Pasal 5, 10, 15)', () => {
  const year = payMonths('2026-01', '2026-12', { salary: 10_000_000, employee: { bpjs: allBpjs } });
  expect(year[0]).toMatchObject({
    gross: 10_000_000,
    bpjsEmployee: 400_000,
    bpjsEmployer: 1_024_000,
    taxableGross: 10_454_000,
    pph21: 261_350,
    net: 9_338_650,
    taxTotals: { salary: 10_000_000, insurance: 454_000, oldAgeContributions: 300_000 },
    errors: [],
    warnings: [],
  });
  // The tax on 61,848,000 is 3,277,200, of which eleven months withheld 2,874,850.
  expect(year[11].pph21).toBe(402_350);
});

test('a leaver in June gets back what was withheld too much', () => {
  const entered = [{ componentId: 'pensionFund', amount: 300_000 }];
  const june = payMonths('2026-01', '2026-06', { salary: 12_000_000, employee: { lastDay: '2026-06-30' }, entered })[5];
  // 5% of (72,000,000 - 3,000,000 - 1,800,000 - 54,000,000) is 660,000, against 2,400,000 withheld.
  expect(june).toMatchObject({ pph21: -1_740_000, net: 12_000_000 - 300_000 + 1_740_000 });
});

test("a THR run pays THR alone, and tax is on the month's total", () => {
  const facts = {
    period: '2026-03',
    salary: 10_000_000,
    loans: [{ id: 'a', instalment: 500_000, remaining: 500_000 }],
  };
  const thr = payslip({ ...facts, run: { kind: 'thr' }, thr: { holiday: '2026-03-21' } });
  const salary = payslip({ ...facts, tax: { earlierRuns: thr.taxTotals } });
  // 2% of 10,000,000, then 9% of 20,000,000 less that.
  expect(thr).toMatchObject({ gross: 10_000_000, deductions: 0, pph21: 200_000, taxTotals: { bonus: 10_000_000 } });
  expect(salary.pph21).toBe(1_600_000);
});

test('gross-up keeps take-home pay level all year', () => {
  const year = payMonths('2026-01', '2026-12', { salary: 11_950_000, recipient: { method: 'grossUp' } });
  expect(year[0]).toMatchObject({ taxableGross: 12_447_917, taxTotals: { taxAllowance: 497_917 } });
  expect(year.map((slip) => slip.net)).toEqual(Array(12).fill(11_950_000));
});

test('DTP is paid in cash to those whose January wage qualified (PMK 105/2025 Pasal 4, 5)', () => {
  const raised = [since('2020-01-01', 10_000_000, '2026-05-31'), since('2026-06-01', 12_000_000)];
  const run = { dtp: true };
  expect(payslip({ run, employee: { salary: raised } })).toMatchObject({
    taxableGross: 12_000_000,
    pph21: 480_000,
    net: 12_000_000,
  });
  expect(payslip({ run, salary: 12_000_000 }).net).toBe(11_520_000);
});

test('housing is taxed above Rp2.000.000 a month, and not paid out (PMK 66/2023 Lampiran A)', () => {
  const slip = payslip({ salary: 9_000_000, employee: { recurring: [always('housing', 3_000_000)] } });
  expect(slip).toMatchObject({ gross: 9_000_000, taxableGross: 10_000_000, pph21: 200_000, net: 8_800_000 });
});

test("sport is taxed once the year's Rp1.500.000 is used up", () => {
  const tax = { naturaGivenEarlier: { sportPerYear: 1_200_000 } };
  expect(payslip({ employee: { recurring: [always('gym', 400_000)] }, tax }).taxTotals.natura).toBe(100_000);
});

test('a non-employee pays 5% on half of a fee, and has no minimum wage (PMK 168/2023 Pasal 12(3))', () => {
  const slip = payslip({
    employee: { workerType: 'nonEmployee', salary: [], minimumWage: null },
    recipient: { treatment: 'nonEmployee' },
    entered: [{ componentId: 'fee', amount: 2_000_000 }],
  });
  expect(slip).toMatchObject({ pph21: 50_000, net: 1_950_000, errors: [], warnings: [] });
});

test('a worker paid by the day is taxed by the day, at 0.5% of Rp500.000 (Pasal 16(2))', () => {
  const daily = { salary: 500_000, employee: { payBasis: 'daily' }, recipient: { treatment: 'nonPermanentDaily' } };
  const entered = [{ componentId: 'baseSalary', amount: 5_000_000 }];
  expect(payslip({ ...daily, attendance: { attended: someDays(10) } }).pph21).toBe(25_000);
  expect(payslip({ ...daily, entered, tax: { daysWorked: 10 } }).pph21).toBe(25_000);
  expect(payslip({ ...daily, entered }).errors).toEqual([{ code: 'missingDaysWorked' }]);
});

describe('the days of a worker who is taxed by the day', () => {
  const daily = { salary: 400_000, employee: { payBasis: 'daily' }, recipient: { treatment: 'nonPermanentDaily' } };
  const entered = [{ componentId: 'baseSalary', amount: 7 * 400_000 }];
  const unpaid = { id: 'october', period: '2026-10', lines: [], laterArrears: [] };
  const arrears = arrearsBetween(unpaid, payslip({ ...daily, attendance: { attended: someDays(1) } }));

  test('take in a back-paid day on top of those entered, so Rp400.000 a day stays untaxed', () => {
    expect(payslip({ ...daily, entered, arrears, tax: { daysWorked: 7 } })).toMatchObject({
      gross: 3_200_000,
      pph21: 0,
    });
  });

  test('are still asked for when only back pay has any', () => {
    expect(payslip({ ...daily, entered, arrears }).errors).toEqual([{ code: 'missingDaysWorked' }]);
  });

  test('are not asked for in a month with BPJS and no work', () => {
    const idle = payslip({
      ...daily,
      employee: { payBasis: 'daily', bpjs: { jkk: allBpjs.jkk } },
      attendance: { attended: [] },
    });
    expect(idle).toMatchObject({ taxableGross: 24_000, errors: [] });
  });
});

test("a casual worker's gross-up does not take them over the DTP limit in the month's second run", () => {
  const casual = { salary: 9_900_000, recipient: { treatment: 'nonPermanentMonthly', method: 'grossUp' } };
  const first = payslip({ ...casual, run: { dtp: true } });
  // 2.25% of Rp10.127.877.
  expect(amountOf(first, 'dtp')).toBe(227_877);
  const second = payslip({ ...casual, run: { dtp: true, kind: 'correction' }, tax: { earlierRuns: first.taxTotals } });
  expect(second).toMatchObject({ gross: 0, net: 0 });
});

test('a non-resident pays PPh 26 of 20% (Pasal 14)', () => {
  expect(amountOf(payslip({ recipient: { treatment: 'nonResident' } }), 'pph26')).toBe(1_680_000);
});
