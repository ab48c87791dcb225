import { describe, expect, test } from 'vitest';
import { allBpjs, always, amountOf, payslip, since, someDays, workingOf } from './slips';

const raisedOnThe18th = [since('2020-01-01', 8_400_000, '2026-11-17'), since('2026-11-18', 10_500_000)];

describe('part months', () => {
  test.each([
    ['workingDays', '11 / 21', 3_300_000],
    ['calendarDays', '15 / 30', 3_150_000],
    ['hours', '88 / 173', 3_204_624],
  ])('by %s, someone who joins on 16 November gets %s of Rp6.300.000', (prorationMethod, _share, gross) => {
    const slip = payslip({ salary: 6_300_000, run: { prorationMethod }, employee: { joinDate: '2026-11-16' } });
    expect(slip).toMatchObject({ gross, deductions: 0 });
  });

  test("a joiner's BPJS is on the whole wage", () => {
    const slip = payslip({ salary: 6_300_000, employee: { joinDate: '2026-11-16', bpjs: allBpjs } });
    expect(slip.bpjsEmployee).toBe(63_000 + 126_000 + 63_000);
  });

  test('a mid-month raise pays each salary for its own days, and leaves earlier months alone', () => {
    const employee = { salary: raisedOnThe18th };
    expect(payslip({ employee }).gross).toBe(12 * 400_000 + 9 * 500_000);
    expect(payslip({ employee, period: '2026-10' }).gross).toBe(8_400_000);
    expect(workingOf(payslip({ employee }), 'baseSalary')).toEqual([
      '1–17 Nov 2026: 12 / 21 working days × Rp8.400.000',
      '18–30 Nov 2026: 9 / 21 working days × Rp10.500.000',
    ]);
  });

  test('by hours, a whole month of 168 hours pays in full and 176 hours of a longer one pay no more', () => {
    const run = { prorationMethod: 'hours' };
    expect(payslip({ run, employee: { salary: raisedOnThe18th } }).gross).toBe(9_300_000);
    expect(payslip({ run, period: '2026-12', employee: { joinDate: '2026-12-02' } }).gross).toBe(8_400_000);
  });

  test('an acting allowance is paid for the days it covers', () => {
    const acting = { componentId: 'actingAllowance', ...since('2026-11-23', 2_100_000, '2027-01-31') };
    expect(amountOf(payslip({ employee: { recurring: [acting] } }), 'actingAllowance')).toBe(6 * 100_000);
  });
});

describe('days away', () => {
  const employee = { recurring: [always('position', 2_100_000)] };

  test('absence costs a day of base salary, lowers taxable pay and names its dates', () => {
    const slip = payslip({ employee, attendance: { absentDates: ['2026-11-03', '2026-11-04'] } });
    expect(slip).toMatchObject({ gross: 10_500_000, deductions: 800_000, taxableGross: 9_700_000 });
    expect(workingOf(slip, 'absence')).toEqual(['2 days × Rp8.400.000 / 21 working days', '3 Nov 2026, 4 Nov 2026']);
  });

  test('missing the other half of a half day of leave costs half a day', () => {
    expect(amountOf(payslip({ attendance: { halfAbsentDates: ['2026-11-03'] } }), 'absence')).toBe(200_000);
  });

  test("an absence after last month's cut-off is priced by last month's 22 days", () => {
    const attendance = { window: { from: '2026-10-21', to: '2026-11-20' }, absentDates: ['2026-10-26'] };
    expect(amountOf(payslip({ salary: 8_800_000, attendance }), 'absence')).toBe(400_000);
  });

  test('unpaid leave skips a holiday and counts a half day', () => {
    // January 2027 has 21 scheduled days, and the 5th is Isra Mikraj.
    const leave = [{ from: '2027-01-04', to: '2027-01-06', pay: 'unpaid', halfDays: ['2027-01-06'] }];
    expect(amountOf(payslip({ period: '2027-01', attendance: { leave } }), 'unpaidLeave')).toBe(1.5 * 400_000);
  });

  test('sickness falls to 75% of the wage on the first day of its fifth month (UU 27/2026 Pasal 149(3))', () => {
    const leave = [{ from: '2026-11-01', to: '2026-12-31', since: '2026-07-16', pay: 'sickness' }];
    expect(amountOf(payslip({ employee, attendance: { leave } }), 'partPaidLeave')).toBe(11 * 125_000);
  });

  test('maternity leave pays four months in full and the next at 75% (Pasal 121, 123)', () => {
    const attendance = { leave: [{ from: '2026-08-01', to: '2027-01-31', pay: 'maternity' }] };
    expect(payslip({ attendance }).deductions).toBe(0);
    expect(payslip({ attendance, period: '2026-12' }).deductions).toBe(2_100_000);
  });
});

