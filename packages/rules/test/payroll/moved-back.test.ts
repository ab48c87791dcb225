import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movedBackLines } from '../../src/payroll';

const EXIT = '2026-09';

const components = [
  { componentId: 'baseSalary', section: 'earning', taxLine: 'salary' },
  { componentId: 'absence', section: 'deduction', taxLine: 'salary' },
  { componentId: 'jhtEmployee', section: 'deduction', taxLine: 'oldAgeContributions' },
  { componentId: 'jkmEmployer', section: 'benefit', taxLine: 'insurance' },
];

const corrections = fc.array(
  fc
    .tuple(
      fc.constantFrom(...components),
      fc.constantFrom('2026-08', EXIT, '2026-10', '2026-11'),
      fc.integer({ min: -9e7, max: 9e7 }),
    )
    .map(([component, period, amount]) => ({
      ...component,
      amount,
      working: { kind: 'arrears', slipId: `slip ${period}`, period },
    })),
);

const total = (lines) => lines.reduce((sum, { amount }) => sum + amount, 0);

test('moving back cancels every correction to a later month and no other, pays nothing, and happens once', () => {
  const holds = (lines) => {
    const moved = movedBackLines(EXIT, lines);
    const inSection = (wanted) => total(moved.filter(({ section }) => section === wanted));
    expect(inSection('earning')).toBe(inSection('deduction'));
    expect(moved.filter(({ working }) => working.period <= EXIT)).toEqual([]);
    for (const period of ['2026-10', '2026-11'])
      for (const { componentId } of components)
        expect(
          total(
            [...lines, ...moved].filter((line) => line.componentId === componentId && line.working.period === period),
          ),
        ).toBe(0);
    expect(movedBackLines(EXIT, [...lines, ...moved])).toEqual([]);
  };
  fc.assert(fc.property(corrections, holds));
});
