import { expect, test } from 'vitest';
import { allBpjs, amountOf, linesOf, payslip } from './slips';

const loan = (instalment, remaining, id = 'loan') => ({ id, instalment, remaining });

// Rp5.000.000 less Rp200.000 of BPJS and no tax: the ceiling is Rp2.400.000.
const modestPay = { salary: 5_000_000, employee: { bpjs: allBpjs } };

test.each([
  [1_200_000, 500_000],
  [700_000, 500_000],
  [200_000, 200_000],
  [0, 0],
])('with %i left, an instalment of 500000 takes %i', (remaining, taken) => {
  expect(amountOf(payslip({ loans: [loan(500_000, remaining)] }), 'loan')).toBe(taken);
});

test('loans share half of pay, oldest first, after any fine (PP 36/2021 Pasal 65)', () => {
  const entered = [
    { componentId: 'fine', amount: 100_000 },
    { componentId: 'cooperative', amount: 50_000 },
  ];
  const loans = [loan(2_000_000, 9_000_000, 'older'), loan(1_000_000, 9_000_000, 'newer')];
  expect(linesOf(payslip({ ...modestPay, entered, loans }), 'loan')).toMatchObject([
    { refId: 'older', amount: 2_000_000 },
    { refId: 'newer', amount: 300_000 },
  ]);
});

test('an instalment cut by the ceiling is flagged', () => {
  const { warnings } = payslip({ ...modestPay, loans: [loan(3_000_000, 9_000_000)] });
  expect(warnings).toEqual([{ code: 'instalmentCut', unpaid: 600_000 }]);
});

test('the ceiling on an odd amount is rounded down, so never more than half is taken', () => {
  expect(amountOf(payslip({ salary: 5_000_001, loans: [loan(3_000_000, 9_000_000)] }), 'loan')).toBe(2_500_000);
});

test('a repaid expense does not raise the ceiling', () => {
  const settlements = [{ id: 'hotel', kind: 'claim', amount: 2_000_000, description: 'Hotel' }];
  expect(amountOf(payslip({ ...modestPay, settlements, loans: [loan(3_000_000, 9_000_000)] }), 'loan')).toBe(2_400_000);
});

test('a loan falls due on leaving, within the ceiling, but follows a transfer in the group', () => {
  const leave = (reason) =>
    payslip({
      salary: 5_000_000,
      employee: { workerType: 'contract', lastDay: '2026-11-30' },
      leaving: { reason, unusedLeaveDays: 0 },
      loans: [loan(500_000, 4_000_000)],
    });
  expect(leave('contractEnd')).toMatchObject({
    deductions: 2_500_000,
    warnings: [{ code: 'leavesWithLoan', unpaid: 1_500_000 }],
  });
  expect(leave('groupTransfer')).toMatchObject({ deductions: 500_000, warnings: [] });
});

test("a leaver's loan takes a refunded advance only after the tax on their per diem", () => {
  const trip = { id: 'trip', description: 'Medan', destination: 'Medan', from: '2026-11-02' };
  const slip = payslip({
    run: { kind: 'correction' },
    recipient: { treatment: 'nonResident' },
    settlements: [
      { ...trip, kind: 'perDiem', amount: 1_000_000 },
      { ...trip, kind: 'tripCosts', amount: -1_000_000 },
    ],
    advances: [{ ...trip, advance: 3_000_000, accountedFor: 1_000_000, recovered: 3_000_000, remaining: -1_000_000 }],
    loans: [{ id: 'loan', instalment: 500_000, remaining: 5_000_000 }],
  });
  expect([slip.pph21, amountOf(slip, 'loan'), slip.net]).toEqual([200_000, 800_000, 0]);
});