describe('pay that follows attendance', () => {
  const overtime = [{ date: '2026-11-02', kind: 'workday', minutes: 60 }];

  test('overtime rests on base salary and fixed allowances, unless the post is exempt', () => {
    const facts = { salary: 5_000_000, attendance: { overtime } };
    const recurring = [always('position', 173_000)];
    expect(amountOf(payslip({ ...facts, employee: { recurring } }), 'overtime')).toBe(44_853);
    expect(amountOf(payslip({ ...facts, employee: { recurring, overtimeExempt: true } }), 'overtime')).toBe(0);
  });

  test('a meal allowance is paid for each day attended and bears no BPJS', () => {
    const employee = { recurring: [always('meal', 30_000)], bpjs: allBpjs };
    const slip = payslip({ employee, attendance: { attended: someDays(19) } });
    expect([amountOf(slip, 'meal'), amountOf(slip, 'jhtEmployee')]).toEqual([570_000, 168_000]);
  });

  test('a daily wage counts 21 times for overtime and 25 times for BPJS', () => {
    const attendance = { attended: someDays(10), absentDates: ['2026-11-03'], overtime };
    const slip = payslip({ salary: 173_000, employee: { payBasis: 'daily', bpjs: allBpjs }, attendance });
    const amounts = ['baseSalary', 'absence', 'overtime', 'jhtEmployee'].map((id) => amountOf(slip, id));
    expect(amounts).toEqual([1_730_000, 0, 1.5 * 21_000, 86_500]);
  });

  test("a daily worker loses half a day's wage for half a day of unpaid leave, and nothing more for a day away", () => {
    const leave = [{ pay: 'unpaid', from: '2026-11-17', to: '2026-11-19', halfDays: ['2026-11-17', '2026-11-19'] }];
    const attendance = { attended: ['2026-11-16', '2026-11-17'], leave };
    const slip = payslip({ salary: 200_000, employee: { payBasis: 'daily' }, attendance });
    expect(slip).toMatchObject({ gross: 400_000, deductions: 100_000, taxableGross: 300_000 });
  });

  test('attended dates are each paid at the daily wage of that date', () => {
    const salary = [since('2020-01-01', 150_000, '2026-11-17'), since('2026-11-18', 200_000)];
    const attendance = { attended: ['2026-11-16', '2026-11-17', '2026-11-18'] };
    expect(payslip({ employee: { payBasis: 'daily', salary }, attendance }).gross).toBe(500_000);
  });
});

describe('amounts from elsewhere', () => {
  test('an entered amount replaces the calculated one, and zero removes it', () => {
    const entered = [
      { componentId: 'overtime', amount: 250_000 },
      { componentId: 'position', amount: 0 },
      { componentId: 'baseSalary', amount: 4_000_000 },
    ];
    const slip = payslip({ employee: { recurring: [always('position', 1_000_000)] }, entered });
    expect(slip.lines.map(({ componentId, amount }) => [componentId, amount])).toEqual([
      ['baseSalary', 4_000_000],
      ['overtime', 250_000],
      ['pph21', 0],
    ]);
  });

  test('repaid costs and returned advances leave tax alone, and a per diem is taxed', () => {
    const settlements = [
      { id: 'taxi', kind: 'claim', amount: 150_000, description: 'Taksi' },
      { id: 'medan', kind: 'tripCosts', amount: -400_000, description: 'Medan' },
      { id: 'medan', kind: 'perDiem', amount: 300_000, description: 'Medan' },
    ];
    expect(payslip({ salary: 5_000_000, settlements })).toMatchObject({
      gross: 5_450_000,
      deductions: 400_000,
      taxableGross: 5_300_000,
      net: 5_050_000,
    });
  });
});
