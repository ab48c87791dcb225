import { expect, test } from 'vitest';
import { shippedLaw } from '../../src/law';
import { arrearsBetween, nameOfLine } from '../../src/payroll';
import { withRow } from '../law/with-row';
import { allBpjs, payMonths, payslip, since } from './slips';

const lock = (period, slip, laterArrears = []) => ({ id: `slip-${period}`, period, lines: slip.lines, laterArrears });
const amountsOf = (lines) => lines.map(({ componentId, amount }) => [componentId, amount]);

test('a backdated raise is paid and taxed in the next run, once', () => {
  const employee = { salary: [since('2020-01-01', 8_000_000, '2026-08-31'), since('2026-09-01', 8_600_000)] };
  const arrearsAfter = (laterLines) =>
    ['2026-09', '2026-10'].flatMap((period) => {
      const locked = lock(period, payslip({ period, salary: 8_000_000 }), laterLines);
      return arrearsBetween(locked, payslip({ period, employee }));
    });

  const november = payslip({ employee, arrears: arrearsAfter([]) });
  expect(november.lines.map((line) => [nameOfLine(line).id, line.amount])).toEqual([
    ['Gaji pokok', 8_600_000],
    ['Gaji pokok (rapel September 2026)', 600_000],
    ['Gaji pokok (rapel Oktober 2026)', 600_000],
    ['PPh 21', 196_000], // 2% of 9,800,000
  ]);
  expect(arrearsAfter(november.lines)).toEqual([]);
  expect(arrearsBetween(lock('2026-11', november), payslip({ employee }))).toEqual([]);
});

test('leave approved late gives back the absence that was deducted', () => {
  const locked = lock('2026-11', payslip({ attendance: { absentDates: ['2026-11-03'] } }));
  expect(amountsOf(arrearsBetween(locked, payslip({})))).toEqual([['absence', -400_000]]);
});

test('a provisional JP cap is settled when the real one is known, and not before', () => {
  const march = { period: '2027-03', salary: 20_000_000, employee: { bpjs: allBpjs } };
  const withCap = (value) => withRow(shippedLaw, 'jpWageCap', { from: '2027-03-01', to: null, value, source: 'Test' });
  const locked = lock('2027-03', payslip(march, withCap(11_086_300)));
  expect(arrearsBetween(locked, payslip(march))).toEqual([]);
  expect(amountsOf(arrearsBetween(locked, payslip(march, withCap(11_586_300))))).toEqual([
    ['jpEmployee', 5000],
    ['jpEmployer', 10_000],
  ]);
});

test('a correction run on a closed December pays the difference and settles the year again', () => {
  const year = payMonths('2026-01', '2026-12', { salary: 10_000_000 });
  const earlierMonths = { ...year[0].taxTotals, gross: 110_000_000, tax: 2_200_000 };
  const arrears = arrearsBetween(lock('2026-12', year[11]), payslip({ period: '2026-12', salary: 11_000_000 }));
  const tax = { earlierMonths, earlierRuns: year[11].taxTotals };
  // Taxable income rises from 60,000,000 to 61,000,000, all of it in the 15% slice.
  expect(payslip({ period: '2026-12', run: { kind: 'correction' }, arrears, tax })).toMatchObject({
    gross: 1_000_000,
    pph21: 150_000,
    net: 850_000,
  });
});

test('overpaid wages are taken back within half of each payment, until all is back (PP 36/2021 Pasal 63, 65)', () => {
  const salary = 12_000_000;
  const overpaid = payslip({ period: '2026-10', salary: 20_000_000 });
  const owedAfter = (later) => arrearsBetween(lock('2026-10', overpaid, later), payslip({ period: '2026-10', salary }));

  // What is left, 6,022,585, bears 0.75%: 45,169. Half of 12,000,000 less that tax is 5,977,415.
  const november = payslip({ salary, arrears: owedAfter([]) });
  expect(november).toMatchObject({
    gross: salary - 5_977_415,
    pph21: 45_169,
    warnings: [{ code: 'overpaymentCut', unpaid: 2_022_585 }],
  });
  const january = payslip({ period: '2027-01', salary, arrears: owedAfter(november.lines) });
  expect(january).toMatchObject({ gross: salary - 2_022_585, warnings: [] });
  expect(owedAfter([...november.lines, ...january.lines])).toEqual([]);
});

test('absence that turns out to be unpaid leave is no overpayment, so the instalment is not cut', () => {
  const dates = ['2026-10-05', '2026-10-06', '2026-10-07', '2026-10-08', '2026-10-09'];
  const october = (attendance) => payslip({ period: '2026-10', salary: 5_000_000, attendance });
  const arrears = arrearsBetween(
    lock('2026-10', october({ absentDates: dates })),
    october({ leave: [{ from: dates[0], to: dates[4], pay: 'unpaid' }] }),
  );
  const loans = [{ id: 'loan', instalment: 2_500_000, remaining: 9_000_000 }];
  expect(payslip({ salary: 5_000_000, arrears, loans })).toMatchObject({ net: 2_500_000, warnings: [] });
});
