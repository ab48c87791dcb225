import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  attendanceWindowOf,
  companyUangPisah,
  defaultPayrollSettings,
  loanSchedule,
  payDateOf,
} from '../../src/compensation';
import { layeredRows } from '../../src/law';
import { addDays, addPeriods } from '../../src/time';

const anyPeriod = fc.nat(60).map((months) => addPeriods('2026-01', months));

test("each month's attendance starts the day after the last one's ends, whatever the cut-off", () => {
  fc.assert(
    fc.property(anyPeriod, fc.option(fc.integer({ min: 1, max: 30 })), (period, cutOffDay) => {
      const [before, after] = [period, addPeriods(period, 1)].map((month) => attendanceWindowOf({ cutOffDay }, month));
      expect(after.from).toBe(addDays(before.to, 1));
    }),
  );
  expect(payDateOf({ payDay: 30 }, '2027-02')).toBe('2027-02-28');
});

test('separation pay takes the highest step reached', () => {
  const settings = {
    ...defaultPayrollSettings,
    uangPisah: [
      { fromYears: 3, months: 1.15 },
      { fromYears: 6, months: 2 },
    ],
  };
  expect([2, 3, 9].map((years) => companyUangPisah(settings, years, 5_000_000))).toEqual([0, 5_750_000, 10_000_000]);
});

test('a schedule repays exactly what is owed, and nothing in a paused month', () => {
  fc.assert(
    fc.property(
      fc.nat(50_000_000),
      fc.integer({ min: 200_000, max: 5_000_000 }),
      anyPeriod,
      (remaining, installment, paused) => {
        const loan = {
          remaining,
          installment,
          firstPeriod: '2026-01',
          lastPeriod: null,
          pausedFrom: paused,
          pausedTo: paused,
        };
        const planned = loanSchedule(loan, '2026-01');
        expect(planned.reduce((sum, { amount }) => sum + amount, 0)).toBe(remaining);
        expect(planned.filter(({ period, amount }) => period === paused || amount > installment)).toEqual([]);
      },
    ),
  );
});

test("a figure that an upgrade brings replaces a provisional one, but not the company's own", () => {
  const row = (value: number, origin?) => ({ from: '2027-03-01', to: '2028-02-29', value, source: '', origin });
  expect(layeredRows([row(2)], [row(1, 'provisional')])).toEqual([row(2)]);
  expect(layeredRows([row(2)], [row(1, 'company')])).toEqual([row(1, 'company')]);
});
