import fc from 'fast-check';
import { expect, test } from 'vitest';
import { prorationMethods } from '../../src/employment';
import { shippedLaw } from '../../src/law';
import { sumBy } from '../../src/lists';
import { arrearsBetween, calculatePayslip, explainWorking } from '../../src/payroll';
import { incomeLines, taxMethods, taxTreatments } from '../../src/taxpayer';
import { leavingReasons } from '../../src/worker';
import { allBpjs, always, inputFor, someDays } from './slips';

const rupiah = (max, min = 0) => fc.integer({ min, max });
const workday = fc.constantFrom('2026-11-16', '2026-11-17', '2026-11-18', '2026-11-19', '2026-11-20');
const some = (fields) => fc.array(fc.record(fields), { maxLength: 2 });

const leaving = fc.record({
  reason: fc.constantFrom(...leavingReasons),
  unusedLeaveDays: fc.nat(24).map((halves) => halves / 2),
  pensionFund: fc.option(fc.record({ benefit: rupiah(300_000_000), employerShare: fc.nat(10_000) })),
});

const inputs = fc
  .record({
    salary: rupiah(150_000_000, 1_000_000),
    run: fc.record({ prorationMethod: fc.constantFrom(...prorationMethods), dtp: fc.boolean() }),
    employee: fc.record({
      joinDate: fc.constantFrom('2020-01-01', '2026-11-10'),
      bpjs: fc.constantFrom(allBpjs, {}),
      extraHealthMembers: fc.nat(2),
      recurring: fc.tuple(
        ...['position', 'meal', 'housing'].map((id) => rupiah(900_000).map((amount) => always(id, amount))),
      ),
    }),
    recipient: fc.record({ treatment: fc.constantFrom(...taxTreatments), method: fc.constantFrom(...taxMethods) }),
    attendance: fc.record({
      attended: fc.nat(21).map(someDays),
      absentDates: fc.uniqueArray(workday),
      overtime: some({ date: workday, kind: fc.constantFrom('workday', 'holiday'), minutes: fc.nat(800) }),
    }),
    entered: some({ componentId: fc.constantFrom('bonus', 'fine'), amount: rupiah(5_000_000) }),
    settlements: some({
      id: fc.uuid(),
      kind: fc.constantFrom('claim', 'perDiem'),
      amount: rupiah(500_000, -500_000),
      description: fc.constant('Medan'),
    }),
    loans: some({ id: fc.uuid(), instalment: rupiah(9_000_000), remaining: rupiah(90_000_000) }),
    thr: fc.constantFrom(null, { holiday: '2026-12-25' }),
    endedTerm: fc.constantFrom(null, { from: '2026-01-01', to: '2026-11-27', taxedAsSeverance: true }),
    leaving: fc.option(leaving, { freq: 2 }),
  })
  .map((facts) => inputFor({ ...facts, employee: { ...facts.employee, lastDay: facts.leaving && '2026-11-27' } }));

function forEveryPayslip(check) {
  fc.assert(fc.property(inputs, (input) => check(calculatePayslip(input, shippedLaw), input)));
}

test('lines are whole rupiah and add up to the totals', () => {
  forEveryPayslip(({ lines, gross, deductions, pph21, net, taxableGross, taxTotals }) => {
    const total = (section) => sumBy(lines, (line) => (line.section === section ? line.amount : 0));
    expect(lines.filter((line) => !Number.isSafeInteger(line.amount))).toEqual([]);
    expect([gross, deductions, pph21]).toEqual(['earning', 'deduction', 'tax'].map(total));
    expect(net).toBe(gross - deductions - pph21);
    expect([taxTotals.gross, sumBy(incomeLines, (line) => taxTotals[line])]).toEqual([taxableGross, taxableGross]);
    expect(taxTotals.tax + taxTotals.finalTax).toBe(pph21);
  });
});

test('calculating twice changes nothing and owes nothing', () => {
  forEveryPayslip((slip, input) => {
    const again = calculatePayslip(input, shippedLaw);
    expect(again).toEqual(slip);
    expect(arrearsBetween({ id: 'slip', period: '2026-11', lines: slip.lines, laterArrears: [] }, again)).toEqual([]);
  });
});

test('every line explains itself in both languages after being stored as JSON', () => {
  forEveryPayslip(({ lines }) => {
    for (const { working } of JSON.parse(JSON.stringify(lines))) {
      const words = explainWorking(working).flatMap(({ id, en }) => [id, en]);
      expect(words.length).toBeGreaterThan(0);
      expect(words.join()).not.toMatch(/undefined|NaN|\[object/);
    }
  });
});

test('overpaid wages, advances and loans never pass the ceiling together, and none of them is lost', () => {
  const debts = fc.record({ overpaid: rupiah(200_000_000, 1), advance: rupiah(50_000_000, 1) });
  const check = (input, { overpaid, advance }) => {
    const working = { kind: 'arrears', slipId: 'slip', period: '2026-10', owed: 0, paid: overpaid, causes: [] };
    const arrears = [{ componentId: 'baseSalary', section: 'earning', taxLine: 'salary', amount: -overpaid, working }];
    const advances = [{ id: 'trip', from: '2026-10-05', advance, accountedFor: 0, recovered: 0, remaining: advance }];
    const { lines, warnings } = calculatePayslip(
      { ...input, entered: [], leaving: null, arrears, advances },
      shippedLaw,
    );
    const taken = (kind) => sumBy(lines, (line) => (line.working.kind === kind ? Math.abs(line.amount) : 0));
    const left = (code) => warnings.find((warning) => warning.code === code)?.unpaid ?? 0;
    expect(warnings.map(({ code }) => code)).not.toContain('deductionsOverCeiling');
    expect(taken('arrears') + left('overpaymentCut')).toBe(overpaid);
    expect(taken('advance') + left('advanceCut') + left('leavesWithAdvance')).toBe(advance);
  };
  fc.assert(fc.property(inputs, debts, check));
});
