import { expect, test } from 'vitest';
import { amountOf, payslip, workingOf } from './slips';

// On Rp5.000.000 there is no tax, so the ceiling is Rp2.500.000 (PP 36/2021 Pasal 65).
const salary = 5_000_000;
const leaver = {
  salary,
  employee: { workerType: 'contract', lastDay: '2026-11-30' },
  leaving: { reason: 'contractEnd', unusedLeaveDays: 0 },
};

const trip = (advance, details = {}) => ({
  id: 'medan',
  destination: 'Medan',
  from: '2026-11-09',
  advance,
  accountedFor: null,
  recovered: 0,
  remaining: advance,
  ...details,
});

test('an unspent advance takes at most half of pay, and the rest stays owed', () => {
  const slip = payslip({ salary, advances: [trip(9_000_000, { accountedFor: 5_000_000, remaining: 4_000_000 })] });
  expect(slip).toMatchObject({ net: 2_500_000, warnings: [{ code: 'advanceCut', unpaid: 1_500_000 }] });
  expect(workingOf(slip, 'advanceReturned')).toEqual([
    'The advance for the trip to Medan was Rp9.000.000, and its approved costs are Rp5.000.000.',
    'Rp1.500.000 did not fit under the ceiling on deductions, and stays owed.',
  ]);
});

test("a leaver's advance and loan share the ceiling, the advance first", () => {
  const loans = [{ id: 'loan', instalment: 100_000, remaining: 800_000 }];
  const slip = payslip({ ...leaver, advances: [trip(2_000_000)], loans });
  expect([amountOf(slip, 'advanceReturned'), amountOf(slip, 'loan')]).toEqual([2_000_000, 500_000]);
  expect(slip.warnings).toEqual([
    { code: 'advanceUnsettled', unpaid: 2_000_000 },
    { code: 'leavesWithLoan', unpaid: 300_000 },
  ]);
});

test('nothing is deducted for a trip that starts after the last day', () => {
  const starting = (from) => payslip({ ...leaver, advances: [trip(1_000_000, { from })] });
  expect(starting('2026-11-30').net).toBe(4_000_000);
  expect(starting('2026-12-01')).toMatchObject({ net: salary, warnings: [{ code: 'tripAfterExit' }] });
});

test('a per diem that the advance paid is set off in full, and does not raise the ceiling', () => {
  const settlements = [
    { id: 'medan', kind: 'tripCosts', amount: -400_000, description: 'Medan' },
    { id: 'medan', kind: 'perDiem', amount: 400_000, description: 'Medan' },
  ];
  const advances = [trip(4_000_000, { accountedFor: 400_000, remaining: 3_600_000 })];
  expect(payslip({ salary, settlements, advances })).toMatchObject({ deductions: 2_900_000, net: 2_500_000 });
});
