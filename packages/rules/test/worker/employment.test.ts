import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, covers, DAWN, datesIn, FOREVER } from '../../src/time';
import { loopFinder, nextEmployeeNumber, probationWarnings } from '../../src/worker';

test('probation lasts three months at most, and never on a fixed term', () => {
  const warns = (probationEnd, isOnContract = false) =>
    probationWarnings({ joinDate: '2026-11-01', probationEnd, isOnContract }).length > 0;
  expect([warns(null), warns('2027-01-31'), warns('2027-02-01'), warns('2026-11-30', true)]).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test.each([
  [undefined, '0001'],
  ['0099', '0100'],
  ['999', '1000'],
  ['2026/HO/007', '2026/HO/008'],
])('employee number %s is followed by %s', (highest, next) => {
  expect(nextEmployeeNumber(highest)).toBe(next);
});

test('a reporting loop is found exactly when walking up on some one day leads back', () => {
  const people = ['a', 'b', 'c', 'd'];
  const days = datesIn({ from: '2026-11-01', to: '2026-11-05' });
  const manager = fc.constantFrom(null, ...people);
  const career = fc.tuple(manager, fc.constantFrom(...days.slice(1)), manager);

  fc.assert(
    fc.property(fc.array(career, { minLength: 4, maxLength: 4 }), (careers) => {
      const lines = careers.flatMap(([first, change, second], n) => [
        { employeeId: people[n], managerId: first, from: DAWN, to: addDays(change, -1) },
        { employeeId: people[n], managerId: second, from: change, to: FOREVER },
      ]);
      const leadsBackOn = (day) => {
        let above = 'a';
        return people.some(
          () => (above = lines.find((line) => line.employeeId === above && covers(line, day))?.managerId) === 'a',
        );
      };
      expect(loopFinder(lines)('a')).toBe(days.some(leadsBackOn));
    }),
  );
});
